import { DAY_MS, NOTICE_RETENTION_DAYS, shift } from '@agenda/contract';

import type { Work } from '../platform/service';

/** A thread's log stays for as long as its latest notice, which may merge it. */
export async function removeExpiredNotices({ db, now }: Work): Promise<void> {
  const cutoff = shift(now, -NOTICE_RETENTION_DAYS * DAY_MS);
  await db
    .deleteFrom('readNotices')
    .where(
      'noticeId',
      'in',
      db.selectFrom('notices').select('id').where('createdAt', '<', cutoff)
    )
    .execute();
  const expired = db
    .selectFrom('threads')
    .select('id')
    .where('updatedAt', '<', cutoff);
  for (const table of ['confirmations', 'unread', 'notices'] as const) {
    await db.deleteFrom(table).where('threadId', 'in', expired).execute();
  }
  await db.deleteFrom('threads').where('updatedAt', '<', cutoff).execute();
}
