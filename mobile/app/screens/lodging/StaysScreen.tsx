import {
  dayOf,
  type EventRecord,
  foldText,
  formatDay,
  type Nights,
  nightsFor,
  type Stay,
  typedDay,
} from '@agenda/contract';
import { createContext, type ReactElement, useContext, useEffect } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useNow } from '@app/hooks/useNow';
import { useRemoteList } from '@app/hooks/useRemote';
import { goTo, type ScreenProps } from '@app/navigation/routes';
import { staysFor } from '@app/services/lodging';
import { Callout } from '@components/Callout';
import { LinkRow, Panel } from '@components/Panel';
import { EmptyState } from '@components/States';

import { RemoteRows } from '../common/RemoteViews';

import {
  NightsFields,
  nightsValues,
  readNights,
  tonight,
} from './NightsFields';
import { roomsFreeIn, StayCard, VacancyTag } from './StayCard';

const Trip = createContext<{ nights?: Nights; eventId?: string }>({});

function StayRow({ item }: { item: Stay }): ReactElement {
  const trip = useContext(Trip);
  return (
    <StayCard
      stay={item}
      onPress={() => goTo('Stay', { id: item.id, ...trip })}
    >
      <VacancyTag rooms={roomsFreeIn(item)} />
    </StayCard>
  );
}

function Stays({ event }: { event?: EventRecord }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const form = useForm({
    defaultValues: nightsValues(event ? nightsFor(event, now) : tonight(now)),
  });
  const today = dayOf(now);
  // The tab may be left open past midnight.
  useEffect(() => {
    if ((typedDay.safeParse(form.getValues('checkIn')).data ?? today) < today) {
      form.setValue('checkIn', formatDay(today));
    }
  }, [form, today]);
  const { nights, problems } = readNights(
    useWatch({ control: form.control }),
    now
  );
  const remote = useRemoteList(staysFor(nights));
  const isElsewhere = ({ city }: Stay): number =>
    Number(foldText(city) !== foldText(event?.city ?? city));
  const data = nights
    ? remote.data?.slice().sort((a, b) => isElsewhere(a) - isElsewhere(b))
    : [];
  const empty = {
    icon: 'bed-outline',
    title: t(nights ? 'lodging.empty' : 'lodging.badDates'),
    hint: t(nights ? 'lodging.emptyHint' : 'lodging.badDatesHint'),
  } as const;
  return (
    <Trip value={{ nights, eventId: event?.id }}>
      <RemoteRows
        remote={{ ...remote, data }}
        Row={StayRow}
        empty={empty}
        header={
          <FormProvider {...form}>
            {event ? (
              <Callout
                tone='info'
                icon='people'
                text={t('lodging.forEvent', { title: event.title })}
              />
            ) : (
              <Panel>
                <LinkRow
                  icon='receipt-outline'
                  label={t('screens.Reservations')}
                  onPress={() => goTo('Reservations')}
                />
              </Panel>
            )}
            <NightsFields problems={problems} />
            {data?.length && !data.some(roomsFreeIn) ? (
              <EmptyState small {...empty} />
            ) : null}
          </FormProvider>
        }
      />
    </Trip>
  );
}

export const StaysScreen = (): ReactElement => <Stays />;

export const EventStaysScreen = ({
  route,
}: ScreenProps<'EventStays'>): ReactElement => (
  <Stays event={route.params.event} />
);
