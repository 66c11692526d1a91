import {
  copyFileSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { describe, expect, test } from 'vitest';

import { editEvent, items, ok, PROFILE } from '../../test/client';
import { onPostgres } from '../../test/database';
import { download, upload } from '../../test/photos';
import {
  dataAtRest,
  expectRefusal,
  newSettings,
  runCommand,
  serveCommand,
} from '../../test/program';

const newFile = async () => join((await newSettings()).DATA_DIR, 'backup.db');

async function backedUp() {
  const data = await dataAtRest();
  const file = await newFile();
  expect((await runCommand(data.settings, 'backup', file)).code).toBe(0);
  return { ...data, file };
}

describe.skipIf(onPostgres)('on the embedded database', () => {
  test('a backup taken amid writes restores whole, photos included', async () => {
    const { settings, staff, member, event } = await dataAtRest();
    const server = await serveCommand(settings);
    const { id } = await ok(upload(server.as(member)));
    await ok(server.as(member).put('/me', { ...PROFILE, photoFileId: id }));
    const photo = await download(server, member, id);

    const file = await newFile();
    let backup;
    void runCommand(settings, 'backup', file).then(
      (result) => (backup = result)
    );
    for (let edit = 0; !backup; edit++) {
      await editEvent(server.as(staff), event, { venue: `Sala ${edit}` });
    }
    expect(backup).toMatchObject({
      code: 0,
      stdout: expect.stringMatching(/keep .*data\.key too/),
    });

    const elsewhere = await newSettings();
    expect((await runCommand(elsewhere, 'restore', file)).stdout).toMatch(
      /key is not in the backup: before serving/
    );
    await expectRefusal(elsewhere, ['serve'], 'key is missing');
    copyFileSync(
      join(settings.DATA_DIR, 'data.key'),
      join(elsewhere.DATA_DIR, 'data.key')
    );
    const restored = await serveCommand(elsewhere);
    expect(photo.status).toBe(200);
    expect(await download(restored, member, id)).toEqual(photo);
    const [{ venue }] = await items(restored.as(member), '/events');
    const notices = await items(restored.as(member), '/notifications');
    const move = notices.find(({ type }) => type === 'event_updated');
    expect(move.body).toContain(`→ ${venue}`);
  });

  test('data is overwritten only when asked, and never while served', async () => {
    const { settings, staff, event, file } = await backedUp();
    const server = await serveCommand(settings);
    await editEvent(server.as(staff), event, { venue: 'Depois do backup' });
    await expectRefusal(
      settings,
      ['restore', file, '--replace'],
      'stop it first'
    );
    await expectRefusal(settings, ['backup', file], 'already exists');
    // Leaves the edit in the write-ahead log, which must not outlive a restore.
    await server.stop('SIGKILL');
    await expectRefusal(settings, ['restore', file], 'add --replace');

    const { stdout } = await runCommand(settings, 'restore', file, '--replace');
    expect(stdout).toMatch(/keep .*data\.key too/);
    const restored = await serveCommand(settings);
    expect(await items(restored.as(staff), '/events')).toEqual([event]);
  });

  test('what is not a usable backup is refused, and the data stays', async () => {
    const { settings, file } = await backedUp();
    const database = join(settings.DATA_DIR, 'agenda.db');
    const before = readFileSync(database, 'base64');
    const bytes = readFileSync(file);
    const refuse = (reason) =>
      expectRefusal(settings, ['restore', file, '--replace'], reason);

    for (const content of [
      '',
      'plain text',
      bytes.subarray(0, bytes.length / 2),
    ]) {
      writeFileSync(file, content);
      await refuse('not a usable backup');
    }
    writeFileSync(file, bytes);
    new Sqlite(file).exec(`update meta set "keyCheck" = 'another'`).close();
    await refuse('is not the key');
    new Sqlite(file).exec('update meta set version = 999').close();
    await refuse('format 999');
    expect(readFileSync(database, 'base64')).toBe(before);
  });

  test('a backup that cannot be made leaves no file', async () => {
    const empty = await newSettings();
    await expectRefusal(
      empty,
      ['backup', join(empty.DATA_DIR, 'b.db')],
      'no database'
    );
    const { settings } = await dataAtRest();
    await expectRefusal(
      settings,
      ['backup', join(empty.DATA_DIR, 'absent', 'b.db')],
      'cannot copy'
    );
    expect(readdirSync(empty.DATA_DIR)).toEqual([]);
  });
});

test.each(['backup', 'restore'])(
  '%s points PostgreSQL users to its own tools',
  (command) =>
    expectRefusal(
      { DATABASE_URL: 'postgres://127.0.0.1/agenda' },
      [command, 'b.db'],
      'pg_dump'
    )
);
