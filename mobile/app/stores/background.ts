// What the app does when the system wakes it with no screen.
import { isInForeground } from '@app/services/device/foreground';
import { discardOldExport } from '@app/services/device/localFiles';
import { push } from '@app/services/push';

import { connectPush } from './delivery';
import { refreshKept } from './freshness';
import { syncInbox } from './inbox';
import { syncInstantDelivery, useInstant } from './instant';
import { syncReminders } from './reminders';
import { resync } from './resync';
import { memberToken, restoreSession } from './session';

/** Under the 30 seconds that iOS gives a background task. */
const BACKGROUND_LIMIT_MS = 15_000;

function catchUp(): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(resolve, BACKGROUND_LIMIT_MS);
    connectPush(resolve).then((connected) => connected || resolve(), reject);
  }).finally(() => clearTimeout(timer));
}

export async function collectInBackground(): Promise<void> {
  discardOldExport();
  await restoreSession();
  await catchUp();
  if (memberToken()) {
    await Promise.all([syncInbox(), refreshKept()]);
    await syncReminders();
  }
  if (isInForeground() || useInstant.getState().running) {
    await resync();
  } else {
    push.hangUp();
  }
  await syncInstantDelivery();
}
