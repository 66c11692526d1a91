import { routes } from '@agenda/contract';

import { createOnce, handle, type Routes, writeAs } from '../platform/http/api';

import {
  closeTicket,
  listTickets,
  openTicket,
  readTicket,
  replyToTicket,
} from './tickets';

export const supportRoutes: Routes = (api, service) => {
  const { tickets } = routes;

  handle(api, tickets.list, ({ viewer, query }) =>
    listTickets(service.read(), { ...query, userId: viewer.userId })
  );

  handle(api, tickets.read, ({ viewer, params }) =>
    readTicket(service.read(), params.id, viewer.userId)
  );

  handle(api, tickets.create, ({ viewer, body }, reply) =>
    createOnce(service, reply, (work) => openTicket(work, viewer.userId, body))
  );

  handle(api, tickets.listForStaff, ({ query }) =>
    listTickets(service.read(), query)
  );

  handle(api, tickets.reply, (request) =>
    writeAs(service, request, (work) =>
      replyToTicket(
        work,
        request.viewer.userId,
        request.params.id,
        request.body.reply
      )
    )
  );

  handle(api, tickets.close, (request) =>
    writeAs(service, request, (work) => closeTicket(work, request.params.id))
  );
};
