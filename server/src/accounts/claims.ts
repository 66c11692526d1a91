// What someone gets by proving an address. An account that only named it may
// be another person's, so its data goes to no one on that proof alone.
import { typedPhone } from '@agenda/contract';
import * as z from 'zod';

import { signalMembers } from '../notifications/signals';
import { invalid } from '../platform/errors';
import { recordRevocation } from '../platform/revocations';
import type { Scope, Service, Work } from '../platform/service';

import { forgetAttempts, spendAttempt } from './attempts';
import { dropLinks } from './links';
import { endSessions } from './sessions';
import {
  createUser,
  findUserByEmail,
  takenHash,
  updateUser,
  type User,
} from './users';

export const claimInput = {
  intent: z.string().optional(),
  phone: z.preprocess(
    (text) => String(text ?? '').trim() || undefined,
    typedPhone.optional()
  ),
};

export interface Claim {
  /** `recover` asks for the account that is there, and `fresh` for an empty one. */
  intent?: string;
  phone?: string;
}

/** Whether to ask for the phone number on the profile. */
export async function needsClaim(
  scope: Scope,
  email: string
): Promise<boolean> {
  const holder = await findUserByEmail(scope, email);
  return Boolean(holder?.addressDoubt && holder.details);
}

/** In a write of its own, so that a wrong number stays counted. */
export async function countPhoneGuess(
  service: Service,
  email: string,
  { intent, phone }: Claim
): Promise<void> {
  if (phone && intent !== 'fresh') {
    await service.write((work) =>
      spendAttempt(work, 'phoneGuessesPerAccount', email)
    );
  }
}

function isTheirs({ cipher }: Scope, holder: User, claim: Claim): boolean {
  const { intent, phone } = claim;
  if (!holder.addressDoubt) {
    return true;
  }
  const asksForIt = phone || intent === 'recover' || holder.emailConfirmed;
  if (!holder.details || intent === 'fresh' || !asksForIt) {
    return false;
  }
  if (phone !== cipher.open(holder.details).phone) {
    throw invalid({
      phone: phone
        ? 'Este não é o telefone do perfil.'
        : 'Preencha este campo.',
    });
  }
  return true;
}

/** An invitation holds however its address is proven. */
export async function honourInvitation(
  work: Work,
  invitedId: number,
  userId = invitedId
): Promise<void> {
  const invitation = await work.db
    .selectFrom('links')
    .select('userId')
    .where('userId', '=', invitedId)
    .where('purpose', '=', 'invite')
    .where('expiresAt', '>', work.now)
    .executeTakeFirst();
  if (invitation) {
    await updateUser(work, userId, { isStaff: 1 });
  }
}

/** Resolves to the account that the address and password now open. */
export async function claimAddress(
  work: Work,
  proof: { email: string; passwordHash: string; linkSecret?: string },
  claim: Claim
): Promise<number> {
  const { email, passwordHash } = proof;
  const holder = await findUserByEmail(work, email);
  const kept = holder && isTheirs(work, holder, claim) ? holder : undefined;
  if (holder && !kept) {
    await updateUser(work, holder.id, {
      emailHash: takenHash(work, email),
      emailConfirmed: 0,
      addressDoubt: 'taken',
    });
    await signalMembers(work, [holder.id], { prefs: true });
  }
  const { id } = kept ?? (await createUser(work, email));
  await updateUser(work, id, {
    passwordHash,
    emailConfirmed: 1,
    emailRefused: 0,
    addressDoubt: null,
  });
  if (holder) {
    await honourInvitation(work, holder.id, id);
    await dropLinks(work, holder.id, proof.linkSecret);
  }
  await work.db.deleteFrom('signUps').where('userId', '=', id).execute();
  await endSessions(work, 'userId', '=', id);
  if (kept) {
    await recordRevocation(work, { of: 'password', key: kept.subject });
  }
  await forgetAttempts(work, 'guessesPerAccount', email);
  return id;
}
