import {sql, type RawBuilder, type SqlBool} from 'kysely';
import type {Phrase} from '../../../contract/language.ts';
import {
  transactIn,
  type Reading,
  type Services,
  type Writing,
} from '../../platform/context.ts';
import {notify} from '../notifications/notify.ts';
import {
  emitTo,
  rooms,
  tellOrganisation,
} from '../../platform/realtime/realtime.ts';
import {findAnnouncement, isScheduled} from './announcements.queries.ts';
import type {AnnouncementRow} from '../../schema/tables/announcements.ts';

/** Spelled as in the partial index, so that both engines use it. */
export function notifiesOf(id: string): RawBuilder<SqlBool> {
  return sql`subject_type = 'announcement' and subject_id = ${id}`;
}

function bodyOf({title}: AnnouncementRow): Phrase {
  return {en: title, tr: title};
}

export function notifyAbout(
  tx: Writing,
  row: AnnouncementRow,
  memberIds: string[],
  title: Phrase,
): Promise<void> {
  return notify(tx, memberIds, {
    org_id: row.org_id,
    type: 'announcement',
    subject_type: 'announcement',
    subject_id: row.id,
    title,
    body: bodyOf(row),
  });
}

function audience(
  {db}: Reading,
  orgId: string,
): Promise<{id: string; user_id: string | null}[]> {
  return db
    .selectFrom('memberships')
    .select(['id', 'user_id'])
    .where('org_id', '=', orgId)
    .where('active', '=', true)
    .execute();
}

/** Refreshes open screens and, once its time has come, notifies everyone once. */
export async function spread(tx: Writing, row: AnnouncementRow): Promise<void> {
  tellOrganisation(tx, row.org_id, {topics: ['announcements']});
  if (row.notified || isScheduled(tx, row)) {
    return;
  }
  await tx.db
    .updateTable('announcements')
    .set({notified: true})
    .where('id', '=', row.id)
    .execute();
  const members = await audience(tx, row.org_id);
  await notifyAbout(
    tx,
    row,
    members.map(member => member.id).filter(id => id !== row.author_id),
    row.needs_confirmation
      ? {en: 'Please read and confirm', tr: 'Lütfen okuyup onaylayın'}
      : {en: 'New announcement', tr: 'Yeni duyuru'},
  );
}

export async function spreadDue(services: Services): Promise<void> {
  const due = await services.database.db
    .selectFrom('announcements')
    .select(['org_id', 'id'])
    .where(sql<SqlBool>`not notified`)
    .where('published_at', '<=', services.clock().toISOString())
    .orderBy('published_at')
    .execute();
  for (const {org_id, id} of due) {
    await transactIn(services, org_id, async tx => {
      // Another node may have been first, or it was moved or withdrawn meanwhile.
      const row = await findAnnouncement(tx, org_id, id);
      if (row) {
        await spread(tx, row);
      }
    });
  }
}

export async function retitleNotices(
  tx: Writing,
  row: AnnouncementRow,
): Promise<void> {
  await tx.db
    .updateTable('notifications')
    .set({body: bodyOf(row)})
    .where(notifiesOf(row.id))
    .execute();
}

export async function recallNotices(
  tx: Writing,
  row: AnnouncementRow,
): Promise<void> {
  await tx.db.deleteFrom('notifications').where(notifiesOf(row.id)).execute();
  // By account, since the unread count also shows in their other organisations.
  const accounts = (await audience(tx, row.org_id)).flatMap(({user_id}) =>
    user_id ? [rooms.user(user_id)] : [],
  );
  emitTo(tx, accounts, 'changed', {topics: ['notifications']});
}
