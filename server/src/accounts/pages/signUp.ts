// One address serves every step, so a reload comes back to the same one.
import { email, newPassword, typedCode } from '@agenda/contract';

import type { Routes } from '../../platform/http/api';
import { messagePage } from '../../platform/pages/page';
import { claimInput } from '../claims';
import {
  findSignUp,
  finishSignUp,
  resendCode,
  type Sheet,
  startSignUp,
} from '../signUp';

import * as forms from './forms';
import {
  type AppRequest,
  backToApp,
  fromApp,
  hostForm,
  parsed,
  searchOf,
  type Visit,
} from './hosting';

const sheetOf = ({ query, request }: Visit<AppRequest>): Sheet => ({
  browser: request.cookies._csrf ?? '',
  challenge: query.code_challenge,
  address: request.ip,
});

export const signUpPages: Routes = (api, service) =>
  hostForm(api, service.config, '/auth/sign-up', {
    checkQuery: fromApp(service.config),
    async page(state, visit) {
      const pending = await findSignUp(service.read(), sheetOf(visit));
      const { intent, password } = state.typed;
      const isAtStart =
        intent === 'correct' || (password !== undefined && state.message);
      if (!pending || isAtStart) {
        const typed = { email: pending?.email, ...state.typed };
        return forms.signUpPage({ ...state, typed });
      }
      return pending.isProven && state.typed.code && !state.problems?.code
        ? forms.claimByCodePage(state)
        : forms.codePage(state, {
            email: pending.email,
            code: service.config.SMTP_URL ? undefined : pending.code,
          });
    },
    async submit(visit) {
      const { typed, query } = visit;
      const sheet = sheetOf(visit);
      if (typed.intent === 'correct') {
        return undefined;
      }
      if (typed.intent === 'resend') {
        return service.write((work) => resendCode(work, sheet));
      }
      if (typed.code === undefined) {
        const input = parsed({ email, password: newPassword }, typed);
        return startSignUp(service, sheet, input);
      }
      const { code, ...claim } = parsed(
        { code: typedCode, ...claimInput },
        typed
      );
      const outcome = await finishSignUp(service, sheet, code, claim);
      if (outcome === 'hasAccount') {
        return messagePage(
          'Você já tem conta',
          'Entre com a sua senha. Se não se lembra dela, toque em Esqueci minha senha.',
          forms.backToSignIn(searchOf(query))
        );
      }
      return outcome === 'needsClaim'
        ? undefined
        : backToApp(query, outcome.signInCode);
    },
  });
