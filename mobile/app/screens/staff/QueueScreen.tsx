import {
  compareText,
  dayOf,
  type Decision,
  formatDay,
  QUEUE_KINDS,
  QUEUE_STATUSES,
  type QueueItem,
  type QueueKind,
  type QueueStatus,
} from '@agenda/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type RemoteList, useRemoteList } from '@app/hooks/useRemote';
import type { ScreenProps } from '@app/navigation/routes';
import { staffEvents } from '@app/services/events';
import { staffStays } from '@app/services/lodging';
import { requestQueue } from '@app/services/queue';
import { tickOf, useCache } from '@app/stores/cache';
import { Choices } from '@components/Choices';
import { SelectField } from '@components/fields/SelectField';

import { RemoteRows } from '../common/RemoteViews';

import { Decided } from './Decisions';
import { keepPlaces } from './keepPlaces';
import { RequestCard } from './RequestCard';

/** Under one filter, a card that was decided, here or elsewhere, keeps its place. */
function useCards(
  { path, data }: RemoteList<QueueItem>,
  taken: Record<string, Decision>
): QueueItem[] | undefined {
  const tick = useCache(() => tickOf({ path }));
  const opened = { path, data, tick, cards: data, isFresh: false };
  const [shown, setShown] = useState(opened);
  if (shown.path !== path) {
    setShown(opened);
  } else if (shown.data !== data || shown.tick !== tick) {
    // What an earlier visit left in the cache has no place to keep.
    const stays = ({ id, status }: QueueItem): boolean =>
      id in taken || (shown.isFresh && status === 'pending');
    setShown({
      ...opened,
      cards: data && keepPlaces(shown.cards ?? [], data, stays),
      isFresh: shown.isFresh || shown.tick !== tick,
    });
  }
  const ids = new Set(shown.cards?.map(({ id }) => id));
  // A reservation's card holds its services.
  return shown.cards?.filter(
    ({ reservationId = '' }) => !ids.has(reservationId)
  );
}

function SubjectField(props: {
  value: string;
  onChange(value: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const stays = useRemoteList(staffStays).data ?? [];
  const events = useRemoteList(staffEvents).data ?? [];
  return (
    <SelectField
      {...props}
      label={t('staff.queue.about')}
      none={t('staff.queue.everything')}
      options={[
        ...stays
          .map(({ id, name }) => ({
            value: JSON.stringify({ stayId: id }),
            label: name,
          }))
          .sort((a, b) => compareText(a.label, b.label)),
        ...events.map(({ id, title, startAt }) => ({
          value: JSON.stringify({ eventId: id }),
          label: `${formatDay(dayOf(startAt))} · ${title}`,
        })),
      ]}
    />
  );
}

export function QueueScreen({ route }: ScreenProps<'Queue'>): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<QueueStatus>('pending');
  const [kind, setKind] = useState('');
  const [about, setAbout] = useState(JSON.stringify(route.params) ?? '');
  const [decided, setDecided] = useState({
    status,
    taken: {} as Record<string, Decision>,
  });
  const taken = decided.status === status ? decided.taken : {};
  const note = (id: string, decision: Decision): void =>
    setDecided((old) => ({
      status,
      taken: { ...(old.status === status && old.taken), [id]: decision },
    }));
  const remote = useRemoteList(
    requestQueue({
      status,
      kind: kind as QueueKind,
      ...(about && JSON.parse(about)),
    })
  );
  const data = useCards(remote, taken);
  return (
    <Decided value={{ taken, note }}>
      <RemoteRows
        showsTimes
        remote={{ ...remote, data }}
        Row={RequestCard}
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
              label={t('staff.queue.kind')}
              none={t('staff.queue.everything')}
              options={QUEUE_KINDS.map((value) => ({
                value,
                label: t(`staff.queue.filters.${value}`),
              }))}
              value={kind}
              onChange={setKind}
            />
            <SubjectField value={about} onChange={setAbout} />
          </>
        }
      />
    </Decided>
  );
}
