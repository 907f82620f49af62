import type {Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import type {Revision} from '../../platform/module.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import {rebuildViewers} from './task-viewers.ts';

async function rebuild(tx: Writing, tasks: {task_id: string}[]): Promise<void> {
  const concerned = new Set<string>();
  for (const ids of batches(tasks.map(task => task.task_id))) {
    const rows = await tx.db
      .selectFrom('tasks')
      .selectAll()
      .where('id', 'in', ids)
      .execute();
    (await rebuildViewers(tx, rows)).forEach(id => concerned.add(id));
  }
  tellMembers(tx, [...concerned], {topics: ['tasks']});
}

/** A person's tasks leave the sight of their old manager and heads, and enter that of the new. */
export async function followManagers(
  tx: Writing,
  _orgId: string,
  revisions: Revision<MemberRow>[],
): Promise<void> {
  const moved = revisions.filter(
    ({before, after}) =>
      before &&
      (before.manager_id !== after.manager_id ||
        before.department_id !== after.department_id),
  );
  for (const batch of batches(moved)) {
    const ids = batch.map(({after}) => after.id);
    const tasks = await tx.db
      .selectFrom('task_viewers')
      .select('task_id')
      .distinct()
      .where('member_id', 'in', ids)
      .execute();
    await rebuild(tx, tasks);
  }
}

export async function followProjectOwner(
  tx: Writing,
  projectId: string,
  owners: {former: string; next: string},
): Promise<void> {
  const tasks = await tx.db
    .selectFrom('task_viewers')
    .select('task_id')
    .where('member_id', '=', owners.former)
    .where('project_id', '=', projectId)
    .execute();
  await rebuild(tx, tasks);
}
