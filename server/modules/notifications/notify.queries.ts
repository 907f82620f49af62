import type {Compilable, Expression} from 'kysely';
import type {Language} from '../../../contract/language.ts';
import type {Db} from '../../platform/db/database.ts';
import {paramsOf, prepared, type Params} from '../../platform/db/prepared.ts';
import type {NotificationRow} from '../../schema/tables/notifications.ts';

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
  ids: (string | Expression<string>)[],
  param: Params<Scope>,
): Compilable<Recipient> & {execute(): Promise<Recipient[]>} {
  return db
    .selectFrom('memberships as m')
    .innerJoin('organisations as o', 'o.id', 'm.org_id')
    .leftJoin('users as u', 'u.id', 'm.user_id')
    .leftJoin('notification_prefs as p', join =>
      join
        .onRef('p.user_id', '=', 'm.user_id')
        .on('p.type', '=', param('type')),
    )
    .select(['m.id', 'm.user_id', 'm.email as address', 'o.name', 'o.locale'])
    .select(['u.language', 'p.in_app', 'p.push', 'p.email'])
    .where('m.org_id', '=', param('org_id'))
    .where('m.id', 'in', ids)
    .where('m.active', '=', true);
}

const findOne = prepared((db, param: Params<Scope & {id: string}>) =>
  recipients(db, [param('id')], param),
);

export function findRecipients(
  db: Db,
  ids: string[],
  {org_id, type}: Scope,
): Promise<Recipient[]> {
  const [id] = ids;
  return id && ids.length === 1
    ? findOne(db, {id, org_id, type})
    : recipients(db, ids, paramsOf({org_id, type})).execute();
}
