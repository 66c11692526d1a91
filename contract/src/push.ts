import * as z from 'zod';

import { type Notice, noticeIds } from './notices';

export const PUSH_PATH = '/push';

export const CLOSE_CODES = {
  badFrame: 4400,
  signedOut: 4401,
  noPushToken: 4403,
} as const;

export const greetingFrame = z.object({
  sessionToken: z.string().max(200),
  /** The link stays up all day, so pings come minutes apart. */
  sparing: z.boolean().optional(),
});

export const clientFrame = z.union([
  z.object({ ack: noticeIds }),
  z.object({ type: z.literal('ping') }),
]);

export type ControlFrame =
  | { type: 'ready' }
  | { type: 'pong' }
  /** Everything missed while away has been sent. */
  | { type: 'caught_up' }
  /** Notices were read, reworded or withdrawn; with `prefs`, those or the address may differ. */
  | { type: 'inbox_changed'; prefs?: true }
  /** Another device changed an appointment. */
  | { type: 'agenda_changed' };

export type ServerFrame = ControlFrame | Notice;
