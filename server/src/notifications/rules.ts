// Preferences as SQL, applied alike when a notice is addressed and when it is
// delivered. Each expects `prefs` in the query.
import { kindOf, NOTICE_TYPES, type NoticeType } from '@agenda/contract';
import { type Expression, type RawBuilder, sql } from 'kysely';

import type { MailSwitch } from './tables';

type Condition = RawBuilder<boolean>;

export function wantsType(
  type: NoticeType,
  isMine: Expression<boolean>,
  hasMuted: Expression<boolean>
): Condition {
  const kind = kindOf(type);
  const switchedOn: Condition = kind.switch
    ? sql`${sql.ref(`prefs.${kind.switch}`)} = 1`
    : sql`true`;
  return kind.followsEvent
    ? sql`(${switchedOn} and (prefs."onlyMyEvents" = 0 or ${isMine}) and not ${hasMuted})`
    : switchedOn;
}

const subjectIsMuted: Condition = sql`exists (
  select 1 from mutes
  where mutes."userId" = prefs."userId" and mutes."eventId" = threads."subjectId")`;

const stillWanted: Condition = sql`case threads.type ${sql.join(
  NOTICE_TYPES.map(
    (type) =>
      sql`when ${sql.lit(type)} then ${wantsType(type, sql`unread.mine = 1`, subjectIsMuted)}`
  ),
  sql` `
)} end`;

/** Also expects `threads` and `unread`, as does the next. */
export const isToBeSent: Condition = sql`(unread.undone = 0 and ${stillWanted})`;

/** A switch turned off holds back what the member has not yet been shown. */
export const isInInbox: Condition = sql`(unread.shown = 1 or ${isToBeSent})`;

/** `time` is Brasília's, as HH:mm. */
export const isQuietAt = (
  time: string
): Condition => sql`(prefs."quietHours" = 1 and
  case when prefs."quietStart" < prefs."quietEnd"
    then prefs."quietStart" <= ${time} and ${time} < prefs."quietEnd"
    else prefs."quietStart" <= ${time} or ${time} < prefs."quietEnd" end)`;

export const asFlag = (condition: Expression<boolean>): RawBuilder<number> =>
  sql`case when ${condition} then 1 else 0 end`;

/** Also expects `users`. */
export const takesMail = (kind: MailSwitch): Condition =>
  sql`(${sql.ref(kind)} = 1 and "emailConfirmed" = 1 and "emailRefused" = 0)`;

export const isPinnedAt = (now: string): Condition =>
  sql`coalesce("pinnedUntil", '') > ${now}`;
