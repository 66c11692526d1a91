import fc from 'fast-check';

import { keepPlaces } from './keepPlaces';

test('whichever rows the server drops, every row stays where it was', () => {
  const rows = Array.from({ length: 12 }, (_, id) => ({ id: String(id) }));
  fc.assert(
    fc.property(fc.subarray(rows), (left) => {
      expect(keepPlaces(rows, left, () => true)).toEqual(
        rows.map((row) => (left.includes(row) ? row : { ...row, gone: true }))
      );
      expect(keepPlaces(rows, left, () => false)).toEqual(left);
    }),
    { seed: 2027 }
  );
});
