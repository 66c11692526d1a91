import {
  type EventContent,
  type EventFilter,
  type EventPatch,
  type EventRecord,
  MAX_PAGE_SIZE,
  type NoticePreview,
  type NoticeReport,
  type Page,
  type Registration,
} from '@agenda/contract';

import { saveRecord, send, type Source } from './http';

const listOf = (filter: EventFilter): Source<Page<EventRecord>> => ({
  path: `/events?filter=${filter}&limit=${MAX_PAGE_SIZE}`,
  kept: true,
  whole: filter === 'mine',
});

export const eventLists = {
  all: listOf('all'),
  open: listOf('open'),
  mine: listOf('mine'),
};

export const oneEvent = (id: string): Source<EventRecord> => ({
  path: `/events/${id}`,
});

export const registerFor = (
  eventId: string,
  key: string
): Promise<Registration> =>
  send('POST', `/events/${eventId}/registrations`, undefined, key);

export const cancelRegistration = (id: string): Promise<Registration> =>
  send('DELETE', `/registrations/${id}`);

export const staffEvents: Source<Page<EventRecord>> = {
  path: `/staff/events?limit=${MAX_PAGE_SIZE}`,
};

export const noticeReports = (eventId: string): Source<Page<NoticeReport>> => ({
  path: `/staff/events/${eventId}/notices`,
});

/** A whole new event, or a patch to the one with this id. */
export type EventSave =
  { id?: undefined; data: EventContent } | { id: string; data: EventPatch };

export const previewEventNotice = ({
  id,
  data,
}: EventSave): Promise<NoticePreview> =>
  send(
    'POST',
    id ? `/staff/events/${id}/preview` : '/staff/events/preview',
    data
  );

export const saveEvent = (
  { id, data }: EventSave,
  key: string
): Promise<EventRecord> => saveRecord('/staff/events', id, data, key);

export const deleteDraft = (id: string): Promise<void> =>
  send('DELETE', `/staff/events/${id}`);
