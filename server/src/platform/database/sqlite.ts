import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, type RawBuilder, sql, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

import { errorCode, OperatorError } from '../errors';

import type { Engine } from './engine';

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

export function openSqlite(dataDir: string): Engine {
  const file = new Sqlite(databaseFile(dataDir));
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');
  file.pragma('secure_delete = ON');

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 400,
    memoMethod: (text) => file.prepare(text),
  });
  const db: Engine['db'] = new Kysely({
    dialect: new SqliteDialect({
      database: {
        prepare: (text) => statements.memo(text),
        close: () => file.close(),
      },
    }),
  });
  let lock: Sqlite.Database | undefined;

  return {
    name: 'sqlite',
    db,
    beginWrite: 'begin immediate',
    integers: listOf,
    texts: listOf,
    pairs: (values) =>
      sql`(select cast(key as integer) as key, value from json_each(${JSON.stringify(values)}))`,
    tellPeers: async () => undefined,
    async join() {
      lock = lockDataDir(dataDir);
    },
    scrub: () => file.pragma('wal_checkpoint(TRUNCATE)'),
    async close() {
      await db.destroy();
      lock?.close();
    },
  };
}
