// What the server last said, by path, with the change log laid on top. Screens
// draw from here and nowhere else.
import { currentInstant, type Instant } from '@agenda/contract';
import { create } from 'zustand';

import {
  asFailure,
  type Failure,
  noConnection,
  type Source,
} from '@app/services/http';

import {
  type Change,
  changesAfter,
  clearChangeLog,
  dropChangesThrough,
  nextTick,
  restoreChangeLog,
  useChangeLog,
} from './changeLog';
import { useConnection } from './connection';
import { type Answer, DeviceCache } from './deviceCache';
import { isKept, KEPT } from './kept';
import { type CachedPage, fetchPages } from './pages';
import { followsChanges, withChanges } from './views';

/** Sources that are neither kept nor on a screen, held for a quick return. */
const MAX_IDLE_SOURCES = 20;

/** For `refresh`: lets go of the pages after the first. */
export const FIRST_PAGE_ONLY = -Infinity;

interface CacheState {
  pages: Record<string, CachedPage[] | undefined>;
  /** When the server last vouched for each path. */
  checkedAt: Record<string, Instant | undefined>;
  failures: Record<string, Failure | undefined>;
}

interface Slot {
  source: Source<unknown>;
  answer?: Answer;
  failure?: Failure;
  /** What screens see. */
  pages?: CachedPage[];
  /** The tick of the request that is under way. */
  asking?: number;
  lastLoad?: Promise<boolean>;
  /** Loads not yet begun, by how many more pages they want. */
  waiting: Map<number, Promise<boolean>>;
}

export const useCache = create<CacheState>(() => ({
  pages: {},
  checkedAt: {},
  failures: {},
}));

/** Least recently asked for first. An answer whose slot is gone is dropped. */
const slots = new Map<string, Slot>();
const readers = new Set<{ path: string }>();
let device = new DeviceCache();

function publish(): void {
  const each = <Value>(pick: (slot: Slot) => Value): Record<string, Value> =>
    Object.fromEntries([...slots].map(([path, slot]) => [path, pick(slot)]));
  useCache.setState({
    pages: each(({ pages }) => pages),
    checkedAt: each(({ answer }) => answer?.checkedAt),
    failures: each(({ failure }) => failure),
  });
}

function redraw(slot: Slot): void {
  const { answer, source } = slot;
  const { read } = useChangeLog.getState().unsent;
  const unsent: Change[] = read.length
    ? [{ kind: 'read', ids: read, at: currentInstant() }]
    : [];
  slot.pages =
    answer &&
    withChanges(source.path, answer.pages, [
      ...changesAfter(answer.tick),
      ...unsent,
    ]);
}

useChangeLog.subscribe(() => {
  slots.forEach(redraw);
  publish();
});

export const isOnScreen = ({ path }: Source<unknown>): boolean =>
  [...readers].some((reader) => reader.path === path);

/** The last change that a slot can do without. */
const upToDateThrough = ({ source, answer, asking }: Slot): number =>
  (followsChanges(source.path) ? (answer?.tick ?? asking) : undefined) ??
  Infinity;

/** Drops the changes that no source in use needs, and idle sources that do. */
function evict(): void {
  const all = [...slots.values()];
  const idle = all.filter(
    ({ source, asking, waiting }) =>
      !isKept(source.path) && !isOnScreen(source) && !asking && !waiting.size
  );
  const spent = Math.min(
    ...all.filter((slot) => !idle.includes(slot)).map(upToDateThrough)
  );
  idle.forEach((slot, index) => {
    if (
      index < idle.length - MAX_IDLE_SOURCES ||
      changesAfter(upToDateThrough(slot)).some(({ tick }) => tick <= spent)
    ) {
      slots.delete(slot.source.path);
    }
  });
  dropChangesThrough(spent);
  publish();
}

/** Keeps a path in memory. Returns the function to call on unmounting. */
export function hold(path: string): () => void {
  const reader = { path };
  readers.add(reader);
  return () => void readers.delete(reader);
}

function slotFor(source: Source<unknown>): Slot {
  const slot = slots.get(source.path) ?? { source, waiting: new Map() };
  slots.delete(source.path);
  slots.set(source.path, slot);
  return slot;
}

