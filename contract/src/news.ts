import * as z from 'zod';

import { line, paragraphs, recordId } from './fields';

export const newsContent = z.object({
  title: line(200),
  category: line(60),
  coverFileId: recordId.nullable(),
  /** Markdown. */
  body: paragraphs(20_000),
  published: z.boolean(),
});
export type NewsContent = z.output<typeof newsContent>;

export const newsInput = newsContent.extend({
  coverFileId: recordId.nullable().default(null),
  published: z.boolean().default(false),
});

export const newsItem = newsContent.extend({
  id: z.string(),
  /** The first publication; null until then. */
  publishedAt: z.string().nullable(),
});
export type NewsItem = z.output<typeof newsItem>;
