import {sql, type Expression, type SqlBool} from 'kysely';
import type {LoggedPeriod} from '../../../contract/projects.ts';
import type {Caller, MemberReading} from '../../platform/context.ts';
import {checkSheetSize} from './export-limits.ts';
import {seenBy} from './task-viewers.ts';
import type {EntryRow, TaskRow} from '../../schema/tables/tasks.ts';
import type {WorkplaceFilter} from '../../../contract/departments.ts';
import {ledBy} from '../members/managers.queries.ts';
import {worksIn} from '../members/workplace.queries.ts';

export type LoggedTime = Pick<
  EntryRow,
  'author_id' | 'created_at' | 'worked_on' | 'minutes' | 'body'
> &
  Pick<TaskRow, 'title' | 'project_id'>;

function isSeenTime(caller: Caller): Expression<SqlBool> {
  return sql`e.minutes > 0 and ${seenBy(caller.id, 'e.task_id')}`;
}

/** The others whom the caller leads, within the filter. `people` is the query's name for `memberships`. */
export function isInTeamOf(
  {id}: Caller,
  people: string,
  workplace: WorkplaceFilter,
): Expression<SqlBool> {
  const person = sql.ref(`${people}.id`);
  return sql`${person} in (${ledBy(id)}) and ${person} <> ${id} and ${worksIn(people, workplace)}`;
}

function isTeamsIn(caller: Caller, period: LoggedPeriod): Expression<SqlBool> {
  const {from, to} = period;
  return sql`e.author_id in (select id from memberships where ${isInTeamOf(caller, 'memberships', period)})
    and e.worked_on >= ${from}
    and e.worked_on <= ${to}`;
}

/** Measures the rows first, so that too many are refused before they fill the memory. */
async function loggedTime(
  {db, caller}: MemberReading,
  condition: Expression<SqlBool>,
): Promise<LoggedTime[]> {
  const entries = db
    .selectFrom('task_entries as e')
    .innerJoin('tasks as t', 't.id', 'e.task_id')
    .where(isSeenTime(caller))
    .where(condition);
  checkSheetSize(
    await entries
      .select(sql<number>`count(*)`.as('rows'))
      .select(
        sql<number>`coalesce(sum(length(e.body) + length(t.title)), 0)`.as(
          'characters',
        ),
      )
      .executeTakeFirstOrThrow(),
  );
  return entries
    .select([
      'e.author_id',
      'e.created_at',
      'e.worked_on',
      'e.minutes',
      'e.body',
    ])
    .select(['t.title', 't.project_id'])
    .execute();
}

export function timeOnTasks(
  context: MemberReading,
  taskIds: string[],
): Promise<LoggedTime[]> {
  return loggedTime(context, sql`e.task_id in (${sql.join(taskIds)})`);
}

export function timeOfTeam(
  context: MemberReading,
  period: LoggedPeriod,
): Promise<LoggedTime[]> {
  return loggedTime(context, isTeamsIn(context.caller, period));
}

export async function minutesByReport(
  {db, caller}: MemberReading,
  period: LoggedPeriod,
): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('task_entries as e')
    .select(eb => ['e.author_id', eb.fn.sum<number>('e.minutes').as('minutes')])
    .where(isSeenTime(caller))
    .where(isTeamsIn(caller, period))
    .groupBy('e.author_id')
    .execute();
  return new Map(rows.map(row => [row.author_id, row.minutes]));
}
