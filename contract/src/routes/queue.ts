import { pageOf } from '../http';
import { queueItem, queueQuery, staffSummary } from '../queue';

import { route } from './route';

export const queue = {
  list: route('GET', '/staff/queue', {
    query: queueQuery,
    response: pageOf(queueItem),
  }),
  summary: route('GET', '/staff/summary', { response: staffSummary }),
};
