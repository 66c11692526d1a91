// The page's own notifications: no push service, so only while it is open.
import { DAY_MS } from '@agenda/contract';

import type { Destination, Tray, TrayEntry } from './trayTypes';

/** A longer delay would overflow a timer and fire at once. */
const MAX_TIMER_MS = 24 * DAY_MS;
const supported = 'Notification' in globalThis;
const shown = new Map<
  string,
  { entry: TrayEntry; notification: Notification }
>();
let timers: ReturnType<typeof setTimeout>[] = [];
let tapHandler: ((destination: Destination) => void) | undefined;

function post(entry: TrayEntry): void {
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

export const tray: Tray = {
  async permission() {
    const state = supported ? Notification.permission : 'denied';
    return state === 'default' ? 'undetermined' : state;
  },
  async askPermission() {
    await Notification.requestPermission();
  },
  async show(entry) {
    if (document.hidden) {
      post(entry);
    }
  },
  shown: async () => [...shown.values()].map(({ entry }) => entry),
  // One with the same tag takes its place without alerting again.
  reword: async (entry) => post({ ...entry, sound: false }),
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
  async schedule(reminders) {
    timers.forEach(clearTimeout);
    timers = reminders.flatMap((reminder) => {
      const delay = Date.parse(reminder.at) - Date.now();
      return delay < MAX_TIMER_MS
        ? setTimeout(() => post(reminder), delay)
        : [];
    });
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
};
