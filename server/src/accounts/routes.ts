import { routes } from '@agenda/contract';

import { handle, type Routes, writeAs } from '../platform/http/api';

import { authenticate } from './access';
import { mailOwnLink, requestEmailChange } from './loginEmail';
import {
  acceptConsent,
  editProfile,
  presentProfile,
  saveProfile,
} from './profile';
import { requestOwnReset, requestPasswordReset, RESET_SENT } from './resets';
import { prolongSession, signOut } from './sessions';
import { exchangeCode } from './signIn';
import { emailOf, loadUser } from './users';

export const accountRoutes: Routes = (api, service) => {
  const { account, auth } = routes;

  handle(api, auth.exchangeCode, ({ body }) =>
    service.write((work) => exchangeCode(work, body.code, body.codeVerifier))
  );

  handle(api, auth.signOut, ({ viewer }) =>
    service.write((work) => signOut(work, viewer.sessionId))
  );

  handle(api, auth.resetPassword, async (request) => {
    const email = request.body?.email;
    const viewer = await authenticate(service, request).catch((error: Error) =>
      email ? undefined : Promise.reject(error)
    );
    const own = viewer && (await emailOf(service.read(), viewer.userId));
    if (email && email !== own) {
      await requestPasswordReset(service, email, request.ip);
    } else if (viewer) {
      await service.write((work) => requestOwnReset(work, viewer.userId));
    }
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
      mailOwnLink(work, request.viewer.userId, 'confirm')
    );
    return { message: 'Enviamos um link de confirmação para o seu e-mail.' };
  });

  handle(api, account.read, async ({ viewer }) => {
    await prolongSession(service, viewer.sessionId);
    const scope = service.read();
    return presentProfile(scope, await loadUser(scope, viewer.userId));
  });

  handle(api, account.consent, (request) =>
    writeAs(service, request, (work) =>
      acceptConsent(work, request.viewer.userId, request.body.version)
    )
  );

  handle(api, account.edit, (request) =>
    writeAs(service, request, (work) =>
      editProfile(work, request.viewer.userId, request.body)
    )
  );

  handle(api, account.save, (request) =>
    writeAs(service, request, (work) =>
      saveProfile(work, request.viewer.userId, request.body)
    )
  );
};
