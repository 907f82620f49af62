import type {Project} from '../../../contract/projects.ts';
import type {TaskEdit} from '../../../contract/tasks-log.ts';
import type {
  QuickTaskDefaults,
  Task,
  TaskStatus,
} from '../../../contract/tasks.ts';

export interface ProjectRow extends Project {
  org_id: string;
  search_text: string;
  sort_name: string;
}

export interface TaskRow extends Task {
  org_id: string;
  /** Everyone who is or was asked to approve it. */
  approver_ids: string[];
  repeat_from: string | null;
  has_successor: boolean;
  /** The task as a list shows it. A page is these, joined. */
  reply_json: string;
  search_text: string;
}

export interface ViewerRow {
  task_id: string;
  /** A member, or a department or project whose heads or members see the task. */
  member_id: string;
  org_id: string;
  tie: number;
  status: TaskStatus;
  due_key: string;
  project_id: string | null;
}

export type CountRow = Pick<ViewerRow, 'member_id' | 'tie' | 'org_id'> &
  Record<TaskStatus, number>;

/** An activity, or with `edit`, a change that someone made. */
export interface EntryRow {
  id: string;
  org_id: string;
  task_id: string;
  author_id: string;
  body: string;
  minutes: number | null;
  edit: Pick<TaskEdit, 'from' | 'to'> | null;
  created_at: string;
  edited_at: string | null;
}

export interface TasksTables {
  projects: ProjectRow;
  project_members: {project_id: string; member_id: string; org_id: string};
  tasks: TaskRow;
  task_viewers: ViewerRow;
  task_counts: CountRow;
  task_entries: EntryRow;
  quick_task_defaults: QuickTaskDefaults & {
    membership_id: string;
    org_id: string;
  };
}
