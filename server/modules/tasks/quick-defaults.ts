import {
  initialQuickTaskDefaults,
  type QuickTaskDefaults,
} from '../../../contract/tasks.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {chosenMember} from '../members/members.queries.ts';
import {checkOpenProject} from '../projects/projects.queries.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';

/** A project that has closed or a person who has left is no longer a default. */
export async function loadQuickDefaults({
  db,
  caller,
}: MemberReading): Promise<QuickTaskDefaults> {
  const saved = await db
    .selectFrom('quick_task_defaults as d')
    .leftJoin('projects as p', join =>
      join.onRef('p.id', '=', 'd.project_id').on('p.status', '=', 'active'),
    )
    .leftJoin('memberships as m', join =>
      join.onRef('m.id', '=', 'd.assignee_id').on('m.active', '=', true),
    )
    .select(['p.id as project_id', 'm.id as assignee_id'])
    .select(['d.priority', 'd.due_offset_days'])
    .where('d.membership_id', '=', caller.id)
    .executeTakeFirst();
  return saved ?? initialQuickTaskDefaults;
}

export async function saveQuickDefaults(
  tx: MemberWriting,
  defaults: QuickTaskDefaults,
): Promise<QuickTaskDefaults> {
  const {id: membership_id, org_id} = tx.caller;
  if (defaults.assignee_id) {
    await chosenMember(tx, defaults.assignee_id, 'assignee_id');
  }
  if (defaults.project_id) {
    await checkOpenProject(tx, defaults.project_id);
  }
  await tx.db
    .insertInto('quick_task_defaults')
    .values({...defaults, membership_id, org_id})
    .onConflict(conflict =>
      conflict.column('membership_id').doUpdateSet(defaults),
    )
    .execute();
  tellMembers(tx, [membership_id], {topics: ['preferences']});
  return defaults;
}
