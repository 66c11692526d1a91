const STORE = 'vault';

export async function readBlob(name: string): Promise<Uint8Array> {
  const stored = await (await caches.open(STORE)).match(`/${name}`);
  if (!stored) {
    throw new Error('Not stored');
  }
  return new Uint8Array(await stored.arrayBuffer());
}

export async function writeBlob(
  name: string,
  bytes: Uint8Array<ArrayBuffer>,
  kept: number
): Promise<void> {
  const store = await caches.open(STORE);
  await store.put(`/${name}`, new Response(bytes));
  for (const old of (await store.keys()).slice(0, -kept)) {
    await store.delete(old);
  }
}

export async function clearBlobs(): Promise<void> {
  await caches.delete(STORE);
}
