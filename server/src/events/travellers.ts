import { ACTIVE_STATUSES } from '@agenda/contract';
import { sql } from 'kysely';

import { release } from '../notifications/outdating';
import type { Scope, Work } from '../platform/service';

import { loadEvent } from './store';

/** Members with an active registration for the event, or a room booked for it. */
export async function travellersOf(
  { db }: Scope,
  eventId: string,
  onlyUserId?: number
): Promise<number[]> {
  const isActive = sql<boolean>`"eventId" = ${eventId} and status in (${sql.join(ACTIVE_STATUSES)})
    ${onlyUserId ? sql`and "userId" = ${onlyUserId}` : sql``}`;
  const rows = await db
    .selectFrom('registrations')
    .select('userId')
    .where(isActive)
    .union(db.selectFrom('reservations').select('userId').where(isActive))
    .execute();
  return rows.flatMap(({ userId }) => userId ?? []);
}

/** Call it once a registration or reservation has ended. */
export async function noteLeaving(
  work: Work,
  { eventId, userId }: { eventId: string | null; userId: number | null }
): Promise<void> {
  if (
    eventId &&
    userId &&
    !(await travellersOf(work, eventId, userId)).length &&
    // A cancellation has to reach those whom it leaves with nothing.
    (await loadEvent(work, eventId)).status !== 'cancelled'
  ) {
    await release(work, eventId, userId);
  }
}
