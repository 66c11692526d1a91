import { expect, test } from 'vitest';

import { DAY, eventAt, items, ok, register, setPrefs } from '../../test/client';
import { EVENT_START, startWorld } from '../../test/world';

const types = (notices) => notices.map(({ type }) => type);

test('first publication shows the current date and place, however long it was a draft', async () => {
  const world = await startWorld();
  const device = await world.connect();
  const draft = await world.publish({ status: 'draft' });
  await world.edit(draft, { venue: 'Auditório' });
  expect(await device.flush()).toEqual([]);
  await world.edit(draft, { status: 'open' });
  expect(await device.flush()).toEqual([
    {
      id: expect.any(String),
      type: 'event_created',
      title: 'Novo evento: Fórum das Assembleias',
      body: '10/05/2027, 09:00 às 17:00 (horário de Brasília)\nAuditório, Brasília/DF',
      important: true,
      sound: true,
      createdAt: '2027-05-03T15:00:00.000Z',
      eventId: draft.id,
    },
  ]);
});

test('a publication never shows a place that no longer holds', async () => {
  const world = await startWorld();
  await setPrefs(world.member, { eventUpdates: false });
  const event = await world.publish();
  await world.edit(event, { venue: 'Auditório' });
  expect(await world.inbox()).toMatchObject([
    { body: expect.stringContaining('Auditório') },
  ]);
  await world.edit(event, { status: 'cancelled' });
  expect(await world.inbox()).toEqual([]);
});

test.each([
  [
    { venue: 'Auditório Nereu Ramos' },
    'Local: Plenário 2 → Auditório Nereu Ramos',
    true,
  ],
  [
    { startAt: '2027-05-10T14:00:00-03:00' },
    'Início: 10/05/2027 09:00 → 14:00 (horário de Brasília)',
    true,
  ],
  [
    { endAt: '2027-05-11T12:00:00-03:00' },
    'Término: 10/05/2027 17:00 → 11/05/2027 12:00 (horário de Brasília)',
    true,
  ],
  [
    { city: 'Goiânia', state: 'GO' },
    'Cidade: Brasília → Goiânia\nUF: DF → GO',
    true,
  ],
  [{ latitude: -15.8, longitude: -47.9 }, 'Ponto no mapa atualizado', false],
  [{ status: 'open' }, 'Inscrições abertas', true],
  [{ description: 'Texto longo e novo' }, 'Descrição atualizada', false],
  [{ capacity: 2000 }, 'Vagas: 100 → 2.000', false],
  [{ title: 'Fórum' }, 'Título: Fórum das Assembleias → Fórum', false],
  [{ requiresApproval: true }, 'Inscrição agora exige aprovação', false],
])('the edit %j says what changed', async (fields, body, important) => {
  const world = await startWorld();
  const event = await world.publish({ status: 'closed' });
  await world.edit(event, fields);
  const [notice] = await world.inbox();
  expect(notice).toMatchObject({
    type: 'event_updated',
    body,
    important,
    // It is not this member's event.
    sound: fields.status === 'open',
  });
  expect(notice.changes.map(({ field }) => field)).toEqual(Object.keys(fields));
  expect(JSON.stringify(notice)).not.toContain('Texto longo');
});

test('an unchanged save, a repeat, a head count and a finished event send nothing', async () => {
  const world = await startWorld();
  const event = await world.publish();
  const save = () =>
    ok(
      world.staff.patch(`/staff/events/${event.id}`, {
        version: 1,
        venue: 'Sala 1',
      })
    );
  await save();
  const device = await world.connect();
  expect(device.notices).toHaveLength(2);

  await save();
  await world.edit(event, {
    venue: ' Sala 1 ',
    startAt: '2027-05-10T09:00:00-03:00',
  });
  await ok(register(world.member, event));
  world.advance(8 * DAY);
  await world.edit(event, { venue: 'Sala 2' });
  await world.publish();
  expect(await device.flush()).toHaveLength(2);
});

test('moving an event into or out of the past is still told', async () => {
  const world = await startWorld();
  const event = await world.publish();
  const device = await world.connect();
  await world.edit(event, eventAt(EVENT_START - 30 * DAY));
  await world.edit(event, eventAt(EVENT_START + DAY));
  expect(types(await device.flush())).toEqual([
    'event_created',
    'event_updated',
    'event_updated',
  ]);
});

test('neither the author nor a later account is notified', async () => {
  const world = await startWorld();
  const [colleague] = await world.people(1, { isStaff: true });
  await world.publish();
  const [newcomer] = await world.people(1);
  expect(await world.inbox(world.staff)).toEqual([]);
  expect(await world.inbox(newcomer)).toEqual([]);
  expect(await world.inbox(colleague)).toHaveLength(1);
});

test('a refused save stores no notice', async () => {
  const world = await startWorld();
  const event = await world.publish();
  await expect(
    world.edit(event, { venue: 'Sala 1', endAt: event.startAt })
  ).rejects.toThrow('400');
  expect(types(await world.inbox())).toEqual(['event_created']);
});

test('staff see the notice and its reach before saving, and its progress after', async () => {
  const world = await startWorld();
  const { staff, member } = world;
  const [reader, silent] = await world.people(3);
  await setPrefs(silent, { eventUpdates: false });
  expect(
    (await ok(staff.post('/staff/events/preview', eventAt(EVENT_START))))
      .recipients
  ).toBe(4);
  const event = await world.publish();
  const preview = (fields) =>
    ok(
      staff.post(`/staff/events/${event.id}/preview`, { version: 1, ...fields })
    );
  expect(await preview({ venue: event.venue })).toEqual({
    notice: null,
    recipients: 0,
  });
  const planned = await preview({ venue: 'Sala 1' });
  expect(planned.recipients).toBe(3);

  const devices = [
    await world.connect(),
    await world.connect(await world.secondDevice(member)),
  ];
  await world.edit(event, { venue: 'Sala 1' });
  await Promise.all(devices.map((device) => device.flush()));
  const [notice] = await world.inbox(reader);
  expect(notice).toMatchObject(planned.notice);
  await ok(reader.post('/notifications/read', { ids: [notice.id, notice.id] }));
  await world.settle();
  expect(await items(staff, `/staff/events/${event.id}/notices`)).toMatchObject(
    [
      { type: 'event_updated', addressed: 3, received: 2, read: 1, emailed: 0 },
      { type: 'event_created', addressed: 4, received: 1, read: 0, emailed: 0 },
    ]
  );
});

test('a phone that gets no update is told to look at its reworded publication', async () => {
  const world = await startWorld();
  const [follower] = await world.people(1);
  await setPrefs(world.member, { onlyMyEvents: true });
  const phones = [await world.connect(), await world.connect(follower)];
  const event = await world.publish();
  async function signalsAfter(fields) {
    await world.edit(event, fields);
    await world.settle();
    await Promise.all(phones.map(({ flush }) => flush()));
    return phones.map(({ count }) => count('inbox_changed'));
  }
  expect(await signalsAfter({ capacity: 50 })).toEqual([0, 0]);
  expect(await signalsAfter({ venue: 'Auditório' })).toEqual([1, 0]);
});
