// The lists from which staff open or add a record.
import type { EventRecord, NewsItem, Page, Stay } from '@agenda/contract';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoteList } from '@app/hooks/useRemote';
import { goTo } from '@app/navigation/routes';
import { staffEvents } from '@app/services/events';
import type { Source } from '@app/services/http';
import { staffStays } from '@app/services/lodging';
import { staffNews } from '@app/services/news';
import { Button } from '@components/Button';
import { Tag } from '@components/Tag';

import { RemoteRows } from '../common/RemoteViews';
import { EventRow } from '../events/EventParts';
import { StayCard } from '../lodging/StayCard';
import { NewsCard } from '../news/NewsCard';

const AREAS = {
  events: { icon: 'people-outline', form: 'EventForm' },
  stays: { icon: 'bed-outline', form: 'StayForm' },
  news: { icon: 'newspaper-outline', form: 'NewsForm' },
} as const;

function StaffList<Item extends { id: string }>(props: {
  area: keyof typeof AREAS;
  source: Source<Page<Item>>;
  Row: ComponentType<{ item: Item }>;
}): ReactElement {
  const { t } = useTranslation();
  const { area } = props;
  return (
    <RemoteRows
      showsTimes={area === 'events'}
      remote={useRemoteList(props.source)}
      Row={props.Row}
      empty={{
        icon: AREAS[area].icon,
        title: t(`staff.${area}.empty`),
        hint: t('staff.emptyHint'),
      }}
      footer={
        <Button
          icon='add'
          label={t(`staff.${area}.new`)}
          onPress={() => goTo(AREAS[area].form, {})}
        />
      }
    />
  );
}

const ManagedEvent = ({ item }: { item: EventRecord }): ReactElement => (
  <EventRow item={item} opens='ManageEvent' />
);

const ManagedNews = ({ item }: { item: NewsItem }): ReactElement => (
  <NewsCard item={item} onPress={() => goTo('NewsForm', { item })} />
);

function ManagedStay({ item }: { item: Stay }): ReactElement {
  const { t } = useTranslation();
  return (
    <StayCard stay={item} onPress={() => goTo('ManageStay', { id: item.id })}>
      <Tag
        tone='info'
        label={t('staff.stays.roomTypes', { count: item.roomTypes.length })}
      />
      {!item.active && <Tag tone='neutral' label={t('staff.stays.inactive')} />}
    </StayCard>
  );
}

export const StaffEventsScreen = (): ReactElement => (
  <StaffList area='events' source={staffEvents} Row={ManagedEvent} />
);

export const StaffStaysScreen = (): ReactElement => (
  <StaffList area='stays' source={staffStays} Row={ManagedStay} />
);

export const StaffNewsScreen = (): ReactElement => (
  <StaffList area='news' source={staffNews} Row={ManagedNews} />
);
