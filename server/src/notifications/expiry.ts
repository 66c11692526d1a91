// A thread's log stays for as long as its latest notice, or a pin, needs it.
import { DAY_MS, NOTICE_RETENTION_DAYS, shift } from '@agenda/contract';
import { type RawBuilder, sql } from 'kysely';

import type { Work } from '../platform/service';
import { deleteSlice, type Sweep } from '../platform/sweeps';

import { isPinnedAt } from './rules';

const THREADS_PER_SLICE = 100;
const READS_PER_SLICE = { notices: 25, members: 40 };

const cutoff = ({ now }: Work): string =>
  shift(now, -NOTICE_RETENTION_DAYS * DAY_MS);

const oldThreads = (work: Work): RawBuilder<{ id: number }> =>
  sql`select id from threads where "updatedAt" < ${cutoff(work)}`;

const spentThreads = (work: Work): RawBuilder<{ id: number }> =>
  sql`${oldThreads(work)}
    and not exists (select 1 from unread where "threadId" = threads.id)`;

/** The table is keyed by member and its index by notice, so a block of both touches few pages. */
const oldReads: Sweep = (work) => {
  const { notices, members } = READS_PER_SLICE;
  const isOld = sql`"noticeId" in (select id from notices
    where "createdAt" < ${cutoff(work)}
    and exists (select 1 from "readNotices" where "noticeId" = notices.id)
    order by "createdAt" limit ${notices})`;
  return deleteSlice(
    work,
    ['readNotices', 'userId', 'noticeId'],
    sql`${isOld} and "userId" in
      (select "userId" from "readNotices" where ${isOld} limit ${members})`
  );
};

const oldUnread: Sweep = (work) =>
  deleteSlice(
    work,
    ['unread', 'threadId', 'userId'],
    sql`"threadId" in (${oldThreads(work)}) and not ${isPinnedAt(work.now)}`
  );

const spentConfirmations: Sweep = (work) =>
  deleteSlice(
    work,
    ['confirmations', 'threadId', 'userId', 'sessionId'],
    sql`"threadId" in (${spentThreads(work)})`
  );

const spentAwareness: Sweep = (work) =>
  deleteSlice(
    work,
    ['awareness', 'subjectId', 'userId'],
    sql`("subjectId", "noticeId") in (select "subjectId", notices.id
      from threads join notices on "threadId" = threads.id
      where threads.id in (${spentThreads(work)}))`
  );

const spentLogs: Sweep = async (work) => {
  const { db, service } = work;
  const { rows } = await sql<{ id: number }>`
    ${spentThreads(work)} limit ${THREADS_PER_SLICE}`.execute(db);
  const ids = service.engine.integers(rows.map(({ id }) => id));
  const log = db
    .selectFrom('notices')
    .select('id')
    .where('threadId', 'in', ids);
  // One may have been read since the first sweep.
  await db.deleteFrom('readNotices').where('noticeId', 'in', log).execute();
  await db.deleteFrom('notices').where('threadId', 'in', ids).execute();
  await db.deleteFrom('threads').where('id', 'in', ids).execute();
  return rows.length;
};

export const EXPIRED_NOTICES = [
  oldReads,
  oldUnread,
  spentConfirmations,
  spentAwareness,
  spentLogs,
];
