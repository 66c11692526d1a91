import fc from 'fast-check';
import { expect, test } from 'vitest';

import { applyUpdate } from './changes';

const EVENT = {
  venue: 'Plenário 2',
  description: 'Debate',
  capacity: 100,
  status: 'open',
  version: 1,
  registeredCount: 4,
  myRegistration: { id: 'r', status: 'confirmed' },
};

const update = (version, fields) => ({
  type: 'event_updated',
  version,
  createdAt: '2027-05-03T15:00:00.000Z',
  changes: Object.entries(fields).map(([field, to]) => ({ field, to })),
});

test('the next version is applied whole', () => {
  expect(applyUpdate(EVENT, update(2, { venue: 'Sala 1' }))).toEqual({
    complete: true,
    event: {
      ...EVENT,
      venue: 'Sala 1',
      version: 2,
      updatedAt: '2027-05-03T15:00:00.000Z',
    },
  });
});

test.each([
  ['a missed version', update(3, { venue: 'Sala 1' })],
  ['a description', update(2, { venue: 'Sala 1', description: null })],
])('%s shows what it can, and leaves the rest to be fetched', (_, notice) => {
  expect(applyUpdate(EVENT, notice)).toEqual({
    complete: false,
    event: { ...EVENT, venue: 'Sala 1' },
  });
});

test('a notice with no version may be of any age, so it changes nothing', () => {
  expect(applyUpdate(EVENT, update(undefined, { venue: 'Sala 1' }))).toEqual({
    complete: false,
    event: EVENT,
  });
});

test('a cancellation takes the registrations with it, and is final', () => {
  const { event } = applyUpdate(EVENT, { type: 'event_cancelled' });
  expect(event).toMatchObject({
    status: 'cancelled',
    registeredCount: 0,
    myRegistration: { status: 'cancelled' },
  });
  expect(applyUpdate(event, update(2, { status: 'open' })).event).toBe(event);

  const declined = { ...EVENT, myRegistration: { status: 'declined' } };
  expect(
    applyUpdate(declined, { type: 'event_cancelled' }).event.myRegistration
  ).toEqual({ status: 'declined' });
});

test('notices that came early or twice do not spoil a copy that then gets them all', () => {
  const edit = fc.record(
    { venue: fc.constantFrom('A', 'B'), capacity: fc.nat(3) },
    { requiredKeys: [] }
  );
  fc.assert(
    fc.property(
      fc.array(edit, { minLength: 1, maxLength: 5 }),
      fc.array(fc.nat()),
      (edits, arrivals) => {
        let copy = EVENT;
        for (const arrival of arrivals) {
          const index = arrival % edits.length;
          copy = applyUpdate(copy, update(index + 2, edits[index])).event;
        }
        edits.forEach((fields, index) => {
          copy = applyUpdate(copy, update(index + 2, fields)).event;
        });
        expect(copy).toMatchObject({
          ...Object.assign({}, EVENT, ...edits),
          version: edits.length + 1,
        });
      }
    ),
    { seed: 2027 }
  );
});
