// Events and reservations with later changes laid on top.
import {
  applyUpdate,
  type EventFilter,
  type EventRecord,
  type Instant,
  isActive,
  kindOf,
  type Notice,
  type Page,
  type Reservation,
} from '@agenda/contract';

import type { Change } from '../changeLog';

/** The changes by the event that they are about. */
export function byEvent(changes: Change[]): Map<string, Change[]> {
  const groups = new Map<string, Change[]>();
  for (const change of changes) {
    const id =
      change.kind === 'notice'
        ? kindOf(change.notice.type)?.changesEvent && change.notice.eventId
        : change.kind !== 'read' && change.event.id;
    if (id) {
      groups.set(id, [...(groups.get(id) ?? []), change]);
    }
  }
  return groups;
}

export const noticesIn = (changes: Change[]): Notice[] =>
  changes
    .flatMap((change) => (change.kind === 'notice' ? change.notice : []))
    .sort((a, b) => Number(a.id) - Number(b.id));

function newerOf(
  held: EventRecord | undefined,
  { kind, event }: Extract<Change, { event: EventRecord }>
): EventRecord {
  if (!held || kind === 'fetched') {
    return held && held.version > event.version ? held : event;
  }
  if (held.version >= event.version) {
    return held;
  }
  // A version says nothing of seats, so a copy's may be the older ones.
  const { registeredCount, myRegistration } =
    event.status === 'cancelled' ? event : held;
  return { ...event, registeredCount, myRegistration };
}

/** The newest record there is, then the notices, in whatever order they came. */
export function latestEvent(
  served: EventRecord | undefined,
  changes: Change[] = []
): EventRecord | undefined {
  let event = served;
  for (const change of changes) {
    if (change.kind === 'fetched' || change.kind === 'copy') {
      event = newerOf(event, change);
    }
  }
  return (
    event &&
    noticesIn(changes).reduce(
      (copy, notice) => applyUpdate(copy, notice).event,
      event
    )
  );
}

type Listing = EventFilter | 'staff';

const BELONGS: Record<
  Listing,
  (event: EventRecord, now: Instant, wasListed: boolean) => boolean
> = {
  staff: () => true,
  all: ({ status }) => status !== 'draft',
  open: ({ status, startAt }, now) => status === 'open' && startAt > now,
  mine: ({ status, myRegistration }, _now, wasListed) =>
    (wasListed && status === 'cancelled') ||
    (myRegistration?.status ?? 'cancelled') !== 'cancelled',
};

/** The server's order: coming ones, soonest first, then the rest, latest first. */
const listOrder =
  (now: Instant) =>
  (a: EventRecord, b: EventRecord): number => {
    const isOver = a.endAt <= now;
    if (isOver !== b.endAt <= now) {
      return isOver ? 1 : -1;
    }
    const isEarlier = a.startAt + a.id < b.startAt + b.id;
    return isEarlier === isOver ? 1 : -1;
  };

export function eventListWith(
  page: Page<EventRecord>,
  listing: Listing,
  changes: Change[],
  now: Instant
): Page<EventRecord> {
  const groups = byEvent(changes);
  if (!groups.size) {
    return page;
  }
  const order = listOrder(now);
  const lastLoaded = page.nextCursor ? page.items.at(-1) : undefined;
  const events = new Map(page.items.map((event) => [event.id, event]));
  for (const [id, group] of groups) {
    const served = events.get(id);
    // A copy's registration may be older than the list's.
    const trusted = group.filter(
      ({ kind }) => served || listing !== 'mine' || kind !== 'copy'
    );
    const event = latestEvent(served, trusted);
    if (
      event &&
      BELONGS[listing](event, now, Boolean(served)) &&
      (served || !lastLoaded || order(event, lastLoaded) < 0)
    ) {
      events.set(id, event);
    } else {
      events.delete(id);
    }
  }
  return { ...page, items: [...events.values()].sort(order) };
}

export function reservationWith(
  served: Reservation,
  changes: Change[]
): Reservation {
  const group = byEvent(changes).get(served.eventId ?? '');
  if (!group) {
    return served;
  }
  const notices = noticesIn(group);
  const title = notices
    .flatMap((notice) => notice.changes ?? [])
    .findLast(({ field }) => field === 'title');
  const moved = group.some((one) => one.kind === 'notice' && one.moves);
  const warning = notices.some(({ type }) => type === 'event_cancelled')
    ? 'cancelled'
    : (served.eventWarning ?? (moved ? 'moved' : null));
  return {
    ...served,
    eventTitle: title ? String(title.to) : served.eventTitle,
    eventWarning: isActive(served) ? warning : null,
  };
}
