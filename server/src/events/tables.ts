import type { EventContent, RegistrationStatus } from '@agenda/contract';
import type { Generated } from 'kysely';

import type { Flag } from '../platform/database/queries';

export interface EventTables {
  events: Omit<EventContent, 'requiresApproval'> & {
    id: string;
    requiresApproval: Flag;
    registeredCount: Generated<number>;
    version: Generated<number>;
    updatedAt: string;
  };
  registrations: {
    id: string;
    eventId: string;
    /** Null once the account is deleted. */
    userId: number | null;
    /** 1 for a member's first registration for the event, and so on. */
    attempt: number;
    status: RegistrationStatus;
    /** Set when it was cancelled with its event, or withdrawn by staff. */
    endedBy: 'event' | 'staff' | null;
    createdAt: string;
  };
  /** The events that members have been told of. */
  announcedEvents: {
    eventId: string;
    /** The last end that was saved while still ahead. */
    plannedEnd: string;
    /** The start that needs no further reminder. */
    remindedFor: Generated<string>;
  };
}
