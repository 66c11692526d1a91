// A small file system, mounted where only this test sees it, and really filled.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, onTestFinished, test } from 'vitest';

import { DAY, items, ok, register } from '../../test/client';
import { onPostgres } from '../../test/database';
import {
  dataAtRest,
  expectRefusal,
  newSettings,
  serveCommand,
} from '../../test/program';

const mountOn = (folder, then) => [
  '--map-root-user',
  '--mount',
  'sh',
  '-ec',
  `mount -t tmpfs -o size=8m small "$0"; ${then}`,
  folder,
];
const canMount =
  spawnSync('unshare', mountOn(import.meta.dirname, 'true')).status === 0;

async function smallDisk() {
  const { DATA_DIR } = await newSettings();
  const holder = spawn('unshare', mountOn(DATA_DIR, 'echo; exec cat'));
  onTestFinished(() => void holder.kill());
  await once(holder.stdout, 'data');
  const folder = `/proc/${holder.pid}/root${DATA_DIR}`;
  let fillers = 0;
  return {
    folder,
    settings: {
      DATA_DIR,
      launcher: [
        'nsenter',
        `--target=${holder.pid}`,
        '--user',
        '--mount',
        '--preserve-credentials',
      ],
    },
    fill: () =>
      expect(() =>
        writeFileSync(join(folder, `filler${fillers++}`), Buffer.alloc(2 ** 24))
      ).toThrow('ENOSPC'),
    free: () =>
      readdirSync(folder)
        .filter((name) => name.startsWith('filler'))
        .forEach((name) => rmSync(join(folder, name))),
  };
}

describe.runIf(canMount && !onPostgres)('on a full disk', () => {
  test('reads go on, also after a crash, and writes resume once there is room', async () => {
    // These sign-ins are due for renewal.
    const { settings, member, event } = await dataAtRest({
      clock: () => Date.now() - 10 * DAY,
    });
    const disk = await smallDisk();
    cpSync(settings.DATA_DIR, disk.folder, { recursive: true });
    let server = await serveCommand(disk.settings);
    disk.fill();
    for (const crashes of [true, false]) {
      const client = server.as(member);
      await ok(client.get('/me'));
      expect(await items(client, '/events')).toHaveLength(1);
      expect(await items(client, '/notifications')).toHaveLength(1);
      expect((await ok(client.get('/health'))).disk).toEqual({
        freeMb: 0,
        low: true,
      });
      expect((await register(client, event)).status).toBe(503);
      if (crashes) {
        await server.stop('SIGKILL');
        server = await serveCommand(disk.settings);
      }
    }
    disk.free();
    await ok(register(server.as(member), event));
  });

  test('a start that has no room to open the data says so in one line', async () => {
    const disk = await smallDisk();
    for (let start = 0; start < 2; start++) {
      disk.fill();
      await expectRefusal(disk.settings, ['serve'], 'the disk is not full');
      disk.free();
      expect((await (await serveCommand(disk.settings)).stop()).code).toBe(0);
    }
  });
});
