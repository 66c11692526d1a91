import type { Service, Work } from '../platform/service';

import { countAttempt, hasRoom, spendAttempt } from './attempts';
import { type Claim, claimAddress, countPhoneGuess } from './claims';
import { findLink, markUsed, PASSWORD_LINKS, spentLink } from './links';
import { mailOwnLink, vouchForAddress } from './loginEmail';
import { mailLink } from './mails';
import { hashPassword, isPassword } from './passwords';
import { findUserByEmail, loadUser } from './users';

export const RESET_SENT =
  'Se houver uma conta com este e-mail, enviaremos um link para definir a nova senha. Se você já pediu várias vezes, use o último que chegou.';

/** Does the same, as far as the caller can tell, for any address. */
export const requestPasswordReset = (
  service: Service,
  email: string,
  address: string
): Promise<void> =>
  service.write(async (work) => {
    await spendAttempt(work, 'formsPerAddress', address);
    if (await hasRoom(work, 'mailsPerRecipient', email)) {
      await countAttempt(work, 'mailsPerRecipient', email);
      const user = await findUserByEmail(work, email);
      if (user) {
        await mailLink(work, user.id, 'reset', email);
      }
    }
  });

export async function requestOwnReset(
  work: Work,
  userId: number
): Promise<void> {
  await mailOwnLink(work, userId, 'reset');
  await vouchForAddress(work, userId);
}

export async function setPassword(
  service: Service,
  linkSecret: string,
  { password, ...claim }: Claim & { password: string }
): Promise<void> {
  const { payload: email } = await findLink(
    service.read(),
    linkSecret,
    PASSWORD_LINKS
  );
  await countPhoneGuess(service, email, claim);
  const passwordHash = await hashPassword(password);
  const alreadySet = await service.write(async (work) => {
    const link = await findLink(work, linkSecret, PASSWORD_LINKS);
    if (link.used) {
      await spendAttempt(work, 'guessesPerAccount', email);
      return (await loadUser(work, link.userId)).passwordHash;
    }
    const proof = { email, passwordHash, linkSecret };
    await markUsed(work, linkSecret, await claimAddress(work, proof, claim));
    return null;
  });
  // A second tap sends the same password, and has got what it asked for.
  if (alreadySet && !(await isPassword(alreadySet, password))) {
    throw spentLink(PASSWORD_LINKS);
  }
}
