import { expect, test } from 'vitest';

import {
  DAY,
  eventAt,
  HOUR,
  MINUTE,
  ok,
  register,
  setPrefs,
  submitPage,
} from '../../test/client';
import {
  EVENT_START,
  START,
  startMailWorld,
  startWorld,
} from '../../test/world';

test('new events come from the chosen states, and ring at most once an hour', async () => {
  const world = await startWorld();
  expect(
    (await setPrefs(world.member, { newEventStates: ['df', 'AC'] }))
      .newEventStates
  ).toEqual(['AC', 'DF']);
  const phone = await world.connect();
  for (const [minutes, state] of [
    [0, 'SP'],
    [0, 'DF'],
    [0, 'AC'],
    [59, 'DF'],
    [1, 'DF'],
  ]) {
    world.advance(minutes * MINUTE);
    await world.publish({ state });
  }
  for (const device of [
    phone,
    await world.connect(await world.secondDevice()),
  ]) {
    expect((await device.flush()).map(({ sound }) => sound)).toEqual([
      true,
      false,
      false,
      true,
    ]);
  }
});

test('open events that no device got in 12 hours go out in one mail at 08:00', async () => {
  const world = await startMailWorld();
  const [listening, unwilling] = await world.people(2);
  await setPrefs(unwilling, { emailDigest: false });
  const phone = await world.connect(listening);
  await world.publish({ title: 'Primeiro' });
  await world.edit(await world.publish({ title: 'Segundo' }), {
    venue: 'Sala 1',
  });
  await world.edit(await world.publish({ title: 'Fechado' }), {
    status: 'closed',
  });
  world.advance(9 * HOUR);
  await world.publish({ title: 'Tardio' });
  await phone.flush();
  expect(await world.mailsAfter(11 * 60 - 1)).toEqual([]);
  const mails = await world.mailsAfter(1);
  expect(mails).toMatchObject([
    {
      to: world.member.email,
      subject: '2 novos eventos',
      text: expect.stringContaining('Sala 1'),
    },
  ]);
  expect(await world.mailsAfter(120)).toEqual([]);
  expect(await world.mailsAfter(22 * 60)).toMatchObject([
    { subject: 'Novo evento: Tardio' },
  ]);

  await submitPage(/http\S+unsubscribe\S+/.exec(mails[0].text)[0], {});
  expect(await ok(world.member.get('/me/notification-prefs'))).toMatchObject({
    emailDigest: false,
    emailFallback: true,
  });
});

test('a day before, the confirmed are reminded once, and an unread pin leads and is mailed', async () => {
  const world = await startMailWorld();
  await setPrefs(world.member, { newEvents: false });
  const event = await world.publish();
  const [aware, unaware, unwilling] = await world.people(3);
  await Promise.all(
    [aware, unaware, unwilling].map((one) => ok(register(one, event)))
  );
  await setPrefs(unwilling, { reminders: false });
  await world.edit(event, { venue: 'Sala 1' });
  await world.confirm(aware);
  const reminders = () =>
    Promise.all(
      [aware, unaware, unwilling, world.member].map(async (one) =>
        (await world.inbox(one))
          .filter(({ type }) => type === 'event_reminder')
          .map(({ body }) => body)
      )
    );
  await world.mailsAfter((EVENT_START - START - DAY) / MINUTE - 1);
  expect((await reminders()).flat()).toEqual([]);
  expect(await world.mailsAfter(1)).toMatchObject([
    { to: unaware.email, subject: expect.stringMatching(/^Lembrete/) },
  ]);
  expect(await world.mailsAfter(60)).toEqual([]);
  const place =
    '10/05/2027, 09:00 às 17:00 (horário de Brasília)\nSala 1, Brasília/DF';
  expect(await reminders()).toEqual([
    [place],
    [`Local: Plenário 2 → Sala 1\n${place}`],
    [],
    [],
  ]);

  await world.edit(event, eventAt(EVENT_START + DAY));
  expect((await reminders()).flat()).toEqual([]);
  await world.mailsAfter(24 * 60);
  expect((await reminders())[0]).toEqual([
    expect.stringContaining('11/05/2027, 09:00'),
  ]);
});
