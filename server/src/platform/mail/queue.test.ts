import { expect, test } from 'vitest';

import {
  DAY,
  eventAt,
  linkIn,
  ok,
  register,
  submitPage,
} from '../../../test/client';
import { expectRefusal, newSettings, runCommand } from '../../../test/program';
import { EVENT_START, startMailWorld } from '../../../test/world';

import { queueMail } from './queue';
import { verdictOn } from './verdict';

/** A move whose mails are due in ten minutes. */
async function moveFor(world, count, fields?) {
  const event = await world.publish({ capacity: count, ...fields });
  const travellers = await world.people(count);
  await Promise.all(travellers.map((one) => ok(register(one, event))));
  await world.edit(event, { venue: 'Sala 1' });
  return { event, travellers };
}

const health = async (world) => (await ok(world.stranger.get('/health'))).mail;
const blamed = async (world) =>
  (await world.rows('users')).filter(({ emailRefused }) => emailRefused);

test('a mailbox that does not exist is tried once, and its member is asked to correct it', async () => {
  const world = await startMailWorld();
  const { smtp } = world;
  const {
    event,
    travellers: [gone, other],
  } = await moveFor(world, 2);
  smtp.replyTo.recipient = (to) =>
    to === gone.email && `550 5.1.1 <${to}>: User unknown`;
  expect(await world.mailsAfter(10)).toMatchObject([{ to: other.email }]);
  await world.edit(event, { venue: 'Sala 2' });
  expect(await world.mailsAfter(600)).toMatchObject([{ to: other.email }]);
  expect(smtp.seen.recipient).toBe(3);
  expect((await ok(gone.get('/me'))).emailProblem).toBe('refused');
  expect(world.logs.join()).toContain('"smtpCode":550');
  expect(world.logs.join()).not.toContain(gone.email);

  smtp.replyTo = {};
  await ok(gone.post('/auth/email-confirmation'));
  await submitPage(linkIn((await world.mailsAfter(0))[0].text), {});
  expect((await ok(gone.get('/me'))).emailProblem).toBeNull();
});

test.each([
  ['recipient', '450 4.7.1 Slow down'],
  ['sender', '421 4.7.0 Try again later'],
])(
  'throttled at the %s step, it backs off and takes under 1.5 tries a mail',
  async (step, reply) => {
    const world = await startMailWorld();
    const { smtp } = world;
    const { travellers } = await moveFor(world, 120);
    const takenAt = [];
    smtp.replyTo[step] = () =>
      takenAt.at(-30) > world.now() - 60_000
        ? reply
        : void takenAt.push(world.now());
    const mails = await world.mailsAfter(10);
    for (let tick = 0; tick < 120; tick++) {
      mails.push(...(await world.mailsAfter(5 / 60)));
    }
    expect(mails.map(({ to }) => to).sort()).toEqual(
      travellers.map(({ email }) => email).sort()
    );
    expect(smtp.seen[step] / mails.length).toBeLessThan(1.5);
  }
);

test.each([
  ['login', '535 5.7.8 Authentication failed'],
  ['sender', '550 5.7.1 Not allowed'],
  ['recipient', '550 5.1.0 <a@b.br>: Sender address rejected: User unknown'],
  ['connect', '554 No service'],
])(
  'refused at the %s step with "%s", the queue pauses, probes and blames nobody',
  async (step, reply) => {
    const world = await startMailWorld();
    await moveFor(world, 40);
    world.smtp.replyTo[step] = () => reply;
    await world.mailsAfter(10);
    for (let minute = 0; minute < 30; minute++) {
      await world.mailsAfter(1);
    }
    expect(world.smtp.seen[step]).toBe(10);
    expect(await health(world)).toEqual({
      size: 40,
      oldestAgeSeconds: 1800,
      paused: true,
    });
    expect(await blamed(world)).toEqual([]);

    world.smtp.replyTo = {};
    expect(await world.mailsAfter(5)).toHaveLength(40);
    expect(await health(world)).toEqual({
      size: 0,
      oldestAgeSeconds: 0,
      paused: false,
    });
  }
);

