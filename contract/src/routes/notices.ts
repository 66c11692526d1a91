import {
  inboxPage,
  inboxQuery,
  notificationPrefs,
  prefsPatch,
  readInput,
  receivedInput,
  unreadSummary,
} from '../notices';

import { route } from './route';

export const notices = {
  list: route('GET', '/notifications', {
    query: inboxQuery,
    response: inboxPage,
  }),
  markRead: route('POST', '/notifications/read', {
    body: readInput,
    response: unreadSummary,
  }),
  confirmReceived: route('POST', '/notifications/received', {
    body: receivedInput,
  }),
  sendTest: route('POST', '/notifications/test'),
};

export const prefs = {
  read: route('GET', '/me/notification-prefs', { response: notificationPrefs }),
  edit: route('PATCH', '/me/notification-prefs', {
    body: prefsPatch,
    response: notificationPrefs,
  }),
};
