import {
  type Acknowledgement,
  type EventContent,
  type EventFilter,
  type EventPatch,
  type EventRecord,
  type HistoryEntry,
  MAX_PAGE_SIZE,
  type NoticePreview,
  type NoticeReport,
  type Page,
  type ParticipantPage,
  type ParticipantQuery,
  type PhonedInput,
  type Registration,
  routes,
} from '@agenda/contract';

import { call, source, type Source } from './http';

const { events, registrations } = routes;

const listOf = (filter: EventFilter): Source<Page<EventRecord>> =>
  source(events.list, {
    query: { filter, limit: MAX_PAGE_SIZE },
    allPages: filter === 'mine',
  });

export const eventLists = {
  all: listOf('all'),
  open: listOf('open'),
  mine: listOf('mine'),
};

export const oneEvent = (id: string): Source<EventRecord> =>
  source(events.read, { params: { id } });

export const registerFor = (
  eventId: string,
  key: string
): Promise<Registration> =>
  call(registrations.create, { params: { id: eventId }, key });

export const cancelRegistration = (id: string): Promise<Registration> =>
  call(registrations.cancelOwn, { params: { id } });

export const staffEvents = source(events.listForStaff, {
  query: { limit: MAX_PAGE_SIZE },
});

export const noticeReports = (eventId: string): Source<Page<NoticeReport>> =>
  source(events.listNotices, { params: { id: eventId } });

/** A whole new event, or a patch to the one with this id. */
export type EventSave =
  { id?: undefined; data: EventContent } | { id: string; data: EventPatch };

export const previewEventNotice = ({
  id,
  data,
}: EventSave): Promise<NoticePreview> =>
  id === undefined
    ? call(events.previewCreation, { body: data })
    : call(events.previewEdit, { params: { id }, body: data });

export const saveEvent = (
  { id, data }: EventSave,
  key: string
): Promise<EventRecord> =>
  id === undefined
    ? call(events.create, { body: data, key })
    : call(events.edit, { params: { id }, body: data });

export const deleteDraft = (id: string): Promise<void> =>
  call(events.remove, { params: { id } });

export const eventHistory = (id: string): Source<Page<HistoryEntry>> =>
  source(events.history, { params: { id }, query: { limit: 5 } });

export const previewMessage = (
  id: string,
  message: string
): Promise<NoticePreview> =>
  call(events.previewMessage, { params: { id }, body: { message } });

export const sendMessage = (
  id: string,
  message: string,
  key: string
): Promise<HistoryEntry> =>
  call(events.sendMessage, { params: { id }, body: { message }, key });

export const participants = (
  id: string,
  query: Partial<ParticipantQuery>
): Source<ParticipantPage> =>
  source(events.listParticipants, { params: { id }, query });

export const markPhoned = (id: string, body: PhonedInput): Promise<void> =>
  call(events.markPhoned, { params: { id }, body });

export const resendNotice = (id: string): Promise<Acknowledgement> =>
  call(events.resend, { params: { id } });
