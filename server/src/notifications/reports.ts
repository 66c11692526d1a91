import type { NoticeReport, Page, PageQuery } from '@agenda/contract';

import { cutPage, mapPage } from '../platform/database/queries';
import type { Scope, Work } from '../platform/service';

import { idBefore } from './present';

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
    .select(['id', 'type', 'title', 'body', 'createdAt'])
    .select(['addressed', 'received', 'read', 'emailed'])
    .where('subjectId', '=', subjectId)
    .where('id', '<', idBefore(cursor))
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return mapPage(
    cutPage(rows, limit, ({ id }) => String(id)),
    (row) => ({ ...row, id: String(row.id) })
  );
}
