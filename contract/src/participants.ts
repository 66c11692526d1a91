import * as z from 'zod';

import { line, recordId } from './fields';
import { pageOf, pageQuery } from './http';
import { requester } from './queue';

export const PARTICIPANT_FILTERS = ['all', 'unaware'] as const;

export const participantQuery = pageQuery.extend({
  filter: z.enum(PARTICIPANT_FILTERS).default('all'),
  search: line(120, 0).default(''),
});
export type ParticipantQuery = z.output<typeof participantQuery>;

export const participant = requester.omit({ role: true }).extend({
  id: z.string(),
  /** `lodging`: a room for the event, and no registration. */
  attendance: z.enum(['confirmed', 'pending', 'cancelled', 'lodging']),
  /** Null, as is `reach`, until the member accepts that staff see it. */
  phone: z.string().nullable(),
  /** Null when there is nothing to know. */
  reach: z.enum(['aware', 'emailed', 'received', 'unreached']).nullable(),
  /** Why they are unreached. */
  reason: z
    .enum(['noticesOff', 'mailOff', 'refused', 'unconfirmed', 'waiting'])
    .nullable(),
  phoned: z.boolean(),
});
export type Participant = z.output<typeof participant>;

export const participantPage = pageOf(participant).extend({
  counts: z.object({
    travellers: z.int(),
    confirmed: z.int(),
    pending: z.int(),
    /** Those who have something to know, and those of them who do. */
    told: z.int(),
    aware: z.int(),
    /** They are in neither of those two. */
    undisclosed: z.int(),
  }),
  /** The latest notice that anyone has to know. */
  noticeId: z.string().nullable(),
});
export type ParticipantPage = z.output<typeof participantPage>;

export const phonedInput = z.object({
  participantId: recordId,
  phoned: z.boolean(),
  /** From the list that the call was made from. A later change refuses the mark. */
  noticeId: z.string().max(64),
});
export type PhonedInput = z.output<typeof phonedInput>;
