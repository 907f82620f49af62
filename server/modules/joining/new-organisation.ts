import type {
  NewOrganisation,
  Organisation,
} from '../../../contract/organisations.ts';
import type {Writing} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import type {OrganisationRow} from '../../schema/tables/organisations.ts';
import {newMemberRow} from '../members/member-rows.ts';
import {saveMember} from '../members/save-member.ts';
import {
  organisationChanged,
  presentOrganisation,
} from '../organisations/organisations.service.ts';

export async function createOrganisation(
  tx: Writing,
  founder: {id: string; login: string; display_name: string},
  fields: NewOrganisation & {work_week_confirmed?: boolean},
): Promise<Organisation> {
  const organisation: OrganisationRow = {
    work_week_confirmed: false,
    privacy_notice: '',
    ...fields,
    id: newId(),
    created_at: tx.now.toISOString(),
  };
  await tx.db.insertInto('organisations').values(organisation).execute();
  await organisationChanged(tx, {after: organisation});
  const {login, display_name} = founder;
  const administrator = newMemberRow(tx.now, organisation.id, {
    login,
    display_name,
    roles: ['admin'],
  });
  await saveMember(tx, {after: {...administrator, user_id: founder.id}});
  return presentOrganisation(organisation);
}
