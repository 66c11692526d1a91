import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that can be told to refuse or to stall. */
export async function startSmtp() {
  const smtp = { mails: [], refusing: false, attempts: 0, gate: undefined };
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 50,
    logger: false,
    async onData(stream, _session, done) {
      const mail = await simpleParser(stream);
      smtp.attempts++;
      await smtp.gate;
      if (smtp.refusing) {
        return done(
          Object.assign(new Error('try later'), { responseCode: 451 })
        );
      }
      smtp.mails.push({ ...mail, to: mail.to.text });
      done();
    },
  });
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
