import '@localization/setup';

import { addDays, formatDay } from '@agenda/contract';
import fc from 'fast-check';

import { calendarItems, itemsOn, weeksOfMonth } from './calendar';

test('a month is whole weeks from Sunday, with each of its days once', () => {
  fc.assert(
    fc.property(fc.nat(3650), (offset) => {
      const day = addDays('2027-01-01', offset);
      const weeks = weeksOfMonth(day);
      const inMonth = (other) => other.startsWith(day.slice(0, 7));
      expect(
        weeks.every(
          (week) =>
            formatDay(week[0], 'dddd') === 'domingo' && week.some(inMonth)
        )
      ).toBe(true);
      expect(new Set(weeks.flat().filter(inMonth)).size).toBe(
        new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)), 0).getDate()
      );
    }),
    { seed: 2027 }
  );
});

test('only what is confirmed or active shows, on each of its days', () => {
  const event = (id, status) => ({
    id,
    startAt: '2027-05-10T12:00:00.000Z',
    endAt: '2027-05-12T03:00:00.000Z',
    myRegistration: { status },
  });
  const stay = (id, status) => ({
    id,
    status,
    stay: {},
    checkIn: '2027-05-11',
    checkOut: '2027-05-12',
  });
  const items = calendarItems(
    [event('event', 'confirmed'), event('x', 'pending')],
    [stay('stay', 'pending'), stay('x', 'cancelled')],
    []
  );
  const shown = ['09', '10', '11', '12', '13'].map((date) =>
    itemsOn(items, `2027-05-${date}`).map(({ id }) => id)
  );
  expect(shown).toEqual([[], ['event'], ['event', 'stay'], ['stay'], []]);
});
