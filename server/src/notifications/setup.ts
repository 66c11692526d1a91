import type { NoticeType } from '@agenda/contract';

import { perService } from '../platform/service';

import type { Channel, Merge } from './types';

export interface NoticeSetup {
  channels: Channel[];
  merges: Partial<Record<NoticeType, Merge>>;
}

/** The server fills it in, so that this folder imports no domain. */
export const noticeSetupOf = perService((): NoticeSetup => ({
  channels: [],
  merges: {},
}));
