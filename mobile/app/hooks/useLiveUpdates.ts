import type { Notice } from '@agenda/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isInForeground,
  onForegroundChange,
} from '@app/services/device/foreground';
import { tray } from '@app/services/device/tray';
import type { Destination } from '@app/services/device/trayTypes';
import { bannerOf } from '@app/services/push/entries';
import { usePermission } from '@app/stores/delivery';
import { syncInstantDelivery } from '@app/stores/instant';
import { onArrival, stayLive } from '@app/stores/live';
import { poll, resync } from '@app/stores/resync';
import { showToast } from '@components/Toasts';

/** Runs while a member is signed in: pushes, polling, banners and taps. */
export function useLiveUpdates(
  open: (destination: Destination) => void,
  pollMs: number | null
): void {
  const { t } = useTranslation();

  useEffect(() => {
    function announce(notices: Notice[]): void {
      const banner = bannerOf(notices);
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
      stayLive(),
      onArrival(announce),
      tray.onTap(open),
      onForegroundChange(() => void (isInForeground() && resync())),
      // The permission is read again at each start and return.
      usePermission.subscribe(() => void syncInstantDelivery()),
    ];

    return () => {
      clearInterval(polling);
      stops.forEach((stop) => stop());
    };
  }, [open, pollMs, t]);
}
