// A restore takes back what people were told and what they had revoked.
import { DAY_MS } from '@agenda/contract';

import { dropLinks } from '../accounts/links';
import { unguessableHash } from '../accounts/passwords';
import { endSessions } from '../accounts/sessions';
import { removeStaffFlag } from '../accounts/staff';
import { updateUser, type User } from '../accounts/users';
import { restateComingEvents } from '../events/messages';
import { announce } from '../notifications/dispatcher';
import { subscriber } from '../notifications/mail/subscriber';
import { queueMail } from '../platform/mail/queue';
import { replayRevocations, type Revocation } from '../platform/revocations';
import type { Work } from '../platform/service';
import { eraseAccount } from '../privacy/personalData';

const TO_STAFF = {
  title: 'Dados restaurados: confira as mudanças recentes',
  body: 'O sistema voltou a uma cópia de segurança. Refaça as mudanças e os cancelamentos feitos depois dela.',
};
const TO_MEMBERS = {
  title: 'Confira as suas inscrições e reservas',
  body: 'O sistema voltou a uma cópia de segurança, e o que você fez há pouco pode ter se perdido. Abra o aplicativo e refaça o que faltar: sem inscrição ou reserva, você pode não saber de uma mudança no evento.',
};
const MAIL_LIFETIME_MS = 3 * DAY_MS;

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

async function announceRestore(
  work: Work,
  isStaff: 0 | 1,
  text: typeof TO_STAFF
): Promise<Pick<User, 'id' | 'email' | 'emailConfirmed'>[]> {
  const told = await work.db
    .selectFrom('users')
    .select(['id', 'email', 'emailConfirmed'])
    .where('isStaff', '=', isStaff)
    .execute();
  await announce(work, {
    type: 'data_restored',
    subject: { restored: true },
    among: told.map(({ id }) => id),
    content: { ...text, important: true },
  });
  return told;
}

async function tellStaff(work: Work): Promise<void> {
  const staff = await announceRestore(work, 1, TO_STAFF);
  for (const { id, email } of staff.filter((one) => one.emailConfirmed)) {
    await queueMail(
      work,
      {
        to: work.cipher.open(email),
        subject: TO_STAFF.title,
        text: TO_STAFF.body,
      },
      { userId: id, rank: 'awaited', lifetimeMs: MAIL_LIFETIME_MS }
    );
  }
}

/** Any of them may have joined an event since the backup. */
async function tellMembers(work: Work): Promise<void> {
  for (const { id } of await announceRestore(work, 0, TO_MEMBERS)) {
    const envelope = await subscriber(
      work,
      id,
      'emailFallback',
      'uma viagem sua pode ter sido afetada'
    );
    if (envelope) {
      await queueMail(
        work,
        { ...envelope, subject: TO_MEMBERS.title, text: TO_MEMBERS.body },
        { userId: id, rank: 'other', lifetimeMs: MAIL_LIFETIME_MS }
      );
    }
  }
}

/** Runs before anything is served. */
export async function mendRestore(work: Work): Promise<void> {
  await replayRevocations(work, revokeAgain);
  if (await work.service.engine.takeRestoreMark(work.db)) {
    await tellMembers(work);
    await tellStaff(work);
    await restateComingEvents(work);
    work.afterCommit(() =>
      work.service.log.warn('data was restored; members and staff are told')
    );
  }
}
