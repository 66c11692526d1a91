import {
  ACTIVE_STATUSES,
  type Day,
  dayOf,
  type Nights,
  type RoomType,
} from '@agenda/contract';

import { rowCount } from '../platform/database/queries';
import type { Scope } from '../platform/service';

/**
 * Counts every reservation that overlaps the nights, even two that share no
 * night. So it may refuse a stay that would fit, and never overbooks.
 */
export async function withRoomsFree(
  { db, service }: Scope,
  roomTypes: RoomType[],
  { checkIn, checkOut }: Nights
): Promise<(RoomType & { roomsFree: number })[]> {
  const rows = await db
    .selectFrom('reservations')
    .select(['roomTypeId', rowCount.as('count')])
    .where(
      'roomTypeId',
      'in',
      service.engine.texts(roomTypes.map(({ id }) => id))
    )
    .where('checkOut', '>', checkIn)
    .where('checkIn', '<', checkOut)
    .where('status', 'in', ACTIVE_STATUSES)
    .groupBy('roomTypeId')
    .execute();
  const taken = new Map(
    rows.map(({ roomTypeId, count }) => [roomTypeId, count])
  );
  return roomTypes.map((room) => ({
    ...room,
    roomsFree: Math.max(0, room.totalRooms - (taken.get(room.id) ?? 0)),
  }));
}

export async function withLargestParty<Room extends RoomType>(
  { db, now, service }: Scope,
  rooms: Room[]
): Promise<(Room & { largestParty: number })[]> {
  const rows = await db
    .selectFrom('reservations')
    .select((eb) => ['roomTypeId', eb.fn.max('guests').as('guests')])
    .where('roomTypeId', 'in', service.engine.texts(rooms.map(({ id }) => id)))
    .where('status', 'in', ACTIVE_STATUSES)
    .where('checkOut', '>=', dayOf(now))
    .groupBy('roomTypeId')
    .execute();
  const largest = new Map(rows.map((row) => [row.roomTypeId, row.guests]));
  return rooms.map((room) => ({
    ...room,
    largestParty: largest.get(room.id) ?? 0,
  }));
}

/** The most rooms taken on any one night from today on. */
export async function busiestNight(
  { db, now }: Scope,
  roomTypeId: string
): Promise<number> {
  const booked = await db
    .selectFrom('reservations')
    .select(['checkIn', 'checkOut'])
    .where('roomTypeId', '=', roomTypeId)
    .where('checkOut', '>', dayOf(now))
    .where('status', 'in', ACTIVE_STATUSES)
    .execute();
  // On one day, those who leave go before those who arrive.
  const movements = booked
    .flatMap(({ checkIn, checkOut }): [Day, number][] => [
      [checkIn, 1],
      [checkOut, -1],
    ])
    .sort(([dayA, a], [dayB, b]) => dayA.localeCompare(dayB) || a - b);
  let taken = 0;
  return movements.reduce(
    (most, [, change]) => Math.max(most, (taken += change)),
    0
  );
}
