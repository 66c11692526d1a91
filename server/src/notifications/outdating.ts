// Notices that no longer hold: replaced, withdrawn or reworded.
import { NOTICE_TYPES, type NoticeType } from '@agenda/contract';

import { groupBy } from '../platform/batch';
import { idList, parseIdList } from '../platform/database/queries';
import type { Work } from '../platform/service';

import { subjectIdOf } from './audience';
import { idsBehind, latestIds, loadLog, RUN_COLUMNS, stepsOf } from './runs';
import { signalMembers } from './signals';
import type { Announcement, Content } from './types';

/** All that a member had unread. Those who had the same share the object. */
export interface Outdated {
  ids: number[];
  /** The earliest. */
  mailDueAt: string | null;
}

export const NOTHING: Outdated = { ids: [], mailDueAt: null };

/** Removes what is unread about the subject, and tells whose it was. */
export async function takeUnread(
  work: Work,
  subjectId: string | null,
  types: NoticeType[]
): Promise<Map<number, Outdated>> {
  const { db } = work;
  const threads = db
    .selectFrom('threads')
    .select('id')
    .where('subjectId', '=', subjectId)
    .where('type', 'in', types);
  const alike = ['threadId', 'mailDueAt', ...RUN_COLUMNS] as const;
  const byMember = new Map<number, Outdated>();
  // There may be one for each member, and none merges or waits for a mail.
  const personal = await db
    .deleteFrom('unread')
    .where('threadId', 'in', threads.where('userId', 'is not', null))
    .returning(['userId', 'noticeId'])
    .execute();
  const shared = threads.where('userId', 'is', null);
  const groups = await db
    .selectFrom('unread')
    .select([...alike, idList('userId').as('userIds')])
    .where('threadId', 'in', shared)
    .groupBy(alike)
    .execute();
  for (const [threadId, runs] of groupBy(groups, (run) => run.threadId)) {
    const log = runs.some(({ firstId, noticeId }) => firstId < noticeId)
      ? await loadLog(work, threadId, runs)
      : undefined;
    for (const run of runs) {
      const ids = idsBehind(
        run,
        log ? stepsOf(log, run) : [{ id: run.noticeId }]
      );
      for (const [earlier, members] of byOutdated(
        parseIdList(run.userIds),
        byMember
      )) {
        const all = {
          ids: latestIds([...earlier.ids, ...ids]),
          mailDueAt: [earlier.mailDueAt, run.mailDueAt].sort()[0] ?? null,
        };
        members.forEach((userId) => byMember.set(userId, all));
      }
    }
  }
  for (const { userId, noticeId } of personal) {
    const { ids, mailDueAt } = byMember.get(userId) ?? NOTHING;
    byMember.set(userId, { ids: latestIds([...ids, noticeId]), mailDueAt });
  }
  await db.deleteFrom('unread').where('threadId', 'in', shared).execute();
  await db
    .updateTable('threads')
    .set({ ended: 1 })
    .where('id', 'in', shared)
    .execute();
  return byMember;
}

export const byOutdated = (
  userIds: number[],
  outdated: Map<number, Outdated>
): Map<Outdated, number[]> =>
  outdated.size
    ? groupBy(userIds, (userId) => outdated.get(userId) ?? NOTHING)
    : new Map([[NOTHING, userIds]]);

/** Takes back what is unread about a record. */
export async function withdraw(
  work: Work,
  subjectId: string,
  types = NOTICE_TYPES
): Promise<void> {
  const outdated = await takeUnread(work, subjectId, types);
  await signalMembers(work, [...outdated.keys()]);
}

/**
 * Keeps a standing notice true without sending it again. Devices that show it
 * are told to look again: all of them, or only those of `among`.
 */
export async function reword(
  work: Work,
  { type, subject }: Pick<Announcement, 'type' | 'subject'>,
  { title, body }: Pick<Content, 'title' | 'body'>,
  among?: number[]
): Promise<void> {
  const { db, service } = work;
  const threads = db
    .selectFrom('threads')
    .select('id')
    .where('subjectId', '=', subjectIdOf({ type, subject }))
    .where('type', '=', type);
  const { numUpdatedRows } = await db
    .updateTable('notices')
    .set({ title, body })
    .where('threadId', 'in', threads)
    .where('subject', '=', JSON.stringify(subject))
    .where((eb) => eb('title', '!=', title).or('body', '!=', body))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows) {
    const showing = await db
      .selectFrom('unread')
      .select('userId')
      .where('threadId', 'in', threads)
      .$if(among !== undefined, (all) =>
        all.where('userId', 'in', service.engine.integers(among ?? []))
      )
      .execute();
    await signalMembers(
      work,
      showing.map(({ userId }) => userId)
    );
  }
}

/** The subject is no longer the member's own. */
export async function release(
  work: Work,
  subjectId: string,
  userId: number
): Promise<void> {
  const { db } = work;
  const { numDeletedRows } = await db
    .deleteFrom('awareness')
    .where('subjectId', '=', subjectId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  await signalMembers(work, numDeletedRows ? [userId] : []);
  await db
    .updateTable('unread')
    .set({ mine: 0, pinnedUntil: null, mailDueAt: null })
    .where(
      'threadId',
      'in',
      db
        .selectFrom('threads')
        .select('id')
        .where('subjectId', '=', subjectId)
        .where('userId', 'is', null)
    )
    .where('userId', '=', userId)
    .execute();
}
