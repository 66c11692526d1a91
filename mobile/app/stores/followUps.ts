// The requests that a push leaves to be made. Every phone gets the push at the
// same instant, so each waits a random time, and asks once for all that it owes.
import {
  isInForeground,
  timersAreStopped,
} from '@app/services/device/foreground';
import { eventLists, oneEvent } from '@app/services/events';
import type { Source } from '@app/services/http';
import { inTurn } from '@app/services/inTurn';

import { cached, refresh, tickOf, useCache } from './cache';
import { logChanges, nextTick } from './changeLog';
import { knownEvent } from './knownEvents';

const SPREAD_MS = 3000;
const EVENT_LISTS = Object.values(eventLists);

interface Urgency {
  /** Otherwise it waits until the app is open. */
  evenInBackground?: boolean;
}

interface Debt extends Urgency {
  /** An answer asked for after this pays it. */
  tick: number;
}

/** `version`: a copy that has reached it pays the debt too. */
const events = new Map<string, Debt & { version?: number }>();
/** `run` resolves to whether the server answered. */
const tasks = new Map<string, Debt & { run(tick: number): Promise<boolean> }>();
const next = inTurn();
let timer: ReturnType<typeof setTimeout> | undefined;

function owe<Details extends Debt>(
  debts: Map<string, Details>,
  key: string,
  details: Omit<Details, 'tick'>
): void {
  debts.set(key, {
    ...details,
    tick: nextTick(),
    evenInBackground:
      details.evenInBackground || debts.get(key)?.evenInBackground,
  } as Details);
  scheduleFollowUps();
}

export function fetchEventSoon(
  id: string,
  { version, ...urgency }: Urgency & { version?: number }
): void {
  const needsAnswer = events.has(id) && events.get(id)?.version === undefined;
  owe(events, id, { ...urgency, version: needsAnswer ? undefined : version });
}

export const runSoon = (
  key: string,
  run: (tick: number) => Promise<boolean>,
  urgency: Urgency = {}
): void => owe(tasks, key, { ...urgency, run });

const refreshUnlessNewer = async (
  source: Source<unknown>,
  tick: number
): Promise<boolean> => tickOf(source) > tick || refresh(source);

export const refreshSoon = (source: Source<unknown>, urgency?: Urgency): void =>
  runSoon(source.path, (tick) => refreshUnlessNewer(source, tick), urgency);

async function fetchEvent(id: string, tick: number): Promise<boolean> {
  const source = oneEvent(id);
  const event = (await refreshUnlessNewer(source, tick)) && cached(source);
  if (event) {
    logChanges([{ kind: 'fetched', event }], tickOf(source));
  }
  return (
    Boolean(event) || useCache.getState().failures[source.path]?.status === 404
  );
}

/** A debt stays until it is paid, and so does one renewed meanwhile. */
function dueIn<Details extends Debt>(
  debts: Map<string, Details>
): { key: string; debt: Details; settle(paid: boolean): void }[] {
  return [...debts]
    .filter(([, debt]) => debt.evenInBackground || isInForeground())
    .map(([key, debt]) => ({
      key,
      debt,
      settle(paid) {
        if (paid && debts.get(key) === debt) {
          debts.delete(key);
        }
      },
    }));
}

async function fetchOwedEvents(): Promise<void> {
  const due = dueIn(events);
  const isPaid = ({ key, debt }: (typeof due)[number]): boolean =>
    EVENT_LISTS.every((list) => tickOf(list) > debt.tick) ||
    (knownEvent(key)?.version ?? -1) >= (debt.version ?? Infinity);
  const byList = due.filter((one) => !isPaid(one)).length > EVENT_LISTS.length;
  if (byList) {
    await Promise.all(EVENT_LISTS.map((list) => refresh(list)));
  }
  const paid = due.filter(isPaid);
  const copies = paid.flatMap(({ key }) => knownEvent(key) ?? []);
  paid.forEach(({ settle }) => settle(true));
  if (copies.length) {
    logChanges(copies.map((event) => ({ kind: 'copy', event })));
  }
  await Promise.all(
    due
      .filter((one) => !byList && !paid.includes(one))
      .map(async ({ key, debt, settle }) =>
        settle(await fetchEvent(key, debt.tick))
      )
  );
}

async function payDebts(): Promise<void> {
  await Promise.all([
    fetchOwedEvents(),
    ...dueIn(tasks).map(async ({ debt, settle }) =>
      settle(await debt.run(debt.tick))
    ),
  ]);
}

/** Each poll calls this too, which is how a failed request is made again. */
export function scheduleFollowUps(): void {
  if (timersAreStopped()) {
    void next(payDebts);
  } else if (events.size || tasks.size) {
    timer ??= setTimeout(() => {
      timer = undefined;
      void next(payDebts);
    }, Math.random() * SPREAD_MS);
  }
}

export function cancelFollowUps(): void {
  clearTimeout(timer);
  timer = undefined;
  events.clear();
  tasks.clear();
}
