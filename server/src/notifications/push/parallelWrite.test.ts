import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { writeSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setEnvironmentData } from 'node:worker_threads';

import { expect, onTestFinished, test } from 'vitest';

import { until } from '../../../test/device';

import {
  MIN_SHARED_WRITES,
  ParallelWriter,
  startThread,
} from './parallelWrite';

async function socketPairs(count) {
  const streams = [];
  const server = createServer((stream) =>
    streams.push(stream.on('error', () => undefined))
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const clients = [];
  while (clients.length < count) {
    clients.push(connect(server.address().port, '127.0.0.1'));
    await until(() => expect(streams).toHaveLength(clients.length));
  }
  return { streams, clients };
}

test('every socket gets every frame whole and in order, beside a full and a closed one', async () => {
  const { streams, clients } = await socketPairs(MIN_SHARED_WRITES + 2);
  const [closed, full] = streams;
  closed.destroy();
  // More than the system buffers, so that the rest waits in the stream.
  const backlog = randomBytes(16 * 1024 * 1024);
  full.write(backlog);

  const frames = Array.from({ length: 20 }, (_, index) =>
    randomBytes(1 + 500 * index)
  );
  const writer = new ParallelWriter();
  frames.forEach((frame) => writer.writeAll([{ streams, frame }]));
  streams.forEach((stream) => stream.end());

  const [nothing, delayed, ...others] = await Promise.all(clients.map(buffer));
  expect(nothing).toHaveLength(0);
  expect(delayed.equals(Buffer.concat([backlog, ...frames]))).toBe(true);
  expect(others.every((bytes) => bytes.equals(Buffer.concat(frames)))).toBe(
    true
  );
});

test('a frame that only partly fits is finished by the stream', async () => {
  const { streams, clients } = await socketPairs(1);
  const sinks = Array.from(
    { length: MIN_SHARED_WRITES },
    () => new Writable({ write: (_chunk, _encoding, done) => done() })
  );

  const frame = randomBytes(16 * 1024 * 1024);
  new ParallelWriter().writeAll([{ streams: [...streams, ...sinks], frame }]);
  streams[0].end();
  expect((await buffer(clients[0])).equals(frame)).toBe(true);
});

/** The main thread holds back until the other has taken a socket and done `act`. */
function writerWhoseThread(act) {
  const taken = new Int32Array(new SharedArrayBuffer(4));
  setEnvironmentData('taken', taken);
  const start = () =>
    startThread(`(...args) => {
      const taken = require('node:worker_threads').getEnvironmentData('taken');
      Atomics.add(taken, 0, 1);
      Atomics.notify(taken, 0);
      ${act}
    }`);
  const writer = new ParallelWriter(start, (...args) => {
    Atomics.wait(taken, 0, 0, 50);
    return writeSync(...args);
  });
  return { writer, taken };
}

test('the second thread does its share, also when each socket has its own frame', async () => {
  const { streams, clients } = await socketPairs(MIN_SHARED_WRITES);
  const { writer, taken } = writerWhoseThread(
    "return require('node:fs').writeSync(...args);"
  );
  const texts = streams.map((_, index) => `olá ${index}`);
  writer.writeAll(
    streams.map((stream, index) => ({
      streams: [stream],
      frame: Buffer.from(texts[index]),
    }))
  );
  streams.forEach((stream) => stream.end());
  expect(taken[0]).toBeGreaterThan(0);
  expect((await Promise.all(clients.map(buffer))).map(String)).toEqual(texts);
});

test.each([
  ['dies', 'process.exit(1);'],
  ['hangs', 'for (;;);'],
])(
  'a thread that %s costs one socket, and the rest go on',
  async (_how, act) => {
    const { streams, clients } = await socketPairs(MIN_SHARED_WRITES);
    const { writer } = writerWhoseThread(act);
    writer.writeAll([{ streams, frame: Buffer.from('um ') }]);
    writer.writeAll([{ streams, frame: Buffer.from('dois') }]);
    await until(() => expect(streams.some((one) => one.destroyed)).toBe(true));
    streams.forEach((stream) => stream.end());
    expect((await Promise.all(clients.map(buffer))).map(String).sort()).toEqual(
      ['', ...Array(MIN_SHARED_WRITES - 1).fill('um dois')]
    );
  }
);
