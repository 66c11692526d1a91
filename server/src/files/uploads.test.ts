import { once } from 'node:events';
import { request } from 'node:http';

import { expect, test } from 'vitest';

import { ok } from '../../test/client';
import { upload } from '../../test/photos';
import { startWorld } from '../../test/world';

const HEAD =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

/** Announces 5 MB, and stops after `sent`. */
async function stalledUpload({ url }, { token }, sent) {
  const sending = request(`${url}/files`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': 5_000_000,
      expect: '100-continue',
    },
  }).on('error', () => undefined);
  await once(sending, 'continue');
  sending.write(sent);
  return sending;
}

test.each([
  ['before its first byte', ''],
  ['in the middle', `${HEAD}some bytes`],
])(
  'an upload that stalls %s holds up only its own account, until it is dropped',
  async (_when, sent) => {
    const world = await startWorld();
    const stalled = [];
    for (let count = 0; count < 12; count++) {
      stalled.push(await stalledUpload(world, world.member, sent));
    }
    const order = [];
    const waiting = ok(upload(world.member)).then(() => order.push('own'));
    for (const round of [1, 2]) {
      await ok(upload(world.staff));
      order.push(round);
    }
    stalled.forEach((sending) => sending.destroy());
    await waiting;
    expect(order).toEqual([1, 2, 'own']);
  }
);
