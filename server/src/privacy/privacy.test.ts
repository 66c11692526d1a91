import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import {
  addStay,
  DAY,
  eventAt,
  HOUR,
  items,
  linkIn,
  ok,
  PROFILE,
  register,
  reserve,
  setPrefs,
  signInThroughPage,
} from '../../test/client';
import { filesIn } from '../../test/installation';
import { upload } from '../../test/photos';
import { START, startWorld } from '../../test/world';

import { PERSONAL_DATA } from './personalData';

const FIELDS = [
  'name',
  'office',
  'notes',
  'pickup',
  'press',
  'title',
  'place',
  'memo',
  'subject',
  'message',
  'reply',
];
const PLANTED = Object.fromEntries(
  FIELDS.map((field) => [field, `jabuticaba-${field}`])
);
const EMAIL = 'jabuticaba@example.org';
const TRACES = /jabuticaba|999123456/i;

/** A member with a phrase in every private field, a past and a future. */
async function plantedWorld() {
  const world = await startWorld();
  const { staff } = world;
  const member = await signInThroughPage(world.url, EMAIL, 'sign-up');
  const photo = await ok(upload(member));
  await ok(
    member.put('/me', {
      ...PROFILE,
      name: PLANTED.name,
      office: PLANTED.office,
      photoFileId: photo.id,
    })
  );
  await setPrefs(member, { pushToken: 'device-token' });
  const [past, future] = [
    await world.publish(eventAt(START + HOUR)),
    await world.publish({ capacity: 1 }),
  ];
  const { room } = await addStay(staff);
  for (const [event, checkIn, checkOut] of [
    [past, '2027-05-03', '2027-05-04'],
    [future, '2027-05-10', '2027-05-11'],
  ]) {
    await ok(register(member, event));
    const services = [
      {
        type: 'transport',
        pickupPlace: PLANTED.pickup,
        pickupAt: event.startAt,
      },
      { type: 'press', details: PLANTED.press },
    ];
    const booked = await ok(
      reserve(
        member,
        room,
        checkIn,
        checkOut,
        { notes: PLANTED.notes, services },
        { 'idempotency-key': checkIn }
      )
    );
    await ok(staff.post(`/staff/reservations/${booked.id}/approve`));
  }
  await ok(member.put(`/events/${past.id}/mute`));
  await (await world.connect(member)).leave();
  await ok(
    member.post('/appointments', {
      ...eventAt(START),
      title: PLANTED.title,
      place: PLANTED.place,
      notes: PLANTED.memo,
    })
  );
  const ticket = await ok(
    member.post('/tickets', {
      subject: PLANTED.subject,
      message: PLANTED.message,
    })
  );
  await ok(
    staff.post(`/staff/tickets/${ticket.id}/reply`, { reply: PLANTED.reply })
  );
  return { ...world, member, past, future, room };
}

const tablesOf = (world) =>
  world.server.service.read().db.introspection.getTables();

/** Every byte that the service keeps: its files, and its rows on either engine. */
async function everythingStored(world, { withMail }) {
  const mail = join(world.settings.DATA_DIR, 'mail');
  const files = filesIn(world.settings.DATA_DIR).filter(
    (path) => withMail || !path.startsWith(mail)
  );
  const rows = await Promise.all(
    (await tablesOf(world)).map(({ name }) => world.rows(name))
  );
  return [
    ...files.map((path) => readFileSync(path, 'latin1')),
    ...rows.flat().flatMap(Object.values),
  ].join('\n');
}

test('every table that refers to a user declares its export and erasure', async () => {
  const declared = PERSONAL_DATA.flatMap(({ tables }) => tables);
  const personal = (await tablesOf(await startWorld()))
    .filter(({ columns }) =>
      columns.some(({ name }) =>
        /(user|member|author|owner|session|reservation)Id$/i.test(name)
      )
    )
    .map(({ name }) => name);
  expect([...personal, 'users'].sort()).toEqual(declared.sort());
});

test('what a member wrote is in the export, and nowhere in storage or the log', async () => {
  const world = await plantedWorld();
  const exported = await ok(world.member.get('/export'));
  const text = JSON.stringify(exported);
  for (const phrase of [...Object.values(PLANTED), EMAIL, '+5568999123456']) {
    expect(text).toContain(phrase);
  }
  expect(exported).toMatchObject({
    profile: {
      consentAt: expect.any(String),
      consentVersion: expect.any(String),
    },
    notificationPrefs: { newEvents: true, mutedEventIds: [world.past.id] },
    photos: [{ jpegBase64: expect.stringMatching(/^\/9j/) }],
    registrations: { length: 2 },
    notices: { length: 5 },
  });
  expect(text).not.toMatch(/argon2|token/i);

  await ok(world.member.post('/auth/password-reset'));
  const link = linkIn((await world.mails())[0]);
  await fetch(link);
  const kept = `${await everythingStored(world, { withMail: false })}${world.logs}`;
  expect(kept).not.toMatch(TRACES);
  expect(kept).not.toContain(world.member.token);
  expect(kept).not.toContain(link.split('=')[1]);
});

test('deletion frees the future, keeps an anonymous past and leaves no trace', async () => {
  const world = await plantedWorld();
  const { member, staff } = world;
  const { id: subject } = await ok(member.get('/me'));
  const { id: userId, emailHash } = (await world.rows('users')).find(
    (user) => user.subject === subject
  );
  world.advance(2 * DAY);
  await world.runDue();
  await ok(member.post('/auth/password-reset', { email: EMAIL }));
  await world.runDue();
  const device = await world.connect(member);
  await ok(member.delete('/account'));

  expect([await device.closed, (await member.get('/me')).status]).toEqual([
    4401, 401,
  ]);
  expect(
    (await items(staff, '/events')).map(
      ({ registeredCount }) => registeredCount
    )
  ).toEqual([0, 1]);
  expect(
    (await reserve(staff, world.room, '2027-05-10', '2027-05-11')).status
  ).toBe(201);
  expect(
    (await world.rows('reservations'))
      .filter((row) => !row.userId && !row.notes)
      .map(({ status }) => status)
      .sort()
  ).toEqual(['cancelled', 'completed']);
  expect(
    (await world.rows('serviceRequests')).map(({ request }) => request)
  ).toEqual(Array(4).fill(null));
  expect(await items(staff, '/staff/queue?status=confirmed')).toMatchObject([
    { member: null },
    { member: null },
  ]);
  for (const { name } of await tablesOf(world)) {
    expect(
      (await world.rows(name)).filter((row) => row.userId === userId),
      name
    ).toEqual([]);
  }
  const stored = await everythingStored(world, { withMail: true });
  expect([
    TRACES.test(stored),
    stored.includes(subject),
    stored.includes(emailHash),
  ]).toEqual([false, false, false]);

  const again = await signInThroughPage(world.url, EMAIL, 'sign-up');
  expect(await ok(again.get('/me'))).toMatchObject({
    name: '',
    consentAt: null,
  });
  await ok(again.delete('/account'));
});

test('the privacy notice is public and names the controller and the officer', async () => {
  const env = {
    CONTROLLER_NAME: 'União <Legislativa>',
    DPO_NAME: 'Ana Lima',
    DPO_EMAIL: 'dpo@example.org',
  };
  const page = await ok((await startWorld({ env })).stranger.get('/privacy'));
  expect(page).toContain('União &lt;Legislativa>');
  expect(page).toContain('Ana Lima, dpo@example.org');
});
