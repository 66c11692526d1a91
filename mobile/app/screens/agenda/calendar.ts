// Merges events, stays and appointments into what a day shows.
import {
  addDays,
  addMonths,
  type Appointment,
  type Day,
  dayOf,
  daysBetween,
  type EventRecord,
  formatNights,
  formatPlace,
  instantAt,
  isActive,
  monthStart,
  type Reservation,
  shift,
  weekStart,
} from '@agenda/contract';

import { periodText } from '@localization/phrases';

export const KIND_TONES = {
  Event: 'brand',
  Reservation: 'info',
  Appointment: 'warning',
} as const;
/** Named after the screen that it opens. */
export type ItemKind = keyof typeof KIND_TONES;

export interface CalendarItem {
  id: string;
  kind: ItemKind;
  title: string;
  when: string;
  place: string;
  startAt: string;
  firstDay: Day;
  lastDay: Day;
}

const timed = (
  kind: ItemKind,
  item: Appointment | EventRecord,
  place: string
): CalendarItem => ({
  id: item.id,
  kind,
  title: item.title,
  when: periodText(item),
  place,
  startAt: item.startAt,
  firstDay: dayOf(item.startAt),
  // What ends at midnight does not reach into the next day.
  lastDay: dayOf(shift(item.endAt, -1)),
});

export const calendarItems = (
  events: EventRecord[],
  reservations: Reservation[],
  appointments: Appointment[]
): CalendarItem[] =>
  [
    ...events
      .filter(({ myRegistration }) => myRegistration?.status === 'confirmed')
      .map((event) => timed('Event', event, formatPlace(event))),
    ...reservations.filter(isActive).map((booked): CalendarItem => ({
      id: booked.id,
      kind: 'Reservation',
      title: booked.stay.name,
      when: formatNights(booked),
      place: booked.stay.city,
      startAt: instantAt(booked.checkIn),
      firstDay: booked.checkIn,
      lastDay: booked.checkOut,
    })),
    ...appointments.map((appointment) =>
      timed('Appointment', appointment, appointment.place)
    ),
  ].sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));

export const itemsOn = (items: CalendarItem[], day: Day): CalendarItem[] =>
  items.filter(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);

export const weekOf = (day: Day): Day[] =>
  Array.from({ length: 7 }, (_, index) => addDays(weekStart(day), index));

export function weeksOfMonth(day: Day): Day[][] {
  const first = weekStart(monthStart(day));
  const length = Math.ceil(
    daysBetween(first, addMonths(monthStart(day), 1)) / 7
  );
  return Array.from({ length }, (_, week) => weekOf(addDays(first, week * 7)));
}
