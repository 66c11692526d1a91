// Times are Brasília's. Where a state's capital keeps another, it is told too.
import {
  dayOf,
  HOUR_MS,
  type Instant,
  shift,
  timeOf,
  ZONE_LABEL,
} from './dates';
import type { State } from './fields';
import { foldText } from './text';

export const OTHER_ZONES: Partial<
  Record<State, { capital: string; hoursBehind: number }>
> = {
  AC: { capital: 'Rio Branco', hoursBehind: 2 },
  AM: { capital: 'Manaus', hoursBehind: 1 },
  MS: { capital: 'Campo Grande', hoursBehind: 1 },
  MT: { capital: 'Cuiabá', hoursBehind: 1 },
  RO: { capital: 'Porto Velho', hoursBehind: 1 },
  RR: { capital: 'Boa Vista', hoursBehind: 1 },
};

/** "09:00 em Brasília, 08:00 em Manaus", or nothing where the two agree. */
export function bothTimes(
  instant: Instant,
  state?: string
): string | undefined {
  const zone = OTHER_ZONES[state as State];
  if (!zone) {
    return undefined;
  }
  const local = shift(instant, -zone.hoursBehind * HOUR_MS);
  const eve = dayOf(local) === dayOf(instant) ? '' : ' da véspera';
  return `${timeOf(instant)} em Brasília, ${timeOf(local)}${eve} em ${zone.capital}`;
}

export const zoneNote = (instant: Instant, state?: string): string =>
  bothTimes(instant, state) ?? ZONE_LABEL;

/** For a place that has a city and no state. */
export const stateOfCapital = (city: string): string | undefined =>
  Object.entries(OTHER_ZONES).find(
    ([, { capital }]) => foldText(capital) === foldText(city)
  )?.[0];
