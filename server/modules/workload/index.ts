import {projectApi} from '../../../contract/projects.ts';
import {heavyRead, read} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {exportWorkload, listWorkload} from './workload.ts';

export const workloadModule: Module = {
  routes: [
    read(projectApi.workload, listWorkload),
    heavyRead(projectApi.exportWorkload, exportWorkload),
  ],
};
