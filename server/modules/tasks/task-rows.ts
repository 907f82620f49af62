import type {Topic} from '../../../contract/events.ts';
import {searchText} from '../../../contract/tasks-filters.ts';
import {task, type Task} from '../../../contract/tasks.ts';
import {fold} from '../../../contract/text.ts';
import {approves, viewerOf, type Viewer} from '../approvals/visibility.ts';
import type {
  MemberReading,
  MemberWriting,
  Writing,
} from '../../platform/context.ts';
import {
  paramRow,
  prepared,
  preparedByShape,
  type Params,
} from '../../platform/db/prepared.ts';
import {forbidden, found} from '../../platform/http/refusal.ts';
import {asciiJson} from '../../platform/http/written-json.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import {indexTasks, reindexTask} from './search-texts.queries.ts';
import {
  addViewers,
  changeableBy,
  followChange,
  peopleBehind,
  removeViewers,
  seenBy,
} from './task-viewers.ts';
import type {TaskRow} from '../../schema/tables/tasks.ts';

const taskColumns = task.keyof().options;

const rowColumns = [
  ...taskColumns,
  'org_id',
  'approver_ids',
  'planned_at',
  'has_successor',
  'successor_id',
  'search_text',
  'label_keys',
  'reply_json',
] as const;

type Column = (typeof rowColumns)[number];

export function pick<Row, Key extends keyof Row>(
  row: Row,
  keys: readonly Key[],
): Pick<Row, Key> {
  const picked = {} as Pick<Row, Key>;
  keys.forEach(key => (picked[key] = row[key]));
  return picked;
}

export function differingKeys<Row, Key extends keyof Row>(
  before: Row,
  after: Row,
  keys: readonly Key[],
): Key[] {
  return keys.filter(
    key =>
      before[key] !== after[key] &&
      JSON.stringify(before[key]) !== JSON.stringify(after[key]),
  );
}

export function presentTask(row: Task): Task {
  return pick(row, taskColumns);
}

/** Each label stands between line breaks, which no label holds. */
export function labelKeys(labels: string[]): string {
  return labels.map(label => `\n${fold(label)}\n`).join('');
}

export function taskRow(orgId: string, fields: Task): TaskRow {
  return {
    ...fields,
    org_id: orgId,
    approver_ids: [],
    planned_at: fields.repeat && fields.due_at,
    has_successor: false,
    successor_id: null,
    search_text: searchText(fields),
    label_keys: labelKeys(fields.labels),
    reply_json: asciiJson(presentTask(fields)),
  };
}

const selectRow = prepared((db, param: Params<{org_id: string; id: string}>) =>
  db
    .selectFrom('tasks')
    .selectAll()
    .where('org_id', '=', param('org_id'))
    .where('id', '=', param('id')),
);

const selectSeen = prepared(
  (db, param: Params<{member_id: string; id: string}>) =>
    db
      .selectFrom('tasks')
      .selectAll()
      .where('id', '=', param('id'))
      .where(seenBy(param('member_id'), 'tasks.id')),
);

export async function findSeenTask(
  {db, caller}: MemberReading,
  id: string,
): Promise<TaskRow | undefined> {
  return (await selectSeen(db, {member_id: caller.id, id}))[0];
}

const selectChangeable = prepared(
  (db, param: Params<{member_id: string; id: string}>) =>
    db
      .selectFrom('tasks')
      .selectAll()
      .where('id', '=', param('id'))
      .where(changeableBy(param('member_id'), 'tasks.id')),
);

export async function mayChangeTask(
  {db, caller}: MemberReading,
  id: string,
): Promise<boolean> {
  return (await selectChangeable(db, {member_id: caller.id, id})).length > 0;
}

/** These rights end with a role or on a date, so they are not stored with the task. */
const selectForApprover = prepared((db, param: Params<Viewer & {id: string}>) =>
  db
    .selectFrom('tasks')
    .selectAll()
    .where('id', '=', param('id'))
    .where(approves('tasks.id', param)),
);

