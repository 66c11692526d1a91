import { isActive } from '@agenda/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoteList } from '@app/hooks/useRemote';
import { myReservations } from '@app/services/lodging';
import { Choices } from '@components/Choices';

import { RemoteRows } from '../common/RemoteViews';

import { activeOf, ReservationRow } from './ReservationRow';

const VIEWS = ['active', 'history'] as const;

export function ReservationsScreen(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('active');
  const remote = useRemoteList(myReservations);
  const data =
    remote.data &&
    (view === 'active'
      ? activeOf(remote.data)
      : remote.data.filter((item) => !isActive(item)));
  return (
    <RemoteRows
      remote={{ ...remote, data }}
      Row={ReservationRow}
      empty={{
        icon: 'bed-outline',
        title: t(`lodging.views.${view}.empty`),
        hint: t(`lodging.views.${view}.hint`),
      }}
      header={
        <Choices
          look='segments'
          options={VIEWS}
          labelOf={(option) => t(`lodging.views.${option}.label`)}
          value={view}
          onChange={setView}
        />
      }
    />
  );
}
