// The words of an event's notices.
import {
  DAY_MS,
  describeChanges,
  describePublication,
  type EventContent,
  headlineOf,
  type Instant,
  isImportant,
  movesEvent,
  opensRegistrations,
  shift,
  whenAndWhere,
} from '@agenda/contract';

import { withMessages } from '../notifications/messages';
import type { Announcement, Content, Merge } from '../notifications/types';

import { changeOf, type Edit, mergeEdits } from './edits';

const dayBefore = (start: Instant): Instant => shift(start, -DAY_MS);

/** When a notice about the event is pressing, and until when it matters. */
export const spanOf = (
  event: EventContent
): Pick<Content, 'urgentFrom' | 'endsAt'> => ({
  urgentFrom: dayBefore(event.startAt),
  endsAt: event.endAt,
});

export const publication = (event: EventContent): Content => ({
  ...describePublication(event),
  important: event.status === 'open',
});

export const mergeUpdates: Merge = (steps) => {
  const run = steps.map(({ detail, seen, content }) => ({
    edits: (detail ?? []) as Edit[],
    // A message stays, and may speak of its change.
    seen: seen || Boolean(content.message),
  }));
  const edits = mergeEdits(run);
  const latest = steps.at(-1)?.content;
  if (!latest || !edits.length) {
    return null;
  }
  const changes = edits.map(changeOf);
  const messages = [
    ...new Set(steps.flatMap(({ content }) => content.message || [])),
  ];
  const current = run.findLast((step) => step.edits.length)?.edits ?? [];
  // A member may still be planning for an earlier date.
  const earlier = (name: 'startAt' | 'endAt'): Instant[] =>
    edits
      .flatMap(({ field, from, seen }) => (field === name ? [from, seen] : []))
      .filter((at) => typeof at === 'string');
  return {
    title:
      steps.length > 1
        ? latest.title.replace(/^[^:]+/, headlineOf(changes))
        : latest.title,
    body: withMessages(
      describeChanges(
        changes,
        Object.fromEntries(current.map(({ field, to }) => [field, to]))
      ),
      messages
    ),
    important: messages.length > 0 || changes.some(isImportant),
    affectsTravel: messages.length > 0 || changes.some(movesEvent),
    concernsAll: changes.some(opensRegistrations),
    urgentFrom: [
      latest.urgentFrom,
      ...earlier('startAt').map(dayBefore),
    ].sort()[0],
    endsAt: [latest.endsAt, ...earlier('endAt')].sort().at(-1),
    changes,
    message: latest.message,
    messages: messages.length ? messages : undefined,
  };
};

export function update(
  event: EventContent,
  edits: Edit[],
  message?: string
): { content: Content | null; detail: Edit[] } {
  // Times are worded by these two, so they are logged even when unchanged.
  const unchanged = (['state', 'startAt'] as const)
    .filter((name) => !edits.some(({ field }) => field === name))
    .map((field) => ({ field, from: event[field], to: event[field] }));
  const detail = [...edits, ...unchanged];
  const title = `${headlineOf(edits.map(changeOf))}: ${event.title}`;
  const draft = {
    title,
    body: '',
    important: false,
    message,
    ...spanOf(event),
  };
  return {
    detail,
    content: mergeUpdates([{ content: draft, detail, seen: false }]),
  };
}

export const cancellation = (
  event: EventContent,
  message?: string
): Content => ({
  title: `Evento cancelado: ${event.title}`,
  body: withMessages(
    `O evento não vai acontecer. Estava marcado para:\n${whenAndWhere(event)}`,
    [message]
  ),
  important: true,
  affectsTravel: true,
  message,
  ...spanOf(event),
});

export const staffNotice = (event: EventContent, message: string): Content => ({
  title: `Aviso aos inscritos: ${event.title}`,
  body: message,
  important: true,
  affectsTravel: true,
  message,
  ...spanOf(event),
});

export const restatement = (
  event: EventContent & { id: string }
): Announcement => ({
  type: 'event_message',
  subject: { eventId: event.id, restored: true },
  content: {
    title: `Confira data e local: ${event.title}`,
    body: `${whenAndWhere(event)}\nO sistema foi restaurado e pode ter perdido mudanças recentes. Se você recebeu um aviso diferente ou um cancelamento, fale com a associação antes de viajar.`,
    important: true,
    affectsTravel: true,
    ...spanOf(event),
  },
});
