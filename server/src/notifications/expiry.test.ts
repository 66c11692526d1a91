import { expect, test } from 'vitest';

import { DAY, ok, register } from '../../test/client';
import { startWorld } from '../../test/world';
import { ROWS_PER_SLICE } from '../platform/sweeps';

import { readNotices } from './reading';

const TABLES = [
  'unread',
  'readNotices',
  'confirmations',
  'awareness',
  'notices',
  'threads',
];

test('expired notices go in slices, with other writes between, and newer ones stay', async () => {
  const world = await startWorld();
  const crowd = await world.people(1500);
  const event = await world.publish();
  await ok(register(world.member, event));
  await world.edit(event, { venue: 'Sala 1' });
  await (await world.connect()).leave();
  const [{ id: through }] = await world.inbox();
  await world.write(async (work) => {
    for (const reader of crowd.slice(0, 200)) {
      await readNotices(work, reader, { through });
    }
  });
  world.advance(89 * DAY);
  await ok(world.member.post('/notifications/test'));
  const sizes = (db) =>
    Promise.all(
      TABLES.map(
        async (table) =>
          (await db.selectFrom(table).selectAll().execute()).length
      )
    );
  const seen = [await world.write(({ db }) => sizes(db))];
  expect(seen[0]).toEqual([2603, 400, 2, 1, 3, 3]);

  world.advance(2 * DAY);
  let done = false;
  void world.runDue().then(() => (done = true));
  while (!done) {
    seen.push(await world.write(({ db }) => sizes(db)));
  }
  expect(await world.write(({ db }) => sizes(db))).toEqual([1, 0, 0, 0, 1, 1]);
  const drops = seen.slice(1).map(([unread], step) => seen[step][0] - unread);
  // A slice may come last in one commit and the next first in another.
  expect(Math.max(...drops)).toBeLessThanOrEqual(2 * ROWS_PER_SLICE);
});
