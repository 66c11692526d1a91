import { AppState } from 'react-native';

export const isInForeground = (): boolean => AppState.currentState === 'active';

/** Returns the function that stops listening. */
export function onForegroundChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
