// Which sources later changes bear on, and how.
import {
  currentInstant,
  EVENT_FILTERS,
  type EventRecord,
  type InboxPage,
  type Page,
  type Reservation,
} from '@agenda/contract';

import { eventLists, staffEvents } from '@app/services/events';
import { myReservations } from '@app/services/lodging';
import { inbox } from '@app/services/notices';

import type { Change } from '../changeLog';
import { type CachedPage, itemsOf, nextCursorOf } from '../pages';

import { byEvent, eventListWith, latestEvent, reservationWith } from './events';
import { inboxWith } from './inbox';

/** Gives back the body itself when the changes do not bear on it. */
type View = (body: never, changes: Change[]) => unknown;

const eventList =
  (listing: Parameters<typeof eventListWith>[1]): View =>
  (page: Page<EventRecord>, changes) =>
    eventListWith(page, listing, changes, currentInstant());

const LISTS: Record<string, View | undefined> = {
  ...Object.fromEntries(
    EVENT_FILTERS.map((filter) => [eventLists[filter].path, eventList(filter)])
  ),
  [staffEvents.path]: eventList('staff'),
  [inbox.path]: (page: InboxPage, changes) => inboxWith(page, changes),
  [myReservations.path]: (page: Page<Reservation>, changes) => ({
    ...page,
    items: page.items.map((booked) => reservationWith(booked, changes)),
  }),
};

const RECORDS: Record<string, View | undefined> = {
  events: (event: EventRecord, changes) =>
    latestEvent(event, byEvent(changes).get(event.id)),
  reservations: reservationWith,
};

const viewOf = (path: string): View | undefined =>
  LISTS[path] ?? RECORDS[/^\/(\w+)\/[^/?]+$/.exec(path)?.[1] ?? ''];

export const followsChanges = (path: string): boolean => Boolean(viewOf(path));

/** What screens see of a path. A changed list becomes one page. */
export function withChanges(
  path: string,
  served: CachedPage[],
  changes: Change[]
): CachedPage[] {
  const view = viewOf(path);
  const first = served[0]?.body as object;
  if (!view || !changes.length) {
    return served;
  }
  const joined = LISTS[path]
    ? {
        ...first,
        items: itemsOf(served),
        nextCursor: nextCursorOf(served) ?? null,
      }
    : first;
  const body = view(joined as never, changes);
  return body === joined ? served : [{ url: path, body }];
}
