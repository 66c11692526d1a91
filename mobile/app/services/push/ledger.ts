// What this device has shown, so that nothing is shown twice or out of order.
import { isImportant, kindOf, type Notice } from '@agenda/contract';

const REMEMBERED = { notices: 2000, events: 200 };

export interface Ledger {
  /** Each id shown or replaced. Release 0.1.0 stored a time after it. */
  settled: [id: string][];
  /** By event: its newest update or cancellation, and what was urgent in it. */
  latest: [string, { id: string; urgent: string }][];
}

export const EMPTY_LEDGER: Ledger = { settled: [], latest: [] };

/** The notices to show, oldest first, and the ledger once they are shown. */
export function pickUnshown(
  ledger: Ledger,
  incoming: Notice[]
): { ledger: Ledger; unshown: Notice[] } {
  const settled = new Set(ledger.settled.map(([id]) => id));
  const latest = new Map(ledger.latest);
  const unshown: Notice[] = [];
  for (const { replaces = [] } of incoming) {
    replaces.forEach((id) => settled.add(id));
  }
  for (const notice of [...incoming].sort(
    (a, b) => Number(a.id) - Number(b.id)
  )) {
    const { id, eventId = '', replaces = [] } = notice;
    const changesEvent = kindOf(notice.type)?.changesEvent;
    const previous = changesEvent && latest.get(eventId);
    const isLate = previous && Number(previous.id) > Number(id);
    if (settled.has(id) || isLate) {
      continue;
    }
    settled.add(id);
    const urgent = JSON.stringify(
      notice.changes
        ? [...notice.changes.filter(isImportant), ...(notice.messages ?? [])]
        : notice.type
    );
    if (changesEvent) {
      latest.delete(eventId);
      latest.set(eventId, { id, urgent });
    }
    // A minor edit that merged into a move does not ring for the move again.
    const rangAlready =
      previous?.urgent === urgent && replaces.includes(previous.id);
    unshown.push({ ...notice, sound: notice.sound && !rangAlready });
  }
  return {
    unshown,
    ledger: {
      settled: [...settled].slice(-REMEMBERED.notices).map((id) => [id]),
      latest: [...latest].slice(-REMEMBERED.events),
    },
  };
}
