// A notice that affects an attendee's travel stays pinned until they confirm it.
import { sql } from 'kysely';

import { groupBy } from '../platform/batch';
import type { Flag } from '../platform/database/queries';
import type { Scope, Work } from '../platform/service';

import { subjectIdOf } from './audience';
import { membersOf, type Plan } from './plan';
import { asFlag, isToBeSent } from './rules';
import { RUN_COLUMNS, withWording } from './runs';
import type { NoticeRow } from './tables';
import type { Announcement, Content } from './types';

/** Expects `awareness` in the query. */
const hasNoPin = sql<boolean>`not exists (select 1 from unread
  join threads on threads.id = "threadId"
  where unread."userId" = awareness."userId" and "pinnedUntil" is not null
  and threads."subjectId" = awareness."subjectId" and threads."userId" is null)`;

export async function pinForAttendees(
  { db, service }: Work,
  announcement: Announcement,
  notice: NoticeRow,
  plan: Plan
): Promise<void> {
  const { attendees = [] } = announcement;
  if (!attendees.length) {
    return;
  }
  const { integers } = service.engine;
  const subjectId = subjectIdOf(announcement);
  const pinned = [...plan.deliveries, ...plan.withheld].filter(
    ({ mine, content }) => mine && content.affectsTravel
  );
  const spans = groupBy(
    pinned,
    ({ content }) => `${content.urgentFrom} ${content.endsAt}`
  );
  for (const alike of spans.values()) {
    const { endsAt, urgentFrom } = alike[0].content;
    await db
      .updateTable('unread')
      .set({ pinnedUntil: endsAt, pressingFrom: urgentFrom })
      .where('threadId', '=', notice.threadId)
      .where('userId', 'in', integers(membersOf(alike)))
      .execute();
  }
  // Staff follow only what all travellers have to know.
  if (announcement.onlyFor) {
    return;
  }
  const members = new Set(membersOf(pinned));
  const startAgain = announcement.content.affectsTravel
    ? sql`update set "noticeId" = excluded."noticeId", confirmed = 0, phoned = 0`
    : sql`nothing`;
  await sql`
    insert into awareness ("subjectId", "noticeId", "userId")
    select ${subjectId}, ${notice.id}, value from ${integers([...members])} as members where true
    on conflict ("subjectId", "userId") do ${startAgain}`.execute(db);
  // What the others had to know may have been undone.
  await db
    .deleteFrom('awareness')
    .where('subjectId', '=', subjectId)
    .where('userId', 'in', integers(attendees.filter((id) => !members.has(id))))
    .where('confirmed', '=', 0)
    .where(hasNoPin)
    .execute();
}

/** Call it once the member has read a pinned notice. */
export async function noteConfirmed(
  { db }: Work,
  subjectId: string | null,
  userId: number
): Promise<void> {
  await db
    .updateTable('awareness')
    .set({ confirmed: 1 })
    .where('subjectId', '=', subjectId)
    .where('userId', '=', userId)
    .where(hasNoPin)
    .execute();
}

export interface Pin {
  userId: number;
  threadId: number;
  noticeId: number;
  content: Content;
  /** The member's switches let it through. */
  wanted: Flag;
  delivered: Flag;
  emailedAt: string | null;
}

/**
 * What members have yet to confirm about the subject, oldest first. Only one
 * member, given alone, also has what was sent to nobody else.
 */
export async function pinsOf(
  scope: Scope,
  subjectId: string | null,
  who: number | number[]
): Promise<Pin[]> {
  const rows = await scope.db
    .selectFrom('threads')
    .innerJoin('unread', 'unread.threadId', 'threads.id')
    .innerJoin('notices', 'notices.id', 'unread.noticeId')
    .innerJoin('prefs', 'prefs.userId', 'unread.userId')
    .selectAll('notices')
    .select([...RUN_COLUMNS, 'unread.userId', 'delivered', 'emailedAt'])
    .select(asFlag(isToBeSent).as('wanted'))
    .where('subjectId', '=', subjectId)
    .where((eb) =>
      eb('threads.userId', 'is', null).or(
        'threads.userId',
        '=',
        Array.isArray(who) ? 0 : who
      )
    )
    .where('unread.userId', 'in', scope.service.engine.integers([who].flat()))
    .where('pinnedUntil', 'is not', null)
    .orderBy('noticeId')
    .execute();
  return (await withWording(scope, rows)).map(([row, { content }]) => ({
    ...row,
    content,
  }));
}
