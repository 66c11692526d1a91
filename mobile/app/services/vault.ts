// Everything that the app keeps on the device, under AES-256-GCM with a key in
// the secure store. Operations run in order, so a wipe is never overtaken.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { toByteArray } from 'base64-js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
} from 'expo-crypto';

import { readSecret, writeSecret } from './device/secrets';
import { inTurn } from './inTurn';

const PREFIX = 'vault1:';
const next = inTurn();
let key: AESEncryptionKey | undefined;

async function loadKey(): Promise<AESEncryptionKey> {
  const stored = await readSecret('cacheKey');
  if (stored) {
    return AESEncryptionKey.import(stored, 'hex');
  }
  const created = await AESEncryptionKey.generate();
  await writeSecret('cacheKey', await created.encoded('hex'));
  return created;
}

/** What cannot be read is only a cache miss. */
export const readVault = <Value>(name: string): Promise<Value | undefined> =>
  next(async () => {
    const stored = await AsyncStorage.getItem(PREFIX + name);
    if (!stored) {
      return undefined;
    }
    // Android's native side takes bytes here, not base64.
    const sealed = AESSealedData.fromCombined(toByteArray(stored));
    const plain = await aesDecryptAsync(sealed, (key ??= await loadKey()));
    return JSON.parse(new TextDecoder().decode(plain)) as Value;
  }).catch(() => undefined);

/** If the device is full, the old value goes rather than pass for the new. */
export const writeVault = (name: string, value: unknown): Promise<void> =>
  next(async () => {
    try {
      const plain = new TextEncoder().encode(JSON.stringify(value));
      const sealed = await aesEncryptAsync(plain, (key ??= await loadKey()));
      await AsyncStorage.setItem(
        PREFIX + name,
        await sealed.combined('base64')
      );
    } catch {
      await AsyncStorage.removeItem(PREFIX + name);
    }
  }).catch(() => undefined);

export const wipeVault = (): Promise<void> =>
  next(async () => {
    key = undefined;
    await writeSecret('cacheKey', null);
    const names = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(
      names.filter((name) => name.startsWith(PREFIX))
    );
  });
