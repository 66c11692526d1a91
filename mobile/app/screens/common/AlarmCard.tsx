import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openAlarmSettings } from '@app/services/device/alarms';
import { usePermission } from '@app/stores/delivery';
import { Button } from '@components/Button';
import { Callout } from '@components/Callout';

export function AlarmCard(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, alarmsLate } = usePermission();
  return permission === 'granted' && alarmsLate ? (
    <Callout tone='warning' icon='alarm' text={t('agenda.alarmsLate')}>
      <Button
        kind='outline'
        label={t('agenda.allowAlarms')}
        onPress={openAlarmSettings}
      />
    </Callout>
  ) : null;
}
