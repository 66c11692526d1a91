import { currentInstant, type Notice } from '@agenda/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { inbox, markRead, noticesAbout } from '@app/services/notices';
import { useCache } from '@app/stores/cache';
import { syncInbox } from '@app/stores/delivery';

import { useCachedItems, useRemote } from './useRemote';

/**
 * Marks the notices about a record as read while its screen shows, and keeps
 * giving them, so that a highlight does not vanish under the reader's eyes.
 */
export function useUnreadAbout(id: string): Notice[] {
  const focused = useIsFocused();
  const fetched = useRemote(noticesAbout(id));
  const checkedAt = useCache((state) => state.checkedAt[fetched.path]);
  const fromInbox = useCachedItems(inbox)?.filter((notice) =>
    Object.values(notice).includes(id)
  );
  const [openedAt] = useState(currentInstant);
  const [kept, setKept] = useState<Notice[]>([]);

  // An earlier visit's answer still lists as unread what was read since.
  const answer =
    (checkedAt ?? '') >= openedAt ? fetched.data?.items : undefined;
  const unread = (answer ?? fromInbox ?? []).filter(({ readAt }) => !readAt);
  const added = unread.filter(
    (notice) => !kept.some((other) => other.id === notice.id)
  );
  if (added.length) {
    setKept([...added, ...kept]);
  }

  const ids = answer ? unread.map((notice) => notice.id).join() : '';
  useEffect(() => {
    if (ids && focused && AppState.currentState === 'active') {
      // If it fails they stay unread, and the next poll tries again.
      markRead({ ids: ids.split(',') }).then(syncInbox, () => undefined);
    }
  }, [ids, focused, checkedAt]);

  return kept.filter(
    (notice) => !kept.some(({ replaces }) => replaces?.includes(notice.id))
  );
}
