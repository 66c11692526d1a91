// Notices as the tray and the banner show them.
import {
  type InboxPage,
  kindOf,
  type Notice,
  type Page,
} from '@agenda/contract';
import { t } from 'i18next';

import type { Destination, TrayEntry } from '../device/trayTypes';

const MAX_SEPARATE_ENTRIES = 3;
export const SUMMARY_ID = 'summary';

export function destinationOf(notice: Notice): Destination {
  // A newer server may send a type that this version does not know.
  const opens = kindOf(notice.type)?.opens;
  return opens ? { [opens]: notice[opens] } : {};
}

const entryOf = (notice: Notice): TrayEntry => ({
  id: notice.id,
  title: notice.title,
  body: notice.body,
  sound: notice.sound,
  passive: notice.passive,
  pinned: notice.pinned,
  destination: destinationOf(notice),
  type: notice.type,
});

const urgency = ({ pinned, important, passive }: Notice): number =>
  pinned ? 2 : Number(important && !passive);

/** Pinned notices lead, so that a summary cannot bury one. */
const summaryOf = (notices: Notice[]): TrayEntry => ({
  id: SUMMARY_ID,
  title: t('inbox.summary', { count: notices.length }),
  body: [...notices]
    .sort((a, b) => urgency(b) - urgency(a))
    .slice(0, MAX_SEPARATE_ENTRIES)
    .map(({ title }) => title)
    .join('\n'),
  sound: notices.some(({ sound }) => sound),
  passive: notices.every(({ passive }) => passive),
  pinned: notices.some(({ pinned }) => pinned),
  destination: {},
});

export const trayEntries = (notices: Notice[]): TrayEntry[] =>
  notices.length > MAX_SEPARATE_ENTRIES
    ? [summaryOf(notices)]
    : notices.map(entryOf);

export function bannerOf(notices: Notice[]): TrayEntry | undefined {
  const [first, ...rest] = notices.filter(({ passive }) => !passive);
  return first && (rest.length ? summaryOf(notices) : entryOf(first));
}

export const isPinned = ({ pinned, readAt }: Notice): boolean =>
  Boolean(pinned && !readAt);

export const isOnLaterPage = (
  noticeId: string,
  { items, nextCursor }: Page<Notice>
): boolean =>
  nextCursor !== null && Number(noticeId) < Number(items.at(-1)?.id);

/** Whether a tray entry is for something since read, replaced or withdrawn. */
export function isOutdated(entryId: string, page: InboxPage): boolean {
  const { items, unreadCount } = page;
  if (entryId === SUMMARY_ID) {
    return unreadCount === 0;
  }
  if (!/^\d+$/.test(entryId)) {
    return false;
  }
  const listed = items.find(({ id }) => id === entryId);
  return listed
    ? Boolean(listed.readAt)
    : !isOnLaterPage(entryId, page) || unreadCount === 0;
}
