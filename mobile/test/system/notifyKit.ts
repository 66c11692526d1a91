// The native side of react-native-notify-kit, as its Java source behaves. The
// library's own JavaScript runs on top of it.
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';

export function installNotifyKit({ AppRegistry, NativeModules }, device) {
  const tasks = new Map();
  const opens = (page) => async () => void device.openedSettings.push(page);
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) => tasks.set(name, provider));

  NativeModules.NotifeeApiModule = {
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    addListener: () => undefined,
    removeListeners: () => undefined,
    getNotificationSettings: async () => ({
      android: { alarm: Number(device.exactAlarms) },
    }),
    isBatteryOptimizationEnabled: async () => !device.batteryExempt,
    openAlarmPermissionSettings: opens('alarms'),
    openBatteryOptimizationSettings: opens('battery'),
    createChannel: async (channel) => device.channels.set(channel.id, channel),
    async displayNotification(notification) {
      if (!notification.android.asForegroundService || device.service) {
        return;
      }
      if (device.state !== 'active' && !device.batteryExempt) {
        throw new Error('ForegroundServiceStartNotAllowedException');
      }
      const request = {
        identifier: 'expo-notifications://foreign_notifications?id=1',
        content: notification,
      };
      device.service = { notification, presented: { request } };
      setImmediate(async () => {
        await device.runHeadless(() =>
          tasks.get(SERVICE_TASK)()({ notification })
        );
        device.service = undefined;
      });
    },
    stopForegroundService: async () => void (device.service = undefined),
  };
}
