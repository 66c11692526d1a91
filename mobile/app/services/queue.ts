import {
  type Decision,
  type Page,
  type QueueItem,
  type QueueQuery,
  type QueueRequest,
  routes,
} from '@agenda/contract';

import { call, source, type Source } from './http';

export type QueueFilter = Pick<
  QueueQuery,
  'status' | 'kind' | 'eventId' | 'stayId'
>;

export const requestQueue = (filter: QueueFilter): Source<Page<QueueItem>> =>
  source(routes.queue.list, { query: filter });

const REQUESTS = {
  registrations: routes.registrations,
  reservations: routes.reservations,
  // A service is withdrawn only with its reservation.
  'service-requests': { ...routes.serviceRequests, cancel: undefined },
};

export async function decide(
  { kind, id }: QueueRequest,
  decision: Decision,
  message?: string
): Promise<void> {
  const route = REQUESTS[kind][decision];
  await (route && call(route, { params: { id }, body: { message } }));
}

export const canBeWithdrawn = ({
  kind,
  status,
  ended,
}: QueueRequest): boolean =>
  status === 'confirmed' && !ended && Boolean(REQUESTS[kind].cancel);

export const staffSummary = source(routes.queue.summary);

export const serviceHealth = source(routes.service.health);
