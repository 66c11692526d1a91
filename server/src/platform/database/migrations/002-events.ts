import type { Migration } from './migration';

export const events: Migration = () => `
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
  create index registrations_queue on registrations (status, "createdAt", id)`;
