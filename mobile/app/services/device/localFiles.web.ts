export const removeLocalFile = (uri: string): void => URL.revokeObjectURL(uri);

export const formPart = async (uri: string): Promise<Blob> =>
  (await fetch(uri)).blob();

/** A download belongs to the member, not to the app. */
export const discardExport = (): void => undefined;
export const discardOldExport = discardExport;

export async function shareExport(json: string): Promise<void> {
  const href = URL.createObjectURL(
    new Blob([json], { type: 'application/json' })
  );
  Object.assign(document.createElement('a'), {
    href,
    download: 'meus-dados.json',
  }).click();
  removeLocalFile(href);
}
