// A restore takes back what people were told and what they had revoked.
import { DAY_MS } from '@agenda/contract';

import { dropLinks } from '../accounts/links';
import { unguessableHash } from '../accounts/passwords';
import { endSessions } from '../accounts/sessions';
import { removeStaffFlag } from '../accounts/staff';
import { updateUser } from '../accounts/users';
import { restateComingEvents } from '../events/messages';
import { announce } from '../notifications/dispatcher';
import { queueMail } from '../platform/mail/queue';
import { replayRevocations, type Revocation } from '../platform/revocations';
import type { Work } from '../platform/service';
import { eraseAccount } from '../privacy/personalData';

const TO_STAFF = {
  title: 'Dados restaurados: confira as mudanças recentes',
  body: 'O sistema voltou a uma cópia de segurança. Refaça as mudanças e os cancelamentos feitos depois dela, e peça aos associados que confiram as suas inscrições e reservas.',
};

async function voidPassword(work: Work, userId: number): Promise<void> {
  await updateUser(work, userId, { passwordHash: await unguessableHash() });
  await dropLinks(work, userId);
  await endSessions(work, 'userId', '=', userId);
}

const BY_ACCOUNT = {
  account: eraseAccount,
  password: voidPassword,
  staffFlag: removeStaffFlag,
};

async function revokeAgain(work: Work, { of, key }: Revocation): Promise<void> {
  if (of === 'signIn') {
    await endSessions(work, 'tokenHash', '=', key);
    return;
  }
  const user = await work.db
    .selectFrom('users')
    .select('id')
    .where('subject', '=', key)
    .executeTakeFirst();
  if (user) {
    await BY_ACCOUNT[of](work, user.id);
  }
}

async function tellStaff(work: Work): Promise<void> {
  const staff = await work.db
    .selectFrom('users')
    .select(['id', 'email', 'emailConfirmed'])
    .where('isStaff', '=', 1)
    .execute();
  await announce(work, {
    type: 'data_restored',
    subject: { restored: true },
    among: staff.map(({ id }) => id),
    content: { ...TO_STAFF, important: true },
  });
  for (const { id, email } of staff.filter((one) => one.emailConfirmed)) {
    await queueMail(
      work,
      {
        to: work.cipher.open(email),
        subject: TO_STAFF.title,
        text: TO_STAFF.body,
      },
      { userId: id, rank: 'awaited', lifetimeMs: 3 * DAY_MS }
    );
  }
}

/** Runs before anything is served. */
export async function mendRestore(work: Work): Promise<void> {
  await replayRevocations(work, revokeAgain);
  if (await work.service.engine.takeRestoreMark(work.db)) {
    await restateComingEvents(work);
    await tellStaff(work);
    work.afterCommit(() =>
      work.service.log.warn('data was restored; travellers and staff are told')
    );
  }
}
