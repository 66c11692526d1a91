// Whose fault a failed send is, by RFC 5321's reply codes and RFC 3463's
// enhanced ones.

/** What nodemailer adds to its errors. */
export interface SmtpError {
  command?: string;
  response?: string;
  responseCode?: number;
}

export type Verdict =
  | 'accepted'
  /** The mailbox does not exist. */
  | 'refused'
  /** This mailbox cannot take mail now. */
  | 'deferred'
  /** It may be about this mail, or about all of ours. */
  | 'throttled'
  /** The connection, the login or the sender: no mail can leave. */
  | 'blocked';

const NO_SUCH_MAILBOX = [550, 551, 553];
const MAILBOX_FULL = 552;

export function verdictOn({
  command,
  response = '',
  responseCode = 0,
}: SmtpError): Verdict {
  if (command !== 'RCPT TO') {
    return command === 'DATA' ? 'throttled' : 'blocked';
  }
  // An address may hold any of the words below.
  const words = response.replace(/\S+@\S+/g, '');
  const [, status] = /^\d{3}[ -][45]\.(\d+\.\d+)/.exec(words) ?? [];
  // Postfix and Exim refuse a sender or a relay only once they have a recipient.
  if (
    /sender|authenticat|relay(?! recipient)/i.test(words) ||
    /^1\.[78]$/.test(status ?? '')
  ) {
    return 'blocked';
  }
  if (status === '2.2' || responseCode === MAILBOX_FULL) {
    return 'deferred';
  }
  if (/\brate\b|limit|quota|too many/i.test(words)) {
    return 'throttled';
  }
  const isAboutMailbox = status
    ? /^[12]\./.test(status)
    : NO_SUCH_MAILBOX.includes(responseCode);
  if (responseCode >= 500) {
    return isAboutMailbox || /recipient/i.test(words) ? 'refused' : 'throttled';
  }
  return status?.startsWith('1.') ? 'deferred' : 'throttled';
}
