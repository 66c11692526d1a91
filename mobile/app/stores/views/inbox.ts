// The inbox with later notices and reads laid on top.
import {
  describePublication,
  type EventRecord,
  type InboxPage,
  type Notice,
} from '@agenda/contract';

import { isOnLaterPage, isPinned } from '@app/services/push/entries';

import type { Change } from '../changeLog';

import { byEvent, latestEvent, noticesIn } from './events';

/** A copy that missed an earlier edit may have an older date or place. */
export const canWordPublication = (
  event: EventRecord | undefined,
  { version = Infinity }: Pick<Notice, 'version'>
): event is EventRecord => event !== undefined && event.version >= version - 1;

function followingItsEvent(notice: Notice, changes?: Change[]): Notice {
  if (notice.type !== 'event_created' || !changes) {
    return notice;
  }
  const event = latestEvent(undefined, changes);
  const update = noticesIn(changes).at(-1) ?? { version: 0 };
  return event?.status === 'cancelled' || canWordPublication(event, update)
    ? { ...notice, ...describePublication(event) }
    : notice;
}

const countUnread = (notices: Notice[]): number =>
  notices.filter(({ readAt }) => !readAt).length;

export function inboxWith(page: InboxPage, changes: Change[]): InboxPage {
  if (!changes.length) {
    return page;
  }
  const served = new Set(page.items.map(({ id }) => id));
  const added = noticesIn(changes)
    .filter(
      ({ id, pinned }) =>
        !served.has(id) && (pinned || !isOnLaterPage(id, page))
    )
    .reverse();
  const all = [...added, ...page.items];
  const known = new Set(all.map(({ id }) => id));
  const replaced = new Set(all.flatMap(({ replaces }) => replaces ?? []));
  const readAt = new Map(
    changes.flatMap((change) =>
      change.kind === 'read' ? change.ids.map((id) => [id, change.at]) : []
    )
  );
  const events = byEvent(changes);
  const items = all
    .map((notice) =>
      !notice.readAt && readAt.has(notice.id)
        ? { ...notice, readAt: readAt.get(notice.id) }
        : notice
    )
    .filter((notice) => notice.readAt || !replaced.has(notice.id))
    .map((notice) =>
      followingItsEvent(notice, events.get(notice.eventId ?? ''))
    )
    .sort(
      (a, b) =>
        Number(isPinned(b)) - Number(isPinned(a)) || Number(b.id) - Number(a.id)
    );
  const replacedOnLaterPages = added.filter(
    ({ replaces = [] }) =>
      !replaces.some((id) => known.has(id)) &&
      replaces.some((id) => isOnLaterPage(id, page))
  ).length;
  const unreadOnLaterPages = Math.max(
    0,
    page.unreadCount - countUnread(page.items) - replacedOnLaterPages
  );
  return {
    ...page,
    // Once confirmed, an old notice goes back to its place on a later page.
    items: items.filter(
      (notice) => isPinned(notice) || !isOnLaterPage(notice.id, page)
    ),
    withheld: page.withheld?.filter(
      ({ id }) => !readAt.has(id) && !known.has(id) && !replaced.has(id)
    ),
    unreadCount: countUnread(items) + unreadOnLaterPages,
  };
}
