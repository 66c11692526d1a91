import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  eventAt,
  ok,
  PASSWORD,
  PROFILE,
  register,
  signInRequest,
  submitPage,
} from '../../test/client';
import { openSocket } from '../../test/device';
import { photo, upload } from '../../test/photos';
import { EVENT_START, startWorld } from '../../test/world';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_ROUTE = Number(process.env.FUZZ_RUNS ?? 40);

const AWKWARD = [
  '', ' ', '\0', 'a\0b', '\ud800', '%', '%00', '../..', "'; --", '__proto__', 'ç'.repeat(700),
  '0', '-1', '1e99', '99999999999', 'past:', 'past:fA', 'fA', 'AHwA',
  '2027-02-30', '0000-00-00', '2099-12-31', '2099-12-31T23:59:59-23:59', '2000-01-01T00:00:00+23:59',
  0, -1, 0.5, 2 ** 31, 2 ** 53, -1e308, true, null, [], {}, [null], [{}], ['\0'], ['2147483648'],
]; // prettier-ignore

const junk = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }) }
);
const inAddress = (value) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed()
  );
const fieldsOf = (schema) => Object.keys(schema?.shape ?? {});

/** Junk in one or two fields, so that the rest gets past validation. */
const spoiled = (fields, valid = {}) =>
  fc
    .dictionary(fc.constantFrom('extra', ...fields), junk, { maxKeys: 2 })
    .map((bad) => ({
      ...Object.fromEntries(fields.map((name) => [name, valid[name]])),
      ...bad,
    }));

/** A record of each kind, and a valid value for most fields of any body. */
async function furnish(world) {
  const { staff } = world;
  const valid = {
    ...PROFILE,
    ...eventAt(EVENT_START, { requiresApproval: true }),
    ...{
      email: 'alguem@example.org',
      password: PASSWORD,
      version: 1,
      ids: ['1'],
    },
    ...{
      address: 'Rua 1',
      nightlyPrice: '100.00',
      label: 'Duplo',
      maxGuests: 2,
      totalRooms: 99,
    },
    ...{ checkIn: '2027-05-10', checkOut: '2027-05-12', guests: 1 },
    ...{ services: [{ type: 'press', details: 'Cobertura do painel' }] },
    ...{ category: 'Geral', body: 'Texto', published: true },
    ...{ subject: 'Dúvida', message: 'Olá', reply: 'Oi' },
  };
  const create = async (path) => await ok(staff.post(path, valid));
  const event = await create('/staff/events');
  const stay = await create('/staff/stays');
  valid.roomTypeId = (await create(`/staff/stays/${stay.id}/room-types`)).id;
  const reservation = await create('/reservations');
  const ids = {
    events: event.id,
    stays: stay.id,
    'room-types': valid.roomTypeId,
    reservations: reservation.id,
    'service-requests': reservation.services[0].id,
    registrations: (await ok(register(staff, event))).id,
    news: (await create('/staff/news')).id,
    appointments: (await create('/appointments')).id,
    tickets: (await create('/tickets')).id,
    files: (await ok(upload(staff))).id,
  };
  return { valid, ids };
}

function requestsTo({ method, url, schema = {} }, { valid, ids }) {
  const ownId = ids[/([\w-]+)\/:id/.exec(url)?.[1]] ?? 'none';
  const rawBody = fc.record({
    data: fc.uint8Array({ maxLength: 60 }).map((bytes) => Buffer.from(bytes)),
    type: fc.constantFrom(
      'application/json',
      'application/x-www-form-urlencoded',
      'multipart/form-data',
      'multipart/form-data; boundary=x',
      'text/plain',
      ';'
    ),
  });
  const asJson = (value) => ({
    data: Buffer.from(JSON.stringify(value)),
    type: 'application/json',
  });
  return fc.record({
    path: fc
      .oneof(
        { weight: 4, arbitrary: fc.constant(ownId) },
        junk.map(inAddress),
        fc.constant('%e0')
      )
      .map((id) => url.replace(':id', id)),
    query: spoiled(
      schema.querystring
        ? fieldsOf(schema.querystring)
        : ['token', 'redirect_uri']
    ).map((query) =>
      Object.entries(query)
        .flatMap(([name, value]) =>
          value === undefined ? [] : `${name}=${inAddress(value)}`
        )
        .join('&')
    ),
    body:
      method === 'GET'
        ? fc.constant({})
        : fc.oneof(
            {
              weight: 6,
              arbitrary: spoiled(fieldsOf(schema.body), valid).map(asJson),
            },
            junk.map(asJson),
            rawBody
          ),
  });
}

