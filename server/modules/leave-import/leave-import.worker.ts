import {serveTasks} from '../../platform/workers/serve-tasks.ts';
import {readLeaveSheet} from './leave-sheet.ts';

const tasks = {readLeaveSheet};

export type LeaveImportTasks = typeof tasks;

serveTasks(tasks);
