import { expect, onTestFinished, test, vi } from 'vitest';

import { turns } from './turns';

test('jobs run up to the capacity, in order, and one kept waiting gets 429', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const inTurn = turns(3);
  const started = [];
  const outcomes = Promise.allSettled(
    [2, 1, 3, 1].map((weight, job) =>
      inTurn(() => {
        started.push(job);
        return new Promise((resolve) => setTimeout(resolve, 30_000));
      }, weight)
    )
  );
  await vi.advanceTimersByTimeAsync(29_000);
  expect(started).toEqual([0, 1]);
  await vi.runAllTimersAsync();
  expect(started).toEqual([0, 1, 2]);
  expect((await outcomes)[3]).toMatchObject({ reason: { status: 429 } });
  expect(await inTurn(async () => 'ran', 3)).toBe('ran');
});
