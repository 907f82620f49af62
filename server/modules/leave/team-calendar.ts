import {addDays, monthBounds} from '../../../contract/dates.ts';
import type {WorkplaceFilter} from '../../../contract/departments.ts';
import type {ParsedInputOf, ReplyOf} from '../../../contract/endpoint.ts';
import type {
  CalendarEntry,
  leaveCalendarApi,
} from '../../../contract/leave-calendar.ts';
import {spansOverlap, type LeaveSpan} from '../../../contract/leave-spans.ts';
import {seesRequest, viewerOf, type Viewer} from '../approvals/visibility.ts';
import type {Caller, MemberReading} from '../../platform/context.ts';
import {preparedByShape, type Params} from '../../platform/db/prepared.ts';
import {indexBy} from '../../platform/index-by.ts';
import {holidaysBetween} from '../holidays/holidays.queries.ts';
import {worksIn} from '../members/workplace.queries.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {
  isInTeam,
  periodOf,
  teamOf,
  touches,
  type Period,
  type Team,
} from './leave-filters.ts';
import {mergeAbsences} from './merge-absences.ts';
import {liveStatuses} from './requests.queries.ts';

interface Shape {
  ofTeam: boolean;
  byDepartment: boolean;
  bySite: boolean;
}

// A cross join makes SQLite start from the table that is named first.
const findEntries = preparedByShape(
  (
    db,
    {ofTeam, byDepartment, bySite}: Shape,
    param: Params<
      Viewer &
        Period &
        Team &
        Record<'org_id' | 'department_id' | 'site', string>
    >,
  ) =>
    (ofTeam
      ? db
          .selectFrom('memberships as m')
          .crossJoin('leave_requests as r')
          .where(isInTeam(param))
          .whereRef('r.org_id', '=', 'm.org_id')
      : db
          .selectFrom('leave_requests as r')
          .crossJoin('memberships as m')
          .where('r.org_id', '=', param('org_id'))
    )
      .innerJoin('leave_types as t', 't.id', 'r.leave_type_id')
      .select(['r.id', 'r.membership_id', 'r.start', 'r.end', 'r.half'])
      .select([
        'r.from_noon',
        'r.from_time',
        'r.to_time',
        'r.status',
        't.names',
      ])
      .select(seesRequest('r', param).as('seen'))
      .whereRef('r.membership_id', '=', 'm.id')
      .where('r.status', 'in', liveStatuses)
      .where(touches(param))
      .where('m.active', '=', true)
      .where(
        worksIn('m', {
          department_id: byDepartment ? param('department_id') : undefined,
          site: bySite ? param('site') : undefined,
        }),
      )
      .orderBy('m.sort_name')
      .orderBy('m.id')
      .orderBy('r.start'),
);

/** Leave that touches the dates, as far as the caller may know of it. */
async function calendarEntries(
  context: MemberReading,
  {start, end}: {start: string; end: string},
  inTeamOf?: Pick<Caller, 'id' | 'manager_id'>,
  {department_id = '', site = ''}: WorkplaceFilter = {},
): Promise<CalendarEntry[]> {
  const {db, caller} = context;
  const shape = {
    ofTeam: inTeamOf !== undefined,
    byDepartment: department_id !== '',
    bySite: site !== '',
  };
  const rows = await findEntries(db, shape, {
    department_id,
    site,
    ...viewerOf(context),
    ...periodOf(start, end),
    ...teamOf(inTeamOf ?? caller),
    org_id: caller.org_id,
  });
  const entries = rows
    .filter(({seen, status}) => seen || status === 'approved')
    .map(({id, status, names, seen, ...absence}) => ({
      ...absence,
      request: seen
        ? {id, type_names: names, pending: status === 'pending'}
        : null,
    }));
  return [...indexBy(entries, entry => entry.membership_id).values()].flatMap(
    own =>
      [
        ...own.filter(entry => entry.request),
        ...mergeAbsences(own.filter(entry => !entry.request)),
      ].sort((a, b) => a.start.localeCompare(b.start)),
  );
}

export async function teammatesAwayDuring(
  context: MemberReading,
  leave: LeaveSpan,
  owner: Pick<Caller, 'id' | 'manager_id'>,
): Promise<CalendarEntry[]> {
  const entries = await calendarEntries(context, leave, owner);
  return entries.filter(
    entry => entry.membership_id !== owner.id && spansOverlap(entry, leave),
  );
}

export async function readMonth(
  context: MemberReading,
  {
    period = '',
    week_from,
    scope,
    ...workplace
  }: ParsedInputOf<typeof leaveCalendarApi.month>,
): Promise<ReplyOf<typeof leaveCalendarApi.month>> {
  const {caller} = context;
  const range = week_from
    ? {start: week_from, end: addDays(week_from, 6)}
    : monthBounds(period);
  const team = scope === 'team' ? caller : undefined;
  return {
    entries: await calendarEntries(context, range, team, workplace),
    holidays: await holidaysBetween(
      context,
      caller.org_id,
      range.start,
      range.end,
    ),
    work_days: (await loadOrganisation(context, caller.org_id)).work_days,
  };
}
