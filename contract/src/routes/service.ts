import * as z from 'zod';

import { mailStatus, storedFile } from '../http';

import { route } from './route';

export const service = {
  openApi: route('GET', '/openapi.json', {
    access: 'public',
    response: z.unknown(),
    opaque: true,
  }),
  association: route('GET', '/association', {
    access: 'public',
    response: z.object({ name: z.string() }),
  }),
  health: route('GET', '/health', {
    access: 'public',
    response: z.object({
      status: z.string(),
      mail: mailStatus,
      disk: z.object({ freeMb: z.int(), low: z.boolean() }),
    }),
  }),
};

export const files = {
  /** Takes a multipart form, with the photo as `file`. */
  upload: route('POST', '/files', { access: 'signedIn', response: storedFile }),
  download: route('GET', '/files/:id', {
    access: 'signedIn',
    response: z.custom<ArrayBuffer | Uint8Array>(),
    opaque: true,
  }),
};
