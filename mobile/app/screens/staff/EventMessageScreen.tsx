import { messageInput } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavingForm } from '@app/hooks/useSavingForm';
import type { ScreenProps } from '@app/navigation/routes';

import { FormPage, FormText } from '../common/Form';

import { messageWithPreview } from './saveWithPreview';

export function EventMessageScreen({
  route,
}: ScreenProps<'EventMessage'>): ReactElement {
  const { t } = useTranslation();
  const form = useSavingForm({
    schema: messageInput,
    initial: { message: '' },
    save: ({ message }, key) =>
      messageWithPreview(route.params.id, message, key),
    done: t('staff.message.sent'),
  });
  return (
    <FormPage form={form} submitLabel={t('staff.message.review')}>
      <FormText
        multiline
        name='message'
        label={t('support.message')}
        hint={t('staff.message.hint')}
      />
    </FormPage>
  );
}
