import {monthBounds} from '../../../contract/dates.ts';
import type {ParsedInputOf, ReplyOf} from '../../../contract/endpoint.ts';
import type {
  CalendarEntry,
  leaveCalendarApi,
} from '../../../contract/leave-calendar.ts';
import {seesRequest, viewerOf, type Viewer} from '../approvals/visibility.ts';
import type {Caller, MemberReading} from '../../platform/context.ts';
import {preparedByShape, type Params} from '../../platform/db/prepared.ts';
import {holidaysBetween} from '../holidays/holidays.queries.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {
  isInTeam,
  periodOf,
  teamOf,
  touches,
  type Period,
  type Team,
} from './leave-filters.ts';
import {liveStatuses} from './requests.queries.ts';

// A cross join makes SQLite start from the table that is named first.
const findEntries = preparedByShape(
  (
    db,
    ofTeam: boolean,
    param: Params<Viewer & Period & Team & {org_id: string}>,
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
      .select(['r.status', 't.names'])
      .select(seesRequest('r', param).as('seen'))
      .whereRef('r.membership_id', '=', 'm.id')
      .where('r.status', 'in', liveStatuses)
      .where(touches(param))
      .where('m.active', '=', true)
      .orderBy('m.sort_name')
      .orderBy('r.start'),
);

/** Leave that touches the dates, as far as the caller may know of it. */
export async function calendarEntries(
  context: MemberReading,
  {start, end}: {start: string; end: string},
  inTeamOf?: Pick<Caller, 'id' | 'manager_id'>,
): Promise<CalendarEntry[]> {
  const {db, caller} = context;
  const rows = await findEntries(db, inTeamOf !== undefined, {
    ...viewerOf(context),
    ...periodOf(start, end),
    ...teamOf(inTeamOf ?? caller),
    org_id: caller.org_id,
  });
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
