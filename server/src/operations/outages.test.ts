import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { startPostgres } from '../../../scripts/postgres.mjs';
import {
  editEvent,
  eventAt,
  items,
  MINUTE,
  ok,
  register,
} from '../../test/client';
import { onPostgres } from '../../test/database';
import { connectDevice, until } from '../../test/device';
import { dataAtRest, PATIENCE_MS, serveCommand } from '../../test/program';
import { startSmtp } from '../../test/smtp';
import { EVENT_START, startWorld } from '../../test/world';

const UNAVAILABLE = {
  status: 503,
  body: { message: expect.stringContaining('indisponível') },
};

// Each makes its engine raise the error that it raises on a full disk.
const DISK = onPostgres
  ? {
      fill: `create function no_room() returns trigger language plpgsql as
          $$ begin raise disk_full; end $$;
        create trigger no_room before insert on unread execute function no_room()`,
      free: 'drop trigger no_room on unread',
    }
  : {
      fill: 'pragma max_page_count = 1',
      free: 'pragma max_page_count = 1000000',
    };

test('a full disk refuses writes whole, keeps reads going, and recovers', async () => {
  const world = await startWorld();
  const phone = await world.connect(world.member, { acks: false });
  const run = (statement) =>
    sql.raw(statement).execute(world.server.service.engine.db);
  const large = eventAt(EVENT_START, { description: 'ã'.repeat(5000) });

  // Otherwise pages that the migrations freed would still take a few writes.
  await run('vacuum');
  await run(DISK.fill);
  const answers = await Promise.all(
    [1, 2, 3].map(() => world.staff.post('/staff/events', large))
  );
  expect(answers).toMatchObject([UNAVAILABLE, UNAVAILABLE, UNAVAILABLE]);
  expect(await items(world.member, '/events')).toEqual([]);
  expect(await world.inbox()).toEqual([]);
  expect(await phone.flush()).toEqual([]);
  expect(world.logs.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      route: '/staff/events',
      err: expect.objectContaining({
        code: onPostgres ? '53100' : 'SQLITE_FULL',
      }),
    })
  );

  await run(DISK.free);
  await ok(world.staff.post('/staff/events', large));
  expect(await items(world.member, '/events')).toHaveLength(1);
  expect(await phone.flush()).toHaveLength(1);
});

test('with SMTP down, nothing waits for it and the mail leaves on its return', async () => {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  let down = true;
  const relay = createServer((client) => {
    const drop = () => client.resetAndDestroy();
    client.on('error', () => undefined);
    if (down) {
      drop();
    } else {
      client
        .pipe(connect(new URL(smtp.url).port, '127.0.0.1').on('error', drop))
        .pipe(client);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  const world = await startWorld({
    env: { SMTP_URL: `smtp://127.0.0.1:${relay.address().port}` },
  });
  const event = await world.publish();
  await ok(register(world.member, event));
  await world.edit(event, { venue: 'Sala 1' });
  await ok(
    world.stranger.post('/auth/password-reset', { email: world.member.email })
  );
  world.advance(10 * MINUTE);
  await world.runDue();
  expect(smtp.mails).toEqual([]);
  expect(world.logs.join()).toContain('mail not accepted');
  expect(world.logs.join()).not.toContain(world.member.email);

  down = false;
  for (let run = 0; run < 2; run++) {
    world.advance(5 * MINUTE);
    await world.runDue();
  }
  expect(smtp.mails.map(({ to }) => to)).toEqual([
    world.member.email,
    world.member.email,
  ]);
});

test('the health check reads the database', async () => {
  const world = await startWorld();
  expect((await world.stranger.get('/health')).status).toBe(200);
  await world.write(({ db }) => sql`drop table meta`.execute(db));
  expect((await world.stranger.get('/health')).status).toBeGreaterThanOrEqual(
    500
  );
});

test.runIf(onPostgres)(
  'a PostgreSQL restart gives 503s, then service resumes unaided',
  async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.remove);
    const { settings, staff, member, event } = await dataAtRest({
      env: { DATABASE_URL: postgres.url },
    });
    const [one, other] = await Promise.all([
      serveCommand(settings),
      serveCommand(settings),
    ]);
    const reads = Array.from({ length: 200 }, () =>
      one.as(member).get('/notifications')
    );
    await reads[0];

    postgres.stop();
    try {
      for (const { status } of await Promise.all(reads)) {
        expect([200, 503]).toContain(status);
      }
      expect(await one.as(member).get('/health')).toMatchObject(UNAVAILABLE);
      expect(await register(one.as(member), event)).toMatchObject(UNAVAILABLE);
    } finally {
      postgres.start();
    }

    await until(() => ok(one.as(member).get('/health')), PATIENCE_MS);
    await ok(register(one.as(member), event));
    const phone = await connectDevice(other.url, member.token);
    await editEvent(one.as(staff), event, { venue: 'Sala 2' });
    await until(() => expect(phone.notices.at(-1).body).toContain('Sala 2'));
    expect((await one.stop()).code).toBe(0);
  }
);
