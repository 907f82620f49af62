import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Home, homeApi} from '../../../contract/home.ts';
import type {Task} from '../../../contract/tasks.ts';
import {
  latestAnnouncements,
  prominentAnnouncements,
} from '../announcements/announcements.queries.ts';
import {countPending, listOwnWaiting, listPending} from '../approvals/inbox.ts';
import {isProminent} from '../../../contract/leave-balances.ts';
import type {MemberReading} from '../../platform/context.ts';
import {together} from '../../platform/db/together.ts';
import {nextHoliday} from '../holidays/holidays.queries.ts';
import {nextLeave} from '../leave/away.ts';
import {leaveBalances} from '../leave/balances.ts';
import {todayOf} from '../../platform/today.ts';
import {countByStatus} from '../tasks/task-counts.ts';
import {nextDue} from '../tasks/task-lists.ts';
import {loadQuickActions} from './quick-actions.ts';
import {hasReports, teammatesAway} from './team.queries.ts';

const approvalsShown = 3;
const ownRequestsShown = 5;

async function teamTasks(context: MemberReading): Promise<Task[] | null> {
  return (await hasReports(context)) ? nextDue(context, 'team') : null;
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
  const {counts, ofTeam, inbox, ...rest} = await together({
    counts: countByStatus(context),
    next_tasks: nextDue(context, 'mine'),
    ofTeam: team ? teamTasks(context) : null,
    inbox: approvals(context),
    waiting_requests: listOwnWaiting(context, ownRequestsShown),
    leave_balances: leaveBalances(context, caller.id).then(balances =>
      balances.filter(isProminent),
    ),
    next_leave: nextLeave(context, caller, today),
    next_holiday: nextHoliday(context, caller.org_id, today),
    away_today: teammatesAway(context, today),
    announcements: latestAnnouncements(context),
    prominent_announcements: prominentAnnouncements(context),
    quick_actions: loadQuickActions(context),
  });
  return {
    ...rest,
    ...inbox,
    task_counts: counts.mine,
    team_tasks: ofTeam && {task_counts: counts.team, next_tasks: ofTeam},
  };
}
