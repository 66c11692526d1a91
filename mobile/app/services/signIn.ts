import { routes, type SessionGrant } from '@agenda/contract';
import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import {
  maybeCompleteAuthSession,
  openAuthSessionAsync,
} from 'expo-web-browser';
import { Platform } from 'react-native';

import { serverUrl, signInRedirect } from './device/address';
import { readSecret, writeSecret } from './device/secrets';
import { asFailure, call, withQuery } from './http';
import { inTurn } from './inTurn';

// On the web the sign-in popup ends on this app, and hands its address back.
maybeCompleteAuthSession();

export type SignInPage = 'sign-in' | 'sign-up';

/** Resolves to undefined if the person closes the sheet. */
export async function signInOnPage(
  page: SignInPage
): Promise<SessionGrant | undefined> {
  // Otherwise the sheet would open on the browser's own error page. A web
  // popup cannot wait for this: it has to open straight from the tap.
  if (Platform.OS !== 'web') {
    await call(routes.service.health);
  }
  const codeVerifier = randomUUID() + randomUUID();
  const digest = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    codeVerifier,
    {
      encoding: CryptoEncoding.BASE64,
    }
  );
  const address = withQuery(`${serverUrl()}/auth/${page}`, {
    redirect_uri: signInRedirect(),
    code_challenge: digest
      .replace(/=/g, '')
      .replace(/\+/g, '-')
      .replace(/\//g, '_'),
  });
  const result = await openAuthSessionAsync(address, signInRedirect(), {
    preferEphemeralSession: true,
  });
  if (result.type !== 'success') {
    return undefined;
  }
  const code = new URL(result.url).searchParams.get('code') ?? '';
  return call(routes.auth.exchangeCode, { body: { code, codeVerifier } });
}

const MAX_ENDED_SESSIONS = 20;
const next = inTurn();

const endedSessions = async (): Promise<string[]> =>
  (await readSecret('endedSessions'))?.split(' ') ?? [];

const storeEnded = (tokens: string[]): Promise<void> =>
  writeSecret(
    'endedSessions',
    tokens.slice(-MAX_ENDED_SESSIONS).join(' ') || null
  );

/** Keeps the token only so that the server can be told, now or once online. */
export const rememberEnded = (token: string): Promise<void> =>
  next(async () => storeEnded([...(await endedSessions()), token]));

export async function revokeEndedSessions(): Promise<void> {
  for (const token of await next(endedSessions)) {
    const headers = { Authorization: `Bearer ${token}` };
    const told = await call(routes.auth.signOut, { config: { headers } }).then(
      () => true,
      (error: unknown) => asFailure(error).status === 401
    );
    if (told) {
      await next(async () =>
        storeEnded((await endedSessions()).filter((other) => other !== token))
      );
    }
  }
}
