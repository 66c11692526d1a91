// The push link: its permission, its token and what the server signals on it.
import { create } from 'zustand';

import { myProfile } from '@app/services/account';
import { myAppointments } from '@app/services/agenda';
import { alarmsMayBeLate } from '@app/services/device/alarms';
import { setBackgroundTask } from '@app/services/device/background';
import { tray } from '@app/services/device/tray';
import type { Permission } from '@app/services/device/trayTypes';
import { myPrefs, patchPrefs } from '@app/services/notices';
import { push } from '@app/services/push';

import { cached, refresh } from './cache';
import { refreshSoon, runSoon } from './followUps';
import { syncInbox } from './inbox';
import { syncReminders } from './reminders';
import { memberToken } from './session';

export const usePermission = create<{
  permission?: Permission;
  alarmsLate?: boolean;
}>(() => ({}));

/** Makes the server's push token for this sign-in match the permission. */
async function syncPushToken(sessionToken: string): Promise<string | null> {
  usePermission.setState({
    permission: await tray.permission(),
    alarmsLate: await alarmsMayBeLate(),
  });
  void syncReminders();
  const pushToken = await push.register();
  if (
    sessionToken === memberToken() &&
    (await refresh(myPrefs)) &&
    cached(myPrefs)?.pushToken !== pushToken
  ) {
    await patchPrefs({ pushToken }).catch(() => undefined);
  }
  return pushToken;
}

/** Opens a fresh link if the permission allows, and tells whether it did. */
export async function connectPush(onCaughtUp: () => void): Promise<boolean> {
  const token = memberToken();
  const pushToken = token && (await syncPushToken(token));
  if (token !== memberToken()) {
    return false;
  }
  if (!token || !pushToken) {
    push.hangUp();
    return false;
  }
  push.listen(token, {
    onInboxChanged({ prefs }) {
      // The tray may be wrong, which matters most when the app is not open.
      runSoon('tray', syncInbox, { evenInBackground: true });
      if (prefs) {
        refreshSoon(myPrefs, { evenInBackground: true });
        refreshSoon(myProfile);
      }
    },
    onAgendaChanged: () => void refresh(myAppointments),
    onCaughtUp,
    // The HTTP answer decides: a 401 signs out, a lost token is sent again.
    onRefused: () => void syncPushToken(token),
  });
  await setBackgroundTask(true).catch(() => undefined);
  return true;
}
