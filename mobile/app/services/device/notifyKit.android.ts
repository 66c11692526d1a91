import { TurboModuleRegistry } from 'react-native';

import type { NotifyKit } from './notifyKit';

/** Expo Go lacks its native side. */
export const loadNotifyKit = (): NotifyKit | undefined =>
  TurboModuleRegistry.get('NotifeeApiModule')
    ? // eslint-disable-next-line @typescript-eslint/no-require-imports -- loaded only where it can work
      (require('react-native-notify-kit') as NotifyKit)
    : undefined;
