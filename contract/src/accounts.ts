import * as z from 'zod';

import { email, line, recordId, state, STATES } from './fields';
import { typedPhone } from './typed';

export const APP_SCHEME = 'agendalegislativa';
export const ROLES = ['representative', 'advisor', 'team', 'other'] as const;
export const CONSENT_REQUIRED =
  'Para continuar, autorize o tratamento dos seus dados.';

export const profileInput = z.object({
  name: line(120).regex(/^$|\p{L}/u, 'O nome precisa ter letras.'),
  role: z.enum(ROLES, 'Escolha a sua função.'),
  state,
  office: line(120),
  phone: typedPhone,
  photoFileId: recordId.nullable().optional(),
  /** Needed only until consent is on record. */
  consent: z.literal(true, CONSENT_REQUIRED).optional(),
});
export type ProfileInput = z.output<typeof profileInput>;

export const profile = z.object({
  id: z.string(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  /** Why no notice is mailed. `taken`: the address's owner has another account. */
  emailProblem: z.enum(['unconfirmed', 'refused', 'taken']).nullable(),
  name: z.string(),
  role: z.enum(ROLES).nullable(),
  state: z.enum(STATES).nullable(),
  office: z.string(),
  phone: z.string(),
  photoFileId: z.string().nullable(),
  isStaff: z.boolean(),
  consentAt: z.string().nullable(),
  consentVersion: z.string().nullable(),
  /** A newer privacy notice than the accepted one, and what it changes. */
  newConsent: z
    .object({ version: z.string(), changes: z.array(z.string()) })
    .nullable(),
  createdAt: z.string(),
});
export type Profile = z.output<typeof profile>;

export const MIN_PASSWORD_LENGTH = 10;

export const password = z
  .string()
  .normalize('NFKC')
  .min(1)
  .max(200, 'Use no máximo 200 caracteres.');

export const newPassword = password.min(
  MIN_PASSWORD_LENGTH,
  `Use pelo menos ${MIN_PASSWORD_LENGTH} caracteres.`
);

export const emailChangeInput = z.object({ email, password });
export type EmailChangeInput = z.output<typeof emailChangeInput>;

export const codeExchangeInput = z.object({
  code: z.string().max(200),
  codeVerifier: z.string().min(43).max(128),
});

export const sessionGrant = z.object({ token: z.string(), profile });
export type SessionGrant = z.output<typeof sessionGrant>;
