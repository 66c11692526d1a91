import type { QueueItem, QueueQuery } from '@agenda/contract';

import type { Position } from './database/queries';
import type { Scope } from './service';

/** One kind of request, ordered by creation time and id. */
export type QueueSource = (
  scope: Scope,
  query: QueueQuery & { order: 'asc' | 'desc'; position?: Position }
) => Promise<QueueItem[]>;
