import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCached } from '@app/hooks/useRemote';
import { goTo } from '@app/navigation/routes';
import { myProfile, resendConfirmation } from '@app/services/account';
import { Button } from '@components/Button';
import { Callout } from '@components/Callout';

import { ActionButton } from './ActionButton';

/** Asks for a working address, for as long as mail cannot reach the member. */
export function EmailCard(): ReactElement | null {
  const { t } = useTranslation();
  const profile = useCached(myProfile);
  const problem = profile?.emailProblem;
  return problem ? (
    <Callout
      tone='warning'
      icon='mail-unread'
      title={t(`email.${problem}.title`)}
      text={t(`email.${problem}.text`, { email: profile.email })}
    >
      <Button
        kind='outline'
        label={t('email.correct')}
        onPress={() => goTo('ChangeEmail')}
      />
      {problem !== 'taken' && (
        <ActionButton
          kind='plain'
          label={t('email.confirm')}
          perform={resendConfirmation}
          done={({ message }) => message}
        />
      )}
    </Callout>
  ) : null;
}
