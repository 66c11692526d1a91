// A start and an end, each as a Brasília date and time.
import {
  dayOf,
  formatDay,
  instantAt,
  timeOf,
  typedDay,
  typedTime,
} from '@agenda/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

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

export function PeriodFields(): ReactElement {
  const { t } = useTranslation();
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
