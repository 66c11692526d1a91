// Builds what is missing or stale in dist/. Takes `server` to build only that.
import { execSync } from 'node:child_process';
import {
  copyFileSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { build } from 'esbuild';

import { ifStale } from './freshness.mjs';

const SHARED_INPUTS = [
  'contract',
  'package.json',
  'package-lock.json',
  'scripts/build.mjs',
];

async function buildServer() {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  rmSync('dist/chunks', { recursive: true, force: true });
  await build({
    entryPoints: ['server/src/cli.ts'],
    outdir: 'dist',
    chunkNames: 'chunks/[name]-[hash]',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
  });
}

function buildWeb() {
  execSync('npx expo export --platform web --output-dir ../dist/web', {
    cwd: 'mobile',
    stdio: ['ignore', 2, 2],
    env: {
      ...process.env,
      WEB_BASE_URL: '/app',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
  copyFileSync('mobile/assets/icon.png', 'dist/web/icon.png');
  for (const name of readdirSync('dist/web', { recursive: true })) {
    if (/\.(js|ttf)$/.test(name)) {
      const file = join('dist/web', name);
      writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
    }
  }
}

if (!process.env.AGENDA_SKIP_BUILD) {
  await ifStale(
    'dist/.server-built',
    [...SHARED_INPUTS, 'server/src'],
    buildServer
  );
  if (process.argv[2] !== 'server') {
    await ifStale('dist/web/.built', [...SHARED_INPUTS, 'mobile'], buildWeb);
  }
}
