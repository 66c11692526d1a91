// What a phone holds, which outlives a restart of the app.
import { EventEmitter } from 'node:events';

import { newLog } from '../../../e2e/log';

/** Nothing listens on this port, as nothing answers in airplane mode. */
const NOWHERE = 'http://127.0.0.1:1';

export function newDevice(url, settings) {
  const events = new EventEmitter().setMaxListeners(0);
  const device = {
    ...Object.fromEntries(
      ['keychain', 'storage', 'tray', 'scheduled', 'channels', 'files'].map(
        (name) => [name, new Map()]
      )
    ),
    log: newLog(),
    events,
    online: true,
    networkType: 'wifi',
    exactAlarms: true,
    headlessTasks: new Set(),
    badge: 0,
    lastTap: null,
    posted: [],
    sockets: [],
    openedLinks: [],
    openedSettings: [],
    ...settings,
    apiUrl: () => (device.online ? url : NOWHERE),
    network: () => ({
      isConnected: device.online,
      type: device.online ? device.networkType : 'none',
    }),
    // As React Native's JavaTimerManager decides.
    timersRun: () =>
      process.env.EXPO_OS !== 'android' ||
      device.state === 'active' ||
      device.headlessTasks.size > 0,
    async runHeadless(task) {
      device.headlessTasks.add(task);
      events.emit('timers');
      try {
        return await task();
      } finally {
        device.headlessTasks.delete(task);
      }
    },
    dismiss(id) {
      device.tray.delete(id);
      device.log.entryDismissed(id);
    },
    listen(name, listener) {
      events.on(name, listener);
      return { remove: () => void events.off(name, listener) };
    },
  };
  return device;
}
