import type { EmailChangeInput } from '@agenda/contract';

import { conflict, invalid } from '../platform/errors';
import type { Service, Work } from '../platform/service';

import { spendAttempt } from './attempts';
import { dropLinks, EMAIL_LINKS, redeemLink } from './links';
import { mailEmailChanged, mailLink } from './mails';
import { withPassword } from './passwords';
import {
  emailColumns,
  emailOf,
  findUserByEmail,
  loadUser,
  updateUser,
} from './users';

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
  const guess = { email: current, password, address };
  const accepted = await withPassword(service, guess, async (work) => {
    await spendAttempt(work, 'emailChangesPerAccount', current);
    // A mistyped address from an earlier request must not stay able to confirm.
    await work.db
      .deleteFrom('links')
      .where('userId', '=', userId)
      .where('purpose', '=', 'change-email')
      .execute();
    if (!(await findUserByEmail(work, email))) {
      await mailLink(work, userId, 'change-email', email);
    }
    return true;
  });
  if (!accepted) {
    throw invalid({ password: 'Senha incorreta.' });
  }
}

export async function resendConfirmation(
  work: Work,
  userId: number
): Promise<void> {
  const user = await loadUser(work, userId);
  if (!user.emailConfirmed) {
    await mailLink(work, userId, 'confirm', work.cipher.open(user.email));
  }
}

export async function confirmEmail(work: Work, secret: string): Promise<void> {
  const link = await redeemLink(work, secret, EMAIL_LINKS);
  const { userId, payload: email } = link;
  if (link.purpose === 'change-email') {
    if (await findUserByEmail(work, email)) {
      throw conflict('Este e-mail já pertence a outra conta.');
    }
    const previous = await emailOf(work, userId);
    await dropLinks(work, userId);
    await mailEmailChanged(work, userId, previous, email);
  }
  await updateUser(work, userId, {
    ...emailColumns(work, email),
    emailConfirmed: 1,
  });
}
