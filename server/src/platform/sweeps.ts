// What has expired goes in small slices, with others' work in between.
import { type RawBuilder, sql } from 'kysely';

import type { Tables } from './database/tables';
import type { Work } from './service';

export const ROWS_PER_SLICE = 1000;

/** Removes one slice, and resolves to its size. It runs until that is 0. */
export type Sweep = (work: Work) => Promise<number>;

/** A table, and the columns of its primary key. */
type Keyed<Table extends keyof Tables> = [
  Table,
  ...(keyof Tables[Table] & string)[],
];

export async function deleteSlice<Table extends keyof Tables>(
  { db }: Work,
  [name, ...columns]: Keyed<Table>,
  condition: RawBuilder<unknown>,
  size = ROWS_PER_SLICE
): Promise<number> {
  const table = sql.table(name);
  const key = sql.join(columns.map((column) => sql.ref(column)));
  const { numAffectedRows } = await sql`delete from ${table} where (${key}) in
    (select ${key} from ${table} where ${condition} limit ${size})`.execute(db);
  return Number(numAffectedRows);
}

export const expiredRows =
  <Table extends keyof Tables>(...keyed: Keyed<Table>): Sweep =>
  (work) =>
    deleteSlice(work, keyed, sql`"expiresAt" <= ${work.now}`);
