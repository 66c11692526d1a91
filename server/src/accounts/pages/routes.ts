import { email, newPassword, password } from '@agenda/contract';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import type { Routes } from '../../platform/http/api';
import { messagePage, OPEN_APP } from '../../platform/pages/page';
import { claimInput, needsClaim } from '../claims';
import { EMAIL_LINKS, findLink, PASSWORD_LINKS, spentLink } from '../links';
import { confirmEmail } from '../loginEmail';
import { requestPasswordReset, RESET_SENT, setPassword } from '../resets';
import { signIn } from '../signIn';

import * as forms from './forms';
import {
  appRequestIn,
  backToApp,
  fromApp,
  hostForm,
  parsed,
  searchOf,
} from './hosting';
import { signUpPages } from './signUp';

const mailedLink = z.object({ token: z.string().catch('') });
const fromLink = ({ query }: FastifyRequest): { token: string } =>
  mailedLink.parse(query);

export const accountPages: Routes = (api, service) => {
  const { config } = service;

  signUpPages(api, service);

  hostForm(api, config, '/auth/sign-in', {
    checkQuery: fromApp(config),
    page: forms.signInPage,
    async submit({ typed, query, request }) {
      const guess = {
        ...parsed({ email, password }, typed),
        address: request.ip,
      };
      return backToApp(
        query,
        await signIn(service, guess, query.code_challenge)
      );
    },
  });

  hostForm(api, config, '/auth/forgot', {
    checkQuery: ({ query }) => appRequestIn(config, query),
    page: forms.forgotPage,
    async submit({ typed, query, request }) {
      if (typed.intent === 'open') {
        return undefined;
      }
      const input = parsed({ email }, typed);
      await requestPasswordReset(service, input.email, request.ip);
      const back = forms.backToSignIn(searchOf(query));
      return messagePage('Confira o seu e-mail', RESET_SENT, back);
    },
  });

  hostForm(api, config, '/auth/password', {
    checkQuery: fromLink,
    async page(state, { query }) {
      const scope = service.read();
      const link = await findLink(scope, query.token, PASSWORD_LINKS);
      if (link.used) {
        throw spentLink(PASSWORD_LINKS);
      }
      return (await needsClaim(scope, link.payload))
        ? forms.claimByLinkPage(state)
        : forms.passwordPage(state);
    },
    async submit({ typed, query }) {
      const input = parsed({ password: newPassword, ...claimInput }, typed);
      await setPassword(service, query.token, input);
      const text = 'Volte ao aplicativo e entre com a nova senha.';
      return messagePage('Senha definida', text, OPEN_APP);
    },
  });

  // Opening the link only shows a button, since mail scanners open links too.
  hostForm(api, config, '/auth/confirm', {
    checkQuery: fromLink,
    async page(state, { query }) {
      await findLink(service.read(), query.token, EMAIL_LINKS);
      return forms.confirmPage(state);
    },
    async submit({ query }) {
      await service.write((work) => confirmEmail(work, query.token));
      const text = 'Pronto. Você já pode voltar ao aplicativo.';
      return messagePage('E-mail confirmado', text, OPEN_APP);
    },
  });
};
