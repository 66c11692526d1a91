import { emailChangeInput } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavingForm } from '@app/hooks/useSavingForm';
import { requestEmailChange } from '@app/services/account';
import { Copy } from '@components/Copy';

import { FormPage, FormText } from '../common/Form';

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSavingForm({
    schema: emailChangeInput,
    initial: { email: '', password: '' },
    save: requestEmailChange,
    done: ({ message }) => message,
  });
  return (
    <FormPage form={form} submitLabel={t('privacy.sendLink')}>
      <Copy ink='secondary'>{t('privacy.emailIntro')}</Copy>
      <FormText
        name='email'
        label={t('privacy.newEmail')}
        inputMode='email'
        autoComplete='email'
        autoCapitalize='none'
      />
      <FormText
        name='password'
        label={t('privacy.currentPassword')}
        secureTextEntry
        autoComplete='current-password'
        autoCapitalize='none'
      />
    </FormPage>
  );
}
