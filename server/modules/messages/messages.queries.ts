import type {Page, Paging} from '../../../contract/fields.ts';
import type {Conversation} from '../../../contract/messages.ts';
import type {MemberReading, Reading} from '../../platform/context.ts';
import type {Db} from '../../platform/db/database.ts';
import {paged} from '../../platform/db/paging.ts';
import {prepared} from '../../platform/db/prepared.ts';
import type {
  ConversationRow,
  MessageRow,
} from '../../schema/tables/messages.ts';

export type Side = Pick<ConversationRow, 'membership_id' | 'peer_id'>;

export function pairOf(one: string, other: string): string {
  return [one, other].sort().join('/');
}

export const findMessage = prepared((db, {id}: {id: string}) =>
  db.selectFrom('messages').selectAll().where('id', '=', id),
);

export const findMessagesBefore = prepared(
  (db, page: {pair: string; before: number; limit: number}) =>
    db
      .selectFrom('messages')
      .selectAll()
      .where('pair', '=', page.pair)
      .where('position', '<', page.before)
      .orderBy('position', 'desc')
      .limit(page.limit),
);

export const insertMessage = prepared((db, row: MessageRow) =>
  db.insertInto('messages').values({
    id: row.id,
    org_id: row.org_id,
    pair: row.pair,
    position: row.position,
    sender_id: row.sender_id,
    recipient_id: row.recipient_id,
    body: row.body,
    has_attachments: row.has_attachments,
    created_at: row.created_at,
  }),
);

export const findSide = prepared((db, side: Side) =>
  db
    .selectFrom('conversations')
    .select(['last_position', 'read_position'])
    .where('membership_id', '=', side.membership_id)
    .where('peer_id', '=', side.peer_id),
);

/** Moves one side on by a message, adding `unread` to its count. */
export const advanceSide = prepared(
  (db, row: Omit<ConversationRow, 'last_position' | 'read_position'>) => {
    const latest = {
      last_sender_id: row.last_sender_id,
      last_at: row.last_at,
      preview: row.preview,
    };
    return db
      .insertInto('conversations')
      .values({
        ...latest,
        org_id: row.org_id,
        membership_id: row.membership_id,
        peer_id: row.peer_id,
        last_position: 1,
        read_position: 0,
        unread: row.unread,
      })
      .onConflict(conflict =>
        conflict.columns(['membership_id', 'peer_id']).doUpdateSet(eb => ({
          ...latest,
          last_position: eb('conversations.last_position', '+', 1),
          unread: eb('conversations.unread', '+', row.unread),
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

const sumUnread = prepared((db, {member}: {member: string}) =>
  db
    .selectFrom('conversations')
    .select(eb => eb.fn.sum<number | null>('unread').as('count'))
    .where('membership_id', '=', member),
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
