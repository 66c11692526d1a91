import { expect, test } from 'vitest';

import {
  addStay,
  DAY,
  eventAt,
  HOUR,
  items,
  ok,
  readAll,
  register,
  reserve,
  setPrefs,
} from '../../test/client';
import { EVENT_START, startMailWorld, startWorld } from '../../test/world';

async function travellerWorld(fields?, start = startWorld) {
  const world = await start();
  await setPrefs(world.member, { newEvents: false });
  const event = await world.publish(fields);
  const registration = await ok(register(world.member, event));
  const [outsider] = await world.people(1);
  return Object.assign(world, {
    event,
    registration,
    outsider,
    change: (changes) => world.edit(event, changes),
  });
}

const LAST_YEAR = eventAt(EVENT_START - 365 * DAY);

test('a move is pinned first for a traveller, until read by id, and is quiet for the rest', async () => {
  const world = await travellerWorld();
  const phones = [await world.connect(), await world.connect(world.outsider)];
  await world.change({ venue: 'Sala 1' });
  const [[mine], [theirs]] = await Promise.all(
    phones.map(({ flush }) => flush())
  );
  expect([mine.pinned, mine.sound, mine.passive]).toEqual([
    true,
    true,
    undefined,
  ]);
  expect([theirs.pinned, theirs.sound, theirs.passive]).toEqual([
    undefined,
    false,
    true,
  ]);

  await ok(world.member.post('/notifications/test'));
  await ok(world.member.post('/notifications/test'));
  await ok(world.member.get(`/events/${world.event.id}`));
  expect(await readAll(world.member)).toEqual({ unreadCount: 1 });
  const first = await ok(world.member.get('/notifications?limit=2'));
  expect(first.items).toMatchObject([mine, { type: 'test' }]);
  expect(
    await items(world.member, `/notifications?cursor=${first.nextCursor}`)
  ).toMatchObject([{ type: 'test' }]);
  await world.confirm();
  expect((await world.inbox()).at(-1)).toMatchObject({
    id: mine.id,
    readAt: expect.any(String),
  });
});

test('a pin lasts until the event ends, even past 90 days, or until the member leaves', async () => {
  const world = await travellerWorld(eventAt(EVENT_START + 120 * DAY));
  const leaving = await ok(register(world.outsider, world.event));
  await world.change({ venue: 'Sala 1' });
  await ok(world.outsider.delete(`/registrations/${leaving.id}`));
  expect((await world.inbox(world.outsider))[0].pinned).toBeUndefined();
  for (const [days, pinned] of [
    [60, true],
    [60, true],
    [8, undefined],
  ]) {
    world.advance(days * DAY);
    await ok(world.member.get('/me'));
    await world.runDue();
    expect((await world.inbox())[0]?.pinned).toBe(pinned);
  }
});

test.each([
  [{ venue: 'Sala 1' }, 'Novo local'],
  [{ startAt: '2027-05-10T14:00:00-03:00' }, 'Novo horário'],
  [eventAt(EVENT_START + DAY), 'Nova data'],
  [eventAt(EVENT_START + DAY, { city: 'Gama' }), 'Nova data e local'],
  [{ venue: 'PLENARIO  2.' }, 'Evento alterado'],
])('%j is headed "%s"', async (fields, headline) => {
  const world = await travellerWorld();
  await world.change(fields);
  await world.change({ title: 'Fórum: 2ª edição' });
  const [{ title, body, pinned = false }] = await world.inbox();
  expect([title, pinned]).toEqual([
    `${headline}: Fórum: 2ª edição`,
    headline !== 'Evento alterado',
  ]);
  expect(body.startsWith('Cidade: ')).toBe(fields.city === 'Gama');
});

test("a state on another time gets its capital's too", async () => {
  const world = await travellerWorld();
  await world.change({ city: 'Manaus', state: 'AM' });
  expect((await world.inbox())[0].body).toContain(
    'Início: 09:00 em Brasília, 08:00 em Manaus'
  );
  await world.confirm();
  await world.change({ startAt: '2027-05-10T00:30:00-03:00' });
  await world.change({ capacity: 50 });
  expect((await world.inbox())[0].body).toContain(
    '→ 00:30 (00:30 em Brasília, 23:30 da véspera em Manaus)'
  );
});

test('nothing that staff wrote is lost to a merge, an undo or a cancellation', async () => {
  const world = await travellerWorld();
  await world.change({ venue: 'Sala 1', message: 'Obra.' });
  await world.change({ venue: 'Plenário 2', message: 'Obra adiada.' });
  expect(await world.inbox()).toMatchObject([
    {
      body: 'Local: voltou a ser Plenário 2; desconsidere Sala 1\nMensagem da associação: Obra.\nMensagem da associação: Obra adiada.',
    },
  ]);
  await world.tell(world.event, 'Traga o crachá.');
  const phone = await world.connect();
  await world.change({ status: 'cancelled', message: 'Greve.' });
  const inbox = await world.inbox();
  expect(inbox).toEqual((await phone.flush()).slice(-1));
  expect(inbox[0].body.split('\n').slice(3)).toEqual([
    'Mensagem da associação: Greve.',
    'Mensagem anterior: Obra.',
    'Mensagem anterior: Obra adiada.',
    'Mensagem anterior: Traga o crachá.',
  ]);
  expect((await world.inbox(world.outsider))[0].body).not.toContain('crachá');
});

