// The one way to send a notice. It runs inside the transaction of the change
// that causes it, and nothing leaves before that commits.
import { sql } from 'kysely';

import { groupBy } from '../platform/batch';
import { type Flag, flag } from '../platform/database/queries';
import type { Work } from '../platform/service';

import { subjectIdOf } from './audience';
import { byOutdated, NOTHING, type Outdated, takeUnread } from './outdating';
import { membersOf, type Plan, planFor } from './plan';
import { recordDispatch } from './reports';
import { noticeSetupOf } from './setup';
import { signalMembers } from './signals';
import type { NoticeRow } from './tables';
import type { Announcement } from './types';

interface Placement {
  mine: Flag;
  undone: Flag;
  outdated: Outdated;
  userIds: number[];
}

async function append(
  work: Work,
  announcement: Announcement,
  plan: Plan
): Promise<NoticeRow> {
  const { db, now } = work;
  const { type, subject, content, step, onlyFor } = announcement;
  const notice = await db
    .insertInto('notices')
    .values({
      threadId: plan.threadId,
      dispatchId: await recordDispatch(work, announcement, plan.deliveries),
      type,
      subject: JSON.stringify(subject),
      title: content.title,
      body: content.body,
      important: flag(content.important),
      urgentFrom: content.urgentFrom,
      version: step?.version,
      detail: JSON.stringify(step?.detail),
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const threadId = plan.threadId ?? notice.id;
  if (!plan.threadId) {
    await db
      .updateTable('notices')
      .set({ threadId })
      .where('id', '=', notice.id)
      .execute();
  }
  await db
    .insertInto('threads')
    .values({
      id: threadId,
      type,
      subjectId: subjectIdOf(announcement),
      userId: onlyFor,
      updatedAt: now,
    })
    .onConflict((clash) => clash.column('id').doUpdateSet({ updatedAt: now }))
    .execute();
  return { ...notice, threadId };
}

/** Moves members up to the notice, in a few statements for any number of runs. */
async function place(
  { db, service }: Work,
  { id, threadId }: NoticeRow,
  placements: Placement[]
): Promise<void> {
  const { integers, pairs } = service.engine;
  const kinds = groupBy(
    placements,
    ({ mine, undone, outdated }) =>
      `${mine},${undone},${outdated.mailDueAt},${outdated === NOTHING}`
  );
  for (const alike of kinds.values()) {
    const [{ mine, undone, outdated }] = alike;
    const members =
      outdated === NOTHING
        ? sql`value, null from ${integers(membersOf(alike))}`
        : sql`key, value from ${pairs(replacedByMember(alike))}`;
    await sql`
      insert into unread ("threadId", "noticeId", "firstId", "unseenSince",
        mine, undone, "mailDueAt", "userId", replaces)
      select ${threadId}, ${id}, ${id}, ${id},
        ${mine}, ${undone}, ${outdated.mailDueAt}, ${members} as members where true
      on conflict ("threadId", "userId") do update set
        "noticeId" = excluded."noticeId",
        "unseenSince" = coalesce(unread."unseenSince", excluded."noticeId"),
        mine = excluded.mine, undone = excluded.undone,
        shown = 0, received = 0, "emailedAt" = null,
        "mailDueAt" = case when excluded.undone = 0 then unread."mailDueAt" end`.execute(
      db
    );
  }
}

function replacedByMember(placements: Placement[]): Record<number, string> {
  const replaced: Record<number, string> = {};
  for (const { outdated, userIds } of placements) {
    const ids = JSON.stringify(outdated.ids);
    userIds.forEach((userId) => (replaced[userId] = ids));
  }
  return replaced;
}

/** They lose what the notice outdates, rather than keep something wrong. */
async function leaveOut(
  work: Work,
  { threadId = 0, leftOut }: Plan,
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
    ...membersOf(leftOut).filter((userId) => outdated.has(userId)),
  ]);
}

/** Resolves to the members who were not told. */
export async function announce(
  work: Work,
  announcement: Announcement
): Promise<number[]> {
  const plan = await planFor(work, announcement);
  const outdated = announcement.outdates
    ? await takeUnread(work, subjectIdOf(announcement), announcement.outdates)
    : new Map<number, Outdated>();
  const notice = await append(work, announcement, plan);
  const deliveries = plan.deliveries.flatMap(
    ({ content, replaces, mine, quiet, userIds }) =>
      Array.from(byOutdated(userIds, outdated), ([theirs, members]) => ({
        content,
        replaces: theirs === NOTHING ? replaces : theirs.ids,
        mine,
        quiet,
        undone: 0,
        outdated: theirs,
        userIds: members,
      }))
  );
  await place(work, notice, [
    ...deliveries,
    ...plan.undone.map((cohort) => ({
      ...cohort,
      undone: 1,
      outdated: NOTHING,
    })),
  ]);
  await leaveOut(work, plan, outdated);
  for (const channel of noticeSetupOf(work.service).channels) {
    await channel(work, { announcement, notice, deliveries });
  }
  return membersOf([...plan.leftOut, ...plan.undone]);
}
