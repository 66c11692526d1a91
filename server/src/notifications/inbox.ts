import {
  type InboxPage,
  type InboxQuery,
  type ReadInput,
  timeOf,
} from '@agenda/contract';
import { sql } from 'kysely';

import {
  cutPage,
  type Flag,
  flag,
  prepared,
  rowCount,
} from '../platform/database/queries';
import type { Viewer } from '../platform/http/api';
import type { Scope, Work } from '../platform/service';

import { idBefore, noticeNumber, presentNotice } from './present';
import { markRead, markReceived, unreadOfMembers } from './progress';
import { asFlag, isInInbox, isQuietAt } from './rules';
import { RUN_COLUMNS, withWording } from './runs';
import { sightingsOf } from './sightings';
import { signalMembers } from './signals';
import type { Wording } from './types';

const POSITION = [...RUN_COLUMNS, 'mine', 'emailedAt'] as const;

const selectPage = prepared(
  (
    db,
    by: {
      userId: number;
      before: number;
      limit: number;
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
        sql<string | null>`null`.as('readAt'),
      ])
      .where('prefs.userId', '=', by.userId)
      .where(isAsked)
      .where(sql<boolean>`(${isInInbox} or ${by.heldBackToo} = 1)`)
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
type InboxRow = Awaited<ReturnType<typeof selectPage>>[number];

const countUnread = prepared((db, by: { userId: number }) =>
  unreadOfMembers(db)
    .select(rowCount.as('count'))
    .where('prefs.userId', '=', by.userId)
    .where(isInInbox)
);

async function unreadCountOf({ db }: Scope, userId: number): Promise<number> {
  const [unread] = await countUnread(db, { userId });
  return unread?.count ?? 0;
}

/** A page of the member's notices, which count as shown from here on. */
export async function showNotices(
  scope: Scope,
  userId: number,
  { cursor, limit, about = '' }: InboxQuery,
  heldBackToo = false
): Promise<{ rows: [InboxRow, Wording][]; nextCursor: string | null }> {
  const rows = await selectPage(scope.db, {
    userId,
    before: idBefore(cursor),
    limit: limit + 1,
    time: timeOf(scope.now),
    about,
    heldBackToo: flag(heldBackToo),
  });
  const { items, nextCursor } = cutPage(rows, limit, ({ id }) => String(id));
  sightingsOf(scope.service).note({
    noticeIds: items.filter(({ shown }) => !shown).map(({ id }) => id),
    userIds: [userId],
    of: heldBackToo ? 'subject' : 'notice',
  });
  return { rows: await withWording(scope, items), nextCursor };
}

export async function fetchInbox(
  scope: Scope,
  userId: number,
  query: InboxQuery
): Promise<InboxPage> {
  const { rows, nextCursor } = await showNotices(scope, userId, query);
  return {
    items: rows.map(([row, wording]) =>
      presentNotice(row, wording, row, scope.now)
    ),
    nextCursor,
    unreadCount: await unreadCountOf(scope, userId),
  };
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
  { userId, sessionId }: { userId: number; sessionId?: number },
  { ids = [], through = '' }: ReadInput
): Promise<{ unreadCount: number }> {
  const named = work.service.engine.integers(ids.map(noticeNumber));
  const unread = await unreadOfMembers(work.db)
    .select('noticeId')
    .where('prefs.userId', '=', userId)
    .where(isInInbox)
    .where((eb) =>
      eb('noticeId', 'in', named).or('noticeId', '<=', noticeNumber(through))
    )
    .execute();
  for (const { noticeId } of unread) {
    await markRead(work, noticeId, userId);
  }
  await signalMembers(work, unread.length ? [userId] : [], {
    exceptSessionId: sessionId,
  });
  return { unreadCount: await unreadCountOf(work, userId) };
}
