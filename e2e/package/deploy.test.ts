import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { createSecureContext } from 'node:tls';

import { expect, onTestFinished, test } from 'vitest';

import { clientOf, DAY, editEvent, linkIn, ok } from '../../server/test/client';
import { openSocket, until } from '../../server/test/device';
import { upload } from '../../server/test/photos';
import {
  dataAtRest,
  runCommand,
  serveCommand,
} from '../../server/test/program';

import { cert, newFolder, startNginx } from './gateways';

const PHONES = 10_000;

async function behindNginx(options?) {
  const data = await dataAtRest(options);
  const nginx = await startNginx('deploy');
  const server = await serveCommand({ ...data.settings, ...nginx.settings });
  return {
    ...data,
    nginx,
    server,
    as: ({ token }) => clientOf(nginx.url, token),
  };
}

test('nginx holds 10,000 phones, and the API goes on', async () => {
  const { nginx, crowd, staff, event, as } = await behindNginx({
    members: PHONES,
  });
  const secureContext = createSecureContext({ ca: cert });
  const sockets = [];
  onTestFinished(() => sockets.forEach((socket) => socket.terminate()));
  let told = 0;
  await Promise.all(
    Array.from({ length: 50 }, async () => {
      while (crowd.length) {
        const { token } = crowd.pop();
        const { socket } = await openSocket(nginx.url, { secureContext });
        sockets.push(socket);
        socket.on('message', (data) => (told += data.includes('Sala 1')));
        socket.send(JSON.stringify({ sessionToken: token }));
        await once(socket, 'message');
      }
    })
  );
  await editEvent(as(staff), event, { venue: 'Sala 1' });
  await until(() => expect(told).toBe(PHONES));
});

test('nginx logs no link, also over plain HTTP or with the service down', async () => {
  const { nginx, server, member, as } = await behindNginx();
  await ok(as(member).post('/auth/password-reset'));
  const link = await until(() => new URL(linkIn(nginx.smtp.mails[0].text)));
  const open = async (url) =>
    (
      await clientOf(url).get(link.pathname + link.search, {
        referer: link.href,
      })
    ).status;
  expect([await open(nginx.url), await open(nginx.plainUrl)]).toEqual([
    200, 301,
  ]);
  await server.stop();
  expect(await open(nginx.url)).toBe(502);
  await until(() => expect(nginx.logs()).toContain(`GET ${link.pathname} 502`));
  expect(nginx.logs()).not.toContain(link.searchParams.get('token'));
});

test('nginx passes the largest photo, and refuses more in words', async () => {
  const { member, as } = await behindNginx();
  const send = (megabytes) =>
    upload(as(member), Buffer.alloc(megabytes * 2 ** 20));
  expect((await send(5)).body.message).toContain('JPEG ou PNG');
  expect((await send(7)).body.message).toContain('grande demais');
});

test('systemd accepts the units', () => {
  const units = readdirSync('deploy')
    .filter((name) => /\.(service|timer)$/.test(name))
    .map((name) => resolve('deploy', name));
  expect(units).toHaveLength(3);
  expect(
    spawnSync('systemd-analyze', ['verify', ...units], { encoding: 'utf8' })
  ).toMatchObject({
    status: 0,
    stderr: expect.not.stringContaining('agenda-legislativa'),
  });
});

test('the backup unit’s commands keep two weeks of backups that restore', async () => {
  const { settings } = await dataAtRest();
  const folder = newFolder();
  for (const days of [13, 15]) {
    const [file, then] = [
      join(folder, `agenda-${days}.db`),
      new Date(Date.now() - days * DAY),
    ];
    writeFileSync(file, '');
    utimesSync(file, then, then);
  }
  const unit = readFileSync('deploy/agenda-legislativa-backup.service', 'utf8')
    .replace(/([$%])\1/g, '$1')
    .replaceAll('/var/backups/agenda-legislativa', folder)
    .replace('agenda-legislativa backup', 'node dist/cli.js backup');
  for (const [, command] of unit.matchAll(/^ExecStart=(.+)/gm)) {
    execFileSync('sh', ['-c', command], {
      env: { PATH: process.env.PATH, ...settings },
    });
  }
  const kept = readdirSync(folder);
  expect(kept).toEqual([
    'agenda-13.db',
    expect.stringMatching(/^agenda-\d{4}-\d\d-\d\d-\d{6}\.db$/),
  ]);
  expect(
    await runCommand(settings, 'restore', join(folder, kept[1]), '--replace')
  ).toMatchObject({ code: 0 });
});
