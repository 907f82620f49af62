import i18next from 'i18next';
import {baseFor} from '../../../contract/edits.ts';
import type {Endpoint} from '../../../contract/endpoint.ts';
import type {ChecklistLine} from '../../../contract/tasks-checklist.ts';
import {
  type Activity,
  type Signature,
  taskLogApi,
} from '../../../contract/tasks-log.ts';
import {
  blankTask,
  editProblem,
  type TaskViewer,
} from '../../../contract/tasks-rules.ts';
import {
  type NewTask,
  type Task,
  taskApi,
  type TaskChanges,
} from '../../../contract/tasks.ts';
import {ApiError, localError} from '../../services/api-error';
import {newId} from '../../services/ids';
import {currentLanguage} from '../../services/language';
import {enqueue, type OutboxEntry, type QueuedWrite} from '../outbox';
import {selectOrgId} from '../session';
import type {AppThunk, RootState} from '../store';
import {selectTasksById} from './tasks.selectors';
import {links, tasks} from './tasks.tables';

export function activeOrgId(state: RootState): string {
  const orgId = selectOrgId(state);
  if (!orgId) {
    throw localError('signed_out');
  }
  return orgId;
}

function queue<E extends Endpoint>(
  write: Omit<QueuedWrite<E>, 'orgId'>,
): AppThunk {
  return (dispatch, getState) =>
    void dispatch(enqueue({...write, orgId: activeOrgId(getState())}));
}

/** Says at once, offline too, what the server would say later. */
function check(task: Task, changes: TaskChanges, viewer: TaskViewer): void {
  const problem = editProblem(task, changes, viewer);
  if (problem) {
    const {code, field, phrase} = problem;
    const message = phrase[currentLanguage()];
    throw new ApiError('refused', {code, message, fields: {[field]: message}});
  }
}

const lines = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join('\n');

const lineText = ({text, done}: ChecklistLine): string =>
  `${done ? '☑' : '☐'} ${text}`;

/** Queues a new task, and gives its id. */
export function createTask(
  fields: NewTask,
  viewer: TaskViewer,
  replaces?: OutboxEntry,
): AppThunk<string> {
  return dispatch => {
    const id = replaces?.record ?? newId();
    check(blankTask(id, viewer.id, ''), fields, viewer);
    dispatch(
      queue({
        endpoint: taskApi.create,
        input: {...fields, id},
        record: id,
        needs: [fields.parent_id],
        table: tasks,
        label: i18next.t('tasks.unsent.task'),
        text: lines(
          fields.title,
          fields.description,
          ...(fields.checklist ?? []).map(lineText),
        ),
        replaces,
      }),
    );
    return id;
  };
}

/** Queues an edit of `task` as the user saw it. Pass only the fields that they changed. */
export function editTask(
  task: Task,
  changes: TaskChanges,
  viewer: TaskViewer,
  replaces?: OutboxEntry,
): AppThunk {
  return (dispatch, getState) => {
    const {id, title} = task;
    const {status} = changes;
    const {read_only, comment_only} = links.select(getState()).get(id) ?? {};
    if (read_only || comment_only) {
      throw localError('read_only');
    }
    check(task, changes, viewer);
    // A task from another screen's own read needs a row to lay the edit over.
    if (!selectTasksById(getState()).get(id)) {
      dispatch(tasks.put(activeOrgId(getState()), [task]));
    }
    dispatch(
      queue({
        endpoint: taskApi.update,
        input: {...changes, id, base: baseFor(changes, task)},
        record: id,
        needs: [changes.parent_id],
        table: tasks,
        label: i18next.t('tasks.unsent.edit', {title}),
        text: lines(
          changes.title,
          changes.description,
          status && i18next.t(`tasks.statuses.${status}`),
          ...(changes.checklist ?? []).map(lineText),
        ),
        replaces,
      }),
    );
  };
}

/** Ticks or unticks. Checklists merge line by line, so only this line is sent. */
export function tickLine(task: Task, line: ChecklistLine): AppThunk {
  const checklist = [{...line, done: !line.done}];
  return queue({
    endpoint: taskApi.update,
    input: {id: task.id, checklist, base: {checklist: [line]}},
    record: task.id,
    table: tasks,
    label: i18next.t('tasks.unsent.edit', {title: task.title}),
    text: lines(...checklist.map(lineText)),
  });
}

export type ActivityFields = Partial<
  Pick<Activity, 'body' | 'minutes' | 'worked_on'>
>;

type NamedTask = Pick<Task, 'id' | 'title'>;

function describeActivity(
  {title}: NamedTask,
  {body, minutes}: ActivityFields,
): {label: string; text: string} {
  return {
    label: i18next.t('tasks.unsent.activity', {title}),
    text: lines(
      body,
      !!minutes && i18next.t('common.units.minutes', {amount: minutes}),
    ),
  };
}

/** Queues an activity with the time at which it was written, and gives its id. */
export function logActivity(
  task: NamedTask,
  fields: ActivityFields & Partial<Pick<Activity, 'id' | 'mention_ids'>>,
  replaces?: OutboxEntry,
): AppThunk<string> {
  return dispatch => {
    const id = replaces?.record ?? fields.id ?? newId();
    const created_at = replaces?.createdAt ?? new Date().toISOString();
    dispatch(
      queue({
        endpoint: taskLogApi.addActivity,
        input: {...fields, id, task_id: task.id, created_at},
        record: id,
        needs: [task.id],
        ...describeActivity(task, fields),
        replaces,
      }),
    );
    return id;
  };
}

export function correctActivity(
  task: Task,
  {id, ...seen}: ActivityFields & {id: string},
  changes: ActivityFields,
): AppThunk {
  return queue({
    endpoint: taskLogApi.correctActivity,
    input: {...changes, id, task_id: task.id, base: baseFor(changes, seen)},
    record: id,
    needs: [task.id],
    ...describeActivity(task, changes),
  });
}

export function addSignature(
  {id: task_id, title}: Task,
  {signer_name, drawing}: Pick<Signature, 'signer_name' | 'drawing'>,
): AppThunk {
  const [id, created_at] = [newId(), new Date().toISOString()];
  return queue({
    endpoint: taskLogApi.sign,
    input: {id, task_id, created_at, signer_name, drawing},
    record: id,
    needs: [task_id],
    label: i18next.t('tasks.unsent.signature', {title}),
    text: signer_name,
  });
}

export function deleteEntry({id: task_id, title}: Task, id: string): AppThunk {
  return queue({
    endpoint: taskLogApi.deleteEntry,
    input: {id, task_id},
    record: id,
    needs: [task_id],
    label: i18next.t('tasks.unsent.deletion', {title}),
    text: '',
  });
}
