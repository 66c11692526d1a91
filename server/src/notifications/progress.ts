// A notice's progress towards each member: seen, received, read.
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import type { Db } from '../platform/database/engine';
import type { Tables } from '../platform/database/tables';
import type { Work } from '../platform/service';

import { noteConfirmed } from './pins';
import { tally } from './reports';
import { RUN_COLUMNS } from './runs';

/**
 * Members' unread notices, found by probing each thread for the member. The
 * cross joins fix that order on SQLite.
 */
export const unreadOfMembers = (
  db: Db
): SelectQueryBuilder<Tables, 'prefs' | 'threads' | 'unread', object> =>
  db
    .selectFrom('prefs')
    .crossJoin('threads')
    .crossJoin('unread')
    .where(
      sql<boolean>`(threads."userId" is null or threads."userId" = prefs."userId")`
    )
    .whereRef('unread.threadId', '=', 'threads.id')
    .whereRef('unread.userId', '=', 'prefs.userId');

/** Rows of `unread`, unless a later notice has moved them on. */
export function isAt(
  { service }: Work,
  noticeIds: number[],
  userIds: number[]
): RawBuilder<boolean> {
  const { integers } = service.engine;
  return sql`("threadId" in (select "threadId" from notices where id in ${integers(noticeIds)})
    and "userId" in ${integers(userIds)} and "noticeId" in ${integers(noticeIds)})`;
}

/** What the member skipped stays on record, so the notice reads the same. */
export const AS_SEEN = {
  unseenSince: null,
  missed: sql<string>`case when "unseenSince" < "noticeId"
    then missed || "unseenSince" || '-' || "noticeId" || ' ' else missed end`,
};

export async function markReceived(
  work: Work,
  noticeId: number,
  userIds: number[]
): Promise<void> {
  const { numUpdatedRows } = await work.db
    .updateTable('unread')
    .set({ ...AS_SEEN, shown: 1, received: 1, delivered: 1 })
    .where(isAt(work, [noticeId], userIds))
    .where('received', '=', 0)
    .where('undone', '=', 0)
    .executeTakeFirstOrThrow();
  await tally(work, noticeId, 'received', Number(numUpdatedRows));
}

const KEPT_WHEN_READ = [
  'threadId',
  'userId',
  'mine',
  'emailedAt',
  ...RUN_COLUMNS,
] as const;

export async function markRead(
  work: Work,
  {
    noticeId,
    subjectId,
    sent,
  }: { noticeId: number; subjectId: string | null; sent: number },
  userId: number
): Promise<void> {
  const { received, pinnedUntil, ...position } = await work.db
    .deleteFrom('unread')
    .where(isAt(work, [noticeId], [userId]))
    .returning(['received', 'pinnedUntil', ...KEPT_WHEN_READ])
    .executeTakeFirstOrThrow();
  await work.db
    .insertInto('readNotices')
    .values({ ...position, readAt: work.now })
    .execute();
  if (pinnedUntil) {
    await noteConfirmed(work, subjectId, userId);
  }
  if (sent) {
    await tally(work, noticeId, 'received', 1 - received);
    await tally(work, noticeId, 'read', 1);
  }
}
