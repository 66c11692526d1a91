import type { ProfileInput } from '@agenda/contract';
import type { Generated } from 'kysely';

import type { Sealed } from '../platform/cipher';
import type { Flag } from '../platform/database/queries';

export type ProfileDetails = Omit<ProfileInput, 'photoFileId' | 'consent'>;

export type LinkPurpose =
  'sign-in' | 'confirm' | 'change-email' | 'reset' | 'invite';

export interface SignUpRequest {
  email: string;
  passwordHash: string;
  code: string;
  /** The right code has been typed. */
  isProven?: true;
}

export interface AccountTables {
  users: {
    id: Generated<number>;
    /** The id that the API shows. */
    subject: string;
    emailHash: string;
    email: Sealed<string>;
    emailConfirmed: Generated<Flag>;
    /** SMTP said that there is no such mailbox. */
    emailRefused: Generated<Flag>;
    /**
     * Why the mailbox may be someone else's: `changed` until the member uses the
     * new address, and `taken` once its owner has an account of their own.
     */
    addressDoubt: 'neverProven' | 'changed' | 'taken' | null;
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
    /** Kept, so that a second tap can be told that the first worked. */
    used: Generated<Flag>;
    expiresAt: string;
  };
  signUps: {
    sheetHash: string;
    /** Set once the account exists. */
    userId: number | null;
    request: Sealed<SignUpRequest>;
    sentAt: string;
    expiresAt: string;
  };
  attempts: { key: string; count: number; expiresAt: string };
}
