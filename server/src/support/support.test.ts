import { expect, test } from 'vitest';

import { items, ok, setPrefs } from '../../test/client';
import { startWorld } from '../../test/world';

const TICKET = { subject: 'Assunto sigiloso', message: 'Texto sigiloso' };

test('a reply is always told, once, and quotes nothing', async () => {
  const { member, staff, inbox } = await startWorld();
  await setPrefs(member, {
    newEvents: false,
    eventUpdates: false,
    reservations: false,
    news: false,
  });
  const { id } = await ok(member.post('/tickets', TICKET));
  expect(await items(staff, '/staff/tickets?status=open')).toMatchObject([
    { id, member: { name: 'Joana Ribeiro' } },
  ]);
  const reply = () =>
    staff.post(`/staff/tickets/${id}/reply`, { reply: 'Retorno sigiloso' });
  expect([(await reply()).status, (await reply()).status]).toEqual([200, 409]);
  expect(await items(member, '/tickets')).toMatchObject([
    { status: 'answered', reply: 'Retorno sigiloso' },
  ]);
  expect(await inbox()).toMatchObject([
    { type: 'ticket_replied', ticketId: id },
  ]);
  expect(JSON.stringify(await inbox())).not.toContain('sigiloso');
  expect((await ok(staff.post(`/staff/tickets/${id}/close`))).status).toBe(
    'closed'
  );
});

test('a member cannot read another’s ticket', async () => {
  const { member, people } = await startWorld();
  const [other] = await people(1);
  const { id } = await ok(member.post('/tickets', TICKET));
  expect([
    await items(other, '/tickets'),
    (await other.get(`/tickets/${id}`)).status,
  ]).toEqual([[], 404]);
});

test('closing is told once, and a reply that comes too late is refused, not dropped', async () => {
  const { member, staff, inbox } = await startWorld();
  const { id } = await ok(member.post('/tickets', TICKET));
  const close = (body?) => staff.post(`/staff/tickets/${id}/close`, body);
  await ok(close());
  await ok(close());
  expect((await close({ reply: 'Tarde' })).status).toBe(409);
  expect(await inbox()).toMatchObject([
    { title: 'Chamado encerrado', ticketId: id },
  ]);
});
