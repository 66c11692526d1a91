// From Android 14 on, a reminder may be an hour late until the member allows
// exact alarms.
import { loadNotifyKit } from './notifyKit';

export async function alarmsMayBeLate(): Promise<boolean> {
  const kit = loadNotifyKit();
  const settings = await kit?.default.getNotificationSettings();
  return Boolean(
    kit && settings?.android.alarm === kit.AndroidNotificationSetting.DISABLED
  );
}

export const openAlarmSettings = async (): Promise<void> =>
  loadNotifyKit()?.default.openAlarmPermissionSettings();
