import * as z from 'zod';

import { line, paragraphs } from './fields';
import { pageQuery } from './http';
import { requester } from './queue';

export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

export const ticketInput = z.object({
  subject: line(150),
  message: paragraphs(5000),
});
export type TicketInput = z.output<typeof ticketInput>;

export const replyInput = z.object({ reply: paragraphs(5000) });

export const ticket = ticketInput.extend({
  id: z.string(),
  userId: z.string(),
  member: requester.nullable(),
  reply: z.string().nullable(),
  status: z.enum(TICKET_STATUSES),
  createdAt: z.string(),
});
export type Ticket = z.output<typeof ticket>;

export const ticketQuery = pageQuery.extend({
  status: z.enum(TICKET_STATUSES).optional(),
});
