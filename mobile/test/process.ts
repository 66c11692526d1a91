// The app's JavaScript process. It shares Jest's globals with the test, so its
// timers and requests are tracked here, to end with it as they do on a phone.
import { clearTimeout, setInterval, setTimeout } from 'node:timers';

/* eslint-disable @typescript-eslint/no-require-imports -- each start loads the app afresh */

const OVERDUE = -1;
const never = new Promise(() => undefined);

/** Call it before the app's modules load. */
export function startProcess({ log, timersRun, listen }) {
  const timeouts = new Map();
  const intervals = [];
  let alive = true;

  globalThis.setTimeout = (callback, ms = 0, ...args) => {
    const run = () => {
      if (timersRun()) {
        globalThis.clearTimeout(timer);
        callback(...args);
      } else {
        timeouts.set(timer, { run, ms: OVERDUE });
      }
    };
    const timer = setTimeout(run, ms);
    timeouts.set(timer, { run, ms });
    return timer;
  };
  globalThis.clearTimeout = (timer) => {
    timeouts.delete(timer);
    clearTimeout(timer);
  };
  globalThis.setInterval = (...args) => {
    intervals.push(setInterval(...args));
    return intervals.at(-1);
  };

  const axios = require('axios');
  const send = axios.getAdapter('http');
  axios.defaults.adapter = async (config) => {
    if (!alive) {
      return never;
    }
    const key = Symbol();
    log.requestSent(key, config.method, axios.getUri(config));
    const answer = send(config);
    const { status = 0, data } =
      (await answer.catch(({ response }) => response)) ?? {};
    if (!alive) {
      return never;
    }
    log.requestEnded(key, status, Buffer.byteLength(data ?? ''));
    return answer;
  };

  const toasts = require('@components/Toasts');
  const { showToast } = toasts;
  jest.spyOn(toasts, 'showToast').mockImplementation((toast) => {
    if (alive) {
      log.toastShown([toast.title, toast.text, toast.action?.label]);
      showToast(toast);
    }
  });

  /** Runs at once whatever the app has put off by up to `ms`. */
  function hurry(ms) {
    for (const [timer, timeout] of [...timeouts]) {
      if (timeout.ms <= ms && timeouts.has(timer)) {
        timeout.run();
      }
    }
  }
  listen('timers', () => hurry(OVERDUE));

  return {
    hurry,
    end() {
      alive = false;
      [...timeouts.keys(), ...intervals].forEach(clearTimeout);
      log.appEnded();
    },
  };
}
