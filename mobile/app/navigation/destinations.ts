import type { Destination } from '@app/services/device/trayTypes';

import { goTo } from './routes';

const SCREENS = [
  ['eventId', 'Event'],
  ['reservationId', 'Reservation'],
  ['newsId', 'Article'],
  ['ticketId', 'Ticket'],
  ['appointmentId', 'Appointment'],
] as const;

/** Where a tap on a notice or a reminder leads. */
export function openDestination(destination: Destination): void {
  for (const [key, screen] of SCREENS) {
    const id = destination[key];
    if (id) {
      return goTo(screen, { id });
    }
  }
  goTo('Inbox');
}
