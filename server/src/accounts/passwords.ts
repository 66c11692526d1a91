import { hash, verify } from '@node-rs/argon2';

import { newSecret } from '../platform/cipher';
import type { Service, Work } from '../platform/service';

import {
  countAttempt,
  forgetAttempts,
  requireRoom,
  spendAttempt,
} from './attempts';
import { dropLinks, findLink, PASSWORD_LINKS, redeemLink } from './links';
import { mailLink } from './mails';
import { endSessions } from './sessions';
import { findUserByEmail, updateUser, type User } from './users';

/** Argon2id, at the library's defaults of 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> =>
  hash(password);

let decoyHash: Promise<string> | undefined;

/** Runs `onMatch` if the password is right; otherwise resolves to undefined. */
export async function withPassword<Result>(
  service: Service,
  guess: { email: string; password: string; address: string },
  onMatch: (work: Work, user: User) => Promise<Result>
): Promise<Result | undefined> {
  const { email, password, address } = guess;
  // Counted before the slow check, so parallel guesses cannot outrun the limit.
  const stored = await service.write(async (work) => {
    await requireRoom(work, 'failuresPerAddress', address);
    await spendAttempt(work, 'guessesPerAccount', email);
    return (await findUserByEmail(work, email))?.passwordHash;
  });
  // An unknown address takes as long as a known one.
  const matches = await verify(
    stored ?? (await (decoyHash ??= hashPassword(newSecret()))),
    password
  );
  return service.write(async (work) => {
    const user = await findUserByEmail(work, email);
    if (!matches || !user || user.passwordHash !== stored) {
      await countAttempt(work, 'failuresPerAddress', address);
      return undefined;
    }
    await forgetAttempts(work, 'guessesPerAccount', email);
    return onMatch(work, user);
  });
}

export const RESET_SENT =
  'Se houver uma conta com este e-mail, enviaremos um link para definir a nova senha.';

export const requestPasswordReset = (
  service: Service,
  email: string,
  address: string
): Promise<void> =>
  service.write(async (work) => {
    await spendAttempt(work, 'formsPerAddress', address);
    const user = await findUserByEmail(work, email);
    if (user) {
      await mailLink(work, user.id, 'reset', email);
    }
  });

export async function setPassword(
  service: Service,
  secret: string,
  password: string
): Promise<void> {
  await findLink(service.read(), secret, PASSWORD_LINKS);
  const passwordHash = await hashPassword(password);
  await service.write(async (work) => {
    const link = await redeemLink(work, secret, PASSWORD_LINKS);
    await updateUser(work, link.userId, {
      passwordHash,
      emailConfirmed: 1,
      ...(link.purpose === 'invite' && { isStaff: 1 }),
    });
    await dropLinks(work, link.userId);
    await endSessions(work, 'userId', '=', link.userId);
    await forgetAttempts(work, 'guessesPerAccount', link.payload);
  });
}
