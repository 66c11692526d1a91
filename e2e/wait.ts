import { setTimeout as sleep } from 'node:timers/promises';

/**
 * How long anything may take to happen on a busy machine. It is shorter than
 * the app's heartbeat, so that a reconnection cannot stand in for a push.
 */
export const PATIENCE_MS = 12_000;

export async function eventually(check, timeout = PATIENCE_MS) {
  for (const deadline = Date.now() + timeout; ;) {
    // Read first: a check that stalls past the deadline gets one more try.
    const isLastTry = Date.now() > deadline;
    try {
      return await check();
    } catch (error) {
      if (isLastTry) {
        throw error;
      }
      await sleep(50);
    }
  }
}
