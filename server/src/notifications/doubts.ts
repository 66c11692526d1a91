// When it is unsure whether members saw a change, its undo is told.
import type { NoticeSubject } from '@agenda/contract';
import { sql } from 'kysely';

import { idList, parseIdList } from '../platform/database/queries';
import type { Work } from '../platform/service';

import { announce } from './dispatcher';
import { membersOf } from './plan';
import { contentOf, type Run, RUN_COLUMNS, withWording } from './runs';
import type { NoticeRow } from './tables';

const ALL_SEEN = { unseenSince: null, missed: '' };

async function bodyOf(work: Work, run: NoticeRow & Run): Promise<string> {
  const [[, wording] = []] = await withWording(work, [run]);
  return wording?.content.body ?? '';
}

/**
 * Takes these members, or all, to have seen every change in their runs that
 * end after `afterId`. If that makes a run read differently, it is sent anew.
 */
export async function assumeSeen(
  work: Work,
  threadId: number,
  afterId: number,
  userIds?: number[]
): Promise<void> {
  const { db } = work;
  const { integers } = work.service.engine;
  const inDoubt = sql<boolean>`runs."threadId" = ${threadId}
    and "noticeId" > ${afterId} and ("unseenSince" < "noticeId" or missed != '')
    and ${userIds ? sql`"userId" in ${integers(userIds)}` : sql`true`}`;
  const latest = await db
    .selectFrom('notices')
    .innerJoin('threads', 'threads.id', 'threadId')
    .selectAll('notices')
    .where('threadId', '=', threadId)
    .where('ended', '=', 0)
    .orderBy('notices.id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latest?.version) {
    return;
  }
  const misled = [];
  for (const table of ['unread', 'readNotices'] as const) {
    const groups = await db
      .selectFrom(`${table as 'unread'} as runs`)
      .innerJoin('notices', 'notices.id', 'noticeId')
      .selectAll('notices')
      .select([...RUN_COLUMNS, 'mine', idList('userId').as('members')])
      .where(inDoubt)
      .groupBy(['notices.id', ...RUN_COLUMNS, 'mine'])
      .execute();
    for (const run of groups) {
      const told = await bodyOf(work, run);
      if (told !== (await bodyOf(work, { ...run, ...ALL_SEEN }))) {
        misled.push({ ...run, userIds: parseIdList(run.members) });
      }
    }
  }
  await db.updateTable('unread as runs').set(ALL_SEEN).where(inDoubt).execute();
  if (!misled.length) {
    return;
  }
  // A run that was read is opened again, from where it began.
  for (const { firstId, mine, userIds: members } of misled) {
    await sql`
      insert into unread ("threadId", "noticeId", "firstId", mine, "userId")
      select ${threadId}, ${latest.id}, ${firstId}, ${mine}, value
      from ${integers(members)} as members where true
      on conflict ("threadId", "userId") do update
        set "firstId" = excluded."firstId"
        where unread."firstId" > excluded."firstId"`.execute(db);
  }
  await announce(work, {
    type: latest.type,
    subject: JSON.parse(latest.subject) as NoticeSubject,
    content: { ...contentOf(latest), affectsTravel: true },
    step: { version: latest.version },
    among: membersOf(misled),
    attendees: membersOf(misled.filter(({ mine }) => mine)),
  });
}
