import { pageOf } from '../http';
import { queueItem, queueQuery } from '../queue';

import { route } from './route';

export const queue = {
  list: route('GET', '/staff/queue', {
    query: queueQuery,
    response: pageOf(queueItem),
  }),
};
