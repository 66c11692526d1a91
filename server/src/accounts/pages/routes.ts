import { email, newPassword, password, problemsOf } from '@agenda/contract';
import cookie from '@fastify/cookie';
import csrf from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { sha256 } from '../../platform/cipher';
import { type Config, publicUrl } from '../../platform/config';
import { invalid, Refusal } from '../../platform/errors';
import { type Api, PUBLIC_PAGE } from '../../platform/http/api';
import { refusalFor } from '../../platform/http/refusals';
import type { Service } from '../../platform/service';
import { EMAIL_LINKS, findLink, PASSWORD_LINKS } from '../links';
import { confirmEmail } from '../loginEmail';
import { requestPasswordReset, RESET_SENT, setPassword } from '../passwords';
import { redirectAddresses, signIn, signUp } from '../signIn';
import type { LinkPurpose } from '../tables';

import * as forms from './forms';
import { type FormState, type PageContent, sendPage } from './parts';
import { STYLESHEET } from './stylesheet';

const appRequest = z.object({
  redirect_uri: z.string(),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
});
type AppRequest = z.output<typeof appRequest>;

const mailedLink = z.object({ token: z.string().catch('') });
const typedEmail = z.object({ email: z.string() }).catch({ email: '' });
const OPEN_APP = { label: 'Abrir no navegador', href: '/app/' };

interface HostedForm<Query, Input> {
  page: forms.FormPage;
  /** Refuses an address that this page should not be shown at. */
  checkQuery(query: unknown): Promise<Query>;
  input: z.ZodType<Input>;
  /** Resolves to the next page, or to where the browser is sent. */
  submit(
    input: Input,
    query: Query,
    address: string
  ): Promise<PageContent | URL>;
}

function hostForm<Query extends Record<string, string>, Input>(
  api: Api,
  config: Config,
  path: string,
  form: HostedForm<Query, Input>
): void {
  const show = (
    reply: FastifyReply,
    query: Query,
    state?: Partial<FormState>
  ): FastifyReply =>
    sendPage(
      reply,
      config,
      form.page({
        csrfToken: reply.generateCsrf(),
        search: `?${new URLSearchParams(query)}`,
        ...state,
      })
    );

  api.get(path, PUBLIC_PAGE, async (request, reply) =>
    show(reply, await form.checkQuery(request.query))
  );
  api.post(
    path,
    { ...PUBLIC_PAGE, preHandler: api.csrfProtection },
    async (request, reply) => {
      const query = await form.checkQuery(request.query);
      try {
        const input = form.input.safeParse(request.body);
        if (!input.success) {
          throw invalid(problemsOf(input.error));
        }
        const next = await form.submit(input.data, query, request.ip);
        return next instanceof URL
          ? reply.redirect(next.href, 303)
          : sendPage(reply, config, next);
      } catch (error) {
        const { status, message, fields } = refusalFor(error, request);
        const kept = typedEmail.parse(request.body);
        return show(reply.code(status), query, {
          ...kept,
          message,
          problems: fields,
        });
      }
    }
  );
}

/** Prepares `api` for public HTML pages that run no script. */
export async function servePages(api: Api, config: Config): Promise<void> {
  api.setErrorHandler((error, request: FastifyRequest, reply) => {
    const { status, message } = refusalFor(error, request);
    const page = forms.messagePage('Não foi possível continuar', message);
    return sendPage(reply.code(status), config, page);
  });
  const styleHash = Buffer.from(sha256(STYLESHEET), 'base64url').toString(
    'base64'
  );
  await api.register(helmet, {
    hsts: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        imgSrc: ["'self'"],
        styleSrc: [`'sha256-${styleHash}'`],
        frameAncestors: ["'none'"],
      },
    },
  });
  await api.register(formBody, { bodyLimit: 8 * 1024 });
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

export function accountPages(api: Api, service: Service): void {
  const { config } = service;

  const fromApp = async (query: unknown): Promise<AppRequest> => {
    const { data } = appRequest.safeParse(query);
    if (!data || !redirectAddresses(config).includes(data.redirect_uri)) {
      throw new Refusal(400, 'Abra esta página pelo aplicativo.');
    }
    return data;
  };
  const fromLink =
    (purposes: LinkPurpose[]) =>
    async (query: unknown): Promise<{ token: string }> => {
      const link = mailedLink.parse(query);
      await findLink(service.read(), link.token, purposes);
      return link;
    };

  for (const [path, page, rule, enter] of [
    ['/auth/sign-in', forms.signInPage, password, signIn],
    ['/auth/sign-up', forms.signUpPage, newPassword, signUp],
  ] as const) {
    hostForm(api, config, path, {
      page,
      checkQuery: fromApp,
      input: z.object({ email, password: rule }),
      async submit(input, query, address) {
        const challenge = query.code_challenge;
        const code = await enter(service, { ...input, address, challenge });
        const target = new URL(query.redirect_uri);
        target.searchParams.set('code', code);
        return target;
      },
    });
  }

  hostForm(api, config, '/auth/forgot', {
    page: forms.forgotPage,
    checkQuery: fromApp,
    input: z.object({ email }),
    async submit(input, query, address) {
      await requestPasswordReset(service, input.email, address);
      const back = forms.backToSignIn(`?${new URLSearchParams(query)}`);
      return forms.messagePage('Confira o seu e-mail', RESET_SENT, back);
    },
  });

  hostForm(api, config, '/auth/password', {
    page: forms.passwordPage,
    checkQuery: fromLink(PASSWORD_LINKS),
    input: z.object({ password: newPassword }),
    async submit(input, { token }) {
      await setPassword(service, token, input.password);
      const text = 'Volte ao aplicativo e entre com a nova senha.';
      return forms.messagePage('Senha definida', text, OPEN_APP);
    },
  });

  // Opening the link only shows a button, since mail scanners open links too.
  hostForm(api, config, '/auth/confirm', {
    page: forms.confirmPage,
    checkQuery: fromLink(EMAIL_LINKS),
    input: z.object({}),
    async submit(_input, { token }) {
      await service.write((work) => confirmEmail(work, token));
      const text = 'Pronto. Você já pode voltar ao aplicativo.';
      return forms.messagePage('E-mail confirmado', text, OPEN_APP);
    },
  });
}
