import type {
  Acknowledgement,
  EmailChangeInput,
  Profile,
  ProfileInput,
} from '@agenda/contract';
import { openBrowserAsync } from 'expo-web-browser';

import { serverUrl } from './device/address';
import { shareExport } from './device/localFiles';
import { request, send, type Source, TRANSFER_TIMEOUT_MS } from './http';

export const myProfile: Source<Profile> = { path: '/me', kept: true };

export const saveProfile = (input: ProfileInput): Promise<Profile> =>
  send('PUT', '/me', input);

export const resendConfirmation = (): Promise<Acknowledgement> =>
  send('POST', '/auth/email-confirmation');

export const openPrivacyNotice = (): Promise<unknown> =>
  openBrowserAsync(`${serverUrl()}/privacy`);

export const requestPasswordReset = (): Promise<Acknowledgement> =>
  send('POST', '/auth/password-reset');

export const requestEmailChange = (
  input: EmailChangeInput
): Promise<Acknowledgement> => send('POST', '/auth/email-change', input);

export async function shareMyData(): Promise<void> {
  const { data } = await request<unknown>({
    url: '/export',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  await shareExport(JSON.stringify(data, null, 2));
}

export const deleteAccount = (): Promise<void> => send('DELETE', '/account');
