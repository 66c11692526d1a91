import { deflateRawSync } from 'node:zlib';

import { expect, test, vi } from 'vitest';

import { ok, register, signInRequest } from '../../../test/client';
import { photo, upload } from '../../../test/photos';
import { getRaw } from '../../../test/wire';
import { startWorld } from '../../../test/world';

vi.mock('node:zlib', { spy: true });

const GZIP = { 'accept-encoding': 'gzip, deflate, br' };
const description = 'Debate sobre o pacto federativo. '.repeat(100).trim();

test('long JSON is compressed for those who accept it, and its ETag still works', async () => {
  const { url, member, publish } = await startWorld();
  const { id } = await publish({ description });
  for (const path of [`/events/${id}`, '/events']) {
    const get = (headers?) => getRaw(url + path, member, headers);
    const [plain, zipped] = [await get(), await get(GZIP)];
    expect([plain.zipped, zipped.zipped]).toEqual([false, true]);
    expect(zipped.text).toBe(plain.text);
    expect(zipped.size).toBeLessThan(plain.size / 4);
    for (const refusal of ['gzip;q=0', 'br', 'identity']) {
      expect((await get({ 'accept-encoding': refusal })).zipped).toBe(false);
    }
    const same = await get({ ...GZIP, 'if-none-match': zipped.headers.etag });
    expect([same.status, same.size]).toEqual([304, 0]);
    for (const { headers } of [plain, zipped, same]) {
      expect(headers.vary).toBe('accept-encoding');
    }
  }
});

test('short JSON, photos and pages with a CSRF token are sent as they are', async () => {
  const { url, member } = await startWorld();
  const get = (address) => getRaw(address, member, GZIP);
  expect((await get(`${url}/events`)).zipped).toBe(false);
  const page = await get(signInRequest(url).address);
  expect(page.text).toContain('name="_csrf"');
  const { id } = await ok(
    upload(member, await photo(900, 900).jpeg().toBuffer())
  );
  const jpeg = await get(`${url}/files/${id}`);
  for (const { status, size, zipped } of [page, jpeg]) {
    expect([status, size > 1024, zipped]).toEqual([200, true, false]);
  }
});

test('readers share a compressed list, and a write recompresses only its stretch', async () => {
  const { url, member, people, publish } = await startWorld();
  await Promise.all(Array.from({ length: 50 }, () => publish({ description })));
  const [first] = (await ok(member.get('/events'))).items;
  const [one, another] = await people(2);
  const compressionsFor = async (reader) => {
    deflateRawSync.mockClear();
    const { zipped, text } = await getRaw(`${url}/events`, reader, GZIP);
    expect(zipped).toBe(true);
    expect(text).toBe((await getRaw(`${url}/events`, reader)).text);
    return deflateRawSync.mock.calls.length;
  };
  expect(await compressionsFor(one)).toBe(0);
  await ok(register(one, first));
  await ok(register(another, first));
  expect(await compressionsFor(member)).toBe(1);
  // Cut in two at the reader's own registration.
  expect(await compressionsFor(one)).toBe(2);
  expect(await compressionsFor(another)).toBe(0);
});
