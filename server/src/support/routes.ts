import { routes } from '@agenda/contract';

import { createOnce, handle, type Routes, writeAs } from '../platform/http/api';

import { listTickets, openTicket, readTicket, settleTicket } from './tickets';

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

  for (const route of [tickets.reply, tickets.close]) {
    handle(api, route, (request) =>
      writeAs(service, request, (work) =>
        settleTicket(work, request.viewer.userId, request.params.id, {
          status: route === tickets.close ? 'closed' : 'answered',
          reply: request.body?.reply,
        })
      )
    );
  }
};
