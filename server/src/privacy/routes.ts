import { routes } from '@agenda/contract';

import { accountData } from '../accounts/personalData';
import { agendaData } from '../agenda/personalData';
import { registrationData } from '../events/personalData';
import { fileData } from '../files/personalData';
import { lodgingData } from '../lodging/personalData';
import { notificationData } from '../notifications/personalData';
import { handle, type Routes, writeAs } from '../platform/http/api';
import { supportData } from '../support/personalData';

/** The account is first in an export, and the last to be erased. */
export const PERSONAL_DATA = [
  accountData,
  notificationData,
  registrationData,
  lodgingData,
  agendaData,
  supportData,
  fileData,
];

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
      for (const data of PERSONAL_DATA.toReversed()) {
        await data.erase(work, request.viewer.userId);
      }
      work.afterCommit(service.engine.scrub);
    })
  );
};
