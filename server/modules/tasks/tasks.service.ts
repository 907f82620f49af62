import {inEachLanguage} from '../../../contract/language.ts';
import {searchText} from '../../../contract/tasks-filters.ts';
import {editableFields} from '../../../contract/tasks-log.ts';
import {
  blankTask,
  changedTask,
  editProblem,
} from '../../../contract/tasks-rules.ts';
import type {
  NewTask,
  SavedTask,
  Task,
  TaskChanges,
  TaskDetail,
} from '../../../contract/tasks.ts';
import {maxPageSize} from '../../../contract/fields.ts';
import {checkUnusedId, stepsOf} from '../approvals/engine.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {brokenRule, forbidden, found} from '../../platform/http/refusal.ts';
import {chosenMember} from '../members/members.queries.ts';
import {notify} from '../notifications/notify.ts';
import {checkOpenProject} from '../projects/projects.queries.ts';
import {tellOfEdit} from './follower-notices.ts';
import {forgetStops} from './followers.queries.ts';
import {followApproval} from './task-approval.ts';
import {copySubtasks, withSubtasksOf} from './task-copies.ts';
import {storeTask} from './task-effects.ts';
import {checkParent} from './task-family.ts';
import {listTasks} from './task-lists.ts';
import {logEdit} from './task-log.queries.ts';
import {
  differingKeys,
  findReadableTask,
  findSeenTask,
  lockSeenTask,
  mayChangeTask,
  lockTask,
  presentTask,
  taskRow,
} from './task-rows.ts';
import {asLeader} from '../members/managers.queries.ts';
import {warningsFor} from './task-warnings.ts';
import {findBranch} from './templates.service.ts';
import type {Branch, TaskRow} from '../../schema/tables/tasks.ts';

function addedAssignees(before: Task | undefined, after: Task): string[] {
  return after.assignee_ids.filter(id => !before?.assignee_ids.includes(id));
}

/** Applies an edit that the rules allow and whose new references all exist. */
async function checkedChange<Row extends Task>(
  tx: MemberWriting,
  before: Row,
  changes: TaskChanges,
): Promise<Row> {
  const editor = await asLeader(tx, tx.caller.id, [
    before.approval_required_by,
  ]);
  const problem = editProblem(before, changes, editor);
  if (problem) {
    throw problem.code === 'approval_required'
      ? forbidden(problem.phrase)
      : brokenRule(problem.code, problem.phrase, problem.field);
  }
  const after = changedTask(before, changes, tx.caller.id);
  for (const id of addedAssignees(before, after)) {
    if (id !== tx.caller.id) {
      await chosenMember(tx, id, 'assignee_ids');
    }
  }
  if (after.project_id && after.project_id !== before.project_id) {
    await checkOpenProject(tx, after.project_id);
  }
  if (after.parent_id && after.parent_id !== before.parent_id) {
    await checkParent(tx, after.id, after.parent_id);
  }
  return after;
}

async function apply(
  tx: MemberWriting,
  before: TaskRow | undefined,
  changed: TaskRow,
): Promise<TaskRow> {
  const {id, display_name} = tx.caller;
  const stored = await storeTask(tx, before, changed);
  const others = addedAssignees(before, stored).filter(other => other !== id);
  await notify(tx, others, {
    org_id: stored.org_id,
    type: 'task',
    subject_type: 'task',
    subject_id: stored.id,
    title: {
      en: `${display_name} assigned you a task`,
      tr: `${display_name} size bir görev atadı`,
    },
    body: inEachLanguage(() => stored.title),
  });
  return followApproval(tx, before, stored);
}

/** Creates a task with copies of a branch's subtasks, for the same people. */
async function applyWithSubtasks(
  tx: MemberWriting,
  row: TaskRow,
  branch: Branch,
): Promise<TaskRow> {
  const top = await apply(tx, undefined, withSubtasksOf(row, branch));
  const {id, parent_id, creator_id, assignee_ids, project_id} = top;
  const timeZone = tx.caller.time_zone;
  await copySubtasks(tx, {top, timeZone}, branch, ({needs_approval}) => ({
    creator_id,
    assignee_ids,
    project_id,
    approval_required_by: needs_approval ? creator_id : null,
  }));
  if (parent_id) {
    // With its subtasks, the branch may now be too deep.
    await checkParent(tx, id, parent_id);
  }
  return top;
}

/** Warns of assignees on leave, if the write changed assignees or the due time. */
async function saved(
  tx: MemberWriting,
  row: TaskRow,
  changes: TaskChanges,
): Promise<SavedTask> {
  const plans = changes.assignee_ids ?? changes.due_at;
  const warnings = plans ? await warningsFor(tx, row) : [];
  return {...presentTask(row), warnings};
}

export async function createTask(
  tx: MemberWriting,
  {id: givenId, subtasks_from, ...fields}: NewTask,
): Promise<SavedTask> {
  const {caller} = tx;
  if (givenId) {
    await lockTask(tx, givenId);
    const earlier = await findSeenTask(tx, givenId);
    if (earlier?.creator_id === caller.id) {
      return saved(tx, earlier, fields);
    }
    await checkUnusedId(tx, givenId);
  }
  const blank = blankTask(givenId ?? newId(), caller.id, tx.now.toISOString());
  const row = taskRow(caller.org_id, await checkedChange(tx, blank, fields));
  const created = subtasks_from
    ? await applyWithSubtasks(tx, row, await findBranch(tx, subtasks_from))
    : await apply(tx, undefined, row);
  return saved(tx, created, fields);
}

export async function changeTask(
  tx: MemberWriting,
  {id, ...changes}: TaskChanges & {id: string},
): Promise<SavedTask> {
  const before = await lockSeenTask(tx, id);
  const changed = await checkedChange(tx, before, changes);
  const fields = differingKeys(before, changed, editableFields);
  if (fields.length === 0) {
    return saved(tx, before, changes);
  }
  if (fields.includes('title') || fields.includes('description')) {
    changed.search_text = searchText(changed);
  }
  const after = await apply(tx, before, changed);
  const author = tx.caller;
  const edit = {before, after};
  const entry_id = await logEdit(tx, edit, {author_id: author.id, body: ''});
  const added = addedAssignees(before, after);
  if (added.length > 0) {
    // Whoever is given the task follows it, though they had stopped before.
    await forgetStops(tx, after, added);
  }
  await tellOfEdit(tx, edit, {author, entry_id, alreadyTold: added});
  return saved(tx, after, changes);
}

export async function showTask(
  context: MemberReading,
  {id}: {id: string},
): Promise<TaskDetail> {
  const seen = await findSeenTask(context, id);
  const row = found(seen ?? (await findReadableTask(context, id)));
  const [parent, subtasks, steps] = await Promise.all([
    row.parent_id && findSeenTask(context, row.parent_id),
    listTasks(context, {parent_id: id, limit: maxPageSize}),
    stepsOf(context, id),
  ]);
  return {
    ...presentTask(row),
    parent: parent ? {id: parent.id, title: parent.title} : null,
    subtasks: subtasks.items,
    steps,
    read_only: !seen,
    comment_only: seen !== undefined && !(await mayChangeTask(context, id)),
  };
}
