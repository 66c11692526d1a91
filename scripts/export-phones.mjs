// Bundles the app for iOS and Android, and checks each bundle's size.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

const MAX_BYTECODE_MB = 5.5;
const folder = resolve('.cache/phones');
// Linux on Arm has no Hermes compiler.
const plain =
  process.platform === 'linux' && process.arch !== 'x64'
    ? ['--no-bytecode']
    : [];

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--output-dir',
    folder,
    ...plain,
  ],
  {
    cwd: 'mobile',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }
);

const { fileMetadata } = JSON.parse(
  readFileSync(join(folder, 'metadata.json'), 'utf8')
);
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const megabytes = statSync(join(folder, bundle)).size / 1e6;
  process.stdout.write(`${platform} bundle: ${megabytes.toFixed(2)} MB\n`);
  if (!plain.length && megabytes > MAX_BYTECODE_MB) {
    process.stderr.write(`That is over ${MAX_BYTECODE_MB} MB.\n`);
    process.exitCode = 1;
  }
}
