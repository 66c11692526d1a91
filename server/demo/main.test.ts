import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import { freePort } from '../../scripts/postgres.mjs';

test('the phone demo leaves Expo online, as Expo Go on an iPhone needs', async () => {
  const PATH = mkdtempSync(join(tmpdir(), 'agenda-expo-'));
  onTestFinished(() => rmSync(PATH, { recursive: true }));
  writeFileSync(
    join(PATH, 'npx'),
    '#!/bin/sh\necho "$1 $2 for $API_URL, offline: ${EXPO_OFFLINE:-no}"',
    { mode: 0o755 }
  );
  const PORT = String(await freePort());
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import=tsx', 'server/demo/main.ts', '--phone'],
    { env: { PATH, PORT, HOST: '127.0.0.1' } }
  );
  expect(stdout).toContain('npx expo login');
  expect(stdout).toContain(
    `expo start for http://127.0.0.1:${PORT}, offline: no`
  );
});
