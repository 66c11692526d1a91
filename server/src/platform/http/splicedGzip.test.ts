import { gunzipSync } from 'node:zlib';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { precompress, spliceGzip } from './splicedGzip';

test('any mix of compressed and literal pieces is one valid gzip body', () => {
  const piece = fc.record({
    text: fc.string({ unit: 'grapheme' }),
    repeats: fc.constantFrom(1, 1, 40, 5000),
  });
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const texts = pieces.map(({ text, repeats }) => text.repeat(repeats));
      const body = spliceGzip(
        texts.map((text, index) =>
          pieces[index].repeats > 1 ? precompress(Buffer.from(text)) : text
        )
      );
      // zlib checks the trailer's CRC and length.
      expect(gunzipSync(body).toString()).toBe(texts.join(''));
    }),
    { seed: 2027, numRuns: 100 }
  );
});
