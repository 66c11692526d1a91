import {
  type NotificationPrefs,
  type PrefsPatch,
  STATES,
} from '@agenda/contract';

import { flag } from '../platform/database/queries';
import { invalid } from '../platform/errors';
import { signedOut, type Viewer } from '../platform/http/api';
import type { Scope, Work } from '../platform/service';

import { signalMembers } from './signals';

/** A member is addressed from the moment this row exists. */
export async function createPrefs({ db }: Work, userId: number): Promise<void> {
  await db.insertInto('prefs').values({ userId }).execute();
}

export async function readSharedPrefs(
  { db }: Scope,
  userId: number
): Promise<Omit<NotificationPrefs, 'pushToken'>> {
  const prefs = await db
    .selectFrom('prefs')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(signedOut);
  const mutes = await db
    .selectFrom('mutes')
    .select('eventId')
    .where('userId', '=', userId)
    .orderBy('eventId')
    .execute();
  return {
    newEvents: prefs.newEvents === 1,
    eventUpdates: prefs.eventUpdates === 1,
    reservations: prefs.reservations === 1,
    news: prefs.news === 1,
    reminders: prefs.reminders === 1,
    onlyMyEvents: prefs.onlyMyEvents === 1,
    emailFallback: prefs.emailFallback === 1,
    emailDigest: prefs.emailDigest === 1,
    newEventStates: STATES.filter((state) =>
      prefs.newEventStates.includes(state)
    ),
    quietHours: prefs.quietHours === 1,
    quietStart: prefs.quietStart,
    quietEnd: prefs.quietEnd,
    mutedEventIds: mutes.map(({ eventId }) => eventId),
  };
}

export async function readPrefs(
  scope: Scope,
  viewer: Viewer
): Promise<NotificationPrefs> {
  const session = await scope.db
    .selectFrom('sessions')
    .select('pushToken')
    .where('id', '=', viewer.sessionId)
    .executeTakeFirstOrThrow(signedOut);
  return { ...(await readSharedPrefs(scope, viewer.userId)), ...session };
}

/** Writes only the fields given, so devices never undo each other. */
export async function patchPrefs(
  work: Work,
  viewer: Viewer,
  { pushToken, ...shared }: PrefsPatch
): Promise<NotificationPrefs> {
  if (pushToken !== undefined) {
    await work.db
      .updateTable('sessions')
      .set({ pushToken })
      .where('id', '=', viewer.sessionId)
      .execute();
  }
  const columns = Object.entries(shared).map(([name, value]) => [
    name,
    typeof value === 'boolean' ? flag(value) : String(value),
  ]);
  if (columns.length) {
    await work.db
      .updateTable('prefs')
      .set(Object.fromEntries(columns))
      .where('userId', '=', viewer.userId)
      .execute();
  }
  const prefs = await readPrefs(work, viewer);
  if (prefs.quietStart === prefs.quietEnd) {
    throw invalid({ quietEnd: 'O fim deve ser diferente do início.' });
  }
  await signalMembers(work, [viewer.userId], { prefs: true });
  return prefs;
}

export async function setMuted(
  work: Work,
  viewer: Viewer,
  eventId: string,
  muted: boolean
): Promise<NotificationPrefs> {
  const { userId } = viewer;
  await work.db
    .deleteFrom('mutes')
    .where('userId', '=', userId)
    .where('eventId', '=', eventId)
    .execute();
  if (muted) {
    await work.db.insertInto('mutes').values({ userId, eventId }).execute();
  }
  await signalMembers(work, [userId], { prefs: true });
  return readPrefs(work, viewer);
}
