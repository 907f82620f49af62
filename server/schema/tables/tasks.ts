import type {Project} from '../../../contract/projects.ts';
import type {
  Deletion,
  LogEntry,
  Signature,
  TaskEdit,
} from '../../../contract/tasks-log.ts';
import type {TaskTemplate} from '../../../contract/tasks-templates.ts';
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
  /** The due time that its series gave it. Moving this one task leaves it as it is. */
  planned_at: string | null;
  has_successor: boolean;
  /** Null for a successor that was made before its id was kept. */
  successor_id: string | null;
  /** The task as a list shows it. A page is these, joined. */
  reply_json: string;
  search_text: string;
  /** Its labels, folded, for the filter. */
  label_keys: string;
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

/** An entry of a task's log. A signature's `body` is the name of its signer. */
export interface EntryRow {
  id: string;
  org_id: string;
  task_id: string;
  author_id: string;
  kind: LogEntry['kind'];
  body: string;
  minutes: number | null;
  worked_on: string | null;
  details:
    | Pick<Signature, 'drawing'>
    | Pick<Deletion, 'was' | 'minutes' | 'deleted_at'>
    | null;
  edit: Pick<TaskEdit, 'from' | 'to'> | null;
  created_at: string;
  edited_at: string | null;
  mention_ids: string[] | null;
}

/** Someone who follows a task without being its creator or assignee, or who has stopped. */
export interface FollowerRow {
  task_id: string;
  member_id: string;
  org_id: string;
  follows: boolean;
  /** False when a comment or a mention made them a follower. */
  chosen: boolean;
}

export const copiedFields = [
  'id',
  'parent_id',
  'title',
  'description',
  'priority',
  'needs_approval',
  'checklist',
  'labels',
  'due_at',
] as const;

export type CopiedTask = Pick<Task, (typeof copiedFields)[number]>;

/** A task's subtasks on every level, each after its parent. */
export interface Branch<Subtask = CopiedTask> extends Pick<
  Task,
  'id' | 'due_at'
> {
  subtasks: Subtask[];
}

export interface TemplateRow extends TaskTemplate {
  org_id: string;
  sort_name: string;
  branch: Branch;
}

/** One searchable text of a task: its own wording, an entry of its log, or a file's name. */
export interface SearchTextRow {
  task_id: string;
  /** The task or entry. For a file, the one that it is attached to. */
  source_id: string;
  kind: 'task' | 'log' | 'file';
  created_at: string;
  terms: string;
}

export interface TasksTables {
  search_texts: SearchTextRow;
  projects: ProjectRow;
  project_members: {project_id: string; member_id: string; org_id: string};
  tasks: TaskRow;
  task_viewers: ViewerRow;
  task_counts: CountRow;
  task_entries: EntryRow;
  task_followers: FollowerRow;
  task_mornings: {org_id: string; sent_on: string};
  task_templates: TemplateRow;
  quick_task_defaults: QuickTaskDefaults & {
    membership_id: string;
    org_id: string;
  };
}
