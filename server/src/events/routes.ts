import { DECISIONS, routes } from '@agenda/contract';

import { setMuted } from '../notifications/prefs';
import { previewAnnouncement } from '../notifications/preview';
import { createOnce, handle, type Routes, writeAs } from '../platform/http/api';
import { rulingIn } from '../platform/queueSource';

import { deleteDraft, planCreation, planEdit, saveEvent } from './editing';
import { listSender } from './listSender';
import { announcementFor, noteEventsShown } from './notices';
import {
  cancelRegistration,
  decideRegistration,
  register,
} from './registrations';
import { loadEvent, readEvent } from './store';

const { events, registrations } = routes;

export const eventRoutes: Routes = (api, service) => {
  const sendList = listSender(service);

  handle(api, events.list, ({ query }, reply) => sendList(reply, query));

  handle(api, events.read, async ({ viewer, params }) => {
    const event = await readEvent(service.read(), viewer, params.id);
    await noteEventsShown(service.read(), viewer.userId, [event]);
    return event;
  });

  handle(api, registrations.create, ({ viewer, params }, reply) =>
    createOnce(service, reply, (work) =>
      register(work, viewer.userId, params.id)
    )
  );

  handle(api, registrations.cancelOwn, (request) =>
    writeAs(service, request, (work) =>
      cancelRegistration(work, request.viewer.userId, request.params.id)
    )
  );

  for (const route of [events.mute, events.unmute]) {
    handle(api, route, (request) =>
      writeAs(service, request, async (work) => {
        const { id } = await loadEvent(work, request.params.id);
        return setMuted(work, request.viewer, id, route === events.mute);
      })
    );
  }
};

export const staffEventRoutes: Routes = (api, service) => {
  const sendList = listSender(service);

  handle(api, events.listForStaff, ({ query }, reply) =>
    sendList(reply, { ...query, filter: 'staff' })
  );

  handle(api, events.create, ({ viewer, body }, reply) =>
    createOnce(service, reply, async (work) => {
      const change = planCreation(viewer.userId, body);
      await saveEvent(work, change);
      return readEvent(work, viewer, change.after.id);
    })
  );

  handle(api, events.edit, (request) =>
    writeAs(service, request, async (work) => {
      const { viewer, params, body } = request;
      const change = await planEdit(work, viewer.userId, params.id, body);
      if (change) {
        await saveEvent(work, change);
      }
      return readEvent(work, viewer, params.id);
    })
  );

  handle(api, events.remove, (request) =>
    writeAs(service, request, (work) => deleteDraft(work, request.params.id))
  );

  handle(api, events.previewCreation, async ({ viewer, body }) => {
    const scope = service.read();
    const change = planCreation(viewer.userId, body);
    return previewAnnouncement(scope, await announcementFor(scope, change));
  });

  handle(api, events.previewEdit, async ({ viewer, params, body }) => {
    const scope = service.read();
    const change = await planEdit(scope, viewer.userId, params.id, body);
    return previewAnnouncement(
      scope,
      change && (await announcementFor(scope, change))
    );
  });

  for (const decision of DECISIONS) {
    handle(api, registrations[decision], (request) =>
      writeAs(service, request, (work) =>
        decideRegistration(work, request.params.id, rulingIn(request, decision))
      )
    );
  }
};
