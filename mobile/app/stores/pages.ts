// Fetching a source, page by page, without replacing what has not changed.
import type { Page } from '@agenda/contract';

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

async function fetchPage(url: string, old?: CachedPage): Promise<CachedPage> {
  const known = old?.url === url ? old : undefined;
  const { status, headers, data } = await request<Listing>({
    url,
    headers: { 'If-None-Match': known?.etag },
  });
  if (status === 304 && known) {
    return known;
  }
  // A captive portal answers 200 with a page of its own.
  if (typeof data !== 'object' || data === null) {
    throw noConnection();
  }
  return {
    url,
    etag: headers.etag as string | undefined,
    body: keepUnchangedItems(data, old?.body as Listing),
  };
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
