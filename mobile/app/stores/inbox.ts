// Keeps the tray and the badge in step with the inbox, and shows the notices
// that no push brought.
import {
  describePublication,
  type InboxPage,
  type Notice,
} from '@agenda/contract';

import { tray } from '@app/services/device/tray';
import type { ShownEntry } from '@app/services/device/trayTypes';
import { inTurn } from '@app/services/inTurn';
import { inbox, olderNotices } from '@app/services/notices';
import { push } from '@app/services/push';
import {
  isOnLaterPage,
  isOutdated,
  SUMMARY_ID,
} from '@app/services/push/entries';

import { FIRST_PAGE_ONLY, isOnScreen, refresh, useCache } from './cache';
import { useChangeLog } from './changeLog';
import { knownEvent } from './knownEvents';
import { fetchPages, itemsOf, nextCursorOf } from './pages';
import { report, sendReceipts } from './receipts';
import { memberToken } from './session';

const next = inTurn();

/** Every loaded page as one. */
export function cachedInbox(): InboxPage | undefined {
  const pages = useCache.getState().pages[inbox.path];
  return (
    pages && {
      ...(pages[0]?.body as InboxPage),
      items: itemsOf<Notice>(pages) ?? [],
      nextCursor: nextCursorOf(pages) ?? null,
    }
  );
}

/** What a publication's entry should say now; nothing for other entries. */
function publicationText(
  { id, type, destination }: ShownEntry,
  page: InboxPage
): Pick<Notice, 'title' | 'body'> | undefined {
  const listed = page.items.find((notice) => notice.id === id);
  if ((listed?.type ?? type) !== 'event_created') {
    return undefined;
  }
  const event =
    isOnLaterPage(id, page) && knownEvent(destination.eventId ?? '');
  return event && event.status !== 'cancelled'
    ? describePublication(event)
    : listed;
}

/**
 * `vouchedFor` are entries shown before the inbox was asked for. Only those can
 * be told to be withdrawn by their absence from it.
 */
const tidyTray = (vouchedFor: { id: string }[] = []): Promise<void> =>
  next(async () => {
    const shown = await tray.shown();
    const page = memberToken() && cachedInbox();
    if (!page) {
      return;
    }
    const judged = new Set([...vouchedFor, ...page.items].map(({ id }) => id));
    await Promise.all([
      tray.setBadge(page.unreadCount),
      ...shown.map(async (entry) => {
        const { title, body } = publicationText(entry, page) ?? entry;
        if (judged.has(entry.id) && isOutdated(entry.id, page)) {
          await tray.dismiss(entry.id);
        } else if (title !== entry.title || body !== entry.body) {
          await tray.reword({ ...entry, title, body });
        }
      }),
    ]);
  }).catch(() => undefined);

/** Returns the function that stops following. */
export const followInbox = (): (() => void) =>
  useCache.subscribe((now, before) => {
    if (now.pages[inbox.path] !== before.pages[inbox.path]) {
      // The read that empties the inbox takes the summary with it.
      const emptied =
        (before.pages[inbox.path]?.[0]?.body as InboxPage | undefined)
          ?.unreadCount && cachedInbox()?.unreadCount === 0;
      void tidyTray(emptied ? [{ id: SUMMARY_ID }] : []);
    }
  });

/** Reads on past the loaded pages for as long as they end in missed notices. */
async function unreadNotices(loaded: InboxPage): Promise<Notice[]> {
  const unread = (notices: Notice[]): Notice[] =>
    notices.filter(({ readAt }) => !readAt);
  const anyUnshown = async (notices: Notice[]): Promise<boolean> =>
    (await push.unshown(notices)).length > 0;
  const found = unread(loaded.items);
  let page = loaded;
  while (
    page.nextCursor &&
    found.length < loaded.unreadCount &&
    (await anyUnshown(found)) &&
    (await anyUnshown(page.items.slice(-1)))
  ) {
    const [older] = await fetchPages(olderNotices(page.nextCursor), [], 0);
    page = older?.body as InboxPage;
    found.push(...unread(page.items));
  }
  return found;
}

/** Without permission or a link, this is what raises the banner. */
async function showMissed(page: InboxPage, token: string): Promise<void> {
  const { read } = useChangeLog.getState().unsent;
  const missed = (await unreadNotices(page)).filter(
    ({ id }) => !read.includes(id)
  );
  const shown = token === memberToken() ? await push.show(missed) : [];
  if (token === memberToken()) {
    await report(
      'received',
      shown.map(({ id }) => id)
    );
  }
}

/** Resolves to whether the server answered. */
export async function syncInbox(): Promise<boolean> {
  const shown = await tray.shown();
  const token = memberToken();
  if (!token) {
    return false;
  }
  const [answered] = await Promise.all([
    refresh(inbox, isOnScreen(inbox) ? 0 : FIRST_PAGE_ONLY),
    sendReceipts(),
  ]);
  const page = answered && token === memberToken() && cachedInbox();
  if (page) {
    // What could not be shown is still missed at the next try.
    await Promise.allSettled([tidyTray(shown), showMissed(page, token)]);
  }
  return answered;
}
