import {sql} from 'kysely';
import {dateIn} from '../../../contract/dates.ts';
import type {TaskStatistics} from '../../../contract/performance.ts';
import {startOfDate} from '../../../contract/tasks-dates.ts';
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

export async function taskStatistics(
  context: MemberReading,
  {id}: {id: string},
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
