import type { Instant, NoticeSubject, NoticeType } from '@agenda/contract';

/** `blocked`: allowed, but with important notices turned off in the system. */
export type Permission = 'granted' | 'denied' | 'blocked' | 'undetermined';

/** What a tap opens: a record, an appointment, or else the inbox. */
export interface Destination extends NoticeSubject {
  appointmentId?: string;
}

export interface TrayEntry {
  id: string;
  title: string;
  body: string;
  sound: boolean;
  /** It joins the tray with no banner. */
  passive?: boolean;
  pinned?: boolean;
  destination: Destination;
  /** Set when it stands for one notice. */
  type?: NoticeType;
}

export type ShownEntry = Omit<TrayEntry, 'sound'>;

export interface Reminder extends TrayEntry {
  at: Instant;
}

/** The system's notification centre. */
export interface Tray {
  permission(): Promise<Permission>;
  askPermission(): Promise<void>;
  /** Missing where the app cannot open the system's settings. */
  openSettings?(): Promise<void>;
  /** Rejects if it could not. */
  show(entry: TrayEntry): Promise<void>;
  /** What the member has not swiped away. */
  shown(): Promise<ShownEntry[]>;
  /** Puts new words on a shown entry, with no sound and no banner. */
  reword(entry: ShownEntry): Promise<void>;
  dismiss(id: string): Promise<void>;
  setBadge(count: number): Promise<void>;
  /**
   * Replaces whatever was scheduled. One that is past its time shows at once if
   * the system is still holding it. `otherwise` gets those that fail to show.
   */
  schedule(
    reminders: Reminder[],
    otherwise?: (reminder: Reminder) => void
  ): Promise<void>;
  /** Also reports, once, the tap that started the app. */
  onTap(handler: (destination: Destination) => void): () => void;
  /** Entries, reminders, the badge and a tap not yet handled. */
  clear(): Promise<void>;
}
