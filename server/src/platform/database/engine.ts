import type { Kysely, RawBuilder } from 'kysely';

import type { Logger } from '../log';

import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export interface PeerListener {
  onMessage(message: string): void;
  /** The link was down, so messages may have been missed. */
  onReconnect(): void;
}

export interface EngineOptions {
  log: Logger;
  /** Called before each query of the reader, and may refuse it by throwing. */
  beforeRead?(): void;
}

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  name: 'sqlite' | 'postgres';
  /** The writer's handle. */
  db: Db;
  /** Sees what is committed, and waits for no write. */
  reader: Db;
  /**
   * Opens a transaction that excludes every other writer, after a bounded wait.
   * `askedAt` is when the write was queued, by `performance.now()`.
   */
  beginWrite(db: Db, askedAt: number): Promise<void>;
  /** A subquery of one column, `value`, from a list of any length. */
  integers(values: number[]): RawBuilder<number>;
  texts(values: string[]): RawBuilder<string>;
  /** The same, with an integer column `key` beside the text `value`. */
  pairs(values: Record<number, string>): RawBuilder<unknown>;
  /** In a write: true once after the data was put back from a backup. */
  takeRestoreMark(db: Db): Promise<boolean>;
  /** Reaches the other instances if and when the transaction commits. */
  tellPeers(db: Db, message: string): Promise<void>;
  /** Takes this process's place as a serving instance. */
  join(listener: PeerListener): Promise<void>;
  /**
   * Removes what deleted rows left behind in the engine's own files, as
   * soon as no other process is using them.
   */
  scrub(): void;
  close(): Promise<void>;
}
