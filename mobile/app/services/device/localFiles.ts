import { HOUR_MS } from '@agenda/contract';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export function removeLocalFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) {
    file.delete();
  }
}

/** What `FormData` takes for a photo on this platform. */
export const formPart = async (uri: string, format: string): Promise<Blob> =>
  ({ uri, name: `foto.${format}`, type: `image/${format}` }) as unknown as Blob;

const exportFile = (): File => new File(Paths.cache, 'meus-dados.json');

export const discardExport = (): void => removeLocalFile(exportFile().uri);

/** Android's chooser returns before the chosen app has read the file. */
export function discardOldExport(): void {
  if ((exportFile().lastModified ?? 0) < Date.now() - HOUR_MS) {
    discardExport();
  }
}

export async function shareExport(json: string): Promise<void> {
  const file = exportFile();
  file.write(json);
  await shareAsync(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  }).finally(Platform.OS === 'ios' ? discardExport : undefined);
}
