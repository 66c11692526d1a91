// A photo is read only once there is room for it. Until then it waits in the
// network, at no cost in memory.
import { MAX_PHOTO_BYTES, PHOTO_TOO_LARGE } from '@agenda/contract';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';

import { errorCode, invalid, Refusal } from '../platform/errors';
import { type InTurn, turns } from '../platform/turns';

import { normalizePhoto } from './photos';

const MAX_FORM_BYTES = MAX_PHOTO_BYTES + 64 * 1024;
const MEGABYTES_AT_ONCE = 40;
/** So that one member's stalled uploads cannot take all the room. */
const AT_ONCE_PER_ACCOUNT = 3;

const inMemory = turns(MEGABYTES_AT_ONCE);
const decoding = turns(1);
const byAccount = new LRUCache<number, InTurn>({
  max: 1000,
  memoMethod: () => turns(AT_ONCE_PER_ACCOUNT),
});

const tooLarge = (): Refusal =>
  new Refusal(413, PHOTO_TOO_LARGE, { file: PHOTO_TOO_LARGE });

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const missing = invalid({ file: 'Envie a foto no campo "file".' });
  const unreadable = (error: unknown): never => {
    throw errorCode(error) === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge() : missing;
  };
  // The parser would wait for ever on a sender that left before its turn.
  const part = request.raw.destroyed
    ? undefined
    : await request.file().catch(unreadable);
  if (part?.fieldname !== 'file') {
    throw missing;
  }
  const bytes = await part.toBuffer().catch(unreadable);
  if (part.file.truncated) {
    throw tooLarge();
  }
  return bytes;
}

export async function receivePhoto(request: FastifyRequest): Promise<Buffer> {
  const size = Number(request.headers['content-length']) || MAX_FORM_BYTES;
  if (size > MAX_FORM_BYTES) {
    throw tooLarge();
  }
  if (!request.isMultipart()) {
    throw new Refusal(415, 'Envie a foto como multipart/form-data.');
  }
  return byAccount.memo(request.viewer.userId)(() =>
    inMemory(
      async () => {
        const bytes = await readUpload(request);
        return decoding(() => normalizePhoto(bytes));
      },
      Math.ceil(size / 2 ** 20)
    )
  );
}
