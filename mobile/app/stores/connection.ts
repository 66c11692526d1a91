import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

import { serverUrl } from '@app/services/device/address';

export const useConnection = create(() => ({ connected: true }));

/** Returns the function that stops watching. */
export function watchConnection(onBack: () => void): () => void {
  // Left alone, NetInfo would probe a third party's address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/health`,
    reachabilityTest: async ({ status }) => status === 200,
  });
  return NetInfo.addEventListener(({ isConnected }) => {
    const connected = isConnected !== false;
    const cameBack = connected && !useConnection.getState().connected;
    useConnection.setState({ connected });
    if (cameBack) {
      onBack();
    }
  });
}
