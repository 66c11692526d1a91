// Brings each member's position up to a new notice, in a few statements
// however many different runs there are.
import { type RawBuilder, sql } from 'kysely';

import { groupBy } from '../platform/batch';
import type { Work } from '../platform/service';

import { subjectIdOf } from './audience';
import { byOutdated, NOTHING, type Outdated, takeUnread } from './outdating';
import { membersOf, type Plan } from './plan';
import { asFlag } from './rules';
import { messageCarrier } from './runs';
import { signalMembers } from './signals';
import type { NoticeRow } from './tables';
import type { Announcement, Delivery } from './types';

type Start = Delivery & { outdated: Outdated };

const hasRun = ({ replaces }: Delivery): boolean => replaces.length > 0;

/** They lose what the notice outdates, rather than keep something wrong. */
async function dropRuns(
  work: Work,
  { threadId = 0, leftOut, withheld }: Plan,
  outdated: Map<number, Outdated>
): Promise<void> {
  const behind = membersOf(leftOut.filter(({ run }) => run));
  if (behind.length) {
    await work.db
      .deleteFrom('unread')
      .where('threadId', '=', threadId)
      .where('userId', 'in', work.service.engine.integers(behind))
      .execute();
  }
  await signalMembers(work, [
    ...behind,
    ...membersOf(withheld),
    ...membersOf(leftOut).filter((userId) => outdated.has(userId)),
  ]);
}

async function extendRuns(
  { db, service }: Work,
  { attendees = [], among, content }: Announcement,
  { id, threadId }: NoticeRow,
  undone: number[]
): Promise<void> {
  const isAmong = (userIds: number[]): RawBuilder<boolean> =>
    userIds.length
      ? sql`"userId" in ${service.engine.integers(userIds)}`
      : sql`false`;
  const runs = db.updateTable('unread').where('threadId', '=', threadId);
  await runs
    .set({
      noticeId: id,
      unseenSince: sql`coalesce("unseenSince", ${id})`,
      mine: asFlag(isAmong(attendees)),
      undone: 0,
      shown: 0,
      received: 0,
      pinnedUntil: null,
      ...(content.affectsTravel && { delivered: 0, emailedAt: null }),
    })
    .where(among ? isAmong(among) : sql<boolean>`true`)
    .execute();
  if (undone.length) {
    await runs.set({ undone: 1 }).where(isAmong(undone)).execute();
  }
}

function replacedByMember(starts: Start[]): Record<number, string> {
  const replaced: Record<number, string> = {};
  for (const { replaces, userIds } of starts) {
    const ids = JSON.stringify(replaces);
    userIds.forEach((userId) => (replaced[userId] = ids));
  }
  return replaced;
}

async function startRuns(
  { db, service }: Work,
  { id, threadId }: NoticeRow,
  starts: Start[]
): Promise<void> {
  const { integers, pairs } = service.engine;
  const kinds = groupBy(
    starts,
    ({ mine, hushed, outdated }) =>
      `${mine},${hushed},${outdated.mailDueAt},${outdated === NOTHING}`
  );
  for (const alike of kinds.values()) {
    const [{ mine, hushed, outdated }] = alike;
    const members =
      outdated === NOTHING
        ? sql`value, null from ${integers(membersOf(alike))}`
        : sql`key, value from ${pairs(replacedByMember(alike))}`;
    await sql`
      insert into unread ("threadId", "noticeId", "firstId", "unseenSince",
        mine, hushed, "mailDueAt", "userId", replaces)
      select ${threadId}, ${id}, ${id}, ${id},
        ${mine}, ${hushed}, ${outdated.mailDueAt}, ${members} as members`.execute(
      db
    );
  }
}

/** Resolves to the deliveries, each with all that it replaces. */
export async function movePositions(
  work: Work,
  announcement: Announcement,
  notice: NoticeRow,
  plan: Plan
): Promise<Delivery[]> {
  const outdated = announcement.outdates
    ? await takeUnread(work, subjectIdOf(announcement), announcement.outdates)
    : new Map<number, Outdated>();
  await dropRuns(work, plan, outdated);
  if (plan.threadId) {
    await extendRuns(work, announcement, notice, membersOf(plan.undone));
  }
  const carry = await messageCarrier(
    work,
    [...new Set(outdated.values())].flatMap(({ ids }) => ids)
  );
  const startsAmong = (deliveries: Delivery[]): Start[] =>
    deliveries
      .filter((delivery) => !hasRun(delivery))
      .flatMap(({ content, mine, quiet, hushed, userIds }) =>
        Array.from(byOutdated(userIds, outdated), ([theirs, members]) => ({
          content: carry({ content, replaces: theirs.ids }),
          replaces: theirs.ids,
          mine,
          quiet,
          hushed,
          outdated: theirs,
          userIds: members,
        }))
      );
  const starts = startsAmong(plan.deliveries);
  await startRuns(work, notice, [...starts, ...startsAmong(plan.withheld)]);
  return [...plan.deliveries.filter(hasRun), ...starts];
}
