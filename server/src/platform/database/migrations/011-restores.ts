import type { Migration } from './migration';

const POSITION = ['threadId', 'noticeId', 'firstId', 'unseenSince'];

// Ids follow the clock from here on, and a restore can be told and made good.
export const restores: Migration = ({ widen }) => `
  ${widen('notices', 'id', 'threadId', 'dispatchId')}
  ${widen('dispatches', 'id')}
  ${widen('threads', 'id')}
  ${widen('unread', ...POSITION)}
  ${widen('readNotices', ...POSITION)}
  ${widen('confirmations', 'threadId', 'noticeId')}
  ${widen('awareness', 'noticeId')}
  ${widen('instances', 'lastNoticeId')}
  ${widen('mailQueue', 'ref')}
  alter table meta add column home text;
  create table revocations (id text primary key);
  create index stored_answers_expiry on "storedAnswers" ("expiresAt")`;
