// The PushService with no vendor: its own token, the backend's socket, and
// the device's tray.
import { currentInstant, type Notice } from '@agenda/contract';
import { randomUUID } from 'expo-crypto';

import { isInForeground } from '../device/foreground';
import {
  foregroundService,
  serviceIsRunning,
} from '../device/foregroundService';
import { readSecret, writeSecret } from '../device/secrets';
import { tray } from '../device/tray';
import { inTurn } from '../inTurn';
import { readVault, writeVault } from '../vault';

import { trayEntries } from './entries';
import { EMPTY_LEDGER, type Ledger, pickUnshown } from './ledger';
import { PushLink } from './PushLink';
import type { PushService, ServerSignals } from './PushService';

/** Resolves to whether the tray took them. */
async function putInTray(notices: Notice[]): Promise<boolean> {
  if ((await tray.permission()) !== 'granted') {
    return false;
  }
  await Promise.all(
    notices.flatMap(({ replaces }) => replaces ?? []).map(tray.dismiss)
  );
  try {
    for (const entry of trayEntries(notices)) {
      await tray.show(entry);
    }
    return true;
  } catch {
    return false;
  }
}

export class LocalPush implements PushService {
  private readonly handlers = new Set<(notice: Notice) => void>();
  private readonly next = inTurn();
  private link: PushLink | undefined;
  private ledger: Ledger | undefined;

  readonly instantDelivery = foregroundService;

  async register(): Promise<string | null> {
    if ((await tray.permission()) !== 'granted') {
      return null;
    }
    return this.next(async () => {
      const token = (await readSecret('pushToken')) ?? `local-${randomUUID()}`;
      await writeSecret('pushToken', token);
      return token;
    });
  }

  onReceive(handler: (notice: Notice) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  listen(sessionToken: string, signals: ServerSignals): void {
    this.hangUp();
    this.link = new PushLink(
      { sessionToken, ...(serviceIsRunning() && { sparing: true }) },
      {
        ...signals,
        onNotices: (notices) => this.show(notices),
      }
    );
    this.link.connect();
  }

  hangUp(): void {
    this.link?.close();
    this.link = undefined;
  }

  unshown(notices: Notice[]): Promise<Notice[]> {
    return this.next(
      async () => pickUnshown(await this.loadLedger(), notices).unshown
    );
  }

  show(notices: Notice[]): Promise<Notice[]> {
    return this.next(async () => {
      const { ledger, unshown } = pickUnshown(await this.loadLedger(), notices);
      if (!unshown.length) {
        return [];
      }
      if (!(await putInTray(unshown)) && !isInForeground()) {
        throw new Error('Neither the tray nor a banner can show a notice');
      }
      this.ledger = ledger;
      const saved = writeVault('ledger', ledger);
      unshown.forEach((notice) =>
        this.handlers.forEach((handler) => handler(notice))
      );
      await saved;
      return unshown;
    });
  }

  /** Lets a test deliver a notification, such as `{ type, eventId }`. */
  emit(notice: Pick<Notice, 'type'> & Partial<Notice>): Promise<Notice[]> {
    const blank = { title: '', body: '', important: false, sound: false };
    return this.show([
      { ...blank, id: randomUUID(), createdAt: currentInstant(), ...notice },
    ]);
  }

  forget(): Promise<void> {
    this.hangUp();
    return this.next(async () => {
      this.ledger = undefined;
      await Promise.all([this.instantDelivery()?.stop(), tray.clear()]);
    });
  }

  private async loadLedger(): Promise<Ledger> {
    return (this.ledger ??=
      (await readVault<Ledger>('ledger')) ?? EMPTY_LEDGER);
  }
}
