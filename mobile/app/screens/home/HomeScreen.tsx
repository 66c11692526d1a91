import { firstName } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@app/hooks/useNow';
import { useCached, useRemoteList } from '@app/hooks/useRemote';
import { goTo, goToTab } from '@app/navigation/routes';
import { myProfile } from '@app/services/account';
import { eventLists } from '@app/services/events';
import { myReservations } from '@app/services/lodging';
import { newsFeed } from '@app/services/news';
import { Heading } from '@components/Details';

import { AssociationName } from '../common/AssociationName';
import { EmailCard } from '../common/EmailCard';
import { PermissionCard } from '../common/PermissionCard';
import { RemotePage } from '../common/RemoteViews';
import { EventRow } from '../events/EventParts';
import { Pins } from '../inbox/Pins';
import { activeOf, ReservationRow } from '../lodging/ReservationRow';
import { NewsCard } from '../news/NewsCard';

import { ConsentCard } from './ConsentCard';
import { HomeSection } from './HomeSection';

const SHOWN = 3;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const events = useRemoteList(eventLists.mine);
  const reservations = useRemoteList(myReservations);
  const news = useRemoteList(newsFeed);
  return (
    <RemotePage showsTimes remote={{ ...events, data: useCached(myProfile) }}>
      {({ name }) => (
        <>
          <Heading title={t('home.greeting', { name: firstName(name) })}>
            <AssociationName kind='meta' ink='secondary' />
          </Heading>
          <Pins />
          <ConsentCard />
          <EmailCard />
          <PermissionCard />
          <HomeSection
            icon='people-outline'
            title={t('home.events')}
            remote={events}
            pick={(all) =>
              all
                .filter(
                  ({ myRegistration, endAt }) =>
                    myRegistration?.status === 'confirmed' && endAt > now
                )
                .slice(0, SHOWN)
            }
            Row={EventRow}
            empty={t('home.noEvents')}
            link={{
              label: t('home.seeEvents'),
              onPress: () => goToTab('Events'),
            }}
          />
          <HomeSection
            icon='bed-outline'
            title={t('home.reservations')}
            remote={reservations}
            pick={activeOf}
            Row={ReservationRow}
            empty={t('lodging.views.active.empty')}
            link={{
              label: t('screens.Reservations'),
              onPress: () => goTo('Reservations'),
            }}
          />
          <HomeSection
            icon='newspaper-outline'
            title={t('home.news')}
            remote={news}
            pick={(all) => all.slice(0, SHOWN)}
            Row={NewsCard}
            empty={t('news.empty')}
            link={{ label: t('home.seeNews'), onPress: () => goToTab('News') }}
          />
        </>
      )}
    </RemotePage>
  );
}
