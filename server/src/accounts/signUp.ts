// No account exists until the code mailed to its address has been typed.
import { randomInt } from 'node:crypto';

import { MINUTE_MS, shift } from '@agenda/contract';

import { sha256 } from '../platform/cipher';
import { invalid, Refusal } from '../platform/errors';
import type { Scope, Service, Work } from '../platform/service';

import { forgetAttempts, spendAttempt } from './attempts';
import {
  type Claim,
  claimAddress,
  countPhoneGuess,
  honourInvitation,
  needsClaim,
} from './claims';
import { CODE_MINUTES, mailCode } from './mails';
import { hashPassword } from './passwords';
import { issueCode } from './signIn';
import type { SignUpRequest } from './tables';
import { findUserByEmail } from './users';

/** A form that comes again this soon is a second tap. */
const REPEAT_MS = 15_000;
/** Longer than the code, so that a late one can be sent again. */
const REQUEST_MS = 120 * MINUTE_MS;

/** One opening of the sign-up page, in one browser. */
export interface Sheet {
  browser: string;
  /** The PKCE challenge that the sign-in will be bound to. */
  challenge: string;
  address: string;
}

type SignUp = SignUpRequest & { userId: number | null; sentAt: string };

const hashOf = ({ browser, challenge }: Sheet): string =>
  sha256(`${browser} ${challenge}`);

export async function findSignUp(
  { db, now, cipher }: Scope,
  sheet: Sheet
): Promise<SignUp | undefined> {
  const row = await db
    .selectFrom('signUps')
    .select(['request', 'userId', 'sentAt'])
    .where('sheetHash', '=', hashOf(sheet))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return (
    row && {
      ...cipher.open(row.request),
      userId: row.userId,
      sentAt: row.sentAt,
    }
  );
}

async function requireSignUp(scope: Scope, sheet: Sheet): Promise<SignUp> {
  const signUp = await findSignUp(scope, sheet);
  if (!signUp) {
    throw new Refusal(
      400,
      'O código expirou. Preencha de novo para receber outro.'
    );
  }
  return signUp;
}

const isOlderThan = ({ now }: Scope, { sentAt }: SignUp, ms: number): boolean =>
  shift(sentAt, ms) <= now;

async function sendCode(
  work: Work,
  sheet: Sheet,
  { email, passwordHash }: Omit<SignUpRequest, 'code'>,
  repeatMs = 0
): Promise<void> {
  const earlier = await findSignUp(work, sheet);
  // The same code again, so that it does not matter which mail is opened.
  const live =
    earlier?.email === email &&
    !isOlderThan(work, earlier, CODE_MINUTES * MINUTE_MS)
      ? earlier
      : undefined;
  const code = live?.code ?? String(randomInt(1_000_000)).padStart(6, '0');
  const isRepeat = live && !isOlderThan(work, live, repeatMs);
  if (!isRepeat) {
    await spendAttempt(work, 'mailsPerRecipient', email);
    if (work.service.config.SMTP_URL) {
      await mailCode(work, email, code);
    }
  }
  const row = {
    userId: null,
    request: work.cipher.seal({ email, passwordHash, code }),
    sentAt: isRepeat ? live.sentAt : work.now,
    expiresAt: shift(work.now, REQUEST_MS),
  };
  await work.db
    .insertInto('signUps')
    .values({ sheetHash: hashOf(sheet), ...row })
    .onConflict((clash) => clash.column('sheetHash').doUpdateSet(row))
    .execute();
}

export async function startSignUp(
  service: Service,
  sheet: Sheet,
  { email, password }: { email: string; password: string }
): Promise<void> {
  await service.write((work) =>
    spendAttempt(work, 'formsPerAddress', sheet.address)
  );
  const passwordHash = await hashPassword(password);
  await service.write((work) =>
    sendCode(work, sheet, { email, passwordHash }, REPEAT_MS)
  );
}

export const resendCode = async (work: Work, sheet: Sheet): Promise<void> =>
  sendCode(work, sheet, await requireSignUp(work, sheet));

type Outcome = { signInCode: string } | 'hasAccount' | 'needsClaim';

async function openAccount(
  work: Work,
  sheet: Sheet,
  signUp: SignUp,
  claim: Claim
): Promise<Outcome> {
  const { email, passwordHash, code } = signUp;
  const record = work.db
    .updateTable('signUps')
    .where('sheetHash', '=', hashOf(sheet));
  let { userId } = signUp;
  if (!userId) {
    const holder = await findUserByEmail(work, email);
    if (holder?.passwordHash && !holder.addressDoubt) {
      await honourInvitation(work, holder.id);
      return 'hasAccount';
    }
    if (!signUp.isProven && (await needsClaim(work, email))) {
      const request: SignUpRequest = {
        email,
        passwordHash,
        code,
        isProven: true,
      };
      await record.set({ request: work.cipher.seal(request) }).execute();
      return 'needsClaim';
    }
    userId = await claimAddress(work, signUp, claim);
    await record.set({ userId }).execute();
  }
  return { signInCode: await issueCode(work, userId, sheet.challenge) };
}

export async function finishSignUp(
  service: Service,
  sheet: Sheet,
  code: string,
  claim: Claim
): Promise<Outcome> {
  const { email, isProven } = await requireSignUp(service.read(), sheet);
  await service.write((work) =>
    spendAttempt(work, 'codeGuessesPerRecipient', email)
  );
  await countPhoneGuess(service, email, isProven ? claim : {});
  return service.write(async (work) => {
    const signUp = await requireSignUp(work, sheet);
    if (isOlderThan(work, signUp, CODE_MINUTES * MINUTE_MS)) {
      throw invalid({ code: 'Este código expirou. Toque em Reenviar código.' });
    }
    if (signUp.code !== code || signUp.email !== email) {
      throw invalid({
        code: 'Código incorreto. Confira o e-mail que enviamos.',
      });
    }
    await forgetAttempts(work, 'codeGuessesPerRecipient', email);
    return openAccount(work, sheet, { ...signUp, isProven }, claim);
  });
}
