// How notices reach this device while the app is closed.
import type { NotificationPrefs } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useCached } from '@app/hooks/useRemote';
import { myProfile } from '@app/services/account';
import { push } from '@app/services/push';
import { usePermission } from '@app/stores/delivery';
import { chooseInstantDelivery, useInstant } from '@app/stores/instant';
import { Button } from '@components/Button';
import { Callout } from '@components/Callout';
import { Copy } from '@components/Copy';
import { Panel, SwitchRow } from '@components/Panel';

import { offerInstantDelivery } from './offerInstantDelivery';

const UNAIDED = Platform.select({
  android: 'slow',
  ios: 'unsure',
  default: 'never',
} as const);

export function ThisDevice({
  prefs,
}: {
  prefs: NotificationPrefs;
}): ReactElement {
  const { t } = useTranslation();
  const { wanted = false, running, batteryRestricted } = useInstant();
  const isAllowed = usePermission().permission === 'granted';
  const isMailed =
    !useCached(myProfile)?.emailProblem &&
    prefs.eventUpdates &&
    prefs.emailFallback;
  const service = push.instantDelivery();
  const delivery = running ? 'instant' : UNAIDED;
  return (
    <Panel title={t('notifications.device')}>
      <Copy kind='meta' ink='secondary'>
        {t(`notifications.whenClosed.${isAllowed ? delivery : 'never'}`)}
        {isMailed ? t('notifications.whenClosed.mailed') : '.'}
      </Copy>
      {service && (
        <SwitchRow
          label={t('instant.label')}
          hint={t('instant.hint')}
          value={wanted}
          onChange={(on) =>
            on ? offerInstantDelivery() : chooseInstantDelivery(false)
          }
        />
      )}
      {service && wanted && batteryRestricted && (
        <Callout tone='warning' text={t('instant.batteryText')}>
          <Button
            kind='outline'
            label={t('instant.openBattery')}
            onPress={service.openBatterySettings}
          />
        </Callout>
      )}
    </Panel>
  );
}
