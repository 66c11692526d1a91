// Keeps the link up, and the cache and the tray in step with it, for as long as
// the screens or instant delivery want that.
import type { Notice } from '@agenda/contract';

import { onForegroundChange } from '@app/services/device/foreground';
import { push } from '@app/services/push';

import { applyNotices } from './afterPush';
import { onNewNetwork } from './connection';
import { scheduleFollowUps } from './followUps';
import { followInbox } from './inbox';
import { disconnect, resync } from './resync';

let holders = 0;
let stops: (() => void)[] = [];

/** Calls back once per group of notices. Returns the function that unsubscribes. */
export function onArrival(handler: (notices: Notice[]) => void): () => void {
  const arrived: Notice[] = [];
  return push.onReceive((notice) => {
    if (arrived.push(notice) === 1) {
      void Promise.resolve().then(() => handler(arrived.splice(0)));
    }
  });
}

/** Returns the function that lets go. */
export function stayLive(): () => void {
  if (holders++ === 0) {
    stops = [
      onArrival(applyNotices),
      followInbox(),
      onNewNetwork(() => void resync()),
      onForegroundChange(scheduleFollowUps),
      disconnect,
    ];
  }
  void resync();
  return () => {
    if (--holders === 0) {
      stops.forEach((stop) => stop());
    }
  };
}
