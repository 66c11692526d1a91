import { routes } from '@agenda/contract';
import type { FastifyRequest } from 'fastify';

import { signalMembers } from '../notifications/signals';
import { createOnce, handle, type Routes, writeAs } from '../platform/http/api';
import type { Work } from '../platform/service';

import {
  createAppointment,
  deleteAppointment,
  editAppointment,
  listAppointments,
} from './appointments';

const tellingOtherDevices =
  <Result>(
    { userId, sessionId }: FastifyRequest['viewer'],
    change: (work: Work, userId: number) => Promise<Result>
  ) =>
  async (work: Work): Promise<Result> => {
    const result = await change(work, userId);
    await signalMembers(work, [userId], {
      agenda: true,
      exceptSessionId: sessionId,
    });
    return result;
  };

export const agendaRoutes: Routes = (api, service) => {
  const { appointments } = routes;

  handle(api, appointments.list, ({ viewer, query }) =>
    listAppointments(service.read(), viewer.userId, query)
  );

  handle(api, appointments.create, ({ viewer, body }, reply) =>
    createOnce(
      service,
      reply,
      tellingOtherDevices(viewer, (work, userId) =>
        createAppointment(work, userId, body)
      )
    )
  );

  handle(api, appointments.edit, (request) =>
    writeAs(
      service,
      request,
      tellingOtherDevices(request.viewer, (work, userId) =>
        editAppointment(work, userId, request.params.id, request.body)
      )
    )
  );

  handle(api, appointments.remove, (request) =>
    writeAs(
      service,
      request,
      tellingOtherDevices(request.viewer, (work, userId) =>
        deleteAppointment(work, userId, request.params.id)
      )
    )
  );
};
