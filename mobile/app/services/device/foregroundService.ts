// Android's foreground service, which keeps the app's JavaScript and its timers
// running with no screen.
import Constants from 'expo-constants';
import { t } from 'i18next';

import { fixed } from '@styles/tokens';

import type { InstantDelivery } from '../push/PushService';

import { loadNotifyKit, type NotifyKit } from './notifyKit';

const ID = 'instant-delivery';

let wanted = false;
let run: { ended: Promise<void>; end(): void } | undefined;

export const serviceIsRunning = (): boolean => Boolean(run);

function beginRun(begin: () => () => void): Promise<void> {
  let end = (): void => undefined;
  const ended = new Promise<void>((resolve) => (end = resolve));
  run = { ended, end };
  return ended.then(begin());
}

function serviceOf({
  default: kit,
  AndroidImportance,
}: NotifyKit): InstantDelivery {
  return {
    async start(begin) {
      wanted = true;
      kit.onBackgroundEvent(async () => undefined);
      // The system calls this a moment later, perhaps after a stop.
      kit.registerForegroundService(async () =>
        wanted ? (run?.ended ?? beginRun(begin)) : undefined
      );
      await kit.displayNotification({
        id: ID,
        title: t('instant.runningTitle'),
        body: t('instant.runningText'),
        android: {
          asForegroundService: true,
          ongoing: true,
          smallIcon: 'notification_icon',
          color: fixed.crimson,
          channelId: await kit.createChannel({
            id: ID,
            name: t('instant.label'),
            importance: AndroidImportance.LOW,
            badge: false,
            vibration: false,
          }),
        },
      });
    },
    async stop() {
      if (wanted) {
        wanted = false;
        run?.end();
        run = undefined;
        await kit.stopForegroundService();
      }
    },
    isBatteryRestricted: () => kit.isBatteryOptimizationEnabled(),
    openBatterySettings: () => kit.openBatteryOptimizationSettings(),
  };
}

/** Undefined where this build or this system has none. */
export function foregroundService(): InstantDelivery | undefined {
  const kit = Constants.expoConfig?.extra?.instantDelivery && loadNotifyKit();
  return kit ? serviceOf(kit as NotifyKit) : undefined;
}
