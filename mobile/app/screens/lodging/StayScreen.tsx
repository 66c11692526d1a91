import { formatNights, formatPrice } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '@app/hooks/useNow';
import { usePhoto } from '@app/hooks/usePhoto';
import { useRemoteRecord } from '@app/hooks/useRemote';
import { goTo, type ScreenProps } from '@app/navigation/routes';
import { oneStay, staysFor } from '@app/services/lodging';
import { Button } from '@components/Button';
import { Card } from '@components/Card';
import { Copy } from '@components/Copy';
import { Heading, Section } from '@components/Details';
import { Picture } from '@components/PhotoCard';
import { PlaceCard } from '@components/PlaceCard';
import { Tag } from '@components/Tag';
import { layout } from '@styles/theme';

import { RemotePage } from '../common/RemoteViews';

import { tonight } from './NightsFields';
import { roomsFreeIn, VacancyTag } from './StayCard';

export function StayScreen({ route }: ScreenProps<'Stay'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { id, eventId, nights = tonight(now) } = route.params;
  const remote = useRemoteRecord(id, oneStay(id, nights), [staysFor(nights)]);
  const photo = usePhoto(remote.data?.photoFileId);
  return (
    <RemotePage
      remote={remote}
      footer={(stay) => (
        <Button
          label={t('lodging.book')}
          obstacle={!roomsFreeIn(stay) && t('lodging.noneFree')}
          onPress={() => goTo('Booking', { stay, nights, eventId })}
        />
      )}
    >
      {(stay) => (
        <>
          <Picture uri={photo} />
          <Heading title={stay.name}>
            <Tag
              tone='info'
              label={t('lodging.perNight', {
                price: formatPrice(stay.nightlyPrice),
              })}
            />
          </Heading>
          <Copy kind='meta' ink='hint'>
            {t('lodging.priceNote')}
          </Copy>
          <Section icon='bed-outline' title={t('lodging.rooms')}>
            <Copy ink='secondary'>{formatNights(nights)}</Copy>
            {stay.roomTypes.map((room) => (
              <Card key={room.id}>
                <Copy kind='strong'>{room.label}</Copy>
                <View style={layout.wrap}>
                  <Tag
                    tone='neutral'
                    label={t('lodging.upToGuests', { count: room.maxGuests })}
                  />
                  <VacancyTag rooms={room.roomsFree} />
                </View>
              </Card>
            ))}
          </Section>
          <Section icon='location-outline' title={t('lodging.address')}>
            <PlaceCard {...stay} />
          </Section>
        </>
      )}
    </RemotePage>
  );
}
