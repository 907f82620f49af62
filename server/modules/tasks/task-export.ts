import {setImmediate} from 'node:timers/promises';
import {dateIn, wallClock} from '../../../contract/dates.ts';
import {fieldLabels} from '../../../contract/field-labels.ts';
import {maxPageSize} from '../../../contract/fields.ts';
import {priorityNames, statusNames} from '../../../contract/tasks-names.ts';
import {
  taskLabels,
  type Task,
  type TaskFilters,
} from '../../../contract/tasks.ts';
import {compareText} from '../../../contract/text.ts';
import type {MemberReading} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import type {Download} from '../../platform/http/download.ts';
import {listColleagues} from '../members/members.queries.ts';
import {listProjectNames} from '../projects/projects.queries.ts';
import {sheet, xlsxDownload, type Sheet} from '../../platform/sheets/sheets.ts';
import {checkSheetSize} from './export-limits.ts';
import {finishingTimes} from './finishing-times.queries.ts';
import {timeSheetName} from './sheet-names.ts';
import {listTasks} from './task-lists.ts';
import {timeOnTasks, type LoggedTime} from './logged-time.ts';

export const minutesTitle = {en: 'Minutes logged', tr: 'Harcanan süre (dk)'};

function checkRows<Row extends {title: string}>(
  rows: Row[],
  textOf: (row: Row) => string | null,
): void {
  const characters = rows.reduce(
    (sum, row) => sum + row.title.length + (textOf(row)?.length ?? 0),
    0,
  );
  checkSheetSize({rows: rows.length, characters});
}

export async function allTasks(
  context: MemberReading,
  filters: TaskFilters,
): Promise<Task[]> {
  const tasks: Task[] = [];
  let cursor: string | undefined;
  do {
    const page = await listTasks(context, {
      ...filters,
      cursor,
      limit: maxPageSize,
    });
    tasks.push(...page.items);
    checkRows(tasks, task => task.description);
    cursor = page.next_cursor ?? undefined;
    await setImmediate();
  } while (cursor);
  return tasks;
}

export async function taskSheets(
  context: MemberReading,
  tasks: Task[],
  time: LoggedTime[],
): Promise<Sheet[]> {
  const people = (await listColleagues(context)).items;
  const projects = (await listProjectNames(context)).items;
  const names = new Map<string | null, string>([
    ...people.map(({id, display_name}) => [id, display_name] as const),
    ...projects.map(({id, name}) => [id, name] as const),
  ]);
  time.sort((a, b) =>
    compareText(a.worked_on + a.created_at, b.worked_on + b.created_at),
  );
  const finished = await finishingTimes(context, tasks);
  const zone = context.caller.time_zone;
  const project = {
    title: taskLabels.project_id,
    width: 28,
    value: (row: Pick<Task, 'project_id'>) => names.get(row.project_id),
  };
  return [
    sheet({en: 'Tasks', tr: 'Görevler'}, tasks, [
      {title: fieldLabels.title, width: 48, value: task => task.title},
      project,
      {
        title: taskLabels.assignee_ids,
        width: 28,
        value: task => task.assignee_ids.map(id => names.get(id)).join(', '),
      },
      {
        title: fieldLabels.status,
        value: task => statusNames[task.status][context.language],
      },
      {
        title: taskLabels.priority,
        width: 10,
        value: task => priorityNames[task.priority]?.[context.language],
      },
      {
        title: taskLabels.due_at,
        value: ({due_at}) => due_at && wallClock(due_at, zone),
      },
      {title: minutesTitle, value: task => task.total_minutes},
      {
        title: {en: 'Created by', tr: 'Oluşturan'},
        value: task => names.get(task.creator_id),
      },
      {
        title: {en: 'Created', tr: 'Oluşturulma'},
        value: task => wallClock(task.created_at, zone),
      },
      {
        title: fieldLabels.description,
        width: 60,
        value: task => task.description,
      },
      {
        title: {en: 'Completed', tr: 'Tamamlanma'},
        value({id}) {
          const at = finished.get(id);
          return at && wallClock(at, zone);
        },
      },
      {title: taskLabels.number, width: 10, value: task => task.number},
      {title: taskLabels.labels, value: task => task.labels.join(', ')},
    ]),
    sheet(timeSheetName, time, [
      {
        title: fieldLabels.date,
        value: ({worked_on}) => worked_on && {date: worked_on},
      },
      {
        title: fieldLabels.membership_id,
        value: row => names.get(row.author_id),
      },
      {title: {en: 'Task', tr: 'Görev'}, width: 48, value: row => row.title},
      project,
      {title: minutesTitle, value: row => row.minutes},
      {
        title: {en: 'Work done', tr: 'Yapılan iş'},
        width: 60,
        value: row => row.body,
      },
    ]),
  ];
}

export async function exportTasks(
  context: MemberReading,
  filters: TaskFilters,
): Promise<Download> {
  const {caller, language, now} = context;
  const tasks = await allTasks(context, filters);
  const timed = tasks.filter(task => task.total_minutes > 0);
  const time: LoggedTime[] = [];
  for (const ids of batches(timed.map(task => task.id))) {
    time.push(...(await timeOnTasks(context, ids)));
    checkRows(time, row => row.body);
    await setImmediate();
  }
  const name = {en: 'tasks', tr: 'görevler'}[language];
  return xlsxDownload(
    `${name}-${dateIn(now, caller.time_zone)}`,
    await taskSheets(context, tasks, time),
    language,
  );
}
