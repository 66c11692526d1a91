import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';

import { expect, test } from 'vitest';

import { ok } from '../../test/client';
import { connectDevice } from '../../test/device';
import { dataAtRest, serveCommand } from '../../test/program';

test('a stop finishes the request under way, tells the sockets and exits cleanly', async () => {
  const { settings, staff, member, event } = await dataAtRest();
  const server = await serveCommand(settings);
  const phone = await connectDevice(server.url, member.token);
  const silent = connect(new URL(server.url).port, '127.0.0.1');
  silent.on('error', () => undefined).resume();
  const save = request(`${server.url}/staff/events/${event.id}`, {
    method: 'PATCH',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${staff.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(save, 'continue');

  const stopped = server.stop();
  expect(await phone.closed).toBe(1001);
  save.end(JSON.stringify({ version: event.version, venue: 'Sala 9' }));
  const [response] = await once(save, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect((await stopped).code).toBe(0);

  const next = await serveCommand(settings);
  expect((await ok(next.as(member).get(`/events/${event.id}`))).venue).toBe(
    'Sala 9'
  );
  const { notices } = await connectDevice(next.url, member.token);
  expect(notices.at(-1).body).toContain('Sala 9');
});
