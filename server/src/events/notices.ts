// What members are told about an event.
import { type EventContent, HOUR_MS, movesEvent } from '@agenda/contract';

import { announce } from '../notifications/dispatcher';
import { withMessages } from '../notifications/messages';
import { reword, withdraw } from '../notifications/outdating';
import { noteSubjectsShown } from '../notifications/sightings';
import type { Announcement } from '../notifications/types';
import { invalid } from '../platform/errors';
import type { Ruling } from '../platform/queueSource';
import type { Scope, Work } from '../platform/service';

import { editsBetween } from './edits';
import { travellersOf } from './travellers';
import {
  cancellation,
  publication,
  restatement,
  spanOf,
  update,
} from './wording';

type Event = EventContent & { id: string };

export interface EventChange {
  /** Left out for a new event. */
  before?: Event & { version: number };
  after: Event;
  authorId: number;
  message?: string;
}

export const noteEventsShown = (
  scope: Scope,
  userId: number,
  events: readonly { id: string; version: number }[]
): Promise<void> => noteSubjectsShown(scope, userId, 'event_updated', events);

/** The notice that a change causes, if any. */
export async function announcementFor(
  scope: Scope,
  { before, after, authorId, message }: EventChange
): Promise<Announcement | null> {
  const { db, now } = scope;
  const about = { subject: { eventId: after.id }, authorId };
  const announced = await db
    .selectFrom('announcedEvents')
    .select('plannedEnd')
    .where('eventId', '=', after.id)
    .executeTakeFirst();
  const isAhead = after.endAt > now;
  // An event that a slip put in the past is not over for those who plan on it.
  if (!before || !announced || !(isAhead || announced.plannedEnd > now)) {
    if (message) {
      throw invalid({
        message: 'Esta mudança não gera um aviso que leve a mensagem.',
      });
    }
    return isAhead && ['open', 'closed'].includes(after.status)
      ? {
          ...about,
          type: 'event_created',
          content: publication(after),
          state: after.state,
          ringsOnceInMs: HOUR_MS,
        }
      : null;
  }
  const attendees = await travellersOf(scope, after.id);
  if (after.status === 'cancelled') {
    return {
      ...about,
      attendees,
      type: 'event_cancelled',
      outdates: [
        'event_created',
        'event_updated',
        'event_message',
        'event_reminder',
        'registration_status',
      ],
      content: cancellation(before, message),
    };
  }
  const { content, detail } = update(
    after,
    editsBetween(before, after),
    message
  );
  const step = { version: before.version + 1, detail };
  return (
    content && { ...about, attendees, type: 'event_updated', step, content }
  );
}

async function noteAnnounced(
  { db, now }: Work,
  { before, after }: EventChange
): Promise<void> {
  const { urgentFrom } = spanOf(after);
  // News of a start that is this near does for a reminder.
  const isReminder =
    after.startAt !== before?.startAt && (urgentFrom ?? '') <= now;
  const state = {
    plannedEnd: after.endAt,
    ...(isReminder && { remindedFor: after.startAt }),
  };
  await db
    .insertInto('announcedEvents')
    .values({ eventId: after.id, ...state })
    .onConflict((clash) => clash.column('eventId').doUpdateSet(state))
    .execute();
}

/** Call it before registrations change, so that "my event" still holds. */
export async function announceEventChange(
  work: Work,
  change: EventChange
): Promise<void> {
  const { after } = change;
  const announcement = await announcementFor(work, change);
  // Whoever is told of the change rewords the publication from that.
  const untold = announcement ? await announce(work, announcement) : undefined;
  const subject = { eventId: after.id };
  await reword(
    work,
    { type: 'event_created', subject },
    publication(after),
    untold
  );
  const restated = restatement(after);
  await reword(work, restated, restated.content);
  if (announcement?.content.changes?.some(movesEvent)) {
    await withdraw(work, after.id, ['event_reminder']);
  }
  if (announcement && after.endAt > work.now) {
    await noteAnnounced(work, change);
  }
}

const REGISTRATION_OUTCOMES = {
  confirmed: ['Inscrição confirmada', 'A sua vaga está garantida.'],
  declined: ['Inscrição recusada', 'A associação não aprovou a sua inscrição.'],
  cancelled: ['Inscrição cancelada', 'A associação cancelou a sua inscrição.'],
  lapsed: [
    'Inscrição expirada',
    'O evento começou antes de a sua inscrição ser aprovada.',
  ],
};

export async function announceRegistration(
  work: Work,
  event: Event,
  registration: { id: string; userId: number | null },
  outcome: keyof typeof REGISTRATION_OUTCOMES,
  { authorId, message }: Partial<Ruling> = {}
): Promise<void> {
  const [heading, body = ''] = REGISTRATION_OUTCOMES[outcome];
  const affectsTravel = outcome === 'cancelled';
  if (registration.userId) {
    await announce(work, {
      type: 'registration_status',
      subject: { eventId: event.id, registrationId: registration.id },
      onlyFor: registration.userId,
      attendees: affectsTravel ? [registration.userId] : undefined,
      authorId,
      content: {
        title: `${heading}: ${event.title}`,
        body: withMessages(body, [message]),
        message,
        important: true,
        affectsTravel,
        ...spanOf(event),
      },
    });
  }
}
