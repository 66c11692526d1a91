import type { NoticeType, SwitchName } from '@agenda/contract';
import type { Generated } from 'kysely';

import type { Flag } from '../platform/database/queries';

export type PrefFlag =
  SwitchName | 'onlyMyEvents' | 'emailFallback' | 'quietHours';

export interface NotificationTables {
  prefs: Record<PrefFlag, Generated<Flag>> & {
    userId: number;
    quietStart: Generated<string>;
    quietEnd: Generated<string>;
  };
  mutes: { userId: number; eventId: string };
  /** One staff action's notices, with the counts that staff see. */
  dispatches: {
    id: Generated<number>;
    subjectId: string;
    type: NoticeType;
    title: string;
    body: string;
    addressed: number;
    received: Generated<number>;
    read: Generated<number>;
    emailed: Generated<number>;
    createdAt: string;
  };
  /** One text, shared by all members who get the same one. */
  notices: {
    id: Generated<number>;
    /** Set when it has a single recipient, so other inboxes skip it. */
    userId: number | null;
    dispatchId: number | null;
    type: NoticeType;
    subjectId: string | null;
    /** Outdated: gone for everyone who had not read it. */
    superseded: Generated<Flag>;
    important: Flag;
    /** From then on it breaks the quiet hours of those whose event it is. */
    urgentFrom: string | null;
    createdAt: string;
    title: string;
    body: string;
    /** JSON, as are `edits` and `replaces`. */
    subject: string;
    edits: string | null;
    replaces: string | null;
  };
  recipients: {
    noticeId: number;
    userId: number;
    /** It was the member's event just before the change. */
    mine: Flag;
    /** Pushed, fetched or e-mailed: the member may have seen it. */
    exposed: Flag;
    received: Generated<Flag>;
    readAt: string | null;
    mailDueAt: string | null;
    /** Set while SMTP may or may not have taken the mail. */
    mailLeaseUntil: string | null;
    emailedAt: string | null;
  };
  /** A device's confirmation. */
  receipts: { noticeId: number; userId: number; sessionId: number };
}
