import { hash } from 'node:crypto';

import cookie from '@fastify/cookie';
import csrf from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import type { FastifyRequest } from 'fastify';

import { type Config, publicUrl } from '../config';
import type { Api } from '../http/api';
import { refusalFor } from '../http/refusals';

import { DeadEnd, messagePage, sendPage } from './page';
import { SCRIPT } from './script';
import { STYLESHEET } from './stylesheet';

const MAX_FORM_BYTES = 8 * 1024;

const sourceOf = (text: string): string =>
  `'sha256-${hash('sha256', text, 'base64')}'`;

/** Prepares `api` for public HTML pages, which work without scripts. */
export async function servePages(api: Api, config: Config): Promise<void> {
  api.setErrorHandler((error, request: FastifyRequest, reply) => {
    const { status, message } = refusalFor(error, request);
    const other = error instanceof DeadEnd ? error.other : undefined;
    const page = messagePage('Não foi possível continuar', message, other);
    return sendPage(reply.code(status), config, page);
  });
  await api.register(helmet, {
    hsts: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        imgSrc: ["'self'"],
        styleSrc: [sourceOf(STYLESHEET)],
        scriptSrc: [sourceOf(SCRIPT)],
        frameAncestors: ["'none'"],
      },
    },
  });
  await api.register(formBody, { bodyLimit: MAX_FORM_BYTES });
  await api.register(cookie);
  await api.register(csrf, {
    cookieOpts: {
      path: '/auth',
      httpOnly: true,
      sameSite: 'lax',
      secure: publicUrl(config).startsWith('https:'),
    },
  });
}
