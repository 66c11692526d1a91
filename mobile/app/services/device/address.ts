import { APP_SCHEME } from '@agenda/contract';
import Constants from 'expo-constants';
import { createURL } from 'expo-linking';

export const serverUrl = (): string =>
  String(Constants.expoConfig?.extra?.apiUrl).replace(/\/+$/, '');

/** A release build sends nothing over plain HTTP. */
export const addressIsSafe = (): boolean =>
  __DEV__ || serverUrl().startsWith('https://');

export const signInRedirect = (): string =>
  Constants.expoGoConfig ? createURL('auth') : `${APP_SCHEME}://auth`;
