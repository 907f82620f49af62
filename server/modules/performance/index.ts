import {statisticsApi} from '../../../contract/performance.ts';
import {read} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {evaluations} from './evaluations.ts';
import {goals} from './goals.ts';
import {jobAnalyses} from './job-analyses.ts';
import {taskStatistics} from './statistics.ts';
import {rebuildResources} from '../resources/resources.queries.ts';

export const performanceModule: Module = {
  routes: [
    ...evaluations.routes,
    ...goals.routes,
    ...jobAnalyses.routes,
    read(statisticsApi.get, taskStatistics),
  ],
  rebuildDerived: tx => rebuildResources(tx, [evaluations, goals, jobAnalyses]),
};
