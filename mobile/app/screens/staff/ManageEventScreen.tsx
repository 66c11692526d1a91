import {
  type EventRecord,
  formatCount,
  formatInstant,
  formatPlace,
  type NoticeReport,
} from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRemoteList, useRemoteRecord } from '@app/hooks/useRemote';
import { goTo, type ScreenProps } from '@app/navigation/routes';
import {
  deleteDraft,
  noticeReports,
  oneEvent,
  staffEvents,
} from '@app/services/events';
import { Card } from '@components/Card';
import { Copy } from '@components/Copy';
import { Heading, IconLine, Section } from '@components/Details';
import { LinkRow, Panel } from '@components/Panel';
import { Tag } from '@components/Tag';
import { periodText, withZone } from '@localization/phrases';
import { layout } from '@styles/theme';

import { ActionButton } from '../common/ActionButton';
import { DeleteButton } from '../common/DeleteButton';
import { Awaiting, RemoteRows } from '../common/RemoteViews';
import { EventTags, seatsText } from '../events/EventParts';
import { NoticeText } from '../inbox/NoticeText';

import { saveWithPreview } from './saveWithPreview';
import { CombinedTexts } from './SentTexts';

const COUNTS = ['addressed', 'received', 'read', 'emailed'] as const;

function ReportRow({ item }: { item: NoticeReport }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Copy kind='meta' ink='hint'>
        {withZone(formatInstant(item.createdAt))}
      </Copy>
      <NoticeText {...item} />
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
    </Card>
  );
}

function Removal({
  event: { id, status, version },
}: {
  event: EventRecord;
}): ReactElement {
  const { t } = useTranslation();
  return status === 'draft' ? (
    <DeleteButton
      label={t('staff.events.deleteDraft')}
      remove={() => deleteDraft(id)}
    />
  ) : (
    <>
      <ActionButton
        kind='outline'
        label={t('staff.events.cancel')}
        perform={(key) =>
          saveWithPreview({ id, data: { version, status: 'cancelled' } }, key)
        }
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
  const remote = useRemoteRecord(id, oneEvent(id), [staffEvents]);
  const reports = useRemoteList(noticeReports(id));
  const event = remote.data;
  if (!event) {
    return <Awaiting remote={remote} />;
  }
  const editable = event.status !== 'cancelled';
  return (
    <RemoteRows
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
            <EventTags event={event} />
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
            <LinkRow
              icon='file-tray-full-outline'
              label={t('staff.events.requests')}
              onPress={() => goTo('Queue', { eventId: id })}
            />
          </Panel>
          {editable && <Removal event={event} />}
          <Section
            icon='notifications-outline'
            title={t('staff.report.title')}
          />
        </>
      }
    />
  );
}
