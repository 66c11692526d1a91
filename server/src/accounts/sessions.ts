import { DAY_MS, shift } from '@agenda/contract';

import { signalMembers } from '../notifications/signals';
import { newSecret, sha256 } from '../platform/cipher';
import { recordRevocation } from '../platform/revocations';
import type { Service, Work } from '../platform/service';
import { ROWS_PER_SLICE, type Sweep } from '../platform/sweeps';

const SESSION_MS = 90 * DAY_MS;

export async function startSession(
  work: Work,
  userId: number
): Promise<string> {
  const token = newSecret();
  await work.db
    .insertInto('sessions')
    .values({
      userId,
      tokenHash: sha256(token),
      createdAt: work.now,
      expiresAt: shift(work.now, SESSION_MS),
    })
    .execute();
  return token;
}

/**
 * A phone in use stays signed in, so its notices do not silently stop. Nobody
 * waits for the write: if it fails, the next call tries again.
 */
export async function prolongSession(
  service: Service,
  sessionId: number
): Promise<void> {
  const { db, now } = service.read();
  const ageing = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .where('expiresAt', '<', shift(now, SESSION_MS - DAY_MS))
    .executeTakeFirst();
  if (ageing) {
    service
      .write((work) =>
        work.db
          .updateTable('sessions')
          .set({ expiresAt: shift(now, SESSION_MS) })
          .where('id', '=', sessionId)
          .execute()
      )
      .catch((err: unknown) =>
        service.log.warn({ err }, 'sign-in not renewed')
      );
  }
}

/** Ends the matching sign-ins and closes their sockets. Resolves to their hashes. */
export async function endSessions(
  work: Work,
  ...match:
    | ['id', 'in', number[]]
    | ['userId', '=', number]
    | ['tokenHash', '=', string]
): Promise<string[]> {
  const ended = await work.db
    .deleteFrom('sessions')
    .where(match[0], match[1], match[2])
    .returning(['userId', 'tokenHash'])
    .execute();
  await signalMembers(
    work,
    ended.map(({ userId }) => userId)
  );
  return ended.map(({ tokenHash }) => tokenHash);
}

export async function signOut(work: Work, sessionId: number): Promise<void> {
  for (const key of await endSessions(work, 'id', 'in', [sessionId])) {
    await recordRevocation(work, { of: 'signIn', key });
  }
}

export const expiredSessions: Sweep = async (work) => {
  const expired = await work.db
    .selectFrom('sessions')
    .select('id')
    .where('expiresAt', '<=', work.now)
    .limit(ROWS_PER_SLICE)
    .execute();
  const ids = expired.map(({ id }) => id);
  return ids.length && (await endSessions(work, 'id', 'in', ids)).length;
};
