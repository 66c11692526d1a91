import { fromByteArray } from 'base64-js';
import { create } from 'zustand';

import { asFailure } from '@app/services/http';
import { downloadPhoto } from '@app/services/photos';
import {
  readVault,
  readVaultPhoto,
  writeVaultPhoto,
} from '@app/services/vault';

const MAX_IN_MEMORY = 40;

/** By file id. A file never changes, so none goes stale. */
export const usePhotos = create<Record<string, string | undefined>>(() => ({}));
let loading = new Set<string>();
const onScreen = new Set<{ id: string }>();
const unreachable = new Set<string>();

/** So that no image loader keeps a private photo on disk in the clear. */
const asDataUri = (jpeg: Uint8Array): string =>
  `data:image/jpeg;base64,${fromByteArray(jpeg)}`;

async function findPhoto(id: string, isWanted: () => boolean): Promise<string> {
  const kept = await readVaultPhoto(id);
  if (kept) {
    return asDataUri(kept);
  }
  // Where release 0.1.0 stored the member's own.
  const own = await readVault<{ id: string; uri: string }>('photo');
  if (own?.id === id) {
    return own.uri;
  }
  const jpeg = await downloadPhoto(id);
  if (isWanted()) {
    void writeVaultPhoto(id, jpeg);
  }
  return asDataUri(jpeg);
}

async function loadPhoto(id: string): Promise<void> {
  const owner = loading;
  const isSameAccount = (): boolean => owner === loading;
  if (usePhotos.getState()[id] || owner.has(id)) {
    return;
  }
  owner.add(id);
  unreachable.delete(id);
  try {
    const uri = await findPhoto(id, isSameAccount);
    const recent = Object.entries(usePhotos.getState()).slice(
      1 - MAX_IN_MEMORY
    );
    if (isSameAccount()) {
      usePhotos.setState({ ...Object.fromEntries(recent), [id]: uri }, true);
    }
  } catch (error) {
    if (asFailure(error).isTemporary) {
      unreachable.add(id);
    }
  } finally {
    owner.delete(id);
  }
}

/** Returns the function to call when it leaves the screen. */
export function showPhoto(id: string): () => void {
  const photo = { id };
  onScreen.add(photo);
  void loadPhoto(id);
  return () => onScreen.delete(photo);
}

export const retryPhotos = (): void =>
  onScreen.forEach(({ id }) => void (unreachable.has(id) && loadPhoto(id)));

export function clearPhotos(): void {
  loading = new Set();
  usePhotos.setState({}, true);
}
