import { expect, test } from 'vitest';

import { DAY, eventAt, HOUR, ok, register, setPrefs } from '../../test/client';
import { START, startWorld } from '../../test/world';

const types = (notices) => notices.map(({ type }) => type);

test('the defaults', async () => {
  const { member } = await startWorld();
  expect(await ok(member.get('/me/notification-prefs'))).toMatchObject({
    newEvents: true,
    eventUpdates: true,
    reservations: true,
    news: true,
    reminders: true,
    onlyMyEvents: false,
    quietHours: false,
    emailFallback: true,
    mutedEventIds: [],
  });
});

test.each([
  ['newEvents', ['event_updated', 'event_cancelled']],
  ['eventUpdates', ['event_created']],
])('with %s off there is no push and no inbox row', async (name, pushed) => {
  const world = await startWorld();
  await setPrefs(world.member, { [name]: false });
  const device = await world.connect();
  const event = await world.publish();
  await world.edit(event, { venue: 'Sala 1' });
  await setPrefs(world.member, { [name]: true });
  expect(types(await world.inbox())).toEqual(pushed.slice(0, 1));
  await setPrefs(world.member, { [name]: false });
  await world.edit(event, { status: 'cancelled' });
  expect(types(await device.flush())).toEqual(pushed);
});

test('a switch is checked again at delivery', async () => {
  const world = await startWorld();
  await world.publish();
  await setPrefs(world.member, { newEvents: false });
  const device = await world.connect();
  expect(device.notices).toEqual([]);
  expect(await ok(world.member.get('/notifications'))).toMatchObject({
    items: [],
    unreadCount: 0,
  });
  await setPrefs(world.member, { newEvents: true });
  await world.settle();
  expect(types(await device.flush())).toEqual(['event_created']);
});

test('"only mine" and a mute narrow the updates', async () => {
  const world = await startWorld();
  await setPrefs(world.member, { newEvents: false, onlyMyEvents: true });
  const [mine, muted, left, other] = await Promise.all(
    [1, 2, 3, 4].map(() => world.publish())
  );
  await ok(register(world.member, mine));
  await ok(register(world.member, muted));
  await ok(
    world.member.delete(
      `/registrations/${(await ok(register(world.member, left))).id}`
    )
  );
  expect(
    (await ok(world.member.put(`/events/${muted.id}/mute`))).mutedEventIds
  ).toEqual([muted.id]);
  for (const event of [mine, muted, left, other]) {
    await world.edit(event, { venue: 'Sala 1' });
  }
  expect((await world.inbox()).map(({ eventId }) => eventId)).toEqual([
    mine.id,
  ]);
  await ok(world.member.delete(`/events/${muted.id}/mute`));
  await world.edit(muted, { venue: 'Sala 2' });
  expect(await world.inbox()).toHaveLength(2);
});

test('quiet hours cross midnight, and give way to my event of the next 24 hours', async () => {
  const world = await startWorld();
  await setPrefs(world.member, {
    quietHours: true,
    quietStart: '22h',
    quietEnd: '7h',
  });
  const [soon, later, notMine] = await Promise.all(
    [30 * HOUR, 5 * DAY, 30 * HOUR].map((ms) =>
      world.publish(eventAt(START + ms))
    )
  );
  await ok(register(world.member, soon));
  await ok(register(world.member, later));
  const device = await world.connect();
  const sounds = async (event, fields = { venue: `Sala ${world.now()}` }) => {
    await world.edit(event, fields);
    return (await device.flush()).at(-1).sound;
  };
  expect(await sounds(later)).toBe(true);
  world.advance(10 * HOUR);
  expect([
    await sounds(later),
    await sounds(notMine),
    await sounds(soon),
  ]).toEqual([false, false, true]);
  world.advance(8 * HOUR);
  expect(await sounds(later)).toBe(false);
  expect(await sounds(soon, eventAt(START + 20 * DAY))).toBe(true);
  world.advance(HOUR);
  expect(await sounds(later)).toBe(true);
  await expect(setPrefs(world.member, { quietEnd: '22:00' })).rejects.toThrow(
    'diferente'
  );
});

test('two devices change different preferences at once, and keep their own tokens', async () => {
  const world = await startWorld();
  const tablet = await world.secondDevice();
  await Promise.all([
    setPrefs(world.member, { news: false, pushToken: 'phone' }),
    setPrefs(tablet, { reminders: false, pushToken: 'tablet' }),
  ]);
  expect(await ok(world.member.get('/me/notification-prefs'))).toMatchObject({
    news: false,
    reminders: false,
    pushToken: 'phone',
  });
});

test('a signal says whether the preferences changed, and skips the device that read', async () => {
  const world = await startWorld();
  const event = await world.publish();
  await world.publish();
  const tablet = await world.secondDevice();
  const phone = await world.connect();
  const [newer, older] = await world.inbox();
  for (const act of [
    () => world.member.post('/notifications/read', { through: older.id }),
    () => tablet.post('/notifications/read', { through: newer.id }),
    () => setPrefs(world.member, { news: false }),
    () => world.member.put(`/events/${event.id}/mute`),
  ]) {
    await act();
    await world.settle();
  }
  await phone.flush();
  expect(
    phone.frames
      .filter(({ type }) => type === 'inbox_changed')
      .map(({ prefs }) => prefs)
  ).toEqual([undefined, true, true]);
});
