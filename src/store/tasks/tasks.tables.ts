import type {TaskRecord} from '../../../contract/tasks-log.ts';
import type {Task, TaskDetail} from '../../../contract/tasks.ts';
import {defineTable} from '../tables';

export const tasks = defineTable<Task>('tasks');

export interface StoredRecord extends TaskRecord {
  /** When it was asked for. What was delivered since is laid over it. */
  fetchedAt: number;
}

/** The log and the files of tasks that are mine, or that were opened. */
export const records = defineTable<StoredRecord>('task-records');

export type TaskLinks = Pick<
  TaskDetail,
  'id' | 'parent' | 'steps' | 'read_only' | 'comment_only'
>;

/** What only the reply about a single task says. */
export const links = defineTable<TaskLinks>('task-links');
