import {jobPostingApi} from '../../../contract/services.ts';
import {serveResource} from '../resources/resource-service.ts';
import {openFirst} from '../resources/rules.ts';

export const jobPostings = serveResource(jobPostingApi, 'job_postings', {
  sortKey: row => openFirst(row, row.status === 'open'),
  members: ['assignee_id'],
});
