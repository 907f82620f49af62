import type {Transporter} from 'nodemailer';

interface SmtpError extends Error {
  command?: string;
  response?: string;
  responseCode?: number;
}

/**
 * One connection, on which mails are sent in turn. Microsoft 365 allows a
 * mailbox three at once, so three nodes can send together.
 */
export async function connectTo(url: string): Promise<Transporter> {
  const {createTransport} = await import('nodemailer');
  return createTransport({
    url,
    // Otherwise a server that offers no STARTTLS gets the password in clear.
    requireTLS: new URL(url).password !== '',
    pool: true,
    maxConnections: 1,
    maxRequeues: 0,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });
}

// RFC 3463: no such mailbox, no such domain, bad syntax, moved, or a domain
// that takes no mail. Older servers say it only in words.
const unknownStatus = /\b5\.1\.(1|2|3|6|10)\b/;
const anyStatus = /\b5\.[1-7]\.\d+\b/;
const unknownInWords =
  /no such (user|mailbox|recipient)|(user|recipient|mailbox) (unknown|not found|does not exist)|unknown (user|recipient)/i;

/** Any other refusal, such as "Relay access denied", is the set-up's fault and can be mended. */
export function isUnknownRecipient(error: unknown): boolean {
  const {command, response = '', responseCode = 0} = error as SmtpError;
  if (
    command !== 'RCPT TO' ||
    responseCode < 500 ||
    /sender/i.test(response.replace(/\S+@\S+/g, ''))
  ) {
    return false;
  }
  return anyStatus.test(response)
    ? unknownStatus.test(response)
    : unknownInWords.test(response);
}

/** Whether the server was reached and refused this one mail, so that the next may pass. */
export function isAboutOneMail(error: unknown): boolean {
  return ['RCPT TO', 'DATA'].includes((error as SmtpError).command ?? '');
}

export function reasonOf(error: unknown): string {
  const {response, message} = error as SmtpError;
  return (response ?? message).replace(/\p{Cc}+/gu, ' ').slice(0, 300);
}
