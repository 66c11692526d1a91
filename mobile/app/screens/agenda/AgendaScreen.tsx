import {
  addDays,
  addMonths,
  type Day,
  dayOf,
  formatDay,
} from '@agenda/contract';
import {
  type ReactElement,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '@app/hooks/useNow';
import { useRemoteList } from '@app/hooks/useRemote';
import { goTo } from '@app/navigation/routes';
import { myAppointments } from '@app/services/agenda';
import { eventLists } from '@app/services/events';
import { myReservations } from '@app/services/lodging';
import { Button, IconButton } from '@components/Button';
import { Card } from '@components/Card';
import { Choices } from '@components/Choices';
import { Copy } from '@components/Copy';
import { IconLine } from '@components/Details';
import { Reveal } from '@components/reveal';
import { EmptyState } from '@components/States';
import { Tag } from '@components/Tag';
import { capitalized, dayName } from '@localization/phrases';
import { layout } from '@styles/theme';

import { RemotePage } from '../common/RemoteViews';

import {
  type CalendarItem,
  calendarItems,
  itemsOn,
  KIND_TONES,
  weekOf,
  weeksOfMonth,
} from './calendar';
import { DayGrid } from './DayGrid';

const VIEWS = ['month', 'week'] as const;

function DayList({
  day,
  items,
  isTapped,
}: {
  isTapped: boolean;
  day: Day;
  items: CalendarItem[];
}): ReactElement {
  const { t } = useTranslation();
  const reveal = useContext(Reveal);
  const view = useRef<View>(null);
  // Under a long month, on a small phone, it starts below the fold.
  useEffect(() => {
    if (isTapped && view.current) {
      reveal(view.current);
    }
  }, [isTapped, reveal]);
  return (
    <View ref={view} style={layout.stack}>
      <Copy kind='section' role='heading'>
        {dayName(day)}
      </Copy>
      {items.length === 0 && (
        <EmptyState
          small
          icon='calendar-clear-outline'
          title={t('agenda.empty')}
        />
      )}
      {items.map(({ id, kind, title, when, place }) => (
        <Card key={id} onPress={() => goTo(kind, { id })}>
          <View style={layout.wrap}>
            <Tag tone={KIND_TONES[kind]} label={t(`screens.${kind}`)} />
          </View>
          <Copy kind='strong'>{title}</Copy>
          <IconLine icon='time-outline' text={when} />
          {place ? <IconLine icon='location-outline' text={place} /> : null}
        </Card>
      ))}
    </View>
  );
}

export function AgendaScreen(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');
  const today = dayOf(useNow());
  const [{ day: chosen = today, isTapped = false }, choose] = useState<{
    day?: Day;
    isTapped?: boolean;
  }>({});
  const events = useRemoteList(eventLists.mine);
  const reservations = useRemoteList(myReservations);
  const appointments = useRemoteList(myAppointments);
  const data = useMemo(
    () =>
      events.data &&
      reservations.data &&
      appointments.data &&
      calendarItems(events.data, reservations.data, appointments.data),
    [events.data, reservations.data, appointments.data]
  );
  const remote =
    [events, reservations, appointments].find(({ failure }) => failure) ??
    events;
  const step = (direction: number): void =>
    choose({
      day:
        view === 'month'
          ? addMonths(chosen, direction)
          : addDays(chosen, 7 * direction),
    });
  return (
    <RemotePage
      showsTimes
      remote={{ ...remote, data }}
      footer={() => (
        <Button
          icon='add'
          label={t('agenda.new')}
          onPress={() => goTo('Appointment', { day: chosen })}
        />
      )}
    >
      {(items) => (
        <>
          <View style={layout.tight}>
            <View style={layout.row}>
              <View style={layout.fill}>
                <Choices
                  look='segments'
                  options={VIEWS}
                  labelOf={(option) => t(`agenda.${option}.label`)}
                  value={view}
                  onChange={setView}
                />
              </View>
              <Button
                kind='plain'
                label={t('common.today')}
                onPress={() => choose({})}
              />
            </View>
            <View style={layout.row}>
              <IconButton
                icon='chevron-back'
                label={t(`agenda.${view}.previous`)}
                onPress={() => step(-1)}
              />
              <Copy kind='section' style={[layout.fill, layout.centredText]}>
                {capitalized(formatDay(chosen, 'MMMM [de] YYYY'))}
              </Copy>
              <IconButton
                icon='chevron-forward'
                label={t(`agenda.${view}.next`)}
                onPress={() => step(1)}
              />
            </View>
            <DayGrid
              weeks={view === 'month' ? weeksOfMonth(chosen) : [weekOf(chosen)]}
              items={items}
              chosen={chosen}
              onChoose={(day) => choose({ day, isTapped: true })}
            />
          </View>
          {(view === 'week' ? weekOf(chosen) : [chosen])
            .filter((day) => day === chosen || itemsOn(items, day).length)
            .map((day) => (
              <DayList
                key={day}
                day={day}
                items={itemsOn(items, day)}
                isTapped={isTapped && day === chosen}
              />
            ))}
        </>
      )}
    </RemotePage>
  );
}
