import { HOUR_MS, MAX_PHOTO_BYTES, routes } from '@agenda/contract';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

import { createOnce, handle, type Routes } from '../platform/http/api';

import { readFile, storeFile } from './store';
import { receivePhoto } from './uploads';

const UPLOADS_PER_HOUR = { member: 60, staff: 1000 };

export const fileRoutes: Routes = (api, service) => {
  void api.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1024 },
  });

  handle(
    api,
    routes.files.upload,
    async (request, reply) => {
      const jpeg = await receivePhoto(request);
      return createOnce(
        service,
        reply,
        (work) => storeFile(work, request.viewer, jpeg),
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
