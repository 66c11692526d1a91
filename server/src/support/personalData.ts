import {
  deleteOwned,
  EVERYTHING,
  type PersonalData,
} from '../platform/personalData';

import { listTickets } from './tickets';

export const supportData: PersonalData = {
  tables: ['tickets'],
  export: async (scope, userId) => ({
    tickets: (await listTickets(scope, { ...EVERYTHING, userId })).items,
  }),
  erase: ({ db }, userId) => deleteOwned(db, userId, 'tickets'),
};
