// Backs up and restores as the manual says for the engine under test.
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { run } from '../../scripts/postgres.mjs';
import { backUp, restore } from '../src/operations/backup';

/** Returns the function that stops the site, restores it and starts it again. */
export function takeBackup(site) {
  const { config } = site.server.service;
  const url = config.DATABASE_URL;
  const folder = mkdtempSync(join(tmpdir(), 'agenda-backup-'));
  const file = join(folder, 'backup');
  chmodSync(folder, 0o777);
  if (url) {
    run('pg_dump', '--format=custom', `--file=${file}`, url);
  } else {
    backUp(config, file);
  }
  return () =>
    site.restart(() => {
      if (url) {
        run(
          'pg_restore',
          '--clean',
          '--single-transaction',
          `--dbname=${url}`,
          file
        );
      } else {
        restore(config, file, true);
      }
      rmSync(folder, { recursive: true });
    });
}
