import { type MailStatus, shift } from '@agenda/contract';

import { rowCount } from '../database/queries';
import type { Scope, Work } from '../service';

import type { Mail } from './transport';

/** A travel change's rank goes on with a time, so the soonest is first. */
export const RANKS = { awaited: '0', travel: '1', other: '2' };

export const wakeCourier = (work: Work): void =>
  work.afterCommit(() => work.service.wakeups.emit('mail'));

/** The mail leaves after the commit, and nobody waits for it. */
export async function queueMail(
  work: Work,
  mail: Mail,
  terms: { userId?: number; rank: keyof typeof RANKS; lifetimeMs: number }
): Promise<void> {
  await work.db
    .insertInto('mailQueue')
    .values({
      userId: terms.userId,
      kind: 'written',
      rank: RANKS[terms.rank],
      mail: work.cipher.seal(mail),
      queuedAt: work.now,
      dueAt: work.now,
      expiresAt: shift(work.now, terms.lifetimeMs),
    })
    .execute();
  wakeCourier(work);
}

export async function mailStatus({ db, now }: Scope): Promise<MailStatus> {
  const { size, oldest, failures } = await db
    .selectFrom('mailQueue')
    .select((eb) => [
      rowCount.as('size'),
      eb.fn.min<string | null>('queuedAt').as('oldest'),
      eb.selectFrom('mailState').select('failures').as('failures'),
    ])
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  return {
    size,
    oldestAgeSeconds: Math.round(
      Math.max(0, Date.parse(now) - Date.parse(oldest ?? now)) / 1000
    ),
    paused: Boolean(size && failures),
  };
}
