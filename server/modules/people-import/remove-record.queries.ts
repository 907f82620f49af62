import {sql} from 'kysely';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import type {Tables} from '../../platform/db/tables.ts';

/** The references that no foreign key checks at once: lists of people, and deferred keys. */
const looseReferences: [keyof Tables, string][] = [
  ['memberships', 'manager_id'],
  ['departments', 'head_id'],
  ['tasks', 'assignee_ids'],
  ['task_templates', 'fields'],
  ['task_templates', 'branch'],
  ['approval_chains', 'steps'],
  ['leave_chains', 'steps'],
  ['approval_requests', 'chain'],
  ['trainings', 'assignee_ids'],
  ['meetings', 'assignee_ids'],
  ['hand_overs', 'takers'],
];

export async function isNamedElsewhere(
  {db, caller}: MemberReading,
  id: string,
): Promise<boolean> {
  for (const [table, column] of looseReferences) {
    const {rows} = await sql`select 1 from ${sql.table(table)}
      where org_id = ${caller.org_id} and cast(${sql.ref(column)} as varchar) like ${`%${id}%`}
      limit 1`.execute(db);
    if (rows.length > 0) {
      return true;
    }
  }
  return false;
}

/** Takes along what being entered gave the person. Any other row about them fails a foreign key. */
export async function deleteRecord(
  {db}: MemberWriting,
  id: string,
): Promise<void> {
  for (const table of [
    'account_links',
    'notifications',
    'service_gaps',
    'kept_grants',
  ] as const) {
    await db.deleteFrom(table).where('membership_id', '=', id).execute();
  }
  await db
    .deleteFrom('leave_entries')
    .where('membership_id', '=', id)
    .where('kind', 'in', ['opening', 'brought_in'])
    .execute();
  await db.deleteFrom('memberships').where('id', '=', id).execute();
}
