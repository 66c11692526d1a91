import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import { afterEach, expect, test, vi } from 'vitest';

import {
  DAY_MS,
  dayOf,
  deviceIsOnBrasiliaTime,
  formatDay,
  formatInstant,
  formatPeriod,
  HOUR_MS,
  instantAt,
  instantFrom,
  TIME_ZONE,
  timeOf,
  weekStart,
} from './dates';

dayjs.extend(timezone);
afterEach(() => vi.unstubAllEnvs());

test('the fixed offset agrees with the zone database for the next two years', () => {
  vi.stubEnv('TZ', 'UTC');
  const start = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
  for (let ms = start; ms < start + 730 * DAY_MS; ms += 12.5 * HOUR_MS) {
    expect(formatInstant(instantFrom(ms))).toBe(
      dayjs(ms).tz(TIME_ZONE).format('DD/MM/YYYY HH:mm')
    );
  }
});

test.each([
  'America/Sao_Paulo',
  'America/Rio_Branco',
  'Europe/Lisbon',
  'Asia/Tokyo',
])('days and times are Brasília’s on a device in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  const lateEvening = instantAt('2027-03-27', '23:30');
  expect(lateEvening).toBe('2027-03-28T02:30:00.000Z');
  expect([dayOf(lateEvening), timeOf(lateEvening)]).toEqual([
    '2027-03-27',
    '23:30',
  ]);
  expect(formatDay('2027-05-10', 'dddd, DD/MM/YYYY')).toBe(
    'segunda-feira, 10/05/2027'
  );
  expect(weekStart('2027-05-10')).toBe('2027-05-09');
  expect(deviceIsOnBrasiliaTime()).toBe(zone === TIME_ZONE);
});

test('a period names its day once when it has only one', () => {
  const start = instantAt('2027-05-10', '09:00');
  expect(formatPeriod(start, instantAt('2027-05-10', '22:00'))).toBe(
    '10/05/2027, 09:00 às 22:00'
  );
  expect(formatPeriod(start, instantAt('2027-05-11', '12:00'))).toBe(
    '10/05/2027 09:00 a 11/05/2027 12:00'
  );
});
