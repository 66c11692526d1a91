import type { EventRecord } from '@agenda/contract';

import { eventLists, oneEvent, staffEvents } from '@app/services/events';

import { cached, tickOf, useCache } from './cache';
import { changesAfter } from './changeLog';
import { itemsOf } from './pages';
import { byEvent, latestEvent } from './views/events';

/** The copy of a published event last asked for. After a restore, an older one may have a higher version. */
export function knownEvent(id: string): EventRecord | undefined {
  const { pages } = useCache.getState();
  const [best] = [
    { event: cached(oneEvent(id)), tick: tickOf(oneEvent(id)) },
    ...[...Object.values(eventLists), staffEvents].map((list) => ({
      event: itemsOf<EventRecord>(pages[list.path])?.find(
        (event) => event.id === id
      ),
      tick: tickOf(list),
    })),
    {
      event: latestEvent(undefined, byEvent(changesAfter(0)).get(id)),
      tick: 0,
    },
  ]
    .flatMap(({ event, tick }) =>
      event && event.status !== 'draft' ? { event, tick } : []
    )
    .sort((a, b) => b.tick - a.tick);
  return best?.event;
}
