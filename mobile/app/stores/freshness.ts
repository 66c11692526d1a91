// Which sources are refreshed, and when.
import { myProfile } from '@app/services/account';
import { myAppointments } from '@app/services/agenda';
import { eventLists } from '@app/services/events';
import type { Source } from '@app/services/http';
import { myReservations } from '@app/services/lodging';
import { newsFeed } from '@app/services/news';
import { myPrefs } from '@app/services/notices';

import { cached, refresh } from './cache';

/** Kept current even if their screen is never opened, to be read offline. */
const ESSENTIALS: Source<unknown>[] = [
  myPrefs,
  ...Object.values(eventLists),
  myReservations,
  myAppointments,
  newsFeed,
];

const visible = new Set<{ source: Source<unknown> }>();

/** Returns the function to call when the screen goes out of sight. */
export function watch(source: Source<unknown>): () => void {
  const watcher = { source };
  visible.add(watcher);
  void refresh(source);
  return () => visible.delete(watcher);
}

export async function refreshVisible(): Promise<void> {
  await Promise.all([...visible].map(({ source }) => refresh(source)));
}

/** With `prefixes`, only the essentials under those paths. */
export async function refreshEssentials(prefixes = ['/']): Promise<void> {
  const wanted = [
    myProfile,
    ...(cached(myProfile)?.consentAt ? ESSENTIALS : []),
  ].filter(({ path }) => prefixes.some((prefix) => path.startsWith(prefix)));
  await Promise.all(wanted.map((source) => refresh(source)));
}
