import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { tray } from '@app/services/device/tray';
import { usePermission } from '@app/stores/delivery';
import { askPermission } from '@app/stores/resync';
import { Button } from '@components/Button';
import { Callout } from '@components/Callout';

/** Explains before the system asks, and warns of a block. Settings also shows a refusal. */
export function PermissionCard({
  showDenied,
}: {
  showDenied?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { permission } = usePermission();
  const { openSettings } = tray;
  if (permission === 'undetermined') {
    return (
      <Callout
        tone='info'
        icon='notifications'
        title={t('notifications.askTitle')}
        text={t('notifications.askText')}
      >
        <Button label={t('notifications.ask')} onPress={askPermission} />
      </Callout>
    );
  }
  return permission === 'blocked' || (permission === 'denied' && showDenied) ? (
    <Callout
      tone='warning'
      icon='notifications-off'
      title={t(`notifications.${permission}Title`)}
      text={t(
        openSettings
          ? `notifications.${permission}Text`
          : 'notifications.deniedInBrowser'
      )}
    >
      {openSettings && (
        <Button
          kind='outline'
          label={t('notifications.openSettings')}
          onPress={openSettings}
        />
      )}
    </Callout>
  ) : null;
}
