import type {
  Reservation,
  RoomType,
  ServiceInput,
  ServiceRequest,
  StayContent,
} from '@agenda/contract';

import type { Sealed } from '../platform/cipher';
import type { Flag } from '../platform/database/queries';

export interface LodgingTables {
  stays: Omit<StayContent, 'active'> & {
    id: string;
    active: Flag;
    createdAt: string;
  };
  roomTypes: Omit<RoomType, 'active'> & { active: Flag };
  reservations: Pick<
    Reservation,
    | 'id'
    | 'roomTypeId'
    | 'eventId'
    | 'checkIn'
    | 'checkOut'
    | 'guests'
    | 'status'
    | 'createdAt'
  > & {
    /** Null once the account is deleted, as are the sealed texts. */
    userId: number | null;
    notes: Sealed<string> | null;
    /** The linked event's time and place when this was booked. */
    eventPlan: string | null;
  };
  serviceRequests: Pick<
    ServiceRequest,
    'id' | 'reservationId' | 'type' | 'status'
  > & {
    position: number;
    createdAt: string;
    request: Sealed<Omit<ServiceInput, 'type'>> | null;
  };
}
