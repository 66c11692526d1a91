import {
  formatCoordinates,
  formatPrice,
  type Stay,
  stayContent,
  typedCoordinates,
} from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { useRecordForm } from '@app/hooks/useRecordForm';
import type { ScreenProps } from '@app/navigation/routes';
import { saveStay } from '@app/services/lodging';

import { FormCheck, FormPage, FormText } from '../common/Form';
import { PhotoField } from '../common/PhotoField';
import { CoordinatesField } from '../common/PlaceFields';

const schema = stayContent
  .omit({ latitude: true, longitude: true })
  .extend({ coordinates: typedCoordinates })
  .transform(({ coordinates, ...rest }) => ({ ...rest, ...coordinates }));

const valuesOf = (stay?: Stay): z.input<typeof schema> => ({
  name: stay?.name ?? '',
  city: stay?.city ?? '',
  address: stay?.address ?? '',
  coordinates: stay ? formatCoordinates(stay) : '',
  nightlyPrice: stay ? formatPrice(stay.nightlyPrice) : '',
  photoFileId: stay?.photoFileId ?? null,
  active: stay?.active ?? true,
});

export function StayFormScreen({
  route,
}: ScreenProps<'StayForm'>): ReactElement {
  const { t } = useTranslation();
  const { stay } = route.params;
  const form = useRecordForm({
    schema,
    record: stay,
    valuesOf,
    save: ({ record, fields, key }) => saveStay(record?.id, fields, key),
    done: t(stay ? 'staff.stays.saved' : 'staff.stays.created'),
  });
  return (
    <FormPage form={form}>
      <FormText
        name='name'
        label={t('staff.stays.name')}
        autoCapitalize='words'
      />
      <FormText name='city' label={t('form.city')} autoCapitalize='words' />
      <FormText
        name='address'
        label={t('lodging.address')}
        hint={stay && t('staff.stays.addressHint')}
      />
      <CoordinatesField />
      <FormText
        name='nightlyPrice'
        label={t('staff.stays.price')}
        inputMode='decimal'
      />
      <PhotoField name='photoFileId' label={t('profile.photo')} />
      <FormCheck name='active' label={t('staff.stays.active')} />
    </FormPage>
  );
}
