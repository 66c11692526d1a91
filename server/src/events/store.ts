import { randomUUID } from 'node:crypto';

import type { EventRecord } from '@agenda/contract';
import type { Selectable } from 'kysely';

import { prepared } from '../platform/database/queries';
import { found } from '../platform/errors';
import type { Viewer } from '../platform/http/api';
import type { Scope, Work } from '../platform/service';

import type { EventTables } from './tables';

export type EventRow = Selectable<EventTables['events']>;
/** An event as every reader sees it. */
export type SharedEvent = Omit<EventRecord, 'myRegistration'>;
export type MyRegistrations = Map<string, EventRecord['myRegistration']>;

export const toEvent = (row: EventRow): SharedEvent => ({
  ...row,
  requiresApproval: row.requiresApproval === 1,
});

export async function loadEvent(
  { db }: Scope,
  id: string,
  { isStaff }: { isStaff: boolean } = { isStaff: false }
): Promise<SharedEvent> {
  const row = await db
    .selectFrom('events')
    .selectAll()
    .where('id', '=', id)
    .$if(!isStaff, (events) => events.where('status', '!=', 'draft'))
    .executeTakeFirst();
  return toEvent(found(row, 'Evento não encontrado.'));
}

const selectRegistrations = prepared((db, by: { userId: number }) =>
  db
    .selectFrom('registrations')
    .select(['id', 'eventId', 'status'])
    .where('userId', '=', by.userId)
    .orderBy('eventId')
    .orderBy('attempt')
);

/** The member's latest registration for each event. */
export async function registrationsOf(
  { db }: Scope,
  userId: number
): Promise<MyRegistrations> {
  const rows = await selectRegistrations(db, { userId });
  return new Map(
    rows.map(({ eventId, id, status }) => [eventId, { id, status }])
  );
}

export async function readEvent(
  scope: Scope,
  viewer: Viewer,
  id: string
): Promise<EventRecord> {
  const event = await loadEvent(scope, id, viewer);
  const mine = await registrationsOf(scope, viewer.userId);
  return { ...event, myRegistration: mine.get(id) ?? null };
}

/** Outdates every cached list. Each write to events or their travellers calls it. */
export async function touchEvents({ db }: Work): Promise<void> {
  await db.updateTable('meta').set({ eventsRevision: randomUUID() }).execute();
}
