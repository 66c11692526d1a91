import type { NewsItem } from '@agenda/contract';

import type { Flag } from '../platform/database/queries';

export interface NewsTables {
  news: Omit<NewsItem, 'published'> & { published: Flag; createdAt: string };
}
