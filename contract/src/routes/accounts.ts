import * as z from 'zod';

import {
  codeExchangeInput,
  emailChangeInput,
  profile,
  profileInput,
  sessionGrant,
} from '../accounts';
import { email } from '../fields';
import { acknowledgement } from '../http';

import { route } from './route';

export const auth = {
  exchangeCode: route('POST', '/auth/token', {
    access: 'public',
    body: codeExchangeInput,
    response: sessionGrant,
  }),
  signOut: route('POST', '/auth/sign-out', { access: 'signedIn' }),
  /** With no address given, it is for whoever is signed in. */
  resetPassword: route('POST', '/auth/password-reset', {
    access: 'public',
    body: z.object({ email: email.optional() }).nullish(),
    response: acknowledgement,
  }),
  changeEmail: route('POST', '/auth/email-change', {
    body: emailChangeInput,
    response: acknowledgement,
  }),
  resendConfirmation: route('POST', '/auth/email-confirmation', {
    response: acknowledgement,
  }),
};

export const account = {
  read: route('GET', '/me', { access: 'signedIn', response: profile }),
  save: route('PUT', '/me', {
    access: 'signedIn',
    body: profileInput,
    response: profile,
  }),
  edit: route('PATCH', '/me', {
    body: profileInput.partial(),
    response: profile,
  }),
  consent: route('POST', '/me/consent', {
    body: z.object({ version: z.string().max(20) }),
    response: profile,
  }),
  /** Each domain adds its own sections. */
  export: route('GET', '/export', {
    response: z.looseObject({ exportedAt: z.string() }),
    opaque: true,
  }),
  remove: route('DELETE', '/account', { access: 'signedIn' }),
};
