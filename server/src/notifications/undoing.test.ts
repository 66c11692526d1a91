// An undo is told to whoever may have seen the change, however late the
// server learns that they did.
import { expect, test } from 'vitest';

import {
  items,
  MINUTE,
  ok,
  readAll,
  register,
  setPrefs,
} from '../../test/client';
import { anotherProcess, freezeWriting } from '../../test/locks';
import { dataAtRest, serveCommand } from '../../test/program';
import { startWorld } from '../../test/world';

const CHANGED_BACK = 'Local: voltou a ser Plenário 2; desconsidere Sala 1';

async function worldWithSlip() {
  const world = await startWorld();
  await setPrefs(world.member, { newEvents: false });
  const event = await world.publish();
  await world.edit(event, { venue: 'Sala 1' });
  return Object.assign(world, {
    event,
    undo: (fields?) => world.edit(event, { venue: 'Plenário 2', ...fields }),
    bodies: async () => (await world.inbox()).map(({ body }) => body),
  });
}

/** Serves `read` while every write fails, as on a full disk. */
async function withoutWriting({ server: { service } }, read) {
  const { beginWrite } = service.engine;
  service.engine.beginWrite = () => Promise.reject(new Error('no room'));
  await ok(read());
  await expect(service.write(async () => undefined)).rejects.toThrow('no room');
  service.engine.beginWrite = beginWrite;
}

test('opening another event, or a list without this one, shows nothing of it', async () => {
  const world = await worldWithSlip();
  const other = await world.publish();
  await ok(register(world.member, other));
  await ok(world.member.get(`/events/${other.id}`));
  expect(await items(world.member, '/events?filter=mine')).toHaveLength(1);
  await world.undo();
  expect(await world.bodies()).toEqual([]);
});

test.each(['/events', '/events/ID', '/notifications', '/export'])(
  '%s shows a change while the write lock is held, and its undo is told',
  async (path) => {
    const world = await worldWithSlip();
    const release = await freezeWriting(await anotherProcess(world));
    const shown = await ok(
      world.member.get(path.replace('ID', world.event.id))
    );
    expect(JSON.stringify(shown)).toContain('Sala 1');
    await release();
    await world.undo();
    expect(await world.bodies()).toEqual([CHANGED_BACK]);
  }
);

test('a sighting that is recorded only after the undo is told then, to that member alone', async () => {
  const world = await startWorld();
  const event = await world.publish();
  const [witness, other] = await world.people(2);
  await world.edit(event, { venue: 'Sala 1' });
  await withoutWriting(world, () => witness.get('/events'));
  await world.edit(event, { venue: 'Plenário 2' });
  const phone = await world.connect(witness);
  await world.runDue();
  expect(await phone.flush()).toMatchObject([{ body: CHANGED_BACK }]);
  expect(await world.inbox(witness)).toEqual(phone.notices);
  expect(await world.inbox(other)).toEqual([]);
});

test('so is one whose member has meanwhile read the rest of the edit', async () => {
  const world = await worldWithSlip();
  await withoutWriting(world, () => world.member.get('/events'));
  await world.undo({ capacity: 50 });
  await readAll(world.member);
  await world.runDue();
  expect(await world.bodies()).toEqual([
    `${CHANGED_BACK}\nVagas: 100 → 50`,
    'Vagas: 100 → 50',
  ]);
});

test('after a crash, what the dead instance may have shown counts as seen', async () => {
  const world = await dataAtRest();
  const { event, member, staff } = world;
  const doomed = await serveCommand(world.settings);
  const slip = { version: 1, venue: 'Sala 1' };
  await ok(doomed.as(staff).patch(`/staff/events/${event.id}`, slip));
  const release = await freezeWriting(await anotherProcess(world));
  await ok(doomed.as(member).get('/events'));
  await doomed.stop('SIGKILL');
  await release();

  await world.restart();
  await world.edit(event, { venue: 'Plenário 2' });
  world.advance(MINUTE);
  await world.runDue();
  expect((await world.inbox())[0].body).toBe(CHANGED_BACK);
});

test('a clean restart leaves no such doubt', async () => {
  const world = await worldWithSlip();
  await world.restart();
  await world.undo();
  world.advance(MINUTE);
  await world.runDue();
  expect(await world.bodies()).toEqual([]);
});

test('a notice reads the same after it is shown as before', async () => {
  const world = await worldWithSlip();
  await world.undo({ capacity: 50 });
  expect(await world.bodies()).toEqual(['Vagas: 100 → 50']);
  await world.settle();
  expect(await world.bodies()).toEqual(['Vagas: 100 → 50']);
  await readAll(world.member);
  expect(await world.bodies()).toEqual(['Vagas: 100 → 50']);
});
