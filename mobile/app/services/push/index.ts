// The one place that chooses a PushService.
import { LocalPush } from './LocalPush';
import type { PushService } from './PushService';

export const push: PushService = new LocalPush();
