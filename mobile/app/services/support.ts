import {
  type Page,
  routes,
  type Ticket,
  type TicketInput,
  type TicketStatus,
} from '@agenda/contract';

import { call, source, type Source } from './http';

const { tickets } = routes;

export const myTickets = source(tickets.list);

export const oneTicket = (id: string): Source<Ticket> =>
  source(tickets.read, { params: { id } });

export const openTicket = (body: TicketInput, key: string): Promise<Ticket> =>
  call(tickets.create, { body, key });

export const staffTickets = (status: TicketStatus): Source<Page<Ticket>> =>
  source(tickets.listForStaff, { query: { status } });

export const replyToTicket = (id: string, reply: string): Promise<Ticket> =>
  call(tickets.reply, { params: { id }, body: { reply } });

export const closeTicket = (id: string, reply?: string): Promise<Ticket> =>
  call(tickets.close, { params: { id }, body: { reply } });
