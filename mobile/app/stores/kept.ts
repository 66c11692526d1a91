import { myProfile } from '@app/services/account';
import { myAppointments } from '@app/services/agenda';
import { eventLists } from '@app/services/events';
import type { Source } from '@app/services/http';
import { myReservations } from '@app/services/lodging';
import { newsFeed } from '@app/services/news';
import { inbox, myPrefs } from '@app/services/notices';
import { myTickets } from '@app/services/support';

/** Stored on the device to be read offline. The last give way first. */
export const KEPT: Source<unknown>[] = [
  myProfile,
  myPrefs,
  eventLists.mine,
  myReservations,
  myAppointments,
  inbox,
  eventLists.all,
  newsFeed,
  myTickets,
  eventLists.open,
];

export const isKept = (path: string): boolean =>
  KEPT.some((source) => source.path === path);
