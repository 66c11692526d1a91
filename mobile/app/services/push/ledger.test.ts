import fc from 'fast-check';

import { EMPTY_LEDGER, pickUnshown } from './ledger';
import { retryDelay } from './PushLink';

const MONDAY = '2027-05-03T15:00:00.000Z';

const update = (id) => ({
  createdAt: MONDAY,
  id: String(id),
  type: 'event_updated',
  eventId: `event-${id % 2}`,
  sound: true,
  changes: [{ field: 'venue', from: 'A', to: `Sala ${id}` }],
});

test('however notices are repeated, grouped and reordered, none shows twice or after a newer one', () => {
  const arrivals = fc.array(
    fc.array(fc.integer({ min: 1, max: 12 }), { maxLength: 4 })
  );
  fc.assert(
    fc.property(arrivals, (groups) => {
      let ledger = EMPTY_LEDGER;
      const shown = groups.flatMap((ids) => {
        const result = pickUnshown(
          JSON.parse(JSON.stringify(ledger)),
          ids.map(update)
        );
        ledger = result.ledger;
        return result.unshown.map(({ id }) => Number(id));
      });
      for (const parity of [0, 1]) {
        const ofEvent = (ids) => ids.filter((id) => id % 2 === parity);
        expect(ofEvent(shown)).toEqual(
          [...new Set(ofEvent(shown))].sort((a, b) => a - b)
        );
        expect(Math.max(...ofEvent(shown))).toBe(
          Math.max(...ofEvent(groups.flat()))
        );
      }
    }),
    { seed: 2027 }
  );
});

test('a notice that arrives after the one that replaced it is not shown', () => {
  const { ledger } = pickUnshown(EMPTY_LEDGER, [
    {
      id: '9',
      createdAt: MONDAY,
      type: 'event_cancelled',
      eventId: 'e',
      replaces: ['3'],
    },
  ]);
  expect(
    pickUnshown(ledger, [
      { id: '3', createdAt: MONDAY, type: 'event_created', eventId: 'e' },
    ]).unshown
  ).toEqual([]);
});

test('reconnection backs off to half a minute, and phones do not return together', () => {
  const delays = (failures) =>
    Array.from({ length: 200 }, () => retryDelay(failures));
  const first = delays(0);
  expect(Math.max(...first)).toBeLessThanOrEqual(5000);
  expect(Math.max(...first) - Math.min(...first)).toBeGreaterThan(4000);
  expect(Math.min(...delays(50))).toBeGreaterThan(1000);
  expect(Math.max(...delays(50))).toBeLessThanOrEqual(30_000);
  expect(new Set(delays(3)).size).toBeGreaterThan(100);
});
