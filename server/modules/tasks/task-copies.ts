import {addDays, dateIn, daysBetween} from '../../../contract/dates.ts';
import {unticked} from '../../../contract/tasks-checklist.ts';
import {dueOn} from '../../../contract/tasks-dates.ts';
import {blankTask} from '../../../contract/tasks-rules.ts';
import type {Task} from '../../../contract/tasks.ts';
import type {MemberReading, Reading, Writing} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {brokenRule} from '../../platform/http/refusal.ts';
import {subtasksBelow} from './task-branch.queries.ts';
import {insertTask, pick, taskRow} from './task-rows.ts';
import {
  copiedFields,
  type Branch,
  type CopiedTask,
  type TaskRow,
} from '../../schema/tables/tasks.ts';

const maxCopiedSubtasks = 200;

/**
 * The subtasks that a copy brings, each after its parent. Cancelled ones are
 * left out, and so are repeating ones, which are a series of their own.
 */
export async function subtasksToCopy(
  context: Reading,
  topId: string,
  viewerId?: string,
): Promise<TaskRow[]> {
  const kept = new Set<string | null>([topId]);
  return (await subtasksBelow(context, topId, viewerId)).filter(
    ({id, parent_id, status, repeat}) =>
      kept.has(parent_id) && status !== 'cancelled' && !repeat && kept.add(id),
  );
}

/** What a duplicate or a template takes from the subtasks that the caller sees. */
export async function branchOf(
  context: MemberReading,
  {id, due_at}: Task,
): Promise<Branch> {
  const subtasks = await subtasksToCopy(context, id, context.caller.id);
  if (subtasks.length > maxCopiedSubtasks) {
    throw brokenRule('too_many_subtasks', {
      en: `At most ${maxCopiedSubtasks} subtasks can be copied with a task.`,
      tr: `Bir görevle birlikte en fazla ${maxCopiedSubtasks} alt görev kopyalanabilir.`,
    });
  }
  return {
    id,
    due_at,
    subtasks: subtasks.map(task => pick(task, copiedFields)),
  };
}

export function withSubtasksOf(top: TaskRow, {id, subtasks}: Branch): TaskRow {
  const subtask_count = subtasks.filter(task => task.parent_id === id).length;
  return {...top, subtask_count};
}

type Placement = Pick<
  Task,
  'creator_id' | 'assignee_ids' | 'project_id' | 'approval_required_by'
>;

/**
 * Stores fresh copies of a branch's subtasks under `top`, which `withSubtasksOf`
 * has prepared. Each is due as many days from `top` as its original was.
 */
export async function copySubtasks<Source extends CopiedTask>(
  tx: Writing,
  {top, timeZone}: {top: Task & {org_id: string}; timeZone: string},
  branch: Branch<Source>,
  placementOf: (source: Source) => Promise<Placement> | Placement,
): Promise<void> {
  const dateOf = (instant: string): string => dateIn(instant, timeZone);
  function moved(dueAt: string | null): string | null {
    if (!dueAt || !branch.due_at || !top.due_at) {
      return null;
    }
    const days = daysBetween(dateOf(branch.due_at), dateOf(dueAt));
    return dueOn(addDays(dateOf(top.due_at), days), dueAt, timeZone);
  }
  const copyIds = new Map<string | null, string>([[branch.id, top.id]]);
  for (const source of branch.subtasks) {
    const id = newId();
    copyIds.set(source.id, id);
    const copy = taskRow(top.org_id, {
      ...blankTask(id, top.creator_id, tx.now.toISOString()),
      ...pick(source, copiedFields),
      ...(await placementOf(source)),
      id,
      parent_id: copyIds.get(source.parent_id) ?? top.id,
      checklist: unticked(source.checklist),
      due_at: moved(source.due_at),
    });
    await insertTask(tx, withSubtasksOf(copy, {...branch, id: source.id}));
  }
}
