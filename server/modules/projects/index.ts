import {projectApi} from '../../../contract/projects.ts';
import {edit, read, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {
  listProjectNames,
  listProjects,
  showProject,
} from './projects.queries.ts';
import {
  changeProject,
  createProject,
  searchColumns,
} from './projects.service.ts';
import {recomputeColumns} from '../../platform/db/every-row.ts';
import {leaversProjects} from './leavers.ts';

export const projectsModule: Module = {
  routes: [
    read(projectApi.names, listProjectNames),
    read(projectApi.list, listProjects),
    read(projectApi.get, showProject),
    write(projectApi.create, createProject),
    edit(projectApi.update, {
      current: showProject,
      save: changeProject,
    }),
  ],
  rebuildDerived: ({db}) => recomputeColumns(db, 'projects', searchColumns),
  leaving: {projects: leaversProjects},
};
