import { appendFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { takeBackup } from '../../test/backups';
import {
  items,
  linkIn,
  ok,
  register,
  setPrefs,
  signInThroughPage,
  submitPage,
} from '../../test/client';
import { startMailWorld } from '../../test/world';
import { revokeStaff } from '../accounts/staff';

async function backedUpWorld() {
  const world = await startMailWorld();
  const event = await world.publish();
  await ok(register(world.member, event));
  const others = await world.people(3);
  return Object.assign(world, { event, others, restore: takeBackup(world) });
}

const mailsTo = ({ email }, mails) => mails.filter(({ to }) => to === email);

const bySubject = (a, b) => a.subject.localeCompare(b.subject);

test('no id is given twice, so reading a lost notice hides no new one', async () => {
  const world = await backedUpWorld();
  const { event, member } = world;
  const ids = async (path) => (await items(member, path)).map(({ id }) => id);
  const history = `/events/${event.id}/history`;
  const lost = [];
  for (const venue of ['Sala 1', 'Sala 2', 'Sala 3']) {
    await world.edit(event, { venue });
    lost.push(...(await ids('/notifications')), ...(await ids(history)));
  }
  await world.restore();
  await world.edit(event, { status: 'cancelled' });
  await ok(member.post('/notifications/read', { ids: lost }));

  const { notices } = await world.connect();
  expect(notices).toMatchObject([
    { type: 'data_restored' },
    { type: 'event_cancelled', pinned: true },
  ]);
  for (const id of [...notices.map(({ id }) => id), ...(await ids(history))]) {
    expect(Number(id)).toBeGreaterThan(Math.max(...lost));
  }
  expect(
    mailsTo(member, await world.mailsAfter(120)).sort(bySubject)
  ).toMatchObject([
    { subject: 'Confira as suas inscrições e reservas' },
    { subject: expect.stringContaining('Evento cancelado') },
  ]);
});

test('travellers get the details that now hold, and staff are asked to check, once', async () => {
  const world = await backedUpWorld();
  const { event, member, staff, inbox } = world;
  await world.edit(event, { venue: 'Sala 1' });
  await world.restore();
  await world.restart();

  const types = async (person) => (await inbox(person)).map(({ type }) => type);
  expect(
    await Promise.all([member, staff, world.others[0]].map(types))
  ).toEqual([
    ['event_message', 'data_restored', 'event_created'],
    ['data_restored'],
    ['data_restored'],
  ]);
  expect((await inbox())[0]).toMatchObject({
    body: expect.stringContaining('Plenário 2'),
    pinned: true,
    sound: true,
  });
  const mails = await world.mailsAfter(10);
  expect(mailsTo(member, mails).sort(bySubject)).toMatchObject([
    { subject: 'Confira as suas inscrições e reservas' },
    { text: expect.stringContaining('Plenário 2') },
  ]);
  expect(mailsTo(staff, mails)).toMatchObject([
    { text: expect.stringContaining('Refaça as mudanças') },
  ]);

  await world.tell(event, 'Tragam o crachá.');
  await world.edit(event, { venue: 'Sala 1' });
  expect((await inbox()).slice(0, 3)).toMatchObject([
    { body: 'Local: Plenário 2 → Sala 1' },
    { body: 'Tragam o crachá.' },
    { body: expect.stringMatching(/Sala 1[^]*restaurado/) },
  ]);
});

test('a member whose registration was lost is asked to check, by mail too unless that is off', async () => {
  const world = await backedUpWorld();
  const [latecomer, noMail] = world.others;
  await setPrefs(noMail, { emailFallback: false });
  const restore = takeBackup(world);
  await ok(register(latecomer, world.event));
  await restore();

  const mails = await world.mailsAfter(10);
  for (const person of [latecomer, noMail]) {
    expect(await world.inbox(person)).toMatchObject([
      { title: 'Confira as suas inscrições e reservas', sound: true },
    ]);
  }
  expect(mailsTo(latecomer, mails)).toMatchObject([
    { subject: 'Confira as suas inscrições e reservas' },
  ]);
  expect(mailsTo(noMail, mails)).toEqual([]);
});

test('a backup alone tells nobody anything', async () => {
  const world = await backedUpWorld();
  await world.restart();
  expect(await world.inbox(world.staff)).toEqual([]);
  await world.restore();
  expect(await world.inbox(world.staff)).toHaveLength(1);
});

test('a deleted account, an ended sign-in, an old password and a staff flag stay gone', async () => {
  const world = await backedUpWorld();
  const { member, staff, event } = world;
  const [signedOut, reset, untouched] = world.others;
  const setPassword = async (password) => {
    await ok(
      world.stranger.post('/auth/password-reset', { email: reset.email })
    );
    const [{ text }] = mailsTo(reset, await world.mailsAfter(1));
    await submitPage(linkIn(text), { password });
    return signInThroughPage(world.url, reset.email, 'sign-in', password);
  };
  await ok(member.delete('/account'));
  appendFileSync(join(world.settings.DATA_DIR, 'revocations.log'), '\ncut sho');
  await ok(signedOut.post('/auth/sign-out'));
  await setPassword('outra senha comprida');
  await world.write((work) => revokeStaff(work, staff.email));
  await world.restore();

  const answers = await Promise.all([
    ...[member, signedOut, reset, untouched].map((one) => one.get('/me')),
    staff.get('/staff/events'),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([
    401, 401, 401, 200, 403,
  ]);
  expect(await world.rows('users')).toHaveLength(4);
  expect(await ok(untouched.get(`/events/${event.id}`))).toMatchObject({
    registeredCount: 0,
  });
  await expect(signInThroughPage(world.url, reset.email)).rejects.toThrow();

  const back = await setPassword('terceira senha comprida');
  await world.restart();
  await ok(back.get('/me'));
});

test('a link mailed to an account that the restore lost acts for no other', async () => {
  const world = await backedUpWorld();
  const [lost] = await world.people(1);
  await ok(register(lost, world.event));
  await world.edit(world.event, { venue: 'Sala 1' });
  const [{ text }] = mailsTo(lost, await world.mailsAfter(10));
  await world.restore();
  const [newcomer] = await world.people(1);

  const page = await submitPage(/\S+unsubscribe\S+/.exec(text)[0], {});
  expect(page.data).toContain('não existe mais');
  expect(await ok(newcomer.get('/me/notification-prefs'))).toMatchObject({
    emailFallback: true,
  });
});
