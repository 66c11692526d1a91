import {
  appointment,
  appointmentContent,
  appointmentInput,
  pageOf,
  pageQuery,
} from '@agenda/contract';

import {
  answers,
  byId,
  createOnce,
  noContent,
  type Routes,
  writeAs,
} from '../platform/http/api';

import {
  createAppointment,
  deleteAppointment,
  editAppointment,
  listAppointments,
} from './appointments';

export const agendaRoutes: Routes = (api, service) => {
  const response = answers(appointment);

  api.get(
    '/appointments',
    {
      schema: {
        querystring: pageQuery,
        response: answers(pageOf(appointment)),
      },
    },
    ({ viewer, query }) =>
      listAppointments(service.read(), viewer.userId, query)
  );

  api.post(
    '/appointments',
    { schema: { body: appointmentInput, response } },
    ({ viewer, body }, reply) =>
      createOnce(service, reply, (work) =>
        createAppointment(work, viewer.userId, body)
      )
  );

  api.patch(
    '/appointments/:id',
    { schema: { params: byId, body: appointmentContent.partial(), response } },
    (request) =>
      writeAs(service, request, (work) =>
        editAppointment(
          work,
          request.viewer.userId,
          request.params.id,
          request.body
        )
      )
  );

  api.delete(
    '/appointments/:id',
    { schema: { params: byId } },
    async (request, reply) => {
      await writeAs(service, request, (work) =>
        deleteAppointment(work, request.viewer.userId, request.params.id)
      );
      return noContent(reply);
    }
  );
};
