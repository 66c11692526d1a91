import { OperatorError } from '../platform/errors';
import { recordRevocation } from '../platform/revocations';
import type { Scope, Work } from '../platform/service';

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

export async function removeStaffFlag(
  work: Work,
  userId: number
): Promise<void> {
  await updateUser(work, userId, { isStaff: 0 });
  await dropLinks(work, userId);
}

export async function revokeStaff(work: Work, email: string): Promise<void> {
  const user = await findUserByEmail(work, email);
  if (!user) {
    throw new OperatorError(`no account has the address ${email}`);
  }
  await removeStaffFlag(work, user.id);
  await recordRevocation(work, { of: 'staffFlag', key: user.subject });
}

/** A line for each account that is staff, or holds an invitation to be. */
export async function listStaff({ db, cipher, now }: Scope): Promise<string[]> {
  const invited = db
    .selectFrom('links')
    .select('userId')
    .where('purpose', '=', 'invite')
    .where('used', '=', 0)
    .where('expiresAt', '>', now);
  const users = await db
    .selectFrom('users')
    .select(['email', 'details', 'isStaff'])
    .where((eb) => eb('isStaff', '=', 1).or('id', 'in', invited))
    .execute();
  return users
    .map(({ email, details, isStaff }) =>
      [
        cipher.open(email),
        isStaff ? 'staff' : 'invited',
        details ? cipher.open(details).name : '(no profile yet)',
      ].join('\t')
    )
    .sort();
}
