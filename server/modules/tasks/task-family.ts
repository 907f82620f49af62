import {sql} from 'kysely';
import {maxTaskDepth, shareOfProgress} from '../../../contract/tasks-tree.ts';
import type {MemberWriting, Reading, Writing} from '../../platform/context.ts';
import {brokenRule, invalidField} from '../../platform/http/refusal.ts';
import {
  findSeenTask,
  lockAnyTask,
  mayChangeTask,
  saveTask,
} from './task-rows.ts';
import type {TaskRow} from '../../schema/tables/tasks.ts';

/** The task and those above it. */
async function lineOf({db}: Reading, id: string): Promise<string[]> {
  const {rows} = await sql<{id: string}>`
    with recursive line (id, parent_id) as (
      select id, parent_id from tasks where id = ${id}
      union
      select t.id, t.parent_id from line join tasks t on t.id = line.parent_id
    )
    select id from line`.execute(db);
  return rows.map(row => row.id);
}

/** The levels of the branch that starts at the task. */
async function heightOf({db}: Reading, id: string): Promise<number> {
  const {rows} = await sql<{height: number | null}>`
    with recursive branch (id, depth) as (
      select id, 1 from tasks where id = ${id}
      union all
      select t.id, depth + 1 from branch join tasks t on t.parent_id = branch.id
    )
    select max(depth) as height from branch`.execute(db);
  return rows[0]?.height ?? 1;
}

export async function checkParent(
  tx: MemberWriting,
  taskId: string,
  parentId: string,
): Promise<void> {
  if (!(await findSeenTask(tx, parentId))) {
    throw invalidField('parent_id', {
      en: 'The parent task does not exist, or you cannot see it.',
      tr: 'Üst görev bulunamadı ya da görüntüleme yetkiniz yok.',
    });
  }
  if (!(await mayChangeTask(tx, parentId))) {
    throw invalidField('parent_id', {
      en: 'You can only comment on the parent task, so you cannot add subtasks to it.',
      tr: 'Üst göreve yalnızca yorum yazabilirsiniz; alt görev ekleyemezsiniz.',
    });
  }
  const above = await lineOf(tx, parentId);
  if (above.includes(taskId)) {
    throw brokenRule(
      'task_cycle',
      {
        en: 'A task cannot go under itself or one of its own subtasks.',
        tr: 'Bir görev kendisinin ya da kendi alt görevinin altına taşınamaz.',
      },
      'parent_id',
    );
  }
  if (above.length + (await heightOf(tx, taskId)) > maxTaskDepth) {
    throw invalidField('parent_id', {
      en: `Tasks can be nested ${maxTaskDepth} levels deep at most.`,
      tr: `Görevler en fazla ${maxTaskDepth} düzey iç içe olabilir.`,
    });
  }
}

/** Keeps the counts of subtasks on the former and the present parent. */
export async function updateParents(
  tx: Writing,
  before: TaskRow | undefined,
  after: TaskRow | undefined,
): Promise<void> {
  const orgId = (after ?? before)?.org_id;
  for (const parentId of new Set([before?.parent_id, after?.parent_id])) {
    if (!orgId || !parentId) {
      continue;
    }
    const shareOf = (task?: TaskRow): {done: number; total: number} =>
      task?.parent_id === parentId
        ? shareOfProgress(task)
        : {done: 0, total: 0};
    const done = shareOf(after).done - shareOf(before).done;
    const total = shareOf(after).total - shareOf(before).total;
    if (done !== 0 || total !== 0) {
      const parent = await lockAnyTask(tx, orgId, parentId);
      await saveTask(tx, parent, {
        ...parent,
        subtasks_done: parent.subtasks_done + done,
        subtask_count: parent.subtask_count + total,
      });
    }
  }
}
