// What the phone has learnt since it last asked for each source. Cached pages
// stay exactly as served, and screens see them with the later changes laid on
// top, so no answer that was already on its way can bring an old value back.
import type { EventRecord, Instant, Notice } from '@agenda/contract';
import { create } from 'zustand';

import { readVault, writeVault } from '@app/services/vault';

export type Change =
  /** `moves`: it changed the time or place that this phone knew. */
  | { kind: 'notice'; notice: Notice; moves?: boolean }
  /** Just served, with the member's registration and the head count. */
  | { kind: 'fetched'; event: EventRecord }
  /** The best copy at hand, for the lists that have an older one or none. */
  | { kind: 'copy'; event: EventRecord }
  /** Reads that the server has taken. */
  | { kind: 'read'; ids: string[]; at: Instant };

export type LoggedChange = Change & { tick: number };

/** What the server has yet to be told, by notice id. */
export type Unsent = Record<'read' | 'received', string[]>;

export const useChangeLog = create<{ changes: LoggedChange[]; unsent: Unsent }>(
  () => ({ changes: [], unsent: { read: [], received: [] } })
);

let lastTick = 0;

/** Orders requests and changes. The device's clock can be set back. */
export const nextTick = (): number => ++lastTick;

function setChanges(changes: LoggedChange[]): void {
  useChangeLog.setState({ changes });
  void writeVault('changes', changes);
}

export function setUnsent(part: Partial<Unsent>): void {
  const unsent = { ...useChangeLog.getState().unsent, ...part };
  useChangeLog.setState({ unsent });
  void writeVault('unsent', unsent);
}

/** `tick` dates an answer by when it was asked for. */
export function logChanges(added: Change[], tick = nextTick()): void {
  const keyOf = (change: Change): string | false =>
    'event' in change && `${change.kind} ${change.event.id}`;
  const renewed = new Set(added.map(keyOf).filter(Boolean));
  setChanges([
    ...useChangeLog
      .getState()
      .changes.filter((old) => !renewed.has(keyOf(old))),
    ...added.map((change) => ({ ...change, tick })),
  ]);
}

/** For an event that was deleted, which its logged copies would bring back. */
export function dropCopiesOf(eventId: string): void {
  const { changes } = useChangeLog.getState();
  setChanges(
    changes.filter((one) => !('event' in one) || one.event.id !== eventId)
  );
}

export const changesAfter = (tick: number): LoggedChange[] =>
  useChangeLog.getState().changes.filter((change) => change.tick > tick);

export function dropChangesThrough(tick: number): void {
  const rest = changesAfter(tick);
  if (rest.length < useChangeLog.getState().changes.length) {
    setChanges(rest);
  }
}

/** `usedTicks` are those that the stored pages carry. */
export async function restoreChangeLog(usedTicks: number[]): Promise<void> {
  const { unsent: nothing } = useChangeLog.getInitialState();
  const changes = (await readVault<LoggedChange[]>('changes')) ?? [];
  const unsent = (await readVault<Unsent>('unsent')) ?? nothing;
  lastTick = Math.max(
    lastTick,
    ...usedTicks,
    ...changes.map(({ tick }) => tick)
  );
  useChangeLog.setState({ changes, unsent });
}

export const clearChangeLog = (): void =>
  useChangeLog.setState(useChangeLog.getInitialState());
