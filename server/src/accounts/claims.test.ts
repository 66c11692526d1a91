// Joana signed up with a mistyped address, before sign-up proved it.
import { expect, test } from 'vitest';

import {
  items,
  linkIn,
  ok,
  openPage,
  PASSWORD,
  PROFILE,
  signInRequest,
  signInThroughPage,
  signUpCodeIn,
  submitPage,
  UNCONFIRMED,
} from '../../test/client';
import { startWorld } from '../../test/world';

import { inviteStaff, revokeStaff } from './staff';

const EMAIL = 'dona@example.org';
const OWNERS_PASSWORD = 'outra senha comprida';
const PHONE = '68 9 9912-3456';

async function mistypedWorld(person = { ...UNCONFIRMED, email: EMAIL }) {
  const world = await startWorld();
  const [joana] = await world.people(1, person);
  await ok(joana.post('/tickets', { subject: 'Sigiloso', message: 'Só meu.' }));
  return Object.assign(world, { joana });
}

const invite = (world) => world.write((work) => inviteStaff(work, EMAIL));
const owner = (world) =>
  signInThroughPage(world.url, EMAIL, 'sign-in', OWNERS_PASSWORD);

async function byLink(link) {
  const { submit } = await openPage(link);
  return (fields) => submit({ password: OWNERS_PASSWORD, ...fields });
}

// Each proves the address, and gives the function that submits the last form.
const PROOFS = {
  async 'a reset'(world) {
    await ok(world.stranger.post('/auth/password-reset', { email: EMAIL }));
    return byLink(
      linkIn((await world.mails()).find((mail) => mail.includes('nova senha')))
    );
  },
  'an invitation': async (world) => byLink(await invite(world)),
  async 'signing up'(world) {
    const { submit } = await openPage(
      signInRequest(world.url, 'sign-up').address
    );
    const code = signUpCodeIn(
      (await submit({ email: EMAIL, password: OWNERS_PASSWORD })).data
    );
    await submit({ code });
    return (fields) => submit({ code, ...fields });
  },
};
const eachProof = test.each(Object.keys(PROOFS));

eachProof(
  'by %s alone, the owner of the address starts empty, and Joana keeps her account',
  async (how) => {
    const world = await mistypedWorld();
    await (
      await PROOFS[how](world)
    )({});
    const dona = await owner(world);
    expect(await ok(dona.get('/me'))).toMatchObject({
      name: '',
      emailProblem: null,
    });
    await ok(dona.put('/me', PROFILE));
    expect(await items(dona, '/tickets')).toEqual([]);

    for (const joana of [
      world.joana,
      await signInThroughPage(world.url, EMAIL),
    ]) {
      expect(await ok(joana.get('/me'))).toMatchObject({
        emailProblem: 'taken',
        isStaff: false,
      });
      expect(await items(joana, '/tickets')).toHaveLength(1);
    }
    expect((await world.joana.post('/auth/password-reset')).status).toBe(409);
    const email = 'joana@example.org';
    await ok(
      world.joana.post('/auth/email-change', { email, password: PASSWORD })
    );
    await submitPage(
      linkIn((await world.mails()).find((mail) => mail.includes(email))),
      {}
    );
    expect(await ok(world.joana.get('/me'))).toMatchObject({
      email,
      emailProblem: null,
    });
    expect(
      (await world.mails()).filter((mail) => mail.includes(email))
    ).toHaveLength(1);
  }
);

eachProof(
  'by %s and the phone number, the account is recovered',
  async (how) => {
    const world = await mistypedWorld();
    const submit = await PROOFS[how](world);
    expect((await submit({ intent: 'recover', phone: '' })).data).toContain(
      'Preencha'
    );
    expect((await submit({ phone: '(68) 99912-0000' })).data).toContain(
      'não é o telefone'
    );
    await submit({ intent: 'recover', phone: PHONE });
    expect(await items(await owner(world), '/tickets')).toHaveLength(1);
    expect((await world.joana.get('/me')).status).toBe(401);
  }
);

test('the phone number takes five guesses a day', async () => {
  const submit = await PROOFS['a reset'](await mistypedWorld());
  for (let guess = 0; guess < 5; guess++) {
    expect((await submit({ phone: `6899912000${guess}` })).status).toBe(400);
  }
  expect((await submit({ phone: PHONE })).status).toBe(429);
  expect((await submit({ intent: 'fresh' })).status).toBe(200);
});

test.each([
  ['/auth/email-confirmation', undefined],
  ['/auth/email-change', {}],
])(
  'an owner who first confirms the link of %s gets no further',
  async (path, person) => {
    const world = await mistypedWorld(person);
    await ok(world.joana.post(path, { email: EMAIL, password: PASSWORD }));
    await submitPage(linkIn((await world.mails())[0]), {});
    const submit = await PROOFS['a reset'](world);
    expect((await submit({})).status).toBe(400);
    await submit({ intent: 'fresh' });
    expect((await ok((await owner(world)).get('/me'))).name).toBe('');
  }
);

eachProof('someone invited becomes staff by %s', async (how) => {
  const world = await startWorld();
  await invite(world);
  await (
    await PROOFS[how](world)
  )({});
  const chief = await owner(world);
  await ok(chief.put('/me', PROFILE));
  expect((await chief.get('/staff/events')).status).toBe(200);
  await world.write((work) => revokeStaff(work, EMAIL));
  expect((await chief.get('/staff/events')).status).toBe(403);
});

test('a revoked invitation makes nobody staff', async () => {
  const world = await startWorld();
  await invite(world);
  await world.write((work) => revokeStaff(work, EMAIL));
  await PROOFS['signing up'](world);
  expect((await ok((await owner(world)).get('/me'))).isStaff).toBe(false);
});
