import { publicUrl } from '../platform/config';
import { invalid } from '../platform/errors';
import type { Scope } from '../platform/service';

const MAX_QUOTED = 80;

/** The files that a body shows. What it `had` before is not held against an edit. */
export async function imagesIn(
  { db, service }: Scope,
  body: string,
  had: string
): Promise<string[]> {
  const { imageAddresses, ownImageId } =
    await import('@agenda/contract/articles');
  const idOf = (address: string): string | undefined =>
    ownImageId(address, publicUrl(service.config));
  const earlier = new Set(imageAddresses(had));
  const addresses = imageAddresses(body);
  const added = addresses.filter((address) => !earlier.has(address));
  const outside = added.find((address) => !idOf(address));
  if (outside !== undefined) {
    throw invalid({
      body: `A imagem "${outside.slice(0, MAX_QUOTED)}" é de fora da associação, e mostraria a esse site quem lê a notícia. Envie-a por Inserir imagem.`,
    });
  }
  const kept = await db
    .selectFrom('files')
    .select('id')
    .where(
      'id',
      'in',
      service.engine.texts(addresses.flatMap((address) => idOf(address) ?? []))
    )
    .where('userId', 'is', null)
    .execute();
  return [
    ...kept.map(({ id }) => id),
    ...added.flatMap((address) => idOf(address) ?? []),
  ];
}
