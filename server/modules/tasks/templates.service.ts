import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {rolesAllow} from '../../../contract/roles.ts';
import {unticked} from '../../../contract/tasks-checklist.ts';
import {
  templateFields,
  templateSharers,
  type TaskTemplate,
  type taskTemplateApi,
} from '../../../contract/tasks-templates.ts';
import type {NewTask} from '../../../contract/tasks.ts';
import {sortKey} from '../../../contract/text.ts';
import type {MemberWriting} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {
  brokenRule,
  forbidden,
  found,
  invalidField,
} from '../../platform/http/refusal.ts';
import {
  tellMembers,
  tellOrganisation,
} from '../../platform/realtime/realtime.ts';
import {branchOf} from './task-copies.ts';
import {findSeenTask} from './task-rows.ts';
import {
  deleteTemplate,
  findTemplate,
  listTemplates,
  writeTemplate,
} from './templates.queries.ts';
import type {Branch} from '../../schema/tables/tasks.ts';

const maxOwnTemplates = 100;

function tellUsers(tx: MemberWriting, shared: boolean): void {
  if (shared) {
    tellOrganisation(tx, tx.caller.org_id, {topics: ['task_templates']});
  } else {
    tellMembers(tx, [tx.caller.id], {topics: ['task_templates']});
  }
}

export async function saveTemplate(
  tx: MemberWriting,
  {task_id, name, shared}: ParsedInputOf<typeof taskTemplateApi.save>,
): Promise<TaskTemplate> {
  const {id: author_id, org_id, roles} = tx.caller;
  const task = found(await findSeenTask(tx, task_id));
  if (shared && !rolesAllow(templateSharers, roles)) {
    throw forbidden({
      en: 'Only managers and administrators can share a template.',
      tr: 'Şablonları yalnızca yöneticiler herkese açabilir.',
    });
  }
  const {items} = await listTemplates(tx);
  const own = items.filter(each => each.author_id === author_id);
  const replaced = own.find(each => each.name === name);
  if (!replaced && own.length >= maxOwnTemplates) {
    throw brokenRule('too_many_templates', {
      en: `You can keep ${maxOwnTemplates} templates. Delete one first.`,
      tr: `En fazla ${maxOwnTemplates} şablonunuz olabilir. Önce birini silin.`,
    });
  }
  const branch = await branchOf(tx, task);
  const template = {
    id: replaced?.id ?? newId(),
    name,
    author_id,
    shared,
    fields: templateFields.parse({
      ...task,
      checklist: unticked(task.checklist),
    }),
    subtask_count: branch.subtasks.length,
  };
  const sort_name = sortKey(name);
  await writeTemplate(tx, {...template, org_id, sort_name, branch});
  tellUsers(tx, shared || Boolean(replaced?.shared));
  return template;
}

export async function removeTemplate(
  tx: MemberWriting,
  {id}: {id: string},
): Promise<Record<string, never>> {
  const {author_id, shared} = found(await findTemplate(tx, id));
  if (author_id !== tx.caller.id && !tx.caller.roles.includes('admin')) {
    throw forbidden({
      en: 'Only its author or an administrator can delete a template.',
      tr: 'Bir şablonu yalnızca onu kaydeden kişi ya da kurum yöneticisi silebilir.',
    });
  }
  await deleteTemplate(tx, id);
  tellUsers(tx, shared);
  return {};
}

/** The subtasks that a new task asks for, from a template or from another task. */
export async function findBranch(
  tx: MemberWriting,
  id: NonNullable<NewTask['subtasks_from']>,
): Promise<Branch> {
  const task = await findSeenTask(tx, id);
  const branch = task
    ? await branchOf(tx, task)
    : (await findTemplate(tx, id))?.branch;
  if (!branch) {
    throw invalidField('subtasks_from', {
      en: 'The template or task whose subtasks were to be copied is no longer there.',
      tr: 'Alt görevleri kopyalanacak şablon ya da görev artık yok.',
    });
  }
  return branch;
}
