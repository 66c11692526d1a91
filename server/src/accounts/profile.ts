import {
  CONSENT_REQUIRED,
  type Profile,
  type ProfileInput,
  type QueueItem,
} from '@agenda/contract';

import { removeFile, requireOwnFile } from '../files/store';
import { createPrefs } from '../notifications/prefs';
import { conflict, found, invalid } from '../platform/errors';
import type { Scope, Work } from '../platform/service';

import { CONSENT_VERSION, newConsentFor, sharesContact } from './consent';
import { loadUser, updateUser, type User } from './users';

const NO_DETAILS = { name: '', role: null, state: null, office: '', phone: '' };

function emailProblemOf(user: User): Profile['emailProblem'] {
  if (user.addressDoubt === 'taken') {
    return 'taken';
  }
  if (user.emailRefused) {
    return 'refused';
  }
  return user.emailConfirmed ? null : 'unconfirmed';
}

export const presentProfile = ({ cipher }: Scope, user: User): Profile => ({
  id: user.subject,
  email: cipher.open(user.email),
  emailConfirmed: user.emailConfirmed === 1,
  emailProblem: emailProblemOf(user),
  ...(user.details ? cipher.open(user.details) : NO_DETAILS),
  photoFileId: user.photoFileId,
  isStaff: user.isStaff === 1,
  consentAt: user.consentAt,
  consentVersion: user.consentVersion,
  newConsent: newConsentFor(user),
  createdAt: user.createdAt,
});

/** The little that staff see of whoever asks them for something. */
export function presentRequester(
  { cipher }: Scope,
  user: Pick<User, 'details' | 'consentVersion'>
): QueueItem['member'] {
  if (!user.details) {
    return null;
  }
  const { name, role, office, state } = cipher.open(user.details);
  return { name, role: sharesContact(user) ? role : null, office, state };
}

async function touchProfiles({ db }: Work): Promise<void> {
  await db
    .updateTable('meta')
    .set((eb) => ({ profilesRevision: eb('profilesRevision', '+', 1) }))
    .execute();
}

export async function acceptConsent(
  work: Work,
  userId: number,
  version: string
): Promise<Profile> {
  if (version !== CONSENT_VERSION) {
    throw conflict('O aviso de privacidade mudou. Leia a versão atual.');
  }
  await touchProfiles(work);
  return presentProfile(
    work,
    await updateUser(work, userId, {
      consentAt: work.now,
      consentVersion: version,
    })
  );
}

export async function saveProfile(
  work: Work,
  userId: number,
  input: ProfileInput
): Promise<Profile> {
  const user = await loadUser(work, userId);
  const { consent, photoFileId = user.photoFileId, ...details } = input;
  if (!user.consentAt) {
    if (!consent) {
      throw invalid({ consent: CONSENT_REQUIRED });
    }
    await createPrefs(work, userId);
  } else {
    await touchProfiles(work);
  }
  if (photoFileId !== user.photoFileId) {
    await requireOwnFile(work, userId, photoFileId, 'photoFileId');
    await removeFile(work, user.photoFileId);
  }
  const saved = await updateUser(work, userId, {
    details: work.cipher.seal(details),
    photoFileId,
    consentAt: user.consentAt ?? work.now,
    consentVersion: user.consentVersion ?? CONSENT_VERSION,
  });
  return presentProfile(work, saved);
}

export async function editProfile(
  work: Work,
  userId: number,
  patch: Partial<ProfileInput>
): Promise<Profile> {
  const { details } = await loadUser(work, userId);
  return saveProfile(work, userId, {
    ...work.cipher.open(found(details ?? undefined, 'Complete o seu perfil.')),
    ...patch,
  });
}
