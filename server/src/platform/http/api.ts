// What every domain's routes share.
import {
  DAY_MS,
  type Parsed,
  refusalBody,
  type ResponseOf,
  type Route,
  shift,
} from '@agenda/contract';
import type {
  FastifyBaseLogger,
  FastifyContextConfig,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { AlreadySaved, Refusal } from '../errors';
import type { Service, Work } from '../service';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (api: Api, service: Service) => void;

/** Who is asking. */
export interface Viewer {
  userId: number;
  sessionId: number;
  isStaff: boolean;
  /** Read with the session, so a cache can be checked at no further cost. */
  eventsRevision: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer;
  }
  interface FastifyContextConfig {
    access?: Route['access'];
    opaque?: Route['opaque'];
  }
}

/** Open to anyone, and left out of the OpenAPI document. */
export const PUBLIC_PAGE = {
  config: { access: 'public' },
  schema: { hide: true },
} as const;

type RequestTo<R> = FastifyRequest<{
  Params: Parsed<R, 'params'>;
  Querystring: Parsed<R, 'query'>;
  Body: Parsed<R, 'body'>;
}>;

/** Serves one entry of the route table. */
export function handle<R extends Route>(
  api: Api,
  route: R,
  handler: (
    request: RequestTo<R>,
    reply: FastifyReply
  ) => Promise<ResponseOf<R>>,
  config?: Pick<FastifyContextConfig, 'rateLimit'>
): void {
  const { method, path, access, opaque, params, query, body, response } = route;
  const mayBeEmpty = !response || response instanceof z.ZodOptional;
  api.route({
    method,
    url: path,
    config: { ...config, access, opaque },
    schema: {
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      ...(response && { response: { '2xx': response, '4xx': refusalBody } }),
    },
    async handler(request, reply) {
      const result = await handler(request as RequestTo<R>, reply);
      return mayBeEmpty && !(response && result)
        ? reply.code(204).send()
        : result;
    },
  });
}

export const signedOut = (): Refusal =>
  new Refusal(401, 'Sua sessão expirou. Entre novamente.');

/** A write that fails if the sign-in ended while it waited its turn. */
export const writeAs = <Result>(
  service: Service,
  { viewer }: FastifyRequest,
  job: (work: Work) => Promise<Result>
): Promise<Result> =>
  service.write(async (work) => {
    await work.db
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', viewer.sessionId)
      .executeTakeFirstOrThrow(signedOut);
    return job(work);
  });

/** Answers 201, and repeats that answer for a repeated `Idempotency-Key`. */
export function createOnce<Created>(
  service: Service,
  reply: FastifyReply,
  create: (work: Work) => Promise<Created>,
  content: unknown = reply.request.body
): Promise<Created> {
  const { request } = reply;
  const header = request.headers['idempotency-key'];
  reply.code(201);
  return writeAs(service, request, async (work) => {
    if (!header) {
      return create(work);
    }
    const { db, cipher } = work;
    const { userId } = request.viewer;
    const key = cipher.fingerprint(String(header));
    const requestHash = cipher.fingerprint(
      JSON.stringify([request.url, content])
    );
    const earlier = await db
      .selectFrom('storedAnswers')
      .selectAll()
      .where('userId', '=', userId)
      .where('key', '=', key)
      .executeTakeFirst();
    if (earlier) {
      if (earlier.requestHash !== requestHash) {
        throw new AlreadySaved(cipher.open(earlier.body));
      }
      return cipher.open(earlier.body) as Created;
    }
    const created = await create(work);
    await db
      .insertInto('storedAnswers')
      .values({
        userId,
        key,
        requestHash,
        body: cipher.seal(created),
        expiresAt: shift(work.now, DAY_MS),
      })
      .execute();
    return created;
  });
}
