import {
  deleteOwned,
  EVERYTHING,
  type PersonalData,
} from '../platform/personalData';

import { showNotices } from './inbox';
import { readSharedPrefs } from './prefs';

export const notificationData: PersonalData = {
  tables: [
    'prefs',
    'mutes',
    'threads',
    'unread',
    'readNotices',
    'confirmations',
    'awareness',
    'dispatches',
  ],
  async export(scope, userId) {
    const { rows } = await showNotices(scope, userId, EVERYTHING, true);
    return {
      notificationPrefs: await readSharedPrefs(scope, userId),
      awareness: (
        await scope.db
          .selectFrom('awareness')
          .selectAll()
          .where('userId', '=', userId)
          .execute()
      ).map(({ subjectId, confirmed, phoned }) => ({
        eventId: subjectId,
        confirmed: confirmed === 1,
        phoned: phoned === 1,
      })),
      sentNotices: await scope.db
        .selectFrom('dispatches')
        .select(['title', 'body', 'createdAt'])
        .where('authorId', '=', userId)
        .execute(),
      notices: rows
        .sort(([a], [b]) => a.id - b.id)
        .map(([row, { content }]) => ({
          type: row.type,
          title: content.title,
          body: content.body,
          createdAt: row.createdAt,
          received: row.received === 1,
          readAt: row.readAt,
          emailedAt: row.emailedAt,
        })),
    };
  },
  async erase({ db }, userId) {
    const threads = db.selectFrom('threads').select('id');
    // Both tables are keyed thread first.
    for (const table of ['unread', 'confirmations'] as const) {
      await db
        .deleteFrom(table)
        .where(
          'threadId',
          'in',
          threads.where((eb) =>
            eb('userId', 'is', null).or('userId', '=', userId)
          )
        )
        .where('userId', '=', userId)
        .execute();
    }
    await db
      .deleteFrom('notices')
      .where('threadId', 'in', threads.where('userId', '=', userId))
      .execute();
    await db
      .updateTable('dispatches')
      .set({ authorId: null })
      .where('authorId', '=', userId)
      .execute();
    await deleteOwned(
      db,
      userId,
      'awareness',
      'readNotices',
      'threads',
      'mutes',
      'prefs'
    );
  },
};
