import {
  addDays,
  dayOf,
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

export function NightsFields({
  problems = {},
}: {
  problems?: Problems;
}): ReactElement {
  const { t } = useTranslation();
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
