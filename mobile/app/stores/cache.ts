// What the server last said, by path. Screens draw from here and nowhere else.
import { currentInstant, type Instant } from '@agenda/contract';
import { create } from 'zustand';

import {
  asFailure,
  type Failure,
  noConnection,
  type Source,
} from '@app/services/http';
import { readVault, writeVault } from '@app/services/vault';

import { useConnection } from './connection';
import { type CachedPage, fetchPages } from './pages';

interface CacheState {
  pages: Record<string, CachedPage[] | undefined>;
  /** When the server last vouched for each path. */
  checkedAt: Record<string, Instant | undefined>;
  failures: Record<string, Failure | undefined>;
}

/** What is on the device. Each page is stored apart, as Android caps a value. */
type StoredIndex = Record<string, { pageCount: number; checkedAt: Instant }>;

const EMPTY: CacheState = { pages: {}, checkedAt: {}, failures: {} };
export const useCache = create<CacheState>(() => EMPTY);

/** Replaced on sign-out, which is how a late answer knows that it is late. */
const newAccount = (): {
  index: StoredIndex;
  running: Map<string, Promise<unknown>>;
  waiting: Map<string, Promise<boolean>>;
} => ({ index: {}, running: new Map(), waiting: new Map() });
let account = newAccount();

function update(
  path: string,
  change: { [Part in keyof CacheState]?: CacheState[Part][string] }
): void {
  useCache.setState((state) =>
    Object.fromEntries(
      Object.entries(change).map(([part, value]) => [
        part,
        { ...state[part as keyof CacheState], [path]: value },
      ])
    )
  );
}

function store(
  { path, kept }: Source<unknown>,
  pages: CachedPage[],
  checkedAt: Instant
): void {
  const old = useCache.getState().pages[path];
  update(path, { pages, checkedAt, failures: undefined });
  if (kept) {
    pages.forEach((page, number) => {
      if (page !== old?.[number]) {
        void writeVault(`${path}#${number}`, page);
      }
    });
    account.index[path] = { pageCount: pages.length, checkedAt };
    void writeVault('index', account.index);
  }
}

export const cached = <Data>(source: Source<Data>): Data | undefined =>
  useCache.getState().pages[source.path]?.[0]?.body as Data | undefined;

/** For a write whose answer is the new value. */
export const remember = <Data>(source: Source<Data>, body: Data): void =>
  store(source, [{ url: source.path, body }], currentInstant());

async function load(
  source: Source<unknown>,
  extraPages: number
): Promise<boolean> {
  const { path } = source;
  const owner = account;
  const old = useCache.getState().pages[path];
  const askedAt = currentInstant();
  try {
    if (!useConnection.getState().connected) {
      throw noConnection();
    }
    const pages = await fetchPages(source, old ?? [], extraPages);
    // A write's answer that came meanwhile is newer than this one.
    if (owner === account && old === useCache.getState().pages[path]) {
      store(source, pages, askedAt);
    }
    return owner === account;
  } catch (error) {
    const failure = asFailure(error);
    const known = useCache.getState().failures[path];
    if (owner === account && known?.message !== failure.message) {
      update(path, {
        failures: failure,
        ...(failure.status === 404 && { pages: undefined }),
      });
    }
    return false;
  }
}

/**
 * Resolves to whether the server answered. A path loads once at a time, and
 * calls made meanwhile share one more load.
 */
export function refresh(
  source: Source<unknown>,
  extraPages = 0
): Promise<boolean> {
  const owner = account;
  const { running, waiting } = owner;
  const { path } = source;
  const ticket = `${extraPages}${path}`;
  const queued =
    waiting.get(ticket) ??
    Promise.resolve(running.get(path)).then(() => {
      waiting.delete(ticket);
      return owner === account && load(source, extraPages);
    });
  if (!waiting.has(ticket)) {
    waiting.set(ticket, queued);
    running.set(path, queued);
  }
  return queued;
}

export async function restoreCache(): Promise<void> {
  account.index = (await readVault<StoredIndex>('index')) ?? {};
  for (const [path, { pageCount, checkedAt }] of Object.entries(
    account.index
  )) {
    const pages = await Promise.all(
      Array.from({ length: pageCount }, (_, number) =>
        readVault<CachedPage>(`${path}#${number}`)
      )
    );
    if (pages.every((page) => page !== undefined)) {
      update(path, { pages, checkedAt });
    }
  }
}

export function clearCache(): void {
  account = newAccount();
  useCache.setState(EMPTY);
}
