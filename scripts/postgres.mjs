// A throwaway PostgreSQL on loopback, for tests and benchmarks.
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import {
  chmodSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Debian keeps the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const newest =
  existsSync(DEBIAN) && readdirSync(DEBIAN).sort((a, b) => b - a)[0];

export function run(program, ...args) {
  const command = [
    newest ? join(DEBIAN, newest, 'bin', program) : program,
    ...args,
  ];
  // PostgreSQL refuses to run as root.
  const [file, ...rest] =
    process.getuid?.() === 0
      ? ['runuser', '-u', 'postgres', '--', ...command]
      : command;
  execFileSync(file, rest, {
    cwd: tmpdir(),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

export async function startPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'agenda-postgres-'));
  chmodSync(folder, 0o777);
  const data = join(folder, 'data');
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300`;
  const start = () =>
    run(
      'pg_ctl',
      'start',
      '-w',
      '-D',
      data,
      '-l',
      join(folder, 'log'),
      '-o',
      options
    );
  const stop = () => run('pg_ctl', 'stop', '-w', '-m', 'immediate', '-D', data);
  run(
    'initdb',
    '-D',
    data,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync'
  );
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      stop();
      rmSync(folder, { recursive: true });
    },
  };
}
