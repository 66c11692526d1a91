import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTransport } from 'nodemailer';

import { type Config, isLoopback, publicUrl } from '../config';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Transport {
  /** Resolves only once the mail is accepted. */
  send(userId: number, mail: Mail): Promise<void>;
  close(): void;
}

/** Ample for one send, given the timeouts below. */
export const SEND_LEASE_MS = 3 * 60_000;
export const RETRY_MS = 60_000;
export const PARALLEL_SENDS = 5;
const SMTP_TIMEOUT_MS = 20_000;

export const mailFolder = (config: Config): string =>
  join(config.DATA_DIR, 'mail');

const folderOf = (config: Config, userId: number): string =>
  join(mailFolder(config), String(userId));

export const removeMailFiles = (
  config: Config,
  userId: number
): Promise<void> =>
  rm(folderOf(config, userId), { recursive: true, force: true });

export function openTransport(config: Config): Transport {
  const from = {
    name: config.ASSOCIATION_NAME,
    address:
      config.MAIL_FROM ?? `nao-responda@${new URL(publicUrl(config)).hostname}`,
  };
  if (config.SMTP_URL) {
    const url = new URL(config.SMTP_URL);
    const options = {
      pool: true,
      maxConnections: PARALLEL_SENDS,
      requireTLS: !isLoopback(url.hostname),
      ignoreTLS: isLoopback(url.hostname),
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    };
    for (const [name, value] of Object.entries(options)) {
      if (!url.searchParams.has(name)) {
        url.searchParams.set(name, String(value));
      }
    }
    const smtp = createTransport(url.href);
    return {
      async send(_userId, mail) {
        await smtp.sendMail({ from, ...mail });
      },
      close: () => smtp.close(),
    };
  }
  return {
    // Plain text rather than MIME, whose line folding would break the links.
    async send(userId, { to, subject, text }) {
      const folder = folderOf(config, userId);
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(
        join(folder, `${Date.now()}-${randomUUID()}.txt`),
        `To: ${to}\nSubject: ${subject}\n\n${text}\n`
      );
    },
    close: () => undefined,
  };
}