const saveKept = (): void => device.save((path) => slots.get(path)?.answer);

function store(slot: Slot, answer: Answer): void {
  slot.answer = answer;
  slot.failure = undefined;
  redraw(slot);
  if (isKept(slot.source.path)) {
    saveKept();
  }
}

export const cached = <Data>(source: Source<Data>): Data | undefined =>
  useCache.getState().pages[source.path]?.[0]?.body as Data | undefined;

/** When the request for the cached answer was made; 0 if there is none. */
export const tickOf = ({ path }: Source<unknown>): number =>
  slots.get(path)?.answer?.tick ?? 0;

/** The sources whose answers are older than a logged change. */
export const laggingSources = (): Source<unknown>[] =>
  [...slots.values()]
    .filter((slot) => changesAfter(upToDateThrough(slot)).length)
    .map(({ source }) => source)
    .filter((source) => isKept(source.path) || isOnScreen(source));

/** For a write whose answer is the new value. */
export function remember<Data>(source: Source<Data>, body: Data): void {
  store(slotFor(source), {
    pages: [{ url: source.path, body }],
    checkedAt: currentInstant(),
    tick: nextTick(),
  });
  publish();
}

/**
 * Rewrites every cached page; `edit` gives back one that it leaves alone. A
 * changed page loses its ETag, as it is no longer what the server sent.
 */
export function amend(
  edit: (body: unknown, place: { path: string; page: number }) => unknown
): void {
  for (const [path, slot] of slots) {
    const { answer } = slot;
    const pages = answer?.pages.map((old, page) => {
      const body = edit(old.body, { path, page });
      return body === old.body ? old : { url: old.url, body };
    });
    if (answer && pages?.some((one, page) => one !== answer.pages[page])) {
      store(slot, { ...answer, pages });
    }
  }
  publish();
}

async function load(slot: Slot, extraPages: number): Promise<boolean> {
  const { source, answer: old } = slot;
  const isCurrent = (): boolean => slots.get(source.path) === slot;
  if (!isCurrent()) {
    return false;
  }
  const asked = { checkedAt: currentInstant(), tick: nextTick() };
  slot.asking = asked.tick;
  try {
    if (!useConnection.getState().connected) {
      throw noConnection();
    }
    const known = old?.pages ?? [];
    const pages = await (extraPages === FIRST_PAGE_ONLY
      ? fetchPages(source, known.length > 1 ? known.slice(0, 1) : known, 0)
      : fetchPages(source, known, extraPages));
    // A write's answer that came meanwhile is newer than this one.
    if (isCurrent() && old === slot.answer) {
      store(slot, { ...asked, pages });
    }
    return isCurrent();
  } catch (error) {
    const failure = asFailure(error);
    if (slot.failure?.message !== failure.message) {
      slot.failure = failure;
    }
    if (failure.status === 404) {
      slot.answer = slot.pages = undefined;
    }
    return false;
  } finally {
    slot.asking = undefined;
    if (isCurrent()) {
      evict();
    }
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
  const slot = slotFor(source);
  let queued = slot.waiting.get(extraPages);
  if (!queued) {
    queued = slot.lastLoad = Promise.resolve(slot.lastLoad).then(() => {
      slot.waiting.delete(extraPages);
      return load(slot, extraPages);
    });
    slot.waiting.set(extraPages, queued);
  }
  return queued;
}

/** What the server says now, for a decision that an old answer must not make. */
export async function fetchNow<Data>(source: Source<Data>): Promise<Data> {
  const data = (await refresh(source)) && cached(source);
  if (!data) {
    throw useCache.getState().failures[source.path] ?? noConnection();
  }
  return data;
}

export async function restoreCache(): Promise<void> {
  const answers = await device.restore();
  for (const source of KEPT) {
    slotFor(source).answer = answers.get(source.path);
  }
  await restoreChangeLog([...answers.values()].map(({ tick }) => tick));
  saveKept();
}

export function clearCache(): void {
  slots.clear();
  device = new DeviceCache();
  clearChangeLog();
  publish();
}
