import type { Migration } from './migration';

export const lodging: Migration = ({ bytes }) => `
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
    notes ${bytes}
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
    request ${bytes}
  );
  create index services_reservation on "serviceRequests" ("reservationId");
  create index services_queue on "serviceRequests" (status, "createdAt", id)`;
