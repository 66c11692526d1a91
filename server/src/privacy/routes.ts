import { routes } from '@agenda/contract';

import { loadUser } from '../accounts/users';
import { handle, type Routes, writeAs } from '../platform/http/api';
import { recordRevocation } from '../platform/revocations';

import { eraseAccount, PERSONAL_DATA } from './personalData';

export const privacyRoutes: Routes = (api, service) => {
  handle(api, routes.account.export, async ({ viewer }) => {
    const scope = service.read();
    const sections = await Promise.all(
      PERSONAL_DATA.map((data) => data.export(scope, viewer.userId))
    );
    return Object.assign({ exportedAt: scope.now }, ...sections);
  });

  handle(api, routes.account.remove, (request) =>
    writeAs(service, request, async (work) => {
      const { id, subject } = await loadUser(work, request.viewer.userId);
      await eraseAccount(work, id);
      await recordRevocation(work, { of: 'account', key: subject });
    })
  );
};
