import { pageOf, pageQuery } from '../http';
import { replyInput, ticket, ticketInput, ticketQuery } from '../support';

import { route } from './route';

export const tickets = {
  list: route('GET', '/tickets', {
    query: pageQuery,
    response: pageOf(ticket),
  }),
  read: route('GET', '/tickets/:id', { response: ticket }),
  create: route('POST', '/tickets', { body: ticketInput, response: ticket }),
  listForStaff: route('GET', '/staff/tickets', {
    query: ticketQuery,
    response: pageOf(ticket),
  }),
  reply: route('POST', '/staff/tickets/:id/reply', {
    body: replyInput,
    response: ticket,
  }),
  close: route('POST', '/staff/tickets/:id/close', {
    body: replyInput.partial().nullish(),
    response: ticket,
  }),
};