test('a message that no notice would carry is refused, as is one too long', async () => {
  const world = await travellerWorld();
  const draft = await world.publish({ status: 'draft' });
  await expect(world.change({ message: 'Só isto.' })).rejects.toThrow(
    'Enviar aviso aos inscritos'
  );
  await expect(
    world.edit(draft, { venue: 'Sala 1', message: 'Olá' })
  ).rejects.toThrow('não gera um aviso');
  await expect(world.tell(draft, 'Olá')).rejects.toThrow('409');
  await expect(world.tell(world.event, 'x'.repeat(501))).rejects.toThrow(
    '500 caracteres'
  );
});

test('a message goes to travellers only, and the history keeps it for them and staff', async () => {
  const world = await travellerWorld();
  const { event, member, outsider, staff } = world;
  await world.change({ venue: 'Sala 1' });
  const body = 'O painel das 14h começa às 15h30';
  await world.tell(event, body);
  expect((await world.inbox())[0]).toMatchObject({
    type: 'event_message',
    body,
    pinned: true,
    sound: true,
  });
  expect(await world.inbox(outsider)).toMatchObject([
    { type: 'event_updated' },
  ]);

  for (let step = 0; step < 2; step++) {
    world.advance(60 * DAY);
    await Promise.all(
      [member, outsider, staff].map((one) => ok(one.get('/me')))
    );
    await world.runDue();
  }
  const history = async (who) =>
    (await items(who, `/events/${event.id}/history`)).map(
      ({ type, author }) => [type, author]
    );
  expect(await history(outsider)).toEqual([['event_updated', undefined]]);
  expect(await history(member)).toEqual([
    ['event_message', undefined],
    ['event_updated', undefined],
  ]);
  expect(await history(staff)).toEqual([
    ['event_message', 'Equipe'],
    ['event_updated', 'Equipe'],
  ]);
});

test('a refusal gives its reason, and stays in Meus, as does a cancelled event', async () => {
  const world = await travellerWorld({ requiresApproval: true });
  const { member, staff } = world;
  const booked = await ok(
    reserve(member, (await addStay(staff)).room, '2027-05-10', '2027-05-11')
  );
  await ok(
    staff.post(`/staff/registrations/${world.registration.id}/decline`, {
      message: 'Só líderes.',
    })
  );
  await ok(
    staff.post(`/staff/reservations/${booked.id}/decline`, {
      message: 'Hotel fechado.',
    })
  );
  expect(
    (await world.inbox()).map(({ body }) => body.split(': ').at(-1))
  ).toEqual(['Hotel fechado.', 'Só líderes.']);

  const [kept, left] = [
    await world.publish(eventAt(EVENT_START + DAY)),
    await world.publish(),
  ];
  await ok(register(member, kept));
  await ok(
    member.delete(`/registrations/${(await ok(register(member, left))).id}`)
  );
  await Promise.all(
    [kept, left].map((event) => world.edit(event, { status: 'cancelled' }))
  );
  expect(await items(member, '/events?filter=mine')).toMatchObject([
    { myRegistration: { status: 'declined' } },
    { id: kept.id, status: 'cancelled' },
  ]);
});

test('a traveller who muted gets no push, row or mail, and can still confirm', async () => {
  const world = await travellerWorld({}, startMailWorld);
  await ok(world.member.put(`/events/${world.event.id}/mute`));
  const phone = await world.connect();
  await world.change({ venue: 'Sala 1' });
  await world.change({ capacity: 50 });
  expect(await ok(world.member.get('/notifications'))).toMatchObject({
    items: [],
    unreadCount: 0,
    withheld: [
      { pinned: true, body: 'Local: Plenário 2 → Sala 1\nVagas: 100 → 50' },
    ],
  });
  expect([await world.mailsAfter(180), await phone.flush()]).toEqual([[], []]);
  expect((await world.participants(world.event)).items).toMatchObject([
    { reach: 'unreached', reason: 'noticesOff' },
  ]);
  await world.confirm();
  expect((await world.participants(world.event)).items).toMatchObject([
    { reach: 'aware' },
  ]);
});

test.each([
  [23, 'pending'],
  [24, 'cancelled'],
])(
  'a start typed in last year and mended after %i hours leaves a request %s',
  async (hours, status) => {
    const world = await travellerWorld({ requiresApproval: true });
    await world.change(LAST_YEAR);
    world.advance(hours * HOUR);
    await world.runDue();
    await world.change(eventAt(EVENT_START));
    expect(
      (await ok(world.member.get(`/events/${world.event.id}`))).myRegistration
        .status
    ).toBe(status);
    expect(JSON.stringify(await world.inbox()).includes('expirada')).toBe(
      status === 'cancelled'
    );
  }
);

test('a move made while the date is mistyped is still told', async () => {
  const world = await travellerWorld();
  await world.change(LAST_YEAR);
  await world.change({ venue: 'Sala 1' });
  await world.change(eventAt(EVENT_START, { venue: 'Sala 1' }));
  expect(await world.inbox()).toMatchObject([
    { body: 'Local: Plenário 2 → Sala 1', pinned: true },
  ]);
});

test('an event first saved in the past is announced as new once corrected', async () => {
  const world = await startWorld();
  await world.edit(await world.publish(LAST_YEAR), eventAt(EVENT_START));
  expect(await world.inbox()).toMatchObject([{ type: 'event_created' }]);
});

test('a finished event cannot be cancelled, and keeps its attendance', async () => {
  const world = await travellerWorld();
  world.advance(8 * DAY);
  await expect(world.change({ status: 'cancelled' })).rejects.toThrow(
    'já terminou'
  );
  expect((await world.participants(world.event)).counts.confirmed).toBe(1);
});
