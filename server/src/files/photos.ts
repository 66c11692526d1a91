import { Refusal } from '../platform/errors';

const MAX_PIXELS = 60_000_000;
const MAX_SIDE = 1280;
const SIGNATURES = ['ffd8ff', '89504e470d0a1a0a'];

const unusable = (status: number, message: string): Refusal =>
  new Refusal(status, message, { file: message });

/** Gives an upright, screen-sized JPEG with no metadata. */
export async function normalizePhoto(bytes: Buffer): Promise<Buffer> {
  const start = bytes.toString('hex', 0, 8);
  if (!SIGNATURES.some((signature) => start.startsWith(signature))) {
    throw unusable(415, 'A foto deve ser JPEG ou PNG.');
  }
  // Loaded on first use: it is the largest thing in the process's memory.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const damaged = (): never => {
    throw unusable(
      400,
      'Não foi possível ler a foto. O arquivo está danificado.'
    );
  };
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(damaged);
  if (width * height > MAX_PIXELS) {
    throw unusable(413, 'A foto deve ter no máximo 60 megapixels.');
  }
  return image
    .autoOrient()
    .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(damaged);
}
