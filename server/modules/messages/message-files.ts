import type {Attachment} from '../../../contract/attachments.ts';
import {
  attachmentsOf,
  removeAttachmentsOf,
} from '../attachments/attachments.queries.ts';
import {
  transactIn,
  type MemberWriting,
  type Reading,
} from '../../platform/context.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {
  clash,
  invalidField,
  type Refusal,
} from '../../platform/http/refusal.ts';
import {hourly, type Job} from '../../platform/jobs.ts';
import type {AttachmentOwner} from '../hooks.ts';
import {findMessage} from './messages.queries.ts';
import type {MessageRow} from '../../schema/tables/messages.ts';

// Files go up before their message, under an owner id that no message has yet.
// Such a draft belongs to whoever uploaded to it first.

const draftKeptForMs = 30 * 24 * hourly;

const findFilesUnder = prepared(
  (db, param: Params<{org_id: string; id: string}>) =>
    db
      .selectFrom('attachments')
      .select(['id', 'uploaded_by'])
      .where('org_id', '=', param('org_id'))
      .where('owner_type', '=', 'message')
      .where('owner_id', '=', param('id')),
);

export const messageFiles: AttachmentOwner = {
  async access({db, caller}, id) {
    if (caller.api_token) {
      return 'none';
    }
    const [message] = await findMessage(db, {id});
    if (message) {
      const people = [message.sender_id, message.recipient_id];
      return people.includes(caller.id) ? 'read' : 'none';
    }
    const files = await findFilesUnder(db, {org_id: caller.org_id, id});
    return files.every(file => file.uploaded_by === caller.id)
      ? 'attach'
      : 'none';
  },
  // Only a draft's files change, and nobody else sees those.
  changed: async () => undefined,
};

export function idInUse(): Refusal {
  return clash('id_in_use', {
    en: 'Another message already has this id.',
    tr: 'Bu kimlik başka bir mesaj için kullanılmış.',
  });
}

/** Hands the caller's draft files to a message that is about to be stored. */
export async function claimFiles(
  {db, caller, lock}: MemberWriting,
  messageId: string,
  ids: string[],
): Promise<void> {
  const {org_id} = caller;
  // A file that waits under this id would become visible with the message.
  const waiting = await findFilesUnder(db, {org_id, id: messageId});
  if (waiting.some(file => !ids.includes(file.id))) {
    throw idInUse();
  }
  if (ids.length === 0) {
    return;
  }
  await lock(`draft-files:${caller.id}`);
  const claimed = await db
    .updateTable('attachments')
    .set({owner_id: messageId})
    .where(eb =>
      eb.and({org_id, owner_type: 'message', uploaded_by: caller.id}),
    )
    .where('id', 'in', ids)
    .where(({not, exists, selectFrom}) =>
      not(
        exists(
          selectFrom('messages as m')
            .select('m.id')
            .whereRef('m.id', '=', 'attachments.owner_id'),
        ),
      ),
    )
    .returning('id')
    .execute();
  if (claimed.length < new Set(ids).size) {
    throw invalidField('attachmentIds', {
      en: 'A file of this message is not on the server. Attach it again.',
      tr: 'Bu mesajın bir eki sunucuda bulunamadı. Yeniden ekleyin.',
    });
  }
}

export function filesOf(
  context: Reading,
  orgId: string,
  rows: MessageRow[],
): Promise<Map<string, Attachment[]>> {
  const ids = rows.filter(row => row.has_attachments).map(row => row.id);
  return attachmentsOf(context, orgId, 'message', ids);
}

export const dropAbandonedDrafts: Job = {
  name: 'drop files whose message never came',
  everyMs: 24 * hourly,
  async run(services) {
    const cutOff = new Date(services.clock().getTime() - draftKeptForMs);
    const drafts = await services.database.db
      .selectFrom('attachments as a')
      .leftJoin('messages as m', 'm.id', 'a.owner_id')
      .select(['a.org_id', 'a.owner_id'])
      .where('a.owner_type', '=', 'message')
      .where('m.id', 'is', null)
      .groupBy(['a.org_id', 'a.owner_id'])
      .having(eb => eb.fn.max('a.created_at'), '<', cutOff.toISOString())
      .execute();
    for (const {org_id, owner_id: id} of drafts) {
      await transactIn(services, org_id, async tx => {
        if ((await findMessage(tx.db, {id})).length === 0) {
          await removeAttachmentsOf(tx, org_id, 'message', [id]);
        }
      });
    }
  },
};
