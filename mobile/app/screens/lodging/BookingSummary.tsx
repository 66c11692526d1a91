import {
  daysBetween,
  formatNights,
  type ReservationInput,
} from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueRow } from '@components/Panel';

/** What was asked for, before booking and after. */
export function BookingSummary(props: {
  booking: Omit<ReservationInput, 'services'>;
  roomLabel: string;
}): ReactElement {
  const { t } = useTranslation();
  const { booking, roomLabel } = props;
  const nights = t('lodging.nights', {
    count: daysBetween(booking.checkIn, booking.checkOut),
  });
  return (
    <>
      <ValueRow
        label={t('lodging.dates')}
        value={`${formatNights(booking)} (${nights})`}
      />
      <ValueRow
        label={t('lodging.roomType')}
        value={`${roomLabel}, ${t('lodging.guestCount', { count: booking.guests })}`}
      />
      {booking.notes ? (
        <ValueRow label={t('lodging.notes')} value={booking.notes} />
      ) : null}
    </>
  );
}
