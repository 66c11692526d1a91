import {
  canCancelReservation,
  formatService,
  SERVICE_NAMES,
} from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '@app/hooks/useNow';
import { useRemoteRecord } from '@app/hooks/useRemote';
import { useUnreadAbout } from '@app/hooks/useUnreadAbout';
import { goTo, type ScreenProps } from '@app/navigation/routes';
import {
  cancelReservation,
  myReservations,
  oneReservation,
} from '@app/services/lodging';
import { Callout } from '@components/Callout';
import { Card } from '@components/Card';
import { Copy } from '@components/Copy';
import { Heading, Section } from '@components/Details';
import { LinkRow, Panel } from '@components/Panel';
import { PlaceCard } from '@components/PlaceCard';
import { layout } from '@styles/theme';

import { ActionButton } from '../common/ActionButton';
import { RemotePage } from '../common/RemoteViews';
import { StatusTag } from '../common/StatusTag';

import { BookingSummary } from './BookingSummary';

export function ReservationScreen({
  route,
}: ScreenProps<'Reservation'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const now = useNow();
  useUnreadAbout(id);
  return (
    <RemotePage
      remote={useRemoteRecord(id, oneReservation(id), [myReservations])}
      footer={(booked) =>
        canCancelReservation(booked, now) && (
          <ActionButton
            kind='outline'
            label={t('lodging.cancel')}
            question={{
              title: t('lodging.cancelTitle'),
              text: t('lodging.cancelText'),
              confirmLabel: t('common.yesCancel'),
            }}
            perform={() => cancelReservation(id)}
            done={t('lodging.cancelled')}
          />
        )
      }
    >
      {({ eventId, eventTitle, eventWarning, services, ...booked }) => (
        <>
          <Heading title={booked.stay.name}>
            <StatusTag status={booked.status} />
          </Heading>
          {eventWarning && (
            <Callout
              tone='brand'
              title={t(`lodging.eventWarning.${eventWarning}`)}
              text={t('lodging.stillBooked')}
            />
          )}
          {booked.status === 'pending' && (
            <Copy ink='secondary'>{t('lodging.awaiting')}</Copy>
          )}
          <Panel>
            <BookingSummary
              booking={{ ...booked, eventId }}
              roomLabel={booked.roomLabel}
            />
            {eventId && eventTitle ? (
              <LinkRow
                icon='people-outline'
                label={eventTitle}
                onPress={() => goTo('Event', { id: eventId })}
              />
            ) : null}
          </Panel>
          {services.length > 0 && (
            <Section icon='car-outline' title={t('lodging.services')}>
              {services.map((service) => (
                <Card key={service.id}>
                  <Copy kind='strong'>{SERVICE_NAMES[service.type]}</Copy>
                  <Copy kind='meta' ink='secondary'>
                    {formatService(service)}
                  </Copy>
                  <View style={layout.wrap}>
                    <StatusTag
                      status={service.ended ? 'ended' : service.status}
                    />
                  </View>
                </Card>
              ))}
            </Section>
          )}
          <Section icon='location-outline' title={t('lodging.address')}>
            <PlaceCard {...booked.stay} />
          </Section>
        </>
      )}
    </RemotePage>
  );
}
