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
import { sql } from 'kysely';

import { type Flag, rowCount } from '../platform/database/queries';
import { conflict, found } from '../platform/errors';
import { type Ruling, statusAfter } from '../platform/queueSource';
import type { Scope, Work } from '../platform/service';

import { announceRegistration } from './notices';
import { loadEvent, touchEvents } from './store';
import { noteLeaving } from './travellers';

type StoredRegistration = Registration & { memberId: number | null };

/** Staff once declined or withdrew this member at this event. */
export const wasTurnedDown = sql<Flag>`case when exists (
  select 1 from registrations as earlier
  where earlier."userId" = registrations."userId"
    and earlier."eventId" = registrations."eventId"
    and (earlier.status = 'declined' or earlier."endedBy" = 'staff')
) then 1 else 0 end`;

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
  status: RegistrationStatus,
  endedBy?: 'staff'
): Promise<void> {
  const changed = await work.db
    .updateTable('registrations')
    .set({ status, endedBy })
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
    .select(['status', 'attempt', wasTurnedDown.as('turnedDown')])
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
      status:
        event.requiresApproval || latest?.turnedDown ? 'pending' : 'confirmed',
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
  const status = statusAfter(decision, registration);
  const withdraws = decision === 'cancel';
  if (withdraws && event.endAt <= work.now) {
    throw conflict('O evento já terminou.');
  }
  if (!withdraws && !registrationsCanChange(event, work.now)) {
    throw conflict('O evento já começou, e este pedido expirou.');
  }
  if (decision === 'approve' && event.registeredCount >= event.capacity) {
    throw conflict(SOLD_OUT);
  }
  await setStatus(work, registration, status, withdraws ? 'staff' : undefined);
  await announceRegistration(
    work,
    event,
    { id, userId: registration.memberId },
    status,
    ruling
  );
  return { ...present(registration), status };
}

/** Once approval is no longer needed: in order, while seats last. */
export async function confirmWaiting(
  work: Work,
  eventId: string
): Promise<void> {
  const event = await loadEvent(work, eventId, { isStaff: true });
  if (!registrationsCanChange(event, work.now)) {
    return;
  }
  const confirmed = await work.db
    .updateTable('registrations')
    .set({ status: 'confirmed' })
    .where(
      'id',
      'in',
      work.db
        .selectFrom('registrations')
        .select('id')
        .where('eventId', '=', eventId)
        .where('status', '=', 'pending')
        .where(wasTurnedDown, '=', 0)
        .orderBy('createdAt')
        .orderBy('id')
        .limit(event.capacity - event.registeredCount)
    )
    .returning(['id', 'userId'])
    .execute();
  await recountSeats(work, eventId);
  for (const registration of confirmed) {
    await announceRegistration(work, event, registration, 'confirmed');
  }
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
    await announceRegistration(work, event, registration, 'lapsed');
  }
}
