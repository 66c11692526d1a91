// What arriving notices do to the cache, and what they leave to be asked.
import {
  type EventRecord,
  isActive,
  kindOf,
  movesEvent,
  type Notice,
  type Reservation,
} from '@agenda/contract';

import { tray } from '@app/services/device/tray';
import { myReservations } from '@app/services/lodging';
import { newsFeed } from '@app/services/news';
import { inbox } from '@app/services/notices';
import { isOnLaterPage } from '@app/services/push/entries';
import { myTickets } from '@app/services/support';

import { laggingSources, useCache } from './cache';
import { type Change, logChanges, useChangeLog } from './changeLog';
import { fetchEventSoon, refreshSoon, runSoon } from './followUps';
import { refreshKept, refreshVisible } from './freshness';
import { cachedInbox, syncInbox } from './inbox';
import { knownEvent } from './knownEvents';
import { itemsOf } from './pages';
import { canWordPublication } from './views/inbox';

/** Past this, the sources that hold the log back are fetched to shorten it. */
const MAX_LOGGED_CHANGES = 200;

/** An update may carry edits that the copy already has. */
const movesCopy = (notice: Notice, copy?: EventRecord): boolean =>
  copy !== undefined &&
  copy.version < (notice.version ?? 0) &&
  (notice.changes ?? []).some(
    (change) =>
      copy[change.field] !== change.to &&
      movesEvent({ ...change, from: copy[change.field] })
  );

/** Only the server knows if the event is back where it was when booked. */
function leavesWarningInDoubt(notice: Notice, copy?: EventRecord): boolean {
  const linked = (
    itemsOf<Reservation>(useCache.getState().pages[myReservations.path]) ?? []
  ).filter((booked) => booked.eventId === notice.eventId && isActive(booked));
  return copy && copy.version + 1 === notice.version
    ? movesCopy(notice, copy) && linked.some((booked) => booked.eventWarning)
    : linked.length > 0 && (notice.changes ?? []).some(movesEvent);
}

async function askAboutUpdate(notice: Notice, eventId: string): Promise<void> {
  const { version } = notice;
  const event = knownEvent(eventId);
  if (event && event.version >= (version ?? Infinity)) {
    return;
  }
  fetchEventSoon(eventId, { version });
  const trayMayBeWrong =
    !canWordPublication(event, notice) &&
    (await tray.shown()).some(
      ({ type, destination }) =>
        type === 'event_created' && destination.eventId === eventId
    );
  if (trayMayBeWrong) {
    fetchEventSoon(eventId, { version, evenInBackground: true });
  }
}

/** `before` is the copy of its event that the notice found. */
function askForTheRest(notice: Notice, before?: EventRecord): void {
  const { type, eventId = '', replaces = [] } = notice;
  const opens = kindOf(type)?.opens;
  if (type === 'event_updated') {
    askAboutUpdate(notice, eventId).catch(() => undefined);
  } else if (type === 'event_created') {
    if (!before) {
      fetchEventSoon(eventId, { version: 0 });
    }
  } else if (type === 'event_cancelled') {
    if (before?.status !== 'cancelled') {
      fetchEventSoon(eventId, {});
    }
    // It may replace several, and the unread count cannot tell how many.
    const page = cachedInbox();
    if (page && replaces.some((id) => isOnLaterPage(id, page))) {
      refreshSoon(inbox);
    }
  } else if (type === 'registration_status' || type === 'event_reminder') {
    fetchEventSoon(eventId, {});
  } else if (opens === 'reservationId') {
    refreshSoon(myReservations);
  } else if (opens === 'newsId') {
    refreshSoon(newsFeed);
  } else if (opens === 'ticketId') {
    refreshSoon(myTickets);
  }
}

async function fetchAllAgain(): Promise<boolean> {
  await Promise.all([refreshKept(), refreshVisible()]);
  return syncInbox();
}

export function applyNotices(notices: Notice[]): void {
  const copies = new Map(
    notices.map(({ eventId }) => [
      eventId,
      eventId ? knownEvent(eventId) : undefined,
    ])
  );
  if (
    notices.some((one) => leavesWarningInDoubt(one, copies.get(one.eventId)))
  ) {
    refreshSoon(myReservations);
  }
  logChanges([
    ...[...copies.values()].flatMap((event): Change[] =>
      event ? [{ kind: 'copy', event }] : []
    ),
    ...notices.map((notice): Change => ({
      kind: 'notice',
      notice,
      moves: movesCopy(notice, copies.get(notice.eventId)),
    })),
  ]);
  notices.forEach((notice) =>
    askForTheRest(notice, copies.get(notice.eventId))
  );
  if (notices.some(({ restored }) => restored)) {
    runSoon('restore', fetchAllAgain, { evenInBackground: true });
  } else if (useChangeLog.getState().changes.length > MAX_LOGGED_CHANGES) {
    laggingSources().forEach((source) =>
      refreshSoon(source, { evenInBackground: true })
    );
  }
}
