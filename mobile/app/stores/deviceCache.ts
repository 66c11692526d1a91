// The kept sources on the device, in format 1: an index, and each page apart.
import type { Instant } from '@agenda/contract';

import {
  readVault,
  removeFromVault,
  storedSize,
  vaultNames,
  writeVault,
} from '@app/services/vault';

import { KEPT } from './kept';
import type { CachedPage } from './pages';

/** Android gives the app 6 MB in all, and cannot read back a value over 2 MB. */
const MAX_BYTES = { total: 2_500_000, page: 1_900_000 };

export interface Answer {
  /** As served, since the next request builds on them and their ETags. */
  pages: CachedPage[];
  checkedAt: Instant;
  /** Where its request stands in the change log. */
  tick: number;
}

type Index = Record<
  string,
  { pageCount: number; checkedAt: Instant; tick?: number } | undefined
>;

const sizes = new WeakMap<CachedPage, number>();

function sizeOf(page: CachedPage): number {
  const size = sizes.get(page) ?? storedSize(page);
  sizes.set(page, size);
  return size;
}

export class DeviceCache {
  /** The pages on the device, by name; null if its content is of no use. */
  private readonly stored = new Map<string, CachedPage | null>();

  /** A list that lost a page opens with those before it. */
  async restore(): Promise<Map<string, Answer>> {
    const index = (await readVault<Index>('index')) ?? {};
    const answers = new Map<string, Answer>();
    for (const name of await vaultNames()) {
      if (name.includes('#')) {
        this.stored.set(name, null);
      }
    }
    for (const { path } of KEPT) {
      const { pageCount = 0, checkedAt = '', tick = 0 } = index[path] ?? {};
      const pages: CachedPage[] = [];
      while (pages.length < pageCount) {
        const name = `${path}#${pages.length}`;
        const page = await readVault<CachedPage>(name);
        if (!page) {
          break;
        }
        this.stored.set(name, page);
        pages.push(page);
        answers.set(path, { pages, checkedAt, tick });
      }
    }
    return answers;
  }

  /** Leaves on the device what fits of these answers, and no other page. */
  save(answerTo: (path: string) => Answer | undefined): void {
    const index: Index = {};
    const wanted = new Map<string, CachedPage>();
    let room = MAX_BYTES.total;
    // Every source's first page comes before any source's second.
    for (let number = 0, fitting = KEPT; fitting.length; number++) {
      fitting = fitting.filter(({ path }) => {
        const answer = answerTo(path);
        const page = answer?.pages[number];
        if (!page || sizeOf(page) > Math.min(room, MAX_BYTES.page)) {
          return false;
        }
        const { checkedAt, tick } = answer;
        room -= sizeOf(page);
        wanted.set(`${path}#${number}`, page);
        index[path] = { pageCount: number + 1, checkedAt, tick };
        return true;
      });
    }
    for (const name of this.stored.keys()) {
      if (!wanted.has(name)) {
        this.stored.delete(name);
        void removeFromVault(name);
      }
    }
    wanted.forEach((page, name) => void this.write(name, page));
    void writeVault('index', index);
  }

  private async write(name: string, page: CachedPage): Promise<void> {
    if (this.stored.get(name) !== page) {
      this.stored.set(name, page);
      if (!(await writeVault(name, page)) && this.stored.get(name) === page) {
        this.stored.set(name, null);
      }
    }
  }
}
