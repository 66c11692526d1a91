import { randomBytes } from 'node:crypto';
import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { freePort } from '../../../scripts/postgres.mjs';
import {
  clientOf,
  items,
  ok,
  PASSWORD,
  PROFILE,
  signInThroughPage,
  submitPage,
} from '../../test/client';
import { onPostgres } from '../../test/database';
import { filesIn } from '../../test/installation';
import {
  dataAtRest,
  expectRefusal,
  newSettings,
  runCommand,
  serveCommand,
} from '../../test/program';
import { startWorld } from '../../test/world';

const contentsOf = ({ DATA_DIR }) =>
  filesIn(DATA_DIR).map((path) => [path, readFileSync(path, 'base64')]);

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://127.0.0.1/agenda'],
  ['PUBLIC_URL', 'agenda.example.org'],
  ['SMTP_URL', 'http://127.0.0.1'],
  ['TRUSTED_PROXY', '127.0.0.1/99'],
  ['TLS_CERT_FILE', 'cert.pem'],
  ['DATA_KEY', 'too-short'],
])('a bad %s gets one line that names it', async (name, value) => {
  const env = { ...(await newSettings()), [name]: value };
  await expectRefusal(env, ['serve'], name);
});

test('so do a folder, a database and a certificate that cannot be opened', async () => {
  const env = await newSettings();
  const file = join(env.DATA_DIR, 'a-file');
  writeFileSync(file, '');
  const DATABASE_URL = `postgres://nobody:secret@127.0.0.1:${await freePort()}/agenda`;
  await expectRefusal({ ...env, DATA_DIR: file }, ['serve'], 'DATA_DIR');
  await expectRefusal(
    { ...env, DATABASE_URL },
    ['serve'],
    /^(?!.*secret).*DATABASE_URL/
  );
  await expectRefusal(
    { ...env, TLS_CERT_FILE: file, TLS_KEY_FILE: `${file}.key` },
    ['serve'],
    'TLS_CERT_FILE'
  );
});

test('so does a port in use', async () => {
  const PORT = new URL((await startWorld()).url).port;
  await expectRefusal(
    { ...(await newSettings()), PORT },
    ['serve'],
    `port ${PORT} is in use`
  );
});

test.skipIf(onPostgres)(
  'a second process on the embedded database is refused',
  async () => {
    const { settings, member } = await dataAtRest();
    const first = await serveCommand(settings);
    await expectRefusal(settings, ['serve'], 'another process is serving');
    expect(await items(first.as(member), '/events')).toHaveLength(1);
  }
);

test('a database newer than the program is refused untouched', async () => {
  const world = await startWorld();
  await world.write(({ db }) =>
    db.updateTable('meta').set({ version: 999 }).execute()
  );
  if (!onPostgres) {
    await world.server.close();
  }
  const state = async () =>
    onPostgres ? world.rows('meta') : contentsOf(world.settings);
  const before = await state();
  await expectRefusal(world.settings, ['serve'], /format 999.*upgrade/);
  await expectRefusal(
    world.settings,
    ['staff', 'invite', 'a@example.org'],
    /format 999/
  );
  expect(await state()).toEqual(before);
});

test('a missing or wrong key stops start-up and damages nothing', async () => {
  const { settings, member } = await dataAtRest();
  const keyFile = join(settings.DATA_DIR, 'data.key');
  renameSync(keyFile, `${keyFile}.kept`);
  const before = contentsOf(settings);
  await expectRefusal(settings, ['serve'], 'key is missing');
  await expectRefusal(
    { ...settings, DATA_KEY: randomBytes(32).toString('hex') },
    ['serve'],
    'DATA_KEY is not the key'
  );
  expect(contentsOf(settings)).toEqual(before);

  const DATA_KEY = readFileSync(`${keyFile}.kept`, 'utf8');
  const server = await serveCommand({ ...settings, DATA_KEY });
  expect((await ok(server.as(member).get('/me'))).email).toBe(member.email);
});

test('staff are invited, listed and revoked from the command line, while serving', async () => {
  const env = await newSettings();
  const { url, output } = await serveCommand(env);
  expect(output.stdout).toContain('staff invite');
  expect(await ok(clientOf(url).get('/health'))).toMatchObject({
    status: 'ok',
  });
  const email = 'chefe@example.org';

  const invited = await runCommand(
    { ...env, PUBLIC_URL: url },
    'staff',
    'invite',
    'Chefe@Example.org'
  );
  const listed = async () => (await runCommand(env, 'staff', 'list')).stdout;
  expect(await listed()).toBe(`${email}\tinvited\t(no profile yet)\n`);
  const link = invited.stdout.trim();
  expect((await submitPage(link, { password: PASSWORD })).status).toBe(200);
  expect((await submitPage(link, { password: PASSWORD })).status).toBe(400);
  const chief = await signInThroughPage(url, email);
  await ok(chief.put('/me', PROFILE));
  expect((await chief.get('/staff/events')).status).toBe(200);
  expect(await listed()).toBe(`${email}\tstaff\t${PROFILE.name}\n`);

  expect((await runCommand(env, 'staff', 'revoke', email)).code).toBe(0);
  expect(await listed()).toBe('There is no staff account.\n');
  expect((await chief.get('/staff/events')).status).toBe(403);
  await expectRefusal(env, ['staff', 'revoke', 'x@example.org'], 'no account');
  await expectRefusal(env, ['staff', 'invite', 'chefe'], 'not an e-mail');
});
