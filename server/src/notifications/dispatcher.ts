// The one way to send a notice. It runs inside the transaction of the change
// that causes it, and nothing leaves before that commits.
import { flag, unusedId } from '../platform/database/queries';
import type { Work } from '../platform/service';

import { subjectIdOf } from './audience';
import { pinForAttendees } from './pins';
import { membersOf, type Plan, planFor } from './plan';
import { movePositions } from './positions';
import { recordDispatch } from './reports';
import { noticeSetupOf } from './setup';
import type { NoticeRow } from './tables';
import type { Announcement } from './types';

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
      id: unusedId('notices'),
      threadId: plan.threadId,
      dispatchId: await recordDispatch(work, announcement, plan.deliveries),
      type,
      subject: JSON.stringify(subject),
      title: content.title,
      body: content.body,
      important: flag(content.important),
      urgentFrom: content.urgentFrom,
      message: content.message || null,
      endsAt: content.endsAt,
      affectsTravel: flag(content.affectsTravel ?? false),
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

/** Resolves to the members who were not told. */
export async function announce(
  work: Work,
  announcement: Announcement
): Promise<number[]> {
  const plan = await planFor(work, announcement);
  const notice = await append(work, announcement, plan);
  const deliveries = await movePositions(work, announcement, notice, plan);
  await pinForAttendees(work, announcement, notice, plan);
  if (announcement.ringsOnceInMs && announcement.content.important) {
    const rung = deliveries.filter(({ quiet, hushed }) => !quiet && !hushed);
    await work.db
      .updateTable('prefs')
      .set({ rangAt: work.now })
      .where('userId', 'in', work.service.engine.integers(membersOf(rung)))
      .execute();
  }
  for (const channel of noticeSetupOf(work.service).channels) {
    await channel(work, { announcement, notice, deliveries });
  }
  return membersOf([...plan.leftOut, ...plan.undone]);
}
