import {
  type Appointment,
  type AppointmentContent,
  MAX_PAGE_SIZE,
  routes,
} from '@agenda/contract';

import { call, saveRecord, source } from './http';

const { appointments } = routes;

export const myAppointments = source(appointments.list, {
  query: { limit: MAX_PAGE_SIZE },
  allPages: true,
});

export const saveAppointment = (
  id: string | undefined,
  body: Partial<AppointmentContent>,
  key: string
): Promise<Appointment> => saveRecord(appointments, { id, body, key });

export const deleteAppointment = (id: string): Promise<void> =>
  call(appointments.remove, { params: { id } });
