import { expect, test } from 'vitest';

import {
  addStay,
  clientOf,
  DAY,
  eventAt,
  HOUR,
  items,
  MINUTE,
  ok,
  register,
  reserve,
  setPrefs,
  submitPage,
  UNCONFIRMED,
} from '../../../test/client';
import { until } from '../../../test/device';
import { startMailWorld } from '../../../test/world';

async function travellerWorld() {
  const world = await startMailWorld();
  const event = await world.publish();
  await ok(register(world.member, event));
  return Object.assign(world, {
    event,
    change: (fields) => world.edit(event, fields),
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
      subject: 'Novo local: Fórum das Assembleias',
      text: expect.stringContaining('Local: Plenário 2 → Sala <b>2</b>'),
      html: expect.stringContaining('Sala &lt;b>2&lt;/b>'),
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
  ['it was confirmed', (world) => world.confirm()],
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
])('no mail within the hour when %s', async (_why, act) => {
  const world = await travellerWorld();
  await world.change({ venue: 'Sala 1' });
  await act(world);
  await world.settle();
  expect(await world.mailsAfter(60)).toEqual([]);
});

test('a push that was sent but not confirmed is still e-mailed, to confirmed addresses only', async () => {
  const world = await travellerWorld();
  const [unconfirmed] = await world.people(1, UNCONFIRMED);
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

test('a warning that outlived its event is dropped when SMTP returns', async () => {
  const world = await travellerWorld();
  world.smtp.replyTo.connect = () => '421 4.3.2 Service not available';
  await world.change({ venue: 'Sala 1' });
  await ok(world.member.post('/auth/password-reset'));
  await world.mailsAfter(10);
  expect((await ok(world.stranger.get('/health'))).mail.size).toBe(2);
  world.smtp.replyTo = {};
  expect(await world.mailsAfter((53 * DAY) / MINUTE)).toEqual([]);
  expect(await world.rows('mailQueue')).toEqual([]);
});

test.each([0, 10])(
  'a member who leaves the event %i minutes after a move is not mailed, unless a room keeps them in it',
  async (minutes) => {
    const world = await travellerWorld();
    const { event, smtp } = world;
    const [guest] = await world.people(1);
    await ok(register(guest, event));
    const { room } = await addStay(world.staff);
    await ok(
      reserve(guest, room, '2027-05-10', '2027-05-11', { eventId: event.id })
    );
    smtp.refusing = true;
    await world.change({ venue: 'Sala 1' });
    await world.mailsAfter(minutes);
    for (const member of [world.member, guest]) {
      const { myRegistration } = await ok(member.get(`/events/${event.id}`));
      await ok(member.delete(`/registrations/${myRegistration.id}`));
    }
    smtp.refusing = false;
    expect(await world.mailsAfter(10)).toMatchObject([{ to: guest.email }]);
  }
);

test('one click turns off this kind of mail, and nothing else', async () => {
  const world = await travellerWorld();
  const prefs = () => ok(world.member.get('/me/notification-prefs'));
  const before = await prefs();
  await world.change({ venue: 'Sala 1' });
  const [{ headerLines }] = await world.mailsAfter(10);
  const header = (name) => headerLines.find(({ key }) => key === name).line;
  expect(header('list-unsubscribe-post')).toContain(
    'List-Unsubscribe=One-Click'
  );
  const [, link] = /<(.+)>/.exec(header('list-unsubscribe'));

  await ok(clientOf(link).get(''));
  expect((await submitPage(link.replace(/.{9}$/, ''), {})).status).toBe(400);
  expect(await prefs()).toEqual(before);
  const body = new FormData();
  body.set('List-Unsubscribe', 'One-Click');
  for (const form of [body, new URLSearchParams(body)]) {
    expect((await fetch(link, { method: 'POST', body: form })).status).toBe(
      200
    );
    expect(await prefs()).toEqual({ ...before, emailFallback: false });
  }
  await world.change({ venue: 'Sala 2' });
  await ok(world.member.post('/auth/password-reset'));
  expect(await world.mailsAfter(10)).toMatchObject([
    { subject: expect.stringContaining('senha') },
  ]);
});

test('with a device that has it, an unread pin is mailed once after two hours, and says why', async () => {
  const world = await travellerWorld();
  const idle = await world.connect();
  await world.change({ venue: 'Sala 1', message: 'Obra no plenário.' });
  await idle.leave();
  await world.change({ capacity: 50 });
  await world.settle();
  expect(await world.mailsAfter(119)).toEqual([]);
  const [{ text }, ...more] = await world.mailsAfter(1);
  for (const part of [
    'Local: Plenário 2 → Sala 1',
    'Mensagem da associação: Obra no plenário.',
    '10/05/2027, 09:00 às 17:00 (horário de Brasília)\nSala 1, Brasília/DF',
    `${world.url}/app/eventos/${world.event.id}`,
    'porque ainda não confirmou',
  ]) {
    expect(text).toContain(part);
  }
  expect([...more, ...(await world.mailsAfter(600))]).toEqual([]);
});

test.each([
  ['within 24 hours', 20],
  ['under way', -1],
])(
  'for an event %s, it is mailed after ten minutes all the same',
  async (_when, hours) => {
    const world = await travellerWorld();
    world.advance(Date.parse(world.event.startAt) - world.now() - hours * HOUR);
    const idle = await world.connect();
    await world.mailsAfter(0);
    await world.change(eventAt(world.now() + 30 * DAY));
    await world.change({ capacity: 50 });
    await idle.flush();
    expect(await world.mailsAfter(9)).toEqual([]);
    expect(await world.mailsAfter(1)).toMatchObject([
      { subject: 'Nova data: Fórum das Assembleias' },
    ]);
  }
);

test("the mail's page confirms on its button alone, and only what the mail said", async () => {
  const world = await travellerWorld();
  const pins = async () => (await world.inbox()).filter(({ pinned }) => pinned);
  const nextLink = async () =>
    /http\S+\/aware\S+/.exec((await world.mailsAfter(10))[0].text)[0];
  await world.change({ venue: 'Sala 1' });
  const first = await nextLink();
  expect((await ok(clientOf(first).get(''))).match(/<button/g)).toHaveLength(1);
  expect(await pins()).toHaveLength(1);
  expect(
    (await clientOf(first.replace('aware', 'unsubscribe')).post('')).status
  ).toBe(400);

  await world.change({ venue: 'Sala 2' });
  expect((await submitPage(first, {})).data).toContain('Há outro aviso');
  expect(await pins()).toHaveLength(1);
  const second = await nextLink();
  await world.change({ capacity: 50 });
  for (let tap = 0; tap < 2; tap++) {
    expect((await submitPage(second, {})).data).toContain('Obrigado');
  }
  expect(await pins()).toEqual([]);
});
