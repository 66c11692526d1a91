// Fetching a source, page by page, without replacing what has not changed.
import {
  ACCEPT_DELTA,
  applyDelta,
  DELTA_STATUS,
  type Page,
  type PageDelta,
} from '@agenda/contract';

import {
  noConnection,
  request,
  type Source,
  withQuery,
} from '@app/services/http';

export interface CachedPage<Body = unknown> {
  url: string;
  etag?: string;
  body: Body;
}

type Listing = Partial<Page<{ id: string }>>;

export const itemsOf = <Item>(pages?: CachedPage[]): Item[] | undefined =>
  pages?.flatMap(({ body }) => (body as Page<Item>).items);

export const nextCursorOf = (pages?: CachedPage[]): string | undefined =>
  (pages?.at(-1)?.body as Listing | undefined)?.nextCursor ?? undefined;

/** Rows that kept their identity are not redrawn. */
function keepUnchangedItems(body: Listing, old?: Listing): Listing {
  if (!body.items || !old?.items) {
    return body;
  }
  const known = new Map(old.items.map((item) => [JSON.stringify(item), item]));
  return {
    ...body,
    items: body.items.map((item) => known.get(JSON.stringify(item)) ?? item),
  };
}

/**
 * An ETag names content, so `old` serves even if its cursor has since moved.
 * A delta counts on `old` having its items in the order they were served.
 */
async function fetchPage(url: string, old?: CachedPage): Promise<CachedPage> {
  const { status, headers, data } = await request<unknown>({
    url,
    headers: old?.etag ? { 'If-None-Match': old.etag, ...ACCEPT_DELTA } : {},
  });
  if (status === 304 && old) {
    return old.url === url ? old : { ...old, url };
  }
  // A captive portal answers 200 with a page of its own.
  if (typeof data !== 'object' || data === null) {
    throw noConnection();
  }
  const held = old?.body as Listing | undefined;
  const body =
    status === DELTA_STATUS && held?.items
      ? applyDelta(held.items, data as PageDelta<{ id: string }>)
      : keepUnchangedItems(data, held);
  return body
    ? { url, etag: headers.etag as string | undefined, body }
    : fetchPage(url);
}

/** Gives back `old` itself when nothing changed. */
export async function fetchPages(
  { path, allPages }: Source<unknown>,
  old: CachedPage[],
  extra: number
): Promise<CachedPage[]> {
  const pages: CachedPage[] = [];
  let cursor: string | undefined;
  do {
    pages.push(await fetchPage(withQuery(path, { cursor }), old[pages.length]));
    cursor = nextCursorOf(pages);
  } while (cursor && (allPages || pages.length < old.length + extra));
  const same =
    pages.length === old.length &&
    pages.every((page, index) => page === old[index]);
  return same ? old : pages;
}
