import type { Notice } from '@agenda/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';

import {
  isInForeground,
  onForegroundChange,
} from '@app/services/device/foreground';
import { inbox, noticesAbout } from '@app/services/notices';
import { destinationOf } from '@app/services/push/entries';
import { tickOf, useCache } from '@app/stores/cache';
import { nextTick } from '@app/stores/changeLog';
import { report } from '@app/stores/receipts';

import { useCachedItems, useRemote } from './useRemote';

/**
 * Marks the unpinned notices about a record as read while its screen shows. It
 * keeps giving them, so that a highlight does not vanish under the reader.
 */
export function useUnreadAbout(id: string): Notice[] {
  const focused = useIsFocused();
  const inForeground = useSyncExternalStore(onForegroundChange, isInForeground);
  const [openedAt] = useState(nextTick);
  const [kept, setKept] = useState<Notice[]>([]);
  const reported = useRef(new Set<string>());

  // The cached inbox may stop short of them, so the server is asked too. Its
  // answer to an earlier visit still lists as unread what was read since.
  const { data } = useRemote(noticesAbout(id));
  const isAnswered = useCache(() => tickOf(noticesAbout(id)) > openedAt);
  const found = [
    ...(useCachedItems(inbox) ?? []).filter((notice) =>
      Object.values(destinationOf(notice)).includes(id)
    ),
    ...((isAnswered && data?.items) || []),
  ];
  const added = found.filter(
    (notice, index) =>
      !notice.readAt &&
      ![...kept, ...found.slice(0, index)].some(
        (other) => other.id === notice.id
      )
  );
  if (added.length) {
    setKept([...added, ...kept].sort((a, b) => Number(b.id) - Number(a.id)));
  }

  useEffect(() => {
    if (focused && inForeground) {
      const ids = kept
        .filter(({ pinned }) => !pinned)
        .map((notice) => notice.id)
        .filter((noticeId) => !reported.current.has(noticeId));
      ids.forEach((noticeId) => reported.current.add(noticeId));
      void report('read', ids);
    }
  }, [kept, focused, inForeground]);

  return kept.filter(
    (notice) => !kept.some(({ replaces }) => replaces?.includes(notice.id))
  );
}
