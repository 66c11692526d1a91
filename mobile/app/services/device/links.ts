// Links that open the app. One that comes before sign-in waits for it.
import { APP_SCHEME } from '@agenda/contract';
import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import { signInRedirect } from './address';

export const PATH_BASE = '/';

let waiting: Promise<string | null> | string | null = Linking.getInitialURL();
let follow: ((url: string) => void) | undefined;

Linking.addEventListener('url', ({ url }) => {
  if (follow) {
    follow(url);
  } else if (!url.startsWith(signInRedirect())) {
    waiting = url;
  }
});

export function forgetAddress(): void {
  waiting = null;
}

/** In a browser, what hands the page's event to the installed app. */
export const appOpener = (): (() => void) | undefined => undefined;

export const incomingLinks: Pick<
  LinkingOptions<object>,
  'prefixes' | 'getInitialURL' | 'subscribe'
> = {
  prefixes: [`${APP_SCHEME}://`],
  getInitialURL: () => waiting,
  subscribe(listener) {
    follow = listener;
    return () => (follow = undefined);
  },
};
