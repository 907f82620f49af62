import {sql} from 'kysely';
import type {Phrase} from '../../../contract/language.ts';
import type {Writing} from '../../platform/context.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import type {NotificationRow} from '../../schema/tables/notifications.ts';
import {notify, type Notice} from './notify.ts';
import {isUnread} from './unread.ts';

type News = Pick<NotificationRow, 'subject_id' | 'title' | 'body' | 'entry_id'>;

const updateUnread = prepared(
  (
    db,
    param: Params<News & Pick<NotificationRow, 'membership_id' | 'created_at'>>,
  ) =>
    db
      .updateTable('notifications')
      .set({
        title: param('title'),
        body: param('body'),
        entry_id: param('entry_id'),
        created_at: param('created_at'),
        changes: sql`changes + 1`,
      })
      .where('membership_id', '=', param('membership_id'))
      .where('subject_id', '=', param('subject_id'))
      .where(isUnread)
      .where('changes', '>', sql.lit(0))
      .returning('id'),
);

/**
 * Tells members of a change to a record. Whoever has not yet read the last
 * such notice has it brought up to date, with no second push or e-mail.
 */
export async function notifyOfChange(
  tx: Writing,
  memberIds: string[],
  notice: Notice & News,
): Promise<void> {
  const created_at = tx.now.toISOString();
  const updated: string[] = [];
  const fresh: string[] = [];
  for (const membership_id of memberIds) {
    const rows = await updateUnread(tx.db, {
      ...notice,
      membership_id,
      created_at,
    });
    (rows.length > 0 ? updated : fresh).push(membership_id);
  }
  tellMembers(tx, updated, {topics: ['notifications']});
  await notify(tx, fresh, {...notice, changes: 1});
}

/** Words that were corrected or deleted must not live on in the notices that quote them. */
export async function requoteEntry(
  tx: Writing,
  entryId: string,
  body: Phrase,
): Promise<void> {
  const rows = await tx.db
    .updateTable('notifications')
    .set({body})
    .where('entry_id', '=', entryId)
    .returning('membership_id')
    .execute();
  const readers = rows.map(row => row.membership_id);
  tellMembers(tx, readers, {topics: ['notifications']});
}
