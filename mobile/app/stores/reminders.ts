// Reminders are scheduled on the device, so they fire offline and with the app
// closed. They follow the cached appointments, the switch and the permission.
import {
  type Appointment,
  currentInstant,
  type Instant,
  MINUTE_MS,
  REMINDER_MINUTES,
  shift,
  timeOf,
} from '@agenda/contract';
import { t } from 'i18next';

import { myAppointments } from '@app/services/agenda';
import { tray } from '@app/services/device/tray';
import type { Reminder } from '@app/services/device/trayTypes';
import { inTurn } from '@app/services/inTurn';
import { myPrefs } from '@app/services/notices';
import { withZone } from '@localization/phrases';

import { cached, useCache } from './cache';
import { itemsOf } from './pages';
import { useSession } from './session';

/** iOS keeps at most 64; later ones are scheduled as these pass. */
const MAX_SCHEDULED = 60;

const remindersFor = (appointments: Appointment[], now: Instant): Reminder[] =>
  appointments
    .filter(({ startAt }) => startAt > shift(now, REMINDER_MINUTES * MINUTE_MS))
    .slice(0, MAX_SCHEDULED)
    .map(({ id, title, startAt, place }) => ({
      id: `reminder-${id}`,
      at: shift(startAt, -REMINDER_MINUTES * MINUTE_MS),
      title,
      body: [withZone(t('agenda.startsAt', { time: timeOf(startAt) })), place]
        .filter(Boolean)
        .join('\n'),
      sound: true,
      destination: { appointmentId: id },
    }));

const next = inTurn();
let scheduled: string | undefined;

export const syncReminders = (): Promise<void> =>
  next(async () => {
    const allowed = (await tray.permission()) === 'granted';
    const prefs = cached(myPrefs);
    const appointments = itemsOf<Appointment>(
      useCache.getState().pages[myAppointments.path]
    );
    // What is scheduled stands until there is something better to go by.
    if (
      !(prefs && appointments) &&
      useSession.getState().status !== 'signedOut'
    ) {
      return;
    }
    const reminders = remindersFor(
      (allowed && prefs?.reminders && appointments) || [],
      currentInstant()
    );
    if (JSON.stringify(reminders) !== scheduled) {
      await tray.schedule(reminders);
      scheduled = JSON.stringify(reminders);
    }
  });

/** Returns the function that stops following. */
export const followAppointments = (): (() => void) =>
  useCache.subscribe((now, before) => {
    if (
      [myAppointments, myPrefs].some(
        ({ path }) => now.pages[path] !== before.pages[path]
      )
    ) {
      void syncReminders();
    }
  });
