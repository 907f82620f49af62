import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {addDays} from '../../../contract/dates.ts';
import {maxLeaveLength} from '../../../contract/leave.ts';
import type {Caller} from '../../platform/context.ts';

// Plain values, so that they can fill the slots of a prepared query.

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
 * The request `r` touches the period. As an expression, its start cannot draw
 * SQLite to an index that would be read from the organisation's first day.
 */
export function touches({start, end, latest_end}: Period): RawBuilder<SqlBool> {
  return sql`r."end" between ${start} and ${latest_end} and r.start || '' <= ${end}`;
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

/** The member `m` is in a person's team: their manager, that one's reports and their own. */
export function isInTeam({own_id, head_id}: Team): RawBuilder<SqlBool> {
  return sql`(m.id = ${head_id} or m.manager_id in (${own_id}, ${head_id}))`;
}
