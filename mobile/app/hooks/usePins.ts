import type { InboxPage, Notice } from '@agenda/contract';

import { inbox } from '@app/services/notices';
import { isPinned } from '@app/services/push/entries';
import { useCache } from '@app/stores/cache';

import { useCached } from './useRemote';

const pinsIn = (page?: InboxPage): Notice[] =>
  [...(page?.items ?? []), ...(page?.withheld ?? [])].filter(isPinned);

/** What the member has yet to confirm, whether or not they muted it. */
export const usePins = (): Notice[] => pinsIn(useCached(inbox));

/** Redraws a card only when its own answer changes. */
export const useIsChanged = (eventId: string): boolean =>
  useCache(({ pages }) =>
    pinsIn(pages[inbox.path]?.[0]?.body as InboxPage | undefined).some(
      (pin) => pin.eventId === eventId
    )
  );
