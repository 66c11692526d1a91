import type { TicketInput, TicketStatus } from '@agenda/contract';

import type { Sealed } from '../platform/cipher';

export interface SupportTables {
  tickets: {
    id: string;
    userId: number;
    status: TicketStatus;
    createdAt: string;
    content: Sealed<TicketInput>;
    reply: Sealed<string> | null;
  };
}
