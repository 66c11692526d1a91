// The PushService with no vendor: its own token, the backend's socket, and
// the device's tray.
import { currentInstant, type Notice } from '@agenda/contract';
import { randomUUID } from 'expo-crypto';

import { readSecret, writeSecret } from '../device/secrets';
import { tray } from '../device/tray';
import { inTurn } from '../inTurn';
import { readVault, writeVault } from '../vault';

import { trayEntries } from './entries';
import { admit, EMPTY_LEDGER, type Ledger } from './ledger';
import { type LinkHandlers, PushLink } from './PushLink';
import type { PushService } from './PushService';

class LocalPush implements PushService {
  private readonly handlers = new Set<(notice: Notice) => void>();
  private readonly next = inTurn();
  private link: PushLink | undefined;
  private ledger: Ledger | undefined;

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

  listen(
    sessionToken: string,
    handlers: Omit<LinkHandlers, 'onNotices'>
  ): void {
    this.hangUp();
    this.link = new PushLink(sessionToken, {
      ...handlers,
      onNotices: (notices) => this.receive(notices),
    });
    this.link.connect();
  }

  hangUp(): void {
    this.link?.close();
    this.link = undefined;
  }

  /** Shows what this device has not shown yet, whichever way it came. */
  receive(notices: Notice[]): Promise<void> {
    return this.next(async () => {
      this.ledger ??= (await readVault<Ledger>('ledger')) ?? EMPTY_LEDGER;
      const { ledger, fresh } = admit(this.ledger, notices);
      if (!fresh.length) {
        return;
      }
      if ((await tray.permission()) === 'granted') {
        await Promise.all(
          fresh.flatMap(({ replaces }) => replaces ?? []).map(tray.dismiss)
        );
        for (const entry of trayEntries(fresh)) {
          await tray.show(entry);
        }
      }
      this.ledger = ledger;
      await writeVault('ledger', ledger);
      fresh.forEach((notice) =>
        this.handlers.forEach((handler) => handler(notice))
      );
    });
  }

  /** Lets a test deliver a notification, such as `{ type, eventId }`. */
  emit(notice: Pick<Notice, 'type'> & Partial<Notice>): Promise<void> {
    const blank = { title: '', body: '', important: false, sound: false };
    return this.receive([
      { ...blank, id: randomUUID(), createdAt: currentInstant(), ...notice },
    ]);
  }

  /** Leaves nothing of this account for the next one to see. */
  forget(): Promise<void> {
    this.hangUp();
    return this.next(async () => {
      this.ledger = undefined;
      await tray.clear();
    });
  }
}

export const push = new LocalPush();
