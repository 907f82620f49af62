export {type ShownEntry, type TaskLog, useTaskLog} from './task-log';
export {
  correctActivity,
  createTask,
  editTask,
  logActivity,
} from './tasks.effects';
export * from './tasks.hooks';
export {mostListed} from './tasks.loading';
export type {ShownTask} from './tasks.selectors';
export {useViewer as useTaskViewer} from '../session';
