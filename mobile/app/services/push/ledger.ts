// What this device has shown, so that nothing is shown twice or out of order.
import {
  type Instant,
  isImportant,
  kindOf,
  type Notice,
} from '@agenda/contract';

const REMEMBERED = { notices: 2000, events: 200 };

// Ids are judged with their times, because a server restored from a backup
// gives the same ids to new notices.
export interface Ledger {
  /** Each id shown or replaced, with the time of the notice that settled it. */
  settled: [string, Instant][];
  /** By event: its newest update or cancellation, and what was urgent in it. */
  latest: [string, { id: string; at: Instant; urgent: string }][];
}

export const EMPTY_LEDGER: Ledger = { settled: [], latest: [] };

/** The notices to show, oldest first, and the ledger once they are shown. */
export function pickUnshown(
  ledger: Ledger,
  incoming: Notice[]
): { ledger: Ledger; unshown: Notice[] } {
  const settled = new Map(ledger.settled);
  const latest = new Map(ledger.latest);
  const unshown: Notice[] = [];
  for (const { replaces = [], createdAt } of incoming) {
    replaces.forEach((id) => settled.set(id, createdAt));
  }
  for (const notice of [...incoming].sort(
    (a, b) => Number(a.id) - Number(b.id)
  )) {
    const { id, createdAt: at, eventId = '', replaces = [] } = notice;
    const changesEvent = kindOf(notice.type)?.changesEvent;
    const previous = changesEvent && latest.get(eventId);
    const isLate =
      previous && Number(previous.id) > Number(id) && previous.at >= at;
    if ((settled.get(id) ?? '') >= at || isLate) {
      continue;
    }
    settled.set(id, at);
    const urgent = JSON.stringify(
      notice.changes
        ? [...notice.changes.filter(isImportant), ...(notice.messages ?? [])]
        : notice.type
    );
    if (changesEvent) {
      latest.delete(eventId);
      latest.set(eventId, { id, at, urgent });
    }
    // A minor edit that merged into a move does not ring for the move again.
    const rangAlready =
      previous?.urgent === urgent && replaces.includes(previous.id);
    unshown.push({ ...notice, sound: notice.sound && !rangAlready });
  }
  return {
    unshown,
    ledger: {
      settled: [...settled].slice(-REMEMBERED.notices),
      latest: [...latest].slice(-REMEMBERED.events),
    },
  };
}
