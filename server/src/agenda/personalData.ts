import {
  deleteOwned,
  EVERYTHING,
  type PersonalData,
} from '../platform/personalData';

import { listAppointments } from './appointments';

export const agendaData: PersonalData = {
  tables: ['appointments'],
  export: async (scope, userId) => ({
    appointments: (await listAppointments(scope, userId, EVERYTHING)).items,
  }),
  erase: ({ db }, userId) => deleteOwned(db, userId, 'appointments'),
};
