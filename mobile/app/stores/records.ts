export interface Identified {
  id: string;
}

/**
 * Changes the record with this id wherever a body holds it, or takes it out of
 * its list if `change` gives nothing. What is untouched keeps its identity.
 */
export function rewriteRecord<Item extends Identified>(
  body: unknown,
  id: string,
  change: (record: Item) => Item | undefined
): unknown {
  function visit(value: unknown): unknown {
    if (typeof value !== 'object' || value === null) {
      return value;
    }
    if ((value as Identified).id === id) {
      return change(value as Item);
    }
    const parts = Object.entries(value).map(([key, old]) => ({
      key,
      old: old as unknown,
      now: visit(old),
    }));
    if (parts.every(({ old, now }) => old === now)) {
      return value;
    }
    return Array.isArray(value)
      ? parts.map(({ now }) => now).filter((now) => now !== undefined)
      : Object.fromEntries(parts.map(({ key, old, now }) => [key, now ?? old]));
  }
  return visit(body) ?? body;
}
