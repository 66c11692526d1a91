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

import {
  announce,
  type Announcement,
  type Content,
  reword,
} from '../notifications/dispatcher';
import {
  changeOf,
  type Edit,
  editsBetween,
  mergeEdits,
} from '../notifications/edits';
import type { Work } from '../platform/service';

type Event = EventContent & { id: string };

export interface EventChange {
  /** Left out for a new event. */
  before?: Event & { version: number };
  after: Event;
  authorId: number;
}

/** A day before the earliest start that a member may be planning for. */
const dayBefore = (...starts: Instant[]): Instant =>
  shift(
    starts.reduce((a, b) => (a < b ? a : b)),
    -DAY_MS
  );

const publication = (event: Event): Content => ({
  ...describePublication(event),
  important: event.status === 'open',
});

function update(before: Event, after: Event, edits: Edit[]): Content | null {
  const changes = edits.map(changeOf);
  const start = edits.find(({ field }) => field === 'startAt');
  const starts = [before.startAt, after.startAt, start?.from, start?.seen];
  return changes.length
    ? {
        title: `Evento alterado: ${after.title}`,
        body: describeChanges(changes),
        important: changes.some(isImportant),
        affectsTravel: changes.some(movesEvent),
        urgentFrom: dayBefore(...starts.filter((at) => typeof at === 'string')),
        edits,
      }
    : null;
}

/** The notice that a change causes, if any. */
export function announcementFor(
  { before, after, authorId }: EventChange,
  now: Instant
): Announcement | null {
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
  const content = update(before, after, edits);
  if (!content || (before.endAt <= now && after.endAt <= now)) {
    return null;
  }
  if (after.status === 'cancelled') {
    return {
      ...about,
      type: 'event_cancelled',
      outdates: ['event_created', 'event_updated', 'registration_status'],
      content: {
        title: `Evento cancelado: ${after.title}`,
        body: `O evento não vai acontecer. Estava marcado para:\n${whenAndWhere(before)}`,
        important: true,
        affectsTravel: true,
        urgentFrom: content.urgentFrom,
      },
    };
  }
  return {
    ...about,
    type: 'event_updated',
    version: before.version + 1,
    outdates: ['event_updated'],
    content,
    merge: (unread) =>
      update(before, after, mergeEdits(unread.edits, unread.exposed, edits)),
  };
}

/** Call it before registrations change, so that "my event" still holds. */
export async function announceEventChange(
  work: Work,
  change: EventChange
): Promise<void> {
  const announcement = announcementFor(change, work.now);
  await reword(
    work,
    change.after.id,
    'event_created',
    publication(change.after)
  );
  if (announcement) {
    await announce(work, announcement);
  }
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
