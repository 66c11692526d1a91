// Splits the members into cohorts that are all told the same thing, so the
// work per member is a list entry rather than a query.
import { kindOf, timeOf } from '@agenda/contract';
import { type RawBuilder, sql } from 'kysely';

import { idList, parseIdList } from '../platform/database/queries';
import type { Scope } from '../platform/service';

import { asFlag, isQuietAt, wantsType } from './rules';
import { type Run, RUN_COLUMNS } from './runs';
import type { Announcement, Circumstances } from './types';

export interface Cohort extends Circumstances {
  wanted: boolean;
  /** What they have unread in the thread. */
  run?: Run;
  userIds: number[];
}

export function subjectIdOf({
  type,
  subject,
}: Pick<Announcement, 'type' | 'subject'>): string | null {
  const { opens } = kindOf(type);
  return (opens && subject[opens]) ?? null;
}

export async function findCohorts(
  { db, now, service }: Scope,
  announcement: Announcement,
  threadId = 0
): Promise<Cohort[]> {
  const { type, onlyFor, attendees = [], authorId = 0 } = announcement;
  const { integers } = service.engine;
  const among = onlyFor ? [onlyFor] : announcement.among;
  const isMine: RawBuilder<boolean> = onlyFor
    ? sql`true`
    : sql`prefs."userId" in ${integers(attendees)}`;
  const hasMuted = sql<boolean>`prefs."userId" in (
    select "userId" from mutes where "eventId" = ${subjectIdOf(announcement)})`;
  const groups = await db
    .selectFrom('prefs')
    .leftJoin('unread', (join) =>
      join
        .on('threadId', '=', threadId)
        .onRef('unread.userId', '=', 'prefs.userId')
    )
    .select([
      asFlag(
        sql`prefs."userId" != ${authorId} and ${wantsType(type, isMine, hasMuted)}`
      ).as('wanted'),
      asFlag(isMine).as('attends'),
      asFlag(isQuietAt(timeOf(now))).as('quiet'),
      idList('prefs.userId').as('userIds'),
      ...RUN_COLUMNS,
    ])
    .$if(among !== undefined, (all) =>
      all.where('prefs.userId', 'in', integers(among ?? []))
    )
    .groupBy(['wanted', 'attends', 'quiet', ...RUN_COLUMNS])
    .execute();
  return groups.map(({ wanted, attends, quiet, userIds, ...run }) => ({
    wanted: wanted === 1,
    mine: attends,
    quiet,
    run: run.noticeId ? (run as Run) : undefined,
    userIds: parseIdList(userIds),
  }));
}
