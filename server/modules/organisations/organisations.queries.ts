import type {Reading} from '../../platform/context.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {found} from '../../platform/http/refusal.ts';
import type {OrganisationRow} from '../../schema/tables/organisations.ts';

const findOrganisation = prepared((db, param: Params<{id: string}>) =>
  db.selectFrom('organisations').selectAll().where('id', '=', param('id')),
);

export async function loadOrganisation(
  {db}: Reading,
  id: string,
): Promise<OrganisationRow> {
  return found((await findOrganisation(db, {id}))[0]);
}

export function allOrganisations({db}: Reading): Promise<OrganisationRow[]> {
  return db.selectFrom('organisations').selectAll().execute();
}

export function publishedNotices({
  db,
}: Reading): Promise<{org_id: string; text: string}[]> {
  return db
    .selectFrom('organisations')
    .select(['id as org_id', 'privacy_notice as text'])
    .where('privacy_notice', '!=', '')
    .orderBy('id')
    .execute();
}
