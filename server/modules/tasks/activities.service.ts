import {addDays, dateIn} from '../../../contract/dates.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {
  emptyActivity,
  futureWork,
  hasContent,
  type Activity,
  type Deletion,
  type Signature,
  type taskLogApi,
} from '../../../contract/tasks-log.ts';
import type {MemberWriting} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import type {ChangesOf} from '../../platform/http/edits.ts';
import {
  forbidden,
  invalidField,
  notFound,
} from '../../platform/http/refusal.ts';
import {removeAttachmentsOf} from '../attachments/attachments.queries.ts';
import {tellOfComment, withdrawQuotes} from './follower-notices.ts';
import {activeAmong} from './followers.queries.ts';
import {thoseWhoSee} from './followers.ts';
import {wasLatelyAssigned} from './former-assignees.ts';
import {forgetTexts} from './search-texts.queries.ts';
import {
  filesOfEntries,
  findEntry,
  insertEntry,
  presentActivity,
  presentEntry,
  updateEntry,
} from './task-log.queries.ts';
import {
  differingKeys,
  findSeenTask,
  lockAnyTask,
  lockTask,
  saveTask,
} from './task-rows.ts';
import type {EntryRow, TaskRow} from '../../schema/tables/tasks.ts';

async function withFiles(tx: MemberWriting, row: EntryRow): Promise<Activity> {
  return presentActivity(row, (await filesOfEntries(tx, [row])).get(row.id));
}

/** A task that the caller may log work on, although they may no longer see it. */
async function lockTaskForWork(
  tx: MemberWriting,
  id: string,
): Promise<TaskRow> {
  await lockTask(tx, id);
  const seen = await findSeenTask(tx, id);
  if (!seen && !(await wasLatelyAssigned(tx, id))) {
    throw notFound();
  }
  return seen ?? lockAnyTask(tx, tx.caller.org_id, id);
}

function addMinutes(
  tx: MemberWriting,
  task: TaskRow,
  minutes: number,
): Promise<TaskRow> {
  const total_minutes = task.total_minutes + minutes;
  return saveTask(tx, task, {...task, total_minutes});
}

const sameEntry = ['task_id', 'author_id', 'kind'] as const;

interface NewEntry {
  task_id: string;
  id?: string;
  created_at?: string;
  mention_ids?: string[];
}

/** Work written offline is not refused because someone it names has since lost sight of the task. */
async function mentionable(
  tx: MemberWriting,
  task: TaskRow,
  named: string[] = [],
): Promise<string[] | null> {
  const others = [...new Set(named)].filter(id => id !== tx.caller.id);
  const ids = await activeAmong(tx, await thoseWhoSee(tx, task, others));
  return ids.length > 0 ? ids : null;
}

/** Adds an entry to the log, or finds the one that an earlier try added. */
async function addEntry(
  tx: MemberWriting,
  input: NewEntry,
  contentOf: (writtenAt: string) => Partial<EntryRow> & Pick<EntryRow, 'kind'>,
): Promise<EntryRow> {
  const {caller} = tx;
  const task = await lockTaskForWork(tx, input.task_id);
  const now = tx.now.toISOString();
  const {id = newId(), created_at: written = now} = input;
  // A phone's clock may run ahead.
  const created_at = written < now ? written : now;
  const row: EntryRow = {
    id,
    org_id: caller.org_id,
    task_id: task.id,
    author_id: caller.id,
    body: '',
    minutes: null,
    worked_on: null,
    details: null,
    edit: null,
    created_at,
    edited_at: null,
    mention_ids: null,
    ...contentOf(created_at),
  };
  const earlier = input.id && (await findEntry(tx, caller.org_id, id));
  if (earlier && differingKeys(earlier, row, sameEntry).length === 0) {
    return earlier;
  }
  const isComment = row.kind === 'activity' && row.body !== '';
  if (isComment) {
    row.mention_ids = await mentionable(tx, task, input.mention_ids);
  }
  await insertEntry(tx.db, row);
  await addMinutes(tx, task, row.minutes ?? 0);
  if (isComment) {
    await tellOfComment(tx, task, row);
  }
  return row;
}

