import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import {
  clientOf,
  items,
  MINUTE,
  ok,
  PASSWORD,
  register,
  signInRequest,
  submitPage,
} from '../../test/client';
import { onPostgres } from '../../test/database';
import { connectDevice, until } from '../../test/device';
import { download, upload } from '../../test/photos';
import { newSettings, serveCommand } from '../../test/program';
import { startSmtp } from '../../test/smtp';
import { EVENT_START, START, startWorld } from '../../test/world';

async function twoInstances(options?) {
  const world = await startWorld(options);
  const second = await world.launch();
  onTestFinished(second.close);
  return Object.assign(world, {
    second,
    memberThere: clientOf(second.url, world.member.token),
    connectThere: (how?) => connectDevice(second.url, world.member.token, how),
    runDueOnBoth: () => Promise.all([world.runDue(), second.jobs.runDue()]),
  });
}

describe.runIf(onPostgres)('on one PostgreSQL', () => {
  test('a save on one instance reaches the sockets of both, once', async () => {
    const world = await twoInstances();
    const [neighbour] = await world.people(1);
    const phones = [await world.connect(neighbour), await world.connectThere()];
    const event = await world.publish();
    await until(() => expect(phones[1].notices).toHaveLength(1));
    await world.edit(event, { venue: 'Sala 1' });
    await until(() => expect(phones[1].notices).toHaveLength(2));
    for (const phone of phones) {
      expect(await phone.flush()).toMatchObject([
        { type: 'event_created' },
        { type: 'event_updated' },
      ]);
    }
  });

  test('an instance catches up on what it missed while its link was down', async () => {
    const world = await twoInstances();
    const [leaver] = await world.people(1);
    const phone = await world.connectThere();
    const leaving = await connectDevice(world.second.url, leaver.token);
    const { rows } = await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query in ('listen agenda_signals', 'select')
    `.execute(world.server.service.read().db);
    expect(rows).toHaveLength(2);

    await Promise.all([world.publish(), ok(leaver.post('/auth/sign-out'))]);
    expect(await leaving.closed).toBe(4401);
    await until(() => expect(phone.notices).toHaveLength(1));
    await world.publish();
    await until(() => expect(phone.notices).toHaveLength(2));
  });

  test('files and sign-outs are shared', async () => {
    const world = await twoInstances();
    const { id } = await ok(upload(world.member));
    expect((await download(world.second, world.member, id)).status).toBe(200);
    const phone = await world.connectThere();
    await ok(world.member.post('/auth/sign-out'));
    expect((await world.memberThere.get('/events')).status).toBe(401);
    expect(await phone.closed).toBe(4401);
  });

  test('guesses are counted together', async () => {
    const world = await twoInstances();
    const guess = async ({ url }, password) =>
      (
        await submitPage(signInRequest(url).address, {
          email: world.member.email,
          password,
        })
      ).status;
    for (let pair = 0; pair < 5; pair++) {
      expect(await guess(world, 'errada')).not.toBe(429);
      expect(await guess(world.second, 'errada')).not.toBe(429);
    }
    expect(await guess(world.second, PASSWORD)).toBe(429);
  });

  test('no instance serves a stale seat count, and no seat is sold twice', async () => {
    const world = await twoInstances();
    const event = await world.publish({ capacity: 5 });
    const { headers } = await world.memberThere.get('/events');
    await ok(register(world.member, event));
    const fresh = await world.memberThere.get('/events', {
      'if-none-match': headers.etag,
    });
    expect(fresh.body.items).toMatchObject([
      { registeredCount: 1, myRegistration: { status: 'confirmed' } },
    ]);

    const answers = await Promise.all(
      (await world.people(30)).map(({ token }, index) =>
        register(
          clientOf(index % 2 ? world.url : world.second.url, token),
          event
        )
      )
    );
    expect(answers.filter(({ status }) => status === 201)).toHaveLength(4);
    expect(
      await items(clientOf(world.second.url, world.staff.token), '/events')
    ).toMatchObject([{ registeredCount: 5, myRegistration: null }]);
  });

  test('each fallback mail and each timed job happens once', async () => {
    const smtp = await startSmtp();
    onTestFinished(smtp.close);
    const world = await twoInstances({ env: { SMTP_URL: smtp.url } });
    const event = await world.publish({ requiresApproval: true });
    const travellers = [world.member, ...(await world.people(19))];
    await Promise.all(
      travellers.map((traveller) => ok(register(traveller, event)))
    );
    await world.edit(event, { venue: 'Sala 1' });
    world.advance(10 * MINUTE);
    await world.runDueOnBoth();
    expect(smtp.mails.map(({ to }) => to).sort()).toEqual(
      travellers.map(({ email }) => email).sort()
    );

    world.advance(EVENT_START - START);
    await world.runDueOnBoth();
    const lapses = (await world.inbox()).filter(
      ({ type }) => type === 'registration_status'
    );
    expect(lapses).toHaveLength(1);
  });

  test('instances that start together on an empty database migrate it once', async () => {
    const env = await newSettings();
    const servers = await Promise.all([1, 2, 3].map(() => serveCommand(env)));
    for (const { url, output } of servers) {
      expect((await clientOf(url).get('/health')).status).toBe(200);
      expect(output.stderr).not.toContain('"level":50');
    }
  });
});
