import type { Migration } from './migration';

// One queue for all mail, and what is known of each address.
export const mail: Migration = ({ serial, bytes }) => `
  create table "mailQueue" (
    id ${serial},
    "userId" integer references users (id),
    kind text not null,
    ref integer,
    rank text not null,
    tries integer not null default 0,
    "queuedAt" text not null,
    "dueAt" text not null,
    "expiresAt" text not null,
    mail ${bytes}
  );
  create index mail_queue_order on "mailQueue" (rank, id);
  create unique index mail_queue_user on "mailQueue" ("userId", kind, ref);
  insert into "mailQueue" ("userId", kind, rank, "queuedAt", "dueAt", "expiresAt", mail)
    select "userId", 'written', '0', "dueAt", "dueAt", "expiresAt", mail
    from outbox order by id;
  drop table outbox;
  create table "mailState" (
    failures integer not null,
    "failedAt" text not null
  );
  insert into "mailState" values (0, '');

  alter table unread drop column "mailLeaseUntil";
  alter table notices add column "affectsTravel" integer not null default 0;
  alter table notices add column "endsAt" text;
  update notices set "affectsTravel" = 1 where type = 'event_cancelled';
  update notices set "endsAt" = (select "endAt" from threads
    join events on events.id = "subjectId" where threads.id = notices."threadId");

  alter table users add column "emailRefused" integer not null default 0;
  alter table users add column "addressDoubt" text;
  update users set "addressDoubt" = 'neverProven'
    where "emailConfirmed" = 0 and "passwordHash" is not null;
  alter table links add column used integer not null default 0;
  create table "signUps" (
    "sheetHash" text primary key,
    "userId" integer references users (id),
    "sentAt" text not null,
    "expiresAt" text not null,
    request ${bytes} not null
  )`;