/** Tomorrow passes, for a phone whose clock runs ahead at midnight. */
function checkWorkDate({caller, now}: MemberWriting, date?: string): void {
  if (date && date > addDays(dateIn(now, caller.time_zone), 1)) {
    throw invalidField('worked_on', futureWork);
  }
}

export async function addActivity(
  tx: MemberWriting,
  input: ParsedInputOf<typeof taskLogApi.addActivity>,
): Promise<Activity> {
  const {body = '', minutes = null, worked_on} = input;
  checkWorkDate(tx, worked_on);
  const row = await addEntry(tx, input, writtenAt => ({
    kind: 'activity',
    body,
    minutes,
    worked_on: worked_on ?? dateIn(writtenAt, tx.caller.time_zone),
  }));
  return input.id ? withFiles(tx, row) : presentActivity(row);
}

export async function addSignature(
  tx: MemberWriting,
  input: ParsedInputOf<typeof taskLogApi.sign>,
): Promise<Signature> {
  const row = await addEntry(tx, input, () => ({
    kind: 'signature',
    body: input.signer_name,
    details: {drawing: input.drawing},
  }));
  return presentEntry(row) as Signature;
}

type EntryKey = {task_id: string; id: string};

async function lockOwnEntry(
  tx: MemberWriting,
  {task_id, id}: EntryKey,
  kinds: EntryRow['kind'][],
): Promise<{task: TaskRow; entry: EntryRow}> {
  const task = await lockTaskForWork(tx, task_id);
  const entry = await findEntry(tx, task.org_id, id);
  if (entry?.task_id !== task.id || !kinds.includes(entry.kind)) {
    throw notFound();
  }
  if (entry.author_id !== tx.caller.id) {
    throw forbidden({
      en: 'Only its author can correct or delete an entry.',
      tr: 'Bir kaydı yalnızca onu yazan kişi düzeltebilir ya da silebilir.',
    });
  }
  return {task, entry};
}

export async function lockOwnActivity(
  tx: MemberWriting,
  key: EntryKey,
): Promise<EntryRow> {
  return (await lockOwnEntry(tx, key, ['activity'])).entry;
}

export async function correctActivity(
  tx: MemberWriting,
  {task_id, id, ...changes}: ChangesOf<typeof taskLogApi.correctActivity>,
): Promise<Activity> {
  const {task, entry} = await lockOwnEntry(tx, {task_id, id}, ['activity']);
  const after = {...entry, ...changes, edited_at: tx.now.toISOString()};
  if (!hasContent(after)) {
    throw invalidField('body', emptyActivity);
  }
  checkWorkDate(tx, changes.worked_on);
  await updateEntry(tx, after);
  if (after.body !== entry.body) {
    await withdrawQuotes(tx, after);
  }
  await addMinutes(tx, task, (after.minutes ?? 0) - (entry.minutes ?? 0));
  return withFiles(tx, after);
}

/** The words, files and drawing go. The entry stays, to say that it was deleted. */
export async function deleteEntry(
  tx: MemberWriting,
  key: EntryKey,
): Promise<Deletion> {
  const {task, entry} = await lockOwnEntry(tx, key, [
    'activity',
    'signature',
    'deletion',
  ]);
  const {id, org_id, kind: was, minutes} = entry;
  if (was !== 'activity' && was !== 'signature') {
    return presentEntry(entry) as Deletion;
  }
  const after: EntryRow = {
    ...entry,
    kind: 'deletion',
    body: '',
    minutes: null,
    worked_on: null,
    details: {was, minutes, deleted_at: tx.now.toISOString()},
  };
  await updateEntry(tx, after);
  await withdrawQuotes(tx, after);
  await removeAttachmentsOf(tx, org_id, 'activity', [id]);
  await forgetTexts(tx.db, {task_id: task.id, source_id: id, kind: 'file'});
  await addMinutes(tx, task, -(minutes ?? 0));
  return presentEntry(after) as Deletion;
}
