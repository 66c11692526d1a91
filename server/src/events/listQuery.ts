// Which events a list holds, and in what order.
import { type EventFilter, type Page, type PageQuery } from '@agenda/contract';
import { sql } from 'kysely';

import {
  cutPage,
  decodeCursor,
  encodeCursor,
  seek,
} from '../platform/database/queries';
import type { Scope } from '../platform/service';

import type { EventRow } from './store';

export interface ListQuery extends PageQuery {
  /** `staff` also lists drafts. */
  filter: EventFilter | 'staff';
}

/** Every write to an event changes one of these. */
export type ListedRow = Pick<
  EventRow,
  'id' | 'version' | 'updatedAt' | 'registeredCount'
>;

const PAST = 'past:';
const END_OF_TIME = '9999';

/** Coming events, soonest first, then finished ones, latest first. */
export async function selectPage(
  { db, now }: Scope,
  userId: number,
  { filter, cursor = '', limit }: ListQuery
): Promise<Page<ListedRow>> {
  const events = db
    .selectFrom('events')
    .select(['id', 'version', 'updatedAt', 'registeredCount'])
    .select(['startAt', 'endAt'])
    .$if(filter !== 'staff', (all) => all.where('status', '!=', 'draft'))
    .$if(filter === 'open', (all) =>
      all.where('status', '=', 'open').where('startAt', '>', now)
    )
    .$if(filter === 'mine', (all) =>
      all.where(
        'id',
        'in',
        db
          .selectFrom('registrations')
          .select('eventId')
          .where('userId', '=', userId)
          .where((eb) =>
            eb('status', '!=', 'cancelled').or('endedBy', '=', 'event')
          )
          .where(
            sql<boolean>`not exists (select 1 from registrations as later
              where later."userId" = registrations."userId"
              and later."eventId" = registrations."eventId"
              and later.attempt > registrations.attempt)`
          )
      )
    );
  const inPast = cursor.startsWith(PAST);
  const position = cursor ? decodeCursor(cursor.replace(PAST, '')) : undefined;
  const coming = inPast
    ? []
    : await seek(events, ['events', 'startAt', 'asc'], position)
        .where('endAt', '>', now)
        .limit(limit + 1)
        .execute();
  const finished =
    coming.length > limit
      ? []
      : await seek(
          events,
          ['events', 'startAt', 'desc'],
          inPast ? position : undefined
        )
          .where('startAt', '<=', now)
          .where('endAt', '<=', now)
          .limit(limit + 1 - coming.length)
          .execute();
  return cutPage(
    [...coming, ...finished],
    limit,
    (last) =>
      (last.endAt > now ? '' : PAST) + encodeCursor([last.startAt, last.id])
  );
}

/** The next moment at which the clock alone reorders or filters a list. */
export async function nextBoundary({ db, now }: Scope): Promise<string> {
  let boundary = END_OF_TIME;
  for (const column of ['startAt', 'endAt'] as const) {
    const next = await db
      .selectFrom('events')
      .select((eb) => eb.fn.min(column).as('at'))
      .where(column, '>', now)
      .executeTakeFirst();
    boundary = next?.at && next.at < boundary ? next.at : boundary;
  }
  return boundary;
}
