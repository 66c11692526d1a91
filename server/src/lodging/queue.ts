import {
  formatNights,
  formatService,
  type QueueQuery,
  type QueueStatus,
  SERVICE_NAMES,
} from '@agenda/contract';
import { type RawBuilder, sql } from 'kysely';

import { presentRequester } from '../accounts/profile';
import { seek } from '../platform/database/queries';
import type { QueueSource } from '../platform/queueSource';
import type { Scope } from '../platform/service';

import {
  presentReservations,
  presentService,
  type ReservationRow,
  reservationRows,
} from './reading';

const WARNINGS = {
  moved: 'Atenção: o evento mudou de data ou local.',
  cancelled: 'Atenção: o evento foi cancelado.',
};

const SERVICE_STATUSES = {
  pending: 'requested',
  confirmed: 'approved',
  declined: 'declined',
} as const satisfies Partial<Record<QueueStatus, string>>;

type Narrowing = Pick<QueueQuery, 'eventId' | 'stayId'>;

/** In a narrowed queue, keeps SQLite from walking all requests of the status. */
function hasStatus(
  table: 'reservations' | 'serviceRequests',
  status: string,
  { eventId, stayId }: Narrowing
): RawBuilder<boolean> {
  const unindexed = eventId || stayId ? sql`|| ''` : sql``;
  return sql`${sql.ref(`${table}.status`)} ${unindexed} = ${status}`;
}

const about = (
  { db }: Scope,
  { eventId, stayId }: Narrowing
): ReturnType<typeof reservationRows> =>
  reservationRows(db)
    .$if(eventId !== undefined, (all) =>
      all.where('eventId', '=', eventId ?? '')
    )
    .$if(stayId !== undefined, (all) => all.where('stayId', '=', stayId ?? ''));

export const reservationQueue: QueueSource = async (scope, query) => {
  const { status, order, position, limit } = query;
  const page = (stored: QueueStatus | 'completed'): Promise<ReservationRow[]> =>
    seek(
      about(scope, query).where(hasStatus('reservations', stored, query)),
      ['reservations', 'createdAt', order],
      position
    )
      .limit(limit)
      .execute();
  const rows = [
    ...(await page(status)),
    ...(status === 'confirmed' ? await page('completed') : []),
  ];
  return (await presentReservations(scope, rows)).map((booked, index) => ({
    id: booked.id,
    kind: 'reservations',
    status,
    createdAt: booked.createdAt,
    member: presentRequester(scope, rows[index]?.details ?? null),
    title: booked.stay.name,
    details: [
      formatNights(booked),
      `${booked.roomLabel} · ${booked.guests} ${booked.guests > 1 ? 'hóspedes' : 'hóspede'}`,
      booked.eventTitle && `Evento: ${booked.eventTitle}`,
      booked.eventWarning && WARNINGS[booked.eventWarning],
      booked.notes && `Observações: ${booked.notes}`,
    ].flatMap((line) => line || []),
  }));
};

export const serviceQueue: QueueSource = async (scope, query) => {
  const { status, order, position, limit } = query;
  if (status === 'cancelled') {
    return [];
  }
  const requests = about(scope, query)
    .innerJoin(
      'serviceRequests',
      'serviceRequests.reservationId',
      'reservations.id'
    )
    .clearSelect()
    .selectAll('serviceRequests')
    .select([
      'name',
      'checkIn',
      'checkOut',
      'details',
      'reservations.status as stayStatus',
    ])
    .where(hasStatus('serviceRequests', SERVICE_STATUSES[status], query));
  const rows = await seek(
    requests,
    ['serviceRequests', 'createdAt', order],
    position
  )
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    id: row.id,
    kind: 'service-requests',
    status,
    createdAt: row.createdAt,
    member: presentRequester(scope, row.details),
    title: SERVICE_NAMES[row.type],
    details: [
      `${row.name}, ${formatNights(row)}`,
      formatService(presentService(scope, row)),
      ['cancelled', 'declined'].includes(row.stayStatus) &&
        'Atenção: a reserva não vale mais.',
    ].flatMap((line) => line || []),
  }));
};
