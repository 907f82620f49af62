import {addDays} from './dates.ts';
import type {Phrase} from './language.ts';
import {dueOn} from './tasks-dates.ts';
import {noSeries, seriesAfter} from './tasks-series.ts';
import {
  normalPriority,
  type QuickTaskDefaults,
  type Task,
  type TaskChanges,
  type TaskStatus,
} from './tasks.ts';

/** A member, and what they know of who reports to whom. */
export interface TaskViewer {
  id: string;
  /** As their manager, or as the head of a department above them. */
  leads(memberId: string): boolean;
}

/** The people whose task it is. */
export function responsibleFor(
  task: Pick<Task, 'assignee_ids' | 'creator_id'>,
): string[] {
  return task.assignee_ids.length > 0 ? task.assignee_ids : [task.creator_id];
}

/** Who sees a task, apart from its approvers, whom only the server knows. */
export function sightOf(
  viewer: TaskViewer,
  projects: {id: string; joined: boolean}[],
): (task: Task) => boolean {
  const joined = new Set(
    projects.filter(each => each.joined).map(({id}) => id),
  );
  return ({project_id, creator_id, assignee_ids}) =>
    joined.has(project_id ?? '') ||
    [creator_id, ...assignee_ids].some(
      id => id === viewer.id || viewer.leads(id),
    );
}

/** What asking for a status gives: "done" may have to wait for approval. */
export function statusAfter(
  task: Pick<Task, 'status' | 'needs_approval'>,
  wanted: TaskStatus,
): TaskStatus {
  if (wanted !== 'done' && wanted !== 'awaiting_approval') {
    return wanted;
  }
  return task.needs_approval && task.status !== 'done'
    ? 'awaiting_approval'
    : 'done';
}

/** What a new task is before its fields are applied with `changedTask`. */
export function blankTask(id: string, creatorId: string, now: string): Task {
  return {
    id,
    number: null,
    project_id: null,
    parent_id: null,
    title: '',
    description: '',
    assignee_ids: [],
    creator_id: creatorId,
    status: 'todo',
    priority: normalPriority,
    due_at: null,
    needs_approval: false,
    approval_required_by: null,
    ...noSeries,
    checklist: [],
    labels: [],
    total_minutes: 0,
    subtask_count: 0,
    subtasks_done: 0,
    created_at: now,
    updated_at: now,
  };
}

/** A task after someone's edit, on the server and on a phone that is offline. */
export function changedTask<Row extends Task>(
  task: Row,
  changes: TaskChanges,
  editorId: string,
): Row {
  const next = {...task, ...changes};
  const {needs_approval, status} = next;
  return {
    ...next,
    ...seriesAfter(task, changes),
    status: statusAfter({needs_approval, status: task.status}, status),
    approval_required_by: needs_approval
      ? (task.approval_required_by ?? editorId)
      : null,
  };
}

/**
 * Whoever required approval can lift it. So can their manager, unless the task
 * is that manager's to do. Cancelling also ends it, so it takes the same right.
 */
export function mayLiftApproval(task: Task, viewer: TaskViewer): boolean {
  const requiredBy = task.approval_required_by;
  return (
    requiredBy === null ||
    requiredBy === viewer.id ||
    (viewer.leads(requiredBy) && !responsibleFor(task).includes(viewer.id))
  );
}

export interface EditProblem {
  code:
    | 'approval_required'
    | 'approval_not_needed'
    | 'repeat_needs_due'
    | 'series_ends_early';
  field: keyof TaskChanges;
  phrase: Phrase;
}

/** Why an edit would be refused, as far as the task alone can tell. */
export function editProblem(
  task: Task,
  changes: TaskChanges,
  viewer: TaskViewer,
): EditProblem | undefined {
  const next = {...task, ...changes};
  if (!next.needs_approval && !mayLiftApproval(task, viewer)) {
    return {
      code: 'approval_required',
      field: 'needs_approval',
      phrase: {
        en: 'Only the person who required approval can lift it, or their manager if the task is not theirs to do.',
        tr: 'Onay şartını yalnızca bu şartı koyan kişi ya da, görevin sorumlusu değilse, onun yöneticisi kaldırabilir.',
      },
    };
  }
  const moves = next.status !== task.status;
  if (moves && next.status === 'cancelled' && !mayLiftApproval(task, viewer)) {
    return {
      code: 'approval_required',
      field: 'status',
      phrase: {
        en: 'This task needs approval, so you cannot cancel it. Ask the person who required approval, or their manager.',
        tr: 'Onay gerektiren bu görevi iptal edemezsiniz. Onay şartını koyan kişiye ya da onun yöneticisine başvurun.',
      },
    };
  }
  if (moves && next.status === 'awaiting_approval' && !next.needs_approval) {
    return {
      code: 'approval_not_needed',
      field: 'status',
      phrase: {
        en: 'This task needs no approval. Mark it as done.',
        tr: 'Bu görev onay gerektirmiyor. Tamamlandı olarak işaretleyin.',
      },
    };
  }
  if (next.repeat && !next.due_at) {
    return {
      code: 'repeat_needs_due',
      field: 'due_at',
      phrase: {
        en: 'A repeating task needs a due date.',
        tr: 'Tekrarlanan görev için son tarih seçin.',
      },
    };
  }
  const lastDate = next.repeat && changes.repeat_until;
  if (lastDate && lastDate < (next.due_at ?? '').slice(0, 10)) {
    return {
      code: 'series_ends_early',
      field: 'repeat_until',
      phrase: {
        en: 'The series cannot end before this task is due.',
        tr: 'Tekrar, bu görevin son tarihinden önce bitemez.',
      },
    };
  }
  return undefined;
}

/** Everything but the title of a quick task made today. */
export function quickTaskFields(
  {project_id, assignee_id, priority, due_offset_days}: QuickTaskDefaults,
  me: {id: string; time_zone: string},
  today: string,
): Pick<Task, 'project_id' | 'assignee_ids' | 'priority' | 'due_at'> {
  return {
    project_id,
    assignee_ids: [assignee_id ?? me.id],
    priority,
    due_at:
      due_offset_days === null
        ? null
        : dueOn(addDays(today, due_offset_days), null, me.time_zone),
  };
}
