import { DAY_MS, shift } from '@agenda/contract';

import { signalMembers } from '../notifications/signals';
import { newSecret, sha256 } from '../platform/cipher';
import type { Service, Work } from '../platform/service';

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

/** Ends the matching sign-ins and closes their sockets. */
export async function endSessions(
  work: Work,
  ...match: ['id' | 'userId', '=', number] | ['expiresAt', '<=', string]
): Promise<void> {
  const ended = await work.db
    .deleteFrom('sessions')
    .where(match[0], match[1], match[2])
    .returning('userId')
    .execute();
  await signalMembers(
    work,
    ended.map(({ userId }) => userId)
  );
}
