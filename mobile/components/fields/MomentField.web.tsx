import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MomentFieldProps } from './MomentField';
import { TextField } from './TextField';

export function MomentField({
  mode,
  ...field
}: MomentFieldProps): ReactElement {
  const { t } = useTranslation();
  return <TextField {...field} placeholder={t(`common.placeholder.${mode}`)} />;
}
