import type { EventRecord } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoteList } from '@app/hooks/useRemote';
import { goTo } from '@app/navigation/routes';
import { staffEvents } from '@app/services/events';
import { Button } from '@components/Button';

import { RemoteRows } from '../common/RemoteViews';
import { EventRow } from '../events/EventParts';

const ManagedRow = ({ item }: { item: EventRecord }): ReactElement => (
  <EventRow item={item} opens='ManageEvent' />
);

export function StaffEventsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RemoteRows
      remote={useRemoteList(staffEvents)}
      Row={ManagedRow}
      empty={{
        icon: 'people-outline',
        title: t('staff.events.empty'),
        hint: t('staff.events.emptyHint'),
      }}
      footer={
        <Button
          icon='add'
          label={t('staff.events.new')}
          onPress={() => goTo('EventForm', {})}
        />
      }
    />
  );
}
