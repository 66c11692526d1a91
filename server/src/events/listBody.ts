// A whole page for one reader: stretches of shared JSON, with the reader's own
// registrations between them. Each stretch is compressed once for everyone.
import { LRUCache } from 'lru-cache';

import {
  precompress,
  type Precompressed,
  spliceGzip,
} from '../platform/http/splicedGzip';

import type { Fragment } from './fragments';
import type { SharedPage } from './listing';
import type { MyRegistrations } from './store';

/** Consecutive events, of which the reader is registered for none but the last. */
type Stretch = Fragment[];

/** Longer stretches compress better, but a write outdates more text. */
const MAX_STRETCH = 20;
const CACHE_BYTES = 4 * 1024 * 1024;
const STRETCH_OVERHEAD_BYTES = 400;
const NOT_REGISTERED = Buffer.from('null},');

const compressed = new LRUCache<string, Precompressed>({
  maxSize: CACHE_BYTES,
  sizeCalculation: ({ blocks }) => blocks.length + STRETCH_OVERHEAD_BYTES,
});

function piecesOf(
  { fragments, nextCursor }: SharedPage,
  mine: MyRegistrations
): (Stretch | string)[] {
  const pieces: (Stretch | string)[] = ['{"items":['];
  let start = 0;
  fragments.forEach(({ stamp }, index) => {
    const end = index + 1;
    const own = mine.get(stamp.id) ?? null;
    const isLast = end === fragments.length;
    if (own || isLast || end % MAX_STRETCH === 0) {
      pieces.push(
        fragments.slice(start, end),
        `${JSON.stringify(own)}}${isLast ? '' : ','}`
      );
      start = end;
    }
  });
  pieces.push(`],"nextCursor":${JSON.stringify(nextCursor)}}`);
  return pieces;
}

function join(pieces: (Stretch | string)[]): Buffer {
  const parts: Buffer[] = [];
  for (const piece of pieces) {
    if (typeof piece === 'string') {
      parts.push(Buffer.from(piece));
    } else {
      piece.forEach(({ json }) => parts.push(json, NOT_REGISTERED));
      parts.pop();
    }
  }
  return Buffer.concat(parts);
}

function compressOnce(stretch: Stretch): Precompressed {
  const key = stretch.map(({ serial }) => serial).join();
  let known = compressed.get(key);
  if (!known) {
    known = precompress(join([stretch]));
    compressed.set(key, known);
  }
  return known;
}

export const plainPage = (page: SharedPage, mine: MyRegistrations): Buffer =>
  join(piecesOf(page, mine));

export const gzippedPage = (page: SharedPage, mine: MyRegistrations): Buffer =>
  spliceGzip(
    piecesOf(page, mine).map((piece) =>
      typeof piece === 'string' ? piece : compressOnce(piece)
    )
  );
