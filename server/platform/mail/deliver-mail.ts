import type {Transporter} from 'nodemailer';
import {mailDays} from '../../../contract/mail.ts';
import {reading, transact, type Services, type Writing} from '../context.ts';
import {newId} from '../db/ids.ts';
import type {QueuedMail} from '../db/tables.ts';
import {hourly} from '../jobs.ts';
import {tellOrganisation} from '../realtime/realtime.ts';
import type {Settings} from '../settings.ts';
import {
  claimMail,
  deleteMail,
  deleteMailFailedBefore,
  firstDueMail,
  updateMail,
} from './mail.queries.ts';
import {
  connectTo,
  isAboutOneMail,
  isUnknownRecipient,
  reasonOf,
} from './smtp.ts';

// If the node that claimed a mail dies, another takes it after this long.
const claimMs = 5 * 60_000;
const firstRetryMs = 15_000;
const dayMs = 24 * hourly;

function later(now: Date, ms: number): string {
  return new Date(now.getTime() + ms).toISOString();
}

async function claimDueMail(
  services: Services,
): Promise<QueuedMail | undefined> {
  const due = await firstDueMail(reading(services));
  return (
    due &&
    transact(services, tx => claimMail(tx, due.id, later(tx.now, claimMs)))
  );
}

function refreshAdministrators(tx: Writing, {org_id}: QueuedMail): void {
  if (org_id) {
    tellOrganisation(tx, org_id, {topics: ['mail']});
  }
}

async function noteFailure(
  tx: Writing,
  mail: QueuedMail,
  error: unknown,
): Promise<void> {
  const {id, attempts, queued_at} = mail;
  const givenUp =
    isUnknownRecipient(error) ||
    queued_at < later(tx.now, -mailDays.tried * dayMs);
  const last_error = reasonOf(error);
  await updateMail(tx, id, {
    last_error,
    failed_at: givenUp ? tx.now.toISOString() : null,
    send_at: later(
      tx.now,
      Math.min(hourly, firstRetryMs * 2 ** (attempts - 1)),
    ),
  });
  if (givenUp || last_error !== mail.last_error) {
    refreshAdministrators(tx, mail);
  }
  tx.services.log.warn({err: error, attempts, givenUp}, 'Could not send mail');
}

type Message = Pick<QueuedMail, 'id' | 'recipient' | 'subject' | 'body'>;

async function send(
  {publicUrl, mailFrom}: Settings,
  transport: Transporter,
  mail: Message,
): Promise<void> {
  const {hostname} = new URL(publicUrl);
  await transport.sendMail({
    from: mailFrom ?? {
      name: 'Hr Task Approval',
      address: `no-reply@${hostname}`,
    },
    to: {name: '', address: mail.recipient},
    subject: mail.subject,
    text: mail.body,
    messageId: `<${mail.id}@${hostname}>`,
  });
}

/** Sends one mail past the queue, and throws what went wrong. */
export async function sendAtOnce(
  settings: Settings,
  url: string,
  mail: Omit<Message, 'id'>,
): Promise<void> {
  const transport = await connectTo(url);
  await send(settings, transport, {...mail, id: newId()}).finally(() =>
    transport.close(),
  );
}

/** Gives whether the mail server is worth trying with the next mail. */
async function deliver(
  services: Services,
  transport: Transporter,
  mail: QueuedMail,
): Promise<boolean> {
  try {
    await send(services.settings, transport, mail);
  } catch (error) {
    await transact(services, tx => noteFailure(tx, mail, error));
    return isAboutOneMail(error);
  }
  await transact(services, async tx => {
    await deleteMail(tx, mail.id);
    if (mail.last_error) {
      refreshAdministrators(tx, mail);
    }
  });
  return true;
}

export async function deliverMail(services: Services): Promise<void> {
  const url = services.settings.smtpUrl;
  let mail = url ? await claimDueMail(services) : undefined;
  if (!url || !mail) {
    return;
  }
  const transport = await connectTo(url);
  try {
    while (mail && (await deliver(services, transport, mail))) {
      mail = await claimDueMail(services);
    }
  } finally {
    transport.close();
  }
}

export function forgetFailedMail(services: Services): Promise<void> {
  return transact(services, tx =>
    deleteMailFailedBefore(tx, later(tx.now, -mailDays.listed * dayMs)),
  );
}
