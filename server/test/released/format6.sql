-- Database format 6 as released. The engines spell the words in braces differently.
create table meta (
  version integer not null,
  "keyCheck" text not null,
  "eventsRevision" text not null default ''
);
create table users (
  id {serial},
  subject text not null unique,
  "emailHash" text not null unique,
  email {bytes} not null,
  "emailConfirmed" integer not null default 0,
  "passwordHash" text,
  details {bytes},
  "photoFileId" text,
  "isStaff" integer not null default 0,
  "consentAt" text,
  "consentVersion" text,
  "createdAt" text not null
);
create table sessions (
  id {serial},
  "userId" integer not null references users (id),
  "tokenHash" text not null unique,
  "pushToken" text,
  "createdAt" text not null,
  "expiresAt" text not null
);
create index sessions_user on sessions ("userId");
create index sessions_expiry on sessions ("expiresAt");
create table links (
  "secretHash" text primary key,
  "userId" integer not null references users (id),
  purpose text not null,
  payload {bytes} not null,
  "expiresAt" text not null
);
create index links_user on links ("userId");
create table attempts (
  key text primary key,
  count integer not null,
  "expiresAt" text not null
);
create table outbox (
  id {serial},
  "userId" integer not null references users (id),
  mail {bytes} not null,
  "dueAt" text not null,
  "expiresAt" text not null
);
create index outbox_due on outbox ("dueAt");
create table replies (
  "userId" integer not null references users (id),
  key text not null,
  "requestHash" text not null,
  body {bytes} not null,
  "expiresAt" text not null,
  primary key ("userId", key)
);
create table files (
  id text primary key,
  "userId" integer references users (id),
  "createdAt" text not null,
  jpeg {bytes} not null
);
create index files_user on files ("userId");
create table events (
  id text primary key,
  title text not null,
  "startAt" text not null,
  "endAt" text not null,
  venue text not null,
  city text not null,
  state text not null,
  latitude double precision,
  longitude double precision,
  capacity integer not null,
  "registeredCount" integer not null default 0,
  "requiresApproval" integer not null,
  status text not null,
  version integer not null default 1,
  "updatedAt" text not null,
  description text not null,
  check ("registeredCount" between 0 and capacity)
);
create index events_start on events ("startAt", id);
create index events_end on events ("endAt");
create table registrations (
  id text primary key,
  "eventId" text not null references events (id),
  "userId" integer references users (id),
  attempt integer not null,
  status text not null,
  "createdAt" text not null
);
create unique index registrations_user
  on registrations ("userId", "eventId", attempt);
create index registrations_event
  on registrations ("eventId", status, "createdAt", id);
create index registrations_queue on registrations (status, "createdAt", id);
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
  id {serial},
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
  id {serial},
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
) {clustered};
create index recipients_mail on recipients ("mailDueAt")
  where "mailDueAt" is not null;
create table receipts (
  "noticeId" integer not null,
  "sessionId" integer not null,
  "userId" integer not null,
  primary key ("noticeId", "userId", "sessionId")
) {clustered};
create table stays (
  id text primary key,
  name text not null,
  city text not null,
  address text not null,
  latitude double precision,
  longitude double precision,
  "photoFileId" text,
  "nightlyPrice" text not null,
  active integer not null,
  "createdAt" text not null
);
create index stays_order on stays ("createdAt", id);
create table "roomTypes" (
  id text primary key,
  "stayId" text not null references stays (id),
  label text not null,
  "maxGuests" integer not null,
  "totalRooms" integer not null,
  active integer not null
);
create index room_types_stay on "roomTypes" ("stayId");
create table reservations (
  id text primary key,
  "roomTypeId" text not null references "roomTypes" (id),
  "userId" integer references users (id),
  "eventId" text references events (id),
  "eventPlan" text,
  "checkIn" text not null,
  "checkOut" text not null,
  guests integer not null,
  status text not null,
  "createdAt" text not null,
  notes {bytes}
);
create index reservations_room
  on reservations ("roomTypeId", status, "checkOut", "checkIn");
create index reservations_user on reservations ("userId", "checkIn", id);
create index reservations_event on reservations ("eventId", status);
create index reservations_queue on reservations (status, "createdAt", id);
create index reservations_due on reservations (status, "checkOut");
create table "serviceRequests" (
  id text primary key,
  "reservationId" text not null references reservations (id),
  position integer not null,
  type text not null,
  status text not null,
  "createdAt" text not null,
  request {bytes}
);
create index services_reservation on "serviceRequests" ("reservationId");
create index services_queue on "serviceRequests" (status, "createdAt", id);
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
create index attachments_record on attachments ("recordId");
create table appointments (
  id text primary key,
  "userId" integer not null references users (id),
  "startAt" text not null,
  "endAt" text not null,
  content {bytes} not null
);
create index appointments_user on appointments ("userId", "startAt", id);
create table tickets (
  id text primary key,
  "userId" integer not null references users (id),
  status text not null,
  "createdAt" text not null,
  content {bytes} not null,
  reply {bytes}
);
create index tickets_user on tickets ("userId", "createdAt", id);
create index tickets_status on tickets (status, "createdAt", id);
create index tickets_order on tickets ("createdAt", id);
