import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Cipher, KEY_BYTES } from './cipher';
import type { Config } from './config';
import { OperatorError } from './errors';

export const keyFile = (config: Config): string =>
  join(config.DATA_DIR, 'data.key');

export const hasKey = (config: Config): boolean =>
  Boolean(config.DATA_KEY) || existsSync(keyFile(config));

export const keyCheckOf = (cipher: Cipher): string =>
  cipher.fingerprint('key check');

/** `keyCheck` is what existing data recorded of its key; none for new data. */
export function loadCipher(config: Config, keyCheck?: string): Cipher {
  const file = keyFile(config);
  if (!hasKey(config)) {
    if (keyCheck) {
      throw new OperatorError(
        `the data is encrypted and its key is missing: set DATA_KEY or put back ${file}`
      );
    }
    // A full disk must not leave an empty key behind.
    writeFileSync(
      `${file}.new`,
      `${randomBytes(KEY_BYTES).toString('base64')}\n`,
      {
        mode: 0o600,
        flush: true,
      }
    );
    renameSync(`${file}.new`, file);
  }
  const source = config.DATA_KEY ? 'DATA_KEY' : file;
  const text = (config.DATA_KEY ?? readFileSync(file, 'utf8')).trim();
  const key = Buffer.from(text, /^[\da-f]{64}$/i.test(text) ? 'hex' : 'base64');
  if (key.length !== KEY_BYTES) {
    throw new OperatorError(
      `${source} must hold ${KEY_BYTES} bytes in base64 or hex`
    );
  }
  const cipher = new Cipher(key);
  if (keyCheck && keyCheck !== keyCheckOf(cipher)) {
    throw new OperatorError(
      `${source} is not the key that this data was encrypted with`
    );
  }
  return cipher;
}
