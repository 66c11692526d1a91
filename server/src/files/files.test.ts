import sharp from 'sharp';
import { expect, test } from 'vitest';

import { DAY, ok, PROFILE } from '../../test/client';
import { download, photo, upload } from '../../test/photos';
import { startWorld } from '../../test/world';

test('a photo is stored upright, without metadata, and encrypted', async () => {
  const world = await startWorld();
  const sideways = await photo(60, 40)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Ana' } })
    .jpeg()
    .toBuffer();
  const { id } = await ok(upload(world.member, sideways));
  const stored = await sharp(
    (await download(world, world.member, id)).bytes
  ).metadata();
  expect([stored.width, stored.height, stored.exif]).toEqual([
    40,
    60,
    undefined,
  ]);
  await expect(
    sharp((await world.rows('files'))[0].jpeg).metadata()
  ).rejects.toThrow();
});

test('a file is judged by its bytes and its size', async () => {
  const { member, rows } = await startWorld();
  const png = await photo().png().toBuffer();
  const refusals = [
    [await photo().webp().toBuffer(), 415, 'JPEG ou PNG'],
    [png.subarray(0, 40), 400, 'danificado'],
    [Buffer.concat([png], 5 * 1024 * 1024 + 1), 413, '5 MB'],
    [
      await photo(9000, 9000).png({ compressionLevel: 3 }).toBuffer(),
      413,
      'megapixels',
    ],
  ];
  for (const [bytes, status, cause] of refusals) {
    expect(await upload(member, bytes)).toMatchObject({
      status,
      body: { message: expect.stringContaining(cause) },
    });
  }
  expect(await rows('files')).toEqual([]);
  expect(
    (await upload(member, Buffer.concat([png], 5 * 1024 * 1024))).status
  ).toBe(201);
});

test('nobody else can read or take a member’s photo', async () => {
  const world = await startWorld();
  const [other] = await world.people(1);
  const { id } = await ok(upload(world.member));
  await ok(world.member.put('/me', { ...PROFILE, photoFileId: id }));
  for (const person of [other, world.staff]) {
    expect((await download(world, person, id)).status).toBe(404);
    expect(
      (await person.put('/me', { ...PROFILE, photoFileId: id })).status
    ).toBe(400);
  }
});

test('replaced and abandoned photos are removed', async () => {
  const world = await startWorld();
  const [first, second] = await Promise.all(
    [1, 2, 3].map(() => ok(upload(world.member)))
  );
  await ok(world.member.put('/me', { ...PROFILE, photoFileId: first.id }));
  await ok(world.member.put('/me', { ...PROFILE, photoFileId: second.id }));
  await ok(world.member.put('/me', PROFILE));
  world.advance(2 * DAY);
  await world.runDue();
  expect((await world.rows('files')).map(({ id }) => id)).toEqual([second.id]);
});
