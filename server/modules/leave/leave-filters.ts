import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {addDays} from '../../../contract/dates.ts';
import {maxLeaveLength} from '../../../contract/leave.ts';
import type {Caller} from '../../platform/context.ts';
import type {Params} from '../../platform/db/prepared.ts';
import {ledBy} from '../members/managers.queries.ts';

export interface Period {
  start: string;
  end: string;
  /** No request that touches the period can end later. */
  latest_end: string;
}

export function periodOf(start: string, end: string): Period {
  return {start, end, latest_end: addDays(end, maxLeaveLength)};
}

/**
 * The request `r` touches the period. Its start is written as an expression, so
 * that SQLite does not read the index on start from the organisation's first day.
 */
export function touches(param: Params<Period>): RawBuilder<SqlBool> {
  return sql`r."end" between ${param('start')} and ${param('latest_end')} and r.start || '' <= ${param('end')}`;
}

export interface Team {
  own_id: string;
  head_id: string;
}

export function teamOf({
  id,
  manager_id,
}: Pick<Caller, 'id' | 'manager_id'>): Team {
  return {own_id: id, head_id: manager_id ?? id};
}

/** The member `m` is in a person's team: their manager, that one's reports, and those whom they lead. */
export function isInTeam(param: Params<Team>): RawBuilder<SqlBool> {
  return sql`m.id in (select id from memberships
    where id = ${param('head_id')} or manager_id = ${param('head_id')}
    union all ${ledBy(param('own_id'))})`;
}
