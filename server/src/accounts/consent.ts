// The privacy notice's versions. A member is held only to the one they accepted.
import type { Profile } from '@agenda/contract';

import type { User } from './users';

const SHARES_CONTACT_SINCE = '2027-01-07';

/** What each version changed, by its date. Add one whenever the terms change. */
const CHANGES: Record<string, string[]> = {
  [SHARES_CONTACT_SINCE]: [
    'Nos eventos em que você tem inscrição ou reserva, a equipe passa a ver o seu telefone e se um aviso importante chegou a você, para poder ligar quando algo mudar.',
    'A equipe passa a ver a sua função junto dos seus pedidos.',
  ],
};

export const CONSENT_VERSION = Object.keys(CHANGES).sort().at(-1) ?? '';

type Consenting = Pick<User, 'consentVersion'>;

/** Staff may see the member's phone and role, and whether a notice reached them. */
export const sharesContact = ({ consentVersion }: Consenting): boolean =>
  (consentVersion ?? '') >= SHARES_CONTACT_SINCE;

export function newConsentFor({
  consentVersion,
}: Consenting): Profile['newConsent'] {
  const changes = Object.entries(CHANGES).flatMap(([version, lines]) =>
    consentVersion && version > consentVersion ? lines : []
  );
  return changes.length ? { version: CONSENT_VERSION, changes } : null;
}
