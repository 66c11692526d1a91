import {
  changedFields,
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

import { backWith, useSavingForm } from '@app/hooks/useSavingForm';
import type { ScreenProps } from '@app/navigation/routes';
import { oneEvent } from '@app/services/events';
import { asFailure, Failure } from '@app/services/http';
import { cached, refresh } from '@app/stores/cache';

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
  const version = useRef(event?.version ?? 0);
  const initial = valuesOf(event);

  // Only what was typed here is sent, so saving again after a clash keeps a
  // colleague's other changes, and the preview shows what gets overwritten.
  async function explainClash(id: string, error: unknown): Promise<never> {
    if (!asFailure(error).fields?.version) {
      throw error;
    }
    await refresh(oneEvent(id));
    version.current = cached(oneEvent(id))?.version ?? version.current;
    throw new Failure(
      409,
      `${asFailure(error).message} ${t('staff.events.clash')}`
    );
  }

  const form = useSavingForm({
    schema,
    initial,
    problems: eventProblems,
    apiFields: { ...PERIOD_FIELDS, latitude: 'coordinates' },
    async save(content, key) {
      await askAboutSlips(content, event);
      if (!event) {
        return saveWithPreview({ data: content }, key);
      }
      const data = {
        ...changedFields(schema.safeParse(initial).data ?? event, content),
        version: version.current,
      };
      return saveWithPreview({ id: event.id, data }, key).catch(
        (error: unknown) => explainClash(event.id, error)
      );
    },
    onSaved: () => backWith(t('staff.events.saved')),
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
