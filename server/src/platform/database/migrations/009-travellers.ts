import type { Migration } from './migration';

const MOVES = [
  'startAt',
  'endAt',
  'venue',
  'city',
  'state',
  'latitude',
  'longitude',
]
  .map((field) => `detail like '%"field":"${field}"%'`)
  .join(' or ');

// Pins, staff's messages and who knows. Stored moves and cancellations that a
// traveller has not read become pinned.
export const travellers: Migration = ({ clustered }) => `
  alter table meta add column "profilesRevision" integer not null default 0;
  alter table meta add column "digestDay" text not null default '';
  alter table prefs add column "emailDigest" integer not null default 1;
  alter table prefs add column "newEventStates" text not null default '';
  alter table prefs add column "rangAt" text not null default '';
  alter table dispatches add column "authorId" integer references users (id);
  alter table notices add column message text;
  update notices set "affectsTravel" = 1 where important = 1 and (${MOVES});

  alter table unread add column hushed integer not null default 0;
  alter table unread add column delivered integer not null default 0;
  alter table unread add column "pinnedUntil" text;
  alter table unread add column "pressingFrom" text;
  update unread set delivered = received, "pinnedUntil" = "endsAt", "pressingFrom" = "urgentFrom"
    from notices where mine = 1 and notices.id = "noticeId" and "affectsTravel" = 1;
  create index unread_pins on unread ("userId") where "pinnedUntil" is not null;

  create table awareness (
    "subjectId" text not null,
    "userId" integer not null,
    "noticeId" integer not null,
    confirmed integer not null default 0,
    phoned integer not null default 0,
    primary key ("subjectId", "userId")
  ) ${clustered};
  insert into awareness ("subjectId", "userId", "noticeId", confirmed)
    select "subjectId", told."userId", max("noticeId"), min(confirmed) from (
      select "userId", "noticeId", 0 as confirmed from unread where mine = 1
      union all
      select "userId", "noticeId", 1 from "readNotices" where mine = 1
    ) as told
    join notices on notices.id = "noticeId" join threads on threads.id = "threadId"
    where "affectsTravel" = 1 group by "subjectId", told."userId";

  alter table registrations add column "endedBy" text;
  update registrations set "endedBy" = 'event'
    where status = 'cancelled'
    and attempt = (select max(attempt) from registrations as own
      where own."userId" = registrations."userId" and own."eventId" = registrations."eventId")
    and ("eventId", "userId") in (select "subjectId", "userId" from awareness
      join notices on notices.id = "noticeId" where type = 'event_cancelled');
  delete from awareness where not exists (select 1 from registrations
      where "eventId" = "subjectId" and registrations."userId" = awareness."userId"
      and (status in ('pending', 'confirmed') or "endedBy" = 'event'))
    and not exists (select 1 from reservations
      where "eventId" = "subjectId" and reservations."userId" = awareness."userId"
      and status in ('pending', 'confirmed'));
  update unread set "pinnedUntil" = null, "mailDueAt" = null
    where "pinnedUntil" is not null and not exists (select 1 from awareness
      join threads on threads."subjectId" = awareness."subjectId"
      where threads.id = "threadId" and awareness."userId" = unread."userId");

  create table "announcedEvents" (
    "eventId" text primary key references events (id),
    "plannedEnd" text not null,
    "remindedFor" text not null default ''
  );
  insert into "announcedEvents" ("eventId", "plannedEnd")
    select id, "endAt" from events where id in (select "subjectId" from dispatches)`;
