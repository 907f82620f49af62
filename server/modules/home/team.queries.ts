import {sql} from 'kysely';
import type {Absence} from '../../../contract/leave-calendar.ts';
import type {Caller, MemberReading} from '../../platform/context.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {isInTeam, teamOf, type Team} from '../leave/leave-filters.ts';
import {mergeAbsences} from '../leave/merge-absences.ts';
import {ledBy} from '../members/managers.queries.ts';

const selectReport = prepared((db, param: Params<Caller>) =>
  db
    .selectFrom('memberships')
    .select('id')
    .where(sql<boolean>`id in (${ledBy(param('id'))} limit 1)`)
    .limit(sql.lit(1)),
);

export async function hasReports({
  db,
  caller,
}: MemberReading): Promise<boolean> {
  return (await selectReport(db, caller)).length > 0;
}

// The cross join makes SQLite start from the team, not from everyone's leave.
const selectAway = prepared((db, param: Params<Team & {today: string}>) =>
  db
    .selectFrom('memberships as m')
    .crossJoin('leave_requests as r')
    .select(['r.membership_id', 'r.start', 'r.end', 'r.half', 'r.from_noon'])
    .where(isInTeam(param))
    .where('m.id', '<>', param('own_id'))
    .where('m.active', '=', true)
    .whereRef('r.membership_id', '=', 'm.id')
    .whereRef('r.org_id', '=', 'm.org_id')
    .where('r.status', '=', sql.lit('approved'))
    .where('r.from_time', 'is', null)
    .where('r.end', '>=', param('today'))
    .where('r.start', '<=', param('today'))
    .orderBy('m.sort_name')
    .orderBy('r.half', 'desc'),
);

export async function teammatesAway(
  {db, caller}: MemberReading,
  today: string,
): Promise<Absence[]> {
  return mergeAbsences(await selectAway(db, {...teamOf(caller), today}));
}