test('so it does when the server hangs', async () => {
  const world = await startMailWorld({ smtpOptions: '?socketTimeout=1500' });
  await moveFor(world, 8);
  world.smtp.gate = new Promise(() => undefined);
  await world.mailsAfter(10);
  expect([world.smtp.attempts, (await health(world)).paused]).toEqual([
    1,
    true,
  ]);
  world.smtp.gate = undefined;
  expect(await world.mailsAfter(1)).toHaveLength(8);
});

test('a full mailbox holds up nobody else', async () => {
  const world = await startMailWorld();
  const { travellers } = await moveFor(world, 6);
  const full = travellers.slice(0, 3).map(({ email }) => email);
  world.smtp.replyTo.recipient = (to) =>
    full.includes(to) && '452 4.2.2 Over quota';
  expect(await world.mailsAfter(10)).toHaveLength(3);
  expect(await health(world)).toMatchObject({ size: 3, paused: false });
  world.smtp.replyTo = {};
  expect(await world.mailsAfter(1)).toHaveLength(3);
});

test('a reset goes first, then travel changes by soonest event, then the rest', async () => {
  const world = await startMailWorld();
  await moveFor(world, 3, eventAt(EVENT_START + 9 * DAY, { title: 'Depois' }));
  await moveFor(world, 3, { title: 'Antes' });
  world.smtp.onMail = () => {
    world.smtp.onMail = undefined;
    const mail = { to: 'a@example.org', subject: 'Resto', text: 'Olá' };
    world.smtp.gate = Promise.all([
      world.write((work) =>
        queueMail(work, mail, { rank: 'other', lifetimeMs: DAY })
      ),
      ok(world.member.post('/auth/password-reset')),
    ]);
  };
  const order = (await world.mailsAfter(10)).map(({ subject }) =>
    subject.split(' ').at(-1)
  );
  expect(order.slice(0, 3)).toContain('senha');
  expect(order.slice(3)).toEqual([
    'Antes',
    'Depois',
    'Depois',
    'Depois',
    'Resto',
  ]);
});

test('a mail has a text and an HTML part, and is marked as automatic', async () => {
  const world = await startMailWorld();
  await ok(world.member.post('/auth/password-reset'));
  const [{ text, html, headers }] = await world.mailsAfter(0);
  expect(html).toContain(`<a href="${linkIn(text)}"`);
  expect([headers.get('auto-submitted'), headers.has('list')]).toEqual([
    'auto-generated',
    false,
  ]);
});

test("`mail test` sends one mail and prints the server's answer", async () => {
  const { smtp } = await startMailWorld();
  const env = { ...(await newSettings()), SMTP_URL: smtp.url };
  const command = ['mail', 'test', 'Eu@example.org'];
  expect(await runCommand(env, ...command)).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/^250 /),
  });
  expect(smtp.mails).toMatchObject([{ to: 'eu@example.org' }]);
  smtp.replyTo.login = () => '535 5.7.8 Wrong password';
  await expectRefusal(env, command, '535 5.7.8 Wrong password');
  await expectRefusal({ ...env, SMTP_URL: '' }, command, 'SMTP_URL');
});

test.each([
  ['550 No such user here', 'refused'],
  ['550 5.1.1 <sender.silva@al.leg.br> does not exist', 'refused'],
  ['550 5.1.1 User unknown in relay recipient table', 'refused'],
  ['550 5.2.1 This account is disabled', 'refused'],
  ['550 5.4.1 Recipient address rejected: Access denied', 'refused'],
  ['552 5.2.2 Mailbox full', 'deferred'],
  ['450 4.1.2 Recipient address rejected: Domain not found', 'deferred'],
  ['450 Try later', 'throttled'],
  ['550 5.4.5 Daily sending limit exceeded', 'throttled'],
  ['554 5.7.1 Relay access denied', 'blocked'],
  ['530 5.7.0 Authentication required', 'blocked'],
])('"%s" for a recipient is %s', (response, verdict) => {
  const error = {
    command: 'RCPT TO',
    response,
    responseCode: parseInt(response),
  };
  expect(verdictOn(error)).toBe(verdict);
});
