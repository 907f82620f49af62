import {serveTasks} from '../../../platform/workers/serve-tasks.ts';
import {drawReport} from './draw-report.ts';

const tasks = {drawReport};

export type ReportTasks = typeof tasks;

serveTasks(tasks);
