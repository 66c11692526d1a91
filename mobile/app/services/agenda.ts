import {
  type Appointment,
  type AppointmentContent,
  MAX_PAGE_SIZE,
  type Page,
} from '@agenda/contract';

import { saveRecord, send, type Source } from './http';

export const myAppointments: Source<Page<Appointment>> = {
  path: `/appointments?limit=${MAX_PAGE_SIZE}`,
  kept: true,
  whole: true,
};

export const saveAppointment = (
  id: string | undefined,
  data: Partial<AppointmentContent>,
  key: string
): Promise<Appointment> => saveRecord('/appointments', id, data, key);

export const deleteAppointment = (id: string): Promise<void> =>
  send('DELETE', `/appointments/${id}`);
