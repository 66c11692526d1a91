import type { QueueItem, QueueQuery } from '@agenda/contract';

import type { Position } from '../platform/database/queries';
import type { Scope } from '../platform/service';

/** One kind of request, ordered by creation time and id. */
export type QueueSource = (
  scope: Scope,
  query: QueueQuery & { order: 'asc' | 'desc'; position?: Position }
) => Promise<QueueItem[]>;
