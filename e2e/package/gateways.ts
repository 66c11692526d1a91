// nginx and PgBouncer on loopback, from the shipped files. Only paths, ports and
// the host's name are changed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  chmodSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { globalAgent } from 'node:https';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { freePort, startPostgres } from '../../scripts/postgres.mjs';
import { selfSignedCertificate } from '../../server/test/certificate';
import { until } from '../../server/test/device';
import { startSmtp } from '../../server/test/smtp';

export const { cert, key } = selfSignedCertificate();
globalAgent.options.ca = cert;

export function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'agenda-package-'));
  // Started by root, both programs go on as another user.
  chmodSync(folder, 0o755);
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function startListening(port, program, ...args) {
  const child = spawn(program, args, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  onTestFinished(() => child.kill() && exited);
  await until(async () => {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect');
    socket.destroy();
  });
}

/** Resolves with the settings for a service behind it. */
export async function startNginx(deploy) {
  const folder = newFolder();
  const [plain, secure, PORT] = await Promise.all([1, 2, 3].map(freePort));
  const local = (name) =>
    readFileSync(join(deploy, name), 'utf8')
      .replace(/listen \[::\].*/g, '')
      .replace('listen 80', `listen 127.0.0.1:${plain}`)
      .replace('listen 443', `listen 127.0.0.1:${secure}`)
      .replace(':3000;', `:${PORT};`)
      .replace('/etc/nginx/sites-enabled/*', `${folder}/site`)
      .replace(
        /\/run|\/var\/log\/nginx|\/etc\/nginx\/conf\.d|\/etc\/letsencrypt\/live\/[^/]+/g,
        folder
      )
      .replaceAll('agenda.example.org', '127.0.0.1');
  const files = {
    main: local('nginx.conf'),
    site: local('nginx-site.conf'),
    'paths.conf': ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
      .map((kind) => `${kind}_temp_path ${folder}/${kind};`)
      .join('\n'),
    'fullchain.pem': cert,
    'privkey.pem': key,
  };
  for (const [name, text] of Object.entries(files)) {
    writeFileSync(join(folder, name), text);
  }
  await startListening(
    secure,
    'nginx',
    ...`-c ${folder}/main -e stderr -g`.split(' '),
    'daemon off;'
  );
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  const url = `https://127.0.0.1:${secure}`;
  return {
    url,
    plainUrl: `http://127.0.0.1:${plain}`,
    smtp,
    logs: () =>
      ['agenda.log', 'access.log', 'error.log']
        .map((name) => readFileSync(join(folder, name), 'utf8'))
        .join(''),
    settings: {
      PORT: String(PORT),
      PUBLIC_URL: url,
      TRUSTED_PROXY: '127.0.0.1',
      SMTP_URL: smtp.url,
      MAIL_FROM: 'agenda@example.org',
      CONTROLLER_NAME: 'Associação',
      DPO_NAME: 'Encarregada',
      DPO_EMAIL: 'dpo@example.org',
    },
  };
}

/** Resolves to the address of an empty PostgreSQL behind it. */
export async function startPgBouncer(deploy) {
  const folder = newFolder();
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const port = await freePort();
  writeFileSync(join(folder, 'userlist.txt'), '"postgres" "senha"');
  writeFileSync(
    join(folder, 'ini'),
    readFileSync(join(deploy, 'pgbouncer.ini'), 'utf8')
      .replace('= 6432', `= ${port}`)
      .replace('=5432', `=${new URL(postgres.url).port}`)
      .replace('/etc/pgbouncer', folder)
  );
  const user = process.getuid() === 0 ? ['--user=postgres'] : [];
  await startListening(
    port,
    'pgbouncer',
    '--quiet',
    ...user,
    join(folder, 'ini')
  );
  return `postgres://postgres:senha@127.0.0.1:${port}/postgres`;
}
