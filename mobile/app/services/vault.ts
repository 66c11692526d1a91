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

import { clearBlobs, readBlob, writeBlob } from './device/blobs';
import { readSecret, writeSecret } from './device/secrets';
import { inTurn } from './inTurn';

const PREFIX = 'vault1:';
/** GCM's nonce and tag. */
const SEAL_BYTES = 12 + 16;
/** Lists have a budget of their own, in the device cache. */
const MAX_OTHER_VALUE_BYTES = 750_000;
const MAX_PHOTOS = 200;
const next = inTurn();
let key: AESEncryptionKey | undefined;

/** Pages are named after their paths. The app cannot start without `/me`. */
const isListPage = (name: string): boolean => /^\/(?!me[#/])/.test(name);

const encode = (value: unknown): Uint8Array =>
  new TextEncoder().encode(JSON.stringify(value));

async function loadKey(): Promise<AESEncryptionKey> {
  const stored = await readSecret('cacheKey');
  if (stored) {
    return AESEncryptionKey.import(stored, 'hex');
  }
  const created = await AESEncryptionKey.generate();
  await writeSecret('cacheKey', await created.encoded('hex'));
  return created;
}

const seal = async (plain: Uint8Array): Promise<AESSealedData> =>
  aesEncryptAsync(plain, (key ??= await loadKey()));

// Android's native side takes bytes here, not base64.
const unseal = async (combined: Uint8Array): Promise<Uint8Array> =>
  aesDecryptAsync(
    AESSealedData.fromCombined(combined),
    (key ??= await loadKey())
  );

export const readVaultPhoto = (id: string): Promise<Uint8Array | undefined> =>
  next(async () => unseal(await readBlob(id))).catch(() => undefined);

export const writeVaultPhoto = (id: string, jpeg: Uint8Array): Promise<void> =>
  next(async () =>
    writeBlob(id, await (await seal(jpeg)).combined(), MAX_PHOTOS)
  ).catch(() => undefined);

/** What cannot be read is only a cache miss. */
export const readVault = <Value>(name: string): Promise<Value | undefined> =>
  next(async () => {
    const stored = await AsyncStorage.getItem(PREFIX + name);
    if (!stored) {
      return undefined;
    }
    const plain = await unseal(toByteArray(stored));
    return JSON.parse(new TextDecoder().decode(plain)) as Value;
  }).catch(() => undefined);

/** What a value takes on the device: its JSON, sealed, in base64. */
export const storedSize = (value: unknown): number =>
  Math.ceil((encode(value).length + SEAL_BYTES) / 3) * 4;

const storedNames = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys())
    .filter((name) => name.startsWith(PREFIX))
    .map((name) => name.slice(PREFIX.length));

export const vaultNames = (): Promise<string[]> =>
  next(storedNames).catch(() => []);

export const vaultIsEmpty = (): Promise<boolean> =>
  next(storedNames).then(
    (names) => names.length === 0,
    () => false
  );

/** Pages of lists give up their room, the last pages first. */
async function storeMakingRoom(name: string, text: string): Promise<void> {
  let spare: string[] | undefined;
  for (;;) {
    try {
      return await AsyncStorage.setItem(PREFIX + name, text);
    } catch (error) {
      const pageNumber = (page: string): number => Number(page.split('#')[1]);
      spare ??= (await storedNames())
        .filter(isListPage)
        .sort((a, b) => pageNumber(a) - pageNumber(b));
      const page = spare.pop();
      if (!page) {
        throw error;
      }
      await AsyncStorage.removeItem(PREFIX + page);
    }
  }
}

/**
 * Resolves to whether it was stored. If not, a list's old page goes rather than
 * pass for the new, and anything else keeps its old value.
 */
export const writeVault = (name: string, value: unknown): Promise<boolean> =>
  next(async () => {
    const text = await (await seal(encode(value))).combined('base64');
    if (!isListPage(name)) {
      const fits = text.length <= MAX_OTHER_VALUE_BYTES;
      if (fits) {
        await storeMakingRoom(name, text);
      }
      return fits;
    }
    try {
      await AsyncStorage.setItem(PREFIX + name, text);
      return true;
    } catch {
      await AsyncStorage.removeItem(PREFIX + name);
      return false;
    }
  }).catch(() => false);

export const removeFromVault = (name: string): Promise<void> =>
  next(() => AsyncStorage.removeItem(PREFIX + name)).catch(() => undefined);

export const wipeVault = (): Promise<void> =>
  next(async () => {
    key = undefined;
    await writeSecret('cacheKey', null);
    await AsyncStorage.multiRemove(
      (await storedNames()).map((name) => PREFIX + name)
    );
    await clearBlobs();
  });
