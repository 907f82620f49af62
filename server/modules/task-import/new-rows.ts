import {v5} from 'uuid';
import {nameKey} from '../../../contract/departments.ts';
import type {MemberReading} from '../../platform/context.ts';
import {indexBy} from '../../platform/index-by.ts';
import type {SheetRow} from '../../platform/sheets/reading/read-sheet.ts';
import type {Assignees} from './assignees.ts';
import {seenTasksTitled, takenIds} from './task-import.queries.ts';
import type {TaskFields} from './task-sheet.ts';

export type Row = SheetRow<TaskFields> & {id: string};

function likeness(
  title: string,
  project: string | undefined,
  due: string | null | undefined,
  assignees: string[],
): string {
  const toTheMinute = due?.slice(0, 16);
  return JSON.stringify([
    title,
    nameKey(project ?? ''),
    toTheMinute,
    assignees.map(nameKey).sort(),
  ]);
}

/**
 * The rows that are not saved yet. A row's id follows from its cells, so a file
 * that is sent again, also after an interruption, adds only what is missing.
 * A task made in another way is known by its number and title, or by its title,
 * project, due time and assignees.
 */
export async function newRows(
  context: MemberReading,
  rows: SheetRow<TaskFields>[],
  assignees: Assignees,
  projectNames: Map<string, string>,
): Promise<Row[]> {
  const repeats = new Map<string, number>();
  const described = rows.map(row => {
    const {key, title, project, due} = row.fields;
    const looks = likeness(
      title,
      project,
      due,
      assignees.namesIn(row.fields.assignees),
    );
    const identity = key ? JSON.stringify([key, title, project]) : looks;
    repeats.set(identity, (repeats.get(identity) ?? 0) + 1);
    return {
      ...row,
      looks,
      id: v5(`${repeats.get(identity)} ${identity}`, context.caller.id),
    };
  });
  const taken = await takenIds(
    context,
    described.map(({id}) => id),
  );
  const open = described.filter(({id}) => !taken.has(id));
  const saved = await seenTasksTitled(
    context,
    open.map(({fields}) => fields.title),
  );
  const others = saved.filter(({id}) => !taken.has(id));
  const byNumber = new Map(
    others.map(task => [`${task.number} ${task.title}`, task]),
  );
  const exported = new Map(
    open.map(row => [
      row,
      byNumber.get(`${row.fields.key?.replace('#', '')} ${row.fields.title}`),
    ]),
  );
  const claimed = new Set(exported.values());
  const lookalikes = indexBy(
    others.filter(task => !claimed.has(task)),
    task =>
      likeness(
        task.title,
        projectNames.get(task.project_id ?? ''),
        task.due_at,
        task.assignee_ids.map(id => assignees.nameOf(id)),
      ),
  );
  return open.filter(
    row => !exported.get(row) && !lookalikes.get(row.looks)?.pop(),
  );
}
