import { formatInstant } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemote } from '@app/hooks/useRemote';
import { goTo } from '@app/navigation/routes';
import {
  myProfile,
  openPrivacyNotice,
  requestPasswordReset,
  shareMyData,
} from '@app/services/account';
import { Copy } from '@components/Copy';
import { LinkRow, Panel, ValueRow } from '@components/Panel';
import { withZone } from '@localization/phrases';

import { ActionButton } from '../common/ActionButton';
import { EmailCard } from '../common/EmailCard';
import { RemotePage } from '../common/RemoteViews';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RemotePage remote={useRemote(myProfile)}>
      {({ email, consentAt }) => (
        <>
          <EmailCard />
          <Panel title={t('privacy.access')}>
            <ValueRow label={t('profile.email')} value={email} />
            <LinkRow
              icon='mail-outline'
              label={t('screens.ChangeEmail')}
              onPress={() => goTo('ChangeEmail')}
            />
            <Copy kind='meta' ink='hint'>
              {t('privacy.passwordHint')}
            </Copy>
            <ActionButton
              kind='outline'
              icon='key-outline'
              label={t('privacy.password')}
              perform={requestPasswordReset}
              done={t('privacy.passwordSent')}
            />
          </Panel>
          <Panel title={t('privacy.data')}>
            {consentAt ? (
              <ValueRow
                label={t('privacy.consent')}
                value={withZone(formatInstant(consentAt))}
              />
            ) : null}
            <LinkRow
              icon='document-text-outline'
              label={t('profile.readNotice')}
              onPress={openPrivacyNotice}
            />
            <LinkRow
              icon='trash-outline'
              label={t('screens.DeleteAccount')}
              onPress={() => goTo('DeleteAccount')}
            />
            <ActionButton
              kind='outline'
              icon='download-outline'
              label={t('privacy.export')}
              perform={shareMyData}
            />
          </Panel>
        </>
      )}
    </RemotePage>
  );
}
