import type {Compilable} from 'kysely';
import type {Language} from '../../contract/language.ts';
import type {Db} from '../db/database.ts';
import {prepared} from '../db/prepared.ts';
import type {NotificationRow} from './notifications.tables.ts';

// Most notices, and every message, go to one person, so that case is prepared.

type Scope = Pick<NotificationRow, 'org_id' | 'type'>;

interface Recipient {
  id: string;
  user_id: string | null;
  address: string | null;
  /** The organisation's name and language. */
  name: string;
  locale: Language;
  language: Language | null;
  in_app: boolean | null;
  push: boolean | null;
  email: boolean | null;
}

function recipients(
  db: Db,
  ids: string[],
  {org_id, type}: Scope,
): Compilable<Recipient> & {execute(): Promise<Recipient[]>} {
  return db
    .selectFrom('memberships as m')
    .innerJoin('organisations as o', 'o.id', 'm.org_id')
    .leftJoin('users as u', 'u.id', 'm.user_id')
    .leftJoin('notification_prefs as p', join =>
      join.onRef('p.user_id', '=', 'm.user_id').on('p.type', '=', type),
    )
    .select(['m.id', 'm.user_id', 'm.email as address', 'o.name', 'o.locale'])
    .select(['u.language', 'p.in_app', 'p.push', 'p.email'])
    .where('m.org_id', '=', org_id)
    .where('m.id', 'in', ids)
    .where('m.active', '=', true);
}

const findOne = prepared((db, one: Scope & {id: string}) =>
  recipients(db, [one.id], one),
);

export function findRecipients(
  db: Db,
  ids: string[],
  {org_id, type}: Scope,
): Promise<Recipient[]> {
  const [id] = ids;
  return id && ids.length === 1
    ? findOne(db, {id, org_id, type})
    : recipients(db, ids, {org_id, type}).execute();
}

const insertOne = prepared((db, row: NotificationRow) =>
  db.insertInto('notifications').values({
    id: row.id,
    org_id: row.org_id,
    membership_id: row.membership_id,
    type: row.type,
    subject_type: row.subject_type,
    subject_id: row.subject_id,
    title: row.title,
    body: row.body,
    in_app: row.in_app,
    push: row.push,
    read: row.read,
    created_at: row.created_at,
  }),
);

export async function insertNotifications(
  db: Db,
  rows: NotificationRow[],
): Promise<void> {
  if (rows.length > 1) {
    await db.insertInto('notifications').values(rows).execute();
  } else if (rows[0]) {
    await insertOne(db, rows[0]);
  }
}
