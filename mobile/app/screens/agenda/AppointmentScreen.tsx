import {
  type Appointment,
  appointmentContent,
  type Day,
  instantAt,
  periodProblems,
} from '@agenda/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordForm } from '@app/hooks/useRecordForm';
import { useRemoteList } from '@app/hooks/useRemote';
import type { ScreenProps } from '@app/navigation/routes';
import {
  deleteAppointment,
  myAppointments,
  saveAppointment,
} from '@app/services/agenda';
import { EmptyState } from '@components/States';

import { DeleteButton } from '../common/DeleteButton';
import { FormPage, FormText } from '../common/Form';
import {
  PERIOD_FIELDS,
  PeriodFields,
  periodShape,
  periodValues,
  readPeriod,
} from '../common/PeriodFields';
import { Awaiting } from '../common/RemoteViews';

import { ReminderNote } from './ReminderNote';

const schema = appointmentContent
  .omit({ startAt: true, endAt: true })
  .extend(periodShape)
  .transform(readPeriod);

function AppointmentForm({
  appointment,
  day,
}: {
  appointment?: Appointment;
  day?: Day;
}): ReactElement {
  const { t } = useTranslation();
  const suggested = day
    ? { startAt: instantAt(day, '09:00'), endAt: instantAt(day, '10:00') }
    : undefined;
  const form = useRecordForm({
    schema,
    record: appointment,
    valuesOf: (saved) => ({
      title: saved?.title ?? '',
      place: saved?.place ?? '',
      notes: saved?.notes ?? '',
      ...periodValues(saved ?? suggested),
    }),
    problems: periodProblems,
    apiFields: PERIOD_FIELDS,
    save: ({ record, fields, key }) => saveAppointment(record?.id, fields, key),
    done: t('agenda.saved'),
  });
  return (
    <FormPage form={form}>
      <FormText name='title' label={t('form.title')} />
      <PeriodFields />
      <ReminderNote />
      <FormText
        name='place'
        label={t('form.optional', { label: t('events.where') })}
      />
      <FormText
        name='notes'
        label={t('form.optional', { label: t('agenda.notes') })}
        hint={t('agenda.private')}
        multiline
      />
      {appointment ? (
        <DeleteButton
          label={t('agenda.delete')}
          remove={() => deleteAppointment(appointment.id)}
          close={form.close}
        />
      ) : null}
    </FormPage>
  );
}

export function AppointmentScreen({
  route,
}: ScreenProps<'Appointment'>): ReactElement {
  const { t } = useTranslation();
  const { id, day } = route.params;
  const remote = useRemoteList(myAppointments);
  // Held, so that a poll never changes the form under the member's hands.
  const [appointment, setAppointment] = useState<Appointment>();
  const listed = remote.data?.find((item) => item.id === id);
  if (listed && !appointment) {
    setAppointment(listed);
  }
  if (id && !appointment) {
    return remote.data ? (
      <EmptyState icon='calendar-clear-outline' title={t('agenda.gone')} />
    ) : (
      <Awaiting remote={remote} />
    );
  }
  return <AppointmentForm appointment={appointment} day={day} />;
}
