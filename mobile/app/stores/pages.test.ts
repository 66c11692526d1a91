import { resolve } from 'node:path';

import * as http from '@app/services/http';

import { nineOClockIn, openStage } from '../../../e2e/stage';
import { ok, register } from '../../../server/test/client';

import { fetchPages, itemsOf } from './pages';

const onDay = (days) => ({
  startAt: new Date(nineOClockIn(days)).toISOString(),
  endAt: new Date(nineOClockIn(days + 1)).toISOString(),
});

let stage;
let member;
let events;
let pages;
const requests = jest.spyOn(http, 'request');

/** Fetches both pages, and resolves to the statuses that answered. */
async function poll() {
  requests.mockClear();
  pages = await fetchPages({ path: '/events?limit=2' }, pages, 2);
  const { items } = await ok(member.get('/events'));
  expect(itemsOf(pages)).toEqual(items);
  const answers = await Promise.all(
    requests.mock.results.map(({ value }) => value)
  );
  return answers.map(({ status }) => status);
}

beforeEach(async () => {
  stage = await openStage(resolve(__dirname, '../../..'));
  globalThis.device = { apiUrl: () => stage.url };
  member = await stage.person();
  http.setCredentials({ token: member.token });
  events = await Promise.all(
    [10, 12, 14, 16].map((days) => stage.publish(onDay(days)))
  );
  pages = [];
  expect(await poll()).toEqual([200, 200]);
});

afterEach(() => stage.close());

test('a poll takes a delta, and replaces only the item that changed', async () => {
  const before = itemsOf(pages);
  await ok(register(await stage.person(), events[1]));
  expect(await poll()).toEqual([226, 304]);
  expect(itemsOf(pages).map((item) => before.includes(item))).toEqual([
    true,
    false,
    true,
    true,
  ]);
  const settled = pages;
  expect(await poll()).toEqual([304, 304]);
  expect(pages).toBe(settled);
});

test('a later page whose cursor moved is not fetched whole again', async () => {
  await stage.edit(events[1], onDay(11));
  expect(await poll()).toEqual([226, 304]);
  await stage.edit(events[3], onDay(9));
  expect(await poll()).toEqual([226, 226]);
});

test('an item that a push patched gives way to the server’s', async () => {
  await stage.edit(events[0], { venue: 'Sala A', description: 'Nova pauta.' });
  pages[0].body.items[0] = { ...events[0], venue: 'Sala A', version: 2 };
  expect(await poll()).toEqual([226, 304]);
});

test('a page that does not fit its delta is fetched whole', async () => {
  pages[0].body.items.pop();
  await ok(register(member, events[0]));
  expect(await poll()).toEqual([226, 200, 226]);
});
