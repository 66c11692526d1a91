import { currentInstant, type Instant } from '@agenda/contract';
import { useEffect, useState } from 'react';

const TICK_MS = 30_000;

/** The time, moving on, so that a screen left open sees an event begin. */
export function useNow(): Instant {
  const [now, setNow] = useState(currentInstant);
  useEffect(() => {
    const timer = setInterval(() => setNow(currentInstant()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
