import { CompiledQuery } from 'kysely';

import { Batch } from '../batch';
import type { Logger } from '../log';

import type { Db, Engine } from './engine';
import type { WriteContext } from './writeContext';

type Effect = () => void;
type Job<Result> = (
  db: Db,
  afterCommit: (effect: Effect) => void
) => Promise<Result>;

interface Queued {
  job: Job<unknown>;
  askedAt: number;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

const JOBS_PER_COMMIT = 64;

/**
 * Runs writes one at a time on either engine, so no rule has a race. Writes
 * that wait together share one commit, each inside its own savepoint.
 */
export class Writer {
  readonly #queue = new Batch<Queued>(
    (group) => this.#commit(group),
    JOBS_PER_COMMIT
  );

  constructor(
    private readonly engine: Engine,
    private readonly context: WriteContext,
    private readonly log: Logger
  ) {}

  run<Result>(job: Job<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.context.forbid('a write inside a write would wait for itself');
      this.#queue.add({ job, askedAt: performance.now(), resolve, reject });
    });
  }

  idle(): Promise<void> {
    return this.#queue.idle();
  }

  async #commit(group: Queued[]): Promise<void> {
    let effects: Effect[];
    try {
      effects = await this.engine.db
        .connection()
        .execute((db) => this.#transact(db, group));
    } catch (error) {
      group.forEach(({ reject }) => reject(error));
      return;
    } finally {
      this.context.rest();
    }
    for (const effect of effects) {
      try {
        effect();
      } catch (err) {
        this.log.error({ err }, 'effect after commit failed');
      }
    }
  }

  /** Returns what is to happen now that the group is durable, in order. */
  async #transact(db: Db, group: Queued[]): Promise<Effect[]> {
    const run = (text: string): Promise<unknown> =>
      db.executeQuery(CompiledQuery.raw(text));
    const effects: Effect[] = [];
    try {
      await this.engine.beginWrite(
        db,
        Math.max(...group.map(({ askedAt }) => askedAt))
      );
      for (const { job, resolve, reject } of group) {
        const own: Effect[] = [];
        await run('savepoint job');
        try {
          const result = await this.context.run(() =>
            job(db, (effect) => own.push(effect))
          );
          effects.push(...own, () => resolve(result));
        } catch (error) {
          // No savepoint is left if the error ended the whole transaction.
          await run('rollback to job').catch(() => Promise.reject(error));
          effects.push(() => reject(error));
        }
        await run('release job');
      }
      await run('commit');
      return effects;
    } catch (error) {
      await run('rollback').catch(() => undefined);
      throw error;
    }
  }
}
