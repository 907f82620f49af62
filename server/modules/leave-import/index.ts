import {leaveImportApi} from '../../../contract/leave-import.ts';
import {staged} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {importLeave} from './leave-import.service.ts';

export const leaveImportModule: Module = {
  routes: [staged(leaveImportApi.import, importLeave)],
};
