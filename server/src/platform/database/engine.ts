import type { Kysely, RawBuilder } from 'kysely';

import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export interface PeerListener {
  onMessage(message: string): void;
  /** The link was down, so messages may have been missed. */
  onReconnect(): void;
}

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  name: 'sqlite' | 'postgres';
  db: Db;
  /** Opens a transaction that excludes every other writer. */
  beginWrite: string;
  /** A subquery of one column, `value`, from a list of any length. */
  integers(values: number[]): RawBuilder<number>;
  texts(values: string[]): RawBuilder<string>;
  /** The same, with an integer column `key` beside the text `value`. */
  pairs(values: Record<number, string>): RawBuilder<unknown>;
  /** Reaches the other instances if and when the transaction commits. */
  tellPeers(db: Db, message: string): Promise<void>;
  /** Takes this process's place as a serving instance. */
  join(listener: PeerListener): Promise<void>;
  /** Removes what deleted rows left behind in the engine's own files. */
  scrub(): void;
  close(): Promise<void>;
}
