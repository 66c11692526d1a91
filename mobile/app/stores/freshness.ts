// Which sources are refreshed together.
import { myProfile } from '@app/services/account';
import type { Source } from '@app/services/http';
import { inbox } from '@app/services/notices';

import { cached, refresh, useCache } from './cache';
import { KEPT } from './kept';
import { retryPhotos } from './photos';

const visible = new Set<{ source: Source<unknown> }>();

/** Returns the function to call when the screen goes out of sight. */
export function watch(source: Source<unknown>): () => void {
  const watcher = { source };
  visible.add(watcher);
  void refresh(source);
  return () => visible.delete(watcher);
}

export const visibleSources = (): Source<unknown>[] =>
  [...visible].map(({ source }) => source);

/** Returns the function that stops listening. */
export const onVisibleChange = (listener: () => void): (() => void) =>
  useCache.subscribe((now, before) => {
    if (
      visibleSources().some(
        ({ path }) => now.pages[path] !== before.pages[path]
      )
    ) {
      listener();
    }
  });

export async function refreshVisible(): Promise<void> {
  retryPhotos();
  await Promise.all(visibleSources().map((source) => refresh(source)));
}

/** What is read offline, even if its screen is never opened. */
export async function refreshKept(): Promise<void> {
  // The inbox is fetched together with the tray.
  const wanted = cached(myProfile)?.consentAt
    ? KEPT.filter((source) => source !== inbox)
    : [myProfile];
  await Promise.all(wanted.map((source) => refresh(source)));
}