/** A substitute, and an approver who has decided, can read the task but not change it. */
export async function findReadableTask(
  context: MemberReading,
  id: string,
): Promise<TaskRow | undefined> {
  return (
    (await findSeenTask(context, id)) ??
    (await selectForApprover(context.db, {...viewerOf(context), id}))[0]
  );
}

export function lockTask(tx: Writing, id: string): Promise<void> {
  return tx.lock(`task:${id}`);
}

/** Locks and loads a task that the caller may change. Nobody else changes it until the commit. */
export async function lockSeenTask(
  tx: MemberWriting,
  id: string,
): Promise<TaskRow> {
  await lockTask(tx, id);
  const [row] = await selectChangeable(tx.db, {member_id: tx.caller.id, id});
  if (!row && (await findSeenTask(tx, id))) {
    throw forbidden({
      en: "A project's members can comment on its tasks, but can change only their own.",
      tr: 'Proje üyeleri görevlere yorum yazabilir, ancak yalnızca kendi görevlerini değiştirebilir.',
    });
  }
  return found(row);
}

/** Locks and loads a task without checking that the caller sees it. */
export async function lockAnyTask(
  tx: Writing,
  org_id: string,
  id: string,
): Promise<TaskRow> {
  await lockTask(tx, id);
  return found((await selectRow(tx.db, {org_id, id}))[0]);
}

const insertRow = prepared((db, param: Params<TaskRow>) =>
  db.insertInto('tasks').values(paramRow(param, rowColumns)),
);

/** Gives new tasks of one organisation its next numbers, in their order. */
export async function numbered<Rows extends TaskRow[]>(
  tx: Writing,
  rows: [...Rows],
): Promise<Rows> {
  const name = `tasks ${rows[0]?.org_id}`;
  const first = await tx.services.database.drawNumbers(tx, {
    name,
    count: rows.length,
  });
  return rows.map((fields, index) => {
    const row = {...fields, number: first + index};
    return {...row, reply_json: asciiJson(presentTask(row))};
  }) as Rows;
}

export async function insertTask(
  tx: Writing,
  fields: TaskRow,
): Promise<TaskRow> {
  const [row] = await numbered(tx, [fields]);
  await insertRow(tx.db, row);
  await indexTasks(tx.db, [row]);
  tellMembers(tx, await peopleBehind(tx, await addViewers(tx, row)), {
    topics: ['tasks'],
    id: row.id,
  });
  return row;
}

/** Only for a task that nothing refers to: it has no log, files or subtasks. */
export async function deleteTask(tx: Writing, row: TaskRow): Promise<void> {
  const {id} = row;
  await reindexTask(tx.db, row);
  tellMembers(tx, await removeViewers(tx, id), {topics: ['tasks'], id});
  await tx.db.deleteFrom('tasks').where('id', '=', id).execute();
}

const updateColumns = preparedByShape(
  (db, columns: Column[], param: Params<TaskRow>) =>
    db
      .updateTable('tasks')
      .set(paramRow(param, columns))
      .where('id', '=', param('id')),
);

/** Writes what differs, and tells those who see the task or saw it. */
export async function saveTask(
  tx: Writing,
  before: TaskRow,
  changed: TaskRow,
  topics: Topic[] = ['tasks'],
): Promise<TaskRow> {
  // Phones compare this, so two changes never share a value.
  const time = Math.max(tx.now.getTime(), Date.parse(before.updated_at) + 1);
  const after = {...changed, updated_at: new Date(time).toISOString()};
  after.reply_json = asciiJson(presentTask(after));
  after.label_keys = labelKeys(after.labels);
  await updateColumns(tx.db, differingKeys(before, after, rowColumns), after);
  await reindexTask(tx.db, before, after);
  const viewers = await followChange(tx, before, after);
  tellMembers(tx, viewers, {topics, id: after.id});
  return after;
}
