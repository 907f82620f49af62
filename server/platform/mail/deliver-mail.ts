import type {Transporter} from 'nodemailer';
import {reading, transact, type Services} from '../context.ts';
import {hourly} from '../jobs.ts';
import type {Tables} from '../db/tables.ts';

type QueuedMail = Tables['outgoing_mail'];

const claimSize = 10;
// If the node that claimed a mail dies, another takes it after this long.
const claimMs = 5 * 60_000;
const firstRetryMs = 15_000;
// About three days, at an hour apart.
const maxAttempts = 80;

function later(now: Date, ms: number): string {
  return new Date(now.getTime() + ms).toISOString();
}

async function claimDueMail(services: Services): Promise<QueuedMail[]> {
  const {db, now} = reading(services);
  const due = await db
    .selectFrom('outgoing_mail')
    .select('id')
    .where('send_at', '<=', now.toISOString())
    .orderBy('send_at')
    .limit(claimSize)
    .execute();
  if (due.length === 0) {
    return [];
  }
  return transact(services, tx =>
    tx.db
      .updateTable('outgoing_mail')
      .set(eb => ({
        send_at: later(now, claimMs),
        attempts: eb('attempts', '+', 1),
      }))
      .where(
        'id',
        'in',
        due.map(mail => mail.id),
      )
      .where('send_at', '<=', now.toISOString())
      .returningAll()
      .execute(),
  );
}

function isUnknownRecipient(error: unknown): boolean {
  const {command, responseCode = 0} = error as {
    command?: string;
    responseCode?: number;
  };
  return command === 'RCPT TO' && responseCode >= 500;
}

/** Whether the mail is finished with: sent, or never going to be. */
async function send(
  {settings, log}: Services,
  transport: Transporter,
  mail: QueuedMail,
): Promise<boolean> {
  const {hostname} = new URL(settings.publicUrl);
  try {
    await transport.sendMail({
      from: settings.mailFrom ?? {
        name: 'Hr Task Approval',
        address: `no-reply@${hostname}`,
      },
      to: {name: '', address: mail.recipient},
      subject: mail.subject,
      text: mail.body,
      messageId: `<${mail.id}@${hostname}>`,
    });
    return true;
  } catch (err) {
    const givenUp = isUnknownRecipient(err) || mail.attempts >= maxAttempts;
    log.warn({err, attempts: mail.attempts, givenUp}, 'Could not send mail');
    return givenUp;
  }
}

function settle(
  services: Services,
  mail: QueuedMail,
  finished: boolean,
): Promise<unknown> {
  const retryMs = Math.min(hourly, firstRetryMs * 2 ** (mail.attempts - 1));
  return transact<unknown>(services, ({db, now}) =>
    finished
      ? db.deleteFrom('outgoing_mail').where('id', '=', mail.id).execute()
      : db
          .updateTable('outgoing_mail')
          .set({send_at: later(now, retryMs)})
          .where('id', '=', mail.id)
          .execute(),
  );
}

export async function deliverMail(services: Services): Promise<void> {
  const url = services.settings.smtpUrl;
  let claimed = url ? await claimDueMail(services) : [];
  while (url && claimed.length > 0) {
    const {createTransport} = await import('nodemailer');
    const transport = createTransport({
      url,
      // Otherwise a server that offers no STARTTLS gets the password in clear.
      requireTLS: new URL(url).password !== '',
    });
    const finished = await Promise.all(
      claimed.map(async mail => {
        const isFinished = await send(services, transport, mail);
        await settle(services, mail, isFinished);
        return isFinished;
      }),
    );
    // A dead mail server is not worth the rest of the queue.
    claimed = finished.includes(true) ? await claimDueMail(services) : [];
  }
}
