import { expect, test } from 'vitest';

import {
  addStay,
  HOUR,
  ok,
  PROFILE,
  register,
  reserve,
  setPrefs,
  UNCONFIRMED,
} from '../../test/client';
import { startMailWorld, startWorld } from '../../test/world';

async function seat(world, event, ...names) {
  const people = [];
  for (const name of names) {
    people.push((await world.people(1, { name }))[0]);
    await ok(register(people.at(-1), event));
  }
  return people;
}

test('the list is in Portuguese order, is searched by name, and follows every change', async () => {
  const world = await startWorld();
  const event = await world.publish();
  const names = async (query?) =>
    (await world.participants(event, query)).items.map(({ name }) => name);
  const [zelia] = await seat(
    world,
    event,
    'Zélia Sá',
    'Érica Sa',
    'bruno lima',
    'Álvaro Dias'
  );
  expect(await names()).toEqual([
    'Álvaro Dias',
    'bruno lima',
    'Érica Sa',
    'Zélia Sá',
  ]);
  expect(await names('?search=%20S%C3%81%20eri')).toEqual(['Érica Sa']);
  expect(
    await names(
      `?cursor=${(await world.participants(event, '?limit=3')).nextCursor}`
    )
  ).toEqual(['Zélia Sá']);

  await ok(zelia.put('/me', { ...PROFILE, name: 'Ana Zélia' }));
  expect((await names())[1]).toBe('Ana Zélia');
  await ok(
    reserve(
      world.member,
      (await addStay(world.staff)).room,
      '2027-05-10',
      '2027-05-11',
      { eventId: event.id }
    )
  );
  expect((await world.participants(event)).items.at(-1)).toMatchObject({
    attendance: 'lodging',
    reach: null,
    phone: '+5568999123456',
  });
  await ok(zelia.delete('/account'));
  await world.edit(event, { status: 'cancelled' });
  expect((await world.participants(event)).counts).toMatchObject({
    travellers: 4,
    told: 4,
    aware: 0,
  });
  await ok(world.member.delete('/account'));
  expect(await names()).toHaveLength(3);
});

test('someone who erases their account leaves the list of a cancelled event too', async () => {
  const world = await startWorld();
  const event = await world.publish();
  await ok(register(world.member, event));
  await world.edit(event, { status: 'cancelled' });
  expect((await world.participants(event)).items).toHaveLength(1);
  expect((await ok(world.member.get('/export'))).awareness).toEqual([
    { eventId: event.id, confirmed: false, phoned: false },
  ]);
  await ok(world.member.delete('/account'));
  expect((await world.participants(event)).items).toEqual([]);
});

test('a call counts until the next change, and the rest can be told again once an hour', async () => {
  const world = await startMailWorld();
  const event = await world.publish();
  const [ana, , caio, dora] = await seat(
    world,
    event,
    'Ana',
    'Bia',
    'Caio',
    'Dora'
  );
  await setPrefs(dora, { eventUpdates: false });
  await world.edit(event, { venue: 'Sala 1' });
  await seat(world, event, 'Eva');
  await world.confirm(ana);
  const { items, noticeId } = await world.participants(event);
  const post = (path, body?) =>
    world.staff.post(`/staff/events/${event.id}/${path}`, body);
  const call = { participantId: items[1].id, noticeId, phoned: true };
  await ok(post('phoned', call));
  await world.edit(event, { capacity: 50 });
  expect(await world.participants(event, '?filter=unaware')).toMatchObject({
    items: [{ name: 'Caio' }, { name: 'Dora' }],
    counts: { travellers: 5, told: 4, aware: 2 },
  });

  await ok(post('resend'));
  expect(await world.mailsAfter(0)).toMatchObject([
    { to: caio.email, text: expect.stringContaining('reenviou') },
  ]);
  expect((await world.inbox(caio))[1]).toMatchObject({
    title: expect.stringContaining('sem confirmação'),
    sound: true,
  });
  expect([(await post('resend')).status, await world.inbox(dora)]).toEqual([
    429,
    [],
  ]);
  world.advance(HOUR);
  await ok(post('resend'));

  await world.edit(event, { venue: 'Plenário 2' });
  expect((await post('phoned', call)).status).toBe(409);
  expect((await world.participants(event)).counts).toMatchObject({
    told: 5,
    aware: 0,
  });
});

