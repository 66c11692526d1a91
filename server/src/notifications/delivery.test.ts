import { once } from 'node:events';

import { expect, test } from 'vitest';

import { DAY, items, ok, setPrefs } from '../../test/client';
import { openSocket, until } from '../../test/device';
import { startWorld } from '../../test/world';

import { listenersOf } from './push/listeners';

async function closeCodeFor(world, ...frames) {
  const { socket, closed } = await openSocket(world.url);
  frames.forEach((frame) => socket.send(frame));
  return closed;
}
const greeting = (sessionToken) => JSON.stringify({ sessionToken });

test('the socket needs a sign-in with a push token', async () => {
  const world = await startWorld({
    timing: { greetingMs: 300, heartbeatMs: 30_000 },
  });
  expect(await closeCodeFor(world, greeting('made-up'))).toBe(4401);
  expect(await closeCodeFor(world, 'not json')).toBe(4401);
  expect(await closeCodeFor(world)).toBe(4401);
  expect(await closeCodeFor(world, 'x'.repeat(20_000))).toBe(1009);
  await setPrefs(world.member, { pushToken: null });
  expect(await closeCodeFor(world, greeting(world.member.token))).toBe(4403);
});

test('each device gets what it has not confirmed, across restarts', async () => {
  const world = await startWorld();
  const tablet = await world.secondDevice();
  await world.publish();
  const careless = await world.connect(world.member, { acks: false });
  expect(careless.frames.map(({ type }) => type)).toEqual([
    'ready',
    'event_created',
    'caught_up',
  ]);
  await careless.leave();
  await world.restart();

  const phone = await world.connect();
  expect(phone.notices).toEqual(careless.notices);
  await phone.leave();
  expect((await world.connect()).notices).toEqual([]);
  await world.restart();
  expect((await world.connect()).notices).toEqual([]);
  expect((await world.connect(tablet)).notices).toEqual(careless.notices);
});

test('members who connect during a run of publications get each exactly once', async () => {
  const world = await startWorld();
  const members = await world.people(30);
  const connecting = [];
  for (const member of members) {
    connecting.push(world.connect(member));
    await world.publish();
  }
  for (const device of await Promise.all(connecting)) {
    const ids = (await device.flush()).map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([30, 30]);
  }
});

test('reading follows across devices, and only for one’s own notices', async () => {
  const world = await startWorld();
  const tablet = await world.secondDevice();
  const [other] = await world.people(1);
  await Promise.all([world.publish(), world.publish(), world.publish()]);
  const device = await world.connect();
  const [newest, middle] = await world.inbox();
  const read = (member, body) => ok(member.post('/notifications/read', body));
  expect(await read(other, { ids: [newest.id, 'nonsense'] })).toEqual({
    unreadCount: 2,
  });
  expect(await read(tablet, { through: middle.id })).toEqual({
    unreadCount: 1,
  });
  await until(() => expect(device.count('inbox_changed')).toBe(1));
  expect((await world.inbox()).map(({ readAt }) => Boolean(readAt))).toEqual([
    false,
    true,
    true,
  ]);
  expect((await world.connect(tablet)).notices).toEqual([newest]);
});

test('the inbox is paged, and notices expire after 90 days', async () => {
  const world = await startWorld();
  await Promise.all([world.publish(), world.publish(), world.publish()]);
  const first = await ok(world.member.get('/notifications?limit=2'));
  const rest = await items(
    world.member,
    `/notifications?cursor=${first.nextCursor}`
  );
  expect([first.unreadCount, [...first.items, ...rest]]).toEqual([
    3,
    await world.inbox(),
  ]);
  await ok(world.member.post('/notifications/read', { ids: [rest[0].id] }));
  world.advance(89 * DAY);
  await ok(world.member.get('/me'));
  await world.runDue();
  expect(await world.inbox()).toHaveLength(3);
  world.advance(2 * DAY);
  await world.runDue();
  expect(await world.inbox()).toEqual([]);
  for (const table of ['threads', 'notices', 'unread', 'readNotices']) {
    expect(await world.rows(table), table).toEqual([]);
  }
});

test('signing out closes that socket at once, and the other device carries on', async () => {
  const world = await startWorld();
  const [phone, tablet] = [
    await world.connect(),
    await world.connect(await world.secondDevice()),
  ];
  await ok(world.member.post('/auth/sign-out'));
  expect(await phone.closed).toBe(4401);
  await ok(world.staff.post('/notifications/test'));
  await world.publish();
  expect([phone.notices.length, (await tablet.flush()).length]).toEqual([0, 1]);
});

test('giving up the push token closes the socket, and nobody else’s', async () => {
  const world = await startWorld();
  await setPrefs(world.member, { pushToken: 'same-token' });
  await setPrefs(world.staff, { pushToken: 'same-token' });
  const [device, other] = [
    await world.connect(),
    await world.connect(world.staff),
  ];
  await setPrefs(world.member, { pushToken: null });
  expect(await device.closed).toBe(4403);
  await ok(world.staff.post('/notifications/test'));
  expect(await other.flush()).toHaveLength(1);
});

test('a link that stops answering pings is dropped, and a live one is kept', async () => {
  const world = await startWorld({
    timing: { greetingMs: 10_000, heartbeatMs: 900 },
  });
  const live = await world.connect();
  const dead = await world.connect(world.staff, { autoPong: false });
  expect(await dead.closed).toBe(1006);
  await ok(world.member.post('/notifications/test'));
  expect(await live.flush()).toMatchObject([
    { type: 'test', title: 'Notificação de teste' },
  ]);
});

test('a client that stops reading is dropped, delays nobody and loses nothing', async () => {
  const world = await startWorld();
  const [other] = await world.people(1);
  const [slow, healthy] = [await world.connect(), await world.connect(other)];
  slow.socket.pause();
  const [connection] = listenersOf(world.server.service).of(
    world.member.userId
  );
  // Stands for a long run of notices: more than the system's buffers hold.
  connection.send(
    JSON.stringify({ type: 'filler', text: 'x'.repeat(32 * 1024 * 1024) })
  );
  await world.publish();
  expect(await healthy.flush()).toHaveLength(1);
  expect(connection.isOpen).toBe(false);
  slow.socket.terminate();
  expect((await world.connect()).notices).toHaveLength(1);
});

test('a sparing link is pinged once for every six pings of another, and kept', async () => {
  const world = await startWorld({
    timing: { greetingMs: 10_000, heartbeatMs: 300 },
  });
  const brisk = await world.connect();
  const { socket } = await openSocket(world.url);
  let between = 0;
  brisk.socket.on('ping', () => between++);
  socket.send(
    JSON.stringify({ sessionToken: world.staff.token, sparing: true })
  );
  await once(socket, 'ping');
  between = 0;
  await once(socket, 'ping');
  expect(between).toBe(6);
});
