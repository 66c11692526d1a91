import { EVENT_FILTERS, type EventFilter } from '@agenda/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoteList } from '@app/hooks/useRemote';
import { eventLists } from '@app/services/events';
import { Choices } from '@components/Choices';

import { RemoteRows } from '../common/RemoteViews';
import { Pins } from '../inbox/Pins';

import { EventRow } from './EventParts';

export function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<EventFilter>('all');
  return (
    <RemoteRows
      showsTimes
      remote={useRemoteList(eventLists[filter])}
      Row={EventRow}
      empty={{
        icon: 'people-outline',
        title: t('events.empty'),
        hint: t(`events.emptyHint.${filter}`),
      }}
      header={
        <>
          <Choices
            look='chips'
            options={EVENT_FILTERS}
            labelOf={(option) => t(`events.filters.${option}`)}
            value={filter}
            onChange={setFilter}
          />
          {filter === 'mine' && <Pins />}
        </>
      }
    />
  );
}
