import { APP_SCHEME, type SessionGrant } from '@agenda/contract';

import { sha256 } from '../platform/cipher';
import { type Config, isLoopback, publicUrl } from '../platform/config';
import { conflict, Refusal } from '../platform/errors';
import type { Service, Work } from '../platform/service';

import { spendAttempt } from './attempts';
import { issueSecret, redeemLink } from './links';
import { mailLink } from './mails';
import { hashPassword, withPassword } from './passwords';
import { presentProfile } from './profile';
import { startSession } from './sessions';
import { createUser, findUserByEmail, loadUser } from './users';

export interface Credentials {
  email: string;
  password: string;
  address: string;
  /** The PKCE challenge that the code will be bound to. */
  challenge: string;
}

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

const issueCode = (
  work: Work,
  userId: number,
  challenge: string
): Promise<string> =>
  issueSecret(work, { userId, purpose: 'sign-in', payload: challenge });

export async function signIn(
  service: Service,
  credentials: Credentials
): Promise<string> {
  const code = await withPassword(service, credentials, (work, user) =>
    issueCode(work, user.id, credentials.challenge)
  );
  if (!code) {
    throw new Refusal(401, 'E-mail ou senha incorretos.');
  }
  return code;
}

export async function signUp(
  service: Service,
  { email, password, address, challenge }: Credentials
): Promise<string> {
  await service.write((work) => spendAttempt(work, 'formsPerAddress', address));
  const passwordHash = await hashPassword(password);
  return service.write(async (work) => {
    if (await findUserByEmail(work, email)) {
      throw conflict(
        'Este e-mail já tem conta. Entre ou redefina a senha.',
        'email'
      );
    }
    const user = await createUser(work, email, passwordHash);
    await mailLink(work, user.id, 'confirm', email);
    return issueCode(work, user.id, challenge);
  });
}

export async function exchangeCode(
  work: Work,
  code: string,
  verifier: string
): Promise<SessionGrant> {
  const { userId, payload } = await redeemLink(work, code, ['sign-in']);
  if (sha256(verifier) !== payload) {
    throw new Refusal(
      400,
      'Não foi possível concluir a entrada. Tente de novo.'
    );
  }
  return {
    token: await startSession(work, userId),
    profile: presentProfile(work, await loadUser(work, userId)),
  };
}
