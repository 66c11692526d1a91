import '@localization/setup';

import { registerRootComponent } from 'expo';
import { type ComponentProps, createElement } from 'react';

import { App } from '@app/App';
import { startServices } from '@app/start';

// Unset, but for tests: they hand the built app its poll interval here.
const { appSettings } = globalThis as {
  appSettings?: ComponentProps<typeof App>;
};

// At module scope, since the system may start the app with no screen mounted.
startServices();
registerRootComponent(() => createElement(App, appSettings));
