// The event lists. Everyone polls them, so a page is built once per revision
// of the events and only the reader's own registrations are added to it.
import {
  ACTIVE_STATUSES,
  type EventFilter,
  type Page,
  type PageQuery,
} from '@agenda/contract';
import { LRUCache } from 'lru-cache';

import { sha256 } from '../platform/cipher';
import {
  cutPage,
  decodeCursor,
  encodeCursor,
  mapPage,
  seek,
} from '../platform/database/queries';
import type { Viewer } from '../platform/http/api';
import type { Scope } from '../platform/service';

import { type EventRow, registrationsOf, toEvent } from './store';

export interface ListQuery extends PageQuery {
  /** `staff` also lists drafts. */
  filter: EventFilter | 'staff';
}

/** An event's JSON, cut off where the reader's registration goes. */
interface Fragment {
  id: string;
  json: Buffer;
}

const CACHE_BYTES = 8 * 1024 * 1024;
const PAST = 'past:';
const END_OF_TIME = '9999';
const LIST_START = Buffer.from('{"items":[');
const COMMA = Buffer.from(',');
const NOT_REGISTERED = Buffer.from('null}');

/** Coming events, soonest first, then finished ones, latest first. */
async function selectPage(
  { db, now }: Scope,
  userId: number,
  { filter, cursor = '', limit }: ListQuery
): Promise<Page<EventRow>> {
  const events = db
    .selectFrom('events')
    .selectAll()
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
          .where('status', 'in', ACTIVE_STATUSES)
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
async function nextBoundary({ db, now }: Scope): Promise<string> {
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

const toFragment = (row: EventRow): Fragment => ({
  id: row.id,
  json: Buffer.from(
    `${JSON.stringify(toEvent(row)).slice(0, -1)},"myRegistration":`
  ),
});

export class EventListing {
  #epoch = { revision: '', until: '' };
  readonly #pages = new LRUCache<string, Page<Fragment>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ items }, key) =>
      items.reduce((sum, { json }) => sum + json.length, 1024 + key.length),
  });

  /** Gives the ETag at once, and the body only if it is asked for. */
  async open(
    scope: Scope,
    viewer: Viewer,
    query: ListQuery
  ): Promise<{ etag: string; body(): Promise<Buffer> }> {
    const { userId, eventsRevision: revision } = viewer;
    if (this.#epoch.revision !== revision || this.#epoch.until <= scope.now) {
      this.#epoch = { revision, until: await nextBoundary(scope) };
    }
    const { filter, limit, cursor } = query;
    const owner = filter === 'mine' ? userId : '';
    const key = [
      revision,
      this.#epoch.until,
      filter,
      owner,
      limit,
      cursor,
    ].join();
    return {
      etag: `"${sha256(`${userId},${key}`)}"`,
      body: async () => {
        let page = this.#pages.get(key);
        if (!page) {
          page = mapPage(await selectPage(scope, userId, query), toFragment);
          this.#pages.set(key, page);
        }
        const mine = await registrationsOf(scope, userId);
        const parts: Buffer[] = [LIST_START];
        page.items.forEach(({ id, json }, index) => {
          const own = mine.get(id);
          if (index) {
            parts.push(COMMA);
          }
          parts.push(
            json,
            own ? Buffer.from(`${JSON.stringify(own)}}`) : NOT_REGISTERED
          );
        });
        parts.push(
          Buffer.from(`],"nextCursor":${JSON.stringify(page.nextCursor)}}`)
        );
        return Buffer.concat(parts);
      },
    };
  }
}
