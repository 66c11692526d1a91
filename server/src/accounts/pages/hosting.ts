// What the account forms share: CSRF, and showing a form again with its errors.
import { problemsOf } from '@agenda/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import type { Config } from '../../platform/config';
import { invalid } from '../../platform/errors';
import { type Api, PUBLIC_PAGE } from '../../platform/http/api';
import { refusalFor } from '../../platform/http/refusals';
import {
  DeadEnd,
  OPEN_APP,
  type PageContent,
  sendPage,
} from '../../platform/pages/page';
import { redirectAddresses } from '../signIn';

import type { FormState } from './fields';

export interface Visit<Query> {
  query: Query;
  typed: FormState['typed'];
  request: FastifyRequest;
}

interface HostedForm<Query> {
  /** Refuses an address that this page should not be shown at. */
  checkQuery(request: FastifyRequest): Promise<Query> | Query;
  page(
    state: FormState,
    visit: Visit<Query>
  ): Promise<PageContent> | PageContent;
  /** Resolves to the next page, to where the browser is sent, or to nothing to stay. */
  submit(visit: Visit<Query>): Promise<PageContent | URL | void>;
}

const submitted = z.record(z.string(), z.string()).catch({});

export function parsed<Shape extends z.ZodRawShape>(
  shape: Shape,
  typed: FormState['typed']
): z.output<z.ZodObject<Shape>> {
  const input = z.object(shape).safeParse(typed);
  if (!input.success) {
    throw invalid(problemsOf(input.error));
  }
  return input.data;
}

export const searchOf = (query?: Record<string, string>): string =>
  query ? `?${new URLSearchParams(query)}` : '';

export function hostForm<Query extends Record<string, string> | undefined>(
  api: Api,
  config: Config,
  path: string,
  form: HostedForm<Query>
): void {
  const visitOf = async (request: FastifyRequest): Promise<Visit<Query>> => ({
    query: await form.checkQuery(request),
    typed: submitted.parse(request.body),
    request,
  });
  async function show(
    reply: FastifyReply,
    visit: Visit<Query>,
    failure?: Pick<FormState, 'message' | 'problems'>
  ): Promise<FastifyReply> {
    const state = {
      csrfToken: reply.generateCsrf(),
      search: searchOf(visit.query),
      typed: visit.typed,
      ...failure,
    };
    return sendPage(reply, config, await form.page(state, visit));
  }

  api.get(path, PUBLIC_PAGE, async (request, reply) =>
    show(reply, await visitOf(request))
  );
  api.post(
    path,
    { ...PUBLIC_PAGE, preHandler: api.csrfProtection },
    async (request, reply) => {
      const visit = await visitOf(request);
      let next;
      try {
        next = await form.submit(visit);
      } catch (error) {
        if (error instanceof DeadEnd) {
          throw error;
        }
        const { status, message, fields } = refusalFor(error, request);
        return show(reply.code(status), visit, { message, problems: fields });
      }
      if (next instanceof URL) {
        return reply.redirect(next.href, 303);
      }
      return next ? sendPage(reply, config, next) : show(reply, visit);
    }
  );
}

const appRequest = z.object({
  redirect_uri: z.string(),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
});
export type AppRequest = z.output<typeof appRequest>;

export function appRequestIn(
  config: Config,
  query: unknown
): AppRequest | undefined {
  const { data } = appRequest.safeParse(query);
  return data && redirectAddresses(config).includes(data.redirect_uri)
    ? data
    : undefined;
}

export const fromApp =
  (config: Config) =>
  ({ query }: FastifyRequest): AppRequest => {
    const found = appRequestIn(config, query);
    if (!found) {
      throw new DeadEnd('Abra esta página pelo aplicativo.', OPEN_APP);
    }
    return found;
  };

export function backToApp({ redirect_uri }: AppRequest, code: string): URL {
  const target = new URL(redirect_uri);
  target.searchParams.set('code', code);
  return target;
}
