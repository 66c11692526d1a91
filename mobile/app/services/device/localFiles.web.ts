export const removeLocalFile = (uri: string): void => URL.revokeObjectURL(uri);

export const formPart = async (uri: string): Promise<Blob> =>
  (await fetch(uri)).blob();

export async function shareJson(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(
    new Blob([text], { type: 'application/json' })
  );
  Object.assign(document.createElement('a'), { href, download: name }).click();
  removeLocalFile(href);
}
