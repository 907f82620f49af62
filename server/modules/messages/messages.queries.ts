import {sql} from 'kysely';
import type {Page, Paging} from '../../../contract/fields.ts';
import type {Conversation} from '../../../contract/messages.ts';
import type {MemberReading, Reading} from '../../platform/context.ts';
import type {Db} from '../../platform/db/database.ts';
import {paged} from '../../platform/db/paging.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import type {
  ConversationRow,
  MessageRow,
} from '../../schema/tables/messages.ts';

export type Side = Pick<ConversationRow, 'membership_id' | 'peer_id'>;

export function pairOf(one: string, other: string): string {
  return [one, other].sort().join('/');
}

export const findMessage = prepared((db, param: Params<{id: string}>) =>
  db.selectFrom('messages').selectAll().where('id', '=', param('id')),
);

export const findMessagesBefore = prepared(
  (db, param: Params<{pair: string; before: number; limit: number}>) =>
    db
      .selectFrom('messages')
      .selectAll()
      .where('pair', '=', param('pair'))
      .where('position', '<', param('before'))
      .orderBy('position', 'desc')
      .limit(param('limit')),
);

export const insertMessage = prepared((db, param: Params<MessageRow>) =>
  db.insertInto('messages').values({
    id: param('id'),
    org_id: param('org_id'),
    pair: param('pair'),
    position: param('position'),
    sender_id: param('sender_id'),
    recipient_id: param('recipient_id'),
    body: param('body'),
    has_attachments: param('has_attachments'),
    created_at: param('created_at'),
  }),
);

export const findSide = prepared((db, param: Params<Side>) =>
  db
    .selectFrom('conversations')
    .select(['last_position', 'read_position'])
    .where('membership_id', '=', param('membership_id'))
    .where('peer_id', '=', param('peer_id')),
);

/** Moves one side on by a message, adding `unread` to its count. */
export const advanceSide = prepared(
  (
    db,
    param: Params<Omit<ConversationRow, 'last_position' | 'read_position'>>,
  ) => {
    const latest = {
      last_sender_id: param('last_sender_id'),
      last_at: param('last_at'),
      preview: param('preview'),
    };
    return db
      .insertInto('conversations')
      .values({
        ...latest,
        org_id: param('org_id'),
        membership_id: param('membership_id'),
        peer_id: param('peer_id'),
        last_position: 1,
        read_position: 0,
        unread: param('unread'),
      })
      .onConflict(conflict =>
        conflict.columns(['membership_id', 'peer_id']).doUpdateSet(eb => ({
          ...latest,
          last_position: eb('conversations.last_position', '+', 1),
          unread: eb('conversations.unread', '+', param('unread')),
        })),
      )
      .returning('last_position');
  },
);

export async function readUpTo(
  db: Db,
  side: Side,
  position: number,
): Promise<void> {
  const left = db
    .selectFrom('messages')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('pair', '=', pairOf(side.membership_id, side.peer_id))
    .where('position', '>', position)
    .where('sender_id', '=', side.peer_id);
  await db
    .updateTable('conversations')
    .set({read_position: position, unread: left.$asScalar().$notNull()})
    .where(eb => eb.and(side))
    .execute();
}

const sumUnread = prepared((db, param: Params<{member: string}>) =>
  db
    .selectFrom('conversations')
    .select(eb => eb.fn.sum<number | null>('unread').as('count'))
    .where('membership_id', '=', param('member')),
);

export async function countUnread(
  {db}: Reading,
  member: string,
): Promise<{count: number}> {
  const [row] = await sumUnread(db, {member});
  return {count: row?.count ?? 0};
}

export function listConversations(
  {db, caller}: MemberReading,
  paging: Paging,
): Promise<Page<Conversation>> {
  const query = db
    .selectFrom('conversations')
    .select(['peer_id as id', 'preview', 'last_sender_id', 'last_at', 'unread'])
    .where('membership_id', '=', caller.id);
  return paged(query, paging, ['last_at', 'peer_id'], 'desc');
}

export const forgetThreadNotice = prepared(
  (db, param: Params<{recipient_id: string; sender_id: string}>) =>
    db
      .deleteFrom('notifications')
      // Spelled as in the partial index, so that both engines use it.
      .where('type', '=', sql.lit('message'))
      .where('membership_id', '=', param('recipient_id'))
      .where('subject_id', '=', param('sender_id')),
);
