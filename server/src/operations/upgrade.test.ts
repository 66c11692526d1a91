// Released data under today's server. The story is in test/released/format6.ts.
import { hash } from 'node:crypto';

import { expect, test } from 'vitest';

import {
  editEvent,
  eventAt,
  items,
  linkIn,
  MINUTE,
  ok,
  PASSWORD,
  setPrefs,
  signInThroughPage,
  submitPage,
} from '../../test/client';
import { connectDevice } from '../../test/device';
import { download } from '../../test/photos';
import { recorded, startOnFormat6 } from '../../test/released/format6';

const { forum, visit, congress } = recorded.events;
const TRAVELLERS = ['ana', 'bruno', 'carla', 'davi'];

// Two things are deliberately put otherwise now: other people's events are
// silent, and a request's card leaves the zone to its screen.
for (const item of recorded.answers.flatMap(({ body }) => body.items ?? [])) {
  if (/^event_(updated|cancelled)$/.test(item.type)) {
    delete item.sound;
  }
  if (item.kind === 'registrations') {
    item.details[0] = item.details[0].replace(' (horário de Brasília)', '');
  }
}

const answerOf = (who, path) =>
  recorded.answers.find((answer) => answer.who === who && answer.path === path)
    .body;
const storedInbox = (who) =>
  answerOf(who.replace('Tablet', ''), '/notifications').items;
const unread = (notices, { id }) =>
  notices.filter(({ eventId, readAt }) => eventId === id && !readAt);
const unreadAbout = async (member, event) =>
  unread(await items(member, '/notifications'), event);

/** Each member's unread updates of the event, as text. */
async function told(site, event, names) {
  const texts = {};
  for (const name of names) {
    texts[name] = (await unreadAbout(site[name], event))
      .filter(({ type }) => type === 'event_updated')
      .map(({ body }) => body);
  }
  return texts;
}

async function mailsAfter(site, minutes) {
  site.advance(minutes * MINUTE);
  await site.runDue();
  return site.smtp.mails.splice(0).sort((a, b) => a.to.localeCompare(b.to));
}

test('every answer that the release gave still holds, also after a second start', async () => {
  const site = await startOnFormat6();
  for (let start = 0; start < 2; start++) {
    for (const { who, path, status, body, replaced } of recorded.answers) {
      const answer = await site[who].get(path);
      if (path === '/notifications') {
        // Pinned ones come first now.
        answer.body.items?.sort((a, b) => b.id - a.id);
      }
      if (path === '/events?filter=mine') {
        // It now also keeps declined requests and cancelled events.
        answer.body.items &&= answer.body.items.filter(({ myRegistration }) =>
          ['pending', 'confirmed'].includes(myRegistration.status)
        );
      }
      // An export may leave out unread notices that later ones replaced.
      if (replaced) {
        answer.body.notices = answer.body.notices.filter(
          ({ createdAt }) => !replaced.includes(createdAt)
        );
      }
      expect(answer, `${who} ${path}`).toMatchObject({ status, body });
      if (path === '/notifications') {
        expect(answer.body.items.map(({ readAt }) => readAt)).toEqual(
          body.items.map(({ readAt }) => readAt)
        );
      }
    }
    await site.restart();
  }
});

test('passwords, links, photos and idempotency keys still work', async () => {
  const site = await startOnFormat6();
  const ana = await signInThroughPage(site.url, 'ana@example.org');
  expect(await ok(ana.get('/me'))).toMatchObject(answerOf('ana', '/me'));

  await submitPage(`${site.url}/auth/password?token=${recorded.invitation}`, {
    password: PASSWORD,
  });
  const invited = await signInThroughPage(site.url, 'convidada@example.org');
  expect(await ok(invited.get('/me'))).toMatchObject({ isStaff: true });

  for (const [id, sha256] of Object.entries(recorded.photos)) {
    expect(hash('sha256', (await download(site, ana, id)).bytes)).toBe(sha256);
  }

  const { key, sent, answer } = recorded.booking;
  expect(
    await ok(ana.post('/reservations', sent, { 'idempotency-key': key }))
  ).toMatchObject(answer);
  expect(await ok(ana.get('/reservations'))).toMatchObject(
    answerOf('ana', '/reservations')
  );
});

test('each device gets exactly the unread notices that it had not confirmed', async () => {
  const site = await startOnFormat6();
  for (const [who, ids] of Object.entries(recorded.backlogs)) {
    const device = await connectDevice(site.url, site[who].token);
    expect(await device.flush(), who).toMatchObject(
      ids.map((id) => storedInbox(who).find((notice) => notice.id === id))
    );
  }
});

