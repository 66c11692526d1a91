import { myProfile } from './account';
import { myAppointments } from './agenda';
import { eventLists, oneEvent } from './events';
import { myReservations, staysFor } from './lodging';
import { newsFeed } from './news';
import { inbox, myPrefs } from './notices';

test('kept sources have the paths that devices already store them under', () => {
  const kept = [
    myProfile,
    myPrefs,
    inbox,
    ...Object.values(eventLists),
    myReservations,
    myAppointments,
    newsFeed,
  ].filter((source) => source.kept);
  expect(kept.map(({ path }) => path)).toEqual([
    '/me',
    '/me/notification-prefs',
    '/notifications',
    '/events?filter=all&limit=200',
    '/events?filter=open&limit=200',
    '/events?filter=mine&limit=200',
    '/reservations?limit=200',
    '/appointments?limit=200',
    '/news',
  ]);
});

test('an id stays inside its path segment, and an unset query is left out', () => {
  expect(oneEvent('../me?$&').path).toBe('/events/..%2Fme%3F%24%26');
  expect(staysFor().path).toBe('/stays?limit=200');
  expect(staysFor({ checkIn: '2027-05-10', checkOut: '2027-05-12' }).path).toBe(
    '/stays?limit=200&from=2027-05-10&to=2027-05-12'
  );
});
