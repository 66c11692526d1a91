// The socket to the backend. React Native's WebSocket neither reconnects nor
// notices a dead link, and lacks the globals that reconnection libraries use.
import {
  CLOSE_CODES,
  type greetingFrame,
  MAX_IDS_PER_REQUEST,
  MINUTE_MS,
  type Notice,
  PUSH_PATH,
  type ServerFrame,
} from '@agenda/contract';
import type * as z from 'zod';

import { serverUrl } from '../device/address';
import { timersAreStopped } from '../device/foreground';

import type { ServerSignals } from './PushService';

const ANSWER_MS = 25_000;
const FIRST_RETRY_MS = 5000;
const BRISK = { pingMs: 25_000, maxRetryMs: 30_000 };
const SPARING = { pingMs: 4 * MINUTE_MS, maxRetryMs: 2 * MINUTE_MS };

interface LinkHandlers extends ServerSignals {
  /** The notices are confirmed to the server if this resolves. */
  onNotices(notices: Notice[]): Promise<unknown>;
}

/** Random, so that the phones that a restart dropped do not return together. */
export const retryDelay = (failures: number, { maxRetryMs } = BRISK): number =>
  Math.min(maxRetryMs, FIRST_RETRY_MS * 2 ** failures) *
  (0.05 + 0.95 * Math.random());

export class PushLink {
  private readonly pace: typeof BRISK;
  private socket: WebSocket | undefined;
  /** For whichever is next: a ping, the end of the wait for one, or a retry. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;

  constructor(
    private readonly greeting: z.infer<typeof greetingFrame>,
    private readonly handlers: LinkHandlers
  ) {
    this.pace = greeting.sparing ? SPARING : BRISK;
  }

  /** Starts afresh, since a link that slept may be dead and not know it. */
  connect(): void {
    this.close();
    const socket = new WebSocket(
      serverUrl().replace(/^http/, 'ws') + PUSH_PATH
    );
    const gathered: Notice[] = [];
    let holding = true;
    this.socket = socket;
    this.awaitAnswer();

    // The backlog is one group, as is whatever comes while a group is shown.
    const handOver = async (): Promise<void> => {
      holding = true;
      while (gathered.length && socket === this.socket) {
        await this.showAndConfirm(socket, gathered.splice(0));
      }
      holding = false;
    };

    socket.onopen = () => this.send(socket, this.greeting);
    socket.onmessage = ({ data }) => {
      const frame = JSON.parse(String(data)) as ServerFrame;
      this.after(this.pace.pingMs, () => {
        this.send(socket, { type: 'ping' });
        this.awaitAnswer();
      });
      if ('id' in frame) {
        gathered.push(frame);
        if (!holding) {
          void handOver();
        }
      } else if (frame.type === 'caught_up') {
        this.failures = 0;
        void handOver().then(() => this.handlers.onCaughtUp());
      } else if (frame.type === 'inbox_changed') {
        this.handlers.onInboxChanged(frame);
      } else if (frame.type === 'agenda_changed') {
        this.handlers.onAgendaChanged();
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
    clearTimeout(this.timer);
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

  private async showAndConfirm(
    socket: WebSocket,
    notices: Notice[]
  ): Promise<void> {
    try {
      await this.handlers.onNotices(notices);
    } catch {
      // They stay unconfirmed, and wait in the inbox for the app to be opened.
      return this.handlers.onInboxChanged({});
    }
    const ids = notices.map(({ id }) => id);
    while (ids.length) {
      this.send(socket, { ack: ids.splice(0, MAX_IDS_PER_REQUEST) });
    }
  }

  private awaitAnswer(): void {
    this.after(ANSWER_MS, () => this.retry());
  }

  private retry(): void {
    const failures = this.failures++;
    this.close();
    if (failures === 0 && timersAreStopped()) {
      this.connect();
    } else {
      this.after(retryDelay(failures, this.pace), () => this.connect());
    }
  }

  private after(ms: number, run: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(run, ms);
  }

  private send(socket: WebSocket, frame: object): void {
    if (socket.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify(frame));
    }
  }
}
