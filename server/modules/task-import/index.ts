import {taskImportApi} from '../../../contract/task-import.ts';
import {staged} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {importTasks} from './task-import.service.ts';

export const taskImportModule: Module = {
  routes: [staged(taskImportApi.import, importTasks, {concurrent: true})],
};
