import * as SecureStore from 'expo-secure-store';

export type SecretName =
  | 'session'
  | 'endedSessions'
  | 'pushToken'
  | 'cacheKey'
  | 'permissionAsked'
  | 'clockCorrection';

// Readable while the phone is locked, as the background task needs.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const readSecret = (name: SecretName): Promise<string | null> =>
  SecureStore.getItemAsync(name, OPTIONS);

export const writeSecret = (
  name: SecretName,
  value: string | null
): Promise<void> =>
  value === null
    ? SecureStore.deleteItemAsync(name, OPTIONS)
    : SecureStore.setItemAsync(name, value, OPTIONS);
