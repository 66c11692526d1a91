import {
  type Decision,
  QUEUE_STATUSES,
  type QueueItem,
  type QueueStatus,
} from '@agenda/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  confirmOrDecline,
  toastDone,
  toastRefusal,
  useAction,
} from '@app/hooks/useAction';
import { useRemoteList } from '@app/hooks/useRemote';
import type { ScreenProps } from '@app/navigation/routes';
import { staffEvents } from '@app/services/events';
import { staffStays } from '@app/services/lodging';
import { decide, requestQueue } from '@app/services/queue';
import { Button } from '@components/Button';
import { Card } from '@components/Card';
import { Choices } from '@components/Choices';
import { Copy } from '@components/Copy';
import { IconLine } from '@components/Details';
import { SelectField } from '@components/fields/SelectField';
import { Tag } from '@components/Tag';
import { requesterText } from '@localization/phrases';
import { layout } from '@styles/theme';

import { RemoteRows } from '../common/RemoteViews';
import { StatusTag } from '../common/StatusTag';

import { useReason } from './useReason';

function Decisions({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const reason = useReason();
  const question = {
    title: t('staff.queue.declineTitle'),
    text: t('common.cannotUndo'),
    confirmLabel: t('staff.queue.yesDecline'),
  };
  const take = (decision: Decision): Promise<void> =>
    action.run({
      async perform() {
        if (decision === 'decline') {
          await confirmOrDecline({ ...question, content: reason.field() });
        }
        await decide(
          item,
          decision,
          decision === 'decline' ? reason.text() : undefined
        );
      },
      onDone: () => toastDone(t(`staff.queue.done.${decision}`)),
      // A request that someone else decided is about to leave the list.
      onRefused: toastRefusal,
    });
  return (
    <View style={layout.row}>
      <Button
        grow
        kind='outline'
        label={t('staff.queue.decline')}
        disabled={action.busy}
        onPress={() => take('decline')}
      />
      <Button
        grow
        label={t('staff.queue.approve')}
        busy={action.busy}
        onPress={() => take('approve')}
      />
    </View>
  );
}

function RequestRow({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={layout.wrap}>
        <Tag tone='info' label={t(`staff.queue.kinds.${item.kind}`)} />
        <StatusTag status={item.status} />
      </View>
      <Copy kind='section'>{item.title}</Copy>
      <IconLine icon='person-outline' text={requesterText(item.member)} />
      <Copy kind='meta' ink='secondary'>
        {item.details.join('\n')}
      </Copy>
      {item.status === 'pending' && <Decisions key={item.id} item={item} />}
    </Card>
  );
}

export function QueueScreen({ route }: ScreenProps<'Queue'>): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<QueueStatus>('pending');
  const [about, setAbout] = useState(JSON.stringify(route.params) ?? '');
  const stays = useRemoteList(staffStays).data ?? [];
  const events = useRemoteList(staffEvents).data ?? [];
  return (
    <RemoteRows
      showsTimes
      remote={useRemoteList(
        requestQueue({ status, ...(about && JSON.parse(about)) })
      )}
      Row={RequestRow}
      empty={{
        icon: 'file-tray-outline',
        title: t('staff.queue.empty'),
        hint: t('staff.queue.emptyHint'),
      }}
      header={
        <>
          <Choices
            look='chips'
            options={QUEUE_STATUSES}
            labelOf={(option) => t(`staff.queue.statuses.${option}`)}
            value={status}
            onChange={setStatus}
          />
          <SelectField
            label={t('staff.queue.about')}
            none={t('staff.queue.everything')}
            options={[
              ...stays.map(({ id, name }) => ({
                value: JSON.stringify({ stayId: id }),
                label: name,
              })),
              ...events.map(({ id, title }) => ({
                value: JSON.stringify({ eventId: id }),
                label: title,
              })),
            ]}
            value={about}
            onChange={setAbout}
          />
        </>
      }
    />
  );
}
