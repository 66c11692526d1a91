// Reading: every screen gets its cache, polling and pushed changes from here.
import type { Page } from '@agenda/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';

import type { Failure, Source } from '@app/services/http';
import { hold, refresh, useCache } from '@app/stores/cache';
import { watch } from '@app/stores/freshness';
import { type CachedPage, itemsOf, nextCursorOf } from '@app/stores/pages';

export interface Remote<Data> {
  /** Undefined until the cache or the server has it. */
  data: Data | undefined;
  failure: Failure | undefined;
  /** Whose time of last update applies. */
  path: string;
  reload(): Promise<boolean>;
}

export interface RemoteList<Item> extends Remote<Item[]> {
  hasMore: boolean;
  loadMore(): void;
}

/** Reads the cache without asking the server. */
export const useCached = <Data>({ path }: Source<Data>): Data | undefined =>
  useCache((state) => state.pages[path]?.[0]?.body as Data | undefined);

export function useRemote<Data>(source: Source<Data>): Remote<Data> {
  const { path, allPages } = source;
  useEffect(() => hold(path), [path]);
  useFocusEffect(
    useCallback(() => watch({ path, allPages }), [path, allPages])
  );
  return {
    path,
    data: useCached(source),
    failure: useCache((state) => state.failures[path]),
    reload: () => refresh(source),
  };
}

export function useCachedItems<Item>({
  path,
}: Source<Page<Item>>): Item[] | undefined {
  const pages = useCache((state) => state.pages[path]);
  return useMemo(() => itemsOf<Item>(pages), [pages]);
}

export function useRemoteList<Item>(
  source: Source<Page<Item>>
): RemoteList<Item> {
  return {
    ...useRemote(source),
    data: useCachedItems(source),
    hasMore: useCache(({ pages }) => Boolean(nextCursorOf(pages[source.path]))),
    loadMore() {
      if (nextCursorOf(useCache.getState().pages[source.path])) {
        void refresh(source, 1);
      }
    },
  };
}

/**
 * One record, from its own path or from a list that has it, whichever the
 * server vouched for last. So a detail opens at once, and offline.
 */
export function useRemoteRecord<Item extends { id: string }>(
  id: string,
  source: Source<Item>,
  lists: Source<Page<Item>>[]
): Remote<Item> {
  const own = useRemote(source);
  const findIn = (pages?: CachedPage[]): Item | undefined =>
    itemsOf<Item>(pages)?.find((item) => item.id === id);
  const path = useCache(({ pages, checkedAt }) =>
    lists
      .map((list) => list.path)
      .filter((list) => findIn(pages[list]))
      .reduce(
        (best, list) =>
          (checkedAt[list] ?? '') > (checkedAt[best] ?? '') ? list : best,
        own.path
      )
  );
  const listed = useCache(({ pages }) =>
    path === own.path ? undefined : findIn(pages[path])
  );
  return {
    ...own,
    path,
    data: own.failure?.status === 404 ? undefined : (listed ?? own.data),
  };
}
