import { availableParallelism } from 'node:os';

import { hash, verify } from '@node-rs/argon2';

import { newSecret } from '../platform/cipher';
import type { Service, Work } from '../platform/service';
import { turns } from '../platform/turns';

import {
  countAttempt,
  forgetAttempts,
  requireRoom,
  spendAttempt,
} from './attempts';
import { type User, usersSigningInAs } from './users';

// Hashes share Node's four worker threads with file reads, and the cores with
// the API, so one of each is left free.
const inTurn = turns(Math.min(4, availableParallelism()) - 1 || 1);

/** Argon2id, at the library's defaults of 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> =>
  inTurn(() => hash(password));

export const isPassword = (
  stored: string,
  password: string
): Promise<boolean> => inTurn(() => verify(stored, password));

let decoyHash: Promise<string> | undefined;

export const unguessableHash = (): Promise<string> =>
  (decoyHash ??= hash(newSecret()));

export interface Guess {
  email: string;
  password: string;
  address: string;
  /** Set when it has to be this account's password. */
  userId?: number;
}

async function matchingHash(
  hashes: string[],
  password: string
): Promise<string | undefined> {
  // An unknown address takes as long as a known one.
  const tried = hashes.length ? hashes : [await unguessableHash()];
  for (const stored of tried) {
    if (await isPassword(stored, password)) {
      return stored;
    }
  }
  return undefined;
}

/** Runs `onMatch` if the password is right; otherwise resolves to undefined. */
export async function withPassword<Result>(
  service: Service,
  { email, password, address, userId }: Guess,
  onMatch: (work: Work, user: User) => Promise<Result>
): Promise<Result | undefined> {
  const candidates = async (work: Work): Promise<User[]> =>
    (await usersSigningInAs(work, email)).filter(
      ({ id }) => id === (userId ?? id)
    );
  // Counted before the slow check, so parallel guesses cannot outrun the limit.
  const hashes = await service.write(async (work) => {
    await requireRoom(work, 'failuresPerAddress', address);
    await spendAttempt(work, 'guessesPerAccount', email);
    return (await candidates(work)).flatMap((user) => user.passwordHash ?? []);
  });
  const matched = await matchingHash(hashes, password);
  return service.write(async (work) => {
    const user = (await candidates(work)).find(
      ({ passwordHash }) => passwordHash === matched
    );
    if (!user) {
      await countAttempt(work, 'failuresPerAddress', address);
      return undefined;
    }
    // Otherwise one of two accounts could guess at the other without limit.
    if ((await usersSigningInAs(work, email)).length === 1) {
      await forgetAttempts(work, 'guessesPerAccount', email);
    }
    return onMatch(work, user);
  });
}
