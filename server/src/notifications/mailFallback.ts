// A closed app cannot be woken, so a traveller who has not heard is e-mailed.
import { shift } from '@agenda/contract';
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

import { asFlag, isUnread, stillWanted } from './rules';
import { tally } from './tally';

const ROWS_PER_LOOK = 200;

interface Recipient {
  noticeId: number;
  userId: number;
}

async function update(
  { db }: Work,
  recipients: Recipient[],
  values: UpdateObject<Tables, 'recipients'>
): Promise<void> {
  for (const [noticeId, group] of groupBy(recipients, (row) => row.noticeId)) {
    await db
      .updateTable('recipients')
      .set(values)
      .where('noticeId', '=', noticeId)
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
  row: Recipient,
  accepted: boolean
): Promise<void> {
  const outcome = accepted
    ? { mailDueAt: null, emailedAt: work.now, exposed: 1 }
    : {
        // Stays clear if the member heard in the meantime.
        mailDueAt: sql<string>`case when "mailDueAt" is not null
          then ${shift(work.now, RETRY_MS)} end`,
      };
  await update(work, [row], { ...outcome, mailLeaseUntil: null });
  await tally(work, row.noticeId, 'emailed', Number(accepted));
}

export const fallbackMail: MailSource = (service) =>
  service.write(async (work) => {
    const { db, now, cipher } = work;
    const due = await db
      .selectFrom('recipients')
      .innerJoin('notices', 'notices.id', 'recipients.noticeId')
      .innerJoin('prefs', 'prefs.userId', 'recipients.userId')
      .innerJoin('users', 'users.id', 'recipients.userId')
      .select(['noticeId', 'recipients.userId', 'title', 'body', 'email'])
      .select(
        asFlag(
          sql`${isUnread} and ${stillWanted} and "emailFallback" = 1 and "emailConfirmed" = 1`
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
    return leased.map((row) => ({
      userId: row.userId,
      mail: {
        to: cipher.open(row.email),
        subject: row.title,
        text: [row.title, row.body, ...footer].join('\n\n'),
      },
      settle: (later, accepted) => settle(later, row, accepted),
    }));
  });
