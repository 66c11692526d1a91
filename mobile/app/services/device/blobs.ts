// Bytes too large for AsyncStorage. The system may reclaim them when it is short of room.
import { Directory, File, Paths } from 'expo-file-system';

const folder = (): Directory => new Directory(Paths.cache, 'vault');

/** Rejects if there is none. */
export const readBlob = (name: string): Promise<Uint8Array> =>
  new File(folder(), name).bytes();

/** Leaves the `kept` latest. */
export async function writeBlob(
  name: string,
  bytes: Uint8Array,
  kept: number
): Promise<void> {
  folder().create({ idempotent: true });
  new File(folder(), name).write(bytes);
  (folder().list() as File[])
    .map((file) => ({ file, at: file.lastModified ?? 0 }))
    .sort((a, b) => b.at - a.at)
    .slice(kept)
    .forEach(({ file }) => file.delete());
}

export async function clearBlobs(): Promise<void> {
  if (folder().exists) {
    folder().delete();
  }
}
