// A closed app cannot be woken, and an open one may sit unwatched, so a pinned
// notice that stays unread is e-mailed.
import {
  HOUR_MS,
  MAIL_FALLBACK_MINUTES,
  MINUTE_MS,
  shift,
  UNREAD_MAIL_HOURS,
} from '@agenda/contract';
import { type RawBuilder, sql } from 'kysely';

import { groupBy } from '../../platform/batch';
import { RANKS, wakeCourier } from '../../platform/mail/queue';
import type { Work } from '../../platform/service';
import type { Pin } from '../pins';
import { isPinnedAt } from '../rules';
import type { Channel } from '../types';

const FIRST_WAIT_MS = MAIL_FALLBACK_MINUTES * MINUTE_MS;

export type PinMailKind = 'notice' | 'reminder' | 'resend';

/** A wait that is already running is kept, never restarted. */
export const mailChannel: Channel = async (work, { announcement, notice }) => {
  const { attendees, content } = announcement;
  if (attendees?.length) {
    const dueAt = content.affectsTravel ? shift(work.now, FIRST_WAIT_MS) : null;
    await work.db
      .updateTable('unread')
      .set({
        mailDueAt: sql`case when "pinnedUntil" is not null then coalesce("mailDueAt", ${dueAt}) end`,
      })
      .where('threadId', '=', notice.threadId)
      .where('userId', 'in', work.service.engine.integers(attendees))
      .execute();
  }
};

async function queuePins(
  { db, now }: Work,
  kind: PinMailKind,
  which: RawBuilder<boolean>
): Promise<void> {
  await sql`
    insert into "mailQueue" ("userId", kind, ref, rank, "queuedAt", "dueAt", "expiresAt")
    select "userId", ${kind}, "threadId", ${RANKS.travel} || "pressingFrom",
      ${now}, ${now}, "pinnedUntil"
    from unread where ${which} and ${isPinnedAt(now)}
    on conflict ("userId", kind, ref) do nothing`.execute(db);
}

/** A wait ends only once its latest text is sent or given up, so none is lost. */
export async function queueDueNotices(work: Work): Promise<void> {
  const { db, now } = work;
  const longAgo = shift(now, FIRST_WAIT_MS - UNREAD_MAIL_HOURS * HOUR_MS);
  const isDue = sql<boolean>`"mailDueAt" <= ${now}
    and (delivered = 0 or "pressingFrom" <= ${now} or "mailDueAt" <= ${longAgo})
    and not exists (select 1 from "mailQueue" as queued
      where queued."userId" = unread."userId" and kind = 'notice' and ref = "threadId")`;
  await queuePins(work, 'notice', isDue);
  await db
    .updateTable('unread')
    .set({ mailDueAt: null })
    .where('mailDueAt', '<=', now)
    .where('pinnedUntil', '<=', now)
    .execute();
}

/** One mail for each member, at once, whether or not they have had one. */
export async function mailAgain(
  work: Work,
  kind: PinMailKind,
  pins: Pin[]
): Promise<void> {
  const latest = new Map(pins.map((pin) => [pin.userId, pin]));
  for (const [threadId, alike] of groupBy(
    latest.values(),
    (pin) => pin.threadId
  )) {
    const members = work.service.engine.integers(
      alike.map(({ userId }) => userId)
    );
    await queuePins(
      work,
      kind,
      sql`"threadId" = ${threadId} and "userId" in ${members}`
    );
  }
  wakeCourier(work);
}
