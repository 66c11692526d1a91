// The browser's own address waits through sign-in, and React Navigation follows it.
import { APP_SCHEME, eventPath } from '@agenda/contract';

export const PATH_BASE = '/app/';

export const forgetAddress = (): void =>
  window.history.replaceState(null, '', PATH_BASE);

export function appOpener(): (() => void) | undefined {
  const path = window.location.pathname.slice(PATH_BASE.length);
  return path.startsWith(eventPath(''))
    ? () => window.location.assign(`${APP_SCHEME}://${path}`)
    : undefined;
}

export const incomingLinks = { prefixes: [] };
