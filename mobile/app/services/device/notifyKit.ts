export type NotifyKit = typeof import('react-native-notify-kit');

/** Only Android builds have it. */
export const loadNotifyKit = (): NotifyKit | undefined => undefined;
