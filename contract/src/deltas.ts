// A list page told as its difference from a page that the client holds, after
// RFC 3229: `A-IM` asks for it, `If-None-Match` names the base, 226 answers.
import type { Page } from './http';

export const DELTA_FORMAT = 'item-runs';
export const DELTA_STATUS = 226;
export const ACCEPT_DELTA = { 'A-IM': DELTA_FORMAT } as const;

/** Consecutive items of the base page, each with `fields` set on it. */
export type ItemRun<Item> = [
  start: number,
  count: number,
  fields?: Partial<Item>,
];

export interface PageDelta<Item> {
  /** The new page in order: runs, and whole items that are new or edited. */
  parts: (ItemRun<Item> | Item)[];
  nextCursor: string | null;
}

function withFields<Item extends object>(
  item: Item,
  fields: Partial<Item> = {}
): Item {
  const same = Object.entries(fields).every(
    ([field, value]) =>
      JSON.stringify(item[field as keyof Item]) === JSON.stringify(value)
  );
  return same ? item : { ...item, ...fields };
}

/**
 * The new page, in which unchanged items keep their identity. Null means that
 * `base` is not the page that the delta was made for.
 */
export function applyDelta<Item extends { id: string }>(
  base: readonly Item[],
  { parts, nextCursor }: PageDelta<Item>
): Page<Item> | null {
  const items: Item[] = [];
  for (const part of parts) {
    if (Array.isArray(part)) {
      const [start, count, fields] = part;
      if (start + count > base.length) {
        return null;
      }
      const run = base.slice(start, start + count);
      items.push(...run.map((item) => withFields(item, fields)));
    } else {
      items.push(part);
    }
  }
  return { items, nextCursor };
}
