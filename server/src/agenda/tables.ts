import type { AppointmentContent } from '@agenda/contract';

import type { Sealed } from '../platform/cipher';

export interface AgendaTables {
  appointments: {
    id: string;
    userId: number;
    startAt: string;
    endAt: string;
    content: Sealed<Omit<AppointmentContent, 'startAt' | 'endAt'>>;
  };
}
