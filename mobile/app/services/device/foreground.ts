import { AppState, Platform } from 'react-native';

import { serviceIsRunning } from './foregroundService';

export const isInForeground = (): boolean => AppState.currentState === 'active';

/** Android holds back an unseen app's timers, while its sockets still work. */
export const timersAreStopped = (): boolean =>
  Platform.OS === 'android' && !isInForeground() && !serviceIsRunning();

/** Returns the function that stops listening. */
export function onForegroundChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
