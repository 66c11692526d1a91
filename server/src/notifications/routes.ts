import {
  inboxPage,
  inboxQuery,
  notificationPrefs,
  prefsPatch,
  readInput,
  receivedInput,
  unreadSummary,
} from '@agenda/contract';

import { answers, noContent, type Routes, writeAs } from '../platform/http/api';

import { announce } from './dispatcher';
import { fetchInbox, readNotices, receiveNotices } from './inbox';
import { patchPrefs, readPrefs } from './prefs';

const TEST_NOTICES_PER_MINUTE = 10;

export const notificationRoutes: Routes = (api, service) => {
  api.get(
    '/notifications',
    { schema: { querystring: inboxQuery, response: answers(inboxPage) } },
    ({ viewer, query }) => fetchInbox(service, viewer.userId, query)
  );

  api.post(
    '/notifications/read',
    { schema: { body: readInput, response: answers(unreadSummary) } },
    (request) =>
      writeAs(service, request, (work) =>
        readNotices(work, request.viewer.userId, request.body)
      )
  );

  api.post(
    '/notifications/received',
    { schema: { body: receivedInput } },
    async (request, reply) => {
      await writeAs(service, request, (work) =>
        receiveNotices(work, request.viewer, request.body.ids)
      );
      return noContent(reply);
    }
  );

  api.post(
    '/notifications/test',
    { config: { rateLimit: { max: TEST_NOTICES_PER_MINUTE } } },
    async (request, reply) => {
      await writeAs(service, request, (work) =>
        announce(work, {
          type: 'test',
          subject: {},
          onlyFor: request.viewer.userId,
          content: {
            title: 'Notificação de teste',
            body: 'É assim que os avisos da associação chegam a você.',
            important: true,
          },
        })
      );
      return noContent(reply);
    }
  );

  api.get(
    '/me/notification-prefs',
    { schema: { response: answers(notificationPrefs) } },
    ({ viewer }) => readPrefs(service.read(), viewer)
  );

  api.patch(
    '/me/notification-prefs',
    { schema: { body: prefsPatch, response: answers(notificationPrefs) } },
    (request) =>
      writeAs(service, request, (work) =>
        patchPrefs(work, request.viewer, request.body)
      )
  );
};
