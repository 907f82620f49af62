import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {dateIn} from '../../../contract/dates.ts';
import type {MemberReading} from '../../platform/context.ts';
import type {Params} from '../../platform/db/prepared.ts';

export interface Viewer {
  viewer_id: string;
  today: string;
  admin: 0 | 1;
}

export function viewerOf({caller, now}: MemberReading): Viewer {
  return {
    viewer_id: caller.id,
    today: dateIn(now, caller.time_zone),
    admin: caller.roles.includes('admin') ? 1 : 0,
  };
}

/** The people for whom the viewer stands in today. */
export function principalsOf(param: Params<Viewer>): RawBuilder<string> {
  return sql`select member_id from substitutions
    where substitute_id = ${param('viewer_id')} and "end" >= ${param('today')} and start <= ${param('today')}`;
}

/** The viewer is or was asked, or stands in for someone who is asked now. */
export function approves(
  subjectIdColumn: string,
  param: Params<Viewer>,
): RawBuilder<SqlBool> {
  const subjectId = sql.ref(subjectIdColumn);
  return sql`(
    exists (select 1 from approvers
      where approvers.member_id = ${param('viewer_id')}
        and approvers.subject_id = ${subjectId})
    or ${subjectId} in (select subject_id from approvers
      where waiting and member_id in (${principalsOf(param)})))`;
}

/** The viewer is that member, or their direct manager. */
export function isOrManages(
  memberIdColumn: string,
  param: Params<Viewer>,
): RawBuilder<SqlBool> {
  const memberId = sql.ref(memberIdColumn);
  return sql`(${memberId} = ${param('viewer_id')}
    or ${memberId} in (select id from memberships where manager_id = ${param('viewer_id')}))`;
}

/**
 * Who sees a leave, overtime or vehicle request. The query still has to keep
 * to the caller's organisation.
 */
export function seesRequest(
  table: string,
  param: Params<Viewer>,
): RawBuilder<SqlBool> {
  return sql`(${param('admin')} = 1
    or ${isOrManages(`${table}.membership_id`, param)}
    or ${approves(`${table}.id`, param)})`;
}
