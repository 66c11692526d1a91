import { DAY_MS, shift } from '@agenda/contract';

import type { Work } from '../service';

import type { MailSource } from './courier';
import {
  type Mail,
  PARALLEL_SENDS,
  RETRY_MS,
  SEND_LEASE_MS,
} from './transport';

const GIVE_UP_AFTER_MS = 3 * DAY_MS;

/** The mail leaves after the commit, and nobody waits for it. */
export async function queueMail(
  work: Work,
  userId: number,
  mail: Mail
): Promise<void> {
  await work.db
    .insertInto('outbox')
    .values({
      userId,
      mail: work.cipher.seal(mail),
      dueAt: work.now,
      expiresAt: shift(work.now, GIVE_UP_AFTER_MS),
    })
    .execute();
  work.afterCommit(() => work.service.wakeups.emit('mail'));
}

export const outboxMail: MailSource = (service) =>
  service.write(async ({ db, now, cipher }) => {
    const due = db
      .selectFrom('outbox')
      .select('id')
      .where('dueAt', '<=', now)
      .orderBy('dueAt')
      .limit(PARALLEL_SENDS);
    const rows = await db
      .updateTable('outbox')
      .set({ dueAt: shift(now, SEND_LEASE_MS) })
      .where('id', 'in', due)
      .returningAll()
      .execute();
    if (!rows.length) {
      return null;
    }
    return rows.map(({ id, userId, mail }) => ({
      userId,
      mail: cipher.open(mail),
      settle: (work, accepted) =>
        accepted
          ? work.db.deleteFrom('outbox').where('id', '=', id).execute()
          : work.db
              .updateTable('outbox')
              .set({ dueAt: shift(work.now, RETRY_MS) })
              .where('id', '=', id)
              .execute(),
    }));
  });
