import {sql} from 'kysely';
import type {Page, Paging} from '../../../contract/fields.ts';
import {
  editableFields,
  type Activity,
  type LogEntry,
  type TaskRecord,
} from '../../../contract/tasks-log.ts';
import {approves, viewerOf} from '../approvals/visibility.ts';
import {attachmentsOf} from '../attachments/attachments.queries.ts';
import type {MemberReading, Reading, Writing} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {paged, toPage, wholeList} from '../../platform/db/paging.ts';
import {
  paramsOf,
  paramRow,
  prepared,
  type Params,
} from '../../platform/db/prepared.ts';
import {found} from '../../platform/http/refusal.ts';
import {differingKeys, findReadableTask, pick} from './task-rows.ts';
import {seenBy} from './task-viewers.ts';
import type {EntryRow, TaskRow} from '../../schema/tables/tasks.ts';

const entryColumns = [
  'id',
  'org_id',
  'task_id',
  'author_id',
  'body',
  'minutes',
  'edit',
  'created_at',
  'edited_at',
] as const;

const logOrder = ['created_at', 'id'];

const entriesPerRecord = 30;

export const insertEntry = prepared((db, param: Params<EntryRow>) =>
  db.insertInto('task_entries').values(paramRow(param, entryColumns)),
);

const selectActivity = prepared(
  (db, param: Params<{org_id: string; id: string}>) =>
    db
      .selectFrom('task_entries')
      .selectAll()
      .where('id', '=', param('id'))
      .where('org_id', '=', param('org_id'))
      .where('edit', 'is', null),
);

export async function findActivity(
  {db}: Reading,
  org_id: string,
  id: string,
): Promise<EntryRow | undefined> {
  return (await selectActivity(db, {org_id, id}))[0];
}

export async function updateActivity(
  {db}: Writing,
  {id, body, minutes, edited_at}: EntryRow,
): Promise<void> {
  await db
    .updateTable('task_entries')
    .set({body, minutes, edited_at})
    .where('id', '=', id)
    .execute();
}

export async function logEdit(
  tx: Writing,
  {before, after}: {before: TaskRow; after: TaskRow},
  {author_id, body}: Pick<EntryRow, 'author_id' | 'body'>,
): Promise<void> {
  const fields = differingKeys(before, after, editableFields);
  await insertEntry(tx.db, {
    id: newId(),
    org_id: after.org_id,
    task_id: after.id,
    author_id,
    body,
    minutes: null,
    edit: {from: pick(before, fields), to: pick(after, fields)},
    created_at: after.updated_at,
    edited_at: null,
  });
}

export function editsSince(
  {db, caller}: MemberReading,
  taskId: string,
  since: string,
): Promise<Pick<EntryRow, 'edit'>[]> {
  return db
    .selectFrom('task_entries')
    .select('edit')
    .where('org_id', '=', caller.org_id)
    .where('task_id', '=', taskId)
    .where('created_at', '>=', since)
    .where('edit', 'is not', null)
    .execute();
}

export function presentActivity(
  row: EntryRow,
  attachments: Activity['attachments'] = [],
): Activity {
  const {id, task_id, author_id, created_at, body, minutes, edited_at} = row;
  const entry = {id, task_id, author_id, created_at, body};
  return {...entry, kind: 'activity', minutes, edited_at, attachments};
}

function presentEntry(
  row: EntryRow,
  files: Map<string, Activity['attachments']>,
): LogEntry {
  const {id, task_id, author_id, created_at, body, edit} = row;
  return edit
    ? {id, task_id, author_id, created_at, body, kind: 'edit', ...edit}
    : presentActivity(row, files.get(id));
}

export function filesOfEntries(
  context: MemberReading,
  rows: EntryRow[],
): Promise<Map<string, Activity['attachments']>> {
  const ids = rows.filter(row => !row.edit).map(row => row.id);
  return attachmentsOf(context, context.caller.org_id, 'activity', ids);
}

type PageOfTask = Paging & {task_id: string};

export async function listLog(
  context: MemberReading,
  input: PageOfTask,
): Promise<Page<LogEntry>> {
  const {id} = found(await findReadableTask(context, input.task_id));
  const query = context.db
    .selectFrom('task_entries')
    .selectAll()
    .where('task_id', '=', id);
  const page = await paged(query, input, logOrder, 'desc');
  const files = await filesOfEntries(context, page.items);
  return {...page, items: page.items.map(row => presentEntry(row, files))};
}

export async function listActivities(
  context: MemberReading,
  input: PageOfTask,
): Promise<Page<Activity>> {
  const {id} = found(await findReadableTask(context, input.task_id));
  const query = context.db
    .selectFrom('task_entries')
    .selectAll()
    .where('task_id', '=', id)
    .where('edit', 'is', null);
  const page = await paged(query, input, logOrder);
  const files = await filesOfEntries(context, page.items);
  const items = page.items.map(row => presentActivity(row, files.get(row.id)));
  return {...page, items};
}

/** One more than a page of each task's log, newest first. */
function latestEntries({db}: Reading, taskIds: string[]): Promise<EntryRow[]> {
  const place = sql<number>`row_number() over (
    partition by task_id order by created_at desc, id desc
  )`;
  const ranked = db
    .selectFrom('task_entries')
    .select(['id', place.as('place')])
    .where('task_id', 'in', taskIds);
  return db
    .selectFrom(ranked.as('ranked'))
    .innerJoin('task_entries as entry', 'entry.id', 'ranked.id')
    .selectAll('entry')
    .where('place', '<=', entriesPerRecord + 1)
    .orderBy('place')
    .execute();
}

export async function listRecords(
  context: MemberReading,
  {ids}: {ids: string[]},
): Promise<Page<TaskRecord>> {
  const {db, caller} = context;
  const tasks = await db
    .selectFrom('tasks')
    .select(['id', 'updated_at'])
    .where('id', 'in', ids)
    .where(eb =>
      eb.or([
        seenBy(caller.id, 'tasks.id'),
        approves('tasks.id', paramsOf(viewerOf(context))),
      ]),
    )
    .execute();
  if (tasks.length === 0) {
    return wholeList([]);
  }
  const seenIds = tasks.map(task => task.id);
  const entries = await latestEntries(context, seenIds);
  const entryFiles = await filesOfEntries(context, entries);
  const files = await attachmentsOf(context, caller.org_id, 'task', seenIds);
  const logs = new Map(seenIds.map(id => [id, [] as LogEntry[]]));
  entries.forEach(row =>
    logs.get(row.task_id)?.push(presentEntry(row, entryFiles)),
  );
  return wholeList(
    tasks.map(task => ({
      ...task,
      log: toPage(logs.get(task.id) ?? [], entriesPerRecord, entry => [
        entry.created_at,
        entry.id,
      ]),
      attachments: files.get(task.id) ?? [],
    })),
  );
}
