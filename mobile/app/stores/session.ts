import {
  currentInstant,
  type Instant,
  MINUTE_MS,
  shift,
} from '@agenda/contract';
import { create } from 'zustand';

import { deleteAccount, myProfile } from '@app/services/account';
import { restoreClock } from '@app/services/clock';
import { setBackgroundTask } from '@app/services/device/background';
import { forgetAddress } from '@app/services/device/links';
import { discardExport } from '@app/services/device/localFiles';
import { readSecret, writeSecret } from '@app/services/device/secrets';
import { setCredentials } from '@app/services/http';
import { inTurn } from '@app/services/inTurn';
import { push } from '@app/services/push';
import {
  rememberEnded,
  revokeEndedSessions,
  signInOnPage,
  type SignInPage,
} from '@app/services/signIn';
import {
  readVault,
  vaultIsEmpty,
  wipeVault,
  writeVault,
} from '@app/services/vault';

import { cached, clearCache, remember, restoreCache, useCache } from './cache';
import { cancelFollowUps } from './followUps';
import { clearPhotos } from './photos';

interface SessionState {
  /** `unreadable`: the secure store failed, which is not a sign-out. */
  status: 'starting' | 'unreadable' | 'signedOut' | 'signedIn';
  token?: string;
  /** Why the server ended the last sign-in, as far as can be told. */
  ending?: 'expired' | 'maybeDeleted';
}

export const useSession = create<SessionState>(() => ({ status: 'starting' }));
const next = inTurn();
let deletionAskedAt: Instant | undefined;

/** The sign-in's token, once its profile is complete. */
export const memberToken = (): string | undefined =>
  cached(myProfile)?.consentAt ? useSession.getState().token : undefined;

function enter(token: string): void {
  setCredentials({ token, onRejected: () => void leave({ expired: true }) });
  useSession.setState({ status: 'signedIn', token }, true);
}

async function wipeDevice(): Promise<void> {
  // One step failing must not leave the others undone.
  await Promise.allSettled([
    writeSecret('session', null),
    push.forget(),
    setBackgroundTask(false),
  ]);
  await wipeVault();
  discardExport();
}

/** Forgets the account on this device, without telling the server. */
export function leave({ expired = false } = {}): Promise<void> {
  setCredentials(undefined);
  push.hangUp();
  // After an expiry, the same member signs in to reach the same link.
  if (!expired) {
    forgetAddress();
  }
  // An account that still answered well after the request was not deleted by it.
  const lastSeenAt = useCache.getState().checkedAt[myProfile.path] ?? '';
  const cause =
    deletionAskedAt && lastSeenAt < shift(deletionAskedAt, MINUTE_MS)
      ? 'maybeDeleted'
      : 'expired';
  deletionAskedAt = undefined;
  useSession.setState(
    { status: 'signedOut', ending: expired ? cause : undefined },
    true
  );
  cancelFollowUps();
  clearCache();
  clearPhotos();
  return next(wipeDevice);
}

export const restoreSession = (): Promise<void> =>
  next(async () => {
    if (useSession.getState().token) {
      return;
    }
    const token = await readSecret('session').catch(() => undefined);
    // An uninstall takes the vault, and on iOS leaves the keychain.
    if (token && (await vaultIsEmpty())) {
      await Promise.all([wipeDevice(), rememberEnded(token)]);
      useSession.setState({ status: 'signedOut' });
    } else if (token) {
      await restoreClock();
      await restoreCache();
      deletionAskedAt = await readVault('deletionAskedAt');
      enter(token);
    } else {
      useSession.setState({
        status: token === null ? 'signedOut' : 'unreadable',
      });
    }
  });

export async function signIn(page: SignInPage): Promise<void> {
  const grant = await signInOnPage(page);
  if (grant) {
    await next(async () => {
      // In case the app was killed halfway through the last sign-out.
      await wipeDevice();
      await writeSecret('session', grant.token);
      remember(myProfile, grant.profile);
      enter(grant.token);
    });
  }
}

/** Works offline too; the server is told as soon as it can be. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  await Promise.all([leave(), token && rememberEnded(token)]);
  await revokeEndedSessions();
}

/** Noted first, since with its answer lost it looks like an expired sign-in. */
export async function eraseAccount(): Promise<void> {
  deletionAskedAt = currentInstant();
  await writeVault('deletionAskedAt', deletionAskedAt);
  await deleteAccount();
  await leave();
}
