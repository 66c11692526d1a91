// Runs the server's tests on TEST_DATABASE_URL, or on a PostgreSQL of its own.
import { spawnSync } from 'node:child_process';

import { startPostgres } from './postgres.mjs';

const own = process.env.TEST_DATABASE_URL ? undefined : await startPostgres();
const { status } = spawnSync(
  'npx',
  ['vitest', 'run', '--project=server', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { TEST_DATABASE_URL: own?.url, ...process.env },
  }
);
own?.remove();
process.exit(status ?? 1);
