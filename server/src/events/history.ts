// What was sent about an event. It outlasts the notices themselves.
import type {
  CombinedNotices,
  HistoryEntry,
  NoticeReport,
  NoticeType,
  Page,
  PageQuery,
} from '@agenda/contract';

import { idBefore } from '../notifications/present';
import { cutPage, mapPage } from '../platform/database/queries';
import type { Viewer } from '../platform/http/api';
import type { Scope } from '../platform/service';

import { noteEventsShown } from './notices';
import { loadEvent } from './store';
import { travellersOf } from './travellers';

export async function listReports(
  { db, cipher }: Scope,
  eventId: string,
  { cursor, limit }: PageQuery,
  hidden: NoticeType[] = []
): Promise<Page<NoticeReport>> {
  const rows = await db
    .selectFrom('dispatches')
    .leftJoin('users', 'users.id', 'authorId')
    .select(['dispatches.id', 'dispatches.createdAt', 'type', 'title', 'body'])
    .select(['addressed', 'received', 'read', 'emailed', 'combined', 'details'])
    .where('subjectId', '=', eventId)
    .where('dispatches.id', '<', idBefore(cursor))
    .$if(hidden.length > 0, (all) => all.where('type', 'not in', hidden))
    .orderBy('dispatches.id', 'desc')
    .limit(limit + 1)
    .execute();
  return mapPage(
    cutPage(rows, limit, ({ id }) => String(id)),
    ({ id, combined, details, ...row }) => ({
      ...row,
      id: String(id),
      author: details ? cipher.open(details).name : undefined,
      combined: combined
        ? (JSON.parse(combined) as CombinedNotices)
        : undefined,
    })
  );
}

export async function listHistory(
  scope: Scope,
  viewer: Viewer,
  eventId: string,
  query: PageQuery
): Promise<Page<HistoryEntry>> {
  const { isStaff, userId } = viewer;
  const isInsider =
    isStaff || (await travellersOf(scope, eventId, userId)).length > 0;
  const page = await listReports(
    scope,
    eventId,
    query,
    isInsider ? ['event_created'] : ['event_created', 'event_message']
  );
  await noteEventsShown(scope, userId, [
    await loadEvent(scope, eventId, viewer),
  ]);
  return mapPage(page, ({ id, type, title, body, createdAt, author }) => ({
    ...{ id, type, title, body, createdAt },
    author: isStaff ? author : undefined,
  }));
}
