// Installs the dependencies if they are missing or stale. Needs only Node.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';

import { ifStale } from './freshness.mjs';

const npm = (command) =>
  execSync(`npm ${command} --include=dev --no-audit --no-fund`, {
    // Standard output is kept for the command that was asked for.
    stdio: ['ignore', 2, 2],
    env: { ...process.env, AGENDA_SKIP_BUILD: '1' },
  });

await ifStale('node_modules/.installed', ['package-lock.json'], () =>
  npm(existsSync('node_modules') ? 'install --no-save' : 'ci')
);

// The SQLite driver is compiled for one Node version.
try {
  const Sqlite = createRequire(import.meta.url)('better-sqlite3');
  new Sqlite(':memory:').close();
} catch {
  npm('rebuild better-sqlite3');
}
