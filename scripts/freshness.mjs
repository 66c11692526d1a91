import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

const SKIPPED = /^(node_modules|test|ios|android|\..*)$|\.test\.tsx?$/;

const filesUnder = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .filter((name) => !SKIPPED.test(name))
        .sort()
        .flatMap((name) => filesUnder(join(path, name)))
    : [path];

/** Runs `make` unless `stamp` shows that it already ran on these inputs. */
export async function ifStale(stamp, inputs, make) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== digest) {
    await make();
    writeFileSync(stamp, digest);
  }
}
