import type { Notice } from '@agenda/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isInForeground,
  onForegroundChange,
} from '@app/services/device/foreground';
import { tray } from '@app/services/device/tray';
import type { Destination } from '@app/services/device/trayTypes';
import { push } from '@app/services/push';
import { bannerOf } from '@app/services/push/entries';
import { applyNotices } from '@app/stores/afterPush';
import { useConnection } from '@app/stores/connection';
import { followInbox } from '@app/stores/inbox';
import { disconnect, poll, resync } from '@app/stores/resync';
import { showToast } from '@components/Toasts';

/** Runs while a member is signed in: pushes, polling, banners and taps. */
export function useLiveUpdates(
  open: (destination: Destination) => void,
  pollMs: number | null
): void {
  const { t } = useTranslation();

  useEffect(() => {
    const arrived: Notice[] = [];
    function announce(): void {
      const notices = arrived.splice(0);
      const banner = bannerOf(notices);
      if (notices.length) {
        applyNotices(notices);
      }
      if (banner && isInForeground()) {
        const { title, body, destination } = banner;
        const action = { label: t('inbox.open'), run: () => open(destination) };
        showToast({ look: 'notice', title, text: body, action });
      }
    }

    const polling =
      pollMs === null
        ? undefined
        : setInterval(() => void (isInForeground() && poll()), pollMs);
    const stops = [
      // A group's notices come in one go, and share one banner.
      push.onReceive((notice) => {
        arrived.push(notice);
        void Promise.resolve().then(announce);
      }),
      tray.onTap(open),
      followInbox(),
      onForegroundChange(() => void (isInForeground() && resync())),
      useConnection.subscribe((now, before) => {
        if (now.connected && !before.connected) {
          void resync();
        }
      }),
    ];
    void resync();

    return () => {
      clearInterval(polling);
      stops.forEach((stop) => stop());
      disconnect();
    };
  }, [open, pollMs, t]);
}
