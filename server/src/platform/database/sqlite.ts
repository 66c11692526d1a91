import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  type RawBuilder,
  sql,
  SqliteDialect,
} from 'kysely';
import { LRUCache } from 'lru-cache';

import { errorCode, OperatorError } from '../errors';

import type { Db, Engine, EngineOptions } from './engine';

const BEGIN_WRITE = CompiledQuery.raw('begin immediate');
const LOCK_WAIT_MS = 5000;
const LONGEST_PAUSE_MS = 50;
const SCRUB_RETRY_MS = { busy: 1000, failed: 60_000 };
/** Every commit empties this cache, and the system keeps the pages anyway. */
const READER_CACHE_KIB = 1024;

export const databaseFile = (dataDir: string): string =>
  join(dataDir, 'agenda.db');

/** Held until closed, and released by the system if the process dies. */
export function lockDataDir(dataDir: string): Sqlite.Database {
  const lock = new Sqlite(join(dataDir, 'serve.lock'), { timeout: 0 });
  try {
    return lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    throw errorCode(error) === 'SQLITE_BUSY'
      ? new OperatorError(
          `another process is serving ${dataDir}; stop it first`
        )
      : error;
  }
}

const listOf = <Value>(values: Value[]): RawBuilder<Value> =>
  sql`(select value from json_each(${JSON.stringify(values)}))`;

function handleOn(file: Sqlite.Database, beforeQuery?: () => void): Db {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 400,
    memoMethod: (text) => file.prepare(text),
  });
  return new Kysely({
    dialect: new SqliteDialect({
      database: {
        prepare(text) {
          beforeQuery?.();
          return statements.memo(text);
        },
        close: () => file.close(),
      },
    }),
  });
}

/**
 * SQLite's own wait for the lock would stop the event loop, so this one sleeps
 * between tries. Writes queued behind a long wait do not each start a new one.
 */
function patientBegin(): Engine['beginWrite'] {
  let lockedSince: number | undefined;
  return async (db, askedAt) => {
    for (let pause = 1; ; pause = Math.min(2 * pause, LONGEST_PAUSE_MS)) {
      try {
        await db.executeQuery(BEGIN_WRITE);
        lockedSince = undefined;
        return;
      } catch (error) {
        if (!errorCode(error).startsWith('SQLITE_BUSY')) {
          throw error;
        }
        const now = performance.now();
        lockedSince ??= now;
        if (now - Math.max(lockedSince, askedAt) >= LOCK_WAIT_MS) {
          throw error;
        }
      }
      await sleep(pause);
    }
  };
}

/** False if a backup or a write is using the log, which then stays. */
function emptyLog(file: Sqlite.Database): boolean {
  return (
    !file.inTransaction &&
    file.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0
  );
}

export const markAsCopy = (file: Sqlite.Database): unknown =>
  file.pragma('user_version = 1');

async function takeRestoreMark(db: Db): Promise<boolean> {
  const { rows } =
    await sql`select 1 from pragma_user_version where user_version = 1`.execute(
      db
    );
  if (rows.length) {
    await sql`pragma user_version = 0`.execute(db);
  }
  return rows.length > 0;
}

export function openSqlite(
  dataDir: string,
  { log, beforeRead }: EngineOptions
): Engine {
  const writing = new Sqlite(databaseFile(dataDir));
  writing.pragma('journal_mode = WAL');
  writing.pragma('synchronous = FULL');
  writing.pragma('foreign_keys = ON');
  writing.pragma('secure_delete = ON');
  writing.pragma('busy_timeout = 0');
  const reading = new Sqlite(databaseFile(dataDir), { readonly: true });
  reading.pragma(`cache_size = -${READER_CACHE_KIB}`);

  let lock: Sqlite.Database | undefined;
  let nextScrub: NodeJS.Timeout | undefined;

  function scrub(): void {
    clearTimeout(nextScrub);
    try {
      if (!emptyLog(writing)) {
        nextScrub = setTimeout(scrub, SCRUB_RETRY_MS.busy);
      }
    } catch (err) {
      log.error({ err }, 'erased data is still in the log; will retry');
      nextScrub = setTimeout(scrub, SCRUB_RETRY_MS.failed);
    }
  }

  return {
    name: 'sqlite',
    db: handleOn(writing),
    reader: handleOn(reading, beforeRead),
    beginWrite: patientBegin(),
    integers: listOf,
    texts: listOf,
    pairs: (values) =>
      sql`(select cast(key as integer) as key, value from json_each(${JSON.stringify(values)}))`,
    takeRestoreMark,
    tellPeers: async () => undefined,
    async join() {
      lock = lockDataDir(dataDir);
      // The last process may have stopped before its turn came.
      scrub();
    },
    scrub,
    async close() {
      clearTimeout(nextScrub);
      // The last to close folds the log into the file, which a reader cannot.
      reading.close();
      writing.close();
      lock?.close();
    },
  };
}
