import type {
  evaluationApi,
  goalApi,
  jobAnalysisApi,
  TaskStatistics,
} from '../../../contract/performance.ts';
import type {RowOf} from './resources.ts';

export interface PerformanceTables {
  evaluations: RowOf<typeof evaluationApi> & {
    evaluator_id: string;
    statistics: TaskStatistics | null;
  };
  goals: RowOf<typeof goalApi> & {membership_id: string};
  job_analyses: RowOf<typeof jobAnalysisApi>;
}
