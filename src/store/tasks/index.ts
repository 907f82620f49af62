export {editTasks, handOver, type ManyEdited} from './edit-many';
export {useMinutesLogged} from './my-time';
export {useTaskPeople} from './task-people';
export {type ShownEntry, type TaskLog, useTaskLog} from './task-log';
export {
  addSignature,
  correctActivity,
  createTask,
  deleteEntry,
  editTask,
  logActivity,
  tickLine,
} from './tasks.effects';
export * from './tasks.hooks';
export {useStoredTaskHits} from './tasks.search';
export * from './timer';
export {mostListed} from './tasks.loading';
export type {ShownTask} from './tasks.selectors';
