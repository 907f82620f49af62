import {sql, type RawBuilder} from 'kysely';
import {dateIn} from '../../../contract/dates.ts';
import {fieldLabels} from '../../../contract/field-labels.ts';
import type {Page} from '../../../contract/fields.ts';
import type {LoggedPeriod, Workload} from '../../../contract/projects.ts';
import {startOfDate} from '../../../contract/tasks-dates.ts';
import {
  openStatuses,
  workingStatuses,
  type TaskStatus,
} from '../../../contract/tasks.ts';
import type {MemberReading} from '../../platform/context.ts';
import {awayOn} from '../leave/away.ts';
import {wholeList} from '../../platform/db/paging.ts';
import type {Download} from '../../platform/http/download.ts';
import {sheet, xlsxDownload} from '../../platform/sheets/sheets.ts';
import {isInTeamOf, minutesByReport, timeOfTeam} from '../tasks/logged-time.ts';
import {allTasks, minutesTitle, taskSheets} from '../tasks/task-export.ts';
import {scopeRelations} from '../tasks/task-relations.ts';

/** Counts the member `m`'s own tasks, all of which their manager sees. */
function countOwn(
  statuses: TaskStatus[],
  dueBefore?: string,
): RawBuilder<number> {
  return sql`(
    select count(*) from task_viewers v
    where v.member_id = m.id and v.tie in (${sql.join(scopeRelations.mine)})
      and v.status in (${sql.join(statuses)})
      and ${dueBefore ? sql`v.due_key < ${dueBefore}` : sql`true`}
  )`;
}

/** Someone who has left stays listed for as long as there is something to show. */
export async function listWorkload(
  context: MemberReading,
  period: LoggedPeriod,
): Promise<Page<Workload>> {
  const {db, caller, now} = context;
  const today = dateIn(now, caller.time_zone);
  const reports = await db
    .selectFrom('memberships as m')
    .select([
      'm.id as membership_id',
      'm.display_name',
      'm.active',
      countOwn(workingStatuses).as('open'),
      countOwn(workingStatuses, startOfDate(today, caller.time_zone)).as(
        'overdue',
      ),
      countOwn(['awaiting_approval']).as('awaiting_approval'),
    ])
    .where(isInTeamOf(caller, 'm', period))
    .orderBy('m.sort_name')
    .execute();
  const minutes = await minutesByReport(context, period);
  const away = await awayOn(context, today);
  return wholeList(
    reports.flatMap(({active, ...report}) => {
      const row = {
        ...report,
        minutes: minutes.get(report.membership_id) ?? 0,
        away_until: away.get(report.membership_id) ?? null,
      };
      return active || row.open > 0 || row.minutes > 0 ? row : [];
    }),
  );
}

export async function exportWorkload(
  context: MemberReading,
  period: LoggedPeriod,
): Promise<Download> {
  const {items} = await listWorkload(context, period);
  const summary = sheet({en: 'Workload', tr: 'İş yükü'}, items, [
    {
      title: fieldLabels.membership_id,
      width: 28,
      value: row => row.display_name,
    },
    {title: {en: 'Open', tr: 'Açık'}, value: row => row.open},
    {title: {en: 'Overdue', tr: 'Geciken'}, value: row => row.overdue},
    {
      title: {en: 'Awaiting approval', tr: 'Onay bekleyen'},
      value: row => row.awaiting_approval,
    },
    {title: minutesTitle, value: row => row.minutes},
    {
      title: {en: 'On leave until', tr: 'İzin bitişi'},
      value: ({away_until}) => away_until && {date: away_until},
    },
  ]);
  const details = await taskSheets(
    context,
    await allTasks(context, {
      scope: 'team',
      status: openStatuses,
      department_id: period.department_id,
      site: period.site,
    }),
    await timeOfTeam(context, period),
  );
  const name = {en: 'workload', tr: 'iş-yükü'}[context.language];
  return xlsxDownload(
    `${name}-${period.from}-${period.to}`,
    [summary, ...details],
    context.language,
  );
}
