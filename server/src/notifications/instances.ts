// An instance that dies takes its unrecorded sightings with it. So each says
// regularly that it has recorded them, and the others watch for its silence.
import { randomUUID } from 'node:crypto';

import { shift } from '@agenda/contract';
import { sql } from 'kysely';

import { perService, type Service, type Work } from '../platform/service';

import { assumeSeen } from './doubts';
import { AS_SEEN } from './progress';
import { sightingsOf } from './sightings';

const SILENCE_MS = 30_000;

const instanceIdOf = perService(() => randomUUID());

async function assumeAllSeen(work: Work, afterId: number): Promise<void> {
  const threads = await work.db
    .selectFrom('notices')
    .select(['threadId', (eb) => eb.fn.max('id').as('lastId')])
    .where('detail', 'is not', null)
    .groupBy('threadId')
    .execute();
  for (const { threadId, lastId } of threads) {
    await work.db
      .updateTable('unread')
      .set(AS_SEEN)
      .where('threadId', '=', threadId)
      .where('unseenSince', 'is not', null)
      .execute();
    if (lastId > afterId) {
      await assumeSeen(work, threadId, afterId);
    }
  }
}

export const checkIn = (service: Service): Promise<void> =>
  sightingsOf(service).record(async (work) => {
    const { db, now } = work;
    const state = {
      aliveAt: now,
      lastNoticeId: sql<number>`(select coalesce(max(id), 0) from notices)`,
    };
    await db
      .insertInto('instances')
      .values({ id: instanceIdOf(service), ...state })
      .onConflict((clash) => clash.column('id').doUpdateSet(state))
      .execute();
    const silent = await db
      .deleteFrom('instances')
      .where('aliveAt', '<', shift(now, -SILENCE_MS))
      .returning('lastNoticeId')
      .execute();
    if (silent.length) {
      await assumeAllSeen(
        work,
        Math.min(...silent.map(({ lastNoticeId }) => lastNoticeId))
      );
    }
  });

export const checkOut = (service: Service): Promise<void> =>
  sightingsOf(service).record(({ db }) =>
    db.deleteFrom('instances').where('id', '=', instanceIdOf(service)).execute()
  );
