import { oneEvent } from './events';
import { staysFor } from './lodging';

test('an id stays inside its path segment, and an unset query is left out', () => {
  expect(oneEvent('../me?$&').path).toBe('/events/..%2Fme%3F%24%26');
  expect(staysFor().path).toBe('/stays?limit=200');
  expect(staysFor({ checkIn: '2027-05-10', checkOut: '2027-05-12' }).path).toBe(
    '/stays?limit=200&from=2027-05-10&to=2027-05-12'
  );
});
