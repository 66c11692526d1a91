import { formatCount, formatPeriod } from '@agenda/contract';

import { presentRequester } from '../accounts/profile';
import { seek } from '../platform/database/queries';
import type { QueueSource } from '../platform/queueSource';

import { wasTurnedDown } from './registrations';

const TURNED_DOWN =
  'Já teve uma inscrição recusada ou cancelada pela equipe neste evento.';

export const registrationQueue: QueueSource = async (scope, query) => {
  const { status, kind, eventId, stayId, order, position, limit } = query;
  if (stayId || (kind && kind !== 'registrations')) {
    return [];
  }
  const requests = scope.db
    .selectFrom('registrations')
    .innerJoin('events', 'events.id', 'registrations.eventId')
    .leftJoin('users', 'users.id', 'registrations.userId')
    .select(['registrations.id', 'registrations.createdAt', 'details'])
    .select(['consentVersion', wasTurnedDown.as('turnedDown')])
    .select(['title', 'startAt', 'endAt', 'registeredCount', 'capacity'])
    .where('registrations.status', '=', status)
    .$if(eventId !== undefined, (all) =>
      all.where('eventId', '=', eventId ?? '')
    );
  const rows = await seek(
    requests,
    ['registrations', 'createdAt', order],
    position
  )
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    id: row.id,
    kind: 'registrations',
    status,
    createdAt: row.createdAt,
    member: presentRequester(scope, row),
    title: row.title,
    ended: row.endAt <= scope.now,
    details: [
      formatPeriod(row.startAt, row.endAt),
      `${formatCount(row.registeredCount)}/${formatCount(row.capacity)} inscritos`,
      ...(status === 'pending' && row.turnedDown ? [TURNED_DOWN] : []),
    ],
  }));
};
