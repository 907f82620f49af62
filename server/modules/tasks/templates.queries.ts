import type {Page} from '../../../contract/fields.ts';
import type {TaskTemplate} from '../../../contract/tasks-templates.ts';
import type {MemberReading, Writing} from '../../platform/context.ts';
import {wholeList} from '../../platform/db/paging.ts';
import type {TemplateRow} from '../../schema/tables/tasks.ts';

export async function listTemplates({
  db,
  caller,
}: MemberReading): Promise<Page<TaskTemplate>> {
  return wholeList(
    await db
      .selectFrom('task_templates')
      .select(['id', 'name', 'author_id', 'shared', 'fields', 'subtask_count'])
      .where('org_id', '=', caller.org_id)
      .where(eb => eb.or({author_id: caller.id, shared: true}))
      .orderBy('sort_name')
      .orderBy('id')
      .execute(),
  );
}

/** One that the caller may use. */
export function findTemplate(
  {db, caller}: MemberReading,
  id: string,
): Promise<TemplateRow | undefined> {
  return db
    .selectFrom('task_templates')
    .selectAll()
    .where('id', '=', id)
    .where('org_id', '=', caller.org_id)
    .where(eb => eb.or({author_id: caller.id, shared: true}))
    .executeTakeFirst();
}

export async function writeTemplate(
  {db}: Writing,
  row: TemplateRow,
): Promise<void> {
  await db
    .insertInto('task_templates')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
}

export async function deleteTemplate({db}: Writing, id: string): Promise<void> {
  await db.deleteFrom('task_templates').where('id', '=', id).execute();
}
