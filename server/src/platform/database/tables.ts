import type { Generated } from 'kysely';

import type { AccountTables } from '../../accounts/tables';
import type { AgendaTables } from '../../agenda/tables';
import type { EventTables } from '../../events/tables';
import type { FileTables } from '../../files/tables';
import type { LodgingTables } from '../../lodging/tables';
import type { NewsTables } from '../../news/tables';
import type { NotificationTables } from '../../notifications/tables';
import type { SupportTables } from '../../support/tables';
import type { Sealed } from '../cipher';
import type { MailTables } from '../mail/tables';

export interface Tables
  extends
    AccountTables,
    AgendaTables,
    EventTables,
    FileTables,
    LodgingTables,
    MailTables,
    NewsTables,
    NotificationTables,
    SupportTables {
  meta: {
    version: number;
    keyCheck: string;
    /** Changes with every write to events or registrations. */
    eventsRevision: Generated<string>;
    /** Grows when what staff see of a member changes. */
    profilesRevision: Generated<number>;
    /** The last day whose mail of new events was queued. */
    digestDay: Generated<string>;
    /** On PostgreSQL: the cluster and table that this row was last served from. */
    home: string | null;
  };
  /** The entries of the revocation journal that this data has had. */
  revocations: { id: string };
  /** What a request with an `Idempotency-Key` was answered. */
  storedAnswers: {
    userId: number;
    key: string;
    requestHash: string;
    body: Sealed<unknown>;
    expiresAt: string;
  };
}
