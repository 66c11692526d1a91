import { pageOf, pageQuery } from '../http';
import {
  nightsQuery,
  reservation,
  reservationInput,
  roomType,
  roomTypeContent,
  roomTypeInput,
  serviceRequest,
  stay,
  stayContent,
  stayInput,
  stayQuery,
} from '../lodging';
import { decisionInput } from '../queue';

import { route } from './route';

export const stays = {
  list: route('GET', '/stays', { query: stayQuery, response: pageOf(stay) }),
  read: route('GET', '/stays/:id', { query: nightsQuery, response: stay }),
  listForStaff: route('GET', '/staff/stays', {
    query: stayQuery,
    response: pageOf(stay),
  }),
  readForStaff: route('GET', '/staff/stays/:id', {
    query: nightsQuery,
    response: stay,
  }),
  create: route('POST', '/staff/stays', { body: stayInput, response: stay }),
  edit: route('PATCH', '/staff/stays/:id', {
    body: stayContent.partial(),
    response: stay,
  }),
  /** Answers with the stay if it was only deactivated. */
  remove: route('DELETE', '/staff/stays/:id', {
    response: stay.optional(),
    opaque: true,
  }),
};

export const roomTypes = {
  create: route('POST', '/staff/stays/:id/room-types', {
    body: roomTypeInput,
    response: roomType,
  }),
  edit: route('PATCH', '/staff/room-types/:id', {
    body: roomTypeContent.partial(),
    response: roomType,
  }),
  /** Answers with the room type if it was only deactivated. */
  remove: route('DELETE', '/staff/room-types/:id', {
    response: roomType.optional(),
    opaque: true,
  }),
};

export const reservations = {
  list: route('GET', '/reservations', {
    query: pageQuery,
    response: pageOf(reservation),
  }),
  read: route('GET', '/reservations/:id', { response: reservation }),
  create: route('POST', '/reservations', {
    body: reservationInput,
    response: reservation,
  }),
  cancelOwn: route('POST', '/reservations/:id/cancel', {
    response: reservation,
  }),
  cancel: route('POST', '/staff/reservations/:id/cancel', {
    body: decisionInput,
    response: reservation,
  }),
  approve: route('POST', '/staff/reservations/:id/approve', {
    body: decisionInput,
    response: reservation,
  }),
  decline: route('POST', '/staff/reservations/:id/decline', {
    body: decisionInput,
    response: reservation,
  }),
};

export const serviceRequests = {
  approve: route('POST', '/staff/service-requests/:id/approve', {
    body: decisionInput,
    response: serviceRequest,
  }),
  decline: route('POST', '/staff/service-requests/:id/decline', {
    body: decisionInput,
    response: serviceRequest,
  }),
};
