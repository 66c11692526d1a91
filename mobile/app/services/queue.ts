import {
  type Decision,
  type Page,
  type QueueItem,
  type QueueQuery,
  routes,
} from '@agenda/contract';

import { call, source, type Source } from './http';

export type QueueFilter = Pick<QueueQuery, 'status' | 'eventId' | 'stayId'>;

export const requestQueue = (filter: QueueFilter): Source<Page<QueueItem>> =>
  source(routes.queue.list, { query: filter });

const REQUESTS = {
  registrations: routes.registrations,
  reservations: routes.reservations,
  'service-requests': routes.serviceRequests,
};

export async function decide(
  { kind, id }: QueueItem,
  decision: Decision,
  message?: string
): Promise<void> {
  await call(REQUESTS[kind][decision], { params: { id }, body: { message } });
}

export const serviceHealth = source(routes.service.health);
