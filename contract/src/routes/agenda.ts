import { appointment, appointmentContent, appointmentInput } from '../agenda';
import { pageOf, pageQuery } from '../http';

import { route } from './route';

export const appointments = {
  list: route('GET', '/appointments', {
    query: pageQuery,
    response: pageOf(appointment),
  }),
  create: route('POST', '/appointments', {
    body: appointmentInput,
    response: appointment,
  }),
  edit: route('PATCH', '/appointments/:id', {
    body: appointmentContent.partial(),
    response: appointment,
  }),
  remove: route('DELETE', '/appointments/:id'),
};
