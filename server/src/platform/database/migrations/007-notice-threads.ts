import type { Migration } from './migration';

// Notices become a log, grouped in threads, and a member has one position in
// each thread. A stored update is already merged, so it starts a run of its own.
export const noticeThreads: Migration = ({ clustered }) => `
  alter table replies rename to "storedAnswers";
  alter table dispatches add column combined text;
  create table instances (
    id text primary key,
    "aliveAt" text not null,
    "lastNoticeId" integer not null
  );

  alter table notices add column "threadId" integer not null default 0;
  alter table notices add column version integer;
  update notices set "threadId" = case when type = 'event_updated'
    then (select min(id) from notices as other
      where other."subjectId" = notices."subjectId" and other.type = notices.type)
    else id end;
  create index notices_thread on notices ("threadId", id);
  create table threads (
    id integer primary key,
    "userId" integer references users (id),
    type text not null,
    "subjectId" text,
    ended integer not null default 0,
    "updatedAt" text not null
  );
  insert into threads (id, "userId", type, "subjectId", "updatedAt")
    select "threadId", max(case when type != 'event_updated' then "userId" end),
      max(type), max("subjectId"), max("createdAt")
    from notices group by "threadId";
  create index threads_user on threads ("userId", type, "subjectId", id);
  create index threads_subject on threads ("subjectId", type);
  create index threads_age on threads ("updatedAt");

  create table unread (
    "threadId" integer not null,
    "userId" integer not null,
    "noticeId" integer not null,
    "firstId" integer not null,
    "unseenSince" integer,
    missed text not null default '',
    mine integer not null,
    undone integer not null default 0,
    shown integer not null default 0,
    received integer not null default 0,
    replaces text,
    "mailDueAt" text,
    "mailLeaseUntil" text,
    "emailedAt" text,
    primary key ("threadId", "userId")
  ) ${clustered};
  create index unread_mail on unread ("mailDueAt") where "mailDueAt" is not null;
  insert into unread ("threadId", "userId", "noticeId", "firstId", "unseenSince",
      mine, shown, received, replaces, "mailDueAt", "mailLeaseUntil", "emailedAt")
    select "threadId", recipients."userId", id, id,
      case when exposed = 0 and "mailLeaseUntil" is null then id end,
      mine, exposed, received, replaces, "mailDueAt", "mailLeaseUntil", "emailedAt"
    from notices join recipients on "noticeId" = id
    where superseded = 0 and "readAt" is null;

  create table "readNotices" (
    "userId" integer not null,
    "noticeId" integer not null,
    "threadId" integer not null,
    "firstId" integer not null,
    "unseenSince" integer,
    missed text not null default '',
    mine integer not null,
    replaces text,
    "emailedAt" text,
    "readAt" text not null,
    primary key ("userId", "noticeId")
  ) ${clustered};
  insert into "readNotices" ("userId", "noticeId", "threadId", "firstId", mine,
      replaces, "emailedAt", "readAt")
    select recipients."userId", id, "threadId", id, mine, replaces, "emailedAt", "readAt"
    from notices join recipients on "noticeId" = id
    where "readAt" is not null;
  create index read_notices_notice on "readNotices" ("noticeId");

  create table confirmations (
    "threadId" integer not null,
    "userId" integer not null,
    "sessionId" integer not null,
    "noticeId" integer not null,
    primary key ("threadId", "userId", "sessionId")
  ) ${clustered};
  insert into confirmations ("threadId", "userId", "sessionId", "noticeId")
    select "threadId", receipts."userId", "sessionId", max(id)
    from notices join receipts on "noticeId" = id
    group by "threadId", receipts."userId", "sessionId";

  drop table receipts;
  drop table recipients;
  drop index notices_user;
  drop index notices_subject;
  drop index notices_live_updates;
  alter table notices drop column "userId";
  alter table notices drop column "subjectId";
  alter table notices drop column superseded;
  alter table notices drop column replaces;
  alter table notices rename column edits to detail`;
