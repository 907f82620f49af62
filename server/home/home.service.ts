import type {ParsedInputOf} from '../../contract/endpoint.ts';
import type {Home, homeApi, TaskOverview} from '../../contract/home.ts';
import type {TaskScope} from '../../contract/tasks.ts';
import {
  latestAnnouncements,
  prominentAnnouncements,
} from '../announcements/announcements.queries.ts';
import {countPending, listOwnWaiting, listPending} from '../approvals/inbox.ts';
import type {MemberReading} from '../context.ts';
import {nextHoliday} from '../holidays/holidays.queries.ts';
import {nextLeave} from '../leave/away.ts';
import {leaveBalances} from '../leave/balances.ts';
import {todayOf} from '../leave/today.ts';
import {countByStatus, nextDue} from '../tasks/task-lists.ts';
import {loadQuickActions} from './quick-actions.ts';
import {hasReports, teammatesAway} from './team.queries.ts';

const approvalsShown = 3;
const ownRequestsShown = 5;

async function taskOverview(
  context: MemberReading,
  scope: TaskScope,
): Promise<TaskOverview> {
  return {
    task_counts: await countByStatus(context, scope),
    next_tasks: await nextDue(context, scope),
  };
}

async function approvals(
  context: MemberReading,
): Promise<Pick<Home, 'pending_approvals' | 'oldest_approvals'>> {
  const count = await countPending(context);
  const page =
    count > 0 ? await listPending(context, {limit: approvalsShown}) : null;
  return {pending_approvals: count, oldest_approvals: page?.items ?? []};
}

/** Each figure comes from the code behind the list that it opens. */
export async function readHome(
  context: MemberReading,
  {team}: ParsedInputOf<typeof homeApi.get>,
): Promise<Home> {
  const {caller} = context;
  const today = todayOf(context);
  return {
    ...(await taskOverview(context, 'mine')),
    team_tasks:
      team && (await hasReports(context))
        ? await taskOverview(context, 'team')
        : null,
    ...(await approvals(context)),
    waiting_requests: await listOwnWaiting(context, ownRequestsShown),
    leave_balances: await leaveBalances(context, caller.id),
    next_leave: await nextLeave(context, caller, today),
    next_holiday: await nextHoliday(context, caller.org_id, today),
    away_today: await teammatesAway(context, today),
    announcements: await latestAnnouncements(context),
    prominent_announcements: await prominentAnnouncements(context),
    quick_actions: await loadQuickActions(context),
  };
}
