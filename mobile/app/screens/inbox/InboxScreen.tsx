import {
  dayOf,
  type Notice,
  NOTICE_RETENTION_DAYS,
  type NoticeType,
  timeOf,
} from '@agenda/contract';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePins } from '@app/hooks/usePins';
import { useCached, useRemoteList } from '@app/hooks/useRemote';
import { openDestination } from '@app/navigation/destinations';
import { inbox, markRead } from '@app/services/notices';
import { destinationOf, isPinned } from '@app/services/push/entries';
import { report } from '@app/stores/receipts';
import { Card } from '@components/Card';
import { Copy } from '@components/Copy';
import { Icon, type IconName } from '@components/Icon';
import { Tag } from '@components/Tag';
import { dayName } from '@localization/phrases';
import { layout } from '@styles/theme';

import { ActionButton } from '../common/ActionButton';
import { RemoteRows } from '../common/RemoteViews';

import { NoticeText } from './NoticeText';
import { Pins } from './Pins';

const ICONS: Partial<Record<NoticeType, IconName>> = {
  event_created: 'megaphone-outline',
  event_updated: 'swap-horizontal',
  event_cancelled: 'close-circle-outline',
  event_message: 'chatbox-ellipses-outline',
  event_reminder: 'alarm-outline',
  registration_status: 'ticket-outline',
  reservation_status: 'bed-outline',
  news_published: 'newspaper-outline',
  ticket_replied: 'chatbubble-outline',
  data_restored: 'warning-outline',
};

type Entry = Notice & { opensDay?: boolean };

function NoticeRow({ item }: { item: Entry }): ReactElement {
  const { t } = useTranslation();
  function open(): void {
    const destination = destinationOf(item);
    // A record's screen marks its notices itself, once it has shown them.
    if (!Object.keys(destination).length && !item.readAt) {
      void report('read', [item.id]);
    }
    openDestination(destination);
  }
  return (
    <View style={layout.stack}>
      {item.opensDay && (
        <Copy kind='section' role='heading'>
          {dayName(dayOf(item.createdAt))}
        </Copy>
      )}
      <Card
        onPress={open}
        lead={
          <Icon
            name={ICONS[item.type] ?? 'notifications-outline'}
            ink={item.readAt ? 'hint' : 'accent'}
          />
        }
      >
        <NoticeText {...item} />
        <View style={layout.wrap}>
          <Copy kind='meta' ink='hint'>
            {timeOf(item.createdAt)}
          </Copy>
          {!item.readAt && <Tag tone='brand' label={t('inbox.unread')} />}
        </View>
      </Card>
    </View>
  );
}

const markDays = (notices: Notice[]): Entry[] =>
  notices.map((notice, index) => {
    const before = notices[index - 1];
    return before && dayOf(before.createdAt) === dayOf(notice.createdAt)
      ? notice
      : { ...notice, opensDay: true };
  });

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const remote = useRemoteList<Notice>(inbox);
  const data = useMemo(
    () =>
      remote.data &&
      markDays(remote.data.filter((notice) => !isPinned(notice))),
    [remote.data]
  );
  const unread =
    (useCached(inbox)?.unreadCount ?? 0) -
    (remote.data?.filter(isPinned).length ?? 0);
  const hasPins = usePins().length > 0;
  const retention = t('inbox.retention', { days: NOTICE_RETENTION_DAYS });
  return (
    <RemoteRows
      showsTimes
      remote={{ ...remote, data }}
      Row={NoticeRow}
      empty={{
        icon: 'notifications-outline',
        title: t(hasPins ? 'inbox.noOthers' : 'inbox.empty'),
        hint: `${t('inbox.emptyHint')} ${retention}`,
      }}
      header={
        (hasPins || Boolean(data?.length)) && (
          <>
            <Pins />
            {data?.length ? (
              <Copy kind='meta' ink='hint'>
                {retention}
              </Copy>
            ) : null}
          </>
        )
      }
      footer={
        unread ? (
          <ActionButton
            kind='outline'
            icon='checkmark-done'
            label={t('inbox.readAll')}
            perform={() => markRead({ through: data?.[0]?.id })}
          />
        ) : null
      }
    />
  );
}
