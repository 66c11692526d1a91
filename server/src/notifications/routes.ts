import { routes } from '@agenda/contract';

import { handle, type Routes, writeAs } from '../platform/http/api';

import { announce } from './dispatcher';
import { fetchInbox } from './inbox';
import { patchPrefs, readPrefs } from './prefs';
import { readNotices, receiveNotices } from './reading';

const TEST_NOTICES_PER_MINUTE = 10;

export const notificationRoutes: Routes = (api, service) => {
  const { notices, prefs } = routes;

  handle(api, notices.list, ({ viewer, query }) =>
    fetchInbox(service.read(), viewer.userId, query)
  );

  handle(api, notices.markRead, (request) =>
    writeAs(service, request, (work) =>
      readNotices(work, request.viewer, request.body)
    )
  );

  handle(api, notices.confirmReceived, (request) =>
    writeAs(service, request, (work) =>
      receiveNotices(work, request.viewer, request.body.ids)
    )
  );

  handle(
    api,
    notices.sendTest,
    (request) =>
      writeAs(service, request, async (work) => {
        await announce(work, {
          type: 'test',
          subject: {},
          onlyFor: request.viewer.userId,
          content: {
            title: 'Notificação de teste',
            body: 'É assim que os avisos da associação chegam a você.',
            important: true,
          },
        });
      }),
    { rateLimit: { max: TEST_NOTICES_PER_MINUTE } }
  );

  handle(api, prefs.read, ({ viewer }) => readPrefs(service.read(), viewer));

  handle(api, prefs.edit, (request) =>
    writeAs(service, request, (work) =>
      patchPrefs(work, request.viewer, request.body)
    )
  );
};
