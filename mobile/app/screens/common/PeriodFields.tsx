// A start and an end, each as a Brasília date and time.
import {
  addDays,
  type Day,
  dayOf,
  daysBetween,
  formatDay,
  instantAt,
  shift,
  timeOf,
  typedDay,
  typedTime,
} from '@agenda/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Followers, useFollowers } from '@app/hooks/useFollowers';

import { FieldPair, FormMoment } from './Form';
import { ZoneHint } from './ZoneHint';

export const periodShape = {
  startDay: typedDay,
  startTime: typedTime,
  endDay: typedDay,
  endTime: typedTime,
};
type PeriodValues = Record<keyof typeof periodShape, string>;

interface Period {
  startAt: string;
  endAt: string;
}

export const readPeriod = <Values extends PeriodValues>({
  startDay,
  startTime,
  endDay,
  endTime,
  ...rest
}: Values): Omit<Values, keyof PeriodValues> & Period => ({
  ...rest,
  startAt: instantAt(startDay, startTime),
  endAt: instantAt(endDay, endTime),
});

export const periodValues = (period?: Period): PeriodValues => ({
  startDay: period ? formatDay(dayOf(period.startAt)) : '',
  startTime: period ? timeOf(period.startAt) : '',
  endDay: period ? formatDay(dayOf(period.endAt)) : '',
  endTime: period ? timeOf(period.endAt) : '',
});

export const PERIOD_FIELDS = { startAt: 'startTime', endAt: 'endTime' };

const END_FOLLOWS: Followers<{ day: Day; time?: string }> = {
  startOf({ startDay, startTime }, last) {
    const day = typedDay.safeParse(startDay).data;
    const time = typedTime.safeParse(startTime).data ?? last?.time;
    return day ? { day, time } : undefined;
  },
  follow({ endDay, endTime }, from, to) {
    const day = typedDay.safeParse(endDay).data;
    const time = from.time && to.time && typedTime.safeParse(endTime).data;
    if (!day || !time) {
      return {
        endDay: day && formatDay(addDays(day, daysBetween(from.day, to.day))),
      };
    }
    const length =
      Date.parse(instantAt(day, time)) -
      Date.parse(instantAt(from.day, from.time));
    const endAt = shift(instantAt(to.day, to.time), length);
    // An end before its start is being mended, not moved.
    return length > 0
      ? { endDay: formatDay(dayOf(endAt)), endTime: timeOf(endAt) }
      : {};
  },
};

export function PeriodFields(): ReactElement {
  const { t } = useTranslation();
  useFollowers(END_FOLLOWS);
  return (
    <>
      {(['start', 'end'] as const).map((edge) => (
        <FieldPair key={edge}>
          <FormMoment
            mode='date'
            name={`${edge}Day`}
            label={t(`form.${edge}Day`)}
          />
          <FormMoment
            mode='time'
            name={`${edge}Time`}
            label={t(`form.${edge}Time`)}
          />
        </FieldPair>
      ))}
      <ZoneHint
        name='start'
        state={useWatch({ name: 'state' }) as string | undefined}
      />
    </>
  );
}
