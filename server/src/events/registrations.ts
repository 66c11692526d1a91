import { randomUUID } from 'node:crypto';

import {
  DAY_MS,
  isActive,
  type Registration,
  registrationObstacle,
  registrationsCanChange,
  type RegistrationStatus,
  shift,
  SOLD_OUT,
} from '@agenda/contract';

import { rowCount } from '../platform/database/queries';
import { alreadyDecided, conflict, found } from '../platform/errors';
import type { Ruling } from '../platform/queueSource';
import type { Scope, Work } from '../platform/service';

import { announceRegistration } from './notices';
import { loadEvent, touchEvents } from './store';
import { noteLeaving } from './travellers';

type StoredRegistration = Registration & { memberId: number | null };

export async function recountSeats(work: Work, eventId: string): Promise<void> {
  await work.db
    .updateTable('events')
    .set({
      registeredCount: work.db
        .selectFrom('registrations')
        .select(rowCount.as('count'))
        .where('eventId', '=', eventId)
        .where('status', '=', 'confirmed'),
    })
    .where('id', '=', eventId)
    .execute();
  await touchEvents(work);
}

/** With `ownerId`, another member's registration is not found. */
async function loadRegistration(
  { db }: Scope,
  id: string,
  ownerId?: number
): Promise<StoredRegistration> {
  const row = await db
    .selectFrom('registrations')
    .leftJoin('users', 'users.id', 'registrations.userId')
    .select([
      'registrations.id',
      'eventId',
      'status',
      'registrations.createdAt',
    ])
    .select(['subject as userId', 'userId as memberId'])
    .where('registrations.id', '=', id)
    .$if(ownerId !== undefined, (all) => all.where('userId', '=', ownerId ?? 0))
    .executeTakeFirst();
  return found(row, 'Inscrição não encontrada.');
}

const present = ({ memberId: _, ...shown }: StoredRegistration): Registration =>
  shown;

async function setStatus(
  work: Work,
  { id, eventId }: Pick<Registration, 'id' | 'eventId'>,
  status: RegistrationStatus
): Promise<void> {
  const changed = await work.db
    .updateTable('registrations')
    .set({ status })
    .where('id', '=', id)
    .returning(['eventId', 'userId'])
    .executeTakeFirstOrThrow();
  if (!isActive({ status })) {
    await noteLeaving(work, changed);
  }
  await recountSeats(work, eventId);
}

export async function register(
  work: Work,
  userId: number,
  eventId: string
): Promise<Registration> {
  const event = await loadEvent(work, eventId);
  const latest = await work.db
    .selectFrom('registrations')
    .select(['status', 'attempt'])
    .where('userId', '=', userId)
    .where('eventId', '=', eventId)
    .orderBy('attempt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const obstacle = isActive(latest)
    ? 'Você já tem uma inscrição neste evento.'
    : registrationObstacle(event, work.now);
  if (obstacle) {
    throw conflict(obstacle);
  }
  const id = randomUUID();
  await work.db
    .insertInto('registrations')
    .values({
      id,
      eventId,
      userId,
      attempt: (latest?.attempt ?? 0) + 1,
      status: event.requiresApproval ? 'pending' : 'confirmed',
      createdAt: work.now,
    })
    .execute();
  await recountSeats(work, eventId);
  return present(await loadRegistration(work, id));
}

export async function cancelRegistration(
  work: Work,
  userId: number,
  id: string
): Promise<Registration> {
  const registration = present(await loadRegistration(work, id, userId));
  if (!isActive(registration)) {
    return registration;
  }
  if (
    !registrationsCanChange(
      await loadEvent(work, registration.eventId),
      work.now
    )
  ) {
    throw conflict(
      'O evento já começou, e a inscrição não pode mais ser cancelada.'
    );
  }
  await setStatus(work, registration, 'cancelled');
  return { ...registration, status: 'cancelled' };
}

export async function decideRegistration(
  work: Work,
  id: string,
  ruling: Ruling
): Promise<Registration> {
  const { decision } = ruling;
  const registration = await loadRegistration(work, id);
  const event = await loadEvent(work, registration.eventId);
  if (registration.status !== 'pending') {
    throw alreadyDecided();
  }
  if (!registrationsCanChange(event, work.now)) {
    throw conflict('O evento já começou, e este pedido expirou.');
  }
  if (decision === 'approve' && event.registeredCount >= event.capacity) {
    throw conflict(SOLD_OUT);
  }
  const status = decision === 'approve' ? 'confirmed' : 'declined';
  await setStatus(work, registration, status);
  await announceRegistration(
    work,
    event,
    { id, userId: registration.memberId },
    status,
    ruling
  );
  return { ...present(registration), status };
}

/** Cancels what was still pending when its event began. */
export async function lapseRegistrations(work: Work): Promise<void> {
  const overdue = await work.db
    .selectFrom('registrations')
    .innerJoin('events', 'events.id', 'registrations.eventId')
    .select(['registrations.id', 'eventId', 'userId'])
    .where('registrations.status', '=', 'pending')
    .where('startAt', '<=', work.now)
    // A start that was already past when saved may be a slip, and gets a day.
    .where((eb) =>
      eb('updatedAt', '<', eb.ref('startAt')).or(
        'updatedAt',
        '<=',
        shift(work.now, -DAY_MS)
      )
    )
    .execute();
  for (const registration of overdue) {
    await setStatus(work, registration, 'cancelled');
    const event = await loadEvent(work, registration.eventId);
    await announceRegistration(work, event, registration, 'cancelled');
  }
}
