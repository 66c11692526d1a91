import { KEPT } from './kept';

test('kept sources have the paths that devices already store them under', () => {
  expect(KEPT.map(({ path }) => path).sort()).toEqual([
    '/appointments?limit=200',
    '/events?filter=all&limit=200',
    '/events?filter=mine&limit=200',
    '/events?filter=open&limit=200',
    '/me',
    '/me/notification-prefs',
    '/news',
    '/notifications',
    '/reservations?limit=200',
    '/tickets',
  ]);
});
