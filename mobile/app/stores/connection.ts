import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

import { serverUrl } from '@app/services/device/address';

/** `network` tells one from another: a socket does not survive the change. */
export const useConnection = create<{ connected: boolean; network?: string }>(
  () => ({ connected: true })
);

export function watchConnection(): void {
  // Left alone, NetInfo would probe a third party's address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/health`,
    reachabilityTest: async ({ status }) => status === 200,
  });
  NetInfo.addEventListener(({ isConnected, type, details }) => {
    const address = details && 'ipAddress' in details ? details.ipAddress : '';
    useConnection.setState({
      connected: isConnected !== false,
      network: `${type} ${String(address)}`,
    });
  });
}

/** Back online, or on another network. Returns the function that stops listening. */
export const onNewNetwork = (listener: () => void): (() => void) =>
  useConnection.subscribe((now, before) => {
    const changed = before.network && before.network !== now.network;
    if (now.connected && (changed || !before.connected)) {
      listener();
    }
  });
