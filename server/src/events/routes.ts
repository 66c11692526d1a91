import {
  DECISIONS,
  eventInput,
  eventPatch,
  eventQuery,
  eventRecord,
  noticePreview,
  noticeReport,
  notificationPrefs,
  pageOf,
  pageQuery,
  registration,
} from '@agenda/contract';

import { previewAnnouncement } from '../notifications/dispatcher';
import { noteEventsShown } from '../notifications/inbox';
import { setMuted } from '../notifications/prefs';
import { listReports } from '../notifications/tally';
import {
  answers,
  byId,
  createOnce,
  noContent,
  type Routes,
  writeAs,
} from '../platform/http/api';

import { deleteDraft, planCreation, planEdit, saveEvent } from './editing';
import { listSender } from './listSender';
import { announcementFor } from './notices';
import {
  cancelRegistration,
  decideRegistration,
  register,
} from './registrations';
import { loadEvent, readEvent } from './store';

const eventPage = answers(pageOf(eventRecord));

export const eventRoutes: Routes = (api, service) => {
  const sendList = listSender(service);

  api.get(
    '/events',
    { schema: { querystring: eventQuery, response: eventPage } },
    ({ query }, reply) => sendList(reply, query)
  );

  api.get(
    '/events/:id',
    { schema: { params: byId, response: answers(eventRecord) } },
    async ({ viewer, params }) => {
      const event = await readEvent(service.read(), viewer, params.id);
      await noteEventsShown(service, viewer.userId);
      return event;
    }
  );

  api.post(
    '/events/:id/registrations',
    { schema: { params: byId, response: answers(registration) } },
    ({ viewer, params }, reply) =>
      createOnce(service, reply, (work) =>
        register(work, viewer.userId, params.id)
      )
  );

  api.delete(
    '/registrations/:id',
    { schema: { params: byId, response: answers(registration) } },
    (request) =>
      writeAs(service, request, (work) =>
        cancelRegistration(work, request.viewer.userId, request.params.id)
      )
  );

  for (const method of ['PUT', 'DELETE'] as const) {
    api.route({
      method,
      url: '/events/:id/mute',
      schema: { params: byId, response: answers(notificationPrefs) },
      handler: (request) =>
        writeAs(service, request, async (work) => {
          const { id } = await loadEvent(work, request.params.id);
          return setMuted(work, request.viewer, id, method === 'PUT');
        }),
    });
  }
};

export const staffEventRoutes: Routes = (api, service) => {
  const sendList = listSender(service);

  api.get(
    '/staff/events',
    { schema: { querystring: pageQuery, response: eventPage } },
    ({ query }, reply) => sendList(reply, { ...query, filter: 'staff' })
  );

  api.post(
    '/staff/events',
    { schema: { body: eventInput, response: answers(eventRecord) } },
    ({ viewer, body }, reply) =>
      createOnce(service, reply, async (work) => {
        const change = planCreation(viewer.userId, body);
        await saveEvent(work, change);
        return readEvent(work, viewer, change.after.id);
      })
  );

  api.patch(
    '/staff/events/:id',
    {
      schema: {
        params: byId,
        body: eventPatch,
        response: answers(eventRecord),
      },
    },
    (request) =>
      writeAs(service, request, async (work) => {
        const { viewer, params, body } = request;
        const change = await planEdit(work, viewer.userId, params.id, body);
        if (change) {
          await saveEvent(work, change);
        }
        return readEvent(work, viewer, params.id);
      })
  );

  api.delete(
    '/staff/events/:id',
    { schema: { params: byId } },
    async (request, reply) => {
      await writeAs(service, request, (work) =>
        deleteDraft(work, request.params.id)
      );
      return noContent(reply);
    }
  );

  api.post(
    '/staff/events/preview',
    { schema: { body: eventInput, response: answers(noticePreview) } },
    async ({ viewer, body }) => {
      const scope = service.read();
      const change = planCreation(viewer.userId, body);
      return previewAnnouncement(scope, announcementFor(change, scope.now));
    }
  );

  api.post(
    '/staff/events/:id/preview',
    {
      schema: {
        params: byId,
        body: eventPatch,
        response: answers(noticePreview),
      },
    },
    async ({ viewer, params, body }) => {
      const scope = service.read();
      const change = await planEdit(scope, viewer.userId, params.id, body);
      return previewAnnouncement(
        scope,
        change && announcementFor(change, scope.now)
      );
    }
  );

  api.get(
    '/staff/events/:id/notices',
    {
      schema: {
        params: byId,
        querystring: pageQuery,
        response: answers(pageOf(noticeReport)),
      },
    },
    ({ params, query }) => listReports(service.read(), params.id, query)
  );

  for (const decision of DECISIONS) {
    api.post(
      `/staff/registrations/:id/${decision}`,
      { schema: { params: byId, response: answers(registration) } },
      (request) =>
        writeAs(service, request, (work) =>
          decideRegistration(
            work,
            request.viewer.userId,
            request.params.id,
            decision
          )
        )
    );
  }
};
