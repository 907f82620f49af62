import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {
  Organisation,
  organisationApi,
} from '../../../contract/organisations.ts';
import {audit} from '../audit/audit.ts';
import type {MemberWriting, Writing} from '../../platform/context.ts';
import type {Revision} from '../../platform/module.ts';
import {tellOrganisation} from '../../platform/realtime/realtime.ts';
import {loadOrganisation} from './organisations.queries.ts';
import type {OrganisationRow} from '../../schema/tables/organisations.ts';

export function presentOrganisation(row: OrganisationRow): Organisation {
  const {id, name, locale, time_zone, country, work_days, work_week_confirmed} =
    row;
  return {id, name, locale, time_zone, country, work_days, work_week_confirmed};
}

/** Lets every module follow the change. */
export async function organisationChanged(
  tx: Writing,
  revision: Revision<OrganisationRow>,
): Promise<void> {
  for (const module of tx.services.modules) {
    await module.organisationChanged?.(tx, revision);
  }
  tellOrganisation(tx, revision.after.id, {topics: ['organisation']});
}

export async function updateOrganisation(
  tx: MemberWriting,
  changes: ParsedInputOf<typeof organisationApi.update>,
): Promise<Organisation> {
  const before = await loadOrganisation(tx, tx.caller.org_id);
  const work_week_confirmed =
    before.work_week_confirmed || 'work_days' in changes;
  const after = {...before, ...changes, work_week_confirmed};
  await tx.db
    .updateTable('organisations')
    .set({...changes, work_week_confirmed})
    .where('id', '=', before.id)
    .execute();
  await organisationChanged(tx, {before, after});
  const values = `${after.name}, ${after.time_zone}, ${after.work_days.join(' ')}`;
  const {privacy_notice, ...settings} = changes;
  const entry = {area: 'organisation', subject_id: after.id} as const;
  if (privacy_notice !== undefined) {
    await audit(tx, {
      ...entry,
      summary: {
        en: 'Set the privacy notice',
        tr: 'Aydınlatma metni belirlendi',
      },
    });
  }
  if (Object.keys(settings).length > 0) {
    await audit(tx, {
      ...entry,
      summary: {
        en: `Set the name, time zone and work days: ${values}`,
        tr: `Ad, saat dilimi ve çalışma günleri belirlendi: ${values}`,
      },
    });
  }
  return presentOrganisation(after);
}