test('staff see no phone or reach until the member accepts the notice that allows it', async () => {
  const world = await startWorld();
  const event = await world.publish();
  const [earlier] = await world.people(1, {
    columns: { consentVersion: '2027-01-06' },
  });
  await ok(register(earlier, event));
  await world.edit(event, { venue: 'Sala 1' });
  await world.confirm(earlier);
  const { newConsent } = await ok(earlier.put('/me', PROFILE));
  expect(newConsent.changes.join()).toContain('telefone');
  expect(await world.participants(event, '?filter=unaware')).toMatchObject({
    items: [{ phone: null, reach: null }],
    counts: { aware: 0, undisclosed: 1 },
  });
  expect(
    (await earlier.post('/me/consent', { version: '2027-01-06' })).status
  ).toBe(409);
  expect(
    (await ok(earlier.post('/me/consent', newConsent))).newConsent
  ).toBeNull();
  expect((await world.participants(event)).items).toMatchObject([
    { phone: '+5568999123456', reach: 'aware' },
  ]);
});

test(
  'with 400 travellers, the list says what each one really got',
  { timeout: 240_000 },
  async () => {
    const world = await startMailWorld();
    await setPrefs(world.member, { newEvents: false });
    const event = await world.publish({ capacity: 400 });
    const sizes = {
      open: 120,
      idle: 80,
      closed: 120,
      muted: 30,
      bouncing: 30,
      unconfirmed: 20,
    };
    const crowd = [];
    for (const [name, size] of Object.entries(sizes)) {
      const people = await world.people(size, {
        name,
        ...(name === 'unconfirmed' && UNCONFIRMED),
      });
      crowd.push(...people.map((person) => ({ ...person, name })));
    }
    const only = (...names) => crowd.filter(({ name }) => names.includes(name));
    const each = (people, act) => Promise.all(people.map(act));
    await each(crowd, (one) => ok(register(one, event)));
    await each(only('muted'), (one) => ok(one.put(`/events/${event.id}/mute`)));
    await each(only('unconfirmed'), (one) =>
      setPrefs(one, { pushToken: null })
    );
    const phones = await each(only('open', 'idle'), (one) =>
      world.connect(one)
    );
    const nameAt = new Map(crowd.map(({ email, name }) => [email, name]));
    world.smtp.replyTo.recipient = (to) =>
      nameAt.get(to) === 'bouncing' && '550 5.1.1 Unknown';
    const tallyOf = (keys) =>
      keys.reduce(
        (counts, key) => ({ ...counts, [key]: (counts[key] ?? 0) + 1 }),
        {}
      );
    const mailed = async (minutes) =>
      tallyOf(
        (await world.mailsAfter(minutes)).map(({ to }) => nameAt.get(to))
      );
    async function listed() {
      const pages = await each(['', '&cursor=200'], (cursor) =>
        world.participants(event, `?limit=200${cursor}`)
      );
      expect(pages[0].counts).toMatchObject({ told: 400, aware: 120 });
      return tallyOf(
        pages.flatMap(({ items }) =>
          items.map(({ name, reach, reason }) => `${name} ${reason ?? reach}`)
        )
      );
    }
    const preview = await ok(
      world.staff.post(`/staff/events/${event.id}/preview`, {
        version: 1,
        city: 'Gama',
      })
    );
    expect(preview.travellers).toEqual({ told: 350, untold: 50 });

    for (const act of [
      () => world.edit(event, { city: 'Gama' }),
      () => world.tell(event, 'Traga o crachá.'),
      () => world.edit(event, { status: 'cancelled' }),
    ]) {
      await act();
      expect((await world.participants(event)).counts.aware).toBe(0);
      const pushed = await each(
        phones,
        async ({ flush }) => (await flush()).splice(0).length
      );
      expect(pushed).toEqual(Array(200).fill(1));
      await each(only('open'), (one) => world.confirm(one));
      expect(await mailed(10)).toEqual({ closed: 120 });
      const others = {
        'open aware': 120,
        'closed emailed': 120,
        'muted noticesOff': 30,
        'bouncing refused': 30,
        'unconfirmed unconfirmed': 20,
      };
      expect(await listed()).toEqual({ ...others, 'idle received': 80 });
      expect(await mailed(110)).toEqual({ idle: 80 });
      expect(await listed()).toEqual({ ...others, 'idle emailed': 80 });
    }
  }
);
