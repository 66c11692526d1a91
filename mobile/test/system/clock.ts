const TrueDate = Date;

/** Sets the phone's clock, which goes on running. */
export function setClockAhead(ms) {
  const now = () => TrueDate.now() + ms;
  globalThis.Date = ms
    ? new Proxy(TrueDate, {
        construct: (_Date, args) =>
          new TrueDate(...(args.length ? args : [now()])),
        get: (_Date, name) => (name === 'now' ? now : TrueDate[name]),
      })
    : TrueDate;
}
