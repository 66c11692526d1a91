import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const FORMAT_VERSION = 1;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
export const KEY_BYTES = 32;

/** The encrypted JSON of a `Value`, as a column holds it. */
export type Sealed<Value> = Buffer & { readonly sealed?: Value };

export class Cipher {
  readonly #encryptionKey: Buffer;
  readonly #indexKey: Buffer;

  constructor(dataKey: Buffer) {
    const derive = (purpose: string): Buffer =>
      Buffer.from(hkdfSync('sha256', dataKey, '', purpose, KEY_BYTES));
    this.#encryptionKey = derive('encryption');
    this.#indexKey = derive('index');
  }

  /** Lays out format version, nonce, ciphertext and tag. */
  sealBytes(plain: Buffer): Buffer {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(ALGORITHM, this.#encryptionKey, nonce);
    return Buffer.concat([
      Buffer.of(FORMAT_VERSION),
      nonce,
      cipher.update(plain),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  }

  openBytes(sealed: Buffer): Buffer {
    const nonce = sealed.subarray(1, 1 + NONCE_BYTES);
    const decipher = createDecipheriv(ALGORITHM, this.#encryptionKey, nonce);
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(sealed.subarray(1 + NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]);
  }

  seal<Value>(value: Value): Sealed<Value> {
    return this.sealBytes(Buffer.from(JSON.stringify(value)));
  }

  open<Value>(sealed: Sealed<Value>): Value {
    return JSON.parse(this.openBytes(sealed).toString()) as Value;
  }

  /** A keyed hash, to look a value up without storing it. */
  fingerprint(text: string): string {
    return createHmac('sha256', this.#indexKey)
      .update(text)
      .digest('base64url');
  }
}

export const newSecret = (): string => randomBytes(32).toString('base64url');

export const sha256 = (text: string): string =>
  hash('sha256', text, 'base64url');
