import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export function removeLocalFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) {
    file.delete();
  }
}

/** What `FormData` takes for a JPEG on this platform. */
export const formPart = async (uri: string): Promise<Blob> =>
  ({ uri, name: 'foto.jpg', type: 'image/jpeg' }) as unknown as Blob;

/** Hands the text to the share sheet as a file, which is then deleted. */
export async function shareJson(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(text);
  try {
    await shareAsync(file.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  } finally {
    removeLocalFile(file.uri);
  }
}
