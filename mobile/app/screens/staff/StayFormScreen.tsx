import {
  formatCoordinates,
  formatPrice,
  stayContent,
  typedCoordinates,
} from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordForm } from '@app/hooks/useSavingForm';
import type { ScreenProps } from '@app/navigation/routes';
import { saveStay } from '@app/services/lodging';

import { FormCheck, FormPage, FormText } from '../common/Form';
import { PhotoField } from '../common/PhotoField';
import { CoordinatesField } from '../common/PlaceFields';

const schema = stayContent
  .omit({ latitude: true, longitude: true })
  .extend({ coordinates: typedCoordinates })
  .transform(({ coordinates, ...rest }) => ({ ...rest, ...coordinates }));

export function StayFormScreen({
  route,
}: ScreenProps<'StayForm'>): ReactElement {
  const { t } = useTranslation();
  const { stay } = route.params;
  const {
    id,
    name = '',
    city = '',
    address = '',
    photoFileId = null,
    active = true,
  } = stay ?? {};
  const form = useRecordForm({
    id,
    schema,
    initial: {
      ...{ name, city, address, photoFileId, active },
      nightlyPrice: stay ? formatPrice(stay.nightlyPrice) : '',
      coordinates: stay ? formatCoordinates(stay) : '',
    },
    save: saveStay,
    done: t(id ? 'staff.stays.saved' : 'staff.stays.created'),
  });
  return (
    <FormPage form={form}>
      <FormText
        name='name'
        label={t('staff.stays.name')}
        autoCapitalize='words'
      />
      <FormText name='city' label={t('form.city')} autoCapitalize='words' />
      <FormText name='address' label={t('lodging.address')} />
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
