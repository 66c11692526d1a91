import * as z from 'zod';

import { recordId, staffMessage } from './fields';
import { pageQuery } from './http';

/** Named after the routes that decide them. */
export const REQUEST_KINDS = [
  'registrations',
  'reservations',
  'service-requests',
] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];

export const QUEUE_STATUSES = [
  'pending',
  'confirmed',
  'declined',
  'cancelled',
] as const;
export type QueueStatus = (typeof QUEUE_STATUSES)[number];

export const DECISIONS = ['approve', 'decline'] as const;
export type Decision = (typeof DECISIONS)[number];

export const decisionInput = z.object({ message: staffMessage }).nullish();

export const queueQuery = pageQuery.extend({
  status: z.enum(QUEUE_STATUSES).default('pending'),
  eventId: recordId.optional(),
  stayId: recordId.optional(),
});
export type QueueQuery = z.output<typeof queueQuery>;

export const requester = z.object({
  name: z.string(),
  office: z.string(),
  state: z.string().nullable(),
});

export const queueItem = z.object({
  id: z.string(),
  kind: z.enum(REQUEST_KINDS),
  status: z.enum(QUEUE_STATUSES),
  createdAt: z.string(),
  /** Null once the account is deleted. */
  member: requester.nullable(),
  title: z.string(),
  details: z.array(z.string()),
});
export type QueueItem = z.output<typeof queueItem>;
