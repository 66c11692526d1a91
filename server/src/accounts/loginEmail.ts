import type { EmailChangeInput } from '@agenda/contract';

import { signalMembers } from '../notifications/signals';
import { conflict, invalid } from '../platform/errors';
import type { Service, Work } from '../platform/service';

import { spendAttempt } from './attempts';
import { dropLinks, EMAIL_LINKS, findLink, markUsed } from './links';
import { mailEmailChanged, mailLink } from './mails';
import { withPassword } from './passwords';
import {
  emailColumns,
  emailOf,
  findUserByEmail,
  loadUser,
  updateUser,
} from './users';

/** A mistyped address from an earlier request must not stay able to confirm. */
async function dropOtherChanges(
  { db, cipher }: Work,
  userId: number,
  email: string
): Promise<void> {
  const links = await db
    .selectFrom('links')
    .select(['secretHash', 'payload'])
    .where('userId', '=', userId)
    .where('purpose', '=', 'change-email')
    .execute();
  for (const { secretHash, payload } of links) {
    if (cipher.open(payload) !== email) {
      await db
        .deleteFrom('links')
        .where('secretHash', '=', secretHash)
        .execute();
    }
  }
}

/** Answers alike whether or not the new address already has an account. */
export async function requestEmailChange(
  service: Service,
  userId: number,
  { email, password }: EmailChangeInput,
  address: string
): Promise<void> {
  const current = await emailOf(service.read(), userId);
  if (email === current) {
    throw invalid({ email: 'Este já é o e-mail da sua conta.' });
  }
  const guess = { email: current, password, address, userId };
  const accepted = await withPassword(service, guess, async (work) => {
    await spendAttempt(work, 'emailChangesPerAccount', current);
    await spendAttempt(work, 'mailsPerRecipient', email);
    await dropOtherChanges(work, userId, email);
    if (!(await findUserByEmail(work, email))) {
      await mailLink(work, userId, 'change-email', email);
    }
    return true;
  });
  if (!accepted) {
    throw invalid({ password: 'Senha incorreta.' });
  }
}

/** For a signed-in member, who is told when nothing can be sent. */
export async function mailOwnLink(
  work: Work,
  userId: number,
  purpose: 'confirm' | 'reset'
): Promise<void> {
  const user = await loadUser(work, userId);
  if (user.addressDoubt === 'taken') {
    throw conflict(
      'Este e-mail pertence a outra pessoa. Altere o seu e-mail primeiro.'
    );
  }
  const email = work.cipher.open(user.email);
  await spendAttempt(work, 'mailsPerRecipient', email);
  await mailLink(work, userId, purpose, email);
}

export async function confirmEmail(work: Work, secret: string): Promise<void> {
  const link = await findLink(work, secret, EMAIL_LINKS);
  const { userId, payload: email } = link;
  if (link.used) {
    return;
  }
  if (link.purpose === 'change-email') {
    if (await findUserByEmail(work, email)) {
      throw conflict('Este e-mail já pertence a outra conta.');
    }
    const before = await loadUser(work, userId);
    await dropLinks(work, userId, secret);
    // An unconfirmed address may be a stranger's.
    if (before.emailConfirmed && !before.emailRefused) {
      await mailEmailChanged(
        work,
        userId,
        work.cipher.open(before.email),
        email
      );
    }
    await updateUser(work, userId, {
      ...emailColumns(work, email),
      addressDoubt: 'changed',
    });
  }
  await updateUser(work, userId, { emailConfirmed: 1, emailRefused: 0 });
  await markUsed(work, secret, userId);
  await signalMembers(work, [userId], { prefs: true });
}

/** The member has used the new address, so it was no slip. */
export async function vouchForAddress(
  { db }: Work,
  userId: number
): Promise<void> {
  await db
    .updateTable('users')
    .set({ addressDoubt: null })
    .where('id', '=', userId)
    .where('addressDoubt', '=', 'changed')
    .execute();
}

export async function markRefusing(work: Work, email: string): Promise<void> {
  const user = await findUserByEmail(work, email);
  if (user) {
    await updateUser(work, user.id, { emailRefused: 1 });
    await signalMembers(work, [user.id], { prefs: true });
  }
}
