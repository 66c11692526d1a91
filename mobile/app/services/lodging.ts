import {
  MAX_PAGE_SIZE,
  type Nights,
  type Page,
  type Reservation,
  type ReservationInput,
  type RoomType,
  type RoomTypeContent,
  type Stay,
  type StayContent,
} from '@agenda/contract';

import { saveRecord, send, type Source, withQuery } from './http';

export const staysFor = (nights?: Nights): Source<Page<Stay>> => ({
  path: withQuery(`/stays?limit=${MAX_PAGE_SIZE}`, {
    from: nights?.checkIn,
    to: nights?.checkOut,
  }),
  whole: true,
});

export const oneStay = (id: string, nights?: Nights): Source<Stay> => ({
  path: withQuery(`/stays/${id}`, {
    from: nights?.checkIn,
    to: nights?.checkOut,
  }),
});

export const myReservations: Source<Page<Reservation>> = {
  path: `/reservations?limit=${MAX_PAGE_SIZE}`,
  kept: true,
  whole: true,
};

export const oneReservation = (id: string): Source<Reservation> => ({
  path: `/reservations/${id}`,
});

export const book = (
  input: ReservationInput,
  key: string
): Promise<Reservation> => send('POST', '/reservations', input, key);

export const cancelReservation = (id: string): Promise<Reservation> =>
  send('POST', `/reservations/${id}/cancel`);

export const staffStays: Source<Page<Stay>> = {
  path: `/staff/stays?limit=${MAX_PAGE_SIZE}`,
};

export const staffStay = (id: string): Source<Stay> => ({
  path: `/staff/stays/${id}`,
});

export const saveStay = (
  id: string | undefined,
  data: Partial<StayContent>,
  key: string
): Promise<Stay> => saveRecord('/staff/stays', id, data, key);

export const saveRoomType = (
  stayId: string,
  id: string | undefined,
  data: Partial<RoomTypeContent>,
  key: string
): Promise<RoomType> =>
  saveRecord(
    id ? '/staff/room-types' : `/staff/stays/${stayId}/room-types`,
    id,
    data,
    key
  );

/** Resolves to whether it is gone; what was ever booked is only deactivated. */
export const removeStock = async (
  kind: 'stays' | 'room-types',
  id: string
): Promise<boolean> => !(await send<unknown>('DELETE', `/staff/${kind}/${id}`));
