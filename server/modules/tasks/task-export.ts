import {setImmediate} from 'node:timers/promises';
import {dateIn, wallClock} from '../../../contract/dates.ts';
import {fieldLabels} from '../../../contract/field-labels.ts';
import {maxPageSize} from '../../../contract/fields.ts';
import type {Phrase} from '../../../contract/language.ts';
import {
  taskLabels,
  type Task,
  type TaskFilters,
  type TaskStatus,
} from '../../../contract/tasks.ts';
import {compareText} from '../../../contract/text.ts';
import type {MemberReading} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import type {Download} from '../../platform/http/download.ts';
import {listColleagues} from '../members/members.queries.ts';
import {listProjectNames} from '../projects/projects.queries.ts';
import {sheet, xlsxDownload, type Sheet} from '../../platform/sheets/sheets.ts';
import {checkSheetSize} from './export-limits.ts';
import {listTasks} from './task-lists.ts';
import {timeOnTasks, type LoggedTime} from './logged-time.ts';

const statusNames: Record<TaskStatus, Phrase> = {
  todo: {en: 'To do', tr: 'Yapılacak'},
  in_progress: {en: 'In progress', tr: 'Devam ediyor'},
  awaiting_approval: {en: 'Awaiting approval', tr: 'Onay bekliyor'},
  done: {en: 'Done', tr: 'Tamamlandı'},
  cancelled: {en: 'Cancelled', tr: 'İptal edildi'},
};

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
  time.sort((a, b) => compareText(a.created_at, b.created_at));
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
      {title: taskLabels.priority, width: 10, value: task => task.priority},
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
    ]),
    sheet({en: 'Logged time', tr: 'Harcanan süre'}, time, [
      {title: fieldLabels.date, value: row => wallClock(row.created_at, zone)},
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
