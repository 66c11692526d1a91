import type { Decision, Page, QueueItem, QueueQuery } from '@agenda/contract';

import { send, type Source, withQuery } from './http';

export type QueueFilter = Pick<QueueQuery, 'status' | 'eventId' | 'stayId'>;

export const requestQueue = (filter: QueueFilter): Source<Page<QueueItem>> => ({
  path: withQuery('/staff/queue', filter),
});

export const decide = (
  { kind, id }: QueueItem,
  decision: Decision
): Promise<void> => send('POST', `/staff/${kind}/${id}/${decision}`);
