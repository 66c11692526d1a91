import {
  eventContent,
  eventProblems,
  type EventRecord,
  formatCoordinates,
  staffMessage,
  typedCoordinates,
  typedCount,
} from '@agenda/contract';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { useRecordForm } from '@app/hooks/useRecordForm';
import type { ScreenProps } from '@app/navigation/routes';
import { oneEvent } from '@app/services/events';
import { asFailure, Failure } from '@app/services/http';
import { fetchNow } from '@app/stores/cache';

import { FormCheck, FormPage, FormSelect, FormText } from '../common/Form';
import {
  PERIOD_FIELDS,
  PeriodFields,
  periodShape,
  periodValues,
  readPeriod,
} from '../common/PeriodFields';
import { CoordinatesField, StateField } from '../common/PlaceFields';

import { saveWithPreview } from './saveWithPreview';
import { askAboutSlips } from './slips';

const { shape } = eventContent;
const schema = eventContent
  .omit({ startAt: true, endAt: true, latitude: true, longitude: true })
  .extend({
    ...periodShape,
    message: staffMessage,
    coordinates: typedCoordinates,
    capacity: typedCount.pipe(shape.capacity),
    status: z.string().pipe(shape.status),
  })
  .transform(({ coordinates, ...rest }) => ({
    ...readPeriod(rest),
    ...coordinates,
  }));

const valuesOf = (event?: EventRecord): z.input<typeof schema> => ({
  title: event?.title ?? '',
  description: event?.description ?? '',
  ...periodValues(event),
  venue: event?.venue ?? '',
  city: event?.city ?? '',
  state: event?.state ?? '',
  coordinates: event ? formatCoordinates(event) : '',
  capacity: String(event?.capacity ?? ''),
  requiresApproval: event?.requiresApproval ?? false,
  status: event?.status ?? 'open',
  message: '',
});

export function EventFormScreen({
  route,
}: ScreenProps<'EventForm'>): ReactElement {
  const { t } = useTranslation();
  const { event } = route.params;
  const clashedWith = useRef<number>(undefined);

  // Only what was typed here is sent, so saving again after a clash keeps a
  // colleague's other changes, and the preview shows what gets overwritten.
  async function explainClash(id: string, error: unknown): Promise<never> {
    if (!asFailure(error).fields?.version) {
      throw error;
    }
    clashedWith.current = (await fetchNow(oneEvent(id))).version;
    throw new Failure(
      409,
      `${asFailure(error).message} ${t('staff.events.clash')}`
    );
  }

  const form = useRecordForm({
    schema,
    record: event,
    valuesOf,
    problems: eventProblems,
    apiFields: { ...PERIOD_FIELDS, latitude: 'coordinates' },
    async save({ record, fields, input, key }) {
      await askAboutSlips(input, record);
      if (!record) {
        return saveWithPreview({ data: input }, key);
      }
      const data = {
        ...fields,
        version: clashedWith.current ?? record.version,
      };
      return saveWithPreview({ id: record.id, data }, key).catch(
        (error: unknown) => explainClash(record.id, error)
      );
    },
    done: t('staff.events.saved'),
  });
  const statuses = (['draft', 'open', 'closed'] as const).slice(
    !event || event.status === 'draft' ? 0 : 1
  );
  return (
    <FormPage form={form}>
      <FormText name='title' label={t('form.title')} />
      <FormText name='description' label={t('events.description')} multiline />
      <PeriodFields />
      <FormText name='venue' label={t('events.where')} />
      <FormText name='city' label={t('form.city')} autoCapitalize='words' />
      <StateField />
      <CoordinatesField />
      <FormText
        name='capacity'
        label={t('staff.events.capacity')}
        inputMode='numeric'
      />
      <FormCheck
        name='requiresApproval'
        label={t('staff.events.requiresApproval')}
        hint={
          event?.requiresApproval ? t('staff.events.approvalHint') : undefined
        }
      />
      <FormSelect
        name='status'
        label={t('form.status')}
        hint={t('staff.events.statusHint')}
        options={statuses.map((value) => ({
          value,
          label: t(`events.standing.${value}`),
        }))}
      />
      {event && event.status !== 'draft' && (
        <FormText
          multiline
          name='message'
          label={t('staff.events.message')}
          hint={t('staff.events.messageHint')}
        />
      )}
    </FormPage>
  );
}
