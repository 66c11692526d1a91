import {
  eventInput,
  eventPatch,
  eventQuery,
  eventRecord,
  registration,
} from '../events';
import { pageOf, pageQuery } from '../http';
import { noticePreview, noticeReport, notificationPrefs } from '../notices';

import { route } from './route';

export const events = {
  list: route('GET', '/events', {
    query: eventQuery,
    response: pageOf(eventRecord),
  }),
  read: route('GET', '/events/:id', { response: eventRecord }),
  mute: route('PUT', '/events/:id/mute', { response: notificationPrefs }),
  unmute: route('DELETE', '/events/:id/mute', { response: notificationPrefs }),
  listForStaff: route('GET', '/staff/events', {
    query: pageQuery,
    response: pageOf(eventRecord),
  }),
  create: route('POST', '/staff/events', {
    body: eventInput,
    response: eventRecord,
  }),
  edit: route('PATCH', '/staff/events/:id', {
    body: eventPatch,
    response: eventRecord,
  }),
  remove: route('DELETE', '/staff/events/:id'),
  previewCreation: route('POST', '/staff/events/preview', {
    body: eventInput,
    response: noticePreview,
  }),
  previewEdit: route('POST', '/staff/events/:id/preview', {
    body: eventPatch,
    response: noticePreview,
  }),
  listNotices: route('GET', '/staff/events/:id/notices', {
    query: pageQuery,
    response: pageOf(noticeReport),
  }),
};

export const registrations = {
  create: route('POST', '/events/:id/registrations', {
    response: registration,
  }),
  cancel: route('DELETE', '/registrations/:id', { response: registration }),
  approve: route('POST', '/staff/registrations/:id/approve', {
    response: registration,
  }),
  decline: route('POST', '/staff/registrations/:id/decline', {
    response: registration,
  }),
};
