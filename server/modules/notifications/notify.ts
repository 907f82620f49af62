import {setImmediate} from 'node:timers/promises';
import {requestParts} from '../../../contract/endpoint.ts';
import type {Language, Phrase} from '../../../contract/language.ts';
import {
  defaultChannels,
  recordPath,
  type Notification,
} from '../../../contract/notifications.ts';
import type {Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {newId} from '../../platform/db/ids.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import type {Mail} from '../../platform/db/tables.ts';
import {queueMail} from '../../platform/mail/queue-mail.ts';
import {emitTo, rooms} from '../../platform/realtime/realtime.ts';
import {findRecipients} from './notify.queries.ts';
import type {NotificationRow} from '../../schema/tables/notifications.ts';

export interface Notice extends Pick<
  NotificationRow,
  'org_id' | 'type' | 'subject_type' | 'title'
> {
  /** One id for all, or each recipient's own, such as their payslip. */
  subject_id: string | ((memberId: string) => string);
  body?: Phrase | ((memberId: string) => Phrase);
  entry_id?: string | null;
  changes?: number;
}

export function presentNotification(
  row: NotificationRow,
  language: Language,
): Notification {
  const {id, org_id, type, subject_type, subject_id, read, created_at} = row;
  const earlier = row.changes - 1;
  const tally = {
    en: `and ${earlier} earlier ${earlier === 1 ? 'change' : 'changes'}`,
    tr: `ve önceki ${earlier} değişiklik`,
  };
  const title = row.title[language];
  const body = [row.body[language], earlier > 0 && tally[language]]
    .filter(Boolean)
    .join('\n');
  return {
    id,
    org_id,
    type,
    subject_type,
    subject_id,
    entry_id: row.entry_id ?? undefined,
    title,
    body,
    read,
    created_at,
  };
}

async function notifyBatch(
  tx: Writing,
  memberIds: string[],
  notice: Notice,
): Promise<void> {
  const recipients = await findRecipients(tx.db, memberIds, notice);
  const {subject_id, body: bodyOf = {en: '', tr: ''}} = notice;
  // No setting may hide from someone what was done to their account.
  const inboxOnly = notice.subject_type === 'account';
  const rows: NotificationRow[] = [];
  const mails: Mail[] = [];
  const inboxes: string[] = [];
  for (const recipient of recipients) {
    const language = recipient.language ?? recipient.locale;
    const body = typeof bodyOf === 'function' ? bodyOf(recipient.id) : bodyOf;
    const row: NotificationRow = {
      ...notice,
      id: newId(),
      membership_id: recipient.id,
      subject_id:
        typeof subject_id === 'string' ? subject_id : subject_id(recipient.id),
      body,
      entry_id: notice.entry_id ?? null,
      changes: notice.changes ?? 0,
      in_app: inboxOnly || (recipient.in_app ?? defaultChannels.in_app),
      push: !inboxOnly && (recipient.push ?? defaultChannels.push),
      read: false,
      created_at: tx.now.toISOString(),
    };
    if (row.in_app || row.push) {
      rows.push(row);
    }
    if (recipient.user_id && row.in_app) {
      inboxes.push(rooms.user(recipient.user_id));
    }
    if (recipient.user_id && row.push) {
      emitTo(
        tx,
        [rooms.user(recipient.user_id)],
        'push',
        presentNotification(row, language),
      );
    }
    if (recipient.address && (recipient.email ?? defaultChannels.email)) {
      const {url} = requestParts({method: 'POST', path: `/${recordPath}`}, row);
      const query = row.entry_id ? `?entry_id=${row.entry_id}` : '';
      mails.push({
        org_id: notice.org_id,
        purpose: 'notice',
        recipient: recipient.address,
        subject: `${recipient.name}: ${notice.title[language]}`,
        body: `${notice.title[language]}\n${body[language]}\n\n${tx.services.settings.publicUrl}${url}${query}`,
      });
    }
  }
  emitTo(tx, inboxes, 'changed', {topics: ['notifications']});
  await insertRows(tx.db, 'notifications', rows);
  await queueMail(tx, mails);
}

/** Tells members by the channels that each chose for the notice's type. */
export async function notify(
  tx: Writing,
  memberIds: string[],
  notice: Notice,
): Promise<void> {
  // In order, so that each batch writes to its own part of each index.
  const inOrder = [...new Set(memberIds)].sort();
  for (const [index, batch] of batches(inOrder).entries()) {
    if (index > 0) {
      await setImmediate();
    }
    await notifyBatch(tx, batch, notice);
  }
}
