import {
  acknowledgement,
  codeExchangeInput,
  email,
  emailChangeInput,
  profile,
  profileInput,
  sessionGrant,
} from '@agenda/contract';
import * as z from 'zod';

import { answers, noContent, type Routes, writeAs } from '../platform/http/api';

import { admit } from './access';
import { requestEmailChange, resendConfirmation } from './loginEmail';
import { requestPasswordReset, RESET_SENT } from './passwords';
import { presentProfile, saveProfile } from './profile';
import { endSessions, prolongSession } from './sessions';
import { exchangeCode } from './signIn';
import { emailOf, loadUser } from './users';

export const accountRoutes: Routes = (api, service) => {
  const open = { access: 'public' } as const;
  const beforeConsent = { access: 'signedIn' } as const;

  api.post(
    '/auth/token',
    {
      config: open,
      schema: { body: codeExchangeInput, response: answers(sessionGrant) },
    },
    ({ body }) =>
      service.write((work) => exchangeCode(work, body.code, body.codeVerifier))
  );

  api.post(
    '/auth/sign-out',
    { config: beforeConsent },
    async (request, reply) => {
      await service.write((work) =>
        endSessions(work, 'id', '=', request.viewer.sessionId)
      );
      return noContent(reply);
    }
  );

  api.post(
    '/auth/password-reset',
    {
      config: open,
      schema: {
        body: z.object({ email: email.optional() }).nullish(),
        response: answers(acknowledgement),
      },
    },
    async (request) => {
      // With no address given, it is for whoever is signed in.
      const address =
        request.body?.email ??
        (await emailOf(service.read(), (await admit(service, request)).userId));
      await requestPasswordReset(service, address, request.ip);
      return { message: RESET_SENT };
    }
  );

  api.post(
    '/auth/email-change',
    { schema: { body: emailChangeInput, response: answers(acknowledgement) } },
    async ({ viewer, body, ip }) => {
      await requestEmailChange(service, viewer.userId, body, ip);
      return {
        message:
          'Se o novo e-mail estiver livre, ele receberá um link. A troca vale quando você o abrir.',
      };
    }
  );

  api.post(
    '/auth/email-confirmation',
    { schema: { response: answers(acknowledgement) } },
    async (request) => {
      await writeAs(service, request, (work) =>
        resendConfirmation(work, request.viewer.userId)
      );
      return { message: 'Enviamos um link de confirmação para o seu e-mail.' };
    }
  );

  api.get(
    '/me',
    { config: beforeConsent, schema: { response: answers(profile) } },
    async ({ viewer }) => {
      await prolongSession(service, viewer.sessionId);
      const scope = service.read();
      return presentProfile(scope, await loadUser(scope, viewer.userId));
    }
  );

  api.put(
    '/me',
    {
      config: beforeConsent,
      schema: { body: profileInput, response: answers(profile) },
    },
    (request) =>
      writeAs(service, request, (work) =>
        saveProfile(work, request.viewer.userId, request.body)
      )
  );
};
