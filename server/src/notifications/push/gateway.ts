// The WebSocket at /push: the protocol, its limits and the heartbeat.
import type { EventEmitter } from 'node:events';
import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';

import {
  clientFrame,
  CLOSE_CODES,
  greetingFrame,
  PUSH_PATH,
} from '@agenda/contract';
import { type RawData, WebSocketServer } from 'ws';

import { Batch } from '../../platform/batch';
import { sha256 } from '../../platform/cipher';
import { plainTextDetector } from '../../platform/http/transport';
import type { Service } from '../../platform/service';
import { noticeNumber } from '../present';
import type { Signal } from '../signals';

import { Connection, encodeFrame } from './connection';
import { listenersOf } from './listeners';
import { runSocketTasks, type SocketTask } from './sync';

export interface GatewayTiming {
  greetingMs: number;
  heartbeatMs: number;
}

const DEFAULT_TIMING: GatewayTiming = {
  greetingMs: 10_000,
  heartbeatMs: 30_000,
};
const MAX_FRAME_BYTES = 16 * 1024;
const MAX_FRAMES_PER_HEARTBEAT = 5000;
const TASKS_PER_WRITE = 500;
/** Sockets are pinged in turns, never all in one go. */
const HEARTBEAT_TURNS = 30;
/** A sparing link is pinged every three minutes: carriers drop one idle for five. */
const HEARTBEATS_PER_SPARING_PING = 6;
const FORBIDDEN = 403;
const GOING_AWAY = 1001;
const TRY_AGAIN_LATER = 1013;
const PONG = encodeFrame({ type: 'pong' });

function parseJson(data: RawData | string): unknown {
  try {
    return JSON.parse(data.toString());
  } catch {
    return undefined;
  }
}

/** Resolves to the function that closes the gateway. */
export async function openGateway(
  service: Service,
  server: Server,
  timing = DEFAULT_TIMING
): Promise<() => Promise<void>> {
  const listeners = listenersOf(service);
  const isPlainText = plainTextDetector(service.config);
  const sockets = new WebSocketServer({
    noServer: true,
    path: PUSH_PATH,
    maxPayload: MAX_FRAME_BYTES,
    WebSocket: Connection,
    verifyClient: ({ req }, answer) => answer(!isPlainText(req), FORBIDDEN),
  });

  const tasks = new Batch<SocketTask>(
    (group) =>
      service
        .write((work) => runSocketTasks(work, group))
        .catch((err: unknown) => {
          service.log.error({ err }, 'sockets could not sync');
          group.forEach(({ connection }) => connection.close(TRY_AGAIN_LATER));
        }),
    TASKS_PER_WRITE
  );

  function onSignal({ userIds, exceptSessionId, ...news }: Signal): void {
    for (const connection of listeners.ofAll(userIds)) {
      if (connection.sessionId !== exceptSessionId) {
        tasks.add({ ...news, kind: 'resync', connection });
      }
    }
  }

  // Handlers take the socket as `this`, so that none needs a closure.
  function onSignOfLife(this: Connection): void {
    if (++this.framesHeard > MAX_FRAMES_PER_HEARTBEAT) {
      this.terminate();
    }
  }

  function onMessage(this: Connection, data: RawData): void {
    onSignOfLife.call(this);
    if (this.greetingTimer) {
      clearTimeout(this.greetingTimer);
      this.greetingTimer = undefined;
      const greeting = greetingFrame.safeParse(parseJson(data)).data;
      if (greeting?.sessionToken) {
        this.sparing = Boolean(greeting.sparing);
        tasks.add({
          kind: 'greeting',
          connection: this,
          tokenHash: sha256(greeting.sessionToken),
        });
      } else {
        this.close(CLOSE_CODES.signedOut);
      }
      return;
    }
    const frame = clientFrame.safeParse(parseJson(data)).data;
    if (!frame) {
      this.close(CLOSE_CODES.badFrame);
    } else if ('ack' in frame) {
      for (const noticeId of frame.ack.map(noticeNumber)) {
        if (this.acknowledge(noticeId)) {
          tasks.add({ kind: 'ack', connection: this, noticeId });
        }
      }
    } else {
      this.sendFrame(PONG);
    }
  }

  function onClose(this: Connection): void {
    clearTimeout(this.greetingTimer);
    listeners.remove(this);
  }

  // `ws` closes the socket itself, with the code that fits the error.
  const onError = (): void => undefined;
  const turnAway = (connection: Connection): void =>
    connection.close(CLOSE_CODES.signedOut);

  function onUpgrade(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer
  ): void {
    sockets.handleUpgrade(request, stream, head, (connection: Connection) => {
      connection.stream = stream;
      connection.greetingTimer = setTimeout(
        turnAway,
        timing.greetingMs,
        connection
      );
      (connection as EventEmitter)
        .on('message', onMessage)
        .on('ping', onSignOfLife)
        .on('pong', onSignOfLife)
        .on('close', onClose)
        .on('error', onError);
    });
  }

  let turn = 0;
  function beat(): void {
    turn++;
    for (const connection of sockets.clients) {
      const turns =
        HEARTBEAT_TURNS *
        (connection.sparing ? HEARTBEATS_PER_SPARING_PING : 1);
      if (connection.sessionId % turns !== turn % turns) {
        continue;
      }
      if (connection.framesHeard) {
        connection.framesHeard = 0;
        connection.ping();
      } else {
        connection.terminate();
      }
    }
  }

  await service.engine.join({
    onMessage: (message) => onSignal((parseJson(message) ?? {}) as Signal),
    onReconnect: () => onSignal({}),
  });
  listeners.on('signal', onSignal);
  server.on('upgrade', onUpgrade);
  const heartbeat = setInterval(beat, timing.heartbeatMs / HEARTBEAT_TURNS);

  return async () => {
    clearInterval(heartbeat);
    sockets.close();
    sockets.clients.forEach((connection) => connection.close(GOING_AWAY));
    await tasks.idle();
    sockets.clients.forEach((connection) => connection.terminate());
  };
}
