import { APP_SCHEME, type SessionGrant } from '@agenda/contract';

import { sha256 } from '../platform/cipher';
import { type Config, isLoopback, publicUrl } from '../platform/config';
import { Refusal } from '../platform/errors';
import type { Service, Work } from '../platform/service';

import { findLink, issueSecret, markUsed } from './links';
import { vouchForAddress } from './loginEmail';
import { type Guess, withPassword } from './passwords';
import { presentProfile } from './profile';
import { startSession } from './sessions';
import { loadUser } from './users';

/** The only places to which a sign-in code is handed. */
export function redirectAddresses(config: Config): string[] {
  const own = new URL('/app/', publicUrl(config));
  const hosts = isLoopback(own.hostname)
    ? [own.hostname, 'localhost', '127.0.0.1']
    : [own.hostname];
  return [
    `${APP_SCHEME}://auth`,
    ...hosts.map((host) => own.href.replace(own.hostname, host)),
    ...config.APP_REDIRECT_URLS,
  ];
}

export const issueCode = (
  work: Work,
  userId: number,
  challenge: string
): Promise<string> =>
  issueSecret(work, { userId, purpose: 'sign-in', payload: challenge });

export async function signIn(
  service: Service,
  guess: Guess,
  challenge: string
): Promise<string> {
  const code = await withPassword(service, guess, async (work, { id }) => {
    await vouchForAddress(work, id);
    return issueCode(work, id, challenge);
  });
  if (!code) {
    throw new Refusal(401, 'E-mail ou senha incorretos.');
  }
  return code;
}

export async function exchangeCode(
  work: Work,
  code: string,
  verifier: string
): Promise<SessionGrant> {
  const refusal = new Refusal(
    400,
    'Não foi possível concluir a entrada. Tente de novo.'
  );
  const { userId, payload, used } = await findLink(
    work,
    code,
    ['sign-in'],
    refusal
  );
  if (used || sha256(verifier) !== payload) {
    throw refusal;
  }
  await markUsed(work, code, userId);
  return {
    token: await startSession(work, userId),
    profile: presentProfile(work, await loadUser(work, userId)),
  };
}
