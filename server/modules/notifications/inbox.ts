import {maxPageSize, type Page, type Paging} from '../../../contract/fields.ts';
import type {Notification, Subject} from '../../../contract/notifications.ts';
import {
  transact,
  type AccountReading,
  type MemberReading,
  type MemberWriting,
} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {paged, wholeList} from '../../platform/db/paging.ts';
import {
  prepared,
  preparedByShape,
  type Params,
} from '../../platform/db/prepared.ts';
import {hourly, type Job} from '../../platform/jobs.ts';
import {tellUser} from '../../platform/realtime/realtime.ts';
import {presentNotification} from './notify.ts';
import {isUnread, notRead} from './unread.ts';

const keptForMs = 90 * 24 * hourly;
const prunedAtOnce = 2000;
/** After a long gap the latest few are alerts; the rest wait in the inbox. */
const mostMissed = 20;

export async function listNotifications(
  {db, caller, language}: MemberReading,
  paging: Paging,
): Promise<Page<Notification>> {
  const query = db
    .selectFrom('notifications')
    .selectAll()
    .where('membership_id', '=', caller.id)
    .where('in_app', '=', true);
  const page = await paged(query, paging, ['created_at', 'id'], 'desc');
  const items = page.items.map(row => presentNotification(row, language));
  return {...page, items};
}

/** A notice about the account has no record, so no screen reads it on sight. */
const findUnreadSubjects = prepared((db, param: Params<{member: string}>) =>
  db
    .selectFrom('notifications')
    .select(['subject_type', 'subject_id'])
    .where('membership_id', '=', param('member'))
    .where(isUnread)
    .where('subject_type', '<>', 'account')
    .groupBy(['subject_id', 'subject_type'])
    .orderBy(eb => eb.fn.max('id'), 'desc')
    .limit(maxPageSize),
);

export async function listUnreadSubjects({
  db,
  caller,
}: MemberReading): Promise<Page<Subject>> {
  return wholeList(await findUnreadSubjects(db, {member: caller.id}));
}

const markRead = preparedByShape(
  (
    db,
    ofOneRecord: boolean,
    param: Params<{member: string; subject_id?: string}>,
  ) =>
    db
      .updateTable('notifications')
      .set({read: true})
      .where(eb =>
        eb.and({
          membership_id: param('member'),
          subject_id: ofOneRecord ? param('subject_id') : undefined,
        }),
      )
      .where(notRead)
      .returning('id'),
);

/** Marks the caller's notifications of one record as read, or all of them. */
export async function markNotificationsRead(
  tx: MemberWriting,
  {subject_id}: {subject_id?: string},
): Promise<Record<string, never>> {
  const key = {member: tx.caller.id, subject_id};
  if ((await markRead(tx.db, subject_id !== undefined, key)).length > 0) {
    tellUser(tx, tx.caller.user_id, {topics: ['notifications']});
  }
  return {};
}

/** Ids rise with time, so a new one is the cursor for "from now on". */
export async function listMissedPushes(
  {db, caller, language}: AccountReading,
  {after}: {after?: string},
): Promise<{items: Notification[]; cursor: string}> {
  const cursor = newId();
  const rows = await db
    .selectFrom('memberships as m')
    .innerJoin('notifications as n', 'n.membership_id', 'm.id')
    .selectAll('n')
    .where('m.user_id', '=', caller.user_id)
    .where('m.active', '=', true)
    .where('n.id', '>', after ?? cursor)
    .where('n.push', '=', true)
    .where('n.read', '=', false)
    .orderBy('n.id', 'desc')
    .limit(mostMissed)
    .execute();
  const items = rows.reverse().map(row => presentNotification(row, language));
  return {items, cursor};
}

export const pruneNotifications: Job = {
  name: 'prune old notifications',
  everyMs: hourly,
  async run(services) {
    const cutOff = new Date(services.clock().getTime() - keptForMs);
    const old = services.database.db
      .selectFrom('notifications')
      .select('id')
      .where('created_at', '<', cutOff.toISOString())
      .limit(prunedAtOnce);
    // A few at a time, so that other writes get their turn.
    for (let more = true; more;) {
      const {numDeletedRows} = await transact(services, ({db}) =>
        db
          .deleteFrom('notifications')
          .where('id', 'in', old)
          .executeTakeFirstOrThrow(),
      );
      more = numDeletedRows >= prunedAtOnce;
    }
  },
};
