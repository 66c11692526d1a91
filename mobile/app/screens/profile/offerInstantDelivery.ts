import { t } from 'i18next';

import { push } from '@app/services/push';
import { usePermission } from '@app/stores/delivery';
import { chooseInstantDelivery, useInstant } from '@app/stores/instant';
import { askPermission } from '@app/stores/resync';
import { confirm } from '@components/Dialog';

/** Explains what it costs, and on a yes leads to what the system must allow. */
export async function offerInstantDelivery(): Promise<void> {
  const wanted = await confirm({
    title: t('instant.offerTitle'),
    text: t('instant.offerText'),
    confirmLabel: t('instant.turnOn'),
  });
  if (wanted && usePermission.getState().permission === 'undetermined') {
    await askPermission();
  }
  await chooseInstantDelivery(wanted);
  if (
    wanted &&
    useInstant.getState().batteryRestricted &&
    (await confirm({
      title: t('instant.batteryTitle'),
      text: t('instant.batteryText'),
      confirmLabel: t('instant.openBattery'),
    }))
  ) {
    await push.instantDelivery()?.openBatterySettings();
  }
}

export function offerInstantDeliveryOnce(): void {
  if (push.instantDelivery() && useInstant.getState().wanted === undefined) {
    void offerInstantDelivery();
  }
}
