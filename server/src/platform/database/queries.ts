// Small pieces that the domains build their queries from.
import type { Page, PageQuery } from '@agenda/contract';
import {
  type Compilable,
  type CompiledQuery,
  type RawBuilder,
  type SelectQueryBuilder,
  sql,
} from 'kysely';
import * as z from 'zod';

import { invalid } from '../errors';

import type { Db } from './engine';

/** SQLite takes no boolean, so both engines store 0 or 1. */
export type Flag = number;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

export const rowCount = sql<number>`count(*)`;

/**
 * A growing id that follows the system's clock, in milliseconds. A counter
 * would go back with a restore, and give out again what phones and mails hold.
 */
export function unusedId(table: string): RawBuilder<number> {
  const now = Date.now();
  return sql`(select case when max(id) >= ${now} then max(id) + 1 else ${now} end
    from ${sql.table(table)})`;
}

/** Gathers a group's ids in one value, far cheaper than a row for each. */
export const idList = (column: string): RawBuilder<string> =>
  sql`string_agg(cast(${sql.ref(column)} as text), ',')`;

export const parseIdList = (list: string): number[] =>
  JSON.parse(`[${list}]`) as number[];

class Slot {
  constructor(readonly name: string) {}
}

/** For hot paths: builds the SQL once, and only binds values afterwards. */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>
): (db: Db, values: Values) => Promise<Row[]> {
  const slots = new Proxy({}, { get: (_, name) => new Slot(String(name)) });
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, values) => {
    const dialect = db.getExecutor().adapter;
    const query =
      byDialect.get(dialect) ?? build(db, slots as Values).compile();
    byDialect.set(dialect, query);
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? values[value.name as keyof Values] : value
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

const cursorParts = z.tuple([z.string(), z.string()]);
export type Position = z.output<typeof cursorParts>;

export const badCursor = (): Error => invalid({ cursor: 'Página inválida.' });

export const encodeCursor = (position: Position): string =>
  Buffer.from(position.join('|')).toString('base64url');

export function decodeCursor(cursor: string): Position {
  const text = Buffer.from(cursor, 'base64url').toString();
  const parsed = cursorParts.safeParse(text.split('|'));
  if (!parsed.success || text.includes('\0')) {
    throw badCursor();
  }
  return parsed.data;
}

/** Expects one row more than `limit`, which tells that a next page exists. */
export function cutPage<Row>(
  rows: Row[],
  limit: number,
  cursorOf: (last: Row) => string
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? cursorOf(last) : null,
  };
}

type Order = 'asc' | 'desc';

/** Orders by a text column and the id, from just past `position`. */
export function seek<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  [table, column, order]: [NoInfer<Table> & string, string, Order],
  position?: Position
): SelectQueryBuilder<Schema, Table, Row> {
  const key = sql.ref(`${table}.${column}`);
  const id = sql.ref(`${table}.id`);
  const beyond = sql.raw(order === 'asc' ? '>' : '<');
  const ordered = query.orderBy(key, order).orderBy(id, order);
  return position
    ? ordered.where(
        sql<boolean>`(${key}, ${id}) ${beyond} (${position[0]}, ${position[1]})`
      )
    : ordered;
}

export async function paginate<
  Schema,
  Table extends keyof Schema,
  Row extends { id: string },
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  sort: [NoInfer<Table> & string, keyof Row & string, Order],
  { cursor, limit }: PageQuery
): Promise<Page<Row>> {
  const rows = await seek(
    query,
    sort,
    cursor ? decodeCursor(cursor) : undefined
  )
    .limit(limit + 1)
    .execute();
  return cutPage(rows as Row[], limit, (last) =>
    encodeCursor([String(last[sort[1]]), last.id])
  );
}

export const mapPage = <Row, Item>(
  page: Page<Row>,
  present: (row: Row) => Item
): Page<Item> => ({ ...page, items: page.items.map(present) });
