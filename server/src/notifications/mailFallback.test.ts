import { expect, onTestFinished, test } from 'vitest';

import {
  items,
  MINUTE,
  ok,
  PROFILE,
  register,
  setPrefs,
  signInThroughPage,
} from '../../test/client';
import { until } from '../../test/device';
import { startSmtp } from '../../test/smtp';
import { startWorld } from '../../test/world';

async function travellerWorld() {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  const world = await startWorld({ env: { SMTP_URL: smtp.url } });
  const event = await world.publish();
  await ok(register(world.member, event));
  return Object.assign(world, {
    smtp,
    event,
    change: (fields) => world.edit(event, fields),
    async mailsAfter(minutes) {
      world.advance(minutes * MINUTE);
      await world.runDue();
      return smtp.mails.splice(0);
    },
    emailed: async () =>
      (await items(world.staff, `/staff/events/${event.id}/notices`))[0]
        .emailed,
  });
}

test('one mail, ten minutes after the first move, with the merged text', async () => {
  const world = await travellerWorld();
  await world.people(1);
  await world.change({ venue: 'Sala 1' });
  expect(await world.mailsAfter(6)).toEqual([]);
  await world.change({ venue: 'Sala <b>2</b>' });
  await world.restart();
  expect(await world.mailsAfter(3)).toEqual([]);
  expect(await world.mailsAfter(1)).toMatchObject([
    {
      to: world.member.email,
      subject: 'Evento alterado: Fórum das Assembleias',
      text: expect.stringContaining('Local: Plenário 2 → Sala <b>2</b>'),
      html: false,
    },
  ]);
  expect(await world.emailed()).toBe(1);
  await world.change({ description: 'Nova' });
  expect(await world.mailsAfter(60)).toEqual([]);
});

test('a cancellation is e-mailed, on the wait of the move before it', async () => {
  const world = await travellerWorld();
  await world.change({ venue: 'Sala 1' });
  world.advance(5 * MINUTE);
  await world.change({ status: 'cancelled' });
  expect(await world.mailsAfter(5)).toMatchObject([
    { subject: expect.stringContaining('cancelado') },
  ]);
  expect(await world.mailsAfter(60)).toEqual([]);
});

test('a change that was e-mailed and then undone is e-mailed again', async () => {
  const world = await travellerWorld();
  await world.change({ venue: 'Sala 1' });
  expect(await world.mailsAfter(10)).toHaveLength(1);
  await world.change({ venue: 'Plenário 2' });
  expect(await world.mailsAfter(10)).toMatchObject([
    { text: expect.stringContaining('voltou a ser Plenário 2') },
  ]);
});

test('so is one undone while its mail was on the way', async () => {
  const world = await travellerWorld();
  let release;
  world.smtp.gate = new Promise((resolve) => (release = resolve));
  await world.change({ venue: 'Sala 1' });
  const sending = world.mailsAfter(10);
  await until(() => expect(world.smtp.attempts).toBe(1));
  await world.change({ venue: 'Plenário 2' });
  release();
  const mails = [...(await sending), ...(await world.mailsAfter(10))];
  expect(mails.map(({ text }) => text.includes('voltou a ser'))).toEqual([
    false,
    true,
  ]);
});

test.each([
  ['a device confirmed it', async (world) => (await world.connect()).leave()],
  [
    'it was read',
    (world) => world.member.post('/notifications/read', { through: '999' }),
  ],
  ['it was undone unseen', (world) => world.change({ venue: 'Plenário 2' })],
  [
    'the fallback is off',
    (world) => setPrefs(world.member, { emailFallback: false }),
  ],
  [
    'updates are off',
    (world) => setPrefs(world.member, { eventUpdates: false }),
  ],
  [
    'the event is muted',
    (world) => world.member.put(`/events/${world.event.id}/mute`),
  ],
])('no mail when %s', async (_why, act) => {
  const world = await travellerWorld();
  await world.change({ venue: 'Sala 1' });
  await act(world);
  await world.settle();
  expect(await world.mailsAfter(60)).toEqual([]);
});

test('a push that was sent but not confirmed is still e-mailed, to confirmed addresses only', async () => {
  const world = await travellerWorld();
  const unconfirmed = await signInThroughPage(
    world.url,
    'nova@example.org',
    'sign-up'
  );
  await ok(unconfirmed.put('/me', PROFILE));
  await ok(register(unconfirmed, world.event));
  await world.mailsAfter(0);
  await world.connect(world.member, { acks: false });
  await world.change({ venue: 'Sala 1' });
  expect(await world.mailsAfter(10)).toMatchObject([
    { to: world.member.email },
  ]);
});

test('a refused mail is retried, and counted only once accepted', async () => {
  const world = await travellerWorld();
  world.smtp.refusing = true;
  await world.change({ venue: 'Sala 1' });
  await world.mailsAfter(10);
  await world.mailsAfter(1);
  expect([world.smtp.attempts, await world.emailed()]).toEqual([2, 0]);
  world.smtp.refusing = false;
  expect(await world.mailsAfter(1)).toHaveLength(1);
  expect(await world.emailed()).toBe(1);
});
