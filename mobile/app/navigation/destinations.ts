import type { Destination } from '@app/services/device/trayTypes';

import { goTo } from './routes';

/** Where a tap on a notice or a reminder leads. */
export function openDestination({ eventId }: Destination): void {
  if (eventId) {
    goTo('Event', { id: eventId });
  } else {
    goTo('Inbox');
  }
}
