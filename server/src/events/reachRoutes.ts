import { routes } from '@agenda/contract';

import { announce } from '../notifications/dispatcher';
import { previewAnnouncement } from '../notifications/preview';
import { found } from '../platform/errors';
import { createOnce, handle, type Routes, writeAs } from '../platform/http/api';

import { listHistory, listReports } from './history';
import { messageFor, resend } from './messages';
import { listParticipants, markPhoned } from './participants';

const { events } = routes;

export const reachRoutes: Routes = (api, service) => {
  handle(api, events.history, ({ viewer, params, query }) =>
    listHistory(service.read(), viewer, params.id, query)
  );

  handle(api, events.listNotices, ({ params, query }) =>
    listReports(service.read(), params.id, query)
  );

  handle(api, events.previewMessage, async ({ viewer, params, body }) => {
    const scope = service.read();
    return previewAnnouncement(
      scope,
      await messageFor(scope, viewer.userId, params.id, body.message)
    );
  });

  handle(api, events.sendMessage, ({ viewer, params, body }, reply) =>
    createOnce(service, reply, async (work) => {
      await announce(
        work,
        await messageFor(work, viewer.userId, params.id, body.message)
      );
      const { items } = await listHistory(work, viewer, params.id, {
        limit: 1,
      });
      return found(items[0], 'Aviso não encontrado.');
    })
  );

  handle(api, events.listParticipants, ({ params, query }) =>
    listParticipants(service.read(), params.id, query)
  );

  handle(api, events.markPhoned, (request) =>
    writeAs(service, request, (work) =>
      markPhoned(work, request.params.id, request.body)
    )
  );

  handle(api, events.resend, (request) =>
    writeAs(service, request, async (work) => ({
      message: await resend(work, request.params.id),
    }))
  );
};
