import { readFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished, test } from 'vitest';

import { DAY, items, ok } from '../../../test/client';
import { onPostgres } from '../../../test/database';
import { until } from '../../../test/device';
import { filesIn } from '../../../test/installation';
import { anotherProcess, freezeWriting } from '../../../test/locks';
import { startWorld } from '../../../test/world';

import { databaseFile } from './sqlite';

const APPOINTMENT = {
  title: 'Almoço',
  startAt: '2027-08-10T12:00:00-03:00',
  endAt: '2027-08-10T13:00:00-03:00',
};
const ARTICLE = {
  title: 'Nova sede',
  category: 'Notas',
  body: 'Abre em junho.',
  published: true,
};

const titles = async (member, path) =>
  (await items(member, path)).map(({ title }) => title);

test.each([
  ['this server', async (world) => world.server.service],
  ['another process', anotherProcess],
])('reads go on while %s holds the write lock', async (_who, holder) => {
  const world = await startWorld();
  const { member, staff } = world;
  await ok(staff.post('/staff/news', ARTICLE));
  await ok(member.post('/appointments', APPOINTMENT));
  // Old enough for /me to renew the sign-in.
  world.advance(60 * DAY);

  const release = await freezeWriting(await holder(world), ({ db }) =>
    db.updateTable('news').set({ title: 'Outra sede' }).execute()
  );
  const saving = member.post('/appointments', APPOINTMENT);
  expect(await ok(member.get('/me'))).toMatchObject({ email: member.email });
  expect(await titles(member, '/news')).toEqual(['Nova sede']);
  expect(await titles(member, '/appointments')).toEqual(['Almoço']);
  await ok(world.stranger.get('/health'));

  await release();
  await ok(saving);
  await world.settle();
  world.advance(60 * DAY);
  expect(await titles(member, '/news')).toEqual(['Outra sede']);
  expect(await titles(member, '/appointments')).toHaveLength(2);
});

test('inside a write, reading beside it or writing again is a clear error', async () => {
  const { service } = (await startWorld()).server;
  const count = ({ db }) => db.selectFrom('users').selectAll().execute();
  const takenEarlier = service.read();
  for (const [misuse, message] of [
    [() => count(service.read()), "would miss that write's rows"],
    [() => count(takenEarlier), "would miss that write's rows"],
    [() => service.write(count), 'would wait for itself'],
  ]) {
    await expect(
      service.write(async (work) => {
        await count(work);
        await new Promise(setImmediate);
        await misuse();
      })
    ).rejects.toThrow(message);
  }
});

test('what a write leaves for later may read and write', async () => {
  const { service } = (await startWorld()).server;
  const count = ({ db }) => db.selectFrom('users').selectAll().execute();
  const both = () => Promise.all([count(service.read()), service.write(count)]);
  const later = [];
  let wake;
  await service.write(async (work) => {
    work.afterCommit(() => later.push(both()));
    later.push(new Promise((resolve) => (wake = resolve)).then(both));
  });
  await service.write(async () => wake());
  expect((await Promise.all(later)).flat(2)).toHaveLength(8);
});

describe.skipIf(onPostgres)('on the embedded database', () => {
  test('the read handle cannot write', async () => {
    const { db } = (await startWorld()).server.service.read();
    await expect(db.deleteFrom('news').execute()).rejects.toThrow('readonly');
  });

  test('writes that a lock keeps out get 503 together, and the next ones succeed', async () => {
    const world = await startWorld();
    const { member } = world;
    world.advance(60 * DAY);
    const release = await freezeWriting(await anotherProcess(world));
    // At one full wait for each commit's worth, these would outlast the test.
    const queued = Promise.allSettled(
      Array.from({ length: 1000 }, () => world.write(async () => undefined))
    );
    await ok(member.get('/me'));
    expect(await member.post('/appointments', APPOINTMENT)).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('indisponível') },
    });
    expect(new Set((await queued).map(({ reason }) => reason.code))).toEqual(
      new Set(['SQLITE_BUSY'])
    );
    expect(world.logs.join()).toContain('sign-in not renewed');

    await release();
    await ok(member.post('/appointments', APPOINTMENT));
    expect(await titles(member, '/appointments')).toHaveLength(1);
  });

  test('an erasure during a backup leaves the files once the backup ends', async () => {
    const { member, settings } = await startWorld();
    const { id } = await ok(member.get('/me'));
    const isOnDisk = () =>
      filesIn(settings.DATA_DIR).some((path) =>
        readFileSync(path).includes(id)
      );
    const backup = new Sqlite(databaseFile(settings.DATA_DIR));
    onTestFinished(() => void backup.close());
    backup.exec('begin; select count(*) from users');

    await ok(member.delete('/account'));
    expect(isOnDisk()).toBe(true);
    backup.exec('commit');
    await until(() => expect(isOnDisk()).toBe(false));
  });
});
