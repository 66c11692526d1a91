import { randomUUID } from 'node:crypto';

import type { Selectable } from 'kysely';

import { found } from '../platform/errors';
import type { Scope, Work } from '../platform/service';

import type { AccountTables } from './tables';

export type User = Selectable<AccountTables['users']>;

export const emailColumns = (
  { cipher }: Scope,
  email: string
): Pick<User, 'email' | 'emailHash'> => ({
  email: cipher.seal(email),
  emailHash: cipher.fingerprint(email),
});

export const findUserByEmail = (
  { db, cipher }: Scope,
  email: string
): Promise<User | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('emailHash', '=', cipher.fingerprint(email))
    .executeTakeFirst();

/** Where an account is filed once its address turns out to be another's. */
export const takenHash = ({ cipher }: Scope, email: string): string =>
  cipher.fingerprint(`taken ${email}`);

/** Such an account still signs in with that address, until it has a new one. */
export async function usersSigningInAs(
  scope: Scope,
  email: string
): Promise<User[]> {
  return scope.db
    .selectFrom('users')
    .selectAll()
    .where('emailHash', 'in', [
      scope.cipher.fingerprint(email),
      takenHash(scope, email),
    ])
    .orderBy('emailConfirmed', 'desc')
    .execute();
}

export const loadUser = async ({ db }: Scope, id: number): Promise<User> =>
  found(
    await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst(),
    'Conta não encontrada.'
  );

export const emailOf = async (scope: Scope, id: number): Promise<string> =>
  scope.cipher.open((await loadUser(scope, id)).email);

export const createUser = (work: Work, email: string): Promise<User> =>
  work.db
    .insertInto('users')
    .values({
      subject: randomUUID(),
      ...emailColumns(work, email),
      createdAt: work.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

export const updateUser = (
  { db }: Work,
  id: number,
  changes: Partial<User>
): Promise<User> =>
  db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export const hasStaff = async ({ db }: Scope): Promise<boolean> =>
  Boolean(
    await db
      .selectFrom('users')
      .select('id')
      .where('isStaff', '=', 1)
      .limit(1)
      .executeTakeFirst()
  );
