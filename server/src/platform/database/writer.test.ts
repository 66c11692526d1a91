import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { ok } from '../../../test/client';
import { startWorld } from '../../../test/world';
import { eraseAccount } from '../../privacy/personalData';

test('a failing write spares the others in its commit, and leaves nothing of its own', async () => {
  const world = await startWorld();
  const steps = [];
  const write = (key, then?) =>
    world.write(async ({ db, afterCommit }) => {
      steps.push(key);
      afterCommit(() => steps.push(`after ${key}`));
      await db
        .insertInto('attempts')
        .values({ key, count: 1, expiresAt: '9999' })
        .execute();
      await then?.(db);
    });
  const outcomes = await Promise.allSettled([
    write('a'),
    write('b', () => Promise.reject(new Error('refused'))),
    write('c', (db) =>
      sql`insert into attempts select * from attempts`.execute(db)
    ),
    write('d'),
  ]);
  expect(outcomes.map(({ status }) => status === 'fulfilled')).toEqual([
    true,
    false,
    false,
    true,
  ]);
  expect(steps).toEqual(['a', 'b', 'c', 'd', 'after a', 'after d']);
  expect((await world.rows('attempts')).map(({ key }) => key).sort()).toEqual([
    'a',
    'd',
  ]);
});

test('mail files go only once the erasure is committed', async () => {
  const { member, write, mails } = await startWorld();
  await ok(member.post('/auth/password-reset'));
  expect(await mails()).toHaveLength(1);
  await expect(
    write(async (work) => {
      await eraseAccount(work, member.userId);
      throw new Error('no room');
    })
  ).rejects.toThrow('no room');
  expect(await mails()).toHaveLength(1);
  await ok(member.delete('/account'));
  expect(await mails()).toEqual([]);
});
