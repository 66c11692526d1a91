import { basename } from 'node:path';

import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';

import { type Api, PUBLIC_PAGE } from './api';

const NAMED_BY_CONTENT = /[.-][\da-f]{32}[.@]/;

/** Serves the app's web build, which may talk to this server alone. */
export async function serveWebApp(api: Api, root: string): Promise<void> {
  api.addHook(
    'onRoute',
    (route) => void Object.assign(route, structuredClone(PUBLIC_PAGE))
  );
  await api.register(helmet, {
    hsts: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        frameAncestors: ["'none'"],
      },
    },
  });
  await api.register(staticFiles, {
    root,
    prefix: '/app',
    redirect: true,
    preCompressed: true,
    setHeaders(reply, path) {
      if (NAMED_BY_CONTENT.test(basename(path))) {
        reply.header('cache-control', 'public, max-age=31536000, immutable');
      }
    },
    // The tests build the server alone.
    suppressWarning: true,
  });
  // A screen's address has no dot, as every file's does.
  for (const path of ['/app/:area(^[\\w-]+$)', '/app/:area/:id(^[\\w-]+$)']) {
    api.get(path, (_request, reply) => reply.sendFile('index.html'));
  }
  api.get('/', (_request, reply) => reply.redirect('/app/'));
}
