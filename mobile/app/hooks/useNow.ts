import { type Instant, instantFrom } from '@agenda/contract';
import { useEffect, useState } from 'react';

import { useClockCorrection } from '@app/services/clock';
import { onForegroundChange } from '@app/services/device/foreground';

const TICK_MS = 30_000;

/** The time, moving on, so that a screen left open sees an event begin. */
export function useNow(): Instant {
  const [deviceTime, setDeviceTime] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setDeviceTime(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const stop = onForegroundChange(tick);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, []);
  return instantFrom(deviceTime + useClockCorrection());
}
