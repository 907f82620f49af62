import {setImmediate} from 'node:timers/promises';
import {nameKey} from '../../../contract/departments.ts';
import {
  importLimits,
  type ImportInput,
} from '../../../contract/sheet-import.ts';
import type {TaskImportReport} from '../../../contract/task-import.ts';
import {blankTask} from '../../../contract/tasks-rules.ts';
import {workingStatuses} from '../../../contract/tasks.ts';
import {
  lockOrganisation,
  transact,
  type Caller,
  type MemberWriting,
} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {clash} from '../../platform/http/refusal.ts';
import type {Staging} from '../../platform/http/routes.ts';
import {indexBy} from '../../platform/index-by.ts';
import {workerPool} from '../../platform/workers/worker-pool.ts';
import {notify} from '../notifications/notify.ts';
import {createProject} from '../projects/projects.service.ts';
import {Findings, withoutRows} from '../sheet-import/findings.ts';
import {readUpload} from '../sheet-import/read-upload.ts';
import {insertTasks} from '../tasks/insert-tasks.ts';
import {pick, taskRow} from '../tasks/task-rows.ts';
import {planTasks, type PlannedTask} from './plan.ts';
import {takenIds} from './task-import.queries.ts';
import type {TaskImportTasks} from './task-import.worker.ts';

const inWorker = workerPool<TaskImportTasks>('task-import', import.meta.url);

/** Each step is a transaction of its own, so that others write between them. */
const tasksPerStep = 250;

const savedFields = [
  'title',
  'description',
  'assignee_ids',
  'status',
  'priority',
  'labels',
  'due_at',
] as const;

const shownFields = [
  'sheet',
  'row',
  'title',
  'assignees',
  'project',
  'status',
  'priority',
  'labels',
  'due_at',
] as const;

/** `created` holds the ids of the projects that earlier steps added, by name. */
async function saveStep(
  tx: MemberWriting,
  tasks: PlannedTask[],
  created: Map<string, string>,
): Promise<PlannedTask[]> {
  const {caller, now} = tx;
  await lockOrganisation(tx, caller.org_id, 'shared');
  // The same file may be arriving twice at once.
  await tx.lock(`task-import:${caller.id}`);
  const taken = await takenIds(
    tx,
    tasks.map(({id}) => id),
  );
  const missing = tasks.filter(({id}) => !taken.has(id));
  for (const {project: name, project_id} of missing) {
    if (name && !project_id && !created.has(nameKey(name))) {
      created.set(nameKey(name), (await createProject(tx, {name})).id);
    }
  }
  await insertTasks(
    tx,
    missing.map(task =>
      taskRow(caller.org_id, {
        ...blankTask(task.id, caller.id, now.toISOString()),
        ...pick(task, savedFields),
        project_id:
          task.project_id ?? created.get(nameKey(task.project ?? '')) ?? null,
      }),
    ),
  );
  return missing;
}

/** One notice for each assignee, however many tasks they got. It opens the first. */
async function tellAssignees(
  tx: MemberWriting,
  tasks: PlannedTask[],
): Promise<void> {
  const {id, org_id, display_name} = tx.caller;
  const assignments = tasks
    .filter(({status}) => workingStatuses.includes(status))
    .flatMap(task =>
      task.assignee_ids
        .filter(other => other !== id)
        .map(member => ({member, task})),
    );
  const byMember = indexBy(assignments, ({member}) => member);
  const firstOf = (member: string): PlannedTask | undefined =>
    byMember.get(member)?.[0]?.task;
  await notify(tx, [...byMember.keys()], {
    org_id,
    type: 'task',
    subject_type: 'task',
    subject_id: member => firstOf(member)?.id ?? '',
    title: {
      en: `${display_name} assigned you work`,
      tr: `${display_name} size görev atadı`,
    },
    body(member) {
      const [title = '', more] = [
        firstOf(member)?.title,
        (byMember.get(member)?.length ?? 1) - 1,
      ];
      return more > 0
        ? {
            en: `${title}, and ${more} more`,
            tr: `${title} ve ${more} görev daha`,
          }
        : {en: title, tr: title};
    },
  });
}

/** If a step fails, the earlier ones stay, so their assignees and the sender are told. */
async function saveInSteps(
  {caller, language, services}: Staging<Caller>,
  tasks: PlannedTask[],
): Promise<PlannedTask[]> {
  const write = <Result>(
    work: (tx: MemberWriting) => Promise<Result>,
  ): Promise<Result> =>
    transact(services, tx => work({...tx, caller, language}));
  const added: PlannedTask[] = [];
  const projects = new Map<string, string>();
  try {
    for (const step of batches(tasks, tasksPerStep)) {
      added.push(...(await write(tx => saveStep(tx, step, projects))));
      await setImmediate();
    }
    return added;
  } catch (err) {
    if (added.length === 0) {
      throw err;
    }
    services.log.error({err}, 'A task import stopped halfway');
    await write(tx => tellAssignees(tx, added));
    throw clash('import_interrupted', {
      en: `The import stopped after ${added.length} of ${tasks.length} tasks. Send the same file again to add the rest.`,
      tr: `İçe aktarma yarıda kaldı; ${tasks.length} görevden ${added.length} tanesi kaydedildi. Kalanları eklemek için aynı dosyayı yeniden gönderin.`,
    });
  }
}

export async function importTasks(
  context: Staging<Caller>,
  {dry_run, ...choices}: ImportInput,
): Promise<TaskImportReport> {
  const sheet = await readUpload(context, choices, request =>
    inWorker('readTaskSheet', request),
  );
  const findings = new Findings(sheet, choices.answers, context.language);
  const {tasks, unchanged} = await planTasks(context, sheet.rows, findings);
  if (dry_run) {
    const shown = tasks
      .slice(0, importLimits.listed)
      .map(task => pick(task, shownFields));
    return {
      dry_run,
      ...findings.report(),
      added: tasks.length,
      unchanged,
      tasks: shown,
    };
  }
  findings.refuseIfAny();
  const added = await saveInSteps(context, tasks);
  return context.commit(async tx => {
    await tellAssignees(tx, added);
    return withoutRows({
      dry_run,
      ...findings.report(),
      added: added.length,
      unchanged: unchanged + tasks.length - added.length,
      tasks: [],
    });
  });
}
