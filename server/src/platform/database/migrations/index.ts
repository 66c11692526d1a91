import { accounts } from './001-accounts';
import { events } from './002-events';
import { notifications } from './003-notifications';
import { lodging } from './004-lodging';
import { news } from './005-news';
import { agendaAndSupport } from './006-agenda-and-support';
import { noticeThreads } from './007-notice-threads';
import { mail } from './008-mail';
import { travellers } from './009-travellers';
import { arrivals } from './010-arrivals';
import { restores } from './011-restores';
import type { Migration } from './migration';

/** Append only: a database's format version is how many of these it has had. */
export const MIGRATIONS: Migration[] = [
  accounts,
  events,
  notifications,
  lodging,
  news,
  agendaAndSupport,
  noticeThreads,
  mail,
  travellers,
  arrivals,
  restores,
];
