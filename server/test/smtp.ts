import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A reply such as "550 5.1.1 No such user", as the server takes a refusal. */
const asError = (reply) =>
  reply
    ? Object.assign(new Error(reply.slice(4)), {
        responseCode: parseInt(reply),
      })
    : null;

/**
 * A real SMTP server on loopback. `replyTo` has a function for any step that is
 * to be refused, and `gate` stalls it before it takes a mail.
 */
export async function startSmtp() {
  const smtp = {
    mails: [],
    refusing: false,
    replyTo: {},
    /** How often each step was reached. */
    seen: { connect: 0, login: 0, sender: 0, recipient: 0 },
    attempts: 0,
    gate: undefined,
  };
  const reach = (step, detail?) => {
    smtp.seen[step]++;
    return asError(smtp.replyTo[step]?.(detail));
  };
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 50,
    logger: false,
    onConnect: (_session, done) => done(reach('connect')),
    onAuth: (_login, _session, done) =>
      done(reach('login'), { user: 'agenda' }),
    onMailFrom: (_from, _session, done) => done(reach('sender')),
    onRcptTo: ({ address }, _session, done) =>
      done(reach('recipient', address)),
    async onData(stream, _session, done) {
      const mail = await simpleParser(stream);
      smtp.attempts++;
      await smtp.gate;
      if (smtp.refusing) {
        return done(asError('451 try later'));
      }
      smtp.mails.push({ ...mail, to: mail.to.text });
      smtp.onMail?.(smtp.mails.at(-1));
      done();
    },
  });
  server.on('error', () => undefined);
  server.server.on('connection', (socket) => socket.setNoDelay());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(smtp, {
    url: `smtp://agenda:senha@127.0.0.1:${server.server.address().port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
