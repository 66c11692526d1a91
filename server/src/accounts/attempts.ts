// Limits on guessing and on causing mail. They live in the database, so every
// instance counts together.
import { DAY_MS, HOUR_MS, MINUTE_MS, shift } from '@agenda/contract';

import { Refusal } from '../platform/errors';
import type { Scope, Work } from '../platform/service';

// An address may be a whole conference's Wi-Fi, so its limits are wide and
// only failed sign-ins count against it.
const LIMITS = {
  guessesPerAccount: { max: 10, windowMs: 15 * MINUTE_MS },
  failuresPerAddress: { max: 1000, windowMs: 15 * MINUTE_MS },
  formsPerAddress: { max: 5000, windowMs: HOUR_MS },
  mailsPerRecipient: { max: 5, windowMs: HOUR_MS },
  codeGuessesPerRecipient: { max: 10, windowMs: HOUR_MS },
  phoneGuessesPerAccount: { max: 5, windowMs: DAY_MS },
  resendsPerNotice: { max: 1, windowMs: HOUR_MS },
  emailChangesPerAccount: { max: 10, windowMs: HOUR_MS },
};
type Limit = keyof typeof LIMITS;

const keyOf = ({ cipher }: Scope, limit: Limit, who: string): string =>
  cipher.fingerprint(`${limit}:${who}`);

export async function hasRoom(
  scope: Scope,
  limit: Limit,
  who: string
): Promise<boolean> {
  const used = await scope.db
    .selectFrom('attempts')
    .select('count')
    .where('key', '=', keyOf(scope, limit, who))
    .where('expiresAt', '>', scope.now)
    .executeTakeFirst();
  return (used?.count ?? 0) < LIMITS[limit].max;
}

export async function requireRoom(
  scope: Scope,
  limit: Limit,
  who: string
): Promise<void> {
  if (!(await hasRoom(scope, limit, who))) {
    const { windowMs } = LIMITS[limit];
    const wait =
      windowMs > HOUR_MS
        ? `${windowMs / HOUR_MS} horas`
        : `${windowMs / MINUTE_MS} minutos`;
    throw new Refusal(
      429,
      limit === 'mailsPerRecipient'
        ? `Já foram pedidos muitos e-mails para este endereço. Use o último que chegou, ou aguarde até ${wait}.`
        : `Muitas tentativas. Aguarde até ${wait} e tente de novo.`
    );
  }
}

export async function countAttempt(
  work: Work,
  limit: Limit,
  who: string
): Promise<void> {
  const key = keyOf(work, limit, who);
  await work.db
    .deleteFrom('attempts')
    .where('key', '=', key)
    .where('expiresAt', '<=', work.now)
    .execute();
  await work.db
    .insertInto('attempts')
    .values({
      key,
      count: 1,
      expiresAt: shift(work.now, LIMITS[limit].windowMs),
    })
    .onConflict((clash) =>
      clash
        .column('key')
        .doUpdateSet((eb) => ({ count: eb('attempts.count', '+', 1) }))
    )
    .execute();
}

export async function spendAttempt(
  work: Work,
  limit: Limit,
  who: string
): Promise<void> {
  await requireRoom(work, limit, who);
  await countAttempt(work, limit, who);
}

export async function forgetAttempts(
  work: Work,
  limit: Limit,
  who: string
): Promise<void> {
  await work.db
    .deleteFrom('attempts')
    .where('key', '=', keyOf(work, limit, who))
    .execute();
}
