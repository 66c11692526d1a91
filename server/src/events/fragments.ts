// Each event's JSON, written once per change and shared by every list.
import { eventRecord } from '@agenda/contract';
import { LRUCache } from 'lru-cache';

import { sha256 } from '../platform/cipher';
import type { Scope } from '../platform/service';

import type { ListedRow } from './listQuery';
import { type EventRow, toEvent } from './store';

/** What identifies a listed event, without the weight of its text. */
export interface Stamp extends ListedRow {
  /** Of the whole event but its head count. */
  contentDigest: string;
}

export interface Fragment {
  stamp: Stamp;
  /** Unique in this process. */
  serial: number;
  /** Cut off where the reader's registration goes. */
  json: Buffer;
}

const CACHE_BYTES = 8 * 1024 * 1024;
const FRAGMENT_OVERHEAD_BYTES = 400;
const CONTENT_FIELDS = eventRecord
  .omit({ registeredCount: true, myRegistration: true })
  .keyof().options;

let lastSerial = 0;

function toFragment(row: EventRow): Fragment {
  const { id, version, updatedAt, registeredCount } = row;
  const content = JSON.stringify(toEvent(row), CONTENT_FIELDS).slice(0, -1);
  const contentDigest = sha256(content);
  return {
    stamp: { id, version, updatedAt, registeredCount, contentDigest },
    serial: ++lastSerial,
    json: Buffer.from(
      `${content},"registeredCount":${registeredCount},"myRegistration":`
    ),
  };
}

const isCurrent = (stamp: Stamp, row: ListedRow): boolean =>
  stamp.version === row.version &&
  stamp.updatedAt === row.updatedAt &&
  stamp.registeredCount === row.registeredCount;

export class FragmentCache {
  readonly #byId: LRUCache<string, Fragment>;

  /** `onFull` must let go of the fragments held elsewhere. */
  constructor(onFull: () => void) {
    this.#byId = new LRUCache({
      maxSize: CACHE_BYTES,
      sizeCalculation: ({ json }) => json.length + FRAGMENT_OVERHEAD_BYTES,
      dispose: (_fragment, _id, reason) => reason === 'evict' && onFull(),
    });
  }

  /** Reads in full only the events that changed since they were last listed. */
  async of({ db }: Scope, rows: ListedRow[]): Promise<Fragment[]> {
    const ready = new Map<string, Fragment>();
    const missing: string[] = [];
    for (const row of rows) {
      const known = this.#byId.get(row.id);
      if (known && isCurrent(known.stamp, row)) {
        ready.set(row.id, known);
      } else {
        missing.push(row.id);
      }
    }
    if (missing.length) {
      const changed = await db
        .selectFrom('events')
        .selectAll()
        .where('id', 'in', missing)
        .execute();
      for (const row of changed) {
        const fragment = toFragment(row);
        ready.set(row.id, fragment);
        this.#byId.set(row.id, fragment);
      }
    }
    // A draft may have been deleted between the two queries.
    return rows.flatMap(({ id }) => ready.get(id) ?? []);
  }
}
