import {
  formatNights,
  formatPrice,
  formatService,
  nightsOverlap,
  type ReservationInput,
  SERVICE_NAMES,
  type Stay,
  totalPrice,
} from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCachedItems } from '@app/hooks/useRemote';
import { myReservations } from '@app/services/lodging';
import { Callout } from '@components/Callout';
import { Copy } from '@components/Copy';
import { ValueRow } from '@components/Panel';

import { BookingSummary } from './BookingSummary';
import { activeOf } from './ReservationRow';

/** The last look before a booking is sent. */
export function BookingReview(props: {
  stay: Stay;
  booking: ReservationInput;
  roomLabel: string;
}): ReactElement {
  const { t } = useTranslation();
  const { stay, booking } = props;
  const held = activeOf(useCachedItems(myReservations) ?? []).filter((other) =>
    nightsOverlap(other, booking)
  );
  const perNight = t('lodging.perNight', {
    price: formatPrice(stay.nightlyPrice),
  });
  return (
    <>
      {held.length > 0 && (
        <Callout
          tone='warning'
          title={t('lodging.alreadyHeld')}
          text={held
            .map((other) => `${other.stay.name}, ${formatNights(other)}`)
            .join('\n')}
        />
      )}
      <ValueRow label={t('screens.Stay')} value={stay.name} />
      <BookingSummary {...props} />
      {booking.services.map((service) => (
        <ValueRow
          key={service.type}
          label={SERVICE_NAMES[service.type]}
          value={formatService(service)}
        />
      ))}
      <ValueRow
        label={t('lodging.price')}
        value={`${formatPrice(totalPrice(stay.nightlyPrice, booking))} (${perNight})`}
      />
      <Copy kind='meta' ink='hint'>
        {t('lodging.priceNote')}
      </Copy>
    </>
  );
}