test(
  'malformed input on any route is refused in words, never with a 500',
  { timeout: 240_000 },
  async () => {
    const world = await startWorld();
    const furniture = await furnish(world);
    const removesLast = (a, b) =>
      (a.method === 'DELETE') - (b.method === 'DELETE');
    const routes = world.routes
      .filter(({ method }) => method !== 'HEAD')
      .sort(removesLast);
    expect(routes.length).toBeGreaterThan(60);
    const faults = [];
    let accepted = 0;
    for (const route of routes) {
      const requests = fc.sample(requestsTo(route, furniture), {
        seed: SEED,
        numRuns: RUNS_PER_ROUTE,
      });
      // These two would end the sign-in that the other routes need.
      const [caller] = /sign-out|^\/account/.test(route.url)
        ? await world.people(1)
        : [world.staff];
      for (const { path, query, body } of requests) {
        const {
          status,
          body: answer,
          headers,
        } = await caller.send(
          route.method,
          `${path}?${query}`,
          body.data,
          body.type && { 'content-type': body.type }
        );
        accepted += status < 300;
        const wordless =
          status >= 400 &&
          !answer.message &&
          !/html/.test(headers['content-type']);
        if (status >= 500 || wordless) {
          faults.push(
            `${status} ${route.method} ${path}?${query} ${body.data}`
          );
        }
      }
    }
    expect(faults).toEqual([]);
    expect(accepted).toBeGreaterThan(routes.length);
  }
);

test('so is malformed input on the hosted forms, and a damaged photo', async () => {
  const world = await startWorld();
  const forms = fc.record({
    email: junk.map(String),
    password: junk.map(String),
  });
  for (const page of ['sign-in', 'sign-up', 'forgot']) {
    for (const fields of fc.sample(forms, { seed: SEED, numRuns: 20 })) {
      const { status } = await submitPage(
        signInRequest(world.url, page).address,
        fields
      );
      expect(status).toBe(400);
    }
  }
  const png = await photo().png().toBuffer();
  for (const at of fc.sample(fc.nat(png.length - 1), {
    seed: SEED,
    numRuns: 20,
  })) {
    const damaged = Buffer.from(png).fill(
      0xff,
      at,
      Math.min(at + 4, png.length)
    );
    expect([201, 400, 413, 415]).toContain(
      (await upload(world.staff, damaged)).status
    );
  }
});

test('an oversized body is refused before it is sent, and broken HTTP is turned away', async () => {
  const world = await startWorld();
  const firstLine = async (request) => {
    const socket = connect(new URL(world.url).port, '127.0.0.1');
    socket.write(request);
    return (await text(socket)).split('\r\n')[0];
  };
  const post = (path, type) =>
    `POST ${path} HTTP/1.1\r\nHost: x\r\nConnection: close\r\nAuthorization: Bearer ${world.staff.token}\r\n` +
    `Content-Type: ${type}\r\nContent-Length: 900000000\r\n\r\n`;
  expect(await firstLine(post('/staff/events', 'application/json'))).toContain(
    '413'
  );
  expect(
    await firstLine(post('/files', 'multipart/form-data; boundary=x'))
  ).toContain('413');
  expect(await firstLine('\0\0\0\r\n\r\n')).toContain('400');
  expect(
    await firstLine(
      'GET /push HTTP/1.1\r\nHost: x\r\nConnection: upgrade\r\nUpgrade: websocket\r\n\r\n'
    )
  ).toContain('400');
});

test('malformed frames close their own socket and no other', async () => {
  const world = await startWorld();
  const bystander = await world.connect();
  const [sender] = await world.people(1);
  const frames = fc.oneof(
    junk.map((value) => JSON.stringify(value)),
    junk.map((value) => JSON.stringify({ ack: value, sessionToken: value })),
    fc.uint8Array({ maxLength: 40 })
  );
  for (const frame of fc.sample(frames, { seed: SEED, numRuns: 60 })) {
    const stranger = await openSocket(world.url);
    stranger.socket.send(frame);
    expect(await stranger.closed).toBe(4401);

    const signedIn = await world.connect(sender);
    signedIn.socket.send(frame);
    signedIn.socket.send('not json');
    expect(await signedIn.closed).toBe(4400);
  }
  const oversized = await openSocket(world.url);
  oversized.socket.send('x'.repeat(16 * 1024 + 1));
  expect(await oversized.closed).toBe(1009);

  await world.publish();
  expect(await bystander.flush()).toHaveLength(1);
  expect(world.logs.join()).not.toContain('"level":50');
});

test('a socket that never signs in is closed', async () => {
  const world = await startWorld({
    timing: { greetingMs: 50, heartbeatMs: 30_000 },
  });
  expect(await (await openSocket(world.url)).closed).toBe(4401);
});
