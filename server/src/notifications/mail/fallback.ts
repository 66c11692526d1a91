// A closed app cannot be woken, so a traveller who has not heard is e-mailed.
import { MAIL_FALLBACK_MINUTES, MINUTE_MS, shift } from '@agenda/contract';
import { sql } from 'kysely';

import { publicUrl } from '../../platform/config';
import type { Composer } from '../../platform/mail/courier';
import { RANKS } from '../../platform/mail/queue';
import type { Work } from '../../platform/service';
import { membersOf } from '../plan';
import { isAt } from '../progress';
import { tally } from '../reports';
import { isToBeSent, takesMail } from '../rules';
import { RUN_COLUMNS, withWording } from '../runs';
import { recordSighting } from '../sightings';
import type { Channel } from '../types';

import { unsubscribeUrl } from './unsubscribe';

/** A wait that is already running is kept, never restarted. */
export const mailChannel: Channel = async (work, dispatch) => {
  const { announcement, notice, deliveries } = dispatch;
  const { integers } = work.service.engine;
  const travel = deliveries.filter(({ content }) => content.affectsTravel);
  const rows = work.db
    .updateTable('unread')
    .where('threadId', '=', notice.threadId);
  if (notice.threadId !== notice.id) {
    const spared = deliveries.filter(({ content }) => !content.affectsTravel);
    await rows
      .set({ mailDueAt: null })
      .where('userId', 'in', integers(membersOf(spared)))
      .where('mailDueAt', 'is not', null)
      .execute();
  }
  if (announcement.content.affectsTravel) {
    await rows
      .set({ mailDueAt: shift(work.now, MAIL_FALLBACK_MINUTES * MINUTE_MS) })
      .where(
        'userId',
        'in',
        integers(membersOf(travel.filter(({ mine }) => mine)))
      )
      .where('mailDueAt', 'is', null)
      .execute();
  }
};

export async function queueDueNotices({ db, now }: Work): Promise<void> {
  await sql`
    insert into "mailQueue" ("userId", kind, ref, rank, "queuedAt", "dueAt", "expiresAt")
    select "userId", 'notice', unread."threadId", ${RANKS.travel} || "urgentFrom",
      ${now}, ${now}, "endsAt"
    from unread join notices on notices.id = "noticeId"
    where "mailDueAt" <= ${now} and "endsAt" is not null
    on conflict ("userId", kind, ref) do update
      set rank = excluded.rank, "expiresAt" = excluded."expiresAt"`.execute(db);
  await db
    .updateTable('unread')
    .set({ mailDueAt: null })
    .where('mailDueAt', '<=', now)
    .execute();
}

/** Written only when its turn comes, so it holds the latest text. */
export const composeNoticeMail: Composer = async (work, userId, threadId) => {
  const rows = await work.db
    .selectFrom('unread')
    .innerJoin('threads', 'threads.id', 'unread.threadId')
    .innerJoin('notices', 'notices.id', 'unread.noticeId')
    .innerJoin('prefs', 'prefs.userId', 'unread.userId')
    .innerJoin('users', 'users.id', 'unread.userId')
    .selectAll('notices')
    .select([...RUN_COLUMNS, 'email'])
    .where('unread.threadId', '=', threadId)
    .where('unread.userId', '=', userId)
    .where('mine', '=', 1)
    .where('received', '=', 0)
    .where(isToBeSent)
    .where(takesMail('emailFallback'))
    .execute();
  const [[row, wording] = []] = await withWording(work, rows);
  if (!row || !wording?.content.affectsTravel) {
    return null;
  }
  const { title, body } = wording.content;
  const [noticeIds, userIds] = [[row.id], [userId]];
  return {
    mail: {
      to: work.cipher.open(row.email),
      subject: title,
      text: [
        title,
        body,
        `Conferir no aplicativo: ${publicUrl(work.service.config)}/app/`,
      ].join('\n\n'),
      subscription: {
        reason:
          'Você recebe este e-mail porque o aviso não chegou ao seu celular.',
        unsubscribeUrl: unsubscribeUrl(work, userId, 'emailFallback'),
      },
    },
    async onAccepted(later) {
      await later.db
        .updateTable('unread')
        .set({ mailDueAt: null, emailedAt: later.now })
        .where(isAt(later, noticeIds, userIds))
        .execute();
      await tally(later, row.id, 'emailed', 1);
      await recordSighting(later, { noticeIds, userIds, of: 'notice' });
    },
  };
};
