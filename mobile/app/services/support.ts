import type { Page, Ticket, TicketInput, TicketStatus } from '@agenda/contract';

import { send, type Source } from './http';

export const myTickets: Source<Page<Ticket>> = { path: '/tickets' };

export const oneTicket = (id: string): Source<Ticket> => ({
  path: `/tickets/${id}`,
});

export const openTicket = (input: TicketInput, key: string): Promise<Ticket> =>
  send('POST', '/tickets', input, key);

export const staffTickets = (status: TicketStatus): Source<Page<Ticket>> => ({
  path: `/staff/tickets?status=${status}`,
});

export const replyToTicket = (id: string, reply: string): Promise<Ticket> =>
  send('POST', `/staff/tickets/${id}/reply`, { reply });

export const closeTicket = (id: string): Promise<Ticket> =>
  send('POST', `/staff/tickets/${id}/close`);
