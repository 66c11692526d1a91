// What members are told about an event.
import {
  DAY_MS,
  describeChanges,
  describePublication,
  type EventContent,
  type Instant,
  isImportant,
  movesEvent,
  shift,
  whenAndWhere,
} from '@agenda/contract';

import { announce } from '../notifications/dispatcher';
import { reword } from '../notifications/outdating';
import { noteSubjectsShown } from '../notifications/sightings';
import type { Announcement, Content, Merge } from '../notifications/types';
import type { Scope, Work } from '../platform/service';

import { changeOf, type Edit, editsBetween, mergeEdits } from './edits';
import { travellersOf } from './travellers';

type Event = EventContent & { id: string };

export interface EventChange {
  /** Left out for a new event. */
  before?: Event & { version: number };
  after: Event;
  authorId: number;
}

const dayBefore = (start: Instant): Instant => shift(start, -DAY_MS);

const publication = (event: Event): Content => ({
  ...describePublication(event),
  important: event.status === 'open',
});

function update(
  {
    title,
    urgentFrom,
    endsAt,
  }: Pick<Content, 'title' | 'urgentFrom' | 'endsAt'>,
  edits: Edit[]
): Content | null {
  const changes = edits.map(changeOf);
  // A member may still be planning for an earlier date.
  const earlier = (name: 'startAt' | 'endAt'): Instant[] =>
    edits
      .flatMap(({ field, from, seen }) => (field === name ? [from, seen] : []))
      .filter((at) => typeof at === 'string');
  return changes.length
    ? {
        title,
        body: describeChanges(changes),
        important: changes.some(isImportant),
        affectsTravel: changes.some(movesEvent),
        urgentFrom: [
          urgentFrom,
          ...earlier('startAt').map(dayBefore),
        ].sort()[0],
        endsAt: [endsAt, ...earlier('endAt')].sort().at(-1),
        changes,
      }
    : null;
}

export const mergeUpdates: Merge = (steps) => {
  const edits = mergeEdits(
    steps.map(({ detail, seen }) => ({ edits: (detail ?? []) as Edit[], seen }))
  );
  const latest = steps.at(-1);
  return latest ? update(latest.content, edits) : null;
};

export const noteEventsShown = (
  scope: Scope,
  userId: number,
  events: readonly { id: string; version: number }[]
): Promise<void> => noteSubjectsShown(scope, userId, 'event_updated', events);

/** The notice that a change causes, if any. */
export async function announcementFor(
  scope: Scope,
  { before, after, authorId }: EventChange
): Promise<Announcement | null> {
  const { now } = scope;
  const about = { subject: { eventId: after.id }, authorId };
  if (after.status === 'draft') {
    return null;
  }
  if (!before || before.status === 'draft') {
    return after.endAt > now
      ? { ...about, type: 'event_created', content: publication(after) }
      : null;
  }
  const edits = editsBetween(before, after);
  const content = update(
    {
      title: `Evento alterado: ${after.title}`,
      urgentFrom: dayBefore(after.startAt),
      endsAt: after.endAt,
    },
    edits
  );
  if (!content || (before.endAt <= now && after.endAt <= now)) {
    return null;
  }
  const attendees = await travellersOf(scope, after.id);
  if (after.status === 'cancelled') {
    return {
      ...about,
      attendees,
      type: 'event_cancelled',
      outdates: ['event_created', 'event_updated', 'registration_status'],
      content: {
        title: `Evento cancelado: ${after.title}`,
        body: `O evento não vai acontecer. Estava marcado para:\n${whenAndWhere(before)}`,
        important: true,
        affectsTravel: true,
        urgentFrom: content.urgentFrom,
        endsAt: content.endsAt,
      },
    };
  }
  return {
    ...about,
    attendees,
    type: 'event_updated',
    step: { version: before.version + 1, detail: edits },
    content,
  };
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
  await reword(work, after.id, 'event_created', publication(after), untold);
}

const REGISTRATION_OUTCOMES = {
  confirmed: ['Inscrição confirmada', 'A sua vaga está garantida.'],
  declined: ['Inscrição recusada', 'A associação não aprovou a sua inscrição.'],
  cancelled: [
    'Inscrição expirada',
    'O evento começou antes de a sua inscrição ser aprovada.',
  ],
};

export async function announceRegistration(
  work: Work,
  event: Event,
  registration: { id: string; userId: number | null },
  outcome: keyof typeof REGISTRATION_OUTCOMES,
  authorId?: number
): Promise<void> {
  const [heading, body = ''] = REGISTRATION_OUTCOMES[outcome];
  if (registration.userId) {
    await announce(work, {
      type: 'registration_status',
      subject: { eventId: event.id, registrationId: registration.id },
      onlyFor: registration.userId,
      authorId,
      content: {
        title: `${heading}: ${event.title}`,
        body,
        important: true,
        urgentFrom: dayBefore(event.startAt),
      },
    });
  }
}
