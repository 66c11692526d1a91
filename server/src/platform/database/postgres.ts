import { randomUUID } from 'node:crypto';

import { CompiledQuery, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import type { Logger } from '../log';

import type { Db, Engine, EngineOptions, PeerListener } from './engine';

const CHANNEL = 'agenda_signals';
const WRITE_LOCK = 20_270_106;
// A frozen instance must not keep the write lock from the others. PgBouncer
// would refuse the timeout as a parameter of the connection.
const BEGIN_WRITE = CompiledQuery.raw(
  `begin isolation level read committed;
  set local idle_in_transaction_session_timeout = '30s';
  select pg_advisory_xact_lock(${WRITE_LOCK})`
);
const RELISTEN_MS = 500;
const PROBE_MS = 15_000;

pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Keeps a LISTEN connection up until the returned function is called. */
async function keepListening(
  options: pg.ClientConfig,
  listener: PeerListener,
  log: Logger
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  const listen = async (): Promise<void> => {
    const attempt = new pg.Client({ ...options, query_timeout: PROBE_MS });
    client = attempt;
    attempt.on('error', (err) => log.warn({ err }, 'signal link lost'));
    attempt.on('notification', ({ payload = '' }) =>
      listener.onMessage(payload)
    );
    attempt.once('end', () => {
      clearTimeout(timer);
      if (!stopped) {
        timer = setTimeout(relisten, RELISTEN_MS);
      }
    });
    const hangUp = (): void => void attempt.connection.stream.destroy();
    try {
      await attempt.connect();
      await attempt.query(`listen ${CHANNEL}`);
    } catch (error) {
      hangUp();
      throw error;
    }
    // A link that dies silently would otherwise look idle for ever.
    timer = setInterval(
      () => void attempt.query('select').catch(hangUp),
      PROBE_MS
    );
  };
  const relisten = (): void => {
    listen().then(listener.onReconnect, (err: unknown) =>
      log.debug({ err }, 'signal link still down')
    );
  };

  await listen();
  return async () => {
    stopped = true;
    clearTimeout(timer);
    await client.end();
  };
}

/** pg_restore makes every table anew, here or in another cluster. */
async function takeRestoreMark(db: Db): Promise<boolean> {
  const { home, here } = await db
    .selectFrom('meta')
    .select([
      'home',
      sql<string>`(select system_identifier from pg_control_system()) || '/' || tableoid`.as(
        'here'
      ),
    ])
    .executeTakeFirstOrThrow();
  if (home !== here) {
    await db.updateTable('meta').set({ home: here }).execute();
  }
  return home !== null && home !== here;
}

export function openPostgres(
  connectionString: string,
  { log, beforeRead }: EngineOptions
): Engine {
  const options: pg.ClientConfig = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    query_timeout: 60_000,
  };
  const pool = new pg.Pool(options);
  // The failing query reports the error; unheard, it would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'database connection lost'))
  );
  const handle = (beforeQuery?: () => void): Db =>
    new Kysely({
      dialect: new PostgresDialect({
        pool: {
          connect() {
            beforeQuery?.();
            return pool.connect();
          },
          end: () => pool.end(),
        },
      }),
    });
  const sender = randomUUID();
  let stopListening: (() => Promise<void>) | undefined;

  return {
    name: 'postgres',
    db: handle(),
    reader: handle(beforeRead),
    async beginWrite(db) {
      await db.executeQuery(BEGIN_WRITE);
    },
    integers: (values) => sql`(select unnest(${values}::bigint[]) as value)`,
    texts: (values) => sql`(select unnest(${values}::text[]) as value)`,
    pairs: (values) =>
      sql`(select key::integer, value from json_each_text(${JSON.stringify(values)}))`,
    takeRestoreMark,
    async tellPeers(transaction, message) {
      await sql`select pg_notify(${CHANNEL}, ${sender + message})`.execute(
        transaction
      );
    },
    async join({ onMessage, onReconnect }) {
      const fromPeers = (payload: string): void => {
        if (!payload.startsWith(sender)) {
          onMessage(payload.slice(sender.length));
        }
      };
      stopListening = await keepListening(
        options,
        { onMessage: fromPeers, onReconnect },
        log
      );
    },
    scrub: () => undefined,
    async close() {
      await stopListening?.();
      await pool.end();
    },
  };
}
