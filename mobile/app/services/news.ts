import type { NewsContent, NewsItem, Page } from '@agenda/contract';

import { saveRecord, send, type Source } from './http';

export const newsFeed: Source<Page<NewsItem>> = { path: '/news', kept: true };

export const oneArticle = (id: string): Source<NewsItem> => ({
  path: `/news/${id}`,
});

export const staffNews: Source<Page<NewsItem>> = { path: '/staff/news' };

export const saveNews = (
  id: string | undefined,
  data: Partial<NewsContent>,
  key: string
): Promise<NewsItem> => saveRecord('/staff/news', id, data, key);

export const deleteNews = (id: string): Promise<void> =>
  send('DELETE', `/staff/news/${id}`);
