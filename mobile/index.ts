import '@localization/setup';

import { registerRootComponent } from 'expo';

import { App } from '@app/App';
import { defineBackgroundTask } from '@app/services/device/background';
import { collectInBackground } from '@app/stores/delivery';

// At module scope, since the system may start the task with no screen mounted.
defineBackgroundTask(collectInBackground);
registerRootComponent(App);
