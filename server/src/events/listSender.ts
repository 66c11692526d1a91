import type { FastifyReply } from 'fastify';

import { noteEventsShown } from '../notifications/inbox';
import type { Service } from '../platform/service';

import { EventListing, type ListQuery } from './listing';

export function listSender(
  service: Service
): (reply: FastifyReply, query: ListQuery) => Promise<never> {
  const listing = new EventListing();
  return async (reply, query) => {
    const { viewer, headers } = reply.request;
    const list = await listing.open(service.read(), viewer, query);
    reply.header('etag', list.etag);
    if (headers['if-none-match'] === list.etag) {
      return reply.code(304).send() as never;
    }
    const body = await list.body();
    await noteEventsShown(service, viewer.userId);
    return reply.type('application/json; charset=utf-8').send(body) as never;
  };
}
