import { once } from 'node:events';

import { WebSocketServer } from 'ws';

import { newLog } from '../../../../e2e/log';

import { PushLink } from './PushLink';

test('a link that goes silent is pinged, then replaced', async () => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  globalThis.device = {
    log: newLog(),
    sockets: [],
    apiUrl: () => `http://127.0.0.1:${server.address().port}`,
  };
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  let link;
  const caughtUp = new Promise(
    (onCaughtUp) =>
      (link = new PushLink({ sessionToken: 'token' }, { onCaughtUp }))
  );
  link.connect();
  const [socket] = await once(server, 'connection');
  expect(String((await once(socket, 'message'))[0])).toBe(
    '{"sessionToken":"token"}'
  );
  socket.send('{"type":"caught_up"}');
  await caughtUp;

  jest.advanceTimersByTime(25_000);
  expect(String((await once(socket, 'message'))[0])).toBe('{"type":"ping"}');
  jest.advanceTimersByTime(30_000);
  await once(server, 'connection');
  expect(globalThis.device.sockets).toHaveLength(2);

  link.close();
  jest.useRealTimers();
  server.clients.forEach((client) => client.terminate());
  server.close();
});
