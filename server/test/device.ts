import { once } from 'node:events';

import { expect, vi } from 'vitest';
import { WebSocket } from 'ws';

export const until = (check, timeout = 10_000) =>
  vi.waitFor(check, { timeout, interval: 5 });

export async function openSocket(url, options?) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/push`, options);
  const closed = new Promise((resolve) => socket.on('close', resolve));
  socket.on('error', () => undefined);
  await once(socket, 'open');
  return { socket, closed };
}

/** A phone on the push socket, resolved once it has its backlog. */
export async function connectDevice(
  url,
  token,
  { acks = true, ...options } = {}
) {
  const { socket, closed } = await openSocket(url, options);
  const frames = [];
  const notices = [];
  const count = (type) => frames.filter((frame) => frame.type === type).length;
  socket.on('message', (data) => {
    const frame = JSON.parse(String(data));
    frames.push(frame);
    if (frame.id) {
      notices.push(frame);
      if (acks) {
        socket.send(JSON.stringify({ ack: [frame.id] }));
      }
    }
  });
  socket.send(JSON.stringify({ sessionToken: token }));
  await until(() => expect(count('caught_up')).toBe(1));

  /** Resolves once all sent so far has arrived, and the acks have gone back. */
  async function flush() {
    for (let trip = 0; trip < 2; trip++) {
      const pongs = count('pong');
      socket.send('{"type":"ping"}');
      await until(() => expect(count('pong')).toBeGreaterThan(pongs));
    }
    return notices;
  }
  const leave = async () => {
    await flush();
    socket.close();
    await closed;
  };
  return { socket, closed, frames, notices, count, flush, leave };
}
