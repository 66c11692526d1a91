import { Semaphore, withTimeout } from 'async-mutex';

import { Refusal } from './errors';

/** Under the minute that the app gives an upload. */
const LONGEST_WAIT_MS = 45_000;

export type InTurn = <Result>(
  job: () => Promise<Result>,
  weight?: number
) => Promise<Result>;

/** Runs jobs up to a total weight. The rest wait in order, or get 429. */
export function turns(capacity: number): InTurn {
  const places = withTimeout(
    new Semaphore(capacity),
    LONGEST_WAIT_MS,
    new Refusal(
      429,
      'O serviço está muito ocupado. Tente de novo em instantes.'
    )
  );
  return (job, weight) => places.runExclusive(job, weight);
}
