import { STATES } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSelect, FormText } from './Form';

const STATE_OPTIONS = STATES.map((state) => ({ value: state, label: state }));

export function StateField(): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSelect name='state' label={t('form.state')} options={STATE_OPTIONS} />
  );
}

export function CoordinatesField(): ReactElement {
  const { t } = useTranslation();
  return (
    <FormText
      name='coordinates'
      label={t('form.coordinates')}
      hint={t('form.coordinatesHint')}
      keyboardType='numbers-and-punctuation'
      autoCorrect={false}
    />
  );
}
