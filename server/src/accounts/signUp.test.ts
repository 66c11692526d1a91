import { expect, test } from 'vitest';

import {
  enterThroughPage,
  MINUTE,
  openPage,
  PASSWORD,
  signInRequest,
  signInThroughPage,
  signUpCodeIn,
} from '../../test/client';
import { startMailWorld } from '../../test/world';

const EMAIL = 'ana@example.org';

async function atCodePage(email = EMAIL, world?) {
  world ??= await startMailWorld();
  const { address } = signInRequest(world.url, 'sign-up');
  const page = await openPage(address);
  const shown = await page.submit({ email, password: PASSWORD });
  const lastCode = async () =>
    signUpCodeIn((await world.mailsAfter(0)).at(-1).text);
  return { world, address, page, shown, lastCode, code: await lastCode() };
}

const wrong = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

test('no account exists until the mailed code is typed, in that same browser', async () => {
  const { world, address, page, shown, code } = await atCodePage();
  for (const { data } of [shown, await page.reload()]) {
    expect(data).toContain(`<b>${EMAIL}</b>`);
    expect(data).not.toContain(`>${code}<`);
  }
  expect((await page.submit({ code: wrong(code) })).data).toContain(
    'Código incorreto'
  );
  expect((await (await openPage(address)).submit({ code })).status).toBe(400);
  expect(await world.rows('users')).toHaveLength(2);

  const typed = ` ${code.slice(0, 3)} ${code.slice(3)}\u200b`;
  expect((await page.submit({ code: typed })).status).toBe(303);
  const ana = await signInThroughPage(world.url, EMAIL);
  expect((await ana.get('/me')).body).toMatchObject({
    emailConfirmed: true,
    emailProblem: null,
  });
});

test('a double tap sends one code and makes one account', async () => {
  const { world, page, code } = await atCodePage();
  expect(
    (await page.submit({ email: EMAIL, password: PASSWORD })).data
  ).toContain('name="code"');
  expect(await world.mailsAfter(0)).toEqual([]);
  const taps = await Promise.all([
    page.submit({ code }),
    page.submit({ code }),
  ]);
  expect(taps).toMatchObject([{ status: 303 }, { status: 303 }]);
  expect(await world.rows('users')).toHaveLength(3);
});

test('a code expires, can be sent again, and is void once the address is corrected', async () => {
  const { world, page, code, lastCode } = await atCodePage('nan@example.org');
  world.advance(30 * MINUTE);
  expect((await page.submit({ code })).data).toContain('expirou');
  await page.submit({ intent: 'resend', code: '' });
  const second = await lastCode();
  expect((await page.submit({ intent: 'correct', code: '' })).data).toContain(
    'value="nan@example.org"'
  );
  await page.submit({ email: EMAIL, password: PASSWORD });
  expect((await page.submit({ code: second })).status).toBe(400);
  expect((await page.submit({ code: await lastCode() })).status).toBe(303);
});

test('ten guesses are all, even in parallel, and so are five mails', async () => {
  const { page, code } = await atCodePage();
  const statuses = async (count, fields) =>
    (
      await Promise.all(
        Array.from({ length: count }, () => page.submit(fields))
      )
    )
      .map(({ status }) => status)
      .sort();
  expect((await statuses(25, { code: wrong(code) })).lastIndexOf(400)).toBe(9);
  expect(await statuses(1, { code })).toEqual([429]);
  expect(await statuses(5, { intent: 'resend' })).toEqual([
    200, 200, 200, 200, 429,
  ]);
});

test('only the owner of an address learns that it has an account, which stays as it was', async () => {
  const free = await atCodePage();
  const { member } = free.world;
  const taken = await atCodePage(member.email, free.world);
  const words = ({ status, data }) => [
    status,
    data.replace(/<b>.*?<\/b>|value="[^"]+"/g, ''),
  ];
  expect(words(taken.shown)).toEqual(words(free.shown));
  expect((await taken.page.submit({ code: taken.code })).data).toContain(
    'Você já tem conta'
  );
  expect((await member.get('/me')).status).toBe(200);
});

test(
  '2,000 people sign up from one address',
  { timeout: 480_000 },
  async () => {
    const world = await startMailWorld();
    const waiting = new Map();
    world.smtp.onMail = ({ to, text }) => waiting.get(to)(text);
    const statuses = [];
    async function queue() {
      while (waiting.size < 2000) {
        const email = `pessoa${waiting.size}@example.org`;
        const mail = new Promise((resolve) => waiting.set(email, resolve));
        const { address } = signInRequest(world.url, 'sign-up');
        const answer = await enterThroughPage(
          address,
          { email, password: PASSWORD },
          () => mail
        );
        statuses.push(answer.status);
      }
    }
    await Promise.all(Array.from({ length: 40 }, queue));
    expect(statuses).toEqual(Array(2000).fill(303));
  }
);
