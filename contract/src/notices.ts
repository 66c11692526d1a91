import * as z from 'zod';

import { EVENT_FIELDS } from './events';
import { recordId, state, STATES } from './fields';
import { pageOf, pageQuery } from './http';
import { typedTime } from './typed';

export const NOTICE_RETENTION_DAYS = 90;
export const MAIL_FALLBACK_MINUTES = 10;
export const UNREAD_MAIL_HOURS = 2;
export const MAX_IDS_PER_REQUEST = 500;

export const SWITCHES = [
  'newEvents',
  'eventUpdates',
  'reservations',
  'news',
  'reminders',
] as const;
export type SwitchName = (typeof SWITCHES)[number];

const noticeSubject = z.object({
  eventId: z.string().optional(),
  registrationId: z.string().optional(),
  reservationId: z.string().optional(),
  newsId: z.string().optional(),
  ticketId: z.string().optional(),
});
export type NoticeSubject = z.output<typeof noticeSubject>;

export interface NoticeKind {
  /** The switch that lets it through; null for always. */
  switch: SwitchName | null;
  /** The record that a tap opens. */
  opens: keyof NoticeSubject | null;
  /** Also obeys "only my events" and the event's mute. */
  followsEvent?: true;
  /** It tells of a new version of the event. */
  changesEvent?: true;
}

/** Every notice type. A domain adds its own here and nowhere else. */
export const NOTICE_KINDS = {
  event_created: { switch: 'newEvents', opens: 'eventId' },
  event_updated: {
    switch: 'eventUpdates',
    opens: 'eventId',
    followsEvent: true,
    changesEvent: true,
  },
  event_cancelled: {
    switch: 'eventUpdates',
    opens: 'eventId',
    followsEvent: true,
    changesEvent: true,
  },
  event_message: {
    switch: 'eventUpdates',
    opens: 'eventId',
    followsEvent: true,
  },
  event_reminder: { switch: 'reminders', opens: 'eventId' },
  registration_status: { switch: 'eventUpdates', opens: 'eventId' },
  reservation_status: { switch: 'reservations', opens: 'reservationId' },
  news_published: { switch: 'news', opens: 'newsId' },
  ticket_replied: { switch: null, opens: 'ticketId' },
  data_restored: { switch: null, opens: null },
  test: { switch: null, opens: null },
} satisfies Record<string, NoticeKind>;
export type NoticeType = keyof typeof NOTICE_KINDS;
export const NOTICE_TYPES = Object.keys(NOTICE_KINDS) as NoticeType[];

export const kindOf = (type: NoticeType): NoticeKind => NOTICE_KINDS[type];

const fieldValue = z.union([z.string(), z.number(), z.boolean(), z.null()]);
export type FieldValue = z.output<typeof fieldValue>;

const fieldChange = z.object({
  field: z.enum(EVENT_FIELDS),
  from: fieldValue,
  to: fieldValue,
  /** The field is back at its old value; `from` is what it had become. */
  reverted: z.literal(true).optional(),
});
export type FieldChange = z.output<typeof fieldChange>;

export const notice = noticeSubject.extend({
  /** A decimal number that grows with each notice about the same record. */
  id: z.string(),
  type: z.enum(NOTICE_TYPES),
  title: z.string(),
  body: z.string(),
  important: z.boolean(),
  /** False for silent notices and during the member's quiet hours. */
  sound: z.boolean(),
  /** A traveller has to confirm it, which only reading it by id does. */
  pinned: z.literal(true).optional(),
  /** About other people's event: it raises no banner. */
  passive: z.literal(true).optional(),
  /** The server went back to a backup, so what a device holds may be gone. */
  restored: z.literal(true).optional(),
  createdAt: z.string(),
  readAt: z.string().optional(),
  changes: z.array(fieldChange).optional(),
  /** What staff wrote with the changes. The body has it too. */
  messages: z.array(z.string()).optional(),
  /** The event's version once these changes are made. */
  version: z.int().optional(),
  replaces: z.array(z.string()).optional(),
});
export type Notice = z.output<typeof notice>;

export const inboxQuery = pageQuery.extend({
  /** Only the notices about this record. */
  about: recordId.optional(),
});
export type InboxQuery = z.output<typeof inboxQuery>;

export const inboxPage = pageOf(notice).extend({
  unreadCount: z.int(),
  /** Pinned notices that a switch or a mute keeps out of the inbox. */
  withheld: z.array(notice).optional(),
});
export type InboxPage = z.output<typeof inboxPage>;

export const noticeIds = z.array(z.string().max(64)).max(MAX_IDS_PER_REQUEST);

export const readInput = z
  .object({
    ids: noticeIds.optional(),
    /** Marks every notice up to this one, so a newer one stays unread. */
    through: z.string().max(64).optional(),
  })
  .refine((input) => input.ids ?? input.through, {
    path: ['ids'],
    error: 'Informe as notificações lidas.',
  });
export type ReadInput = z.output<typeof readInput>;

/** Notices that a device has shown without getting them by push. */
export const receivedInput = z.object({ ids: noticeIds });

export const unreadSummary = inboxPage.pick({ unreadCount: true });

const storedPrefs = z.object({
  newEvents: z.boolean(),
  eventUpdates: z.boolean(),
  reservations: z.boolean(),
  news: z.boolean(),
  reminders: z.boolean(),
  onlyMyEvents: z.boolean(),
  emailFallback: z.boolean(),
  emailDigest: z.boolean(),
  /** Empty for all. */
  newEventStates: z.array(z.enum(STATES)),
  quietHours: z.boolean(),
  quietStart: z.string(),
  quietEnd: z.string(),
  /** Belongs to this sign-in; the rest is shared by all devices. */
  pushToken: z
    .string()
    .regex(/^[ -~]{1,200}$/)
    .nullable(),
});

export const notificationPrefs = storedPrefs.extend({
  mutedEventIds: z.array(z.string()),
});
export type NotificationPrefs = z.output<typeof notificationPrefs>;

export const prefsPatch = storedPrefs
  .extend({
    quietStart: typedTime,
    quietEnd: typedTime,
    newEventStates: z.array(state).max(STATES.length),
  })
  .partial();
export type PrefsPatch = z.output<typeof prefsPatch>;

/** What those get instead who have an earlier update unread. */
const combinedNotices = z.object({
  /** They are among the notice's recipients. */
  recipients: z.int(),
  /** The commonest texts first; there may be others. */
  texts: z.array(
    notice.pick({ body: true, important: true }).extend({ recipients: z.int() })
  ),
});
export type CombinedNotices = z.output<typeof combinedNotices>;

export const noticePreview = z.object({
  notice: notice
    .pick({ type: true, title: true, body: true, important: true })
    .nullable(),
  recipients: z.int(),
  /** Of a notice that is pinned: those it can reach, and those it cannot. */
  travellers: z.object({ told: z.int(), untold: z.int() }).optional(),
  combined: combinedNotices.optional(),
});
export type NoticePreview = z.output<typeof noticePreview>;

export const historyEntry = notice
  .pick({ id: true, type: true, title: true, body: true, createdAt: true })
  /** Only staff are told who sent it. */
  .extend({ author: z.string().optional() });
export type HistoryEntry = z.output<typeof historyEntry>;

export const noticeReport = historyEntry.extend({
  addressed: z.int(),
  received: z.int(),
  read: z.int(),
  emailed: z.int(),
  combined: combinedNotices.optional(),
});
export type NoticeReport = z.output<typeof noticeReport>;
