import { mkdirSync } from 'node:fs';

import { sql } from 'kysely';

import type { Config } from '../config';
import { errorCode, OperatorError } from '../errors';

import type { Engine, EngineOptions } from './engine';

export function makeDataDir({ DATA_DIR }: Config): void {
  try {
    mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  } catch (error) {
    throw new OperatorError(`cannot use DATA_DIR: ${(error as Error).message}`);
  }
}

// Each driver is loaded only when used, to keep the other out of memory.
export async function openEngine(
  config: Config,
  options: EngineOptions
): Promise<Engine> {
  makeDataDir(config);
  try {
    const engine = config.DATABASE_URL
      ? (await import('./postgres')).openPostgres(config.DATABASE_URL, options)
      : (await import('./sqlite')).openSqlite(config.DATA_DIR, options);
    await sql`select 1`.execute(engine.db);
    return engine;
  } catch (error) {
    const setting = config.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    throw new OperatorError(
      `cannot open the database (${setting}): ${describeOutage(error)}`
    );
  }
}

/** Whether the database is down, full or busy, rather than misused. */
export const isOutage = (error: unknown): boolean =>
  /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN)|ENOSPC|ECONN|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|(08|53|57|58)\w{3}$)/.test(
    errorCode(error)
  ) ||
  // node-postgres gives these no code.
  /^(Connection terminated|Client has encountered|timeout exceeded|Query read timeout)/.test(
    (error as Error).message
  );

export function describeOutage(error: unknown): string {
  const reason = (error as Error).message || errorCode(error);
  return /^(SQLITE_(FULL|IOERR)|ENOSPC|53100)/.test(errorCode(error))
    ? `${reason}; check that the disk is not full`
    : reason;
}
