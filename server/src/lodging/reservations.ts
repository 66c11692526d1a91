// Booking, and every change of a reservation's state.
import { randomUUID } from 'node:crypto';

import {
  ACTIVE_STATUSES,
  bookingProblems,
  canCancelReservation,
  dayOf,
  isActive,
  NO_VACANCY,
  type Reservation,
  type ReservationInput,
  SERVICE_NAMES,
  type ServiceRequest,
} from '@agenda/contract';

import { loadEvent, touchEvents } from '../events/store';
import { noteLeaving } from '../events/travellers';
import {
  alreadyDecided,
  conflict,
  found,
  requireValid,
} from '../platform/errors';
import { type Ruling, statusAfter } from '../platform/queueSource';
import { requireQuota } from '../platform/quota';
import type { Scope, Work } from '../platform/service';

import { withRoomsFree } from './availability';
import { planOf } from './eventPlan';
import { type News, tellGuest } from './notices';
import {
  loadReservation,
  presentService,
  type ReservationRow,
  reservationRows,
  statusNow,
} from './reading';
import { loadRoomType } from './stays';

type Outcome = Exclude<Reservation['status'], 'pending'>;

const MAX_OPEN_RESERVATIONS = 100;

const NEWS: Record<Outcome | 'lapsed', News> = {
  confirmed: { title: 'Reserva confirmada' },
  declined: { title: 'Reserva recusada' },
  cancelled: {
    title: 'Reserva cancelada pela associação',
    affectsTravel: true,
  },
  lapsed: { title: 'Reserva expirada sem resposta' },
  completed: { title: 'Estadia concluída', important: false },
};

export async function book(
  work: Work,
  userId: number,
  input: ReservationInput
): Promise<string> {
  const { db, now, cipher } = work;
  const room = await loadRoomType(work, input.roomTypeId);
  requireValid(bookingProblems(input, room.maxGuests, now));
  const event = input.eventId
    ? await loadEvent(work, input.eventId)
    : undefined;
  if (event?.status === 'cancelled') {
    throw conflict('Este evento foi cancelado.');
  }
  const stay = await db
    .selectFrom('stays')
    .select('active')
    .where('id', '=', room.stayId)
    .executeTakeFirst();
  const [available] = await withRoomsFree(work, [room], input);
  if (!stay?.active || !room.active || !available?.roomsFree) {
    throw conflict(NO_VACANCY);
  }
  await requireQuota(
    db
      .selectFrom('reservations')
      .where('userId', '=', userId)
      .where('status', 'in', ACTIVE_STATUSES),
    MAX_OPEN_RESERVATIONS,
    'reservas em aberto. Cancele uma delas para fazer outra.'
  );
  const { services, notes, ...booking } = input;
  const id = randomUUID();
  await db
    .insertInto('reservations')
    .values({
      ...booking,
      id,
      userId,
      notes: cipher.seal(notes),
      eventPlan: event && planOf(event),
      status: 'pending',
      createdAt: now,
    })
    .execute();
  for (const [position, { type, ...request }] of services.entries()) {
    await db
      .insertInto('serviceRequests')
      .values({
        id: randomUUID(),
        reservationId: id,
        position,
        type,
        status: 'requested',
        request: cipher.seal(request),
        createdAt: now,
      })
      .execute();
  }
  if (event) {
    await touchEvents(work);
  }
  return id;
}

export async function setReservationStatus(
  work: Work,
  id: string,
  status: Outcome
): Promise<void> {
  const { db } = work;
  const changed = await db
    .updateTable('reservations')
    .set({ status })
    .where('id', '=', id)
    .returning(['eventId', 'userId'])
    .executeTakeFirstOrThrow();
  if (status !== 'confirmed') {
    await noteLeaving(work, changed);
    await db
      .updateTable('serviceRequests')
      .set({ status: 'declined' })
      .where('reservationId', '=', id)
      .where('status', '=', 'requested')
      .execute();
  }
}

export async function cancelReservation(
  work: Work,
  userId: number,
  id: string
): Promise<void> {
  const row = await loadReservation(work, id, userId);
  if (canCancelReservation(row, work.now)) {
    await setReservationStatus(work, id, 'cancelled');
  } else if (row.status !== 'cancelled') {
    throw conflict(
      isActive(row)
        ? 'O prazo para cancelar terminou no dia do check-in.'
        : 'Esta reserva já foi encerrada.'
    );
  }
}

function requireCurrent({ now }: Scope, row: ReservationRow): void {
  if (row.checkOut < dayOf(now)) {
    throw conflict('O check-out já passou, e este pedido expirou.');
  }
}

export async function decideReservation(
  work: Work,
  id: string,
  ruling: Ruling
): Promise<void> {
  const row = await loadReservation(work, id);
  const status = statusAfter(ruling.decision, row);
  requireCurrent(work, row);
  await setReservationStatus(work, id, status);
  await tellGuest(work, row, NEWS[status], ruling);
}

export async function decideService(
  work: Work,
  id: string,
  ruling: Ruling
): Promise<ServiceRequest> {
  const request = found(
    await work.db
      .selectFrom('serviceRequests')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst(),
    'Pedido de serviço não encontrado.'
  );
  const row = await loadReservation(work, request.reservationId);
  if (request.status !== 'requested') {
    throw alreadyDecided();
  }
  requireCurrent(work, row);
  const status = ruling.decision === 'approve' ? 'approved' : 'declined';
  await work.db
    .updateTable('serviceRequests')
    .set({ status })
    .where('id', '=', id)
    .execute();
  const title = `${SERVICE_NAMES[request.type]}: pedido ${status === 'approved' ? 'aprovado' : 'recusado'}`;
  await tellGuest(work, row, { title }, ruling);
  return presentService(work, { ...request, status }, row);
}

/** Stores what the passing of a check-out has done, and tells the guest. */
export async function settleReservations(work: Work): Promise<void> {
  const overdue = await reservationRows(work.db)
    .where('status', 'in', ACTIVE_STATUSES)
    .where('checkOut', '<', dayOf(work.now))
    .execute();
  for (const row of overdue) {
    const status = statusNow(work, row) as Outcome;
    await setReservationStatus(work, row.id, status);
    await tellGuest(
      work,
      row,
      NEWS[status === 'completed' ? status : 'lapsed']
    );
  }
}
