import { EventEmitter } from 'node:events';

import { type Instant, instantFrom } from '@agenda/contract';

import type { Cipher } from './cipher';
import type { Config } from './config';
import type { Db, Engine } from './database/engine';
import { migrate } from './database/migrate';
import { openEngine } from './database/open';
import { WriteContext } from './database/writeContext';
import { Writer } from './database/writer';
import { createLogger, type Logger } from './log';

export type Clock = () => number;

/** What a query needs. */
export interface Scope {
  db: Db;
  now: Instant;
  cipher: Cipher;
  service: Service;
}

/** A scope inside a write transaction. Only one runs at a time, anywhere. */
export interface Work extends Scope {
  afterCommit(effect: () => void): void;
}

export interface Service {
  config: Config;
  log: Logger;
  engine: Engine;
  /** Emitted when mail was queued, so that it need not wait for a timer. */
  wakeups: EventEmitter<{ mail: [] }>;
  /** Sees what is committed and waits for no write. Refused inside one. */
  read(): Scope;
  write<Result>(job: (work: Work) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export interface ServiceOptions {
  clock?: Clock;
  log?: Logger;
}

export async function openService(
  config: Config,
  { clock = Date.now, log = createLogger(config) }: ServiceOptions = {}
): Promise<Service> {
  const context = new WriteContext();
  const engine = await openEngine(config, {
    log,
    beforeRead: () =>
      context.forbid("a read beside a write would miss that write's rows"),
  });
  const writer = new Writer(engine, context, log);
  const close = async (): Promise<void> => {
    await writer.idle();
    await engine.close();
  };
  const cipher = await writer
    .run((db) => migrate(db, engine, config))
    .catch(async (error: unknown) => {
      await close();
      throw error;
    });
  const scopeOver = (db: Db): Scope => ({
    db,
    now: instantFrom(clock()),
    cipher,
    service,
  });
  const service: Service = {
    config,
    log,
    engine,
    wakeups: new EventEmitter(),
    read: () => scopeOver(engine.reader),
    write: (job) =>
      writer.run((db, afterCommit) => job({ ...scopeOver(db), afterCommit })),
    close,
  };
  return service;
}

/** State that each running service has its own of, made on first use. */
export function perService<State>(
  make: (service: Service) => State
): (service: Service) => State {
  const states = new WeakMap<Service, State>();
  return (service) => {
    const state = states.get(service) ?? make(service);
    states.set(service, state);
    return state;
  };
}
