import {monthBounds} from '../../contract/dates.ts';
import type {ParsedInputOf, ReplyOf} from '../../contract/endpoint.ts';
import type {
  CalendarEntry,
  leaveCalendarApi,
} from '../../contract/leave-calendar.ts';
import {seesRequest, viewerOf} from '../approvals/visibility.ts';
import type {Caller, MemberReading} from '../context.ts';
import {holidaysBetween} from '../holidays/holidays.queries.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {liveStatuses} from './requests.queries.ts';

/**
 * Leave that touches the dates, as far as the caller may know of it. A
 * person's team is their manager, their manager's reports and their own.
 */
export async function calendarEntries(
  context: MemberReading,
  {start, end}: {start: string; end: string},
  teamOf?: Pick<Caller, 'id' | 'manager_id'>,
): Promise<CalendarEntry[]> {
  const heads = teamOf && [teamOf.id, teamOf.manager_id ?? teamOf.id];
  const rows = await context.db
    .selectFrom('leave_requests as r')
    .innerJoin('memberships as m', 'm.id', 'r.membership_id')
    .innerJoin('leave_types as t', 't.id', 'r.leave_type_id')
    .select(['r.id', 'r.membership_id', 'r.start', 'r.end', 'r.half'])
    .select(['r.status', 't.names'])
    .select(seesRequest('r', viewerOf(context)).as('seen'))
    .where('r.org_id', '=', context.caller.org_id)
    .where('r.status', 'in', liveStatuses)
    .where('r.end', '>=', start)
    .where('r.start', '<=', end)
    .where('m.active', '=', true)
    .where(eb =>
      heads
        ? eb('m.id', 'in', heads).or('m.manager_id', 'in', heads)
        : eb.and([]),
    )
    .orderBy('m.sort_name')
    .orderBy('r.start')
    .execute();
  return rows
    .filter(({seen, status}) => seen || status === 'approved')
    .map(({id, status, names, seen, ...absence}) => ({
      ...absence,
      request: seen
        ? {id, type_names: names, pending: status === 'pending'}
        : null,
    }));
}

export async function readMonth(
  context: MemberReading,
  {period, scope}: ParsedInputOf<typeof leaveCalendarApi.month>,
): Promise<ReplyOf<typeof leaveCalendarApi.month>> {
  const {caller} = context;
  const range = monthBounds(period);
  const team = scope === 'team' ? caller : undefined;
  return {
    entries: await calendarEntries(context, range, team),
    holidays: await holidaysBetween(
      context,
      caller.org_id,
      range.start,
      range.end,
    ),
    work_days: (await loadOrganisation(context, caller.org_id)).work_days,
  };
}
