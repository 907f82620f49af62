import {sql, type Expression, type SqlBool} from 'kysely';
import {nameKey, type WorkplaceFilter} from '../../../contract/departments.ts';
import type {MemberChanges} from '../../../contract/members.ts';
import type {MemberReading, Reading} from '../../platform/context.ts';
import {invalidField, type Refusal} from '../../platform/http/refusal.ts';

/** Whether a person passes the filter. `people` is the query's name for `memberships`. */
export function worksIn(
  people: string,
  {
    department_id,
    site,
  }: {[Key in keyof WorkplaceFilter]: string | Expression<string>},
): Expression<SqlBool> {
  const conditions = [
    sql`true`,
    department_id &&
      sql`${sql.ref(`${people}.department_id`)} in (
        select department_id from department_tree where above_id = ${department_id}
      )`,
    site && sql`${sql.ref(`${people}.site`)} = ${site}`,
  ];
  return sql`(${sql.join(conditions.filter(Boolean), sql` and `)})`;
}

/** A site exists while someone is recorded at it. */
export async function knownSites(
  {db}: Reading,
  orgId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom('memberships')
    .select('site')
    .distinct()
    .where('org_id', '=', orgId)
    .where('site', 'is not', null)
    .execute();
  return rows.flatMap(row => row.site ?? []);
}

export function unknownDepartment(field: string): Refusal {
  return invalidField(field, {
    en: 'This department does not exist. Choose another.',
    tr: 'Bu departman bulunamadı. Başka birini seçin.',
  });
}

/** Checks the chosen department, and spells the site as colleagues' records do. */
export async function withKnownWorkplace<Changes extends MemberChanges>(
  context: MemberReading,
  changes: Changes,
): Promise<Changes> {
  const {org_id} = context.caller;
  const {department_id, site} = changes;
  if (department_id) {
    await context.db
      .selectFrom('departments')
      .select('id')
      .where(eb => eb.and({org_id, id: department_id}))
      .executeTakeFirstOrThrow(() => unknownDepartment('department_id'));
  }
  const known =
    site &&
    (await knownSites(context, org_id)).find(
      each => nameKey(each) === nameKey(site),
    );
  return known ? {...changes, site: known} : changes;
}
