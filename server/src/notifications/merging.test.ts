import { expect, test } from 'vitest';

import { items, ok, readAll, register, setPrefs } from '../../test/client';
import { startWorld } from '../../test/world';

async function worldWithEvent(fields?) {
  const world = await startWorld();
  await setPrefs(world.member, { newEvents: false });
  const event = await world.publish(fields);
  return { ...world, event, change: (changes) => world.edit(event, changes) };
}

test('a later edit replaces the unread update, from the earliest value to the newest', async () => {
  const world = await worldWithEvent();
  const device = await world.connect();
  await world.change({ venue: 'Sala 1' });
  await world.change({ capacity: 50 });
  await world.change({ venue: 'Sala 2' });
  const [first, second, third] = await device.flush();
  expect(first.replaces).toBeUndefined();
  expect(second).toMatchObject({ replaces: [first.id], important: true });
  expect(third).toMatchObject({
    replaces: [first.id, second.id],
    changes: [
      { field: 'venue', from: 'Plenário 2', to: 'Sala 2' },
      { field: 'capacity', from: 100, to: 50 },
    ],
  });
  expect(await world.inbox()).toEqual([third]);
});

test('a read update stays, and the next starts from what the member knows', async () => {
  const world = await worldWithEvent();
  const [other] = await world.people(1);
  await world.change({ venue: 'Sala 1' });
  await ok(
    world.member.post('/notifications/read', {
      ids: [(await world.inbox())[0].id],
    })
  );
  await world.change({ venue: 'Sala 2' });
  const bodies = async (member) =>
    (await world.inbox(member)).map(({ body }) => body);
  expect(await bodies(world.member)).toEqual([
    'Local: Sala 1 → Sala 2',
    'Local: Plenário 2 → Sala 1',
  ]);
  expect(await bodies(other)).toEqual(['Local: Plenário 2 → Sala 2']);
});

test('an undone change that the member cannot have seen drops out', async () => {
  const world = await worldWithEvent();
  await world.change({ venue: 'Sala 1' });
  await world.change({ venue: 'Plenário 2' });
  expect(await world.inbox()).toEqual([]);
  await world.change({ venue: 'Sala 1', capacity: 50 });
  await world.change({ venue: 'Plenário 2' });
  expect(await world.inbox()).toMatchObject([
    { body: 'Vagas: 100 → 50', important: false },
  ]);
});

test.each([
  [
    'pushed, though never confirmed',
    async (world) =>
      (await world.connect(world.member, { acks: false })).leave(),
  ],
  ['fetched in the inbox', (world) => world.inbox()],
  ['shown in the list', (world) => world.member.get('/events')],
  [
    'shown in the event',
    (world) => world.member.get(`/events/${world.event.id}`),
  ],
])(
  'an undone change that was %s is told as changed back',
  async (_how, expose) => {
    const world = await worldWithEvent();
    await world.change({ venue: 'Sala 1' });
    await expose(world);
    await world.restart();
    await world.change({ venue: 'Sala 2' });
    await world.change({ venue: 'Plenário 2' });
    await world.change({ capacity: 50 });
    expect(await world.inbox()).toMatchObject([
      {
        body: 'Local: voltou a ser Plenário 2; desconsidere Sala 1\nVagas: 100 → 50',
        important: true,
        changes: [
          { field: 'venue', from: 'Sala 1', to: 'Plenário 2', reverted: true },
          { field: 'capacity' },
        ],
      },
    ]);
  }
);

test('a cancellation is one notice that replaces everything unread about the event', async () => {
  const world = await startWorld();
  await setPrefs(world.member, { onlyMyEvents: true });
  const event = await world.publish({ requiresApproval: true });
  const { id } = await ok(register(world.member, event));
  await ok(world.staff.post(`/staff/registrations/${id}/approve`));
  await world.edit(event, { venue: 'Sala 1' });
  const unread = await world.inbox();
  expect(unread).toHaveLength(3);

  await world.edit(event, { status: 'cancelled' });
  expect(await world.inbox()).toMatchObject([
    {
      type: 'event_cancelled',
      important: true,
      replaces: unread.map((notice) => notice.id).reverse(),
    },
  ]);
});

test('a member who stopped following is not left with an update that went stale', async () => {
  const world = await worldWithEvent();
  const device = await world.connect();
  await world.change({ venue: 'Sala 1' });
  await ok(world.member.put(`/events/${world.event.id}/mute`));
  await world.settle();
  await device.flush();
  const signals = device.count('inbox_changed');
  await world.change({ venue: 'Sala 2' });
  await world.settle();
  await device.flush();
  expect(device.count('inbox_changed')).toBe(signals + 1);
  expect(await world.inbox()).toEqual([]);
});

test('staff are shown the combined notice, before and after saving', async () => {
  const world = await worldWithEvent();
  const { staff, event } = world;
  const [reader] = await world.people(2);
  await world.change({ venue: 'Sala 1' });
  await readAll(reader);
  const combined = {
    recipients: 2,
    texts: [
      {
        body: 'Local: Plenário 2 → Sala 1\nVagas: 100 → 50',
        important: true,
        recipients: 2,
      },
    ],
  };
  const edit = { version: 2, capacity: 50 };
  expect(
    await ok(staff.post(`/staff/events/${event.id}/preview`, edit))
  ).toMatchObject({
    notice: { body: 'Vagas: 100 → 50', important: false },
    recipients: 3,
    combined,
  });
  await world.change(edit);
  const [last, first] = await items(staff, `/staff/events/${event.id}/notices`);
  expect([last.combined, first.combined]).toEqual([combined, undefined]);
  expect(await world.inbox()).toMatchObject([{ body: combined.texts[0].body }]);
});

test('an edit adds the same few rows, however differently members have read', async () => {
  const world = await worldWithEvent();
  const readers = await world.people(8);
  const phone = await world.connect();
  const tables = await world.server.service.read().db.introspection.getTables();
  async function countRows() {
    await phone.flush();
    await world.settle();
    const rows = await Promise.all(tables.map(({ name }) => world.rows(name)));
    return rows.flat().length;
  }
  await world.change({ venue: 'Sala' });
  const added = [];
  for (const [index, reader] of readers.entries()) {
    const before = await countRows();
    await readAll(reader);
    await world.change({ venue: `Sala ${index}` });
    added.push((await countRows()) - before);
  }
  // The edit, its report, and what one member has read.
  expect(added).toEqual(Array(readers.length).fill(3));
});
