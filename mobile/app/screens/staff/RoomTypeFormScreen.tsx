import { roomTypeContent, typedCount } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmOrDecline } from '@app/hooks/useAction';
import { useRecordForm } from '@app/hooks/useRecordForm';
import type { ScreenProps } from '@app/navigation/routes';
import { removeStock, saveRoomType, staffStay } from '@app/services/lodging';
import { fetchNow } from '@app/stores/cache';

import { DeleteButton } from '../common/DeleteButton';
import { FormCheck, FormPage, FormText } from '../common/Form';

const { shape } = roomTypeContent;
const schema = roomTypeContent.extend({
  maxGuests: typedCount.pipe(shape.maxGuests),
  totalRooms: typedCount.pipe(shape.totalRooms),
});

export function RoomTypeFormScreen({
  route,
}: ScreenProps<'RoomTypeForm'>): ReactElement {
  const { t } = useTranslation();
  const { stayId, room } = route.params;

  async function warnOfLargerParties(
    id: string,
    maxGuests: number
  ): Promise<void> {
    const { roomTypes } = await fetchNow(staffStay(stayId));
    const count = roomTypes.find((one) => one.id === id)?.largestParty ?? 0;
    if (count > maxGuests) {
      await confirmOrDecline({
        title: t('staff.stays.largerPartyTitle', { count }),
        text: t('staff.stays.largerPartyText'),
        confirmLabel: t('staff.stays.saveAnyway'),
      });
    }
  }

  const form = useRecordForm({
    schema,
    record: room,
    valuesOf: (saved) => ({
      label: saved?.label ?? '',
      active: saved?.active ?? true,
      maxGuests: String(saved?.maxGuests ?? ''),
      totalRooms: String(saved?.totalRooms ?? ''),
    }),
    async save({ record, fields, key }) {
      if (record && fields.maxGuests) {
        await warnOfLargerParties(record.id, fields.maxGuests);
      }
      return saveRoomType(stayId, record?.id, fields, key);
    },
    done: t('staff.stays.roomSaved'),
  });
  return (
    <FormPage form={form}>
      <FormText
        name='label'
        label={t('staff.stays.name')}
        hint={t('staff.stays.roomHint')}
      />
      <FormText
        name='maxGuests'
        label={t('staff.stays.maxGuests')}
        inputMode='numeric'
      />
      <FormText
        name='totalRooms'
        label={t('staff.stays.totalRooms')}
        inputMode='numeric'
      />
      <FormCheck name='active' label={t('staff.stays.active')} />
      {room ? (
        <DeleteButton
          label={t('staff.stays.deleteRoom')}
          warning={t('staff.stays.deleteWarning')}
          remove={() => removeStock('room-types', room.id)}
          close={form.close}
        />
      ) : null}
    </FormPage>
  );
}
