import { ACTIVE_STATUSES, type Participant } from '@agenda/contract';
import { type RawBuilder, sql } from 'kysely';

import { release } from '../notifications/outdating';
import type { Scope, Work } from '../platform/service';

import { loadEvent, touchEvents } from './store';

/** Those with an active registration or room, and those whom a cancellation unseated. */
export const attendanceAt = (
  eventId: string
): RawBuilder<{
  userId: number;
  attendance: Participant['attendance'];
}> => sql`(
  select "userId", status as attendance from registrations
  where "eventId" = ${eventId} and "userId" is not null
    and (status in (${sql.join(ACTIVE_STATUSES)}) or "endedBy" = 'event')
  union all
  select "userId", 'lodging' from reservations
  where "eventId" = ${eventId} and "userId" is not null
    and status in (${sql.join(ACTIVE_STATUSES)}))`;

export async function travellersOf(
  { db }: Scope,
  eventId: string,
  onlyUserId?: number
): Promise<number[]> {
  const rows = await db
    .selectFrom(attendanceAt(eventId).as('travellers'))
    .select('userId')
    .$if(onlyUserId !== undefined, (all) =>
      all.where('userId', '=', onlyUserId ?? 0)
    )
    .execute();
  return [...new Set(rows.map(({ userId }) => userId))];
}

/** Call it once a registration or reservation has ended. */
export async function noteLeaving(
  work: Work,
  { eventId, userId }: { eventId: string | null; userId: number | null }
): Promise<void> {
  if (!eventId || !userId) {
    return;
  }
  await touchEvents(work);
  if (
    !(await travellersOf(work, eventId, userId)).length &&
    // A cancellation has to reach those whom it leaves with nothing.
    (await loadEvent(work, eventId)).status !== 'cancelled'
  ) {
    await release(work, eventId, userId);
  }
}
