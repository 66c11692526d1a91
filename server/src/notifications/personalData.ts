import { deleteOwned, type PersonalData } from '../platform/personalData';

import { readSharedPrefs } from './prefs';
import { noticesOfMembers } from './recipients';

export const notificationData: PersonalData = {
  tables: ['prefs', 'mutes', 'notices', 'recipients', 'receipts'],
  async export(scope, userId) {
    const notices = await noticesOfMembers(scope.db)
      .select([
        'type',
        'title',
        'body',
        'createdAt',
        'received',
        'readAt',
        'emailedAt',
      ])
      .where('prefs.userId', '=', userId)
      .orderBy('notices.id')
      .execute();
    return {
      notificationPrefs: await readSharedPrefs(scope, userId),
      notices: notices.map((notice) => ({
        ...notice,
        received: notice.received === 1,
      })),
    };
  },
  async erase({ db }, userId) {
    // Both tables are keyed notice first.
    const possible = db
      .selectFrom('notices')
      .select('id')
      .where((eb) => eb('userId', 'is', null).or('userId', '=', userId));
    for (const table of ['recipients', 'receipts'] as const) {
      await db
        .deleteFrom(table)
        .where('noticeId', 'in', possible)
        .where('userId', '=', userId)
        .execute();
    }
    await deleteOwned(db, userId, 'notices', 'mutes', 'prefs');
  },
};
