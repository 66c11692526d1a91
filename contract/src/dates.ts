import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/pt-br.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** An ISO 8601 instant. Stored and served in UTC, so it sorts as text. */
export type Instant = string;
/** A calendar day in Brasília, `YYYY-MM-DD`. */
export type Day = string;

export const TIME_ZONE = 'America/Sao_Paulo';
export const ZONE_LABEL = 'horário de Brasília';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// dayjs's `.tz()` is wrong on Hermes, so the offset is applied directly.
// A test fails if the zone ever gains daylight saving again.
const OFFSET_MS = -3 * HOUR_MS;
const ISO_DAY = 'YYYY-MM-DD';

const wallClock = (instant: Instant): Dayjs =>
  dayjs.utc(Date.parse(instant) + OFFSET_MS);

export const instantFrom = (ms: number): Instant => new Date(ms).toISOString();

let correctionMs = 0;

/** For a device whose own clock is wrong by this much. */
export function correctClock(ms: number): void {
  correctionMs = ms;
}

export const currentInstant = (): Instant =>
  instantFrom(Date.now() + correctionMs);

export const shift = (instant: Instant, ms: number): Instant =>
  instantFrom(Date.parse(instant) + ms);

export const dayOf = (instant: Instant): Day =>
  wallClock(instant).format(ISO_DAY);

export const timeOf = (instant: Instant): string =>
  wallClock(instant).format('HH:mm');

export const instantAt = (day: Day, time = '00:00'): Instant =>
  instantFrom(Date.parse(`${day}T${time}:00Z`) - OFFSET_MS);

export const addDays = (day: Day, days: number): Day =>
  dayjs.utc(day).add(days, 'day').format(ISO_DAY);

export const addMonths = (day: Day, months: number): Day =>
  dayjs.utc(day).add(months, 'month').format(ISO_DAY);

export const daysBetween = (from: Day, to: Day): number =>
  dayjs.utc(to).diff(dayjs.utc(from), 'day');

/** The Sunday on or before `day`. */
export const weekStart = (day: Day): Day => addDays(day, -dayjs.utc(day).day());

export const monthStart = (day: Day): Day => `${day.slice(0, 7)}-01`;

export const formatDay = (day: Day, pattern = 'DD/MM/YYYY'): string =>
  dayjs.utc(day).locale('pt-br').format(pattern);

export const formatInstant = (instant: Instant): string =>
  wallClock(instant).format('DD/MM/YYYY HH:mm');

export const formatPeriod = (start: Instant, end: Instant): string =>
  dayOf(start) === dayOf(end)
    ? `${formatDay(dayOf(start))}, ${timeOf(start)} às ${timeOf(end)}`
    : `${formatInstant(start)} a ${formatInstant(end)}`;

export const deviceIsOnBrasiliaTime = (): boolean =>
  -new Date().getTimezoneOffset() * MINUTE_MS === OFFSET_MS;
