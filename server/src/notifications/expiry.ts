import { DAY_MS, NOTICE_RETENTION_DAYS, shift } from '@agenda/contract';
import { sql } from 'kysely';

import type { Work } from '../platform/service';

import { isPinnedAt } from './rules';

/** A thread's log stays for as long as its latest notice, or a pin, needs it. */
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
  const old = db
    .selectFrom('threads')
    .select('id')
    .where('updatedAt', '<', cutoff);
  await db
    .deleteFrom('unread')
    .where('threadId', 'in', old)
    .where((eb) => eb.not(isPinnedAt(now)))
    .execute();
  const expired = old.where(
    sql<boolean>`not exists (select 1 from unread where "threadId" = threads.id)`
  );
  for (const table of ['confirmations', 'notices'] as const) {
    await db.deleteFrom(table).where('threadId', 'in', expired).execute();
  }
  await db.deleteFrom('threads').where('id', 'in', expired).execute();
  await db
    .deleteFrom('awareness')
    .where(
      sql<boolean>`not exists (select 1 from notices where id = "noticeId")`
    )
    .execute();
}
