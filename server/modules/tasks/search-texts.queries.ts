import {indexedTerms, wordingOf} from '../../../contract/search-terms.ts';
import type {Attachment} from '../../../contract/attachments.ts';
import type {Task} from '../../../contract/tasks.ts';
import type {Db} from '../../platform/db/database.ts';
import {everyRow} from '../../platform/db/every-row.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import type {EntryRow, SearchTextRow} from '../../schema/tables/tasks.ts';

type Source = Pick<SearchTextRow, 'task_id' | 'source_id' | 'kind'>;

function add(
  db: Db,
  texts: (Source & {created_at: string; text: string})[],
): Promise<void> {
  const rows = texts
    .map(({text, ...row}) => ({...row, terms: indexedTerms(text)}))
    .filter(row => row.terms.trim());
  return insertRows(db, 'search_texts', rows);
}

export const forgetTexts = prepared((db, param: Params<Source>) =>
  db
    .deleteFrom('search_texts')
    .where('task_id', '=', param('task_id'))
    .where('source_id', '=', param('source_id'))
    .where('kind', '=', param('kind')),
);

export function indexTasks(db: Db, tasks: Task[]): Promise<void> {
  return add(
    db,
    tasks.map(task => ({
      task_id: task.id,
      source_id: task.id,
      kind: 'task',
      created_at: task.created_at,
      text: wordingOf(task),
    })),
  );
}

/** A task's wording after a change. Without `after`, the task is being deleted. */
export async function reindexTask(
  db: Db,
  before: Task,
  after?: Task,
): Promise<void> {
  if (!after || wordingOf(before) !== wordingOf(after)) {
    await forgetTexts(db, {
      task_id: before.id,
      source_id: before.id,
      kind: 'task',
    });
    await indexTasks(db, after ? [after] : []);
  }
}

export function indexEntries(db: Db, entries: EntryRow[]): Promise<void> {
  return add(
    db,
    entries.map(({id, task_id, created_at, body}) => ({
      task_id,
      source_id: id,
      kind: 'log',
      created_at,
      text: body,
    })),
  );
}

type TaskFile = Pick<Attachment, 'owner_id' | 'name' | 'created_at'> & {
  task_id: string;
};

export function indexFiles(db: Db, files: TaskFile[]): Promise<void> {
  return add(
    db,
    files.map(({task_id, owner_id, name, created_at}) => ({
      task_id,
      source_id: owner_id,
      kind: 'file',
      created_at,
      text: name,
    })),
  );
}

export async function rebuildSearchTexts(db: Db): Promise<void> {
  await db.deleteFrom('search_texts').execute();
  for await (const tasks of everyRow<Task>(db, 'tasks')) {
    await indexTasks(db, tasks);
  }
  for await (const entries of everyRow<EntryRow>(db, 'task_entries')) {
    await indexEntries(db, entries);
  }
  const files = await db
    .selectFrom('attachments as a')
    .leftJoin('task_entries as e', join =>
      join.onRef('e.id', '=', 'a.owner_id').on('a.owner_type', '=', 'activity'),
    )
    .select(['a.owner_id', 'a.name', 'a.created_at'])
    .select(eb => eb.fn.coalesce('e.task_id', 'a.owner_id').as('task_id'))
    .where('a.owner_type', 'in', ['task', 'activity'])
    .execute();
  await indexFiles(db, files);
}
