import { OperatorError } from '../platform/errors';
import type { Work } from '../platform/service';

import { dropLinks, issueLink } from './links';
import { createUser, findUserByEmail, updateUser } from './users';

/**
 * The flag is granted only when the address is proven, since the account
 * that names it may be someone else's.
 */
export async function inviteStaff(work: Work, email: string): Promise<string> {
  const user =
    (await findUserByEmail(work, email)) ?? (await createUser(work, email));
  await dropLinks(work, user.id);
  return issueLink(work, {
    userId: user.id,
    purpose: 'invite',
    payload: email,
  });
}

export async function revokeStaff(work: Work, email: string): Promise<void> {
  const user = await findUserByEmail(work, email);
  if (!user) {
    throw new OperatorError(`no account has the address ${email}`);
  }
  await updateUser(work, user.id, { isStaff: 0 });
  await dropLinks(work, user.id);
}
