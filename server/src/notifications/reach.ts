// Whether each attendee knows what was pinned for them.
import type { Participant } from '@agenda/contract';
import { sql } from 'kysely';

import { groupBy } from '../platform/batch';
import { flag, rowCount } from '../platform/database/queries';
import { conflict } from '../platform/errors';
import type { Scope, Work } from '../platform/service';

import { type Pin, pinsOf } from './pins';
import { recordSighting } from './sightings';

export type Reach = Pick<Participant, 'reach' | 'reason' | 'phoned'>;

const knows = sql<boolean>`(confirmed = 1 or phoned = 1)`;

export const countAware = (
  { db, service }: Scope,
  subjectId: string,
  except: number[]
): Promise<{ told: number; aware: number; noticeId: number | null }> =>
  db
    .selectFrom('awareness')
    .select((eb) => [
      rowCount.as('told'),
      sql<number>`count(*) filter (where ${knows})`.as('aware'),
      eb.fn.max<number | null>('noticeId').as('noticeId'),
    ])
    .where('subjectId', '=', subjectId)
    .$if(except.length > 0, (all) =>
      all.where('userId', 'not in', service.engine.integers(except))
    )
    .executeTakeFirstOrThrow();

export async function unawareOf(
  { db }: Scope,
  subjectId: string
): Promise<number[]> {
  const rows = await db
    .selectFrom('awareness')
    .select('userId')
    .where('subjectId', '=', subjectId)
    .where((eb) => eb.not(knows))
    .execute();
  return rows.map(({ userId }) => userId);
}

function progressOf(
  pins: Pin[],
  member: Record<'emailFallback' | 'emailConfirmed' | 'emailRefused', number>
): Omit<Reach, 'phoned'> {
  if (pins.every(({ emailedAt, delivered }) => emailedAt || delivered)) {
    return {
      reach: pins.every(({ emailedAt }) => emailedAt) ? 'emailed' : 'received',
      reason: null,
    };
  }
  const obstacles: [Reach['reason'], unknown][] = [
    ['noticesOff', pins.some(({ wanted }) => !wanted)],
    ['refused', member.emailRefused],
    ['unconfirmed', !member.emailConfirmed],
    ['mailOff', !member.emailFallback],
  ];
  return {
    reach: 'unreached',
    reason: obstacles.find(([, holds]) => holds)?.[0] ?? 'waiting',
  };
}

/** Leaves out those with nothing to know. */
export async function reachOf(
  scope: Scope,
  subjectId: string,
  userIds: number[]
): Promise<Map<number, Reach>> {
  const members = await scope.db
    .selectFrom('awareness')
    .innerJoin('users', 'users.id', 'awareness.userId')
    .innerJoin('prefs', 'prefs.userId', 'awareness.userId')
    .select([
      'id',
      'confirmed',
      'phoned',
      'emailFallback',
      'emailConfirmed',
      'emailRefused',
    ])
    .where('subjectId', '=', subjectId)
    .where('awareness.userId', 'in', scope.service.engine.integers(userIds))
    .execute();
  const pins = groupBy(
    await pinsOf(scope, subjectId, userIds),
    (pin) => pin.userId
  );
  return new Map(
    members.map(({ id, confirmed, phoned, ...member }) => [
      id,
      confirmed || phoned
        ? { reach: 'aware', reason: null, phoned: !confirmed }
        : { ...progressOf(pins.get(id) ?? [], member), phoned: false },
    ])
  );
}

/** `noticeId` is the latest that the caller knew of. */
export async function setPhoned(
  work: Work,
  call: { subjectId: string; userId: number; noticeId: number; phoned: boolean }
): Promise<void> {
  const { subjectId, userId, noticeId, phoned } = call;
  const { numUpdatedRows } = await work.db
    .updateTable('awareness')
    .set({ phoned: flag(phoned) })
    .where('subjectId', '=', subjectId)
    .where('userId', '=', userId)
    .where('noticeId', '<=', noticeId)
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) {
    throw conflict(
      'O evento mudou de novo. Confira o último aviso e avise esta pessoa outra vez.'
    );
  }
  // Told by voice, they have to be told of an undo too.
  const noticeIds = (await pinsOf(work, subjectId, [userId])).map(
    (pin) => pin.noticeId
  );
  await recordSighting(work, { noticeIds, userIds: [userId], of: 'subject' });
}
