import type {Task} from '../../../contract/tasks.ts';
import type {MemberReading} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {seenBy} from '../tasks/task-viewers.ts';

export type SavedTask = Pick<
  Task,
  'id' | 'number' | 'title' | 'project_id' | 'assignee_ids' | 'due_at'
>;

/** Titles have no index, so each statement reads all of the organisation's tasks. */
const titlesPerStatement = 10_000;

export async function seenTasksTitled(
  {db, caller}: MemberReading,
  titles: string[],
): Promise<SavedTask[]> {
  const tasks: SavedTask[][] = [];
  for (const batch of batches([...new Set(titles)], titlesPerStatement)) {
    tasks.push(
      await db
        .selectFrom('tasks')
        .select([
          'id',
          'number',
          'title',
          'project_id',
          'assignee_ids',
          'due_at',
        ])
        .where('org_id', '=', caller.org_id)
        .where('title', 'in', batch)
        .where(seenBy(caller.id, 'tasks.id'))
        .execute(),
    );
  }
  return tasks.flat();
}

export async function takenIds(
  {db}: MemberReading,
  ids: string[],
): Promise<Set<string>> {
  const taken = new Set<string>();
  for (const batch of batches(ids)) {
    const rows = await db
      .selectFrom('tasks')
      .select('id')
      .where('id', 'in', batch)
      .execute();
    rows.forEach(({id}) => taken.add(id));
  }
  return taken;
}
