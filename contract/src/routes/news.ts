import { pageOf, pageQuery } from '../http';
import { newsContent, newsInput, newsItem } from '../news';

import { route } from './route';

export const news = {
  list: route('GET', '/news', { query: pageQuery, response: pageOf(newsItem) }),
  read: route('GET', '/news/:id', { response: newsItem }),
  listForStaff: route('GET', '/staff/news', {
    query: pageQuery,
    response: pageOf(newsItem),
  }),
  create: route('POST', '/staff/news', { body: newsInput, response: newsItem }),
  edit: route('PATCH', '/staff/news/:id', {
    body: newsContent.partial(),
    response: newsItem,
  }),
  remove: route('DELETE', '/staff/news/:id'),
};
