import type { Decision, QueueItem, QueueQuery } from '@agenda/contract';

import type { Position } from './database/queries';
import type { Scope } from './service';

/** One kind of request, ordered by creation time and id. */
export type QueueSource = (
  scope: Scope,
  query: QueueQuery & { order: 'asc' | 'desc'; position?: Position }
) => Promise<QueueItem[]>;

/** Staff's answer to a request. */
export interface Ruling {
  authorId: number;
  decision: Decision;
  message?: string;
}

export const rulingIn = (
  {
    viewer,
    body,
  }: { viewer: { userId: number }; body?: Pick<Ruling, 'message'> | null },
  decision: Decision
): Ruling => ({ authorId: viewer.userId, decision, message: body?.message });
