import { formatNights, isActive, type Reservation } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goTo } from '@app/navigation/routes';
import { Card } from '@components/Card';
import { Copy } from '@components/Copy';
import { DateTile } from '@components/DateTile';
import { IconLine } from '@components/Details';
import { Tag } from '@components/Tag';
import { layout } from '@styles/theme';

import { StatusTag } from '../common/StatusTag';

/** Soonest first; the server lists the latest first. */
export const activeOf = (reservations: Reservation[]): Reservation[] =>
  reservations.filter(isActive).reverse();

export function ReservationRow({ item }: { item: Reservation }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      onPress={() => goTo('Reservation', { id: item.id })}
      lead={
        <DateTile
          day={item.checkIn}
          tone={isActive(item) ? 'info' : 'neutral'}
        />
      }
    >
      <Copy kind='section'>{item.stay.name}</Copy>
      <IconLine icon='calendar-outline' text={formatNights(item)} />
      <IconLine icon='location-outline' text={item.stay.city} />
      <View style={layout.wrap}>
        <StatusTag status={item.status} />
        {item.eventWarning && (
          <Tag
            tone='brand'
            label={t(`lodging.eventWarning.${item.eventWarning}`)}
          />
        )}
      </View>
    </Card>
  );
}
