// Catching up after time away, when changes may have had no notice.
import { myAppointments } from '@app/services/agenda';
import {
  isInForeground,
  timersAreStopped,
} from '@app/services/device/foreground';
import { tray } from '@app/services/device/tray';
import { myPrefs } from '@app/services/notices';
import { push } from '@app/services/push';

import { refresh, useCache } from './cache';
import { connectPush } from './delivery';
import { cancelFollowUps, scheduleFollowUps } from './followUps';
import { refreshKept, refreshVisible } from './freshness';
import { syncInbox } from './inbox';

/** A server that restarts has every phone to serve, and nothing urgent for any. */
const RECONNECTION_SPREAD_MS = 15_000;

let timer: ReturnType<typeof setTimeout> | undefined;

/** What the server signals changes of, to a link that is up. */
const refreshSignalled = (): Promise<unknown> =>
  Promise.all([syncInbox(), refresh(myPrefs), refresh(myAppointments)]);

const refreshEverything = (): Promise<unknown> =>
  Promise.all(
    isInForeground()
      ? [refreshVisible(), refreshKept(), syncInbox()]
      : [refreshSignalled()]
  );

const serverWasUnreachable = (): boolean =>
  Object.values(useCache.getState().failures).some(
    (failure) => failure?.isTemporary
  );

function connect(): Promise<boolean> {
  let isReconnection = false;
  clearTimeout(timer);
  return connectPush(() => {
    if ((isReconnection || serverWasUnreachable()) && !timersAreStopped()) {
      clearTimeout(timer);
      timer = setTimeout(
        () => void refreshEverything(),
        Math.random() * RECONNECTION_SPREAD_MS
      );
    } else {
      // What another device did while the link was opening was not signalled.
      void refreshSignalled();
    }
    isReconnection = true;
  });
}

export async function resync(): Promise<void> {
  await Promise.all([connect(), refreshEverything()]);
}

export async function poll(): Promise<void> {
  await refreshVisible();
  await syncInbox();
  scheduleFollowUps();
}

export async function askPermission(): Promise<void> {
  await tray.askPermission();
  await connect();
}

export function disconnect(): void {
  clearTimeout(timer);
  cancelFollowUps();
  push.hangUp();
}
