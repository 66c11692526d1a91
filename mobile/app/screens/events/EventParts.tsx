import {
  dayOf,
  type EventRecord,
  type EventStanding,
  formatCount,
  type RegistrationStatus,
  standingOf,
} from '@agenda/contract';
import { t as translate } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '@app/hooks/useNow';
import { useIsChanged } from '@app/hooks/usePins';
import { goTo } from '@app/navigation/routes';
import { Card } from '@components/Card';
import { Copy } from '@components/Copy';
import { DateTile } from '@components/DateTile';
import { IconLine } from '@components/Details';
import { Tag } from '@components/Tag';
import { periodText } from '@localization/phrases';
import { layout } from '@styles/theme';
import type { Tone } from '@styles/tokens';

const STANDING_TONES: Record<EventStanding, Tone> = {
  draft: 'neutral',
  open: 'info',
  soldOut: 'warning',
  closed: 'neutral',
  underWay: 'info',
  finished: 'neutral',
  cancelled: 'brand',
};

const REGISTRATION_TONES = {
  pending: 'warning',
  confirmed: 'success',
  declined: 'brand',
} as const;

/** What says nothing to someone with such a registration. */
const IDLE_STANDINGS: Partial<Record<RegistrationStatus, EventStanding[]>> = {
  pending: ['open'],
  confirmed: ['open', 'soldOut', 'closed'],
};

export function EventTags(props: {
  event: EventRecord;
  forStaff?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const standing = standingOf(props.event, useNow());
  const mine = props.forStaff ? undefined : props.event.myRegistration?.status;
  return (
    <>
      {!IDLE_STANDINGS[mine ?? 'cancelled']?.includes(standing) && (
        <Tag
          tone={STANDING_TONES[standing]}
          label={t(`events.standing.${standing}`)}
        />
      )}
      {mine && mine !== 'cancelled' && (
        <Tag tone={REGISTRATION_TONES[mine]} label={t(`events.mine.${mine}`)} />
      )}
    </>
  );
}

export const seatsText = (event: EventRecord): string =>
  translate('events.seats', {
    taken: formatCount(event.registeredCount),
    capacity: formatCount(event.capacity),
  });

export function EventRow(props: {
  item: EventRecord;
  opens?: 'Event' | 'ManageEvent';
}): ReactElement {
  const { item, opens = 'Event' } = props;
  const { t } = useTranslation();
  const isChanged = useIsChanged(item.id);
  const isOff = item.status === 'cancelled' || item.status === 'draft';
  return (
    <Card
      onPress={() => goTo(opens, { id: item.id })}
      lead={
        <DateTile
          day={dayOf(item.startAt)}
          tone={isOff ? 'neutral' : 'brand'}
        />
      }
    >
      <Copy kind='strong' numberOfLines={4}>
        {item.title}
      </Copy>
      <IconLine icon='time-outline' text={periodText(item)} />
      <IconLine icon='location-outline' text={`${item.city}/${item.state}`} />
      <IconLine icon='people-outline' text={seatsText(item)} />
      <View style={layout.wrap}>
        {isChanged && !isOff && (
          <Tag tone='warning' label={t('events.changed')} />
        )}
        <EventTags event={item} forStaff={opens === 'ManageEvent'} />
      </View>
    </Card>
  );
}
