import type { Notice } from '@agenda/contract';

export interface ServerSignals {
  /** Notices were read, withdrawn or reworded, or preferences changed. */
  onInboxChanged(signal: { prefs?: boolean }): void;
  /** Another device changed an appointment. */
  onAgendaChanged(): void;
  /** Everything missed has been shown. Comes again after each reconnection. */
  onCaughtUp(): void;
  /** The server turned the sign-in or its push token down. */
  onRefused(): void;
}

/** Keeps the link open while the app is closed. */
export interface InstantDelivery {
  /**
   * Rejects if the system refuses. `begin` is called once it runs, and gives
   * back what to call when it stops.
   */
  start(begin: () => () => void): Promise<void>;
  stop(): Promise<void>;
  /** The system may then end it, and will not let it restart unseen. */
  isBatteryRestricted(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}

/** All that the app knows of how notices reach this device. */
export interface PushService {
  /** This device's token, or null without permission. It never prompts. */
  register(): Promise<string | null>;
  /** Calls back once per notice. Returns the function that unsubscribes. */
  onReceive(handler: (notice: Notice) => void): () => void;
  listen(sessionToken: string, signals: ServerSignals): void;
  hangUp(): void;
  /** Undefined on a device that has no such thing. */
  instantDelivery(): InstantDelivery | undefined;
  /** Those of these that this device has yet to show. */
  unshown(notices: Notice[]): Promise<Notice[]>;
  /**
   * Shows notices that came another way, and resolves to those that were new
   * here. Rejects if there is nowhere to show them.
   */
  show(notices: Notice[]): Promise<Notice[]>;
  /** Leaves nothing of this account for the next one to see. */
  forget(): Promise<void>;
}
