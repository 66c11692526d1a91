// A closed app cannot be woken, so a traveller who has not heard is e-mailed.
import { MAIL_FALLBACK_MINUTES, MINUTE_MS, shift } from '@agenda/contract';
import { sql, type UpdateObject } from 'kysely';

import { groupBy } from '../platform/batch';
import { publicUrl } from '../platform/config';
import type { Tables } from '../platform/database/tables';
import type { MailSource } from '../platform/mail/courier';
import {
  PARALLEL_SENDS,
  RETRY_MS,
  SEND_LEASE_MS,
} from '../platform/mail/transport';
import type { Work } from '../platform/service';

import { membersOf } from './plan';
import { isAt } from './progress';
import { tally } from './reports';
import { asFlag, isToBeSent } from './rules';
import { RUN_COLUMNS, withWording } from './runs';
import { recordSighting } from './sightings';
import type { Channel } from './types';

const ROWS_PER_LOOK = 200;

interface Recipient {
  threadId: number;
  userId: number;
}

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

async function update(
  { db }: Work,
  recipients: Recipient[],
  values: UpdateObject<Tables, 'unread'>
): Promise<void> {
  for (const [threadId, group] of groupBy(recipients, (row) => row.threadId)) {
    await db
      .updateTable('unread')
      .set(values)
      .where('threadId', '=', threadId)
      .where(
        'userId',
        'in',
        group.map(({ userId }) => userId)
      )
      .execute();
  }
}

async function settle(
  work: Work,
  row: Recipient & { noticeId: number },
  accepted: boolean
): Promise<void> {
  const [noticeIds, userIds] = [[row.noticeId], [row.userId]];
  const outcome = accepted
    ? { mailDueAt: null, emailedAt: work.now }
    : {
        // Stays clear if the member heard in the meantime.
        mailDueAt: sql<string>`case when "mailDueAt" is not null
          then ${shift(work.now, RETRY_MS)} end`,
      };
  await work.db
    .updateTable('unread')
    .set(outcome)
    .where(isAt(work, noticeIds, userIds))
    .execute();
  await update(work, [row], { mailLeaseUntil: null });
  if (accepted) {
    await tally(work, row.noticeId, 'emailed', 1);
    await recordSighting(work, { noticeIds, userIds, of: 'notice' });
  }
}

export const fallbackMail: MailSource = (service) =>
  service.write(async (work) => {
    const { db, now, cipher } = work;
    const due = await db
      .selectFrom('unread')
      .innerJoin('threads', 'threads.id', 'unread.threadId')
      .innerJoin('notices', 'notices.id', 'unread.noticeId')
      .innerJoin('prefs', 'prefs.userId', 'unread.userId')
      .innerJoin('users', 'users.id', 'unread.userId')
      .selectAll('notices')
      .select([...RUN_COLUMNS, 'unread.userId', 'email'])
      .select(
        asFlag(
          sql`${isToBeSent} and "emailFallback" = 1 and "emailConfirmed" = 1`
        ).as('needed')
      )
      .where('mailDueAt', '<=', now)
      .where((eb) =>
        eb('mailLeaseUntil', 'is', null).or('mailLeaseUntil', '<=', now)
      )
      .orderBy('mailDueAt')
      .limit(ROWS_PER_LOOK)
      .execute();
    if (!due.length) {
      return null;
    }
    const leased = due.filter(({ needed }) => needed).slice(0, PARALLEL_SENDS);
    await update(
      work,
      due.filter(({ needed }) => !needed),
      { mailDueAt: null }
    );
    await update(work, leased, { mailLeaseUntil: shift(now, SEND_LEASE_MS) });
    const footer = [
      `Confira no aplicativo antes de viajar: ${publicUrl(service.config)}/app/`,
      'Você recebe este e-mail porque o aviso não chegou ao seu celular. Para desativar, abra Perfil > Notificações.',
      service.config.ASSOCIATION_NAME,
    ];
    return (await withWording(work, leased)).map(([row, { content }]) => ({
      userId: row.userId,
      mail: {
        to: cipher.open(row.email),
        subject: content.title,
        text: [content.title, content.body, ...footer].join('\n\n'),
      },
      settle: (later, accepted) => settle(later, row, accepted),
    }));
  });
