// Copies of the embedded database. Photos live in it, so one file holds all.
import { randomUUID } from 'node:crypto';
import {
  closeSync,
  existsSync,
  fsyncSync,
  openSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { dirname } from 'node:path';

import Sqlite from 'better-sqlite3';

import type { Config } from '../platform/config';
import { requireKnownVersion } from '../platform/database/migrate';
import { makeDataDir } from '../platform/database/open';
import {
  databaseFile,
  lockDataDir,
  markAsCopy,
} from '../platform/database/sqlite';
import { hasKey, keyFile, loadCipher } from '../platform/dataKey';
import { OperatorError } from '../platform/errors';

interface Meta {
  version: number;
  keyCheck: string;
}

function embeddedDatabase(config: Config): string {
  if (config.DATABASE_URL) {
    throw new OperatorError(
      'backup and restore are for the embedded database; with DATABASE_URL, use pg_dump and pg_restore'
    );
  }
  return databaseFile(config.DATA_DIR);
}

const keyReminder = (config: Config): string =>
  `The key is not in the backup, which is useless without it: keep ${config.DATA_KEY ? 'DATA_KEY' : keyFile(config)} too, in another place.`;

function withDatabase<Result>(
  file: string,
  job: (database: Sqlite.Database) => Result
): Result {
  const database = new Sqlite(file, { fileMustExist: true });
  try {
    return job(database);
  } finally {
    database.close();
  }
}

function flush(path: string): void {
  const descriptor = openSync(path, 'r');
  fsyncSync(descriptor);
  closeSync(descriptor);
}

/** `target` appears only once it is a whole, consistent copy on the disk. */
function copyDatabase(
  source: string,
  target: string,
  makeRoom?: () => void
): void {
  const partial = `${target}.${randomUUID()}.partial`;
  try {
    // One read transaction, which holds up no writer.
    withDatabase(source, (from) => from.prepare('vacuum into ?').run(partial));
    withDatabase(partial, markAsCopy);
    flush(partial);
    makeRoom?.();
    renameSync(partial, target);
    flush(dirname(target));
  } catch (error) {
    rmSync(partial, { force: true });
    throw new OperatorError(
      `cannot copy ${source} to ${target}: ${(error as Error).message}`
    );
  }
}

function inspectBackup(file: string): Meta {
  try {
    return withDatabase(file, (backup) => {
      const meta = backup.prepare('select version, "keyCheck" from meta').get();
      if (
        !meta ||
        backup.pragma('integrity_check', { simple: true }) !== 'ok'
      ) {
        throw new Error('it is damaged');
      }
      return meta as Meta;
    });
  } catch (error) {
    throw new OperatorError(
      `${file} is not a usable backup: ${(error as Error).message}`
    );
  }
}

/** Returns what to tell the operator, as does `restore`. */
export function backUp(config: Config, file: string): string {
  const database = embeddedDatabase(config);
  if (!existsSync(database)) {
    throw new OperatorError(`there is no database in ${config.DATA_DIR}`);
  }
  if (existsSync(file)) {
    throw new OperatorError(`${file} already exists; choose another name`);
  }
  copyDatabase(database, file);
  return `Backed up to ${file}.\n${keyReminder(config)}`;
}

export function restore(config: Config, file: string, replace = false): string {
  const database = embeddedDatabase(config);
  const { version, keyCheck } = inspectBackup(file);
  requireKnownVersion(version);
  makeDataDir(config);
  const lock = lockDataDir(config.DATA_DIR);
  try {
    if (existsSync(database) && !replace) {
      throw new OperatorError(
        `${config.DATA_DIR} already has a database; add --replace to overwrite it`
      );
    }
    // Existing data is never given up for a backup that cannot be read.
    if (hasKey(config) || existsSync(database)) {
      loadCipher(config, keyCheck);
    }
    copyDatabase(file, database, () => {
      // A log left by a crash belongs to the old database.
      rmSync(`${database}-wal`, { force: true });
      rmSync(`${database}-shm`, { force: true });
    });
  } finally {
    lock.close();
  }
  const key = hasKey(config)
    ? keyReminder(config)
    : `The key is not in the backup: before serving, set DATA_KEY or put back ${keyFile(config)}.`;
  return `Restored ${file} to ${config.DATA_DIR}.\n${key}`;
}
