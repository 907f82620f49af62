import {setImmediate} from 'node:timers/promises';
import {nameKey} from '../../../contract/departments.ts';
import {inEachLanguage} from '../../../contract/language.ts';
import {projectApi, type Project} from '../../../contract/projects.ts';
import type {ImportedTask} from '../../../contract/task-import.ts';
import {normalPriority, taskChanges} from '../../../contract/tasks.ts';
import type {MemberReading} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {indexBy} from '../../platform/index-by.ts';
import type {SheetRow} from '../../platform/sheets/reading/read-sheet.ts';
import {allMemberRows} from '../members/members.queries.ts';
import {listProjectNames} from '../projects/projects.queries.ts';
import type {Findings, Place, Question} from '../sheet-import/findings.ts';
import {Assignees} from './assignees.ts';
import {newRows, type Row} from './new-rows.ts';
import type {TaskFields} from './task-sheet.ts';
import {priorityChooser, statusChooser} from './task-words.ts';

export interface PlannedTask extends ImportedTask {
  id: string;
  description: string;
  assignee_ids: string[];
  /** Null also for a project that is yet to be created, which `project` then names. */
  project_id: string | null;
}

export interface TaskPlan {
  tasks: PlannedTask[];
  unchanged: number;
}

type ProjectName = Pick<Project, 'id' | 'name' | 'status'>;

function projectChooser(
  {caller}: MemberReading,
  projects: ProjectName[],
  findings: Findings,
): (
  place: Place,
  written: string,
) => {id: string | null; name: string} | undefined {
  const open = projects.filter(({status}) => status === 'active');
  const byName = indexBy(open, ({name}) => nameKey(name));
  const mayCreate = projectApi.create.access.some(role =>
    caller.roles.includes(role),
  );
  const options = [
    ...(mayCreate
      ? [
          {
            value: 'new',
            label: {
              en: 'A new project of that name',
              tr: 'Bu adla yeni bir projeye',
            },
          },
        ]
      : []),
    {value: 'none', label: {en: 'No project', tr: 'Projesiz kalsın'}},
    ...open.map(({id, name}) => ({
      value: id,
      label: inEachLanguage(() => name),
    })),
  ];
  return (place, written) => {
    const [known, ...others] = byName.get(nameKey(written)) ?? [];
    if (known && others.length === 0) {
      return known;
    }
    const answer = findings.ask(place, 'project', {
      key: `project:${nameKey(written)}`,
      text: {
        en: `Which project do the tasks of “${written}” go to?`,
        tr: `“${written}” altındaki görevler hangi projeye eklensin?`,
      },
      options,
    });
    return answer === 'new'
      ? {id: null, name: written}
      : open.find(({id}) => id === answer);
  };
}

const aboutArchived: Question = {
  key: 'archived',
  text: {
    en: 'What happens to the archived tasks?',
    tr: 'Arşivlenmiş görevler ne olsun?',
  },
  options: [
    {value: 'skip', label: {en: 'Leave them out', tr: 'Aktarılmasın'}},
    {
      value: 'done',
      label: {en: 'Import them as done', tr: 'Tamamlandı olarak aktarılsın'},
    },
  ],
};

const tooManyAssignees = {
  en: 'A task cannot have this many assignees.',
  tr: 'Bir görevin bu kadar çok sorumlusu olamaz.',
};

export async function planTasks(
  context: MemberReading,
  rows: SheetRow<TaskFields>[],
  findings: Findings,
): Promise<TaskPlan> {
  const assignees = new Assignees(
    await allMemberRows(context, context.caller.org_id),
    findings,
  );
  const projects = (await listProjectNames(context)).items;
  const fresh = await newRows(
    context,
    rows,
    assignees,
    new Map(projects.map(({id, name}) => [id, name])),
  );
  const projectOf = projectChooser(context, projects, findings);
  const [statusOf, priorityOf] = [
    statusChooser(findings),
    priorityChooser(findings),
  ];

  function planned(place: Row): PlannedTask {
    const {id, sheet, row, fields} = place;
    const project = fields.project
      ? projectOf(place, fields.project)
      : undefined;
    const assignee_ids = assignees.idsIn(place, fields.assignees);
    if (!taskChanges.shape.assignee_ids.safeParse(assignee_ids).success) {
      findings.complain(place, 'assignees', tooManyAssignees);
    }
    const isDone = fields.archived || fields.completed;
    return {
      id,
      sheet,
      row,
      title: fields.title,
      description: fields.description ?? '',
      assignee_ids,
      assignees: assignee_ids.map(each => assignees.nameOf(each)),
      project_id: project?.id ?? null,
      project: project?.name ?? null,
      status: isDone
        ? 'done'
        : (fields.status && statusOf(place, fields.status)) || 'todo',
      priority:
        (fields.priority && priorityOf(place, fields.priority)) ||
        normalPriority,
      labels: fields.labels,
      due_at: fields.due ?? null,
    };
  }

  const wanted = fresh.filter(
    row =>
      !row.fields.archived ||
      findings.ask(row, 'archived', aboutArchived) === 'done',
  );
  const tasks: PlannedTask[] = [];
  for (const batch of batches(wanted)) {
    tasks.push(...batch.map(planned));
    await setImmediate();
  }
  return {tasks, unchanged: rows.length - fresh.length};
}
