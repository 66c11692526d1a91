import { isIP } from 'node:net';
import { resolve } from 'node:path';

import * as z from 'zod';

import { OperatorError } from './errors';

const url = (protocol: RegExp, expected: string): z.ZodOptional<z.ZodURL> =>
  z.url({ protocol, error: `must be ${expected} address` }).optional();

const commaList = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()))
  .default([]);

const isAddressOrRange = (text: string): boolean =>
  isIP(text) > 0 ||
  (z.union([z.cidrv4(), z.cidrv6()]).safeParse(text).success &&
    !text.endsWith('/0'));

const PORT_RANGE = 'must be a number from 0 to 65535';
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_RANGE)
    .int(PORT_RANGE)
    .min(0, PORT_RANGE)
    .max(65535, PORT_RANGE)
    .default(3000),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((path) => resolve(path)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')
    .optional(),
  DATA_KEY: z.string().optional(),
  PUBLIC_URL: url(/^https?$/, 'an http(s)://').refine(
    (text) => !text || !URL.canParse(text) || new URL(text).pathname === '/',
    'must have no path'
  ),
  SMTP_URL: url(/^smtps?$/, 'an smtp(s)://'),
  MAIL_FROM: z.email('must be an e-mail address').optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXY: commaList.refine(
    (list) => list.every(isAddressOrRange),
    'must list IP addresses or ranges, separated by commas'
  ),
  APP_REDIRECT_URLS: commaList.refine(
    (list) => list.every((item) => URL.canParse(item)),
    'must list addresses, separated by commas'
  ),
  ASSOCIATION_NAME: z.string().default('Associação de Legisladores Estaduais'),
  CONTROLLER_NAME: z.string().optional(),
  DPO_NAME: z.string().optional(),
  DPO_EMAIL: z.email('must be an e-mail address').optional(),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
});

export type Config = z.output<typeof settings>;

export function readConfig(env: NodeJS.ProcessEnv): Config {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const parsed = settings.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new OperatorError(
      parsed.error.issues
        .map((issue) => `${String(issue.path[0])} ${issue.message}`)
        .join('; ')
    );
  }
  if (!parsed.data.TLS_CERT_FILE !== !parsed.data.TLS_KEY_FILE) {
    throw new OperatorError('TLS_CERT_FILE and TLS_KEY_FILE go together');
  }
  return parsed.data;
}

export const isLoopback = (host: string): boolean =>
  /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);

export function publicUrl(config: Config): string {
  const scheme = config.TLS_CERT_FILE ? 'https' : 'http';
  const host = isIP(config.HOST) === 6 ? `[${config.HOST}]` : config.HOST;
  return new URL(config.PUBLIC_URL ?? `${scheme}://${host}:${config.PORT}`)
    .origin;
}

/** Refuses to face a network without what members' data needs there. */
export function requireSafeExposure(config: Config): void {
  const address = new URL(publicUrl(config));
  const proxied = config.TRUSTED_PROXY.length > 0;
  if (isLoopback(config.HOST) && isLoopback(address.hostname) && !proxied) {
    return;
  }
  const needs = {
    'HTTPS (TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXY)':
      proxied || config.TLS_CERT_FILE,
    'an https:// PUBLIC_URL':
      config.PUBLIC_URL && address.protocol === 'https:',
    SMTP_URL: config.SMTP_URL,
    CONTROLLER_NAME: config.CONTROLLER_NAME,
    DPO_NAME: config.DPO_NAME,
    DPO_EMAIL: config.DPO_EMAIL,
  };
  const missing = Object.entries(needs).filter(([, given]) => !given);
  if (missing.length) {
    throw new OperatorError(
      `serving beyond loopback needs ${missing.map(([name]) => name).join(', ')}`
    );
  }
}
