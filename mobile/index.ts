import '@localization/setup';

import { registerRootComponent } from 'expo';
import { type ComponentProps, createElement } from 'react';

import { App } from '@app/App';
import { defineBackgroundTask } from '@app/services/device/background';
import { collectInBackground } from '@app/stores/delivery';

// Unset, but for tests: they hand the built app its poll interval here.
const { appSettings } = globalThis as {
  appSettings?: ComponentProps<typeof App>;
};

// At module scope, since the system may start the task with no screen mounted.
defineBackgroundTask(collectInBackground);
registerRootComponent(() => createElement(App, appSettings));
