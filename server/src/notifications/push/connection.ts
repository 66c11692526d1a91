import type { Duplex } from 'node:stream';

import type { ServerFrame } from '@agenda/contract';
import { Sender, WebSocket } from 'ws';

const TEXT_OPCODE = 1;
const MAX_UNSENT_BYTES = 1024 * 1024;

/** Encodes once what may go to thousands of sockets. */
export const encodeFrame = (frame: ServerFrame): Buffer =>
  Buffer.concat(
    Sender.frame(Buffer.from(JSON.stringify(frame)), {
      fin: true,
      opcode: TEXT_OPCODE,
    })
  );

/** One device's socket. Its state lives on the socket, to spare memory. */
export class Connection extends WebSocket {
  declare stream: Duplex;
  /** Both are 0 until the greeting is checked. */
  userId = 0;
  sessionId = 0;
  /** Runs from the upgrade until the greeting arrives. */
  greetingTimer: NodeJS.Timeout | undefined;
  /** Until its backlog is sent, new notices are left for that to include. */
  ready = false;
  /** Its phone asked for fewer pings. */
  sparing = false;
  /** Since the last heartbeat; 0 means that the link is dead. */
  framesHeard = 1;
  /** Sent here and not yet on record as confirmed; true once acknowledged. */
  #inFlight: Map<number, boolean> | undefined;

  get isOpen(): boolean {
    return this.readyState === WebSocket.OPEN;
  }

  /** A device that stopped reading is dropped; it resyncs when it returns. */
  #hasRoom(): boolean {
    if (this.stream.writableLength > MAX_UNSENT_BYTES) {
      this.terminate();
    }
    return this.isOpen;
  }

  sendFrame(frame: Buffer): void {
    if (this.#hasRoom()) {
      this.stream.write(frame);
    }
  }

  /** A notice is sent here only once. */
  wants(id: number): boolean {
    return this.ready && !this.#inFlight?.has(id) && this.#hasRoom();
  }

  markSent(id: number): void {
    (this.#inFlight ??= new Map()).set(id, false);
  }

  /** True the first time that the device acknowledges what it was sent. */
  acknowledge(id: number): boolean {
    const awaited = this.#inFlight?.get(id) === false;
    if (awaited) {
      this.#inFlight?.set(id, true);
    }
    return awaited;
  }

  forget(id: number): void {
    this.#inFlight?.delete(id);
    if (!this.#inFlight?.size) {
      this.#inFlight = undefined;
    }
  }
}
