import { expect, test } from 'vitest';

import { addStay, items, ok, reserve } from '../../test/client';
import { startWorld } from '../../test/world';

test('a new address is told to those who hold a room, and a mended one to nobody', async () => {
  const { staff, member, people, inbox } = await startWorld();
  const { stay, room } = await addStay(staff, { totalRooms: 2 });
  const [left] = await people(1);
  await ok(reserve(member, room, '2027-05-10', '2027-05-12'));
  const { id } = await ok(reserve(left, room, '2027-05-10', '2027-05-12'));
  await ok(left.post(`/reservations/${id}/cancel`));
  for (const city of ['BRASILIA', 'Taguatinga']) {
    await ok(staff.patch(`/staff/stays/${stay.id}`, { city }));
  }
  expect(await inbox(member)).toMatchObject([
    {
      title: 'Novo endereço: Hotel Planalto',
      body: expect.stringContaining('→ SHN Quadra 3, Taguatinga'),
      pinned: true,
    },
  ]);
  expect(await inbox(left)).toEqual([]);
});

test('members are offered only hotels with rooms, whose names are in order', async () => {
  const { staff, member } = await startWorld();
  await addStay(staff, { totalRooms: 0 });
  await addStay(staff, { active: false });
  const { stay } = await addStay(staff, { label: 'Suíte' });
  await ok(
    staff.post(`/staff/stays/${stay.id}/room-types`, {
      label: 'Ático',
      maxGuests: 2,
      totalRooms: 1,
    })
  );
  expect(await items(member, '/stays')).toMatchObject([
    { roomTypes: [{ label: 'Ático' }, { label: 'Suíte' }] },
  ]);
  expect(await items(staff, '/staff/stays')).toHaveLength(3);
});

test('a pickup in the past is refused', async () => {
  const { staff, member } = await startWorld();
  const { room } = await addStay(staff);
  const services = [
    {
      type: 'transport',
      pickupPlace: 'Aeroporto',
      pickupAt: '2027-05-03T11:00:00-03:00',
    },
  ];
  expect(
    await reserve(member, room, '2027-05-03', '2027-05-04', { services })
  ).toMatchObject({
    status: 400,
    body: {
      fields: { 'services.0.pickupAt': 'Este horário de embarque já passou.' },
    },
  });
});
