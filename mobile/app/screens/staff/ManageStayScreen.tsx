import { formatPrice } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoteRecord } from '@app/hooks/useRemote';
import { goTo, type ScreenProps } from '@app/navigation/routes';
import { removeStock, staffStay, staffStays } from '@app/services/lodging';
import { Button } from '@components/Button';
import { Copy } from '@components/Copy';
import { Heading } from '@components/Details';
import { LinkRow, Panel } from '@components/Panel';
import { Tag } from '@components/Tag';
import { countOf } from '@localization/phrases';

import { DeleteButton } from '../common/DeleteButton';
import { RemotePage } from '../common/RemoteViews';

export function ManageStayScreen({
  route,
}: ScreenProps<'ManageStay'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  return (
    <RemotePage
      remote={useRemoteRecord(id, staffStay(id), [staffStays])}
      footer={() => (
        <Button
          icon='add'
          label={t('staff.stays.newRoom')}
          onPress={() => goTo('RoomTypeForm', { stayId: id })}
        />
      )}
    >
      {(stay) => (
        <>
          <Heading title={stay.name}>
            <Tag
              tone='info'
              label={t('lodging.perNight', {
                price: formatPrice(stay.nightlyPrice),
              })}
            />
            {!stay.active && (
              <Tag tone='neutral' label={t('staff.stays.inactive')} />
            )}
          </Heading>
          <Panel>
            <LinkRow
              icon='create-outline'
              label={t('staff.stays.edit')}
              onPress={() => goTo('StayForm', { stay })}
            />
            <LinkRow
              icon='file-tray-full-outline'
              label={t('staff.stays.requests')}
              onPress={() => goTo('Queue', { stayId: id })}
            />
          </Panel>
          <Panel title={t('lodging.rooms')}>
            {stay.roomTypes.length === 0 && (
              <Copy ink='secondary'>{t('staff.stays.noRooms')}</Copy>
            )}
            {stay.roomTypes.map((room) => (
              <LinkRow
                key={room.id}
                icon='bed-outline'
                label={room.label}
                hint={
                  room.active
                    ? `${t('staff.stays.stock', countOf(room.totalRooms))} · ${t('lodging.upToGuests', { count: room.maxGuests })}`
                    : t('staff.stays.inactive')
                }
                onPress={() => goTo('RoomTypeForm', { stayId: id, room })}
              />
            ))}
          </Panel>
          <DeleteButton
            label={t('staff.stays.delete')}
            warning={t('staff.stays.deleteWarning')}
            remove={() => removeStock('stays', id)}
          />
        </>
      )}
    </RemotePage>
  );
}
