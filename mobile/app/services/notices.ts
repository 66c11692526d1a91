import {
  type InboxPage,
  MAX_PAGE_SIZE,
  type NotificationPrefs,
  type PrefsPatch,
  type ReadInput,
  routes,
} from '@agenda/contract';

import { call, source, type Source } from './http';

const { events, notices, prefs } = routes;

export const inbox = source(notices.list);

export const olderNotices = (cursor: string): Source<InboxPage> =>
  source(notices.list, { query: { cursor, limit: MAX_PAGE_SIZE } });

export const noticesAbout = (id: string): Source<InboxPage> =>
  source(notices.list, { query: { about: id } });

export const myPrefs = source(prefs.read);

export const patchPrefs = (patch: PrefsPatch): Promise<NotificationPrefs> =>
  call(prefs.edit, { body: patch });

export const muteEvent = (
  id: string,
  muted: boolean
): Promise<NotificationPrefs> =>
  call(muted ? events.mute : events.unmute, { params: { id } });

export const markRead = (
  input: ReadInput
): Promise<Pick<InboxPage, 'unreadCount'>> =>
  call(notices.markRead, { body: input });

/** For notices that were shown without having come by push. */
export const confirmReceived = (ids: string[]): Promise<void> =>
  call(notices.confirmReceived, { body: { ids } });

export const sendTestNotice = (): Promise<void> => call(notices.sendTest);
