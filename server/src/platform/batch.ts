/**
 * Gathers items and hands them over in bounded groups, one group at a time,
 * so that a crowd costs few queries and leaves room for other work.
 */
export class Batch<Item> {
  #waiting: Item[] = [];
  #draining: Promise<void> | undefined;

  /** `handle` deals with its own failures. */
  constructor(
    private readonly handle: (items: Item[]) => Promise<void>,
    private readonly groupSize: number
  ) {}

  add(item: Item): void {
    this.#waiting.push(item);
    this.#draining ??= this.#drain();
  }

  async idle(): Promise<void> {
    await this.#draining;
  }

  async #drain(): Promise<void> {
    while (this.#waiting.length) {
      await new Promise((resolve) => setImmediate(resolve));
      await this.handle(this.#waiting.splice(0, this.groupSize));
    }
    this.#draining = undefined;
  }
}

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}
