// What a write's answer does to the cache, so that screens and reminders are
// right even if the network goes before the next read.
import {
  eventRecord,
  type EventRecord,
  notificationPrefs,
  type Page,
  profile,
  type Registration,
  type RoomType,
  routes,
  type Stay,
} from '@agenda/contract';

import { myProfile } from '@app/services/account';
import { myAppointments } from '@app/services/agenda';
import type { Source, Write } from '@app/services/http';
import { myReservations, staffStays } from '@app/services/lodging';
import { staffNews } from '@app/services/news';
import { myPrefs } from '@app/services/notices';
import { myTickets } from '@app/services/support';

import { amend, remember } from './cache';
import { dropCopiesOf, logChanges } from './changeLog';
import { knownEvent } from './knownEvents';
import { type Identified, rewriteRecord } from './records';

const { appointments, events, news, registrations } = routes;
const { reservations, roomTypes, stays, tickets } = routes;

/** By the schema of an answer that is a source's whole value. */
const WHOLE = new Map<unknown, Source<unknown>>([
  [profile, myProfile],
  [notificationPrefs, myPrefs],
]);

const LIST_OF_NEW = new Map<unknown, Source<Page<Identified>>>([
  [appointments.create, myAppointments],
  [news.create, staffNews],
  [reservations.create, myReservations],
  [stays.create, staffStays],
  [tickets.create, myTickets],
]);

const rewrite = <Item extends Identified>(
  id: string,
  change: (record: Item) => Item | undefined
): void => amend((body) => rewriteRecord(body, id, change));

/** A repeated create answers with a record that a poll may have brought. */
const including = <Item extends Identified>(
  added: Item,
  items: Item[]
): Item[] =>
  items.some(({ id }) => id === added.id) ? items : [added, ...items];

const seatsOf = (registration?: Pick<Registration, 'status'> | null): number =>
  Number(registration?.status === 'confirmed');

function applyRegistration({ id, status, eventId }: Registration): void {
  const known = knownEvent(eventId);
  if (known) {
    const registeredCount =
      known.registeredCount +
      seatsOf({ status }) -
      seatsOf(known.myRegistration);
    const event = { ...known, registeredCount, myRegistration: { id, status } };
    logChanges([{ kind: 'fetched', event }]);
  }
}

export function applyWrite({ route, id, answer }: Write): void {
  const record = (answer || undefined) as Identified | undefined;
  const whole = WHOLE.get(route.response);
  const list = LIST_OF_NEW.get(route);
  if (whole) {
    remember(whole, answer);
  } else if (list && record) {
    amend((body, { path, page }) =>
      path === list.path && page === 0
        ? {
            ...(body as object),
            items: including(record, (body as Page<Identified>).items),
          }
        : body
    );
  } else if (route.response === eventRecord) {
    logChanges([{ kind: 'fetched', event: answer as EventRecord }]);
  } else if (
    route === registrations.create ||
    route === registrations.cancelOwn
  ) {
    applyRegistration(answer as Registration);
  } else if (id && route === roomTypes.create) {
    const room = answer as RoomType;
    rewrite<Stay>(id, (stay) =>
      // A reservation holds its stay too, without the rooms.
      stay.roomTypes
        ? {
            ...stay,
            roomTypes: including(
              { ...room, roomsFree: room.totalRooms },
              stay.roomTypes
            ),
          }
        : stay
    );
  } else if (id && record?.id === id) {
    rewrite(id, (old) => ({ ...old, ...record }));
  } else if (id && route.method === 'DELETE') {
    rewrite(id, () => undefined);
    if (route === events.remove) {
      dropCopiesOf(id);
    }
  }
}
