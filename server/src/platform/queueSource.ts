import type { Decision, QueueItem, QueueQuery } from '@agenda/contract';

import type { Position } from './database/queries';
import { alreadyDecided, conflict } from './errors';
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

const STEPS = {
  approve: ['pending', 'confirmed'],
  decline: ['pending', 'declined'],
  cancel: ['confirmed', 'cancelled'],
} as const;

/** What a registration or a reservation becomes, if the decision still applies. */
export function statusAfter(
  decision: Decision,
  { status }: { status: string }
): (typeof STEPS)[Decision][1] {
  const [from, to] = STEPS[decision];
  if (status !== from) {
    throw status === 'pending'
      ? conflict('Este pedido ainda não foi aprovado. Recuse-o.')
      : alreadyDecided();
  }
  return to;
}

export const rulingIn = (
  {
    viewer,
    body,
  }: { viewer: { userId: number }; body?: Pick<Ruling, 'message'> | null },
  decision: Decision
): Ruling => ({ authorId: viewer.userId, decision, message: body?.message });
