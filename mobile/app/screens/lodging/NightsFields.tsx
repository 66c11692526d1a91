import {
  addDays,
  type Day,
  dayOf,
  daysBetween,
  formatDay,
  type Instant,
  type Nights,
  nightsProblems,
  type Problems,
  problemsOf,
  typedDay,
} from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { type Followers, useFollowers } from '@app/hooks/useFollowers';

import { FieldPair, FormMoment } from '../common/Form';

export const nightsSchema = z.object({ checkIn: typedDay, checkOut: typedDay });

export const tonight = (now: Instant): Nights => ({
  checkIn: dayOf(now),
  checkOut: addDays(dayOf(now), 1),
});

export const nightsValues = ({ checkIn, checkOut }: Nights): Nights => ({
  checkIn: formatDay(checkIn),
  checkOut: formatDay(checkOut),
});

/** The typed dates if they can be booked, or else what is wrong with them. */
export function readNights(
  values: unknown,
  now: Instant
): { nights?: Nights; problems: Problems } {
  const parsed = nightsSchema.safeParse(values);
  const problems = parsed.success
    ? nightsProblems(parsed.data, now)
    : problemsOf(parsed.error);
  return {
    nights: Object.keys(problems).length ? undefined : parsed.data,
    problems,
  };
}

const STAY_FOLLOWS: Followers<Day> = {
  startOf: ({ checkIn }) => typedDay.safeParse(checkIn).data,
  follow(values, from, to) {
    const moved = (name: string): string | undefined => {
      const day = typedDay.safeParse(values[name]).data;
      return day && formatDay(addDays(day, daysBetween(from, to)));
    };
    // A check-out that is not after its check-in is being mended, not moved.
    const isInOrder = (typedDay.safeParse(values.checkOut).data ?? '') > from;
    return {
      checkOut: isInOrder ? moved('checkOut') : undefined,
      pickupDay: moved('pickupDay'),
    };
  },
};

export function NightsFields({
  problems = {},
}: {
  problems?: Problems;
}): ReactElement {
  const { t } = useTranslation();
  useFollowers(STAY_FOLLOWS);
  return (
    <FieldPair>
      {(['checkIn', 'checkOut'] as const).map((name) => (
        <FormMoment
          key={name}
          mode='date'
          name={name}
          label={t(`lodging.${name}`)}
          problem={problems[name]}
        />
      ))}
    </FieldPair>
  );
}
