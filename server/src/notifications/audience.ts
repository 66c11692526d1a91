// Splits the members into cohorts that are all told the same thing, so the
// work per member is a list entry rather than a query.
import { kindOf, shift, timeOf } from '@agenda/contract';
import { type RawBuilder, sql } from 'kysely';

import { groupBy } from '../platform/batch';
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

type Standing = Omit<Cohort, 'run' | 'userIds'>;

const USUAL: Standing = { wanted: true, mine: 0, quiet: 0, hushed: 0 };

/** Only the members who differ from the usual, who are few. */
async function unusualStandings(
  { db, now, service }: Scope,
  announcement: Announcement,
  isAsked: RawBuilder<boolean>
): Promise<Map<number, Standing>> {
  const { type, onlyFor, attendees = [], authorId = 0 } = announcement;
  const { state, ringsOnceInMs } = announcement;
  const isMine: RawBuilder<boolean> = onlyFor
    ? sql`true`
    : sql`"userId" in ${service.engine.integers(attendees.filter((id) => id !== authorId))}`;
  const hasMuted = sql<boolean>`"userId" in (
    select "userId" from mutes where "eventId" = ${subjectIdOf(announcement)})`;
  const followsState = state
    ? sql`("newEventStates" = '' or "newEventStates" like ${`%${state}%`})`
    : sql`true`;
  const isHushed: RawBuilder<boolean> = ringsOnceInMs
    ? sql`"rangAt" > ${shift(now, -ringsOnceInMs)}`
    : sql`false`;
  const isWanted = sql<boolean>`("userId" != ${authorId} and ${wantsType(type, isMine, hasMuted)} and ${followsState})`;
  const isQuiet = isQuietAt(timeOf(now));
  const groups = await db
    .selectFrom('prefs')
    .select([
      asFlag(isWanted).as('wanted'),
      asFlag(isMine).as('mine'),
      asFlag(isQuiet).as('quiet'),
      asFlag(isHushed).as('hushed'),
      idList('userId').as('userIds'),
    ])
    .where(isAsked)
    .where(
      sql<boolean>`(${isMine} or ${isQuiet} or ${isHushed} or not ${isWanted})`
    )
    .groupBy(['wanted', 'mine', 'quiet', 'hushed'])
    .execute();
  const standings = new Map<number, Standing>();
  for (const { wanted, userIds, ...circumstances } of groups) {
    const standing = { wanted: wanted === 1, ...circumstances };
    parseIdList(userIds).forEach((userId) => standings.set(userId, standing));
  }
  return standings;
}

export async function findCohorts(
  scope: Scope,
  announcement: Announcement,
  threadId = 0
): Promise<Cohort[]> {
  const { db, service } = scope;
  const { onlyFor, among = onlyFor && [onlyFor] } = announcement;
  const isAsked: RawBuilder<boolean> = among
    ? sql`"userId" in ${service.engine.integers(among)}`
    : sql`true`;
  const positions = db
    .selectFrom('unread')
    .where('threadId', '=', threadId)
    .where(isAsked);
  const runs = await positions
    .select([...RUN_COLUMNS, idList('userId').as('ids')])
    .groupBy(RUN_COLUMNS)
    .execute();
  const groups: Pick<Cohort, 'run' | 'userIds'>[] = runs.map(
    ({ ids, ...run }) => ({ run, userIds: parseIdList(ids) })
  );
  const { ids } = await db
    .selectFrom('prefs')
    .select(idList('userId').as('ids'))
    .where(isAsked)
    .executeTakeFirstOrThrow();
  const placed: true[] = [];
  for (const { userIds } of groups) {
    userIds.forEach((userId) => (placed[userId] = true));
  }
  groups.push({
    userIds: parseIdList(ids ?? '').filter((userId) => !placed[userId]),
  });
  const standings = await unusualStandings(scope, announcement, isAsked);
  return groups.flatMap(({ run, userIds }) =>
    Array.from(
      groupBy(userIds, (userId) => standings.get(userId) ?? USUAL),
      ([standing, members]) => ({ ...standing, run, userIds: members })
    )
  );
}
