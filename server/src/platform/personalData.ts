import type { Db } from './database/engine';
import type { Tables } from './database/tables';
import type { Scope, Work } from './service';

/** What a domain holds about a member: how it is handed over and erased. */
export interface PersonalData {
  /** The tables that it answers for. A test checks that none is left out. */
  tables: (keyof Tables)[];
  /** The sections that it adds to the member's export. */
  export(scope: Scope, userId: number): Promise<object>;
  erase(work: Work, userId: number): Promise<void>;
}

type OwnedTable = {
  [Table in keyof Tables]: 'userId' extends keyof Tables[Table] ? Table : never;
}[keyof Tables];

export async function deleteOwned(
  db: Db,
  userId: number,
  ...tables: OwnedTable[]
): Promise<void> {
  for (const table of tables) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
}

/** A page that holds the whole list. */
export const EVERYTHING = { limit: 1_000_000 };
