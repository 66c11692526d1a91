// The socket to the backend. React Native's WebSocket neither reconnects nor
// notices a dead link, and lacks the globals that reconnection libraries use.
import {
  CLOSE_CODES,
  MAX_IDS_PER_REQUEST,
  type Notice,
  PUSH_PATH,
  type ServerFrame,
} from '@agenda/contract';

import { serverUrl } from '../device/address';

import type { ServerSignals } from './PushService';

const HEARTBEAT_MS = 25_000;
const FIRST_RETRY_MS = 5000;
const MAX_RETRY_MS = 30_000;

interface LinkHandlers extends ServerSignals {
  /** The notices are confirmed to the server once this resolves. */
  onNotices(notices: Notice[]): Promise<unknown>;
}

/** Random, so that the phones that a restart dropped do not return together. */
export const retryDelay = (failures: number): number =>
  Math.min(MAX_RETRY_MS, FIRST_RETRY_MS * 2 ** failures) *
  (0.05 + 0.95 * Math.random());

export class PushLink {
  private socket: WebSocket | undefined;
  private timers: Partial<
    Record<'retry' | 'heartbeat', ReturnType<typeof setTimeout>>
  > = {};
  private failures = 0;

  constructor(
    private readonly sessionToken: string,
    private readonly handlers: LinkHandlers
  ) {}

  /** Starts afresh, since a link that slept may be dead and not know it. */
  connect(): void {
    this.close();
    const socket = new WebSocket(
      serverUrl().replace(/^http/, 'ws') + PUSH_PATH
    );
    const gathered: Notice[] = [];
    let holding = true;
    let heard = false;
    this.socket = socket;

    // The backlog is one group, as is whatever comes while a group is shown.
    const handOver = async (): Promise<void> => {
      holding = true;
      while (gathered.length && socket === this.socket) {
        const notices = gathered.splice(0);
        await this.handlers.onNotices(notices);
        const ids = notices.map(({ id }) => id);
        while (ids.length) {
          this.send(socket, { ack: ids.splice(0, MAX_IDS_PER_REQUEST) });
        }
      }
      holding = false;
    };
    // What could not be shown stays unconfirmed, and comes again.
    const retryLater = (): void =>
      socket === this.socket ? this.retry() : undefined;

    const beat = (): void => {
      this.after('heartbeat', HEARTBEAT_MS, () => {
        if (!heard) {
          return this.retry();
        }
        heard = false;
        this.send(socket, { type: 'ping' });
        beat();
      });
    };
    beat();

    socket.onopen = () =>
      this.send(socket, { sessionToken: this.sessionToken });
    socket.onmessage = ({ data }) => {
      const frame = JSON.parse(String(data)) as ServerFrame;
      heard = true;
      if ('id' in frame) {
        gathered.push(frame);
        if (!holding) {
          handOver().catch(retryLater);
        }
      } else if (frame.type === 'caught_up') {
        handOver().then(() => {
          this.failures = 0;
          this.handlers.onCaughtUp();
        }, retryLater);
      } else if (frame.type === 'inbox_changed') {
        this.handlers.onInboxChanged(frame);
      }
    };
    socket.onclose = ({ code }) => {
      this.retry();
      if (code === CLOSE_CODES.signedOut || code === CLOSE_CODES.noPushToken) {
        this.handlers.onRefused();
      }
    };
  }

  close(): void {
    Object.values(this.timers).forEach(clearTimeout);
    if (this.socket) {
      Object.assign(this.socket, {
        onopen: null,
        onmessage: null,
        onclose: null,
      });
      this.socket.close();
      this.socket = undefined;
    }
  }

  private retry(): void {
    this.close();
    this.after('retry', retryDelay(this.failures++), () => this.connect());
  }

  private after(
    name: keyof PushLink['timers'],
    ms: number,
    run: () => void
  ): void {
    this.timers[name] = setTimeout(run, ms);
  }

  private send(socket: WebSocket, frame: object): void {
    if (socket.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify(frame));
    }
  }
}
