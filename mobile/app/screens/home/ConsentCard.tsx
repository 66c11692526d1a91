import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCached } from '@app/hooks/useRemote';
import {
  acceptConsent,
  myProfile,
  openPrivacyNotice,
} from '@app/services/account';
import { Button } from '@components/Button';
import { Callout } from '@components/Callout';

import { ActionButton } from '../common/ActionButton';

export function ConsentCard(): ReactElement | null {
  const { t } = useTranslation();
  const consent = useCached(myProfile)?.newConsent;
  return consent ? (
    <Callout
      tone='info'
      icon='shield-checkmark'
      title={t('consent.title')}
      text={[...consent.changes, t('consent.meanwhile')].join('\n\n')}
    >
      <ActionButton
        label={t('consent.accept')}
        perform={() => acceptConsent(consent.version)}
        done={t('consent.accepted')}
      />
      <Button
        kind='plain'
        label={t('profile.readNotice')}
        onPress={openPrivacyNotice}
      />
    </Callout>
  ) : null;
}
