// Android's notification channels. Nothing about one can change once it exists,
// so each loudness has its own, and a new setting needs a new id.
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { TrayEntry } from './trayTypes';

const { NONE, LOW, HIGH } = Notifications.AndroidImportance;
const IMPORTANT = 'important-vibrating';
const SILENT = 'silent';
/** Phones that ran 0.1.0 have it. */
const RETIRED = 'important';

let created: Promise<unknown> | undefined;

/** In Expo Go every channel call may throw, and entries go to its own channel. */
export const createChannels = (): Promise<unknown> =>
  (created ??= Promise.allSettled(
    Platform.OS === 'android'
      ? [
          Notifications.setNotificationChannelAsync(IMPORTANT, {
            name: t('notifications.channels.important'),
            importance: HIGH,
            enableVibrate: true,
          }),
          Notifications.setNotificationChannelAsync(SILENT, {
            name: t('notifications.channels.silent'),
            importance: LOW,
            sound: null,
          }),
          Notifications.deleteNotificationChannelAsync(RETIRED),
        ]
      : []
  ));

/** A blocked channel drops its entries and reports nothing. */
export const importantChannelIsBlocked = async (): Promise<boolean> =>
  Platform.OS === 'android' &&
  Notifications.getNotificationChannelAsync(IMPORTANT).then(
    (channel) => channel?.importance === NONE,
    () => false
  );

/** A pin without sound is silent there too, and outlasts a block of the other. */
export const channelOf = ({ sound, pinned }: TrayEntry): string =>
  sound || pinned ? IMPORTANT : SILENT;
