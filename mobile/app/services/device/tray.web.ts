// The page's own notifications: no push service, so only while it is open.
import { DAY_MS } from '@agenda/contract';

import { forgiving } from './forgivingTray';
import type { Destination, Tray, TrayEntry } from './trayTypes';

/** A longer delay would overflow a timer and fire at once. */
const MAX_TIMER_MS = 24 * DAY_MS;
const supported = 'Notification' in globalThis;
const shown = new Map<
  string,
  { entry: TrayEntry; notification: Notification }
>();
/** The reminders still to show, by id and time. */
let timers = new Map<string, ReturnType<typeof setTimeout>>();
let tapHandler: ((destination: Destination) => void) | undefined;

/** Chrome on Android grants the permission, and then throws here. */
async function post(entry: TrayEntry): Promise<void> {
  const { id, title, body, sound, destination } = entry;
  const notification = new Notification(title, {
    body,
    tag: id,
    silent: !sound,
  });
  notification.onclick = () => {
    window.focus();
    tapHandler?.(destination);
  };
  notification.onclose = () => {
    if (shown.get(id)?.notification === notification) {
      shown.delete(id);
    }
  };
  shown.set(id, { entry, notification });
}

export const tray: Tray = forgiving({
  async permission() {
    const state = supported ? Notification.permission : 'denied';
    return state === 'default' ? 'undetermined' : state;
  },
  async askPermission() {
    await Notification.requestPermission();
  },
  async show(entry) {
    if (document.hidden) {
      await post(entry);
    }
  },
  shown: async () => [...shown.values()].map(({ entry }) => entry),
  // One with the same tag takes its place without alerting again.
  reword: (entry) => post({ ...entry, sound: false }),
  async dismiss(id) {
    shown.get(id)?.notification.close();
    shown.delete(id);
  },
  async setBadge(count) {
    document.title = document.title.replace(
      /^(\(\d+\) )?/,
      count ? `(${count}) ` : ''
    );
  },
  async schedule(reminders, otherwise) {
    const waiting = timers;
    waiting.forEach((timer) => clearTimeout(timer));
    timers = new Map();
    for (const reminder of reminders) {
      const key = reminder.id + reminder.at;
      const delay = Date.parse(reminder.at) - Date.now();
      const remind = (): void => {
        timers.delete(key);
        post(reminder).catch(() => otherwise?.(reminder));
      };
      if (delay > 0 ? delay < MAX_TIMER_MS : waiting.has(key)) {
        timers.set(key, setTimeout(remind, delay));
      }
    }
  },
  onTap(handler) {
    tapHandler = handler;
    return () => (tapHandler = undefined);
  },
  async clear() {
    await Promise.all([...shown.keys()].map(tray.dismiss));
    await tray.schedule([]);
    await tray.setBadge(0);
  },
});
