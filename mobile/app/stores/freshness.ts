// Which sources are refreshed together.
import { myProfile } from '@app/services/account';
import type { Source } from '@app/services/http';
import { inbox } from '@app/services/notices';

import { cached, refresh } from './cache';
import { KEPT } from './kept';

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

export async function refreshVisible(): Promise<void> {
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
