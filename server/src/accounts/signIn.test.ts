import { hash } from '@node-rs/argon2';
import { expect, test } from 'vitest';

import {
  clientOf,
  codeIn,
  DAY,
  HOUR,
  linkIn,
  MINUTE,
  ok,
  openPage,
  PASSWORD,
  PROFILE,
  signInRequest,
  signInThroughPage,
  submitPage,
} from '../../test/client';
import { startWorld } from '../../test/world';

import { countAttempt } from './attempts';

const NEW_PASSWORD = 'outra senha comprida';
const tryPassword = (world, email, password) =>
  submitPage(signInRequest(world.url).address, { email, password });

test('a new account is refused everything until its profile has consent', async () => {
  const world = await startWorld();
  const ana = await signInThroughPage(
    world.url,
    ' Ana@AL.ac.leg.br ',
    'sign-up'
  );
  expect(await ok(ana.get('/me'))).toMatchObject({
    email: 'ana@al.ac.leg.br',
    consentAt: null,
  });
  expect((await ana.get('/events')).status).toBe(403);

  const refused = await ana.put('/me', { ...PROFILE, consent: undefined });
  expect(refused.body.fields.consent).toContain('autorize');
  expect(await ok(ana.put('/me', { ...PROFILE, isStaff: true }))).toMatchObject(
    {
      phone: '+5568999123456',
      isStaff: false,
      consentAt: new Date(world.now()).toISOString(),
      consentVersion: expect.stringMatching(/^\d{4}-/),
    }
  );
  expect((await ana.get('/events')).status).toBe(200);
});

test('passwords are argon2id and tokens are stored only as hashes', async () => {
  const world = await startWorld();
  const ana = await signInThroughPage(world.url, 'ana@example.org', 'sign-up');
  expect((await world.rows('users')).at(-1).passwordHash).toMatch(
    /^\$argon2id\$/
  );
  expect(JSON.stringify(await world.rows('sessions'))).not.toContain(ana.token);
});

test('a form with a mistake names it, keeps the address as text and makes no account', async () => {
  const world = await startWorld();
  const { address } = signInRequest(world.url, 'sign-up');
  const page = await submitPage(address, {
    email: '"><script>@gmail,com',
    password: 'curta',
  });
  expect(page.status).toBe(400);
  expect(page.data).toContain('vírgula');
  expect(page.data).toContain('pelo menos 10 caracteres');
  expect(page.data).toContain('value="&quot;>&lt;script>@gmail,com"');
  expect(await world.rows('users')).toHaveLength(2);
});

test('the pages need their CSRF token and a listed redirect address', async () => {
  const world = await startWorld();
  const { address } = signInRequest(world.url);
  const form = new URLSearchParams({
    email: world.member.email,
    password: PASSWORD,
  });
  expect((await clientOf(address).post('', form)).status).toBe(403);
  const elsewhere = address.replace('agendalegislativa', 'https');
  expect((await clientOf(elsewhere).get('')).status).toBe(400);
});

test('a sign-in code needs its verifier, works once and expires', async () => {
  const world = await startWorld();
  const { address, verifier } = signInRequest(world.url);
  const newCode = async () =>
    codeIn(
      await submitPage(address, {
        email: world.member.email,
        password: PASSWORD,
      })
    );
  const exchange = async (code, codeVerifier = verifier) =>
    (await world.stranger.post('/auth/token', { code, codeVerifier })).status;

  const code = await newCode();
  expect(await exchange(code, 'x'.repeat(43))).toBe(400);
  expect(await exchange(code)).toBe(200);
  expect(await exchange(code)).toBe(400);
  const late = await newCode();
  world.advance(6 * MINUTE);
  expect(await exchange(late)).toBe(400);
});

test('a sign-in ends on sign-out or after 90 days without use', async () => {
  const world = await startWorld();
  const [idle, leaving] = await world.people(2);
  await ok(leaving.post('/auth/sign-out'));
  expect((await leaving.get('/me')).status).toBe(401);
  world.advance(60 * DAY);
  await ok(world.member.get('/me'));
  await world.settle();
  world.advance(60 * DAY);
  expect((await world.member.get('/me')).status).toBe(200);
  expect((await idle.get('/me')).status).toBe(401);
});

test('ten guesses lock one account for a while, even in parallel', async () => {
  const world = await startWorld();
  const { email } = world.member;
  const guesses = await Promise.all(
    Array.from({ length: 25 }, (_, n) =>
      tryPassword(world, email, `errada ${n}`)
    )
  );
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  expect((await tryPassword(world, email, PASSWORD)).status).toBe(429);
  expect((await tryPassword(world, world.staff.email, PASSWORD)).status).toBe(
    303
  );
  world.advance(15 * MINUTE);
  expect((await tryPassword(world, email, PASSWORD)).status).toBe(303);
});

