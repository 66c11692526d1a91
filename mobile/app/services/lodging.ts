import {
  MAX_PAGE_SIZE,
  type Nights,
  type Page,
  type Reservation,
  type ReservationInput,
  type RoomType,
  type RoomTypeContent,
  routes,
  type Stay,
  type StayContent,
} from '@agenda/contract';

import { call, saveRecord, source, type Source } from './http';

const { reservations, roomTypes, stays } = routes;

export const staysFor = (nights?: Nights): Source<Page<Stay>> =>
  source(stays.list, {
    query: {
      limit: MAX_PAGE_SIZE,
      from: nights?.checkIn,
      to: nights?.checkOut,
    },
    allPages: true,
  });

export const oneStay = (id: string, nights?: Nights): Source<Stay> =>
  source(stays.read, {
    params: { id },
    query: { from: nights?.checkIn, to: nights?.checkOut },
  });

export const myReservations = source(reservations.list, {
  query: { limit: MAX_PAGE_SIZE },
  allPages: true,
});

export const oneReservation = (id: string): Source<Reservation> =>
  source(reservations.read, { params: { id } });

export const book = (
  body: ReservationInput,
  key: string
): Promise<Reservation> => call(reservations.create, { body, key });

export const cancelReservation = (id: string): Promise<Reservation> =>
  call(reservations.cancelOwn, { params: { id } });

export const staffStays = source(stays.listForStaff, {
  query: { limit: MAX_PAGE_SIZE },
});

export const staffStay = (id: string): Source<Stay> =>
  source(stays.readForStaff, { params: { id } });

export const saveStay = (
  id: string | undefined,
  body: Partial<StayContent>,
  key: string
): Promise<Stay> => saveRecord(stays, { id, body, key });

export const saveRoomType = (
  stayId: string,
  id: string | undefined,
  body: Partial<RoomTypeContent>,
  key: string
): Promise<RoomType> =>
  saveRecord(roomTypes, { id, parentId: stayId, body, key });

const STOCK = { stays, 'room-types': roomTypes };

/** Resolves to whether it is gone; what was ever booked is only deactivated. */
export const removeStock = async (
  kind: keyof typeof STOCK,
  id: string
): Promise<boolean> => !(await call(STOCK[kind].remove, { params: { id } }));
