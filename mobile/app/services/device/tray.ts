import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import {
  channelOf,
  createChannels,
  importantChannelIsBlocked,
} from './channels';
import { forgiving } from './forgivingTray';
import { readSecret, writeSecret } from './secrets';
import type { Destination, Tray, TrayEntry } from './trayTypes';

// In the foreground the app shows its own banner for a notice. Android cannot
// sound without adding a second one.
Notifications.setNotificationHandler({
  async handleNotification({ request: { content } }) {
    const isReminder = Boolean(content.data?.appointmentId);
    return {
      shouldShowBanner: isReminder,
      shouldShowList: true,
      shouldPlaySound:
        isReminder || (Platform.OS === 'ios' && Boolean(content.sound)),
      shouldSetBadge: false,
    };
  },
});

async function post(entry: TrayEntry & { at?: string }): Promise<void> {
  const { id, title, body, sound, passive, destination, type, at } = entry;
  const channelId = channelOf(entry);
  const now = Platform.OS === 'android' ? { channelId } : null;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound,
      data: { ...destination, ...(type && { type }), ...(at && { at }) },
      // iOS shows a banner even for a silent entry, unless it is passive.
      ...(passive && { interruptionLevel: 'passive' }),
    },
    trigger: at
      ? {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(at),
          channelId,
        }
      : now,
  });
}

let lastTap = '';

export const tray: Tray = forgiving({
  async permission() {
    await createChannels();
    const { granted, canAskAgain, status, ios } =
      await Notifications.getPermissionsAsync();
    if (granted) {
      const showsNowhere = ios
        ? !ios.allowsAlert &&
          !ios.allowsDisplayOnLockScreen &&
          !ios.allowsDisplayInNotificationCenter
        : await importantChannelIsBlocked();
      return showsNowhere ? 'blocked' : 'granted';
    }
    // Android 13 reports "denied" until it has asked.
    const unasked =
      status === 'undetermined' ||
      (canAskAgain && !(await readSecret('permissionAsked')));
    return unasked ? 'undetermined' : 'denied';
  },
  async askPermission() {
    await createChannels();
    await Notifications.requestPermissionsAsync();
    await writeSecret('permissionAsked', 'yes');
  },
  openSettings: () => Linking.openSettings(),
  show: (entry) => post(entry),
  shown: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(
      ({ request: { identifier, content } }) => {
        const { type, ...destination } = (content.data ?? {}) as Destination &
          Pick<TrayEntry, 'type'>;
        const title = content.title ?? '';
        const body = content.body ?? '';
        return { id: identifier, title, body, destination, type };
      }
    ),
  reword: (entry) => post({ ...entry, sound: false, passive: true }),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  async setBadge(count) {
    // Android draws its dot from the tray, and a count of 0 would empty that.
    if (Platform.OS === 'ios') {
      await Notifications.setBadgeCountAsync(count);
    }
  },
  async schedule(reminders) {
    const waiting = await Notifications.getAllScheduledNotificationsAsync();
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { at, ...entry } of reminders) {
      if (Date.parse(at) > Date.now()) {
        await post({ ...entry, at });
      } else if (
        waiting.some(
          ({ identifier, content }) =>
            identifier === entry.id && content.data?.at === at
        )
      ) {
        await post(entry);
      }
    }
  },
  onTap(handler) {
    const report = (
      response: Notifications.NotificationResponse | null
    ): void => {
      const { request, date } = response?.notification ?? {};
      // A cold start's tap can come both as the last response and as an event.
      if (request && lastTap !== request.identifier + date) {
        lastTap = request.identifier + date;
        Notifications.clearLastNotificationResponse();
        handler(request.content.data as Destination);
      }
    };
    report(Notifications.getLastNotificationResponse());
    const subscription =
      Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
  async clear() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    await tray.setBadge(0);
  },
});
