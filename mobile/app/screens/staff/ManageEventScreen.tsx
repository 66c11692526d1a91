import {
  type EventRecord,
  formatCount,
  formatPlace,
  type NoticeReport,
} from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '@app/hooks/useNow';
import { useRemoteList, useRemoteRecord } from '@app/hooks/useRemote';
import { goTo, type ScreenProps } from '@app/navigation/routes';
import {
  deleteDraft,
  noticeReports,
  oneEvent,
  staffEvents,
} from '@app/services/events';
import { Copy } from '@components/Copy';
import { Heading, IconLine, Section } from '@components/Details';
import { LinkRow, Panel } from '@components/Panel';
import { Tag } from '@components/Tag';
import { periodText } from '@localization/phrases';
import { layout } from '@styles/theme';

import { ActionButton } from '../common/ActionButton';
import { DeleteButton } from '../common/DeleteButton';
import { Awaiting, RemoteRows } from '../common/RemoteViews';
import { EventTags, seatsText } from '../events/EventParts';
import { HistoryCard } from '../events/History';

import { cancelWithPreview } from './saveWithPreview';
import { CombinedTexts } from './SentTexts';
import { useReason } from './useReason';

const COUNTS = ['addressed', 'received', 'read', 'emailed'] as const;

function ReportRow({ item }: { item: NoticeReport }): ReactElement {
  const { t } = useTranslation();
  return (
    <HistoryCard entry={item}>
      {item.combined && <CombinedTexts combined={item.combined} />}
      <View style={layout.wrap}>
        {COUNTS.map((name) => (
          <Tag
            key={name}
            tone='info'
            label={`${t(`staff.report.${name}`)}: ${formatCount(item[name])}`}
          />
        ))}
      </View>
    </HistoryCard>
  );
}

function Removal({ event }: { event: EventRecord }): ReactElement {
  const { t } = useTranslation();
  const reason = useReason();
  return event.status === 'draft' ? (
    <DeleteButton
      label={t('staff.events.deleteDraft')}
      remove={() => deleteDraft(event.id)}
    />
  ) : (
    <>
      <ActionButton
        kind='outline'
        label={t('staff.events.cancel')}
        perform={() => cancelWithPreview(event, reason)}
        done={t('staff.events.cancelled')}
      />
      <Copy kind='meta' ink='hint'>
        {t('staff.events.whyNotDelete')}
      </Copy>
    </>
  );
}

export function ManageEventScreen({
  route,
}: ScreenProps<'ManageEvent'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const now = useNow();
  const remote = useRemoteRecord(id, oneEvent(id), [staffEvents]);
  const reports = useRemoteList(noticeReports(id));
  const event = remote.data;
  if (!event) {
    return <Awaiting remote={remote} />;
  }
  const editable = event.status !== 'cancelled';
  const isDraft = event.status === 'draft';
  const isAhead = event.endAt > now;
  return (
    <RemoteRows
      showsTimes
      remote={reports}
      Row={ReportRow}
      empty={{
        small: true,
        icon: 'notifications-outline',
        title: t('staff.report.empty'),
      }}
      header={
        <>
          <Heading title={event.title}>
            <EventTags forStaff event={event} />
          </Heading>
          <View style={layout.tight}>
            <IconLine icon='time-outline' text={periodText(event)} />
            <IconLine icon='location-outline' text={formatPlace(event)} />
            <IconLine icon='people-outline' text={seatsText(event)} />
          </View>
          <Panel>
            {editable && (
              <LinkRow
                icon='create-outline'
                label={t('staff.events.edit')}
                onPress={() => goTo('EventForm', { event })}
              />
            )}
            {!isDraft && isAhead && (
              <LinkRow
                icon='megaphone-outline'
                label={t('screens.EventMessage')}
                onPress={() => goTo('EventMessage', { id })}
              />
            )}
            {!isDraft && (
              <LinkRow
                icon='checkmark-done-outline'
                label={t('screens.Participants')}
                hint={t('staff.participants.hint')}
                onPress={() => goTo('Participants', { id })}
              />
            )}
            <LinkRow
              icon='file-tray-full-outline'
              label={t('staff.events.requests')}
              onPress={() => goTo('Queue', { eventId: id })}
            />
          </Panel>
          {editable && (isDraft || isAhead) && <Removal event={event} />}
          <Section
            icon='notifications-outline'
            title={t('staff.report.title')}
          />
        </>
      }
    />
  );
}
