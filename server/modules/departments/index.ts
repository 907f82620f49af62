import {departmentApi} from '../../../contract/departments.ts';
import {wholeList} from '../../platform/db/paging.ts';
import {edit, read, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {loadDepartments, rebuildTrees} from './departments.queries.ts';
import {
  addDepartment,
  changeDepartment,
  loadDepartment,
  removeDepartment,
} from './departments.service.ts';
import {leaversDepartments} from './leavers.ts';

export const departmentsModule: Module = {
  routes: [
    read(departmentApi.list, async context => {
      const all = await loadDepartments(context, context.caller.org_id);
      return wholeList([...all.values()]);
    }),
    write(departmentApi.create, addDepartment),
    edit(departmentApi.update, {
      current: loadDepartment,
      save: changeDepartment,
    }),
    write(departmentApi.remove, removeDepartment),
  ],
  rebuildDerived: rebuildTrees,
  leaving: {departments: leaversDepartments},
};
