import type { Migration } from './migration';

export const agendaAndSupport: Migration = ({ bytes }) => `
  create table appointments (
    id text primary key,
    "userId" integer not null references users (id),
    "startAt" text not null,
    "endAt" text not null,
    content ${bytes} not null
  );
  create index appointments_user on appointments ("userId", "startAt", id);
  create table tickets (
    id text primary key,
    "userId" integer not null references users (id),
    status text not null,
    "createdAt" text not null,
    content ${bytes} not null,
    reply ${bytes}
  );
  create index tickets_user on tickets ("userId", "createdAt", id);
  create index tickets_status on tickets (status, "createdAt", id);
  create index tickets_order on tickets ("createdAt", id)`;
