// The built command, in processes of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { expect, onTestFinished } from 'vitest';

import { clientOf, DAY, eventAt, ok } from './client';
import { emptyStorage } from './database';
import { until } from './device';
import { startWorld } from './world';

const CLI = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));
export const PATIENCE_MS = 40_000;

/** `launcher` is a command to run it under. */
function launch({ launcher = [], ...env }, args) {
  const [program, ...rest] = [...launcher, process.execPath, CLI, ...args];
  const child = spawn(program, rest, { env: { PORT: '0', ...env } });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(() => stop('SIGKILL'));
  return { output, ended, stop };
}

export const runCommand = (env, ...args) => launch(env, args).ended;

/** The command has to fail with one line that says `reason`, and no more. */
export async function expectRefusal(env, args, reason) {
  const { code, stdout, stderr } = await runCommand(env, ...args);
  expect(stderr).toMatch(/^agenda-legislativa: .+\n$/);
  expect(stderr).toMatch(reason);
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
}

export async function serveCommand(env) {
  const { output, stop } = launch(env, ['serve']);
  await until(
    () => expect(output.stdout, output.stderr).toContain('/app/'),
    PATIENCE_MS
  );
  const [, url] = / at (\S+)\/app\//.exec(output.stdout);
  return { url, output, stop, as: ({ token }) => clientOf(url, token) };
}

export async function newSettings() {
  const { env, remove } = await emptyStorage();
  onTestFinished(remove);
  return env;
}

/** Accounts and one coming event on the real clock, with nothing serving them. */
export async function dataAtRest({ members = 0, ...options } = {}) {
  const world = await startWorld({ clock: Date.now, ...options });
  const event = await ok(
    world.staff.post(
      '/staff/events',
      eventAt(Date.now() + 30 * DAY, { capacity: 20 })
    )
  );
  const crowd = await world.people(members);
  await world.server.close();
  return Object.assign(world, { event, crowd });
}
