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

/** The longest that one socket's write may keep the main thread waiting. */
const PATIENCE_MS = 1000;
const UNSETTLED = -1;

/** The arrays are in memory that both threads see. */
interface Job {
  /** Every frame, one after another. */
  frames: Uint8Array;
  /** Where each socket's frame is in them. */
  offsets: Int32Array;
  lengths: Int32Array;
  descriptors: Int32Array;
  bytesWritten: Int32Array;
  claimed: Int32Array;
  finished: Int32Array;
}

/** Sent to the thread as text, so it may use nothing from outside itself. */
function writeShare(job: Job, write: typeof writeSync): void {
  const { frames, offsets, lengths, descriptors } = job;
  const { bytesWritten, claimed, finished } = job;
  let count = 0;
  for (
    let at;
    (at = Atomics.add(claimed, 0, 1)) < descriptors.length;
    count++
  ) {
    try {
      bytesWritten[at] = write(
        descriptors[at] ?? -1,
        frames,
        offsets[at],
        lengths[at]
      );
    } catch {
      // Full or broken: the stream takes over, and queues or reports it.
      bytesWritten[at] = 0;
    }
  }
  Atomics.add(finished, 0, count);
  Atomics.notify(finished, 0);
}

/** `write` is the source of the function that the thread writes with. */
export function startThread(write = 'require("node:fs").writeSync'): Worker {
  const thread = new Worker(
    `const write = ${write};
    require('node:worker_threads').parentPort.on('message',
      (job) => (${writeShare.toString()})(job, write));`,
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

export class ParallelWriter {
  #thread: Worker | undefined;

  constructor(
    private start = availableParallelism() > 1 ? startThread : undefined,
    private readonly write = writeSync
  ) {}

  /** Has the effect of `stream.write(frame)` on each. None may be listed twice. */
  writeAll(batches: { streams: Duplex[]; frame: Buffer }[]): void {
    const count = batches.reduce((sum, { streams }) => sum + streams.length, 0);
    if (count < MIN_SHARED_WRITES || !this.start) {
      for (const { streams, frame } of batches) {
        streams.forEach((stream) => stream.write(frame));
      }
      return;
    }
    const job: Job = {
      frames: Buffer.concat(batches.map(({ frame }) => frame)),
      offsets: sharedIntegers(count),
      lengths: sharedIntegers(count),
      descriptors: sharedIntegers(count),
      bytesWritten: sharedIntegers(count).fill(UNSETTLED),
      claimed: sharedIntegers(1),
      finished: sharedIntegers(1),
    };
    const direct: Duplex[] = [];
    let offset = 0;
    for (const { streams, frame } of batches) {
      const first = direct.length;
      for (const stream of streams) {
        const descriptor = idleDescriptor(stream);
        if (descriptor < 0) {
          stream.write(frame);
        } else {
          job.descriptors[direct.push(stream) - 1] = descriptor;
        }
      }
      job.offsets.fill(offset, first, direct.length);
      job.lengths.fill(frame.length, first, direct.length);
      offset += frame.length;
    }
    job.descriptors = job.descriptors.subarray(0, direct.length);
    const thread = (this.#thread ??= this.start());
    thread.postMessage(job);
    writeShare(job, this.write);
    const done = Atomics.load(job.finished, 0);
    if (done < direct.length) {
      Atomics.wait(job.finished, 0, done, PATIENCE_MS);
    }
    direct.forEach((stream, at) => {
      const bytes = Atomics.load(job.bytesWritten, at);
      const start = job.offsets[at] ?? 0;
      const length = job.lengths[at] ?? 0;
      if (bytes === UNSETTLED) {
        this.#abandon(thread, stream);
      } else if (bytes < length) {
        stream.write(job.frames.subarray(start + bytes, start + length));
      }
    });
  }

  /**
   * Nobody knows how much of the frame went, so the device has to reconnect.
   * Its descriptor stays taken until the thread can no longer write to it.
   */
  #abandon(thread: Worker, stream: Duplex): void {
    this.start = undefined;
    stream.cork();
    stream.pause();
    void thread.terminate().finally(() => stream.destroy());
  }
}
