import {sql} from 'kysely';
import {dateIn} from '../../../contract/dates.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {
  statisticsApi,
  TaskStatistics,
} from '../../../contract/performance.ts';
import {endOfDate, startOfDate} from '../../../contract/tasks-dates.ts';
import {openStatuses, workingStatuses} from '../../../contract/tasks.ts';
import type {MemberReading} from '../../platform/context.ts';
import {forbidden} from '../../platform/http/refusal.ts';
import {scopeRelations} from '../tasks/task-relations.ts';
import {callerMayEvaluate} from './evaluators.ts';

/** Only the person described learns anything of their other organisations. */
async function coveredMemberships(
  context: MemberReading,
  id: string,
): Promise<{id: string; time_zone: string}[]> {
  const {db, caller} = context;
  if (id === caller.id) {
    return db
      .selectFrom('memberships as m')
      .innerJoin('organisations as o', 'o.id', 'm.org_id')
      .select(['m.id', 'o.time_zone'])
      .where('m.user_id', '=', caller.user_id)
      .where('m.active', '=', true)
      .execute();
  }
  if (!(await callerMayEvaluate(context, id))) {
    throw forbidden();
  }
  return [{id, time_zone: caller.time_zone}];
}

const dated = sql<string>`(select coalesce(due_at, created_at) from tasks where id = task_id)`;

export async function taskStatistics(
  context: MemberReading,
  {id, from, to}: ParsedInputOf<typeof statisticsApi.get>,
): Promise<TaskStatistics> {
  const covered = await coveredMemberships(context, id);
  const totals = {organisations: covered.length, done: 0, open: 0, overdue: 0};
  for (const {id: memberId, time_zone} of covered) {
    const today = startOfDate(dateIn(context.now, time_zone), time_zone);
    const groups = await context.db
      .selectFrom('task_viewers')
      .select([
        'status',
        sql<number>`count(*)`.as('total'),
        sql<number>`count(*) filter (where due_key < ${today})`.as('past'),
      ])
      .where('member_id', '=', memberId)
      .where('tie', 'in', scopeRelations.mine)
      .$if(from !== undefined, rows =>
        rows.where(dated, '>=', startOfDate(from ?? '', time_zone)),
      )
      .$if(to !== undefined, rows =>
        rows.where(dated, '<=', endOfDate(to ?? '', time_zone)),
      )
      .groupBy('status')
      .execute();
    for (const {status, total, past} of groups) {
      totals.done += status === 'done' ? total : 0;
      totals.open += openStatuses.includes(status) ? total : 0;
      totals.overdue += workingStatuses.includes(status) ? past : 0;
    }
  }
  return totals;
}
