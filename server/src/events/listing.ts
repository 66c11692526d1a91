// The event lists. Everyone polls them, so a page is built once per revision
// of the events, and recent pages are remembered as bases for deltas.
import { LRUCache } from 'lru-cache';

import { sha256 } from '../platform/cipher';
import type { Viewer } from '../platform/http/api';
import type { Scope } from '../platform/service';

import { type Fragment, FragmentCache, type Stamp } from './fragments';
import { type ListQuery, nextBoundary, selectPage } from './listQuery';
import { type MyRegistrations, registrationsOf } from './store';

/** A page as every reader sees it. */
export interface SharedPage {
  /** Of its content, so the same on every instance and after a restart. */
  digest: string;
  shown: readonly Stamp[];
  fragments: readonly Fragment[];
  nextCursor: string | null;
}

export interface OwnRegistrations {
  digest: string;
  byEvent: MyRegistrations;
}

/** One reader's view of a list. */
export interface OpenList {
  page: SharedPage;
  /** Known with no query if the reader has asked since the last write. */
  ownDigest?: string;
  loadOwn(): Promise<OwnRegistrations>;
  /** A recent page that this reader could have been given by this list. */
  recall(digest: string): readonly Stamp[] | undefined;
}

/** What holds until the next write, or until the clock reorders a list or steps back. */
interface Epoch {
  revision: string;
  since: string;
  until: string;
  pages: LRUCache<string, SharedPage>;
  building: Map<string, Promise<SharedPage>>;
  ownDigests: Map<number, string>;
}

const PAGES_BYTES = 8 * 1024 * 1024;
/** About 2,000 pages of 200 events. */
const HISTORY_BYTES = 4 * 1024 * 1024;
const PAGE_OVERHEAD_BYTES = 400;
const POINTER_BYTES = 8;
const DIGEST_LENGTH = 22;

const digestOf = (text: string): string => sha256(text).slice(0, DIGEST_LENGTH);

const newHistory = (): LRUCache<string, readonly Stamp[]> =>
  new LRUCache({
    maxSize: HISTORY_BYTES,
    sizeCalculation: ({ length }) =>
      PAGE_OVERHEAD_BYTES + length * POINTER_BYTES,
  });

/** Callers that come while `job` runs share its result. */
function runOnce<Result>(
  running: Map<string, Promise<Result>>,
  key: string,
  job: () => Promise<Result>
): Promise<Result> {
  const result = running.get(key) ?? job().finally(() => running.delete(key));
  running.set(key, result);
  return result;
}

export class EventListing {
  #epoch?: Epoch;
  readonly #starting = new Map<string, Promise<Epoch>>();
  readonly #fragments = new FragmentCache(() => this.#epoch?.pages.clear());
  // Apart, so that thousands of personal pages cannot push out the common ones.
  readonly #history = { common: newHistory(), personal: newHistory() };

  async open(
    scope: Scope,
    { userId, eventsRevision: revision }: Viewer,
    query: ListQuery
  ): Promise<OpenList> {
    const epoch =
      this.#epoch?.revision === revision &&
      this.#epoch.since <= scope.now &&
      scope.now < this.#epoch.until
        ? this.#epoch
        : await runOnce(this.#starting, revision, () =>
            this.#startEpoch(scope, revision)
          );
    const isPersonal = query.filter === 'mine';
    const history = this.#history[isPersonal ? 'personal' : 'common'];
    const list = isPersonal ? userId : query.filter;
    const key = `${list},${query.limit},${query.cursor ?? ''}`;
    const page =
      epoch.pages.get(key) ??
      (await runOnce(epoch.building, key, async () => {
        const then = { ...scope, now: epoch.since };
        const built = await this.#buildPage(then, userId, query);
        epoch.pages.set(key, built);
        if (built.shown.length) {
          history.set(`${list},${built.digest}`, built.shown);
        }
        return built;
      }));
    return {
      page,
      ownDigest: epoch.ownDigests.get(userId),
      async loadOwn() {
        const byEvent = await registrationsOf(scope, userId);
        const digest = digestOf(JSON.stringify([userId, ...byEvent.values()]));
        epoch.ownDigests.set(userId, digest);
        return { digest, byEvent };
      },
      recall: (digest) => history.get(`${list},${digest}`),
    };
  }

  async #startEpoch(scope: Scope, revision: string): Promise<Epoch> {
    this.#epoch = {
      revision,
      since: scope.now,
      until: await nextBoundary(scope),
      pages: new LRUCache({
        maxSize: PAGES_BYTES,
        sizeCalculation: ({ shown }, key) =>
          PAGE_OVERHEAD_BYTES + key.length + 2 * shown.length * POINTER_BYTES,
      }),
      building: new Map(),
      ownDigests: new Map(),
    };
    return this.#epoch;
  }

  async #buildPage(
    scope: Scope,
    userId: number,
    query: ListQuery
  ): Promise<SharedPage> {
    const { items, nextCursor } = await selectPage(scope, userId, query);
    const fragments = await this.#fragments.of(scope, items);
    const shown = fragments.map(({ stamp }) => stamp);
    const content = shown.map(
      ({ contentDigest, registeredCount }) => contentDigest + registeredCount
    );
    const digest = digestOf(`${content.join()},${nextCursor}`);
    return { digest, shown, fragments, nextCursor };
  }
}
