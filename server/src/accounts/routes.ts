import { routes } from '@agenda/contract';

import { handle, type Routes, writeAs } from '../platform/http/api';

import { authenticate } from './access';
import { requestEmailChange, resendConfirmation } from './loginEmail';
import { requestPasswordReset, RESET_SENT } from './passwords';
import { presentProfile, saveProfile } from './profile';
import { endSessions, prolongSession } from './sessions';
import { exchangeCode } from './signIn';
import { emailOf, loadUser } from './users';

export const accountRoutes: Routes = (api, service) => {
  const { account, auth } = routes;

  handle(api, auth.exchangeCode, ({ body }) =>
    service.write((work) => exchangeCode(work, body.code, body.codeVerifier))
  );

  handle(api, auth.signOut, ({ viewer }) =>
    service.write((work) => endSessions(work, 'id', '=', viewer.sessionId))
  );

  handle(api, auth.resetPassword, async (request) => {
    const address =
      request.body?.email ??
      (await emailOf(
        service.read(),
        (await authenticate(service, request)).userId
      ));
    await requestPasswordReset(service, address, request.ip);
    return { message: RESET_SENT };
  });

  handle(api, auth.changeEmail, async ({ viewer, body, ip }) => {
    await requestEmailChange(service, viewer.userId, body, ip);
    return {
      message:
        'Se o novo e-mail estiver livre, ele receberá um link. A troca vale quando você o abrir.',
    };
  });

  handle(api, auth.resendConfirmation, async (request) => {
    await writeAs(service, request, (work) =>
      resendConfirmation(work, request.viewer.userId)
    );
    return { message: 'Enviamos um link de confirmação para o seu e-mail.' };
  });

  handle(api, account.read, async ({ viewer }) => {
    await prolongSession(service, viewer.sessionId);
    const scope = service.read();
    return presentProfile(scope, await loadUser(scope, viewer.userId));
  });

  handle(api, account.save, (request) =>
    writeAs(service, request, (work) =>
      saveProfile(work, request.viewer.userId, request.body)
    )
  );
};
