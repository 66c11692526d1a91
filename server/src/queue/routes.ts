import { type QueueItem, routes } from '@agenda/contract';
import { sql } from 'kysely';

import { registrationQueue } from '../events/queue';
import {
  arrivals,
  pickups,
  reservationQueue,
  serviceQueue,
} from '../lodging/queue';
import {
  cutPage,
  decodeCursor,
  encodeCursor,
} from '../platform/database/queries';
import { handle, type Routes } from '../platform/http/api';

const SOURCES = [registrationQueue, reservationQueue, serviceQueue];

const sortKey = (item: QueueItem): string => item.createdAt + item.id;

export const queueRoutes: Routes = (api, service) => {
  handle(api, routes.queue.list, async ({ query }) => {
    const scope = service.read();
    const { status, kind, cursor, limit } = query;
    const position = cursor ? decodeCursor(cursor) : undefined;
    if (status === 'confirmed' && kind === 'reservations') {
      return arrivals(scope, query, position);
    }
    if (status === 'confirmed' && kind === 'transport') {
      return pickups(scope, query, position);
    }
    // Whoever asked first is decided first; the decided show newest first.
    const order = status === 'pending' ? 'asc' : 'desc';
    const lists = await Promise.all(
      SOURCES.map((source) =>
        source(scope, { ...query, order, position, limit: limit + 1 })
      )
    );
    const items = lists
      .flat()
      .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
    return cutPage(order === 'asc' ? items : items.reverse(), limit, (last) =>
      encodeCursor([last.createdAt, last.id])
    );
  });

  handle(api, routes.queue.summary, () =>
    service
      .read()
      .db.selectNoFrom([
        sql<number>`(select count(*) from registrations where status = 'pending')
          + (select count(*) from reservations where status = 'pending')
          + (select count(*) from "serviceRequests" where status = 'requested')`.as(
          'waitingRequests'
        ),
        sql<number>`(select count(*) from tickets where status = 'open')`.as(
          'openTickets'
        ),
        sql<number>`(select count(*) from users where "isStaff" = 1)`.as(
          'staffAccounts'
        ),
      ])
      .executeTakeFirstOrThrow()
  );
};
