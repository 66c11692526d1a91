import * as z from 'zod';

import type { Instant } from './dates';
import {
  coordinateFields,
  coordinateProblems,
  count,
  instant,
  line,
  MAX_MESSAGE_LENGTH,
  paragraphs,
  periodProblems,
  type Problems,
  staffMessage,
  state,
  STATES,
} from './fields';
import { pageQuery } from './http';

export const EVENT_STATUSES = ['draft', 'open', 'closed', 'cancelled'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const SOLD_OUT = 'Esgotado';

/** Everything about an event that staff write and members see. */
export const eventContent = z.object({
  title: line(500),
  description: paragraphs(5000, 0),
  startAt: instant,
  endAt: instant,
  venue: line(500),
  city: line(100),
  state,
  ...coordinateFields,
  capacity: count(1, 100_000),
  requiresApproval: z.boolean(),
  status: z.enum(EVENT_STATUSES),
});
export type EventContent = z.output<typeof eventContent>;
export type EventField = keyof EventContent;
export const EVENT_FIELDS = eventContent.keyof().options;

export const eventInput = eventContent.extend({
  description: eventContent.shape.description.default(''),
  latitude: coordinateFields.latitude.default(null),
  longitude: coordinateFields.longitude.default(null),
  requiresApproval: z.boolean().default(false),
  status: eventContent.shape.status.default('draft'),
});

export const eventPatch = eventContent
  .partial()
  .extend({ version: z.int(), message: staffMessage });
export type EventPatch = z.output<typeof eventPatch>;

export const messageInput = z.object({
  message: paragraphs(MAX_MESSAGE_LENGTH),
});

export const eventProblems = (event: EventContent): Problems => ({
  ...periodProblems(event),
  ...coordinateProblems(event),
});

/** The fields of `next` that differ from `current`. */
export const changedFields = <Shape extends object>(
  current: NoInfer<Shape>,
  next: Partial<Shape>
): Partial<Shape> =>
  Object.fromEntries(
    Object.entries(next).filter(
      ([field, value]) =>
        value !== undefined && value !== current[field as keyof Shape]
    )
  ) as Partial<Shape>;

export const registration = z.object({
  id: z.string(),
  eventId: z.string(),
  userId: z.string().nullable(),
  status: z.enum(['pending', 'confirmed', 'cancelled', 'declined']),
  createdAt: z.string(),
});
export type Registration = z.output<typeof registration>;
export type RegistrationStatus = Registration['status'];

/** Holds for registrations and reservations alike. */
export const ACTIVE_STATUSES = ['pending', 'confirmed'] as const;

export const isActive = (request?: { status: string } | null): boolean =>
  ACTIVE_STATUSES.some((status) => status === request?.status);

export const eventRecord = eventContent.extend({
  id: z.string(),
  state: z.enum(STATES),
  registeredCount: z.int(),
  version: z.int(),
  updatedAt: z.string(),
  /** The reader's latest registration. */
  myRegistration: registration.pick({ id: true, status: true }).nullable(),
});
export type EventRecord = z.output<typeof eventRecord>;

export const EVENT_FILTERS = ['all', 'open', 'mine'] as const;
export type EventFilter = (typeof EVENT_FILTERS)[number];

export const eventQuery = pageQuery.extend({
  filter: z.enum(EVENT_FILTERS).default('all'),
});

type Seating = Pick<
  EventRecord,
  'status' | 'startAt' | 'endAt' | 'capacity' | 'registeredCount'
>;

export type EventStanding = EventStatus | 'soldOut' | 'underWay' | 'finished';

export function standingOf(event: Seating, now: Instant): EventStanding {
  if (event.status === 'draft' || event.status === 'cancelled') {
    return event.status;
  }
  if (event.startAt <= now) {
    return event.endAt <= now ? 'finished' : 'underWay';
  }
  return event.status === 'open' && event.registeredCount >= event.capacity
    ? 'soldOut'
    : event.status;
}

const REGISTRATION_OBSTACLES: Record<EventStanding, string | null> = {
  open: null,
  soldOut: SOLD_OUT,
  draft: 'Este evento ainda não foi publicado.',
  closed: 'As inscrições estão encerradas.',
  cancelled: 'Este evento foi cancelado.',
  underWay: 'Este evento já começou.',
  finished: 'Este evento já terminou.',
};

/** Why nobody can register now, or null if one can. */
export const registrationObstacle = (
  event: Seating,
  now: Instant
): string | null => REGISTRATION_OBSTACLES[standingOf(event, now)];

export const registrationsCanChange = (
  event: Pick<EventContent, 'startAt'>,
  now: Instant
): boolean => event.startAt > now;

export const formatPlace = (
  event: Pick<EventContent, 'venue' | 'city' | 'state'>
): string => `${event.venue}, ${event.city}/${event.state}`;

/** An event's address, under the web build's folder or the app's scheme. */
export const eventPath = (id: string): string => `eventos/${id}`;
