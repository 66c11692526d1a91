import { randomUUID } from 'node:crypto';

import {
  type NewsContent,
  type NewsItem,
  type Page,
  type PageQuery,
} from '@agenda/contract';

import { attachFiles, detachFiles } from '../files/attachments';
import { announce } from '../notifications/dispatcher';
import { reword, withdraw } from '../notifications/outdating';
import { flag, mapPage, paginate } from '../platform/database/queries';
import { found } from '../platform/errors';
import type { Scope, Work } from '../platform/service';

import { imagesIn } from './images';
import type { NewsTables } from './tables';

const present = ({ createdAt, ...row }: NewsTables['news']): NewsItem => ({
  ...row,
  published: row.published === 1,
});

/** Members get the feed; staff get everything, drafts too, as it was written. */
export async function listNews(
  { db }: Scope,
  query: PageQuery,
  forStaff: boolean
): Promise<Page<NewsItem>> {
  const news = db
    .selectFrom('news')
    .selectAll()
    .$if(!forStaff, (all) => all.where('published', '=', 1));
  return mapPage(
    await paginate(
      news,
      ['news', forStaff ? 'createdAt' : 'publishedAt', 'desc'],
      query
    ),
    present
  );
}

export async function readNews(
  { db }: Scope,
  id: string,
  forStaff: boolean
): Promise<NewsItem> {
  const row = await db
    .selectFrom('news')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return present(
    found(
      forStaff || row?.published ? row : undefined,
      'Notícia não encontrada.'
    )
  );
}

async function save(
  work: Work,
  authorId: number,
  item: NewsItem,
  earlierBody = ''
): Promise<NewsItem> {
  const { id, published } = item;
  const firstPublication = published && !item.publishedAt;
  const saved = {
    ...item,
    publishedAt: firstPublication ? work.now : item.publishedAt,
  };
  const inBody = await imagesIn(work, item.body, earlierBody);
  await attachFiles(
    work,
    authorId,
    id,
    { coverFileId: [item.coverFileId], body: inBody },
    published
  );
  const row = { ...saved, published: flag(published) };
  await work.db
    .insertInto('news')
    .values({ ...row, createdAt: work.now })
    .onConflict((clash) => clash.column('id').doUpdateSet(row))
    .execute();

  const content = {
    title: `Notícia: ${item.title}`,
    body: item.category,
    important: true,
  };
  if (firstPublication) {
    await announce(work, {
      type: 'news_published',
      subject: { newsId: id },
      authorId,
      content,
    });
  } else {
    await (published
      ? reword(
          work,
          { type: 'news_published', subject: { newsId: id } },
          content
        )
      : withdraw(work, id));
  }
  return saved;
}

export const createNews = (
  work: Work,
  authorId: number,
  content: NewsContent
): Promise<NewsItem> =>
  save(work, authorId, { ...content, id: randomUUID(), publishedAt: null });

export async function editNews(
  work: Work,
  authorId: number,
  id: string,
  patch: Partial<NewsContent>
): Promise<NewsItem> {
  const before = await readNews(work, id, true);
  return save(work, authorId, { ...before, ...patch }, before.body);
}

export async function deleteNews(work: Work, id: string): Promise<void> {
  await readNews(work, id, true);
  await withdraw(work, id);
  await detachFiles(work, id);
  await work.db.deleteFrom('news').where('id', '=', id).execute();
}
