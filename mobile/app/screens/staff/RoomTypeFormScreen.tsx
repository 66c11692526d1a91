import { roomTypeContent, typedCount } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordForm } from '@app/hooks/useSavingForm';
import type { ScreenProps } from '@app/navigation/routes';
import { removeStock, saveRoomType } from '@app/services/lodging';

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
  const {
    id,
    label = '',
    maxGuests = '',
    totalRooms = '',
    active = true,
  } = room ?? {};
  const form = useRecordForm({
    id,
    schema,
    initial: {
      label,
      active,
      maxGuests: String(maxGuests),
      totalRooms: String(totalRooms),
    },
    save: (...save) => saveRoomType(stayId, ...save),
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
      {id ? (
        <DeleteButton
          label={t('staff.stays.deleteRoom')}
          warning={t('staff.stays.deleteWarning')}
          remove={() => removeStock('room-types', id)}
          leave={form.leave}
        />
      ) : null}
    </FormPage>
  );
}
