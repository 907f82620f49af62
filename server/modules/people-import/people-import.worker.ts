import {serveTasks} from '../../platform/workers/serve-tasks.ts';
import {readPeopleSheet} from './people-sheet.ts';

const tasks = {readPeopleSheet};

export type ImportTasks = typeof tasks;

serveTasks(tasks);
