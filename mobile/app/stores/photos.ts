import { create } from 'zustand';

import { downloadPhoto } from '@app/services/photos';
import { readVault, writeVault } from '@app/services/vault';

const MAX_IN_MEMORY = 40;

/** Data URIs by file id. A file never changes, so none goes stale. */
export const usePhotos = create<Record<string, string | undefined>>(() => ({}));
let loading = new Set<string>();

/** `isOwn` keeps the member's own photo on the device. */
export async function loadPhoto(id: string, isOwn: boolean): Promise<void> {
  const owner = loading;
  if (usePhotos.getState()[id] || owner.has(id)) {
    return;
  }
  owner.add(id);
  const stored = isOwn
    ? await readVault<{ id: string; uri: string }>('photo')
    : undefined;
  const uri =
    stored?.id === id
      ? stored.uri
      : await downloadPhoto(id).catch(() => undefined);
  owner.delete(id);
  if (uri && owner === loading) {
    const recent = Object.entries(usePhotos.getState()).slice(
      1 - MAX_IN_MEMORY
    );
    usePhotos.setState({ ...Object.fromEntries(recent), [id]: uri }, true);
    if (isOwn && stored?.id !== id) {
      await writeVault('photo', { id, uri });
    }
  }
}

export function clearPhotos(): void {
  loading = new Set();
  usePhotos.setState({}, true);
}
