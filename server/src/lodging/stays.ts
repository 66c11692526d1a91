import { randomUUID } from 'node:crypto';

import {
  compareText,
  coordinateProblems,
  formatCount,
  type Nights,
  type Page,
  type PageQuery,
  type RoomType,
  type RoomTypeContent,
  type Stay,
  type StayContent,
} from '@agenda/contract';

import { attachFiles, detachFiles } from '../files/attachments';
import { groupBy } from '../platform/batch';
import { flag, paginate } from '../platform/database/queries';
import { conflict, found, requireValid } from '../platform/errors';
import type { Scope, Work } from '../platform/service';

import { busiestNight, withLargestParty, withRoomsFree } from './availability';
import { announceStayMove } from './notices';
import type { LodgingTables } from './tables';

type StayRow = LodgingTables['stays'];

/** Staff also see what is deactivated. */
export interface StayView {
  nights: Nights;
  forStaff: boolean;
}

const toRoomType = (row: LodgingTables['roomTypes']): RoomType => ({
  ...row,
  active: row.active === 1,
});

async function presentStays(
  scope: Scope,
  rows: StayRow[],
  view: StayView
): Promise<Stay[]> {
  const roomTypes = await scope.db
    .selectFrom('roomTypes')
    .selectAll()
    .where('stayId', 'in', scope.service.engine.texts(rows.map(({ id }) => id)))
    .$if(!view.forStaff, (all) => all.where('active', '=', 1))
    .execute();
  roomTypes.sort(
    (a, b) => a.maxGuests - b.maxGuests || compareText(a.label, b.label)
  );
  const rooms = await withRoomsFree(
    scope,
    roomTypes.map(toRoomType),
    view.nights
  );
  const byStay = groupBy(
    view.forStaff ? await withLargestParty(scope, rooms) : rooms,
    ({ stayId }) => stayId
  );
  return rows.map(({ createdAt, ...row }) => ({
    ...row,
    active: row.active === 1,
    roomTypes: byStay.get(row.id) ?? [],
  }));
}

export async function listStays(
  scope: Scope,
  query: PageQuery,
  view: StayView
): Promise<Page<Stay>> {
  const withRooms = scope.db
    .selectFrom('roomTypes')
    .select('stayId')
    .where('active', '=', 1)
    .where('totalRooms', '>', 0);
  const stays = scope.db
    .selectFrom('stays')
    .selectAll()
    .$if(!view.forStaff, (all) =>
      all.where('active', '=', 1).where('id', 'in', withRooms)
    );
  const page = await paginate(stays, ['stays', 'createdAt', 'desc'], query);
  return { ...page, items: await presentStays(scope, page.items, view) };
}

const NO_STAY = 'Hospedagem não encontrada.';

const loadStay = async ({ db }: Scope, id: string): Promise<StayRow> =>
  found(
    await db
      .selectFrom('stays')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst(),
    NO_STAY
  );

export async function readStay(
  scope: Scope,
  id: string,
  view: StayView
): Promise<Stay> {
  const row = await loadStay(scope, id);
  const [stay] = await presentStays(
    scope,
    row.active || view.forStaff ? [row] : [],
    view
  );
  return found(stay, NO_STAY);
}

async function storeStay(
  work: Work,
  authorId: number,
  row: StayRow
): Promise<void> {
  requireValid(coordinateProblems(row));
  await attachFiles(
    work,
    authorId,
    row.id,
    { photoFileId: [row.photoFileId] },
    true
  );
  await work.db
    .insertInto('stays')
    .values(row)
    .onConflict((clash) => clash.column('id').doUpdateSet(row))
    .execute();
}

export async function createStay(
  work: Work,
  authorId: number,
  content: StayContent
): Promise<string> {
  const id = randomUUID();
  await storeStay(work, authorId, {
    ...content,
    id,
    active: flag(content.active),
    createdAt: work.now,
  });
  return id;
}

export async function editStay(
  work: Work,
  authorId: number,
  id: string,
  patch: Partial<StayContent>
): Promise<void> {
  const row = await loadStay(work, id);
  const edited = {
    ...row,
    ...patch,
    active: flag(patch.active ?? row.active === 1),
  };
  await storeStay(work, authorId, edited);
  await announceStayMove(work, authorId, row, edited);
}

export async function loadRoomType(
  { db }: Scope,
  id: string
): Promise<RoomType> {
  const row = await db
    .selectFrom('roomTypes')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return toRoomType(found(row, 'Tipo de quarto não encontrado.'));
}

export async function createRoomType(
  work: Work,
  stayId: string,
  content: RoomTypeContent
): Promise<RoomType> {
  await loadStay(work, stayId);
  const room = { ...content, id: randomUUID(), stayId };
  await work.db
    .insertInto('roomTypes')
    .values({ ...room, active: flag(room.active) })
    .execute();
  return room;
}

export async function editRoomType(
  work: Work,
  id: string,
  patch: Partial<RoomTypeContent>
): Promise<RoomType> {
  const room = { ...(await loadRoomType(work, id)), ...patch };
  const needed = await busiestNight(work, id);
  if (room.totalRooms < needed) {
    throw conflict(
      `O estoque não pode ficar abaixo dos quartos já reservados em uma noite (${formatCount(needed)}).`,
      'totalRooms'
    );
  }
  await work.db
    .updateTable('roomTypes')
    .set({ ...room, active: flag(room.active) })
    .where('id', '=', id)
    .execute();
  return room;
}

const wasBooked = async (
  { db }: Scope,
  column: 'id' | 'stayId',
  id: string
): Promise<boolean> =>
  Boolean(
    await db
      .selectFrom('roomTypes')
      .innerJoin('reservations', 'reservations.roomTypeId', 'roomTypes.id')
      .select('reservations.id')
      .where(`roomTypes.${column}`, '=', id)
      .limit(1)
      .executeTakeFirst()
  );

/** What was ever booked is deactivated instead, and false comes back. */
export async function removeRoomType(work: Work, id: string): Promise<boolean> {
  await editRoomType(work, id, { active: false });
  const unused = !(await wasBooked(work, 'id', id));
  if (unused) {
    await work.db.deleteFrom('roomTypes').where('id', '=', id).execute();
  }
  return unused;
}

/** As for a room type. */
export async function removeStay(
  work: Work,
  authorId: number,
  id: string
): Promise<boolean> {
  await editStay(work, authorId, id, { active: false });
  const unused = !(await wasBooked(work, 'stayId', id));
  if (unused) {
    await detachFiles(work, id);
    await work.db.deleteFrom('roomTypes').where('stayId', '=', id).execute();
    await work.db.deleteFrom('stays').where('id', '=', id).execute();
  }
  return unused;
}
