import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {dateIn} from '../../../contract/dates.ts';
import type {MemberReading} from '../../platform/context.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {hasRole} from '../members/members.queries.ts';
import {headedBy, isLedBy} from '../members/managers.queries.ts';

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

function isAdministrator(idColumn: string): RawBuilder<SqlBool> {
  return sql`exists (select 1 from memberships
    where id = ${sql.ref(idColumn)} and ${hasRole('admin')})`;
}

/** The same rule as `headAbove`: no other head is nearer to the requester. */
const isRequestersHead = sql<SqlBool>`exists (
  select 1 from department_tree path join departments own on own.id = path.above_id
  where path.department_id = requester.department_id and own.head_id = step.approver_id
    and not exists (
      select 1 from department_tree lower_path
        join departments nearer on nearer.id = lower_path.above_id
        join department_tree below on below.department_id = nearer.id
      where lower_path.department_id = requester.department_id
        and below.above_id = own.id
        and nearer.head_id not in (step.approver_id, requester.id)))`;

/** The chain that the subject of `step` would follow today, as text. */
const presentChain = sql<string>`coalesce(
  (select cast(c.steps as varchar) from leave_requests l
    join leave_chains c on c.leave_type_id = l.leave_type_id
    where l.id = step.subject_id),
  (select cast(steps as varchar) from approval_chains
    where org_id = step.org_id and subject_type = step.subject_type),
  '')`;

/** The approver of `step` still has the role for which they were asked. */
const approverKeepsRole = sql<SqlBool>`case step.kind
  when 'manager' then step.approver_id = requester.manager_id
  when 'managers_manager' then step.approver_id =
    (select manager_id from memberships where id = requester.manager_id)
  when 'department_head' then ${isRequestersHead}
  when 'admin' then ${isAdministrator('step.approver_id')}
  when 'member' then
    ${presentChain} like '%' || step.approver_id || '%'
    or exists (select 1 from tasks
      where id = step.subject_id and creator_id = step.approver_id)
  end`;

/**
 * Whether the row `a` of approvers still gives a right. Once a step is over it
 * does so only while the member has the role, or stands in for the one who has.
 */
export function isStillApprover(
  param: Params<{today: string}>,
): RawBuilder<SqlBool> {
  const standsIn = sql`exists (select 1 from substitutions
    where substitute_id = a.member_id and member_id = step.approver_id
      and "end" >= ${param('today')} and start <= ${param('today')})`;
  return sql`(a.waiting or exists (
    select 1 from approval_steps step
      join approval_requests request on request.id = step.request_id
      join memberships requester on requester.id = request.requester_id
    where step.id = a.step_id and (
      step.state = 'upcoming'
      or (step.kind = 'admin' and ${isAdministrator('a.member_id')})
      or ((step.approver_id = a.member_id or ${standsIn}) and ${approverKeepsRole}))))`;
}

export const findApprovers = prepared(
  (db, param: Params<{subject_id: string; today: string}>) =>
    db
      .selectFrom('approval_steps as s')
      .innerJoin('approvers as a', 'a.step_id', 's.id')
      .select('a.member_id as id')
      .where('s.subject_id', '=', param('subject_id'))
      .where(isStillApprover(param)),
);

/** The viewer is one of its approvers, or stands in for someone who is asked now. */
export function approves(
  subjectIdColumn: string,
  param: Params<Viewer>,
): RawBuilder<SqlBool> {
  const subjectId = sql.ref(subjectIdColumn);
  return sql`(
    exists (select 1 from approvers a
      where a.member_id = ${param('viewer_id')} and a.subject_id = ${subjectId}
        and ${isStillApprover(param)})
    or ${subjectId} in (select subject_id from approvers
      where waiting and member_id in (${principalsOf(param)})))`;
}

/** The viewer is that member, or their manager or head. */
function isOrManages(
  memberIdColumn: string,
  param: Params<Viewer>,
): RawBuilder<SqlBool> {
  return sql`(${sql.ref(memberIdColumn)} = ${param('viewer_id')}
    or ${isLedBy(param('viewer_id'), memberIdColumn)})`;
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

/** The same for the round `r` of any subject. A task's round follows the task. */
export function seesRound(param: Params<Viewer>): RawBuilder<SqlBool> {
  return sql`(case when r.subject_type = 'task'
      then exists (select 1 from task_viewers
        where task_id = r.subject_id and (member_id = ${param('viewer_id')}
          or member_id in (${headedBy(param('viewer_id'))})))
      else ${param('admin')} = 1 or ${isOrManages('r.requester_id', param)} end
    or ${approves('r.subject_id', param)})`;
}
