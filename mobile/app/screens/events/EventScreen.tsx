import {
  bothTimes,
  describeChanges,
  type EventField,
  type EventRecord,
  type FieldChange,
} from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@app/hooks/useNow';
import { useIsChanged } from '@app/hooks/usePins';
import { useRemoteRecord } from '@app/hooks/useRemote';
import { useUnreadAbout } from '@app/hooks/useUnreadAbout';
import { goTo, type ScreenProps } from '@app/navigation/routes';
import { eventLists, oneEvent } from '@app/services/events';
import { Button } from '@components/Button';
import { Callout } from '@components/Callout';
import { Copy } from '@components/Copy';
import { Heading, Section } from '@components/Details';
import { LinkedCopy } from '@components/links';
import { PlaceCard } from '@components/PlaceCard';
import { Tag } from '@components/Tag';
import { periodText } from '@localization/phrases';

import { RemotePage } from '../common/RemoteViews';
import { Pins } from '../inbox/Pins';

import { EventTags, seatsText } from './EventParts';
import { History } from './History';
import { MuteSwitch } from './MuteSwitch';
import { RegistrationButton } from './RegistrationButton';

function When({ event }: { event: EventRecord }): ReactElement {
  const { t } = useTranslation();
  const times = bothTimes(event.startAt, event.state);
  return (
    <>
      <Copy>{periodText(event)}</Copy>
      {times ? (
        <Copy kind='strong'>{t('common.startTimes', { times })}</Copy>
      ) : null}
    </>
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const now = useNow();
  const remote = useRemoteRecord(id, oneEvent(id), Object.values(eventLists));
  const isPinned = useIsChanged(id);
  const updates = useUnreadAbout(id).filter(({ changes }) => changes);
  // Newest first, so an earlier change of the same field gives way.
  const changes = updates
    .flatMap((notice): FieldChange[] => notice.changes ?? [])
    .filter(
      (change, index, all) =>
        all.findIndex(({ field }) => field === change.field) === index
    );
  const flag = (...fields: EventField[]): ReactElement | null =>
    changes.some(({ field }) => fields.includes(field)) ? (
      <Tag tone='warning' label={t('events.changed')} />
    ) : null;
  return (
    <RemotePage
      showsTimes
      remote={remote}
      footer={(event) => <RegistrationButton event={event} />}
    >
      {(event) => (
        <>
          <Heading title={event.title}>
            <EventTags event={event} />
          </Heading>
          <Pins eventId={id} />
          {!isPinned && event.status === 'cancelled' && (
            <Callout
              tone='brand'
              title={t('events.cancelledTitle')}
              text={t('events.cancelledText')}
            />
          )}
          {!isPinned && event.status !== 'cancelled' && changes.length > 0 && (
            <Callout
              tone='warning'
              title={t('events.whatChanged')}
              text={describeChanges(changes, event)}
            />
          )}
          <Section
            icon='calendar-outline'
            title={t('events.when')}
            aside={flag('startAt', 'endAt')}
          >
            <When event={event} />
          </Section>
          <Section
            icon='location-outline'
            title={t('events.where')}
            aside={flag('venue', 'city', 'state', 'latitude', 'longitude')}
          >
            <PlaceCard
              {...event}
              address={event.venue}
              city={`${event.city}/${event.state}`}
            />
          </Section>
          <Section
            icon='people-outline'
            title={t('events.participants')}
            aside={flag('capacity', 'requiresApproval', 'status')}
          >
            <Copy>{seatsText(event)}</Copy>
            {(event.requiresApproval ||
              event.myRegistration?.status === 'declined') && (
              <Copy kind='meta' ink='secondary'>
                {t('events.needsApproval')}
              </Copy>
            )}
          </Section>
          {event.description ? (
            <Section
              icon='document-text-outline'
              title={t('events.description')}
              aside={flag('description')}
            >
              <LinkedCopy selectable text={event.description} />
            </Section>
          ) : null}
          {event.status !== 'cancelled' && event.endAt > now && (
            <Button
              kind='outline'
              icon='bed-outline'
              label={t('lodging.bookForEvent')}
              onPress={() => goTo('EventStays', { event })}
            />
          )}
          <History eventId={id} />
          {event.status !== 'cancelled' && <MuteSwitch event={event} />}
        </>
      )}
    </RemotePage>
  );
}
