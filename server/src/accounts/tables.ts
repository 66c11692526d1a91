import type { ProfileInput } from '@agenda/contract';
import type { Generated } from 'kysely';

import type { Sealed } from '../platform/cipher';
import type { Flag } from '../platform/database/queries';

export type ProfileDetails = Omit<ProfileInput, 'photoFileId' | 'consent'>;

export type LinkPurpose =
  'sign-in' | 'confirm' | 'change-email' | 'reset' | 'invite';

export interface AccountTables {
  users: {
    id: Generated<number>;
    /** The id that the API shows. */
    subject: string;
    emailHash: string;
    email: Sealed<string>;
    emailConfirmed: Generated<Flag>;
    /** Null while an invited account has chosen no password. */
    passwordHash: string | null;
    details: Sealed<ProfileDetails> | null;
    photoFileId: string | null;
    isStaff: Generated<Flag>;
    consentAt: string | null;
    consentVersion: string | null;
    createdAt: string;
  };
  sessions: {
    id: Generated<number>;
    userId: number;
    tokenHash: string;
    pushToken: string | null;
    createdAt: string;
    expiresAt: string;
  };
  links: {
    secretHash: string;
    userId: number;
    purpose: LinkPurpose;
    /** The PKCE challenge of a sign-in code, or the address a link went to. */
    payload: Sealed<string>;
    expiresAt: string;
  };
  attempts: { key: string; count: number; expiresAt: string };
}
