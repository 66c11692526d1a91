import fc from 'fast-check';

import { eventListWith, reservationWith } from './events';
import { inboxWith } from './inbox';

const day = (number) => `2027-05-${10 + number}T12:00:00.000Z`;
const NOW = day(2);
const EVENT_COUNT = 4;

const edits = fc.array(
  fc.record({
    index: fc.nat(EVENT_COUNT - 1),
    fields: fc.oneof(
      fc.record({ status: fc.constantFrom('open', 'closed') }),
      fc.record({ venue: fc.constantFrom('A', 'B', 'C') }),
      fc.nat(6).map((start) => ({ startAt: day(start), endAt: day(start + 1) }))
    ),
  }),
  { maxLength: 8 }
);

/** Every state that the events go through, and the notice of each step. */
function history(steps) {
  const states = [
    Array.from({ length: EVENT_COUNT }, (_, index) => ({
      id: `event-${index}`,
      status: index % 2 ? 'open' : 'closed',
      venue: 'A',
      startAt: day(index * 2),
      endAt: day(index * 2 + 1),
      version: 1,
      updatedAt: NOW,
    })),
  ];
  const logged = steps.flatMap(({ index, fields }, step) => {
    const before = states.at(-1)[index];
    const version = before.version + 1;
    states.push(states.at(-1).with(index, { ...before, ...fields, version }));
    const notice = {
      id: String(step + 1),
      type: 'event_updated',
      eventId: before.id,
      version,
      createdAt: NOW,
      changes: Object.entries(fields).map(([field, to]) => ({ field, to })),
    };
    return [
      { kind: 'copy', event: before },
      { kind: 'notice', notice },
    ];
  });
  return { states, logged };
}

function asServed(events, filter) {
  const listed = events
    .filter(
      ({ status, startAt }) =>
        filter === 'all' || (status === 'open' && startAt > NOW)
    )
    .sort(
      (a, b) => a.startAt.localeCompare(b.startAt) || (a.id < b.id ? -1 : 1)
    );
  return {
    nextCursor: null,
    items: [
      ...listed.filter(({ endAt }) => endAt > NOW),
      ...listed.filter(({ endAt }) => endAt <= NOW).reverse(),
    ],
  };
}

test('a list served at any moment, with the changes in any order, is the list that the server would serve now', () => {
  fc.assert(
    fc.property(
      edits,
      fc.nat(),
      fc.constantFrom('all', 'open'),
      fc.infiniteStream(fc.nat()),
      (steps, moment, filter, random) => {
        const { states, logged } = history(steps);
        const page = asServed(states[moment % states.length], filter);
        const untouched = JSON.stringify(page);
        const shuffled = logged
          .map((change) => [random.next().value, change])
          .sort(([a], [b]) => a - b)
          .map(([, change]) => change);
        expect(eventListWith(page, filter, shuffled, NOW)).toEqual(
          asServed(states.at(-1), filter)
        );
        expect(JSON.stringify(page)).toBe(untouched);
      }
    ),
    { seed: 2027, numRuns: 500 }
  );
});

test('an event that belongs on a page not yet loaded waits for that page', () => {
  const [, early, middle, late] = history([]).states[0];
  const page = { items: [middle], nextCursor: 'more' };
  const fetched = [early, late].map((event) => ({ kind: 'fetched', event }));
  expect(eventListWith(page, 'all', fetched, NOW).items).toEqual([
    early,
    middle,
  ]);
});

test('only a fresh answer puts an event among mine', () => {
  const event = {
    ...history([]).states[0][3],
    myRegistration: { status: 'confirmed' },
  };
  const mineAfter = (kind) =>
    eventListWith(
      { items: [], nextCursor: null },
      'mine',
      [{ kind, event }],
      NOW
    );
  expect([mineAfter('copy').items, mineAfter('fetched').items]).toEqual([
    [],
    [event],
  ]);
});

test('a reservation that is over gets no warning', () => {
  const notice = { id: '1', type: 'event_cancelled', eventId: 'e' };
  const warningOf = (status) =>
    reservationWith({ status, eventId: 'e', eventWarning: null }, [
      { kind: 'notice', notice },
    ]).eventWarning;
  expect(['pending', 'declined'].map(warningOf)).toEqual(['cancelled', null]);
});

test('an inbox served at any moment, with what was pushed and read, is the inbox that the server would serve now', () => {
  const steps = fc.array(
    fc.record({ reads: fc.boolean(), eventId: fc.constantFrom('a', 'b', 'c') }),
    { maxLength: 12 }
  );
  const pageOf = (items) => ({
    items,
    nextCursor: null,
    unreadCount: items.filter(({ readAt }) => !readAt).length,
  });
  fc.assert(
    fc.property(steps, fc.nat(), (actions, moment) => {
      const states = [[]];
      const logged = actions.flatMap(({ reads, eventId }, step) => {
        const now = states.at(-1);
        const unread = now.find(
          (one) => one.eventId === eventId && !one.readAt
        );
        if (reads) {
          states.push(
            now.map((one) => (one === unread ? { ...one, readAt: NOW } : one))
          );
          return unread ? { kind: 'read', ids: [unread.id], at: NOW } : [];
        }
        const notice = {
          id: String(step + 1),
          type: 'event_updated',
          eventId,
          replaces: unread && [...(unread.replaces ?? []), unread.id],
        };
        states.push([notice, ...now.filter((one) => one !== unread)]);
        return { kind: 'notice', notice };
      });
      expect(inboxWith(pageOf(states[moment % states.length]), logged)).toEqual(
        pageOf(states.at(-1))
      );
    }),
    { seed: 2027, numRuns: 500 }
  );
});

test('an update that replaces one on a later page does not raise the unread count', () => {
  const page = { items: [{ id: '60' }], nextCursor: '60', unreadCount: 60 };
  const pushed = [
    { id: '61', replaces: ['3'] },
    { id: '62', replaces: ['3', '61'] },
  ].map((notice) => ({ kind: 'notice', notice }));
  expect(inboxWith(page, pushed)).toMatchObject({
    items: [{ id: '62' }, { id: '60' }],
    unreadCount: 60,
  });
});
