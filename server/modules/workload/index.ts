import {projectApi} from '../../../contract/projects.ts';
import {read} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {exportWorkload, listWorkload} from './workload.ts';

export const workloadModule: Module = {
  routes: [
    read(projectApi.workload, listWorkload),
    read(projectApi.exportWorkload, exportWorkload),
  ],
};
