import {
  ACTIVE_STATUSES,
  formatNights,
  formatService,
  type Page,
  type QueueItem,
  type QueueQuery,
  type QueueRequest,
  type QueueStatus,
  SERVICE_NAMES,
  type ServiceRequest,
} from '@agenda/contract';

import { presentRequester } from '../accounts/profile';
import {
  cutPage,
  encodeCursor,
  mapPage,
  type Position,
  seek,
} from '../platform/database/queries';
import type { QueueSource } from '../platform/queueSource';
import type { Scope } from '../platform/service';

import {
  lastCheckOutServed,
  type Narrowing,
  presentReservations,
  presentService,
  type ReservationRow,
  reservationRows,
  statusColumn,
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

const QUEUE_STATUS_OF = {
  requested: 'pending',
  approved: 'confirmed',
  declined: 'declined',
} as const;

const about = (
  { db }: Scope,
  { eventId, stayId }: Narrowing
): ReturnType<typeof reservationRows> =>
  reservationRows(db)
    .$if(eventId !== undefined, (all) =>
      all.where('eventId', '=', eventId ?? '')
    )
    .$if(stayId !== undefined, (all) => all.where('stayId', '=', stayId ?? ''));

const serviceItem = (service: ServiceRequest): QueueRequest => ({
  id: service.id,
  kind: 'service-requests',
  status: QUEUE_STATUS_OF[service.status],
  title: SERVICE_NAMES[service.type],
  details: [formatService(service)].filter(Boolean),
  reservationId: service.reservationId,
  ended: service.ended,
});

function cautionAbout(row: ReservationRow): string | undefined {
  if (!row.stayActive) {
    return 'Esta hospedagem foi desativada.';
  }
  return row.roomActive ? undefined : 'Este tipo de quarto foi desativado.';
}

const reservationItems = async (
  scope: Scope,
  rows: ReservationRow[],
  status: QueueStatus
): Promise<QueueItem[]> =>
  (await presentReservations(scope, rows)).map((booked, index) => {
    const row = rows[index] as ReservationRow;
    return {
      id: booked.id,
      kind: 'reservations',
      status,
      createdAt: booked.createdAt,
      member: presentRequester(scope, row),
      title: booked.stay.name,
      details: [
        formatNights(booked),
        `${booked.roomLabel} · ${booked.guests} ${booked.guests > 1 ? 'hóspedes' : 'hóspede'}`,
        booked.eventTitle && `Evento: ${booked.eventTitle}`,
        booked.eventWarning && WARNINGS[booked.eventWarning],
        booked.notes && `Observações: ${booked.notes}`,
      ].flatMap((line) => line || []),
      caution: status === 'pending' ? cautionAbout(row) : undefined,
      ended: booked.status === 'completed',
      serviceRequests: booked.services.map(serviceItem),
    };
  });

export const reservationQueue: QueueSource = async (scope, query) => {
  const { status, kind = 'reservations', order, position, limit } = query;
  if (kind !== 'reservations') {
    return [];
  }
  const page = (stored: QueueStatus | 'completed'): Promise<ReservationRow[]> =>
    seek(
      about(scope, query).where(
        statusColumn('reservations', query),
        '=',
        stored
      ),
      ['reservations', 'createdAt', order],
      position
    )
      .limit(limit)
      .execute();
  const rows = [
    ...(await page(status)),
    ...(status === 'confirmed' ? await page('completed') : []),
  ];
  return reservationItems(scope, rows, status);
};

/** Approved stays from the next arrival on, then the completed, latest first. */
export async function arrivals(
  scope: Scope,
  query: QueueQuery,
  [key, id]: Position = ['', '']
): Promise<Page<QueueItem>> {
  const [reached, checkIn = ''] = key.split(' ');
  const part = (
    status: string,
    order: 'asc' | 'desc'
  ): Promise<ReservationRow[]> =>
    seek(
      about(scope, query).where(
        statusColumn('reservations', query),
        '=',
        status
      ),
      ['reservations', 'checkIn', order],
      reached === status ? [checkIn, id] : undefined
    )
      .limit(query.limit + 1)
      .execute();
  const page = cutPage(
    [
      ...(reached === 'completed' ? [] : await part('confirmed', 'asc')),
      ...(await part('completed', 'desc')),
    ],
    query.limit,
    (last) => encodeCursor([`${last.status} ${last.checkIn}`, last.id])
  );
  return {
    ...page,
    items: await reservationItems(scope, page.items, 'confirmed'),
  };
}

/** Those that have ended show only with their reservation. */
const liveServices = (
  scope: Scope,
  query: QueueQuery,
  status: ServiceRequest['status']
  // eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the joined row
) =>
  about(scope, query)
    .innerJoin(
      'serviceRequests',
      'serviceRequests.reservationId',
      'reservations.id'
    )
    .clearSelect()
    .selectAll('serviceRequests')
    .select(['name', 'checkIn', 'checkOut', 'details', 'consentVersion'])
    .select('reservations.status as stayStatus')
    .where(statusColumn('serviceRequests', query), '=', status)
    .where(statusColumn('reservations', query), 'in', [
      ...ACTIVE_STATUSES,
      ...(status === 'approved' ? (['completed'] as const) : []),
    ])
    .where('checkOut', '>=', lastCheckOutServed(scope))
    .$if(query.kind !== undefined, (all) =>
      all.where('type', '=', query.kind as ServiceRequest['type'])
    );

type ServiceRow = Awaited<
  ReturnType<ReturnType<typeof liveServices>['execute']>
>[number];

function standingAlone(
  scope: Scope,
  row: ServiceRow
): { item: QueueItem; pickup: Position } {
  const service = presentService(scope, row, {
    ...row,
    status: row.stayStatus,
  });
  const request = serviceItem(service);
  return {
    pickup: [service.pickupAt ?? '', row.id],
    item: {
      ...request,
      createdAt: row.createdAt,
      member: presentRequester(scope, row),
      details: [`${row.name}, ${formatNights(row)}`, ...request.details],
    },
  };
}

export const serviceQueue: QueueSource = async (scope, query) => {
  const { status, order, position, limit } = query;
  if (status === 'cancelled') {
    return [];
  }
  const rows = await seek(
    liveServices(scope, query, SERVICE_STATUSES[status]),
    ['serviceRequests', 'createdAt', order],
    position
  )
    .limit(limit)
    .execute();
  return rows.map((row) => standingAlone(scope, row).item);
};

/** Approved transports by pickup time, which is encrypted and so sorted here. */
export async function pickups(
  scope: Scope,
  query: QueueQuery,
  position?: Position
): Promise<Page<QueueItem>> {
  const transports = (await liveServices(scope, query, 'approved').execute())
    .map((row) => standingAlone(scope, row))
    .filter(({ pickup }) => pickup.join() > (position?.join() ?? ''))
    .sort((a, b) => (a.pickup.join() < b.pickup.join() ? -1 : 1));
  return mapPage(
    cutPage(transports, query.limit, ({ pickup }) => encodeCursor(pickup)),
    ({ item }) => item
  );
}
