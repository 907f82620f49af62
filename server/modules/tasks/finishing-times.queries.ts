import type {Task} from '../../../contract/tasks.ts';
import type {MemberReading} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';

/** When each done task last became done, by its log. One that was created as done has no such time. */
export async function finishingTimes(
  {db}: MemberReading,
  tasks: Task[],
): Promise<Map<string, string>> {
  const times = new Map<string, string>();
  const done = tasks.filter(({status}) => status === 'done').map(({id}) => id);
  for (const ids of batches(done)) {
    const entries = await db
      .selectFrom('task_entries')
      .select(['task_id', 'edit', 'created_at'])
      .where('task_id', 'in', ids)
      .where('edit', 'is not', null)
      .orderBy('created_at')
      .execute();
    entries
      .filter(({edit}) => edit?.to.status === 'done')
      .forEach(({task_id, created_at}) => times.set(task_id, created_at));
  }
  return times;
}
