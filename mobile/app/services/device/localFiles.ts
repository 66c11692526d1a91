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

const exportFile = (): File => new File(Paths.cache, 'meus-dados.json');

/** Also run at start, in case the app was killed with the share sheet open. */
export const discardExport = (): void => removeLocalFile(exportFile().uri);

export async function shareExport(json: string): Promise<void> {
  const file = exportFile();
  file.write(json);
  await shareAsync(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  }).finally(discardExport);
}
