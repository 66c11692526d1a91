import { unusedId } from '../platform/database/queries';
import type { Work } from '../platform/service';

import { subjectIdOf } from './audience';
import { combinedIn, headCount } from './plan';
import type { Announcement, Delivery } from './types';

export async function recordDispatch(
  work: Work,
  announcement: Announcement,
  deliveries: Delivery[]
): Promise<number | null> {
  const { type, content, onlyFor, authorId } = announcement;
  const subjectId = subjectIdOf(announcement);
  if (onlyFor || !authorId || !subjectId) {
    return null;
  }
  const { id } = await work.db
    .insertInto('dispatches')
    .values({
      id: unusedId('dispatches'),
      subjectId,
      authorId,
      type,
      title: content.title,
      body: content.body,
      combined: JSON.stringify(combinedIn(announcement, deliveries)),
      addressed: headCount(deliveries),
      createdAt: work.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Counts are kept as they happen, so they outlive notices and accounts. */
export async function tally(
  { db }: Work,
  noticeId: number,
  counter: 'received' | 'read' | 'emailed',
  amount: number
): Promise<void> {
  if (amount) {
    await db
      .updateTable('dispatches')
      .set((eb) => ({ [counter]: eb(counter, '+', amount) }))
      .where(
        'id',
        '=',
        db.selectFrom('notices').select('dispatchId').where('id', '=', noticeId)
      )
      .execute();
  }
}
