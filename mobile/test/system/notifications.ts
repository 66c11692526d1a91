// expo-notifications, as its Kotlin and Swift sources behave.
const isAndroid = process.env.EXPO_OS === 'android';
const device = () => globalThis.device;

export const AndroidImportance = { NONE: 2, LOW: 4, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
const FALLBACK_CHANNEL = { importance: AndroidImportance.HIGH };

function channels() {
  if (device().build === 'Expo Go') {
    throw new Error('null cannot be cast to NotificationsChannelsProvider');
  }
  return device().channels;
}

// The system keeps a channel's first settings.
export async function setNotificationChannelAsync(id, channel) {
  channels().set(id, {
    ...(channels().get(id) ?? channel),
    name: channel.name,
  });
}
export const getNotificationChannelAsync = async (id) =>
  channels().get(id) ?? null;
export const deleteNotificationChannelAsync = async (id) =>
  void channels().delete(id);

export const getPermissionsAsync = async () => ({
  status: device().permission,
  granted: device().permission === 'granted',
  canAskAgain: device().permission !== 'denied',
  ...(!isAndroid && { ios: { allowsAlert: !device().alertsOff } }),
});
export function requestPermissionsAsync() {
  device().permission = device().permissionAnswer;
  return getPermissionsAsync();
}

export const setNotificationHandler = (handler) =>
  (device().foregroundHandler = handler);

export async function present(request) {
  const { tray, posted, log, state, foregroundHandler } = device();
  const { importance } =
    (isAndroid && device().channels.get(request.trigger?.channelId)) ||
    FALLBACK_CHANNEL;
  // An open app's handler has the last word.
  const sound =
    Boolean(request.content.sound) &&
    importance > AndroidImportance.LOW &&
    (state !== 'active' ||
      (await foregroundHandler.handleNotification({ request }))
        .shouldPlaySound);
  if (importance !== AndroidImportance.NONE && !device().alertsOff) {
    log.entryShown({ ...request.content, id: request.identifier, sound });
    tray.set(request.identifier, request);
    posted.push(request);
  }
}

function workingTray() {
  if (device().trayFails) {
    throw new Error('Failed to reach the notification service');
  }
  return device().tray;
}

export async function scheduleNotificationAsync(request) {
  workingTray();
  if (!request.trigger?.date) {
    await present(request);
  } else if (request.trigger.date > Date.now()) {
    device().scheduled.set(request.identifier, request);
  }
}
export const getAllScheduledNotificationsAsync = async () => [
  ...device().scheduled.values(),
];
export const cancelAllScheduledNotificationsAsync = async () =>
  device().scheduled.clear();

export const getPresentedNotificationsAsync = async () => [
  ...[...workingTray().values()].map((request) => ({ request })),
  ...(device().service ? [device().service.presented] : []),
];
export const dismissNotificationAsync = async (id) => device().dismiss(id);
export const dismissAllNotificationsAsync = async () =>
  [...device().tray.keys()].forEach(device().dismiss);

export async function setBadgeCountAsync(count) {
  if (isAndroid && count === 0) {
    await dismissAllNotificationsAsync();
  } else {
    device().badge = count;
  }
}

export const getLastNotificationResponse = () => device().lastTap;
export const clearLastNotificationResponse = () => (device().lastTap = null);
export const addNotificationResponseReceivedListener = (listener) =>
  device().listen('tap', listener);
