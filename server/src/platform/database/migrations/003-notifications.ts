import type { Migration } from './migration';

// Recipients and receipts are keyed notice first and have no foreign keys, so
// that a fan-out is one append however large the tables are.
export const notifications: Migration = ({ serial, clustered }) => `
  create table prefs (
    "userId" integer primary key references users (id),
    "newEvents" integer not null default 1,
    "eventUpdates" integer not null default 1,
    reservations integer not null default 1,
    news integer not null default 1,
    reminders integer not null default 1,
    "onlyMyEvents" integer not null default 0,
    "emailFallback" integer not null default 1,
    "quietHours" integer not null default 0,
    "quietStart" text not null default '22:00',
    "quietEnd" text not null default '07:00'
  );
  create table mutes (
    "userId" integer not null references users (id),
    "eventId" text not null references events (id),
    primary key ("userId", "eventId")
  );
  create index mutes_event on mutes ("eventId");
  create table dispatches (
    id ${serial},
    "subjectId" text not null,
    type text not null,
    title text not null,
    body text not null,
    addressed integer not null,
    received integer not null default 0,
    read integer not null default 0,
    emailed integer not null default 0,
    "createdAt" text not null
  );
  create index dispatches_subject on dispatches ("subjectId", id);
  create table notices (
    id ${serial},
    "userId" integer references users (id),
    "dispatchId" integer,
    type text not null,
    "subjectId" text,
    superseded integer not null default 0,
    important integer not null,
    "urgentFrom" text,
    "createdAt" text not null,
    subject text not null,
    title text not null,
    body text not null,
    edits text,
    replaces text
  );
  create index notices_user on notices ("userId", id);
  create index notices_subject on notices ("subjectId", superseded);
  create index notices_age on notices ("createdAt");
  create index notices_live_updates on notices (id)
    where edits is not null and superseded = 0;
  create table recipients (
    "noticeId" integer not null,
    "userId" integer not null,
    mine integer not null,
    exposed integer not null,
    received integer not null default 0,
    "readAt" text,
    "mailDueAt" text,
    "mailLeaseUntil" text,
    "emailedAt" text,
    primary key ("noticeId", "userId")
  ) ${clustered};
  create index recipients_mail on recipients ("mailDueAt")
    where "mailDueAt" is not null;
  create table receipts (
    "noticeId" integer not null,
    "sessionId" integer not null,
    "userId" integer not null,
    primary key ("noticeId", "userId", "sessionId")
  ) ${clustered}`;
