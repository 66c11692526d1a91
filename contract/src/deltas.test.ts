import { expect, test } from 'vitest';

import { applyDelta } from './deltas';

const base = ['a', 'b', 'c', 'd'].map((id) => ({
  id,
  count: 0,
  own: id === 'b' ? { status: 'pending' } : null,
}));
const apply = (...parts) => applyDelta(base, { parts, nextCursor: 'next' });

test('runs and whole items make the new page, in their order', () => {
  const added = { id: 'e', count: 9, own: null };
  expect(apply([2, 2], added, [0, 1, { count: 3 }])).toEqual({
    items: [base[2], base[3], added, { id: 'a', count: 3, own: null }],
    nextCursor: 'next',
  });
  expect(base[0].count).toBe(0);
  expect(apply().items).toEqual([]);
});

test('an item keeps its identity unless a field really changes', () => {
  const kept = ({ items }) => items.map((item) => base.includes(item));
  expect(kept(apply([0, 4]))).toEqual([true, true, true, true]);
  expect(kept(apply([0, 3, { own: null }]))).toEqual([true, false, true]);
  expect(kept(apply([1, 1, { own: { status: 'pending' } }]))).toEqual([true]);
});

test('a run past the end of the base gives no page', () => {
  expect(apply([3, 2])).toBeNull();
});
