// Keeps the push link, the inbox, the tray and the badge in step.
import { kindOf, type Notice, type NoticeSubject } from '@agenda/contract';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { myProfile } from '@app/services/account';
import { setBackgroundTask } from '@app/services/device/background';
import { tray } from '@app/services/device/tray';
import type { Permission } from '@app/services/device/trayTypes';
import { inbox, myPrefs, patchPrefs } from '@app/services/notices';
import { isOutdated } from '@app/services/push/entries';
import { push } from '@app/services/push/localPush';

import { cached, refresh, remember } from './cache';
import { refreshEssentials, refreshVisible } from './freshness';
import { syncReminders } from './reminders';
import { restoreSession, useSession } from './session';

/** Under the 30 seconds that iOS gives a background task. */
const BACKGROUND_LIMIT_MS = 15_000;

const AFFECTED_PATHS: Partial<Record<keyof NoticeSubject, string[]>> = {
  eventId: ['/events', '/reservations'],
  reservationId: ['/reservations'],
  newsId: ['/news'],
};

export const usePermission = create<{ permission?: Permission }>(() => ({}));

/** The sign-in's token, once its profile is complete. */
const memberToken = (): string | undefined =>
  cached(myProfile)?.consentAt ? useSession.getState().token : undefined;

export async function syncInbox(): Promise<void> {
  // Listed first, so that an entry newer than the answer is left alone.
  const shown = await tray.shownIds();
  const token = memberToken();
  const page = token && (await refresh(inbox)) && cached(inbox);
  if (!page || token !== memberToken()) {
    return;
  }
  await Promise.all([
    tray.setBadge(page.unreadCount),
    ...shown.filter((id) => isOutdated(id, page)).map(tray.dismiss),
    // Without permission or a link, polling is what raises the banner.
    push.receive(page.items.filter(({ readAt }) => !readAt)),
  ]);
}

/** Refreshes whatever these notices may have changed. */
export async function followNotices(notices: Notice[]): Promise<void> {
  const paths = notices.flatMap(({ type }) => {
    const opens = kindOf(type)?.opens;
    return (opens && AFFECTED_PATHS[opens]) || [];
  });
  await Promise.all([syncInbox(), refreshVisible(), refreshEssentials(paths)]);
}

/** Makes the server's push token for this sign-in match the permission. */
async function syncPushToken(sessionToken: string): Promise<string | null> {
  usePermission.setState({ permission: await tray.permission() });
  void syncReminders();
  const pushToken = await push.register();
  if (
    sessionToken === memberToken() &&
    (await refresh(myPrefs)) &&
    cached(myPrefs)?.pushToken !== pushToken
  ) {
    const prefs = await patchPrefs({ pushToken }).catch(() => undefined);
    if (prefs && sessionToken === memberToken()) {
      remember(myPrefs, prefs);
    }
  }
  return pushToken;
}

/** Opens a fresh link if the permission allows, and tells whether it did. */
export async function connectPush(onCaughtUp?: () => void): Promise<boolean> {
  const token = memberToken();
  const pushToken = token && (await syncPushToken(token));
  if (token !== memberToken()) {
    return false;
  }
  if (!token || !pushToken) {
    push.hangUp();
    return false;
  }
  const onInboxChanged = (): void =>
    void Promise.all([syncInbox(), refresh(myPrefs)]);
  push.listen(token, {
    onInboxChanged,
    onCaughtUp() {
      // What another device did while the link was opening was not signalled.
      onInboxChanged();
      onCaughtUp?.();
    },
    // The HTTP answer decides: a 401 signs out, a lost token is sent again.
    onRefused: () => void syncPushToken(token),
  });
  await setBackgroundTask(true).catch(() => undefined);
  return true;
}

export async function askPermission(): Promise<void> {
  await tray.askPermission();
  await connectPush();
}

export async function collectInBackground(): Promise<void> {
  await restoreSession();
  let timer: ReturnType<typeof setTimeout> | undefined;
  await new Promise<void>((resolve, reject) => {
    timer = setTimeout(resolve, BACKGROUND_LIMIT_MS);
    connectPush(resolve).then((connected) => connected || resolve(), reject);
  }).finally(() => clearTimeout(timer));
  if (memberToken()) {
    await Promise.all([syncInbox(), refreshEssentials()]);
    await syncReminders();
  }
  if (AppState.currentState !== 'active') {
    push.hangUp();
  }
}
