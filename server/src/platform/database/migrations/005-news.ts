import type { Migration } from './migration';

export const news: Migration = () => `
  create table news (
    id text primary key,
    title text not null,
    category text not null,
    "coverFileId" text,
    published integer not null,
    "publishedAt" text,
    "createdAt" text not null,
    body text not null
  );
  create index news_feed on news (published, "publishedAt", id);
  create index news_order on news ("createdAt", id);
  create table attachments (
    "fileId" text not null references files (id),
    "recordId" text not null,
    visible integer not null,
    primary key ("fileId", "recordId")
  );
  create index attachments_record on attachments ("recordId")`;
