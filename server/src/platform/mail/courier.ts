// Sends what is queued, in order of rank, and backs off when SMTP says to.
import { MINUTE_MS, shift } from '@agenda/contract';
import type { Selectable } from 'kysely';

import type { Service, Work } from '../service';

import { RANKS } from './queue';
import type { MailTables } from './tables';
import { type Mail, PARALLEL_SENDS, type Transport } from './transport';
import { type SmtpError, type Verdict, verdictOn } from './verdict';

/** Ample for one send, given the transport's timeouts. */
const LEASE_MS = 3 * MINUTE_MS;
const FIRST_PAUSE_MS = 15_000;
const LONGEST_PAUSE_MS = 5 * MINUTE_MS;
const LONGEST_DEFERRAL_MS = 30 * MINUTE_MS;
/** After a failure, one more mail goes in parallel for each so many accepted. */
const ACCEPTED_PER_STEP = 10;

type Row = Selectable<MailTables['mailQueue']>;

export interface Parcel {
  mail: Mail;
  onAccepted?(work: Work): Promise<void>;
}

/** Null if the mail has lost its point. */
export type Composer = (
  work: Work,
  userId: number,
  ref: number
) => Promise<Parcel | null>;

export interface MailHandlers {
  composers: Record<string, Composer>;
  onRefused(work: Work, address: string): Promise<void>;
}

const backoff = (doublings: number, longest = LONGEST_PAUSE_MS): number =>
  Math.min(FIRST_PAUSE_MS * 2 ** doublings, longest);

export class Courier {
  #acceptedInARow = 0;
  /** A restart may have mended the settings, so it probes at once. */
  #hasTried = false;

  constructor(
    private readonly service: Service,
    private readonly transport: Transport,
    private readonly handlers: MailHandlers
  ) {}

  async deliver(stopping: AbortSignal): Promise<void> {
    const { service } = this;
    while (!stopping.aborted) {
      const taken = await service.write((work) => this.#take(work));
      if (!taken) {
        return;
      }
      const verdicts = await Promise.all(
        taken.map(([row, parcel]) => this.#send(row, parcel))
      );
      await this.#adjustPace(verdicts);
    }
  }

  /** Leases a few mails, so that no other instance takes them. Null if none is due. */
  async #take(work: Work): Promise<[Row, Parcel][] | null> {
    const { db, now } = work;
    const { failures, failedAt } = await db
      .selectFrom('mailState')
      .selectAll()
      .executeTakeFirstOrThrow();
    if (failures) {
      this.#acceptedInARow = 0;
    }
    const hasWaited = (ms: number): boolean =>
      failures < 2 || !this.#hasTried || shift(failedAt, ms) <= now;
    if (!hasWaited(FIRST_PAUSE_MS)) {
      return null;
    }
    const rows = await db
      .selectFrom('mailQueue')
      .selectAll()
      .where('dueAt', '<=', now)
      .where('expiresAt', '>', now)
      // Someone who waits for a code does not sit out a long pause.
      .$if(!hasWaited(backoff(failures - 2)), (all) =>
        all.where('rank', '=', RANKS.awaited).where('tries', '=', 0)
      )
      .orderBy('rank')
      .orderBy('id')
      .limit(
        Math.min(
          PARALLEL_SENDS,
          1 + Math.floor(this.#acceptedInARow / ACCEPTED_PER_STEP)
        )
      )
      .execute();
    const taken: [Row, Parcel][] = [];
    for (const row of rows) {
      const parcel = row.mail
        ? { mail: work.cipher.open(row.mail) }
        : await this.handlers.composers[row.kind]?.(
            work,
            row.userId ?? 0,
            row.ref ?? 0
          );
      if (parcel) {
        taken.push([row, parcel]);
        await postpone(work, row, LEASE_MS);
      } else {
        await remove(work, row);
      }
    }
    return rows.length ? taken : null;
  }

  async #send(row: Row, { mail, onAccepted }: Parcel): Promise<Verdict> {
    const { service } = this;
    this.#hasTried = true;
    const verdict = await this.transport.send(mail, row.userId).then(
      (): Verdict => 'accepted',
      (err: SmtpError) => {
        const outcome = verdictOn(err);
        service.log.warn(
          { err, outcome, smtpCode: err.responseCode, command: err.command },
          'mail not accepted'
        );
        return outcome;
      }
    );
    await service.write(async (work) => {
      if (verdict === 'accepted') {
        await remove(work, row);
        await onAccepted?.(work);
      } else if (verdict === 'refused') {
        await remove(work, row);
        await this.handlers.onRefused(work, mail.to);
      } else {
        const longest =
          verdict === 'deferred' ? LONGEST_DEFERRAL_MS : undefined;
        await postpone(work, row, backoff(row.tries + 1, longest));
      }
    });
    return verdict;
  }

  /** One throttled mail may be its own fault, so only a second pauses the queue. */
  async #adjustPace(verdicts: Verdict[]): Promise<void> {
    const has = (verdict: Verdict): boolean => verdicts.includes(verdict);
    const failed = has('blocked') || has('throttled');
    const changesState = failed || (verdicts.length && !this.#acceptedInARow);
    this.#acceptedInARow = failed ? 0 : this.#acceptedInARow + verdicts.length;
    if (changesState) {
      await this.service.write(async ({ db, now }) => {
        const state = await db
          .selectFrom('mailState')
          .select('failures')
          .executeTakeFirstOrThrow();
        const failures = failed
          ? Math.max(state.failures + 1, has('blocked') ? 2 : 1)
          : 0;
        await db
          .updateTable('mailState')
          .set({ failures, failedAt: now })
          .execute();
      });
    }
  }
}

const postpone = ({ db, now }: Work, row: Row, ms: number): Promise<unknown> =>
  db
    .updateTable('mailQueue')
    .set({ dueAt: shift(now, ms), tries: row.tries + 1 })
    .where('id', '=', row.id)
    .execute();

const remove = ({ db }: Work, { id }: Row): Promise<unknown> =>
  db.deleteFrom('mailQueue').where('id', '=', id).execute();
