import {jobPostingApi} from '../../../contract/services.ts';
import {serveResource} from '../resources/resource-service.ts';
import {openFirst} from '../resources/rules.ts';
import type {MemberReading} from '../../platform/context.ts';
import {todayOf} from '../../platform/today.ts';

function hasExpired(
  context: MemberReading,
  {closes_on}: {closes_on: string | null},
): boolean {
  return closes_on !== null && closes_on < todayOf(context);
}

const expired = {
  en: 'The time to apply is over. To reopen the posting, move that date first.',
  tr: 'Başvuru süresi doldu. İlanı yeniden açmak için önce son başvuru tarihini ileri alın.',
};

export const jobPostings = serveResource(jobPostingApi, 'job_postings', {
  sortKey: row => openFirst(row, row.status === 'open'),
  members: ['assignee_id'],
  fixed: (context, row) =>
    hasExpired(context, row)
      ? {fields: ['status'], reason: expired}
      : undefined,
  derive: async context => row =>
    hasExpired(context, row) ? {status: 'closed'} : {},
});
