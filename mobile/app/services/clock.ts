// The server's time decides, since a phone's clock may be hours off.
import { correctClock, type Instant, MINUTE_MS, shift } from '@agenda/contract';
import { create } from 'zustand';

import { readSecret, writeSecret } from './device/secrets';

/** Less than this may be only a slow answer. */
const TOLERANCE_MS = MINUTE_MS;

export const useClockCorrection = create(() => 0);
useClockCorrection.subscribe(correctClock);

/** Takes an answer's Date header. */
export function noteServerTime(date: string): void {
  const gap = Date.parse(date) - Date.now();
  if (Math.abs(gap - useClockCorrection.getState()) > TOLERANCE_MS) {
    const correction = Math.abs(gap) > TOLERANCE_MS ? gap : 0;
    useClockCorrection.setState(correction);
    writeSecret('clockCorrection', String(correction)).catch(() => undefined);
  }
}

export async function restoreClock(): Promise<void> {
  useClockCorrection.setState(Number(await readSecret('clockCorrection')));
}

export const byDeviceClock = (instant: Instant): Instant =>
  shift(instant, -useClockCorrection.getState());
