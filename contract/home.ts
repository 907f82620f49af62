import * as z from 'zod';
import {announcementSummary} from './announcements.ts';
import {pendingApproval, requestStatus, waitingRequest} from './approvals.ts';
import {editEndpoint} from './edits.ts';
import {endpoint} from './endpoint.ts';
import {flag, id} from './fields.ts';
import {holiday} from './holidays.ts';
import {leaveBalance} from './leave-balances.ts';
import {absence} from './leave-calendar.ts';
import {rolesAllow, type Access, type Role} from './roles.ts';
import {task, taskStatuses} from './tasks.ts';

export const quickActionKeys = [
  'quick_task',
  'request_leave',
  'record_overtime',
  'payslips',
  'new_task',
  'assistant',
  'request_vehicle',
  'team_calendar',
  'workload',
  'projects',
  'new_announcement',
  'messages',
  'address_book',
  'portal',
  'services',
  'quality',
  'performance',
] as const;

export type QuickActionKey = (typeof quickActionKeys)[number];

const restricted: Partial<Record<QuickActionKey, Access>> = {
  workload: ['manager'],
  new_announcement: ['admin'],
};

export function mayUseQuickAction(
  key: QuickActionKey,
  roles: readonly Role[],
): boolean {
  return rolesAllow(restricted[key] ?? 'member', roles);
}

/** What someone has until they make a choice of their own. */
export function defaultQuickActions(roles: readonly Role[]): QuickActionKey[] {
  if (roles.includes('admin')) {
    return ['new_announcement', 'team_calendar', 'quick_task', 'request_leave'];
  }
  return roles.includes('manager')
    ? ['new_task', 'workload', 'team_calendar', 'request_leave']
    : ['quick_task', 'request_leave', 'record_overtime', 'payslips'];
}

const quickActions = z.array(
  z.object({action_key: z.enum(quickActionKeys), position: z.number()}),
);

const taskOverview = z.object({
  task_counts: z.record(z.enum(taskStatuses), z.number()),
  /** The first five that are to do or in progress, by due time. */
  next_tasks: z.array(task),
});

export type TaskOverview = z.output<typeof taskOverview>;

const home = taskOverview.extend({
  /** Only when asked for, and only for someone with direct reports. */
  team_tasks: taskOverview.nullable(),
  pending_approvals: z.number(),
  oldest_approvals: z.array(pendingApproval),
  waiting_requests: z.array(waitingRequest),
  leave_balances: z.array(leaveBalance),
  next_leave: absence
    .omit({membership_id: true})
    .extend({id, days: z.number(), status: requestStatus})
    .nullable(),
  next_holiday: holiday.nullable(),
  /** Teammates on approved leave today. */
  away_today: z.array(absence),
  announcements: z.array(announcementSummary),
  /** Pinned, or still to be confirmed by the caller. */
  prominent_announcements: z.array(announcementSummary),
  quick_actions: quickActions,
});

export type Home = z.output<typeof home>;

export const homeApi = {
  get: endpoint({
    method: 'GET',
    path: '/home',
    summary: "Everything on my home page; with `team`, my team's tasks too",
    access: 'member',
    input: z.object({team: flag.optional()}),
    reply: home,
    topics: [
      'tasks',
      'approvals',
      'leave',
      'absences',
      'holidays',
      'announcements',
      'quick_actions',
      'members',
    ],
  }),
  saveQuickActions: editEndpoint({
    method: 'PUT',
    path: '/quick-actions',
    summary: 'Set my quick actions in this organisation, in order',
    access: 'member',
    input: z.object({
      action_keys: z
        .array(z.enum(quickActionKeys))
        .max(quickActionKeys.length)
        .overwrite(keys => [...new Set(keys)]),
    }),
    reply: z.object({quick_actions: quickActions}),
    topics: ['quick_actions'],
    labels: {action_keys: {en: 'Quick actions', tr: 'Hızlı işlemler'}},
  }),
};
