import type {Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import type {Revision} from '../../platform/module.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import {rebuildViewers} from './task-viewers.ts';

async function rebuild(
  tx: Writing,
  tasks: {task_id: string}[],
  gainOrLose: (string | null | undefined)[],
): Promise<void> {
  for (const ids of batches(tasks.map(task => task.task_id))) {
    const rows = await tx.db
      .selectFrom('tasks')
      .selectAll()
      .where('id', 'in', ids)
      .execute();
    await rebuildViewers(tx, rows);
  }
  if (tasks.length > 0) {
    tellMembers(tx, gainOrLose, {topics: ['tasks']});
  }
}

/** A person's tasks leave their old manager's sight and enter the new one's. */
export async function followManagers(
  tx: Writing,
  _orgId: string,
  revisions: Revision<MemberRow>[],
): Promise<void> {
  const moved = revisions.filter(
    ({before, after}) => before && before.manager_id !== after.manager_id,
  );
  for (const batch of batches(moved)) {
    const ids = batch.map(({after}) => after.id);
    const tasks = await tx.db
      .selectFrom('task_viewers')
      .select('task_id')
      .distinct()
      .where('member_id', 'in', ids)
      .execute();
    const managers = batch.flatMap(({before, after}) => [
      before?.manager_id,
      after.manager_id,
    ]);
    await rebuild(tx, tasks, managers);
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
  await rebuild(tx, tasks, [owners.former, owners.next]);
}
