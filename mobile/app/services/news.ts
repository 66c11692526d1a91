import { type NewsContent, type NewsItem, routes } from '@agenda/contract';

import { call, saveRecord, source, type Source } from './http';

const { news } = routes;

export const newsFeed = source(news.list);

export const oneArticle = (id: string): Source<NewsItem> =>
  source(news.read, { params: { id } });

export const staffNews = source(news.listForStaff);

export const saveNews = (
  id: string | undefined,
  body: Partial<NewsContent>,
  key: string
): Promise<NewsItem> => saveRecord(news, { id, body, key });

export const deleteNews = (id: string): Promise<void> =>
  call(news.remove, { params: { id } });