test('a notice held back by a switch comes when the switch is on again', async () => {
  const { elisa } = await startOnFormat6();
  await setPrefs(elisa, { news: true });
  expect(
    (await items(elisa, '/notifications')).filter((n) => !n.readAt)
  ).toMatchObject([
    { type: 'news_published', title: expect.stringContaining('Nova sede') },
  ]);
});

test('waiting mails go out once, at their time, and sent ones never again', async () => {
  const site = await startOnFormat6();
  expect(await mailsAfter(site, 0.9)).toEqual([]);
  const confirmations = await mailsAfter(site, 0.1);
  expect(confirmations).toMatchObject([{ to: 'gil@example.org' }]);
  const { pathname, search } = new URL(linkIn(confirmations[0].text));
  await submitPage(site.url + pathname + search, {});
  expect(await ok(site.gil.get('/me'))).toMatchObject({ emailConfirmed: true });

  // Davi's wait began with the first edit, and Bruno's with the second.
  expect(await mailsAfter(site, 2.9)).toEqual([]);
  expect(await mailsAfter(site, 0.1)).toMatchObject([
    {
      to: 'davi@example.org',
      text: expect.stringContaining('Local: Plenário 2 → Sala C'),
    },
  ]);
  expect(await mailsAfter(site, 3.9)).toEqual([]);
  expect(await mailsAfter(site, 0.1)).toMatchObject([
    {
      to: 'bruno@example.org',
      text: expect.stringContaining('Local: Sala B → Sala C'),
    },
  ]);
  expect(await mailsAfter(site, 60)).toEqual([]);
  const [last] = await items(site.staff, `/staff/events/${forum.id}/notices`);
  expect(last.emailed).toBe(2);
});

test('reading a stored notice is counted for staff, and stops its mail', async () => {
  const site = await startOnFormat6();
  const reports = `/staff/events/${forum.id}/notices`;
  const [before] = answerOf('staff', reports).items;
  const [{ id }] = unread(storedInbox('davi'), forum);
  expect(
    await ok(site.davi.post('/notifications/read', { ids: [id] }))
  ).toMatchObject({
    unreadCount: answerOf('davi', '/notifications').unreadCount - 1,
  });
  expect((await items(site.staff, reports))[0]).toMatchObject({
    received: before.received + 1,
    read: before.read + 1,
  });
  expect((await mailsAfter(site, 60)).map(({ to }) => to)).toEqual([
    'bruno@example.org',
    'gil@example.org',
  ]);
});

test('new notices and reports get higher ids than any stored one', async () => {
  const site = await startOnFormat6();
  const highest = (pattern) =>
    Math.max(
      ...recorded.answers
        .filter(({ path }) => pattern.test(path))
        .flatMap(({ body }) => body.items.map(({ id }) => Number(id)))
    );
  const event = await ok(
    site.staff.post('/staff/events', eventAt(Date.parse('2027-08-02')))
  );
  await editEvent(site.staff, congress, { venue: 'Sala D' });
  const fresh = (await items(site.ana, '/notifications')).slice(0, 2);
  expect(fresh.map(({ eventId }) => eventId)).toEqual([congress.id, event.id]);
  expect(Number(fresh[1].id)).toBeGreaterThan(highest(/^\/notifications$/));
  const [report] = await items(site.staff, `/staff/events/${event.id}/notices`);
  expect(Number(report.id)).toBeGreaterThan(highest(/\/notices$/));
});

test('a further edit merges with what each member had left unread', async () => {
  const site = await startOnFormat6();
  await editEvent(site.staff, forum, { venue: 'Sala D' });
  expect(await mailsAfter(site, 4)).toMatchObject([
    {
      to: 'davi@example.org',
      text: expect.stringContaining('Local: Plenário 2 → Sala D'),
    },
    { to: 'gil@example.org' },
  ]);
  expect(await told(site, forum, [...TRAVELLERS, 'elisa', 'fabio'])).toEqual({
    ana: ['Local: Sala C → Sala D'],
    bruno: [
      expect.stringMatching(
        /^Início: .*10:00.* → .*09:00.*\nLocal: Sala B → Sala D$/
      ),
    ],
    carla: [
      expect.stringMatching(
        /^Início: voltou a ser .*09:00.*; desconsidere .*10:00.*\nLocal: Plenário 2 → Sala D$/
      ),
    ],
    davi: ['Local: Plenário 2 → Sala D'],
    elisa: [],
    fabio: [],
  });
  for (const who of ['bruno', 'carla', 'davi']) {
    const [stored] = unread(storedInbox(who), forum);
    const [merged] = await unreadAbout(site[who], forum);
    expect(merged.replaces, who).toContain(stored.id);
  }
});

