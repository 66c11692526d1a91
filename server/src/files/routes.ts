import {
  HOUR_MS,
  MAX_PHOTO_BYTES,
  PHOTO_TOO_LARGE,
  routes,
} from '@agenda/contract';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

import { errorCode, invalid, Refusal } from '../platform/errors';
import { createOnce, handle, type Routes } from '../platform/http/api';

import { normalizePhoto } from './photos';
import { readFile, storeFile } from './store';

const UPLOADS_PER_HOUR = { member: 60, staff: 1000 };
const FORM_OVERHEAD_BYTES = 64 * 1024;

async function receiveUpload(request: FastifyRequest): Promise<Buffer> {
  const tooLarge = new Refusal(413, PHOTO_TOO_LARGE, { file: PHOTO_TOO_LARGE });
  const missing = invalid({ file: 'Envie a foto no campo "file".' });
  const declared = Number(request.headers['content-length']);
  if (declared > MAX_PHOTO_BYTES + FORM_OVERHEAD_BYTES) {
    throw tooLarge;
  }
  if (!request.isMultipart()) {
    throw new Refusal(415, 'Envie a foto como multipart/form-data.');
  }
  const unreadable = (error: unknown): never => {
    throw errorCode(error) === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge : missing;
  };
  const part = await request.file().catch(unreadable);
  if (part?.fieldname !== 'file') {
    throw missing;
  }
  const bytes = await part.toBuffer().catch(unreadable);
  if (part.file.truncated) {
    throw tooLarge;
  }
  return bytes;
}

export const fileRoutes: Routes = (api, service) => {
  void api.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1024 },
  });

  handle(
    api,
    routes.files.upload,
    async (request, reply) => {
      const jpeg = await normalizePhoto(await receiveUpload(request));
      return createOnce(
        service,
        reply,
        (work) => storeFile(work, request.viewer.userId, jpeg),
        jpeg.toString('base64')
      );
    },
    {
      rateLimit: {
        timeWindow: HOUR_MS,
        max: ({ viewer }: FastifyRequest) =>
          UPLOADS_PER_HOUR[viewer.isStaff ? 'staff' : 'member'],
      },
    }
  );

  handle(api, routes.files.download, async ({ viewer, params }, reply) => {
    const jpeg = await readFile(service.read(), viewer, params.id);
    reply.type('image/jpeg');
    return jpeg;
  });
};
