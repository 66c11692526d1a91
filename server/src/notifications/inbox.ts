import {
  DAY_MS,
  type InboxPage,
  type InboxQuery,
  NOTICE_RETENTION_DAYS,
  type ReadInput,
  shift,
  timeOf,
} from '@agenda/contract';
import { sql } from 'kysely';

import {
  cutPage,
  mapPage,
  prepared,
  rowCount,
} from '../platform/database/queries';
import type { Viewer } from '../platform/http/api';
import type { Scope, Service, Work } from '../platform/service';

import { idBefore, noticeNumber, presentNotice } from './present';
import {
  markExposed,
  markRead,
  markReceived,
  noticesOfMembers,
} from './recipients';
import { asFlag, isInInbox, isQuietAt, isUnread, stillWanted } from './rules';
import { signalMembers } from './signals';

const selectPage = prepared(
  (
    db,
    by: {
      userId: number;
      before: number;
      limit: number;
      time: string;
      about: string;
    }
  ) =>
    noticesOfMembers(db)
      .selectAll('notices')
      .select([
        'readAt',
        'mine',
        'exposed',
        asFlag(isQuietAt(by.time)).as('quiet'),
      ])
      .where('prefs.userId', '=', by.userId)
      .where('notices.id', '<', by.before)
      .where(sql<boolean>`${by.about} in ('', notices."subjectId")`)
      .where(isInInbox)
      .orderBy('notices.id', 'desc')
      .limit(by.limit)
);

const countUnread = prepared((db, by: { userId: number }) =>
  noticesOfMembers(db)
    .select(rowCount.as('count'))
    .where('prefs.userId', '=', by.userId)
    .where(isUnread)
    .where(isInInbox)
);

const selectUnexposedUpdates = prepared((db, by: { userId: number }) =>
  db
    .selectFrom('notices')
    .crossJoin('recipients')
    .crossJoin('prefs')
    .select('notices.id')
    .whereRef('prefs.userId', '=', 'recipients.userId')
    .where(sql<boolean>`notices.edits is not null and notices.superseded = 0`)
    .whereRef('recipients.noticeId', '=', 'notices.id')
    .where('recipients.userId', '=', by.userId)
    .where('exposed', '=', 0)
    .where(stillWanted)
);

async function unreadCountOf({ db }: Scope, userId: number): Promise<number> {
  const [unread] = await countUnread(db, { userId });
  return unread?.count ?? 0;
}

async function loadInbox(
  scope: Scope,
  userId: number,
  { cursor, limit, about = '' }: InboxQuery
): Promise<{ inbox: InboxPage; unexposed: number[] }> {
  const { db, now } = scope;
  const rows = await selectPage(db, {
    userId,
    before: idBefore(cursor),
    limit: limit + 1,
    time: timeOf(now),
    about,
  });
  const page = cutPage(rows, limit, ({ id }) => String(id));
  return {
    inbox: {
      ...mapPage(page, (row) => presentNotice(row, row, now)),
      unreadCount: await unreadCountOf(scope, userId),
    },
    unexposed: page.items.filter((row) => !row.exposed).map(({ id }) => id),
  };
}

/** Takes the write lock only when the member is shown something new. */
export async function fetchInbox(
  service: Service,
  userId: number,
  query: InboxQuery
): Promise<InboxPage> {
  const glance = await loadInbox(service.read(), userId, query);
  if (!glance.unexposed.length) {
    return glance.inbox;
  }
  return service.write(async (work) => {
    const { inbox, unexposed } = await loadInbox(work, userId, query);
    await markExposed(work, unexposed, [userId]);
    return inbox;
  });
}

/** Reading events shows their new values as surely as a notice does. */
export async function noteEventsShown(
  service: Service,
  userId: number
): Promise<void> {
  if ((await selectUnexposedUpdates(service.read().db, { userId })).length) {
    await service.write(async (work) => {
      const updates = await selectUnexposedUpdates(work.db, { userId });
      await markExposed(
        work,
        updates.map(({ id }) => id),
        [userId]
      );
    });
  }
}

export async function receiveNotices(
  work: Work,
  { userId }: Viewer,
  ids: string[]
): Promise<void> {
  for (const id of ids) {
    await markReceived(work, noticeNumber(id), [userId]);
  }
}

export async function readNotices(
  work: Work,
  userId: number,
  { ids = [], through = '' }: ReadInput
): Promise<{ unreadCount: number }> {
  const named = work.service.engine.integers(ids.map(noticeNumber));
  const unread = await noticesOfMembers(work.db)
    .select('notices.id')
    .where('prefs.userId', '=', userId)
    .where(isUnread)
    .where(isInInbox)
    .where((eb) =>
      eb('notices.id', 'in', named).or(
        'notices.id',
        '<=',
        noticeNumber(through)
      )
    )
    .execute();
  for (const { id } of unread) {
    await markRead(work, id, userId);
  }
  await signalMembers(work, unread.length ? [userId] : []);
  return { unreadCount: await unreadCountOf(work, userId) };
}

export async function removeExpiredNotices({ db, now }: Work): Promise<void> {
  const cutoff = shift(now, -NOTICE_RETENTION_DAYS * DAY_MS);
  const expired = db
    .selectFrom('notices')
    .select('id')
    .where('createdAt', '<', cutoff);
  await db.deleteFrom('receipts').where('noticeId', 'in', expired).execute();
  await db.deleteFrom('recipients').where('noticeId', 'in', expired).execute();
  await db.deleteFrom('notices').where('createdAt', '<', cutoff).execute();
}
