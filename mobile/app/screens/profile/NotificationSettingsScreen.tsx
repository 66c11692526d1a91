import {
  MAIL_FALLBACK_MINUTES,
  type NotificationPrefs,
  SWITCHES,
  type SwitchName,
} from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemote } from '@app/hooks/useRemote';
import { goTo } from '@app/navigation/routes';
import { myPrefs, patchPrefs, sendTestNotice } from '@app/services/notices';
import { Callout } from '@components/Callout';
import { LinkRow, Panel } from '@components/Panel';
import { withZone } from '@localization/phrases';

import { ActionButton } from '../common/ActionButton';
import { EmailCard } from '../common/EmailCard';
import { PermissionCard } from '../common/PermissionCard';
import { PrefSwitch } from '../common/PrefSwitch';
import { RemotePage } from '../common/RemoteViews';

type Toggle = SwitchName | 'onlyMyEvents' | 'quietHours' | 'emailFallback';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const toggle = (prefs: NotificationPrefs, name: Toggle): ReactElement => (
    <PrefSwitch
      key={name}
      label={t(`notifications.prefs.${name}.label`)}
      hint={t(`notifications.prefs.${name}.hint`, {
        minutes: MAIL_FALLBACK_MINUTES,
      })}
      value={prefs[name]}
      save={(value) => patchPrefs({ [name]: value })}
    />
  );
  return (
    <RemotePage remote={useRemote(myPrefs)}>
      {(prefs) => (
        <>
          <PermissionCard showDenied />
          <Panel title={t('notifications.what')}>
            {SWITCHES.map((name) => toggle(prefs, name))}
          </Panel>
          {!prefs.eventUpdates && (
            <Callout tone='warning' text={t('notifications.updatesOff')} />
          )}
          <Panel title={t('notifications.fewer')}>
            {toggle(prefs, 'onlyMyEvents')}
            {toggle(prefs, 'quietHours')}
            {prefs.quietHours && (
              <LinkRow
                icon='moon-outline'
                label={withZone(
                  t('notifications.quietRange', {
                    start: prefs.quietStart,
                    end: prefs.quietEnd,
                  })
                )}
                onPress={() => goTo('QuietHours')}
              />
            )}
          </Panel>
          <Panel title={t('notifications.whenClosed')}>
            {toggle(prefs, 'emailFallback')}
            <EmailCard />
          </Panel>
          <ActionButton
            kind='outline'
            icon='paper-plane-outline'
            label={t('notifications.test')}
            perform={sendTestNotice}
          />
        </>
      )}
    </RemotePage>
  );
}
