import { type QueueItem, routes } from '@agenda/contract';

import { registrationQueue } from '../events/queue';
import { reservationQueue, serviceQueue } from '../lodging/queue';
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
    // Whoever asked first is decided first; the decided show newest first.
    const order = query.status === 'pending' ? 'asc' : 'desc';
    const position = query.cursor ? decodeCursor(query.cursor) : undefined;
    const lists = await Promise.all(
      SOURCES.map((source) =>
        source(service.read(), {
          ...query,
          order,
          position,
          limit: query.limit + 1,
        })
      )
    );
    const items = lists
      .flat()
      .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
    return cutPage(
      order === 'asc' ? items : items.reverse(),
      query.limit,
      (last) => encodeCursor([last.createdAt, last.id])
    );
  });
};
