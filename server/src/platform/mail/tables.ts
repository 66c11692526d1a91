import type { Generated } from 'kysely';

import type { Sealed } from '../cipher';

import type { Mail } from './transport';

export interface MailTables {
  mailQueue: {
    id: Generated<number>;
    /** Null for a sign-up's code. */
    userId: number | null;
    /** `written`, or the name of what composes it from `ref` when its turn comes. */
    kind: string;
    ref: number | null;
    /** Mail leaves in this order. */
    rank: string;
    tries: Generated<number>;
    queuedAt: string;
    dueAt: string;
    expiresAt: string;
    mail: Sealed<Mail> | null;
  };
  /** One row: the failures in a row that were no recipient's fault. */
  mailState: { failures: number; failedAt: string };
}
