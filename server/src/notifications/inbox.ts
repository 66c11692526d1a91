import {
  type InboxPage,
  type InboxQuery,
  type Notice,
  timeOf,
} from '@agenda/contract';
import { sql } from 'kysely';

import { groupBy } from '../platform/batch';
import {
  cutPage,
  type Flag,
  flag,
  prepared,
  rowCount,
} from '../platform/database/queries';
import type { Scope } from '../platform/service';

import { idBefore, presentNotice } from './present';
import { unreadOfMembers } from './progress';
import { asFlag, isInInbox, isPinnedAt, isQuietAt } from './rules';
import { RUN_COLUMNS, withWording } from './runs';
import { sightingsOf } from './sightings';
import type { Wording } from './types';

const POSITION = [...RUN_COLUMNS, 'mine', 'emailedAt'] as const;

const selectPage = prepared(
  (
    db,
    by: {
      userId: number;
      before: number;
      limit: number;
      now: string;
      time: string;
      about: string;
      heldBackToo: Flag;
    }
  ) => {
    const isAsked = sql<boolean>`"noticeId" < ${by.before} and ${by.about} in ('', "subjectId")`;
    const read = db
      .selectFrom('readNotices')
      .crossJoin('threads')
      .select([
        ...POSITION,
        sql.lit<number>(1).as('shown'),
        sql.lit<number>(1).as('received'),
        sql.lit<number>(0).as('hushed'),
        'readAt',
      ])
      .whereRef('threads.id', '=', 'threadId')
      .where('readNotices.userId', '=', by.userId)
      .where(isAsked);
    const page = unreadOfMembers(db)
      .select([
        ...POSITION,
        'shown',
        'received',
        'hushed',
        sql<string | null>`null`.as('readAt'),
      ])
      .where('prefs.userId', '=', by.userId)
      .where(isAsked)
      .where(sql<boolean>`(${isInInbox} or ${by.heldBackToo} = 1)`)
      .where((eb) => eb.not(isPinnedAt(by.now)))
      .unionAll(read)
      .orderBy('noticeId', 'desc')
      .limit(by.limit);
    return db
      .selectFrom(page.as('page'))
      .innerJoin('notices', 'notices.id', 'page.noticeId')
      .selectAll()
      .select(
        db
          .selectFrom('prefs')
          .select(asFlag(isQuietAt(by.time)).as('quiet'))
          .where('userId', '=', by.userId)
          .$asScalar()
          .as('quiet')
      )
      .orderBy('noticeId', 'desc');
  }
);
type InboxRow = Awaited<ReturnType<typeof selectPage>>[number] & {
  inInbox?: Flag;
};

const selectPinned = prepared(
  (db, by: { userId: number; now: string; time: string; about: string }) =>
    db
      .selectFrom('unread')
      .innerJoin('threads', 'threads.id', 'unread.threadId')
      .innerJoin('prefs', 'prefs.userId', 'unread.userId')
      .innerJoin('notices', 'notices.id', 'noticeId')
      .selectAll('notices')
      .select([
        ...POSITION,
        'shown',
        'received',
        'hushed',
        sql<string | null>`null`.as('readAt'),
        asFlag(isQuietAt(by.time)).as('quiet'),
        asFlag(isInInbox).as('inInbox'),
      ])
      .where('unread.userId', '=', by.userId)
      .where('pinnedUntil', '>', by.now)
      .where(sql<boolean>`${by.about} in ('', "subjectId")`)
      .orderBy('noticeId', 'desc')
);

const countUnread = prepared((db, by: { userId: number }) =>
  unreadOfMembers(db)
    .select(rowCount.as('count'))
    .where('prefs.userId', '=', by.userId)
    .where(isInInbox)
);

export async function unreadCountOf(
  { db }: Scope,
  userId: number
): Promise<number> {
  const [unread] = await countUnread(db, { userId });
  return unread?.count ?? 0;
}

/** A page of the member's notices, which count as shown from here on. All pinned ones lead the first. */
export async function showNotices(
  scope: Scope,
  userId: number,
  { cursor, limit, about = '' }: InboxQuery,
  heldBackToo = false
): Promise<{ rows: [InboxRow, Wording][]; nextCursor: string | null }> {
  const { db, now, service } = scope;
  const by = { userId, now, time: timeOf(now), about };
  const pinned = cursor ? [] : await selectPinned(db, by);
  const room = Math.max(1, limit - pinned.length);
  const rows = await selectPage(db, {
    ...by,
    before: idBefore(cursor),
    limit: room + 1,
    heldBackToo: flag(heldBackToo),
  });
  const { items, nextCursor } = cutPage(rows, room, ({ id }) => String(id));
  const all: InboxRow[] = [...pinned, ...items];
  const unshown = groupBy(
    all.filter(({ shown }) => !shown),
    ({ inInbox }) => (heldBackToo || inInbox === 0 ? 'subject' : 'notice')
  );
  for (const [of, notices] of unshown) {
    const noticeIds = notices.map(({ id }) => id);
    sightingsOf(service).note({ noticeIds, userIds: [userId], of });
  }
  return { rows: await withWording(scope, all), nextCursor };
}

export async function fetchInbox(
  scope: Scope,
  userId: number,
  query: InboxQuery
): Promise<InboxPage> {
  const { rows, nextCursor } = await showNotices(scope, userId, query);
  const items: Notice[] = [];
  const withheld: Notice[] = [];
  for (const [row, wording] of rows) {
    (row.inInbox === 0 ? withheld : items).push(
      presentNotice(row, wording, row, scope.now)
    );
  }
  return {
    items,
    nextCursor,
    unreadCount: await unreadCountOf(scope, userId),
    withheld: withheld.length ? withheld : undefined,
  };
}
