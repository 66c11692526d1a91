import type { Config } from '../platform/config';
import { OperatorError } from '../platform/errors';
import { openTransport } from '../platform/mail/transport';

/** Sends one mail past the queue, and resolves to the SMTP server's answer. */
export async function sendTestMail(
  config: Config,
  to: string
): Promise<string> {
  if (!config.SMTP_URL) {
    throw new OperatorError(
      'SMTP_URL is not set, so there is no server to test'
    );
  }
  const transport = openTransport(config);
  return transport
    .send({
      to,
      subject: 'Agenda Legislativa: E-mail de teste',
      text: 'Se você recebeu esta mensagem, o envio de e-mails está funcionando.',
    })
    .catch((error: Error) => {
      throw new OperatorError(error.message.replace(/\s+/g, ' '));
    })
    .finally(transport.close);
}
