import { routes } from '@agenda/contract';

import { createOnce, handle, type Routes, writeAs } from '../platform/http/api';

import {
  createAppointment,
  deleteAppointment,
  editAppointment,
  listAppointments,
} from './appointments';

export const agendaRoutes: Routes = (api, service) => {
  const { appointments } = routes;

  handle(api, appointments.list, ({ viewer, query }) =>
    listAppointments(service.read(), viewer.userId, query)
  );

  handle(api, appointments.create, ({ viewer, body }, reply) =>
    createOnce(service, reply, (work) =>
      createAppointment(work, viewer.userId, body)
    )
  );

  handle(api, appointments.edit, (request) =>
    writeAs(service, request, (work) =>
      editAppointment(
        work,
        request.viewer.userId,
        request.params.id,
        request.body
      )
    )
  );

  handle(api, appointments.remove, (request) =>
    writeAs(service, request, (work) =>
      deleteAppointment(work, request.viewer.userId, request.params.id)
    )
  );
};
