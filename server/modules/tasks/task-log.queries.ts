import {sql} from 'kysely';
import type {Page, Paging} from '../../../contract/fields.ts';
import {differingLines} from '../../../contract/tasks-checklist.ts';
import {
  editableFields,
  type Activity,
  type LogEntry,
  type TaskRecord,
} from '../../../contract/tasks-log.ts';
import {seriesFields} from '../../../contract/tasks-series.ts';
import type {Task} from '../../../contract/tasks.ts';
import {approves, viewerOf} from '../approvals/visibility.ts';
import {attachmentsOf} from '../attachments/attachments.queries.ts';
import type {MemberReading, Reading, Writing} from '../../platform/context.ts';
import type {Db} from '../../platform/db/database.ts';
import {newId} from '../../platform/db/ids.ts';
import {paged, toPage, wholeList} from '../../platform/db/paging.ts';
import {
  paramsOf,
  paramRow,
  prepared,
  type Params,
} from '../../platform/db/prepared.ts';
import {found} from '../../platform/http/refusal.ts';
import {forgetTexts, indexEntries} from './search-texts.queries.ts';
import {differingKeys, findReadableTask, pick} from './task-rows.ts';
import {seenBy} from './task-viewers.ts';
import type {EntryRow, TaskRow} from '../../schema/tables/tasks.ts';

const entryColumns = [
  'id',
  'org_id',
  'task_id',
  'author_id',
  'kind',
  'body',
  'minutes',
  'worked_on',
  'details',
  'edit',
  'created_at',
  'edited_at',
  'mention_ids',
] as const;

const logOrder = ['created_at', 'id'];

const entriesPerRecord = 30;

const insertRow = prepared((db, param: Params<EntryRow>) =>
  db.insertInto('task_entries').values(paramRow(param, entryColumns)),
);

export async function insertEntry(db: Db, row: EntryRow): Promise<void> {
  await insertRow(db, row);
  await indexEntries(db, [row]);
}

const selectEntry = prepared(
  (db, param: Params<{org_id: string; id: string}>) =>
    db
      .selectFrom('task_entries')
      .selectAll()
      .where('id', '=', param('id'))
      .where('org_id', '=', param('org_id')),
);

export async function findEntry(
  {db}: Reading,
  org_id: string,
  id: string,
): Promise<EntryRow | undefined> {
  return (await selectEntry(db, {org_id, id}))[0];
}

export async function findActivity(
  context: Reading,
  orgId: string,
  id: string,
): Promise<EntryRow | undefined> {
  const entry = await findEntry(context, orgId, id);
  return entry?.kind === 'activity' ? entry : undefined;
}

export async function updateEntry({db}: Writing, row: EntryRow): Promise<void> {
  const {id, task_id, kind, body, minutes, worked_on, details, edited_at} = row;
  await forgetTexts(db, {task_id, source_id: id, kind: 'log'});
  await indexEntries(db, [row]);
  await db
    .updateTable('task_entries')
    .set({kind, body, minutes, worked_on, details, edited_at})
    .where('id', '=', id)
    .execute();
}

/** What differs. A series is given whole, so that it can be put in words. */
function editOf(before: TaskRow, after: TaskRow): EntryRow['edit'] {
  const changed = differingKeys(before, after, editableFields);
  const fields = seriesFields.some(field => changed.includes(field))
    ? [...changed, ...seriesFields]
    : changed;
  const side = (task: TaskRow, other: TaskRow): Partial<Task> => ({
    ...pick(task, fields),
    ...(changed.includes('checklist') && {
      checklist: differingLines(task.checklist, other.checklist),
    }),
  });
  return {from: side(before, after), to: side(after, before)};
}

/** Gives the id of the entry. */
export async function logEdit(
  tx: Writing,
  {before, after}: {before: TaskRow; after: TaskRow},
  {author_id, body}: Pick<EntryRow, 'author_id' | 'body'>,
): Promise<string> {
  const id = newId();
  await insertEntry(tx.db, {
    id,
    org_id: after.org_id,
    task_id: after.id,
    author_id,
    kind: 'edit',
    body,
    minutes: null,
    worked_on: null,
    details: null,
    edit: editOf(before, after),
    created_at: after.updated_at,
    edited_at: null,
    mention_ids: null,
  });
  return id;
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
  const worked_on = row.worked_on ?? '';
  const entry = {id, task_id, author_id, created_at, body, worked_on};
  const mention_ids = row.mention_ids ?? undefined;
  return {
    ...entry,
    kind: 'activity',
    minutes,
    edited_at,
    mention_ids,
    attachments,
  };
}

export function presentEntry(
  row: EntryRow,
  files?: Map<string, Activity['attachments']>,
): LogEntry {
  const {id, task_id, author_id, created_at, body, edit, details} = row;
  const entry = {id, task_id, author_id, created_at};
  if (edit) {
    return {...entry, kind: 'edit', body, ...edit};
  }
  if (!details) {
    return presentActivity(row, files?.get(id));
  }
  return 'drawing' in details
    ? {...entry, kind: 'signature', signer_name: body, ...details}
    : {...entry, kind: 'deletion', ...details};
}

export function filesOfEntries(
  context: MemberReading,
  rows: EntryRow[],
): Promise<Map<string, Activity['attachments']>> {
  const ids = rows.filter(row => row.kind === 'activity').map(row => row.id);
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
    .where('kind', '=', 'activity');
  const page = await paged(query, input, logOrder);
  const files = await filesOfEntries(context, page.items);
  const items = page.items.map(row => presentActivity(row, files.get(row.id)));
  return {...page, items};
}

/** The start of a task's log, oldest first. */
export function earliestEntries(
  {db}: Reading,
  taskId: string,
  limit: number,
): Promise<EntryRow[]> {
  return db
    .selectFrom('task_entries')
    .selectAll()
    .where('task_id', '=', taskId)
    .orderBy('created_at')
    .orderBy('id')
    .limit(limit)
    .execute();
}

export async function listMyTime(
  {db, caller}: MemberReading,
  {worked_on}: {worked_on: string},
): Promise<Page<{id: string; minutes: number}>> {
  return wholeList(
    await db
      .selectFrom('task_entries')
      .select(['id', 'minutes'])
      .where('author_id', '=', caller.id)
      .where('worked_on', '=', worked_on)
      .where(sql<boolean>`minutes > 0`)
      .$narrowType<{minutes: number}>()
      .execute(),
  );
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
