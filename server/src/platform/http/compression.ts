// Only JSON is compressed. Photos gain nothing, and the size of a compressed
// page that echoes input would give its CSRF token away (BREACH).
// @fastify/compress is not used because its options cannot leave HTML out.
import { gzipSync } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance, FastifyReply } from 'fastify';

const MIN_BYTES = 1024;
/** Past this an answer is an export, mostly photos, and would hold others up. */
const MAX_BYTES = 2 * 1024 * 1024;
const FAST = { level: 3 };

/** Labels the answer as gzip, if it is worth it and the client accepts it. */
export function chooseGzip(reply: FastifyReply, bytes: number): boolean {
  const accepted = reply.request.headers['accept-encoding'] ?? '';
  const chosen = bytes >= MIN_BYTES && negotiate(accepted, ['gzip']) !== null;
  if (chosen) {
    reply.header('content-encoding', 'gzip');
  }
  return chosen;
}

/** Goes after the ETag plugin, so that a 304 compresses nothing. */
export function compressJson(api: FastifyInstance): void {
  api.addHook('onSend', (_request, reply, payload, done) => {
    const type = String(reply.getHeader('content-type'));
    if (!type.startsWith('application/json')) {
      return done();
    }
    reply.header('vary', 'accept-encoding');
    const compress =
      (typeof payload === 'string' || Buffer.isBuffer(payload)) &&
      payload.length <= MAX_BYTES &&
      !reply.hasHeader('content-encoding') &&
      chooseGzip(reply, payload.length);
    // Synchronous, so that one zlib context exists however many are waiting.
    done(null, compress ? gzipSync(payload, FAST) : payload);
  });
}
