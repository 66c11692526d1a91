import { accounts } from './001-accounts';
import { events } from './002-events';
import { notifications } from './003-notifications';
import type { Migration } from './migration';

/** Append only: a database's format version is how many of these it has had. */
export const MIGRATIONS: Migration[] = [accounts, events, notifications];
