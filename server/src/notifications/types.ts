// What a domain hands to the dispatcher, and the dispatcher to a channel.
import type {
  FieldChange,
  Notice,
  NoticeSubject,
  NoticeType,
} from '@agenda/contract';

import type { Flag } from '../platform/database/queries';
import type { Work } from '../platform/service';

import type { NoticeRow } from './tables';

export interface Content {
  title: string;
  body: string;
  important: boolean;
  urgentFrom?: string | null;
  /** From then on it matters to no traveller. */
  endsAt?: string | null;
  changes?: FieldChange[];
  /** Staff's words with this one notice, and with all that it merges. */
  message?: string | null;
  messages?: string[];
  /** It is pinned for attendees, and e-mailed if they leave it unread. */
  affectsTravel?: boolean;
  /** Though it follows an event, it is for the others to hear too. */
  concernsAll?: boolean;
}

export interface Announcement {
  type: NoticeType;
  subject: NoticeSubject & Pick<Notice, 'restored'>;
  content: Content;
  /** For a type that merges: the subject's new version, and what `Merge` needs. */
  step?: { version: number; detail?: unknown };
  /** A notice for this member alone; otherwise for all who want the type. */
  onlyFor?: number;
  /** Leaves every other member as they are. */
  among?: number[];
  /** The members for whom the subject is their own. */
  attendees?: number[];
  /** Only for members who want news from this state. */
  state?: string;
  /** A member hears at most one such notice in this time. */
  ringsOnceInMs?: number;
  /** Never notified. What has one is reported to staff, unless it is personal. */
  authorId?: number;
  /** The types whose unread notices about the subject this one replaces. */
  outdates?: NoticeType[];
}

export interface Step {
  content: Content;
  detail: unknown;
  /** The member may have seen what it changed. */
  seen: boolean;
}

/** Tells a run of notices as one. Null if they cancel out. */
export type Merge = (steps: Step[]) => Content | null;

/** What about a member decides whether a notice sounds. */
export interface Circumstances {
  mine: Flag;
  quiet: Flag;
  hushed: Flag;
}

/** A notice in the words that some members get. */
export interface Wording {
  content: Content;
  replaces: number[];
}

export interface Delivery extends Wording, Circumstances {
  userIds: number[];
}

export interface Dispatch {
  announcement: Announcement;
  notice: NoticeRow;
  deliveries: Delivery[];
}

/** A way to reach members. It runs in the write, once the notice is stored. */
export type Channel = (work: Work, dispatch: Dispatch) => Promise<void>;
