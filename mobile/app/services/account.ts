import {
  type Acknowledgement,
  type EmailChangeInput,
  type Profile,
  type ProfileInput,
  routes,
} from '@agenda/contract';
import { openAuthSessionAsync } from 'expo-web-browser';

import { serverUrl, signInRedirect } from './device/address';
import { shareExport } from './device/localFiles';
import { call, source, TRANSFER_TIMEOUT_MS, withQuery } from './http';

const { account, auth } = routes;

export const myProfile = source(account.read);

export const saveProfile = (input: ProfileInput): Promise<Profile> =>
  call(account.save, { body: input });

export const editProfile = (body: Partial<ProfileInput>): Promise<Profile> =>
  call(account.edit, { body });

export const acceptConsent = (version: string): Promise<Profile> =>
  call(account.consent, { body: { version } });

export const resendConfirmation = (): Promise<Acknowledgement> =>
  call(auth.resendConfirmation);

/** In the sign-in sheet, which the page's own way back can close. */
export const openPrivacyNotice = (): Promise<unknown> =>
  openAuthSessionAsync(
    withQuery(`${serverUrl()}/privacy`, { redirect_uri: signInRedirect() }),
    signInRedirect(),
    { preferEphemeralSession: true }
  );

export const requestPasswordReset = (): Promise<Acknowledgement> =>
  call(auth.resetPassword);

export const requestEmailChange = (
  input: EmailChangeInput
): Promise<Acknowledgement> => call(auth.changeEmail, { body: input });

export async function shareMyData(): Promise<void> {
  const data = await call(account.export, {
    config: { timeout: TRANSFER_TIMEOUT_MS },
  });
  await shareExport(JSON.stringify(data, null, 2));
}

export const deleteAccount = (): Promise<void> => call(account.remove);
