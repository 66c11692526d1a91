/**
 * Runs in the page, before the app. It hands the app its settings, and reports
 * to the journey's log (e2e/log.ts) what the app shows and sends.
 */
export function watchPage({ settings, trayFails }) {
  // The sign-in window is another page.
  if (!location.pathname.startsWith('/app')) {
    return;
  }
  window.appSettings = settings;
  const record = (...call) => void window.record(call);
  const newKey = () => crypto.randomUUID();

  // A toast that is replaced by its own text looks no different, and counts once.
  let showing;
  new MutationObserver(() => {
    const lines = [
      ...document.querySelectorAll(
        '[data-testid=toast] [dir=auto]:not([aria-hidden])'
      ),
    ].map(({ textContent }) => textContent);
    if (lines.length && String(lines) !== showing) {
      record('toastShown', lines);
    }
    showing = String(lines);
  }).observe(document, { childList: true, characterData: true, subtree: true });

  window.Notification = class extends Notification {
    constructor(title, options) {
      // As in Chrome on Android.
      if (trayFails) {
        throw new TypeError('Illegal constructor');
      }
      super(title, options);
      const { tag: id, body, silent } = this;
      record('entryShown', { id, title: this.title, body, sound: !silent });
    }
    close() {
      super.close();
      record('entryDismissed', this.tag);
    }
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method, url, ...rest) {
      const key = newKey();
      record('requestSent', key, method, new URL(url, location.href).href);
      this.addEventListener('loadend', ({ loaded }) =>
        record('requestEnded', key, this.status, loaded)
      );
      super.open(method, url, ...rest);
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url) {
      super(url);
      const key = (this.key = newKey());
      window.pushLink = this;
      record('linkOpened', key);
      this.addEventListener('close', () => record('linkClosed', key));
      this.addEventListener('message', ({ data }) =>
        record('frameReceived', key, data)
      );
    }
    send(text) {
      super.send(text);
      record('frameSent', this.key, text);
    }
    close(...reason) {
      super.close(...reason);
      record('linkClosed', this.key);
    }
  };
}

/** Runs in the page. A headless browser never hides a tab by itself. */
export function setHidden(hidden) {
  Object.defineProperties(document, {
    hidden: { value: hidden, configurable: true },
    visibilityState: {
      value: hidden ? 'hidden' : 'visible',
      configurable: true,
    },
  });
  document.dispatchEvent(new Event('visibilitychange'));
}
