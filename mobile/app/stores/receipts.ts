// Tells the server what was read or shown here, however long that takes.
import { currentInstant, MAX_IDS_PER_REQUEST } from '@agenda/contract';

import { asFailure } from '@app/services/http';
import { inTurn } from '@app/services/inTurn';
import { confirmReceived, inbox, markRead } from '@app/services/notices';

import { cached } from './cache';
import { logChanges, setUnsent, type Unsent, useChangeLog } from './changeLog';
import { useConnection } from './connection';
import { refreshSoon } from './followUps';
import { useSession } from './session';

const TOO_MANY_REQUESTS = 429;
const next = inTurn();

const unsent = (kind: keyof Unsent): string[] =>
  useChangeLog.getState().unsent[kind];

async function send(kind: keyof Unsent): Promise<void> {
  const { token } = useSession.getState();
  const ids = unsent(kind).slice(0, MAX_IDS_PER_REQUEST);
  if (!ids.length || !useConnection.getState().connected) {
    return;
  }
  let summary;
  try {
    summary = await (kind === 'read'
      ? markRead({ ids })
      : confirmReceived(ids));
  } catch (error) {
    const { isTemporary, status } = asFailure(error);
    if (isTemporary || status === TOO_MANY_REQUESTS) {
      return;
    }
  }
  if (token !== useSession.getState().token) {
    return;
  }
  if (summary) {
    logChanges([{ kind: 'read', ids, at: currentInstant() }]);
  }
  setUnsent({ [kind]: unsent(kind).filter((id) => !ids.includes(id)) });
  if (summary && summary.unreadCount !== cached(inbox)?.unreadCount) {
    refreshSoon(inbox);
  }
  await send(kind);
}

/** What fails stays on the device, and goes with the next inbox request. */
export const sendReceipts = (): Promise<unknown> =>
  next(() => Promise.all([send('read'), send('received')]));

/** A read shows at once. */
export function report(kind: keyof Unsent, ids: string[]): Promise<unknown> {
  if (!ids.length) {
    return Promise.resolve();
  }
  setUnsent({ [kind]: [...new Set([...unsent(kind), ...ids])] });
  return sendReceipts();
}
