import { bothTimes, instantAt, typedDay, typedTime } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Copy } from '@components/Copy';

/** Under the fields `<name>Day` and `<name>Time`, for a place in this state. */
export function ZoneHint({
  name,
  state,
}: {
  name: string;
  state?: string;
}): ReactElement {
  const { t } = useTranslation();
  const day = typedDay.safeParse(useWatch({ name: `${name}Day` })).data;
  const time = typedTime.safeParse(useWatch({ name: `${name}Time` })).data;
  const times = day && time && bothTimes(instantAt(day, time), state);
  return (
    <Copy kind='meta' ink={times ? 'warning' : 'hint'}>
      {t('form.brasiliaTime') + (times ? ` ${times}.` : '')}
    </Copy>
  );
}
