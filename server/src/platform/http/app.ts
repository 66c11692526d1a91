import { statfsSync } from 'node:fs';

import { problemsOf, routes } from '@agenda/contract';
import etag from '@fastify/etag';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyRequest, LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import type { ZodType } from 'zod';

import { version } from '../../../../package.json';
import { type Config, publicUrl } from '../config';
import { invalid, Refusal } from '../errors';
import { mailStatus } from '../mail/queue';
import type { Service } from '../service';

import { type Api, handle } from './api';
import { compressJson } from './compression';
import { genericRefusal, sendRefusal } from './refusals';
import { serializerFor } from './serializer';
import {
  drainConnections,
  plainTextDetector,
  readCertificate,
} from './transport';

const MAX_BODY_BYTES = 256 * 1024;
const LOW_DISK_MB = 500;
const WRITES_PER_MINUTE = { member: 600, staff: 20_000 };

function acceptEmptyJson(api: Api): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body ? parse(request, body, done) : done(null, undefined)
  );
}

function protectTransport(api: Api, config: Config): void {
  const isPlainText = plainTextDetector(config);
  const headers = {
    // Keeps private answers out of the phone's and the browser's HTTP caches.
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    ...(publicUrl(config).startsWith('https:') && {
      'strict-transport-security': 'max-age=31536000',
    }),
  };
  api.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers);
    const plain = isPlainText(request.raw) && request.url !== '/health';
    done(plain ? new Refusal(403, 'Use uma conexão HTTPS.') : undefined);
  });
}

async function limitWrites(api: Api): Promise<void> {
  api.addHook('onRoute', (route) => {
    if (
      !/GET|HEAD/.test(String(route.method)) &&
      route.config?.access !== 'public'
    ) {
      route.config = { rateLimit: {}, ...route.config };
    }
  });
  await api.register(rateLimit, {
    global: false,
    hook: 'preParsing',
    timeWindow: 60_000,
    keyGenerator: ({ viewer }) => viewer.userId,
    max: ({ viewer }: FastifyRequest) =>
      WRITES_PER_MINUTE[viewer.isStaff ? 'staff' : 'member'],
  });
}

/** The HTTP service with its shared behaviour, and no domain's routes yet. */
export async function createApi(service: Service): Promise<Api> {
  const { config } = service;
  const api = Fastify({
    ...readCertificate(config),
    loggerInstance: service.log as Api['log'],
    // Addresses carry link secrets.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    trustProxy: config.TRUSTED_PROXY.length ? config.TRUSTED_PROXY : false,
    return503OnClosing: false,
    frameworkErrors: sendRefusal,
  }) as unknown as Api;

  api.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const parsed = schema.safeParse(input);
    return parsed.success
      ? { value: parsed.data }
      : { error: invalid(problemsOf(parsed.error)) };
  });
  api.setSerializerCompiler<ZodType>(({ schema }) => serializerFor(schema));
  api.setErrorHandler(sendRefusal);
  api.setNotFoundHandler(() => Promise.reject(genericRefusal(404)));
  api.removeContentTypeParser('text/plain');
  acceptEmptyJson(api);
  protectTransport(api, config);
  api.addHook('preClose', async () => drainConnections(api.server));
  await limitWrites(api);
  await api.register(etag);
  compressJson(api);
  await api.register(swagger, {
    transform: (described) =>
      jsonSchemaTransform(
        described.route.config?.opaque
          ? {
              ...described,
              schema: { ...described.schema, response: undefined },
            }
          : described
      ),
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Agenda Legislativa', version },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
      security: [{ session: [] }],
    },
  });
  return api;
}

export function serviceRoutes(api: Api, service: Service): void {
  handle(api, routes.service.openApi, async () => api.swagger());
  handle(api, routes.service.association, async () => ({
    name: service.config.ASSOCIATION_NAME,
  }));
  handle(api, routes.service.health, async () => {
    await sql`select version from meta`.execute(service.read().db);
    const { bavail, bsize } = statfsSync(service.config.DATA_DIR);
    const freeMb = Math.floor((bavail * bsize) / 2 ** 20);
    return {
      status: 'ok',
      mail: await mailStatus(service.read()),
      disk: { freeMb, low: freeMb < LOW_DISK_MB },
    };
  });
}
