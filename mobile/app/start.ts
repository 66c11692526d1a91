// What runs for as long as the app's JavaScript does, with screens or without.
import { defineBackgroundTask } from './services/device/background';
import { onWrite } from './services/http';
import { applyWrite } from './stores/afterWrite';
import { collectInBackground } from './stores/background';
import { watchConnection } from './stores/connection';
import { followAppointments } from './stores/reminders';

export function startServices(): void {
  defineBackgroundTask(collectInBackground);
  watchConnection();
  followAppointments();
  onWrite(applyWrite);
}
