import { changedFields, typedTime } from '@agenda/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { useSavingForm } from '@app/hooks/useSavingForm';
import { myPrefs, patchPrefs } from '@app/services/notices';
import { cached } from '@app/stores/cache';
import { Copy } from '@components/Copy';

import { FieldPair, FormMoment, FormPage } from '../common/Form';

const schema = z.object({ quietStart: typedTime, quietEnd: typedTime });

export function QuietHoursScreen(): ReactElement {
  const { t } = useTranslation();
  const [initial] = useState(() => schema.parse(cached(myPrefs)));
  const form = useSavingForm({
    schema,
    initial,
    save: (hours) => patchPrefs(changedFields(initial, hours)),
  });
  return (
    <FormPage form={form}>
      <Copy ink='secondary'>{t('notifications.prefs.quietHours.hint')}</Copy>
      <FieldPair>
        <FormMoment mode='time' name='quietStart' label={t('form.startTime')} />
        <FormMoment mode='time' name='quietEnd' label={t('form.endTime')} />
      </FieldPair>
      <Copy kind='meta' ink='hint'>
        {t('form.brasiliaTime')}
      </Copy>
    </FormPage>
  );
}
