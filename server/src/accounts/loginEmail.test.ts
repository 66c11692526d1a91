import { expect, test } from 'vitest';

import {
  linkIn,
  ok,
  PASSWORD,
  signInThroughPage,
  submitPage,
} from '../../test/client';
import { startWorld } from '../../test/world';

const change = (member, email, password = PASSWORD) =>
  member.post('/auth/email-change', { email, password });

test('a new address takes effect when it confirms, and the old one is told', async () => {
  const { member, mails, url } = await startWorld();
  expect(
    (await change(member, 'nova@example.org', 'errada')).body.fields
  ).toEqual({ password: 'Senha incorreta.' });
  await ok(change(member, 'nvoa@example.org'));
  await mails();
  await ok(change(member, 'nova@example.org'));
  const [mistyped, intended] = await mails();
  expect((await ok(member.get('/me'))).email).toBe(member.email);
  expect((await submitPage(linkIn(mistyped), {})).status).toBe(400);

  await submitPage(linkIn(intended), {});
  expect((await mails()).at(-1)).toContain(`To: ${member.email}`);
  expect(
    (await ok((await signInThroughPage(url, 'nova@example.org')).get('/me')))
      .emailConfirmed
  ).toBe(true);
  await expect(signInThroughPage(url, member.email)).rejects.toThrow();
});

test('asking for an address that has an account gets the same answer, and no link', async () => {
  const { member, staff, mails } = await startWorld();
  const taken = await ok(change(member, staff.email));
  expect(await mails()).toEqual([]);
  expect(await ok(change(member, 'livre@example.org'))).toEqual(taken);
});

test('a sixth mail in an hour is refused with a reason, and the earlier links live', async () => {
  const { member, mails } = await startWorld();
  for (let n = 0; n < 5; n++) {
    await ok(change(member, 'nova@example.org'));
    await ok(member.post('/auth/password-reset'));
  }
  for (const sixth of [
    change(member, 'nova@example.org'),
    member.post('/auth/password-reset'),
    member.post('/auth/email-confirmation'),
  ]) {
    expect(await sixth).toMatchObject({
      status: 429,
      body: { message: expect.stringContaining('aguarde') },
    });
  }
  const sent = await mails();
  expect(sent).toHaveLength(10);
  const link = linkIn(sent.find((mail) => mail.includes('To: nova@')));
  for (let tap = 0; tap < 2; tap++) {
    expect((await submitPage(link, {})).data).toContain('E-mail confirmado');
  }
});
