import type { NoticeType, SwitchName } from '@agenda/contract';
import type { Generated, Selectable } from 'kysely';

import type { Flag } from '../platform/database/queries';

export type MailSwitch = 'emailFallback' | 'emailDigest';

export type PrefFlag = SwitchName | 'onlyMyEvents' | MailSwitch | 'quietHours';

/** The run of a thread's notices that a member gets as one. */
interface Position {
  threadId: number;
  userId: number;
  firstId: number;
  noticeId: number;
  /** The member cannot have seen this notice's news, nor any later one's. */
  unseenSince: number | null;
  /** Earlier such stretches, as `first-nextSeen `. */
  missed: Generated<string>;
  /** The domain named the member as an attendee. */
  mine: Flag;
  /** JSON: the ids that it replaced outside the run. */
  replaces: string | null;
  emailedAt: string | null;
}

export interface NotificationTables {
  prefs: Record<PrefFlag, Generated<Flag>> & {
    userId: number;
    quietStart: Generated<string>;
    quietEnd: Generated<string>;
    /** Separated by commas. */
    newEventStates: Generated<string>;
    /** When a notice that rings only so often last did. */
    rangAt: Generated<string>;
  };
  mutes: { userId: number; eventId: string };
  /** One staff action's notice, with the counts that staff see. */
  dispatches: {
    id: number;
    subjectId: string;
    type: NoticeType;
    title: string;
    body: string;
    authorId: number | null;
    /** JSON. */
    combined: string | null;
    addressed: number;
    received: Generated<number>;
    read: Generated<number>;
    emailed: Generated<number>;
    createdAt: string;
  };
  /** Notices that merge with each other. Any other notice has its own. */
  threads: {
    /** That of its first notice. */
    id: number;
    /** Set when it is for one member, so other inboxes skip it. */
    userId: number | null;
    type: NoticeType;
    subjectId: string | null;
    /** Outdated, so nothing more is added. */
    ended: Generated<Flag>;
    updatedAt: string;
  };
  /** The log: one row for each thing that happened, whoever is told. */
  notices: {
    id: number;
    threadId: Generated<number>;
    dispatchId: number | null;
    type: NoticeType;
    /** Of the subject, once changed. Without it a notice only starts a run. */
    version: number | null;
    important: Flag;
    /** From then on it breaks the attendees' quiet hours. */
    urgentFrom: string | null;
    affectsTravel: Flag;
    endsAt: string | null;
    createdAt: string;
    title: string;
    body: string;
    /** Staff's own words, which the body has too. */
    message: string | null;
    /** JSON, as is `detail`. */
    subject: string;
    detail: string | null;
  };
  /** Keyed thread first, so that a fan-out writes one stretch of the table. */
  unread: Position & {
    /** The run's changes cancel out, so there is nothing to tell. */
    undone: Generated<Flag>;
    /** The notice itself was pushed, fetched or e-mailed. */
    shown: Generated<Flag>;
    received: Generated<Flag>;
    /** Another of its kind rang a moment ago. */
    hushed: Generated<Flag>;
    /** Set while an attendee has to confirm it. */
    pinnedUntil: string | null;
    /** From then on, its e-mail does not wait for it to be read. */
    pressingFrom: string | null;
    /** A device got what pinned it. Like `emailedAt`, it outlasts a minor edit. */
    delivered: Generated<Flag>;
    /** The earliest that it may be e-mailed. */
    mailDueAt: string | null;
  };
  readNotices: Position & { readAt: string };
  /** The latest notice of a thread that a device has confirmed. */
  confirmations: {
    threadId: number;
    userId: number;
    sessionId: number;
    noticeId: number;
  };
  /** The attendees who have something to know about a subject. */
  awareness: {
    subjectId: string;
    userId: number;
    noticeId: number;
    confirmed: Generated<Flag>;
    phoned: Generated<Flag>;
  };
  /** A serving process, and how far it has recorded what it showed. */
  instances: { id: string; aliveAt: string; lastNoticeId: number };
}

export type NoticeRow = Selectable<NotificationTables['notices']>;
