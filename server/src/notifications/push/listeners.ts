import { EventEmitter } from 'node:events';

import { perService } from '../../platform/service';
import type { Signal } from '../signals';

import type { Connection } from './connection';

const MAX_SOCKETS_PER_MEMBER = 20;
const NONE: Connection[] = [];

/** The signed-in sockets of this instance, by member. */
export class Listeners extends EventEmitter<{ signal: [Signal] }> {
  readonly #byMember = new Map<number, Connection[]>();

  of(userId: number): Connection[] {
    return this.#byMember.get(userId) ?? NONE;
  }

  /** Everyone's, if no members are named. */
  ofAll(userIds: Iterable<number> = this.#byMember.keys()): Connection[] {
    const connections: Connection[] = [];
    for (const userId of userIds) {
      connections.push(...this.of(userId));
    }
    return connections;
  }

  add(connection: Connection): void {
    const sockets = this.of(connection.userId).concat(connection);
    if (sockets.length > MAX_SOCKETS_PER_MEMBER) {
      sockets.shift()?.terminate();
    }
    this.#byMember.set(connection.userId, sockets);
  }

  remove(connection: Connection): void {
    const rest = this.of(connection.userId).filter(
      (other) => other !== connection
    );
    if (rest.length) {
      this.#byMember.set(connection.userId, rest);
    } else {
      this.#byMember.delete(connection.userId);
    }
  }
}

export const listenersOf = perService(() => new Listeners());
