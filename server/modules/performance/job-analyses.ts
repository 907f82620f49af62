import {jobAnalysisApi} from '../../../contract/performance.ts';
import {sortKey} from '../../../contract/text.ts';
import {serveResource} from '../resources/resource-service.ts';

export const jobAnalyses = serveResource(jobAnalysisApi, 'job_analyses', {
  sortKey: row => sortKey(row.position),
  ascending: true,
});
