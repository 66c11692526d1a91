import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTransport } from 'nodemailer';

import { type Config, isLoopback, publicUrl } from '../config';

import { htmlOf } from './html';

export interface Mail {
  to: string;
  subject: string;
  /** Paragraphs, with a blank line between them. */
  text: string;
  /** Why it was sent, and the address that stops mail of its kind. */
  subscription?: { reason: string; unsubscribeUrl: string };
}

export interface Transport {
  /** Resolves to the server's answer, only once the mail is accepted. */
  send(mail: Mail, userId?: number | null): Promise<string>;
  close(): void;
}

export const PARALLEL_SENDS = 5;
const SMTP_TIMEOUT_MS = 20_000;

export const mailFolder = (config: Config): string =>
  join(config.DATA_DIR, 'mail');

const folderOf = (config: Config, userId?: number | null): string =>
  join(mailFolder(config), String(userId ?? 0));

export const removeMailFiles = (config: Config, userId: number): void =>
  rmSync(folderOf(config, userId), { recursive: true, force: true });

const footerOf = ({ subscription }: Mail): string =>
  subscription
    ? `\n\n${subscription.reason}\n\nNão receber mais e-mails como este: ${subscription.unsubscribeUrl}`
    : '';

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
      // The queue decides when to try again.
      maxRequeues: 0,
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
      async send(mail) {
        const { to, subject, text, subscription } = mail;
        const footer = footerOf(mail);
        const { response } = await smtp.sendMail({
          from,
          to,
          subject,
          text: text + footer,
          html: htmlOf(config, { subject, text, footer }),
          list: subscription && { unsubscribe: subscription.unsubscribeUrl },
          headers: {
            'Auto-Submitted': 'auto-generated',
            ...(subscription && {
              'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
            }),
          },
        });
        return String(response);
      },
      close: () => smtp.close(),
    };
  }
  return {
    // Plain text rather than MIME, whose line folding would break the links.
    async send(mail, userId) {
      const folder = folderOf(config, userId);
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(
        join(folder, `${Date.now()}-${randomUUID()}.txt`),
        `To: ${mail.to}\nSubject: ${mail.subject}\n\n${mail.text}${footerOf(mail)}\n`
      );
      return `written to ${folder}`;
    },
    close: () => undefined,
  };
}
