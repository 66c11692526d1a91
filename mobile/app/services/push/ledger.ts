// What this device has shown, so that nothing is shown twice or out of order.
import { isImportant, kindOf, type Notice } from '@agenda/contract';

const REMEMBERED = 2000;

export interface Ledger {
  /** Ids that were shown or replaced. */
  settled: string[];
  /** The newest update or cancellation of each event, and what was urgent in it. */
  latest: { eventId: string; id: string; urgent: string }[];
}

export const EMPTY_LEDGER: Ledger = { settled: [], latest: [] };

/** Picks the notices to show, oldest first. */
export function admit(
  ledger: Ledger,
  incoming: Notice[]
): { ledger: Ledger; fresh: Notice[] } {
  const settled = new Set([
    ...ledger.settled,
    ...incoming.flatMap(({ replaces }) => replaces ?? []),
  ]);
  const latest = new Map(ledger.latest.map((entry) => [entry.eventId, entry]));
  const fresh: Notice[] = [];
  for (const notice of [...incoming].sort(
    (a, b) => Number(a.id) - Number(b.id)
  )) {
    const { id, eventId = '', replaces = [] } = notice;
    const previous = kindOf(notice.type)?.followsEvent
      ? latest.get(eventId)
      : undefined;
    if (settled.has(id) || Number(previous?.id) > Number(id)) {
      continue;
    }
    settled.add(id);
    const urgent = JSON.stringify(
      notice.changes?.filter(isImportant) ?? notice.type
    );
    if (kindOf(notice.type)?.followsEvent) {
      latest.delete(eventId);
      latest.set(eventId, { eventId, id, urgent });
    }
    // A minor edit that merged into a move does not ring for the move again.
    const rangAlready =
      previous?.urgent === urgent && replaces.includes(previous.id);
    fresh.push({ ...notice, sound: notice.sound && !rangAlready });
  }
  return {
    fresh,
    ledger: {
      settled: [...settled].slice(-REMEMBERED),
      latest: [...latest.values()].slice(-REMEMBERED / 10),
    },
  };
}
