// What must stay undone after a restore. Each entry is kept outside the
// database, and its id inside, so one whose id is missing was rolled back.
import { randomUUID } from 'node:crypto';
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Scope, Work } from './service';

export interface Revocation {
  of: 'account' | 'password' | 'staffFlag' | 'signIn';
  /** The account's `subject`, or the hash of a sign-in's token. */
  key: string;
}

type Entry = Revocation & { id: string };

const journalOf = ({ service }: Scope): string =>
  join(service.config.DATA_DIR, 'revocations.log');

const noteApplied = ({ db }: Work, { id }: Entry): Promise<unknown> =>
  db.insertInto('revocations').values({ id }).execute();

export async function recordRevocation(
  work: Work,
  revocation: Revocation
): Promise<void> {
  const entry = { ...revocation, id: randomUUID() };
  await noteApplied(work, entry);
  // The break comes first, so that a line cut short spoils no other.
  const line = `\n${work.cipher.seal(entry).toString('base64')}`;
  work.afterCommit(() =>
    appendFileSync(journalOf(work), line, { flush: true })
  );
}

function readJournal(scope: Scope): Entry[] {
  const file = journalOf(scope);
  const lines = existsSync(file) ? readFileSync(file, 'utf8').split('\n') : [];
  return lines.filter(Boolean).flatMap((line) => {
    try {
      return scope.cipher.open<Entry>(Buffer.from(line, 'base64'));
    } catch (err) {
      scope.service.log.warn({ err }, 'unreadable revocation skipped');
      return [];
    }
  });
}

export async function replayRevocations(
  work: Work,
  apply: (work: Work, revocation: Revocation) => Promise<void>
): Promise<void> {
  const rows = await work.db.selectFrom('revocations').select('id').execute();
  const applied = new Set(rows.map(({ id }) => id));
  for (const entry of readJournal(work)) {
    if (!applied.has(entry.id)) {
      await apply(work, entry);
      await noteApplied(work, entry);
      applied.add(entry.id);
    }
  }
}
