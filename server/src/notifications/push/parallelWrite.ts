// A fan-out is mostly one system call per socket, and Node makes them all on
// one thread. Here a second thread shares them. The main thread does nothing
// else until the last is done, so no descriptor can be closed or reused under
// the other, and no frame can overtake another.
import { writeSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import type { Duplex } from 'node:stream';
import { TLSSocket } from 'node:tls';
import { Worker } from 'node:worker_threads';

/** Below this, waking a thread costs more than it saves. */
export const MIN_SHARED_WRITES = 256;

/** The arrays are in memory that both threads see. */
interface Job {
  frame: Uint8Array;
  descriptors: Int32Array;
  bytesWritten: Int32Array;
  claimed: Int32Array;
  finished: Int32Array;
}

/** Sent to the thread as text, so it may use nothing from outside itself. */
function writeShare(job: Job, write: typeof writeSync): void {
  const { frame, descriptors, bytesWritten, claimed, finished } = job;
  let count = 0;
  for (
    let at;
    (at = Atomics.add(claimed, 0, 1)) < descriptors.length;
    count++
  ) {
    try {
      bytesWritten[at] = write(descriptors[at] ?? -1, frame);
    } catch {
      // Full or broken: the stream takes over, and queues or reports it.
    }
  }
  Atomics.add(finished, 0, count);
  Atomics.notify(finished, 0);
}

function startThread(): Worker {
  const thread = new Worker(
    `const { writeSync } = require('node:fs');
    require('node:worker_threads').parentPort.on('message',
      (job) => (${writeShare})(job, writeSync));`,
    { eval: true, execArgv: [] }
  );
  // Without it, the main thread claims every write itself.
  thread.on('error', () => undefined).unref();
  return thread;
}

/** -1 unless bytes can go straight to the socket: no TLS, and none queued. */
function idleDescriptor(stream: Duplex): number {
  const { _handle } = stream as { _handle?: { fd?: number } | null };
  return stream instanceof TLSSocket ||
    stream.writableLength ||
    !stream.writable
    ? -1
    : (_handle?.fd ?? -1);
}

const sharedIntegers = (length: number): Int32Array =>
  new Int32Array(new SharedArrayBuffer(length * Int32Array.BYTES_PER_ELEMENT));

const hasSpareCore = availableParallelism() > 1;
let thread: Worker | undefined;

/** Has the effect of `stream.write(frame)` on each. None may be listed twice. */
export function writeToAll(streams: Duplex[], frame: Buffer): void {
  if (streams.length < MIN_SHARED_WRITES || !hasSpareCore) {
    streams.forEach((stream) => stream.write(frame));
    return;
  }
  const direct: Duplex[] = [];
  const descriptors = sharedIntegers(streams.length);
  for (const stream of streams) {
    const descriptor = idleDescriptor(stream);
    if (descriptor < 0) {
      stream.write(frame);
    } else {
      descriptors[direct.push(stream) - 1] = descriptor;
    }
  }
  const job: Job = {
    frame,
    descriptors: descriptors.subarray(0, direct.length),
    bytesWritten: sharedIntegers(direct.length),
    claimed: sharedIntegers(1),
    finished: sharedIntegers(1),
  };
  (thread ??= startThread()).postMessage(job);
  writeShare(job, writeSync);
  for (let done; (done = Atomics.load(job.finished, 0)) < direct.length;) {
    Atomics.wait(job.finished, 0, done);
  }
  job.bytesWritten.forEach((bytes, at) => {
    if (bytes < frame.length) {
      direct[at]?.write(frame.subarray(bytes));
    }
  });
}
