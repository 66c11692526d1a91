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
import { byDeviceClock, useClockCorrection } from '@app/services/clock';
import { alarmsMayBeLate } from '@app/services/device/alarms';
import { tray } from '@app/services/device/tray';
import type { Reminder } from '@app/services/device/trayTypes';
import { inTurn } from '@app/services/inTurn';
import { myPrefs } from '@app/services/notices';
import { showToast } from '@components/Toasts';
import { withZone } from '@localization/phrases';

import { cached, useCache } from './cache';
import { itemsOf } from './pages';
import { useSession } from './session';

/** iOS keeps at most 64; later ones are scheduled as these pass. */
const MAX_SCHEDULED = 60;

export const reminderTime = (startAt: Instant): Instant =>
  shift(startAt, -REMINDER_MINUTES * MINUTE_MS);

/** With those that are past their time, which the system may still be holding. */
const remindersFor = (appointments: Appointment[], now: Instant): Reminder[] =>
  [
    ...appointments.filter(
      ({ startAt, endAt }) => reminderTime(startAt) <= now && endAt > now
    ),
    ...appointments
      .filter(({ startAt }) => reminderTime(startAt) > now)
      .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt))
      .slice(0, MAX_SCHEDULED),
  ].map(({ id, title, startAt, place }) => ({
    id: `reminder-${id}`,
    at: byDeviceClock(reminderTime(startAt)),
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
    const now = currentInstant();
    const reminders = remindersFor(
      (allowed && prefs?.reminders && appointments) || [],
      now
    );
    const wanted = JSON.stringify([
      reminders,
      reminders.filter(({ at }) => at <= byDeviceClock(now)).length,
      // Alarms set while they could not be exact stay so until set again.
      await alarmsMayBeLate(),
    ]);
    if (wanted !== scheduled) {
      scheduled = undefined;
      await tray.schedule(reminders, ({ title, body }) =>
        showToast({ look: 'notice', title, text: body })
      );
      scheduled = wanted;
    }
    // A failure is tried again at the next change, or return to the app.
  }).catch(() => undefined);

export function followAppointments(): void {
  useClockCorrection.subscribe(() => void syncReminders());
  useCache.subscribe((now, before) => {
    if (
      [myAppointments, myPrefs].some(
        ({ path }) => now.pages[path] !== before.pages[path]
      )
    ) {
      void syncReminders();
    }
  });
}
