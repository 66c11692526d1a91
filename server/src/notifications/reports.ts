import type {
  CombinedNotices,
  NoticeReport,
  Page,
  PageQuery,
} from '@agenda/contract';

import { cutPage, mapPage } from '../platform/database/queries';
import type { Scope, Work } from '../platform/service';

import { subjectIdOf } from './audience';
import { combinedIn, headCount } from './plan';
import { idBefore } from './present';
import type { Announcement, Delivery } from './types';

/** Only what is addressed to the whole membership is reported to staff. */
export async function recordDispatch(
  work: Work,
  announcement: Announcement,
  deliveries: Delivery[]
): Promise<number | null> {
  const { type, content, onlyFor, among } = announcement;
  const subjectId = subjectIdOf(announcement);
  if (onlyFor || among || !subjectId) {
    return null;
  }
  const { id } = await work.db
    .insertInto('dispatches')
    .values({
      subjectId,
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

export async function listReports(
  { db }: Scope,
  subjectId: string,
  { cursor, limit }: PageQuery
): Promise<Page<NoticeReport>> {
  const rows = await db
    .selectFrom('dispatches')
    .select(['id', 'type', 'title', 'body', 'combined', 'createdAt'])
    .select(['addressed', 'received', 'read', 'emailed'])
    .where('subjectId', '=', subjectId)
    .where('id', '<', idBefore(cursor))
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return mapPage(
    cutPage(rows, limit, ({ id }) => String(id)),
    ({ id, combined, ...row }) => ({
      ...row,
      id: String(id),
      combined: combined
        ? (JSON.parse(combined) as CombinedNotices)
        : undefined,
    })
  );
}
