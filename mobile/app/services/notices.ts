import type {
  InboxPage,
  NotificationPrefs,
  PrefsPatch,
  ReadInput,
} from '@agenda/contract';

import { send, type Source } from './http';

export const inbox: Source<InboxPage> = { path: '/notifications', kept: true };

export const noticesAbout = (id: string): Source<InboxPage> => ({
  path: `/notifications?about=${id}`,
});

export const myPrefs: Source<NotificationPrefs> = {
  path: '/me/notification-prefs',
  kept: true,
};

export const patchPrefs = (patch: PrefsPatch): Promise<NotificationPrefs> =>
  send('PATCH', myPrefs.path, patch);

export const muteEvent = (
  id: string,
  muted: boolean
): Promise<NotificationPrefs> =>
  send(muted ? 'PUT' : 'DELETE', `/events/${id}/mute`);

export const markRead = (input: ReadInput): Promise<void> =>
  send('POST', '/notifications/read', input);

export const sendTestNotice = (): Promise<void> =>
  send('POST', '/notifications/test');
