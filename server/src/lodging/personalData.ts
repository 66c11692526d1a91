import { canCancelReservation } from '@agenda/contract';

import { EVERYTHING, type PersonalData } from '../platform/personalData';

import { listReservations } from './reading';
import { setReservationStatus } from './reservations';

export const lodgingData: PersonalData = {
  tables: ['reservations', 'serviceRequests'],
  export: async (scope, userId) => ({
    reservations: (await listReservations(scope, userId, EVERYTHING)).items,
  }),
  async erase(work, userId) {
    const { db, now } = work;
    const own = db.selectFrom('reservations').where('userId', '=', userId);
    for (const booked of await own
      .select(['id', 'status', 'checkIn'])
      .execute()) {
      if (booked.status === 'pending' || canCancelReservation(booked, now)) {
        await setReservationStatus(work, booked.id, 'cancelled');
      }
    }
    await db
      .updateTable('serviceRequests')
      .set({ request: null })
      .where('reservationId', 'in', own.select('id'))
      .execute();
    await db
      .updateTable('reservations')
      .set({ userId: null, notes: null })
      .where('userId', '=', userId)
      .execute();
  },
};
