import type { Acknowledgement, Profile, ProfileInput } from '@agenda/contract';
import { openBrowserAsync } from 'expo-web-browser';

import { serverUrl } from './device/address';
import { send, type Source } from './http';

export const myProfile: Source<Profile> = { path: '/me', kept: true };

export const saveProfile = (input: ProfileInput): Promise<Profile> =>
  send('PUT', '/me', input);

export const resendConfirmation = (): Promise<Acknowledgement> =>
  send('POST', '/auth/email-confirmation');

export const openPrivacyNotice = (): Promise<unknown> =>
  openBrowserAsync(`${serverUrl()}/privacy`);
