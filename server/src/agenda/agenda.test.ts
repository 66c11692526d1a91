import { expect, test } from 'vitest';

import { items, ok } from '../../test/client';
import { startWorld } from '../../test/world';

const MEETING = {
  title: 'Bancada',
  startAt: '2027-05-04T10:00:00-03:00',
  endAt: '2027-05-04T11:00:00-03:00',
};

test('appointments may overlap, and must end after they start', async () => {
  const { member } = await startWorld();
  const [first] = await Promise.all(
    [1, 2].map(() =>
      ok(member.post('/appointments', { ...MEETING, notes: 'Pauta' }))
    )
  );
  const patch = (fields) => member.patch(`/appointments/${first.id}`, fields);
  expect(
    (await patch({ endAt: '2027-05-04T09:00:00-03:00' })).body.fields
  ).toHaveProperty('endAt');
  expect(await ok(patch({ place: 'Gabinete' }))).toEqual({
    ...first,
    place: 'Gabinete',
  });
  await ok(member.delete(`/appointments/${first.id}`));
  expect(await items(member, '/appointments')).toHaveLength(1);
});

test('nobody else, staff included, can read or change one', async () => {
  const { member, staff } = await startWorld();
  const { id } = await ok(member.post('/appointments', MEETING));
  expect(await items(staff, '/appointments')).toEqual([]);
  expect(
    (await staff.patch(`/appointments/${id}`, { title: 'Minha' })).status
  ).toBe(404);
  expect((await staff.delete(`/appointments/${id}`)).status).toBe(404);
});