test('an undo is told to whoever may have seen the change, and only to them', async () => {
  const site = await startOnFormat6();
  await editEvent(site.staff, forum, { venue: 'Plenário 2' });
  await editEvent(site.staff, visit, { venue: 'Portaria 1' });
  expect(await told(site, forum, TRAVELLERS)).toEqual({
    ana: ['Local: Sala C → Plenário 2'],
    bruno: [expect.stringContaining('Local: Sala B → Plenário 2')],
    carla: [
      expect.stringContaining(
        'Local: voltou a ser Plenário 2; desconsidere Sala C'
      ),
    ],
    davi: [],
  });
  // Its map point stays moved, so both still have an update.
  expect(await told(site, visit, ['fabio', 'davi'])).toEqual({
    fabio: [
      expect.stringContaining(
        'voltou a ser Portaria 1; desconsidere Portaria 3'
      ),
    ],
    davi: [expect.not.stringContaining('Portaria')],
  });
});

test('a cancellation replaces the stored publication, approval and update', async () => {
  const site = await startOnFormat6();
  const stored = unread(storedInbox('davi'), congress);
  expect(stored.map(({ type }) => type)).toEqual([
    'event_updated',
    'registration_status',
    'event_created',
  ]);
  await editEvent(site.staff, congress, { status: 'cancelled' });
  expect(await unreadAbout(site.davi, congress)).toMatchObject([
    {
      type: 'event_cancelled',
      replaces: expect.arrayContaining(stored.map(({ id }) => id)),
    },
  ]);
});

test('a linked reservation still notices when its event moves, or moves back', async () => {
  const site = await startOnFormat6();
  const warning = async (member, { id }) =>
    (await items(member, '/reservations')).find(({ eventId }) => eventId === id)
      .eventWarning;
  const warnings = async () => [
    await warning(site.ana, congress),
    await warning(site.fabio, visit),
  ];
  expect(await warnings()).toEqual([null, 'moved']);
  await editEvent(site.staff, congress, { venue: 'Sala D' });
  await editEvent(site.staff, visit, {
    venue: 'Portaria 1',
    latitude: -9.97499,
    longitude: -67.8243,
  });
  expect(await warnings()).toEqual(['moved', null]);
});

test('a stored account can be erased', async () => {
  const site = await startOnFormat6();
  for (const who of [...TRAVELLERS, 'elisa', 'fabio', 'gil']) {
    await ok(site[who].delete('/account'));
    expect((await site[who].get('/me')).status).toBe(401);
  }
  expect(await mailsAfter(site, 60)).toEqual([]);
  expect(await ok(site.staff.get(`/events/${forum.id}`))).toMatchObject({
    registeredCount: 0,
  });
});

test('an account stored unconfirmed is not handed over by a reset', async () => {
  const site = await startOnFormat6();
  expect((await ok(site.gil.get('/me'))).emailProblem).toBe('unconfirmed');
  await ok(site.ana.post('/auth/password-reset', { email: 'gil@example.org' }));
  const [{ text }] = await mailsAfter(site, 0);
  await submitPage(linkIn(text), { password: 'outra senha comprida' });
  expect((await ok(site.gil.get('/me'))).emailProblem).toBe('taken');
});

test('stored moves that travellers had not read are pinned, and staff see who knows', async () => {
  const site = await startOnFormat6();
  const { staff, ana, davi } = site;
  expect(
    (await items(davi, '/notifications')).filter(({ pinned }) => pinned)
  ).toMatchObject([{ eventId: forum.id, sound: true }]);
  const listed = async (event) =>
    (await items(staff, `/staff/events/${event.id}/participants`)).map(
      ({ reach, phone }) => phone && reach
    );
  expect(await listed(forum)).toEqual([null, null, null, null]);
  for (const member of [ana, site.carla, davi]) {
    const { newConsent } = await ok(member.get('/me'));
    await ok(member.post('/me/consent', newConsent));
  }
  expect(await listed(forum)).toEqual(['aware', null, 'received', 'unreached']);
  expect(await listed(recorded.events.cancelled)).toEqual(['aware', 'emailed']);
});
