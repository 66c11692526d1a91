import type { Notice } from '@agenda/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { tray } from '@app/services/device/tray';
import type { Destination } from '@app/services/device/trayTypes';
import { bannerOf } from '@app/services/push/entries';
import { push } from '@app/services/push/localPush';
import { useConnection } from '@app/stores/connection';
import { connectPush, followNotices, syncInbox } from '@app/stores/delivery';
import { refreshEssentials, refreshVisible } from '@app/stores/freshness';
import { showToast } from '@components/Toasts';

const isActive = (): boolean => AppState.currentState === 'active';

const refreshEverything = (): Promise<unknown> =>
  Promise.all([refreshVisible(), refreshEssentials(), syncInbox()]);

async function resync(): Promise<void> {
  let firstTime = true;
  const connecting = connectPush(() => {
    // Changes made while the link was down may have had no notice.
    void (firstTime || refreshEverything());
    firstTime = false;
  });
  await Promise.all([connecting, refreshEverything()]);
}

/** Runs while a member is signed in: pushes, polling, banners and taps. */
export function useLiveUpdates(
  open: (destination: Destination) => void,
  pollMs: number | null
): void {
  const { t } = useTranslation();

  useEffect(() => {
    const arrived: Notice[] = [];
    function announce(): void {
      const [first, ...rest] = arrived.splice(0);
      if (!first) {
        return;
      }
      void followNotices([first, ...rest]);
      const { title, body, destination } = bannerOf([first, ...rest]);
      if (isActive()) {
        const action = { label: t('inbox.open'), run: () => open(destination) };
        showToast({ look: 'notice', title, text: body, action });
      }
    }

    const poll =
      pollMs === null
        ? undefined
        : setInterval(() => {
            if (isActive()) {
              void refreshVisible().then(syncInbox);
            }
          }, pollMs);
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        void resync();
      }
    });
    const stops = [
      // A group's notices come in one go, and share one banner.
      push.onReceive((notice) => {
        arrived.push(notice);
        void Promise.resolve().then(announce);
      }),
      tray.onTap(open),
      useConnection.subscribe((now, before) => {
        if (now.connected && !before.connected) {
          void resync();
        }
      }),
    ];
    void resync();

    return () => {
      clearInterval(poll);
      appState.remove();
      stops.forEach((stop) => stop());
      push.hangUp();
    };
  }, [open, pollMs, t]);
}
