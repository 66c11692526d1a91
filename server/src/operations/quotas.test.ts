import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { addStay, DAY, ok, reserve } from '../../test/client';
import { upload } from '../../test/photos';
import { startWorld } from '../../test/world';

test.each([
  {
    table: 'tickets',
    limit: 50,
    add: (member) =>
      member.post('/tickets', {
        subject: 'Ajuda',
        message: 'Preciso de ajuda.',
      }),
    makeRoom: ({ staff }, id) => ok(staff.post(`/staff/tickets/${id}/close`)),
  },
  {
    table: 'appointments',
    limit: 5000,
    add: (member) =>
      member.post('/appointments', {
        title: 'Almoço',
        startAt: '2027-08-10T12:00:00-03:00',
        endAt: '2027-08-10T13:00:00-03:00',
      }),
    makeRoom: ({ member }, id) => ok(member.delete(`/appointments/${id}`)),
  },
  {
    table: 'reservations',
    limit: 100,
    add: (member, room) => reserve(member, room, '2027-08-10', '2027-08-11'),
    makeRoom: ({ member }, id) => ok(member.post(`/reservations/${id}/cancel`)),
  },
  {
    table: 'files',
    limit: 100,
    add: (member) => upload(member),
    makeRoom(world) {
      world.advance(2 * DAY);
      return world.runDue();
    },
  },
])(
  'an account holds at most $limit $table',
  async ({ table, limit, add, makeRoom }) => {
    const world = await startWorld();
    const { member, staff } = world;
    const { room } = await addStay(staff, { totalRooms: 200 });
    await ok(add(member, room));
    const [row] = await world.rows(table);
    const copies = Array.from({ length: limit - 2 }, () => ({
      ...row,
      id: randomUUID(),
    }));
    await world.write(({ db }) =>
      db.insertInto(table).values(copies).execute()
    );

    const answers = await Promise.all([add(member, room), add(member, room)]);
    expect(answers.sort((a, b) => a.status - b.status)).toMatchObject([
      { status: 201 },
      {
        status: 409,
        body: {
          message: expect.stringContaining(
            `limite de ${limit.toLocaleString('pt-BR')} `
          ),
        },
      },
    ]);
    await ok(add(staff, room));
    await makeRoom(world, row.id);
    await ok(add(member, room));
  }
);
