import {serveTasks} from '../../platform/workers/serve-tasks.ts';
import {readTaskSheet} from './task-sheet.ts';

const tasks = {readTaskSheet};

export type TaskImportTasks = typeof tasks;

serveTasks(tasks);
