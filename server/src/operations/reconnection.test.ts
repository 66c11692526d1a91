import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';

import { editEvent, items } from '../../test/client';
import { until } from '../../test/device';
import { dataAtRest, serveCommand } from '../../test/program';

const PHONES = 10_000;
const RETRY_MS = 500;
const LIMIT_MS = 180_000;

test(
  '10,000 phones that return at once each get what they missed, once',
  { timeout: 2 * LIMIT_MS },
  async () => {
    const { settings, staff, event, crowd } = await dataAtRest({
      members: PHONES,
    });
    const crashed = await serveCommand(settings);
    await editEvent(crashed.as(staff), event, { venue: 'Sala 1' });
    await crashed.stop('SIGKILL');
    const server = await serveCommand(settings);

    const sockets = new Set();
    let finished = false;
    onTestFinished(() => {
      finished = true;
      sockets.forEach((socket) => socket.terminate());
    });
    /** Like the app, a phone tries again if it is turned away. */
    function connect(token, heard) {
      const socket = new WebSocket(`${server.url.replace('http', 'ws')}/push`);
      sockets.add(socket);
      socket
        .on('open', () => socket.send(JSON.stringify({ sessionToken: token })))
        .on('error', () => undefined)
        .on('close', () =>
          setTimeout(() => finished || connect(token, heard), RETRY_MS)
        )
        .on('message', (data) => {
          const { id, changes } = JSON.parse(String(data));
          if (id) {
            heard.push(changes[0].to);
            socket.send(JSON.stringify({ ack: [id] }));
          }
        });
      return heard;
    }
    const heardByPhone = crowd.map(({ token }) => connect(token, []));
    const allConfirm = () =>
      until(async () => {
        expect(heardByPhone.every((heard) => heard.length)).toBe(true);
        const [latest] = await items(
          server.as(staff),
          `/staff/events/${event.id}/notices`
        );
        expect(latest.received).toBe(PHONES);
      }, LIMIT_MS);

    await allConfirm();
    await editEvent(server.as(staff), event, { venue: 'Sala 2' });
    await allConfirm();
    expect(new Set(heardByPhone.map(String))).toEqual(
      new Set(['Sala 1,Sala 2'])
    );
    expect((await server.stop()).code).toBe(0);
  }
);
