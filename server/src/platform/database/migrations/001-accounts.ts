import type { Migration } from './migration';

export const accounts: Migration = ({ serial, bytes }) => `
  create table users (
    id ${serial},
    subject text not null unique,
    "emailHash" text not null unique,
    email ${bytes} not null,
    "emailConfirmed" integer not null default 0,
    "passwordHash" text,
    details ${bytes},
    "photoFileId" text,
    "isStaff" integer not null default 0,
    "consentAt" text,
    "consentVersion" text,
    "createdAt" text not null
  );
  create table sessions (
    id ${serial},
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
    payload ${bytes} not null,
    "expiresAt" text not null
  );
  create index links_user on links ("userId");
  create table attempts (
    key text primary key,
    count integer not null,
    "expiresAt" text not null
  );
  create table outbox (
    id ${serial},
    "userId" integer not null references users (id),
    mail ${bytes} not null,
    "dueAt" text not null,
    "expiresAt" text not null
  );
  create index outbox_due on outbox ("dueAt");
  create table replies (
    "userId" integer not null references users (id),
    key text not null,
    "requestHash" text not null,
    body ${bytes} not null,
    "expiresAt" text not null,
    primary key ("userId", key)
  );
  create table files (
    id text primary key,
    "userId" integer references users (id),
    "createdAt" text not null,
    jpeg ${bytes} not null
  );
  create index files_user on files ("userId")`;
