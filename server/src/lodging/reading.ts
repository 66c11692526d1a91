// Reservations as members and staff read them.
import {
  addDays,
  dayOf,
  isActive,
  type Page,
  type PageQuery,
  type QueueQuery,
  type Reservation,
  type ServiceRequest,
  TIME_AND_PLACE,
} from '@agenda/contract';
import { type RawBuilder, sql } from 'kysely';

import { groupBy } from '../platform/batch';
import type { Db } from '../platform/database/engine';
import { paginate } from '../platform/database/queries';
import { found } from '../platform/errors';
import type { Scope } from '../platform/service';

import { hasMovedSince } from './eventPlan';
import type { LodgingTables } from './tables';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the joined row
export const reservationRows = (db: Db) =>
  db
    .selectFrom('reservations')
    .innerJoin('roomTypes', 'roomTypes.id', 'reservations.roomTypeId')
    .innerJoin('stays', 'stays.id', 'roomTypes.stayId')
    .leftJoin('users', 'users.id', 'reservations.userId')
    .selectAll('reservations')
    .select([
      'label',
      'stayId',
      'name',
      'city',
      'address',
      'latitude',
      'longitude',
      'subject',
      'details',
      'consentVersion',
      'stays.active as stayActive',
      'roomTypes.active as roomActive',
    ]);

export type ReservationRow = Awaited<
  ReturnType<ReturnType<typeof reservationRows>['execute']>
>[number];

export type Narrowing = Pick<QueueQuery, 'eventId' | 'stayId'>;

/** For one event or stay, keeps SQLite from walking all rows of a status. */
export const statusColumn = (
  table: 'reservations' | 'serviceRequests',
  { eventId, stayId }: Narrowing
): RawBuilder<string> =>
  sql`${sql.ref(`${table}.status`)} ${eventId || stayId ? sql`|| ''` : sql``}`;

type Standing = Pick<Reservation, 'status' | 'checkOut'>;

/** From midnight after check-out, the confirmed complete and the pending lapse. */
export function statusNow(
  { now }: Scope,
  { status, checkOut }: Standing
): Reservation['status'] {
  if (!isActive({ status }) || checkOut >= dayOf(now)) {
    return status;
  }
  return status === 'confirmed' ? 'completed' : 'cancelled';
}

/** A pickup may be on the day after check-out, so approved services last until then. */
export const lastCheckOutServed = ({ now }: Scope): string =>
  addDays(dayOf(now), -1);

export function presentService(
  scope: Scope,
  {
    id,
    reservationId,
    type,
    status,
    request,
  }: LodgingTables['serviceRequests'],
  booked: Standing
): ServiceRequest {
  const { cipher } = scope;
  const standing = statusNow(scope, booked);
  const ended =
    standing === 'completed' && status === 'approved'
      ? booked.checkOut < lastCheckOutServed(scope)
      : !isActive({ status: standing });
  const asked = request
    ? cipher.open(request)
    : { details: '', pickupPlace: null, pickupAt: null };
  return { id, reservationId, type, status, ended, ...asked };
}

export async function presentReservations(
  scope: Scope,
  rows: ReservationRow[]
): Promise<Reservation[]> {
  const { db, cipher } = scope;
  const { texts } = scope.service.engine;
  const services = await db
    .selectFrom('serviceRequests')
    .selectAll()
    .where('reservationId', 'in', texts(rows.map(({ id }) => id)))
    .orderBy('position')
    .execute();
  const events = await db
    .selectFrom('events')
    .select(['id', 'title', 'status', ...TIME_AND_PLACE])
    .where('id', 'in', texts(rows.flatMap(({ eventId }) => eventId ?? [])))
    .execute();
  const servicesOf = groupBy(services, ({ reservationId }) => reservationId);
  const eventsById = new Map(events.map((event) => [event.id, event]));

  return rows.map((row) => {
    const { id, roomTypeId, eventId, checkIn, checkOut, guests, createdAt } =
      row;
    const status = statusNow(scope, row);
    const { stayId, name, city, address, latitude, longitude } = row;
    const event = eventsById.get(eventId ?? '');
    const moved = event && hasMovedSince(row.eventPlan, event) ? 'moved' : null;
    const warning = event?.status === 'cancelled' ? 'cancelled' : moved;
    return {
      ...{
        id,
        roomTypeId,
        eventId,
        checkIn,
        checkOut,
        guests,
        status,
        createdAt,
      },
      userId: row.subject,
      notes: row.notes ? cipher.open(row.notes) : '',
      services: (servicesOf.get(id) ?? []).map((service) =>
        presentService(scope, service, row)
      ),
      roomLabel: row.label,
      stay: { id: stayId, name, city, address, latitude, longitude },
      eventTitle: event?.title ?? null,
      eventWarning: isActive({ status }) ? warning : null,
    };
  });
}

export async function listReservations(
  scope: Scope,
  userId: number,
  query: PageQuery
): Promise<Page<Reservation>> {
  const own = reservationRows(scope.db).where('userId', '=', userId);
  const page = await paginate(own, ['reservations', 'checkIn', 'desc'], query);
  return { ...page, items: await presentReservations(scope, page.items) };
}

const NOT_FOUND = 'Reserva não encontrada.';

/** With `ownerId`, another member's reservation is not found. */
export async function loadReservation(
  scope: Scope,
  id: string,
  ownerId?: number
): Promise<ReservationRow> {
  const row = await reservationRows(scope.db)
    .where('reservations.id', '=', id)
    .executeTakeFirst();
  return found(
    ownerId === undefined || row?.userId === ownerId ? row : undefined,
    NOT_FOUND
  );
}

export async function readReservation(
  scope: Scope,
  id: string,
  ownerId?: number
): Promise<Reservation> {
  const [reservation] = await presentReservations(scope, [
    await loadReservation(scope, id, ownerId),
  ]);
  return found(reservation, NOT_FOUND);
}
