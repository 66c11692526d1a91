// Splits the members into cohorts that are all told the same thing, so the
// work per member is a list entry rather than a query.
import { ACTIVE_STATUSES, type NoticeType, timeOf } from '@agenda/contract';
import { type RawBuilder, sql } from 'kysely';

import { groupBy } from '../platform/batch';
import { idList, parseIdList } from '../platform/database/queries';
import type { Scope } from '../platform/service';

import type { Edit } from './edits';
import { editsOf, type Hearing, replacedBy } from './present';
import { asFlag, isQuietAt, wantsType } from './rules';

export interface Addressing {
  type: NoticeType;
  subjectId: string | null;
  /** A notice for this member alone; otherwise for all who want the type. */
  onlyFor?: number;
  /** Never notified. */
  authorId?: number;
  /** The types whose unread notices about the subject this one outdates. */
  outdates?: NoticeType[];
}

/** An outdated notice that a cohort had not read. */
export interface Unread {
  /** Its id, after the ids of those that it had replaced. */
  ids: number[];
  edits: Edit[];
  exposed: boolean;
  mailDueAt: string | null;
}

export interface Cohort extends Hearing {
  unread: Unread[];
  userIds: number[];
}

const NOTHING_UNREAD: Unread[] = [];

const attendees = (eventId: string | null): RawBuilder<number> => sql`(
  select "userId" from registrations
  where "eventId" = ${eventId} and status in (${sql.join(ACTIVE_STATUSES)})
  union all
  select "userId" from reservations
  where "eventId" = ${eventId} and status in (${sql.join(ACTIVE_STATUSES)}))`;

/** Members with the same unread notices share the same array. */
export async function unreadByMember(
  { db }: Scope,
  { subjectId, outdates }: Pick<Addressing, 'subjectId' | 'outdates'>
): Promise<Map<number, Unread[]>> {
  const byMember = new Map<number, Unread[]>();
  const notices = outdates
    ? await db
        .selectFrom('notices')
        .select(['id', 'edits', 'replaces'])
        .where('subjectId', '=', subjectId)
        .where('superseded', '=', 0)
        .where('type', 'in', outdates)
        .orderBy('id')
        .execute()
    : [];
  for (const notice of notices) {
    const groups = await db
      .selectFrom('recipients')
      .select([
        asFlag(sql`exposed = 1 or "mailLeaseUntil" is not null`).as('shown'),
        'mailDueAt',
        idList('userId').as('userIds'),
      ])
      .where('noticeId', '=', notice.id)
      .where('readAt', 'is', null)
      .groupBy(['shown', 'mailDueAt'])
      .execute();
    for (const { shown, mailDueAt, userIds } of groups) {
      const unread: Unread = {
        ids: [...replacedBy(notice), notice.id],
        edits: editsOf(notice),
        exposed: shown === 1,
        mailDueAt,
      };
      for (const [earlier, members] of byUnread(
        parseIdList(userIds),
        byMember
      )) {
        const all = [...earlier, unread];
        members.forEach((userId) => byMember.set(userId, all));
      }
    }
  }
  return byMember;
}

const byUnread = (
  userIds: number[],
  unread: Map<number, Unread[]>
): Map<Unread[], number[]> =>
  groupBy(userIds, (userId) => unread.get(userId) ?? NOTHING_UNREAD);

export async function findCohorts(
  { db, now }: Scope,
  { type, subjectId, onlyFor, authorId = 0 }: Addressing,
  unread: Map<number, Unread[]>
): Promise<Cohort[]> {
  const isMine: RawBuilder<boolean> = onlyFor
    ? sql`true`
    : sql`prefs."userId" in ${attendees(subjectId)}`;
  const hasMuted = sql<boolean>`prefs."userId" in (
    select "userId" from mutes where "eventId" = ${subjectId})`;
  const groups = await db
    .selectFrom('prefs')
    .select([
      asFlag(isMine).as('mine'),
      asFlag(isQuietAt(timeOf(now))).as('quiet'),
      idList('userId').as('userIds'),
    ])
    .where('userId', '!=', authorId)
    .$if(onlyFor !== undefined, (all) => all.where('userId', '=', onlyFor ?? 0))
    .where(wantsType(type, isMine, hasMuted))
    .groupBy(['mine', 'quiet'])
    .execute();
  return groups.flatMap(({ mine, quiet, userIds }) =>
    Array.from(
      byUnread(parseIdList(userIds), unread),
      ([earlier, members]) => ({
        mine,
        quiet,
        unread: earlier,
        userIds: members,
      })
    )
  );
}
