import * as z from 'zod';

import { ROLES } from './accounts';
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

export const QUEUE_KINDS = [
  'registrations',
  'reservations',
  'transport',
  'press',
] as const;
export type QueueKind = (typeof QUEUE_KINDS)[number];

/** `cancel` withdraws a confirmed registration or reservation. */
export const DECISIONS = ['approve', 'decline', 'cancel'] as const;
export type Decision = (typeof DECISIONS)[number];

export const decisionInput = z.object({ message: staffMessage }).nullish();

export const queueQuery = pageQuery.extend({
  status: z.enum(QUEUE_STATUSES).default('pending'),
  kind: z.enum(QUEUE_KINDS).optional(),
  eventId: recordId.optional(),
  stayId: recordId.optional(),
});
export type QueueQuery = z.output<typeof queueQuery>;

export const requester = z.object({
  name: z.string(),
  /** Null while the member's consent does not show it. */
  role: z.enum(ROLES).nullish(),
  office: z.string(),
  state: z.string().nullable(),
});

const request = z.object({
  id: z.string(),
  kind: z.enum(REQUEST_KINDS),
  status: z.enum(QUEUE_STATUSES),
  title: z.string(),
  details: z.array(z.string()),
  /** What staff should know before approving. */
  caution: z.string().optional(),
  /** For a service. */
  reservationId: z.string().optional(),
  /** Its event or its reservation is over. */
  ended: z.boolean().optional(),
});
export type QueueRequest = z.output<typeof request>;

export const queueItem = request.extend({
  createdAt: z.string(),
  /** Null once the account is deleted. */
  member: requester.nullable(),
  /** A reservation's, whatever their status. */
  serviceRequests: z.array(request).optional(),
});
export type QueueItem = z.output<typeof queueItem>;

export const staffSummary = z.object({
  waitingRequests: z.int(),
  openTickets: z.int(),
  staffAccounts: z.int(),
});
export type StaffSummary = z.output<typeof staffSummary>;
