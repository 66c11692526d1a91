import { ACTIVE_STATUSES } from '@agenda/contract';
import { sql } from 'kysely';

import type { Scope } from '../platform/service';

/** Members with an active registration for the event, or a room booked for it. */
export async function travellersOf(
  { db }: Scope,
  eventId: string
): Promise<number[]> {
  const isActive = sql<boolean>`"eventId" = ${eventId} and status in (${sql.join(ACTIVE_STATUSES)})`;
  const rows = await db
    .selectFrom('registrations')
    .select('userId')
    .where(isActive)
    .union(db.selectFrom('reservations').select('userId').where(isActive))
    .execute();
  return rows.flatMap(({ userId }) => userId ?? []);
}
