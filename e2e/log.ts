// All that an app showed and sent, across its restarts. Banners fade and tray
// entries are withdrawn, so journeys assert on this rather than on the screen.
import { eventually } from './wait';

const BANNER_ACTION = 'Toque para abrir';

const matches = (text, words) =>
  typeof words === 'string' ? text === words : words.test(text);

/** What a driver writes to, as things happen on the device. */
export function newLog() {
  const log = {
    toasts: [],
    tray: new Map(),
    trayLog: [],
    requests: [],
    frames: [],
    /** The open push link, if any. */
    link: undefined,
    linksOpened: 0,

    toastShown(lines) {
      log.toasts.push(lines.filter(Boolean));
    },
    entryShown({ id, title, body, sound }) {
      const action = log.tray.has(id) ? 'replaced' : 'shown';
      log.tray.delete(id);
      log.tray.set(id, { id, title, body, sound });
      log.trayLog.push({ action, ...log.tray.get(id) });
    },
    entryDismissed(id) {
      if (log.tray.has(id)) {
        log.trayLog.push({ action: 'dismissed', ...log.tray.get(id) });
        log.tray.delete(id);
      }
    },
    requestSent(key, method, url) {
      const { pathname, search } = new URL(url);
      const path = pathname + search;
      log.requests.push({ key, method: method.toUpperCase(), path });
    },
    /** Status 0 means that no answer came. */
    requestEnded(key, status, bytes) {
      Object.assign(
        log.requests.findLast((request) => request.key === key),
        { status, bytes }
      );
    },
    linkOpened(key) {
      log.linksOpened += 1;
      log.link = {
        key,
        caughtUp: false,
        pongs: 0,
        sent: [],
        unconfirmed: new Set(),
      };
    },
    linkClosed(key) {
      log.link = log.link?.key === key ? undefined : log.link;
    },
    frameReceived(key, text) {
      const frame = JSON.parse(text);
      if (log.link?.key !== key) {
        return;
      }
      if (frame.type === 'pong') {
        log.link.pongs += 1;
        return;
      }
      log.frames.push(frame);
      log.link.caughtUp ||= frame.type === 'caught_up';
      if (frame.id) {
        log.link.unconfirmed.add(frame.id);
      }
    },
    frameSent(key, text) {
      if (log.link?.key === key) {
        log.link.sent.push(JSON.parse(text));
        JSON.parse(text).ack?.forEach((id) => log.link.unconfirmed.delete(id));
      }
    },
    appEnded() {
      log.link = undefined;
      log.requests.forEach((request) => (request.status ??= 0));
    },
  };
  return log;
}

/**
 * What a journey reads. `flush` resolves once the log holds all that has
 * happened, and `ping` sends a ping over the app's own link.
 */
export function logVerbs(log, { flush, ping }) {
  const reading = (read) => async () => {
    await flush();
    return read();
  };
  const banners = reading(() =>
    log.toasts
      .filter((lines) => lines.at(-1) === BANNER_ACTION)
      .map((lines) => ({ title: lines[0], body: lines.slice(1, -1).join() }))
  );
  const toasts = reading(() => log.toasts.map(([title]) => title));
  const tray = reading(() => [...log.tray.values()]);
  const trayLog = reading(() => [...log.trayLog]);
  const becomes = (read) => (expected) =>
    eventually(async () => expect(await read()).toMatchObject(expected));
  const activity = reading(() => ({
    seen: [log.toasts, log.trayLog, log.requests, log.frames].flat().length,
    waitingFor: log.requests.filter(({ status }) => status === undefined),
    unconfirmed: log.link?.unconfirmed.size ?? 0,
  }));

  async function roundTrip() {
    const { link } = log;
    if (link?.caughtUp) {
      const { pongs } = link;
      await ping();
      await eventually(() =>
        expect(link.pongs > pongs || log.link !== link).toBe(true)
      );
    }
  }

  /**
   * A barrier. What the server had pushed has been shown and confirmed, and
   * every request answered, with nothing new during a ping's round trip.
   */
  async function settled({ unconfirmed = 0 } = {}) {
    let last;
    await eventually(async () => {
      const before = last;
      await roundTrip();
      last = await activity();
      expect(last).toEqual({ seen: before?.seen, waitingFor: [], unconfirmed });
    });
  }

  return {
    banners,
    toasts,
    tray,
    trayLog,
    requests: reading(() => log.requests.map(({ key, ...request }) => request)),
    frames: reading(() => [...log.frames]),
    linksOpened: reading(() => log.linksOpened),
    expectBanners: becomes(banners),
    expectTray: becomes(tray),
    expectTrayLog: becomes(trayLog),
    seeToast: (words) =>
      eventually(async () => {
        const titles = await toasts();
        if (!titles.some((title) => matches(title, words))) {
          throw new Error(`${words} is not among: ${titles.join(' | ')}`);
        }
      }),
    settled,
    /** The link is up and the start's own loading is over. */
    async listening() {
      let link;
      // A return to the app replaces a link that was already up.
      do {
        await eventually(() => expect(log.link?.caughtUp).toBe(true));
        link = log.link;
        await settled();
      } while (link !== log.link);
    },
    /** Call it once settled, so that what follows is logged alone. */
    clearLogs: reading(() => {
      log.requests = log.requests.filter(({ status }) => status === undefined);
      Object.assign(log, { toasts: [], trayLog: [], frames: [] });
    }),
  };
}
