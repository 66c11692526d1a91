// What guests are told about a reservation.
import {
  ACTIVE_STATUSES,
  addDays,
  dayOf,
  foldText,
  formatNights,
  instantAt,
  isActive,
  type StayContent,
} from '@agenda/contract';

import { announce } from '../notifications/dispatcher';
import type { DescribeSubject } from '../notifications/mail/pinMail';
import { withMessages } from '../notifications/messages';
import type { Content } from '../notifications/types';
import { publicUrl } from '../platform/config';
import type { Ruling } from '../platform/queueSource';
import type { Work } from '../platform/service';

import {
  loadReservation,
  type ReservationRow,
  reservationRows,
  statusColumn,
} from './reading';

type Place = Pick<StayContent, 'address' | 'city'>;
export type News = Pick<Content, 'title'> &
  Partial<Pick<Content, 'body' | 'important' | 'affectsTravel'>>;

const formatAddress = ({ address, city }: Place): string =>
  `${address}, ${city}`;

export async function tellGuest(
  work: Work,
  row: ReservationRow,
  { body, ...news }: News,
  { authorId, message }: Partial<Ruling> = {}
): Promise<void> {
  const lines = [`${row.name}, ${formatNights(row)}`, body].filter(Boolean);
  if (row.userId) {
    await announce(work, {
      type: 'reservation_status',
      subject: { reservationId: row.id },
      onlyFor: row.userId,
      attendees: news.affectsTravel ? [row.userId] : undefined,
      authorId,
      content: {
        important: true,
        ...news,
        body: withMessages(lines.join('\n'), [message]),
        ...(news.affectsTravel && {
          urgentFrom: instantAt(addDays(row.checkIn, -1)),
          endsAt: instantAt(addDays(row.checkOut, 1)),
        }),
      },
    });
  }
}

/** Mending accents, case or punctuation is not a move. */
export async function announceStayMove(
  work: Work,
  authorId: number,
  before: Place & { id: string },
  after: Place
): Promise<void> {
  const [from, to] = [formatAddress(before), formatAddress(after)];
  if (foldText(from) === foldText(to)) {
    return;
  }
  const booked = await reservationRows(work.db)
    .where('stayId', '=', before.id)
    .where(
      statusColumn('reservations', { stayId: before.id }),
      'in',
      ACTIVE_STATUSES
    )
    .where('checkOut', '>=', dayOf(work.now))
    .execute();
  for (const row of booked) {
    const news = {
      title: `Novo endereço: ${row.name}`,
      body: `Endereço: ${from} → ${to}`,
      affectsTravel: true,
    };
    await tellGuest(work, row, news, { authorId });
  }
}

export const describeReservation: DescribeSubject = async (scope, id) => {
  const row = await loadReservation(scope, id);
  return {
    link: `Abrir o aplicativo: ${publicUrl(scope.service.config)}/app/`,
    summary: isActive(row)
      ? `Endereço atual:\n${formatAddress(row)}`
      : 'Esta reserva não vale mais. Reveja a sua hospedagem antes de viajar.',
  };
};