test('an address that keeps failing is stopped', async () => {
  const world = await startWorld();
  await world.write(async (work) => {
    for (let n = 0; n < 999; n++) {
      await countAttempt(work, 'failuresPerAddress', '127.0.0.1');
    }
  });
  expect((await tryPassword(world, 'a@example.org', 'errada')).status).toBe(
    401
  );
  expect((await tryPassword(world, 'b@example.org', 'errada')).status).toBe(
    429
  );
});

test(
  '2,000 people sign in from one address, a tenth of them after a typo',
  { timeout: 240_000 },
  async () => {
    const world = await startWorld();
    // The cheapest hash that argon2 allows, since the limits are under test.
    const passwordHash = await hash(PASSWORD, { memoryCost: 8, timeCost: 1 });
    const waiting = await world.people(2000, { passwordHash });
    const statuses = [];
    const queue = async () => {
      while (waiting.length) {
        const { email } = waiting.pop();
        if (waiting.length % 10 === 0) {
          await tryPassword(world, email, 'erro de digitação');
        }
        statuses.push((await tryPassword(world, email, PASSWORD)).status);
      }
    };
    await Promise.all(Array.from({ length: 40 }, queue));
    expect(statuses.filter((status) => status === 303)).toHaveLength(2000);
  }
);

test('a reset link sets the password once, ends sign-ins, and expires', async () => {
  const world = await startWorld();
  const { email } = world.member;
  const device = await world.connect();
  await submitPage(signInRequest(world.url, 'forgot').address, { email });
  const link = linkIn((await world.mails())[0]);
  expect((await submitPage(link, { password: NEW_PASSWORD })).data).toContain(
    'Senha definida'
  );
  expect(await device.closed).toBe(4401);
  expect((await world.member.get('/me')).status).toBe(401);
  expect((await tryPassword(world, email, PASSWORD)).status).toBe(401);
  expect((await tryPassword(world, email, NEW_PASSWORD)).status).toBe(303);
  expect((await submitPage(link, { password: PASSWORD })).status).toBe(400);

  await ok(world.stranger.post('/auth/password-reset', { email }));
  const late = linkIn((await world.mails())[1]);
  world.advance(HOUR);
  expect((await submitPage(late, { password: PASSWORD })).status).toBe(400);
});

test('a reset request answers alike for any address, and cannot flood one', async () => {
  const world = await startWorld();
  const ask = (email) =>
    ok(world.stranger.post('/auth/password-reset', { email }));
  const unknown = await ask('ninguem@example.org');
  for (let n = 0; n < 8; n++) {
    expect(await ask(world.member.email)).toEqual(unknown);
  }
  expect(await world.mails()).toHaveLength(5);
});

test('a double tap on Salvar senha shows the success twice, and the spent link leads to a new one', async () => {
  const world = await startWorld();
  await ok(world.member.post('/auth/password-reset'));
  const page = await openPage(linkIn((await world.mails())[0]));
  const tap = () => page.submit({ password: NEW_PASSWORD });
  for (const { data } of [
    ...(await Promise.all([tap(), tap()])),
    await tap(),
  ]) {
    expect(data).toContain('Senha definida');
  }
  expect((await page.submit({ password: PASSWORD })).status).toBe(400);

  const [, way] = /<a href="([^"]+)">Pedir um novo/.exec(
    (await page.reload()).data
  );
  await submitPage(world.url + way, { email: world.member.email });
  expect(await world.mails()).toHaveLength(2);
});

test('Esqueci minha senha keeps the address, and the privacy notice leads back', async () => {
  const world = await startWorld();
  const { address } = signInRequest(world.url);
  const { data } = await (
    await openPage(address)
  ).submit(
    { email: world.member.email, password: 'esquecida', intent: 'open' },
    address.replace('sign-in', 'forgot')
  );
  expect(data).toContain(`value="${world.member.email}"`);
  expect([data.includes('esquecida'), await world.mails()]).toEqual([
    false,
    [],
  ]);
  const notice = (search) => ok(world.stranger.get(`/privacy${search}`));
  expect(await notice(new URL(address).search)).toContain(
    'href="/auth/sign-up?'
  );
  expect(await notice('?redirect_uri=https://example.org')).toContain(
    '<a href="/app/">'
  );
});
