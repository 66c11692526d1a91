// Tells connected devices, on this instance and the others, to look again.
import type { Work } from '../platform/service';

import { listenersOf } from './push/listeners';

export interface Signal {
  /** Everyone, if left out. */
  userIds?: number[];
  /** The sign-in that caused it, which knows already. */
  exceptSessionId?: number;
  /** Set when the only news is notices from this id on. */
  sinceId?: number;
  /** Their preferences changed, or what is known of their address. */
  prefs?: true;
  /** Their appointments changed, which their devices set reminders by. */
  agenda?: true;
}

// Keeps a signal under PostgreSQL's 8,000 bytes.
const IDS_PER_SIGNAL = 500;

const tellPeers = (work: Work, signal: Signal): Promise<void> =>
  work.service.engine.tellPeers(work.db, JSON.stringify(signal));

/** These members' sign-ins, preferences, agendas or inboxes changed. */
export async function signalMembers(
  work: Work,
  userIds: number[],
  details: Pick<Signal, 'prefs' | 'agenda' | 'exceptSessionId'> = {}
): Promise<void> {
  for (let start = 0; start < userIds.length; start += IDS_PER_SIGNAL) {
    await tellPeers(work, {
      userIds: userIds.slice(start, start + IDS_PER_SIGNAL),
      ...details,
    });
  }
  work.afterCommit(() =>
    listenersOf(work.service).emit('signal', { userIds, ...details })
  );
}

/** This instance pushes new notices itself; the others fetch them. */
export const signalNotices = (
  work: Work,
  sinceId: number,
  userId?: number
): Promise<void> =>
  tellPeers(work, { sinceId, userIds: userId ? [userId] : undefined });
