import {
  pageOf,
  pageQuery,
  replyInput,
  ticket,
  ticketInput,
  ticketQuery,
} from '@agenda/contract';

import {
  answers,
  byId,
  createOnce,
  type Routes,
  writeAs,
} from '../platform/http/api';

import {
  closeTicket,
  listTickets,
  openTicket,
  readTicket,
  replyToTicket,
} from './tickets';

export const supportRoutes: Routes = (api, service) => {
  const response = answers(ticket);
  const list = answers(pageOf(ticket));

  api.get(
    '/tickets',
    { schema: { querystring: pageQuery, response: list } },
    ({ viewer, query }) =>
      listTickets(service.read(), { ...query, userId: viewer.userId })
  );

  api.get(
    '/tickets/:id',
    { schema: { params: byId, response } },
    ({ viewer, params }) => readTicket(service.read(), params.id, viewer.userId)
  );

  api.post(
    '/tickets',
    { schema: { body: ticketInput, response } },
    ({ viewer, body }, reply) =>
      createOnce(service, reply, (work) =>
        openTicket(work, viewer.userId, body)
      )
  );

  api.get(
    '/staff/tickets',
    { schema: { querystring: ticketQuery, response: list } },
    ({ query }) => listTickets(service.read(), query)
  );

  api.post(
    '/staff/tickets/:id/reply',
    { schema: { params: byId, body: replyInput, response } },
    (request) =>
      writeAs(service, request, (work) =>
        replyToTicket(
          work,
          request.viewer.userId,
          request.params.id,
          request.body.reply
        )
      )
  );

  api.post(
    '/staff/tickets/:id/close',
    { schema: { params: byId, response } },
    (request) =>
      writeAs(service, request, (work) => closeTicket(work, request.params.id))
  );
};
