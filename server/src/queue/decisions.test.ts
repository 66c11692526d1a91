import { expect, test } from 'vitest';

import {
  addStay,
  DAY,
  items,
  linkIn,
  ok,
  register,
  reserve,
  submitPage,
} from '../../test/client';
import { startMailWorld, startWorld } from '../../test/world';

const decide = ({ staff }, kind, { id }, decision, message?) =>
  staff.post(`/staff/${kind}/${id}/${decision}`, { message });
const queue = ({ staff }, query) => items(staff, `/staff/queue?${query}`);
const transportOn = (day) => ({
  type: 'transport',
  pickupPlace: 'Aeroporto',
  pickupAt: `2027-05-${day}T12:00:00Z`,
});

async function approvedStay(world, room, from, to, pickupDay) {
  world.advance(1000);
  const booked = await ok(
    reserve(world.member, room, `2027-05-${from}`, `2027-05-${to}`, {
      services: [
        transportOn(pickupDay),
        { type: 'press', details: 'Entrevista no saguão' },
      ],
    })
  );
  await ok(decide(world, 'reservations', booked, 'approve'));
  await ok(decide(world, 'service-requests', booked.services[0], 'approve'));
  return booked;
}

async function onePerPage({ staff }, query) {
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(
      staff.get(`/staff/queue?${query}&limit=1${cursor && `&cursor=${cursor}`}`)
    );
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return ids;
}

test('a withdrawn registration frees its seat, and is pinned and mailed', async () => {
  const world = await startMailWorld();
  const event = await world.publish({ capacity: 1 });
  const registration = await ok(register(world.member, event));
  const withdraw = () =>
    decide(world, 'registrations', registration, 'cancel', 'Foi engano.');
  expect(await ok(withdraw())).toMatchObject({ status: 'cancelled' });
  expect((await withdraw()).status).toBe(409);
  expect((await world.inbox())[0]).toMatchObject({
    pinned: true,
    body: expect.stringContaining('Foi engano.'),
  });
  const [mail] = await world.mailsAfter(10);
  expect(mail.subject).toBe('Inscrição cancelada: Fórum das Assembleias');
  await submitPage(linkIn(mail.text), {});
  expect((await world.inbox())[0].readAt).toBeDefined();

  const again = await ok(register(world.member, event));
  expect(again.status).toBe('pending');
  expect((await decide(world, 'registrations', again, 'cancel')).status).toBe(
    409
  );
  const [other] = await world.people(1);
  expect(await ok(register(other, event))).toMatchObject({
    status: 'confirmed',
  });
  expect((await world.participants(event)).items).toMatchObject([
    { reach: null },
    { reach: null },
  ]);
});

test('a withdrawn reservation frees its room, and its services end with it', async () => {
  const world = await startMailWorld();
  const { room } = await addStay(world.staff);
  const booked = await approvedStay(world, room, 10, 12, 10);
  expect(
    await ok(decide(world, 'reservations', booked, 'cancel', 'O hotel lotou.'))
  ).toMatchObject({
    status: 'cancelled',
    services: [
      { status: 'approved', ended: true },
      { status: 'declined', ended: true },
    ],
  });
  for (const status of ['pending', 'confirmed', 'declined']) {
    expect(await queue(world, `status=${status}`)).toEqual([]);
  }
  expect(await queue(world, 'status=cancelled')).toMatchObject([
    { serviceRequests: [{ ended: true }, { ended: true }] },
  ]);
  expect(await world.mailsAfter(10)).toMatchObject([
    {
      subject: 'Reserva cancelada pela associação',
      text: expect.stringContaining('O hotel lotou.'),
    },
  ]);
  await ok(reserve(world.staff, room, '2027-05-10', '2027-05-12'));
});

test('approved stays list by check-in, and transports by pickup until they are over', async () => {
  const world = await startWorld();
  const { room } = await addStay(world.staff, { totalRooms: 5 });
  const a = await approvedStay(world, room, 12, 20, 20);
  const b = await approvedStay(world, room, 10, 11, 12);
  const c = await approvedStay(world, room, 15, 16, 15);
  const stays = () => onePerPage(world, 'status=confirmed&kind=reservations');
  const transports = () => onePerPage(world, 'status=confirmed&kind=transport');
  const transportOf = ({ services }) => services[0].id;
  expect(await stays()).toEqual([b.id, a.id, c.id]);
  expect(await queue(world, 'kind=press')).toHaveLength(3);
  expect(await queue(world, 'kind=registrations')).toEqual([]);
  expect(await ok(world.staff.get('/staff/summary'))).toEqual({
    waitingRequests: 3,
    openTickets: 0,
    staffAccounts: 1,
  });

  world.advance(9 * DAY);
  await world.runDue();
  expect(await stays()).toEqual([a.id, c.id, b.id]);
  expect(await transports()).toEqual([b, c, a].map(transportOf));
  world.advance(DAY);
  expect(await transports()).toEqual([c, a].map(transportOf));
});

test('turning approval off confirms those waiting in order, but nobody who was declined', async () => {
  const world = await startWorld();
  const event = await world.publish({ requiresApproval: true, capacity: 2 });
  await ok(
    decide(
      world,
      'registrations',
      await ok(register(world.member, event)),
      'decline'
    )
  );
  const people = [world.member, ...(await world.people(3))];
  for (const person of people) {
    world.advance(1000);
    await ok(register(person, event));
  }
  expect(await world.edit(event, { requiresApproval: false })).toMatchObject({
    registeredCount: 2,
  });
  const statuses = await Promise.all(
    people.map(
      async (person) =>
        (await ok(person.get(`/events/${event.id}`))).myRegistration.status
    )
  );
  expect(statuses).toEqual(['pending', 'confirmed', 'confirmed', 'pending']);
  expect((await world.inbox(people[1]))[0].title).toMatch(
    /^Inscrição confirmada/
  );
  expect((await queue(world, '')).map(({ details }) => details[2])).toEqual([
    expect.stringContaining('recusada'),
    undefined,
  ]);
});

test('a card shows the role only of those who consented to that', async () => {
  const world = await startWorld();
  const event = await world.publish({ requiresApproval: true });
  const [earlier] = await world.people(1, {
    columns: { consentVersion: '2026-01-01' },
  });
  await ok(register(earlier, event));
  world.advance(1000);
  await ok(register(world.member, event));
  expect((await queue(world, '')).map(({ member }) => member.role)).toEqual([
    null,
    'representative',
  ]);
});
