import { ACTIVE_STATUSES } from '@agenda/contract';

import type { PersonalData } from '../platform/personalData';

import { recountSeats } from './registrations';
import { touchEvents } from './store';

export const registrationData: PersonalData = {
  tables: ['registrations'],
  export: async ({ db }, userId) => ({
    registrations: await db
      .selectFrom('registrations')
      .innerJoin('events', 'events.id', 'registrations.eventId')
      .select([
        'registrations.id',
        'eventId',
        'title as eventTitle',
        'registrations.status',
        'createdAt',
      ])
      .where('userId', '=', userId)
      .orderBy('createdAt')
      .execute(),
  }),
  async erase(work, userId) {
    const { db, now } = work;
    const freed = await db
      .updateTable('registrations')
      .set({ status: 'cancelled' })
      .where('userId', '=', userId)
      .where('status', 'in', ACTIVE_STATUSES)
      .where(
        'eventId',
        'in',
        db.selectFrom('events').select('id').where('startAt', '>', now)
      )
      .returning('eventId')
      .execute();
    await db
      .updateTable('registrations')
      .set({ userId: null })
      .where('userId', '=', userId)
      .execute();
    await touchEvents(work);
    for (const { eventId } of freed) {
      await recountSeats(work, eventId);
    }
  },
};
