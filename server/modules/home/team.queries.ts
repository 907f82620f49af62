import {sql} from 'kysely';
import type {Absence} from '../../../contract/leave-calendar.ts';
import type {Caller, MemberReading} from '../../platform/context.ts';
import {prepared} from '../../platform/db/prepared.ts';
import {isInTeam, teamOf, type Team} from '../leave/leave-filters.ts';

const selectReport = prepared((db, {id}: Caller) =>
  db
    .selectFrom('memberships')
    .select('id')
    .where('manager_id', '=', id)
    .limit(sql.lit(1)),
);

export async function hasReports({
  db,
  caller,
}: MemberReading): Promise<boolean> {
  return (await selectReport(db, caller)).length > 0;
}

// The cross join makes SQLite start from the team, not from everyone's leave.
const selectAway = prepared((db, key: Team & {today: string}) =>
  db
    .selectFrom('memberships as m')
    .crossJoin('leave_requests as r')
    .select(['r.membership_id', 'r.start', 'r.end', 'r.half'])
    .where(isInTeam(key))
    .where('m.id', '<>', key.own_id)
    .where('m.active', '=', true)
    .whereRef('r.membership_id', '=', 'm.id')
    .whereRef('r.org_id', '=', 'm.org_id')
    .where('r.status', '=', sql.lit('approved'))
    .where('r.end', '>=', key.today)
    .where('r.start', '<=', key.today)
    .orderBy('m.sort_name')
    .orderBy('r.half', 'desc'),
);

export function teammatesAway(
  {db, caller}: MemberReading,
  today: string,
): Promise<Absence[]> {
  return selectAway(db, {...teamOf(caller), today});
}
