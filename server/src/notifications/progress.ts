// A notice's progress towards each member: exposed, received, read.
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Db } from '../platform/database/engine';
import type { Tables } from '../platform/database/tables';
import type { Work } from '../platform/service';

import { tally } from './tally';

/**
 * Members' notices, found by probing each notice for the member. The cross
 * joins fix that order on SQLite.
 */
export const noticesOfMembers = (
  db: Db
): SelectQueryBuilder<Tables, 'prefs' | 'notices' | 'recipients', object> =>
  db
    .selectFrom('prefs')
    .crossJoin('notices')
    .crossJoin('recipients')
    .where(
      sql<boolean>`(notices."userId" is null or notices."userId" = prefs."userId")`
    )
    .whereRef('recipients.noticeId', '=', 'notices.id')
    .whereRef('recipients.userId', '=', 'prefs.userId');

/** Must commit before the notices leave, so that an undo is always told. */
export async function markExposed(
  { db, service }: Work,
  noticeIds: number[],
  userIds: number[]
): Promise<void> {
  await db
    .updateTable('recipients')
    .set({ exposed: 1 })
    .where('noticeId', 'in', service.engine.integers(noticeIds))
    .where('userId', 'in', service.engine.integers(userIds))
    .where('exposed', '=', 0)
    .execute();
}

/** The member has it, so no e-mail is needed. */
export async function markReceived(
  work: Work,
  noticeId: number,
  userIds: number[]
): Promise<void> {
  const { numUpdatedRows } = await work.db
    .updateTable('recipients')
    .set({ received: 1, exposed: 1, mailDueAt: null })
    .where('noticeId', '=', noticeId)
    .where('userId', 'in', work.service.engine.integers(userIds))
    .where('received', '=', 0)
    .executeTakeFirstOrThrow();
  await tally(work, noticeId, 'received', Number(numUpdatedRows));
}

export async function markRead(
  work: Work,
  noticeId: number,
  userId: number
): Promise<void> {
  await markReceived(work, noticeId, [userId]);
  await work.db
    .updateTable('recipients')
    .set({ readAt: work.now })
    .where('noticeId', '=', noticeId)
    .where('userId', '=', userId)
    .execute();
  await tally(work, noticeId, 'read', 1);
}
