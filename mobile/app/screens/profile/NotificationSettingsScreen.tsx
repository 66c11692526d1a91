import { type NotificationPrefs, type SwitchName } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemote } from '@app/hooks/useRemote';
import { goTo } from '@app/navigation/routes';
import { myPrefs, patchPrefs, sendTestNotice } from '@app/services/notices';
import { Callout } from '@components/Callout';
import { LinkRow, Panel } from '@components/Panel';
import { withZone } from '@localization/phrases';

import { ActionButton } from '../common/ActionButton';
import { AlarmCard } from '../common/AlarmCard';
import { EmailCard } from '../common/EmailCard';
import { PermissionCard } from '../common/PermissionCard';
import { PrefSwitch } from '../common/PrefSwitch';
import { RemotePage } from '../common/RemoteViews';

import { ThisDevice } from './ThisDevice';

type Toggle =
  SwitchName | 'onlyMyEvents' | 'quietHours' | 'emailFallback' | 'emailDigest';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const toggle = (prefs: NotificationPrefs, name: Toggle): ReactElement => (
    <PrefSwitch
      key={name}
      label={t(`notifications.prefs.${name}.label`)}
      hint={t(`notifications.prefs.${name}.hint`)}
      value={prefs[name]}
      save={(value) => patchPrefs({ [name]: value })}
    />
  );
  return (
    <RemotePage remote={useRemote(myPrefs)}>
      {(prefs) => (
        <>
          <PermissionCard showDenied />
          <EmailCard />
          <ThisDevice prefs={prefs} />
          <Panel title={t('notifications.mine')}>
            {toggle(prefs, 'eventUpdates')}
            {prefs.eventUpdates ? (
              toggle(prefs, 'emailFallback')
            ) : (
              <Callout tone='warning' text={t('notifications.updatesOff')} />
            )}
            {toggle(prefs, 'reminders')}
            {prefs.reminders && <AlarmCard />}
            {toggle(prefs, 'reservations')}
          </Panel>
          <Panel title={t('notifications.others')}>
            {toggle(prefs, 'newEvents')}
            {prefs.newEvents && (
              <>
                <LinkRow
                  icon='map-outline'
                  label={t('screens.NewEventStates')}
                  hint={
                    prefs.newEventStates?.join(', ') ||
                    t('notifications.allStates')
                  }
                  onPress={() => goTo('NewEventStates')}
                />
                {toggle(prefs, 'emailDigest')}
              </>
            )}
            {toggle(prefs, 'news')}
          </Panel>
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
