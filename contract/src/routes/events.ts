import {
  eventInput,
  eventPatch,
  eventQuery,
  eventRecord,
  messageInput,
  registration,
} from '../events';
import { acknowledgement, pageOf, pageQuery } from '../http';
import {
  historyEntry,
  noticePreview,
  noticeReport,
  notificationPrefs,
} from '../notices';
import {
  participantPage,
  participantQuery,
  phonedInput,
} from '../participants';
import { decisionInput } from '../queue';

import { route } from './route';

export const events = {
  list: route('GET', '/events', {
    query: eventQuery,
    response: pageOf(eventRecord),
  }),
  read: route('GET', '/events/:id', { response: eventRecord }),
  history: route('GET', '/events/:id/history', {
    query: pageQuery,
    response: pageOf(historyEntry),
  }),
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
  sendMessage: route('POST', '/staff/events/:id/messages', {
    body: messageInput,
    response: historyEntry,
  }),
  previewMessage: route('POST', '/staff/events/:id/messages/preview', {
    body: messageInput,
    response: noticePreview,
  }),
  listParticipants: route('GET', '/staff/events/:id/participants', {
    query: participantQuery,
    response: participantPage,
  }),
  markPhoned: route('POST', '/staff/events/:id/phoned', { body: phonedInput }),
  resend: route('POST', '/staff/events/:id/resend', {
    response: acknowledgement,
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
  cancelOwn: route('DELETE', '/registrations/:id', { response: registration }),
  cancel: route('POST', '/staff/registrations/:id/cancel', {
    body: decisionInput,
    response: registration,
  }),
  approve: route('POST', '/staff/registrations/:id/approve', {
    body: decisionInput,
    response: registration,
  }),
  decline: route('POST', '/staff/registrations/:id/decline', {
    body: decisionInput,
    response: registration,
  }),
};
