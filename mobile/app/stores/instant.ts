// "Entrega imediata": this device's switch, and the service that follows it.
import { create } from 'zustand';

import { tray } from '@app/services/device/tray';
import { inTurn } from '@app/services/inTurn';
import { push } from '@app/services/push';
import { readVault, writeVault } from '@app/services/vault';

import { stayLive } from './live';
import { memberToken } from './session';

interface InstantState {
  /** Undefined until the member has been asked. */
  wanted?: boolean;
  running?: boolean;
  batteryRestricted?: boolean;
}

/** In the vault, so that it ends with the sign-in. */
const CHOICE = 'instantDelivery';

export const useInstant = create<InstantState>(() => ({}));
const next = inTurn();

function begin(): () => void {
  useInstant.setState({ running: true });
  const letGo = stayLive();
  return () => {
    useInstant.setState({ running: false });
    letGo();
  };
}

/** The system never restarts the service, so this runs at every chance. */
export const syncInstantDelivery = (): Promise<void> =>
  next(async () => {
    const service = push.instantDelivery();
    if (!service) {
      return;
    }
    const wanted = await readVault<boolean>(CHOICE);
    const batteryRestricted = await service.isBatteryRestricted();
    useInstant.setState({ wanted, batteryRestricted });
    const canWork = (await tray.permission()) === 'granted' && memberToken();
    await (wanted && canWork ? service.start(begin) : service.stop());
    // Android refuses a start from the background without the battery exemption.
  }).catch(() => undefined);

export async function chooseInstantDelivery(wanted: boolean): Promise<void> {
  if (memberToken()) {
    await writeVault(CHOICE, wanted);
    await syncInstantDelivery();
  }
}
