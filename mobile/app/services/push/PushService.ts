import type { Notice } from '@agenda/contract';

export interface PushService {
  /** This device's token, or null without permission. It never prompts. */
  register(): Promise<string | null>;
  /** Calls back once per notice. Returns the function that unsubscribes. */
  onReceive(handler: (notice: Notice) => void): () => void;
}
