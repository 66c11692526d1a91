import { routes } from '@agenda/contract';
import { expect, test } from 'vitest';

import { ok, register } from '../../test/client';
import { startWorld } from '../../test/world';

const TABLE = Object.values(routes).flatMap(Object.values);

/** What a browser opens; every other route is the API's. */
const PAGES =
  /^\/(privacy|aware|unsubscribe|auth\/(sign-in|sign-up|forgot|password|confirm))$/;

test('the server has a handler for each entry of the table, and for nothing else', async () => {
  const world = await startWorld();
  const served = world.routes
    .filter(({ method, url }) => method !== 'HEAD' && !PAGES.test(url))
    .map(({ method, url, config }) => `${method} ${url} ${config?.access}`);
  expect(served.sort()).toEqual(
    TABLE.map(
      ({ method, path, access }) => `${method} ${path} ${access}`
    ).sort()
  );
});

const withSecrets = (value) => {
  if (Array.isArray(value)) {
    return value.map(withSecrets);
  }
  return value?.constructor === Object
    ? {
        ...Object.fromEntries(
          Object.entries(value).map(([key, part]) => [key, withSecrets(part)])
        ),
        passwordHash: 'secret',
      }
    : value;
};

/** Every handler's result gets one field more, at every depth. */
const startCarelessWorld = () =>
  startWorld({
    exactAnswers: false,
    prepare: (api) =>
      api.addHook('onRoute', (route) => {
        const { handler } = route;
        route.handler = async (...call) => withSecrets(await handler(...call));
      }),
  });

test('a field that the schema lacks does not leave the server', async () => {
  const world = await startCarelessWorld();
  const { member, staff } = world;
  const event = await world.publish({ requiresApproval: true });
  const registration = await ok(register(member, event));
  await world.edit(event, { venue: 'Auditório' });
  const stay = await ok(
    staff.post('/staff/stays', {
      name: 'Hotel',
      city: 'Rio Branco',
      address: 'Rua 1',
      nightlyPrice: '100',
    })
  );
  const room = await ok(
    staff.post(`/staff/stays/${stay.id}/room-types`, {
      label: 'Duplo',
      maxGuests: 2,
      totalRooms: 1,
    })
  );
  const reservation = await ok(
    member.post('/reservations', {
      roomTypeId: room.id,
      checkIn: '2027-05-10',
      checkOut: '2027-05-11',
      guests: 1,
    })
  );
  const answers = {
    registration,
    reservation,
    profile: await ok(member.get('/me')),
    event: await ok(member.get(`/events/${event.id}`)),
    inbox: await ok(member.get('/notifications')),
    queue: await ok(staff.get('/staff/queue')),
    deactivated: await ok(staff.send('DELETE', `/staff/stays/${stay.id}`)),
  };
  expect(JSON.stringify(answers)).not.toContain('secret');
  expect(answers.event.myRegistration).toEqual({
    id: registration.id,
    status: 'pending',
  });
  expect(answers.inbox.items[0].changes[0].to).toBe('Auditório');
  expect(answers.queue.items[0].member.name).toBe('Joana Ribeiro');
  expect(answers.deactivated.roomTypes).toHaveLength(1);
  // The export is open-ended, which shows that the field was there to drop.
  expect((await ok(member.get('/export'))).passwordHash).toBe('secret');
});

test('the event lists, which are built ahead, hold only their fields too', async () => {
  const world = await startWorld();
  await ok(register(world.staff, await world.publish()));
  for (const { path, response } of [
    routes.events.list,
    routes.events.listForStaff,
  ]) {
    const page = await ok(world.staff.get(path));
    expect(page.items).toHaveLength(1);
    expect(page).toEqual(response.parse(page));
  }
});
