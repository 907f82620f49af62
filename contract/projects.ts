import * as z from 'zod';
import {daysBetween} from './dates.ts';
import {workplaceFilter} from './departments.ts';
import {editEndpoint} from './edits.ts';
import {endpoint, fileReply} from './endpoint.ts';
import {
  byId,
  date,
  id,
  pageOf,
  paging,
  requiredText,
  saying,
  text,
} from './fields.ts';

export const projectStatuses = ['active', 'closed'] as const;

const project = z.object({
  id,
  name: z.string(),
  description: z.string(),
  owner_id: id,
  status: z.enum(projectStatuses),
  start: z.string(),
  end: z.string().nullable(),
});

export type Project = z.output<typeof project>;

const projectOverview = project.extend({
  /** They see all its tasks, and may comment on them. */
  member_ids: z.array(id),
  /** Over the tasks that the caller sees, which for the owner and members is all of them. */
  progress: z.object({
    done: z.number(),
    total: z.number(),
    overdue: z.number(),
  }),
  can_edit: z.boolean(),
});

export type ProjectOverview = z.output<typeof projectOverview>;

export const projectChanges = z
  .object({
    name: requiredText(120),
    description: text(2000),
    owner_id: id,
    member_ids: z
      .array(id)
      .max(500)
      .overwrite(ids => [...new Set(ids)]),
    status: z.enum(projectStatuses),
    start: date,
    end: date.nullable(),
  })
  .partial();

export type ProjectChanges = z.output<typeof projectChanges>;

export const endsBeforeStart = {
  en: 'The end cannot be before the start.',
  tr: 'Bitiş, başlangıçtan önce olamaz.',
};

export function datesInOrder({start, end}: ProjectChanges): boolean {
  return !start || !end || start <= end;
}

export const newProject = projectChanges
  .required({name: true})
  .refine(datesInOrder, saying(endsBeforeStart, 'end'));

export type NewProject = z.output<typeof newProject>;

const workload = z.object({
  membership_id: id,
  display_name: z.string(),
  /** To do or in progress. */
  open: z.number(),
  overdue: z.number(),
  awaiting_approval: z.number(),
  /** Logged in the period, on tasks that the caller sees. */
  minutes: z.number(),
  /** The last date of the leave that the person is on today. */
  away_until: z.string().nullable(),
});

export type Workload = z.output<typeof workload>;

/** Both dates are included. */
const loggedPeriod = workplaceFilter.extend({from: date, to: date}).refine(
  ({from, to}) => from <= to && daysBetween(from, to) <= 366,
  saying(
    {
      en: 'Choose a period of one day to one year.',
      tr: 'Bir gün ile bir yıl arasında bir dönem seçin.',
    },
    'to',
  ),
);

export type LoggedPeriod = z.output<typeof loggedPeriod>;

const labels = {
  owner_id: {en: 'Owner', tr: 'Proje sahibi'},
  member_ids: {en: 'Members', tr: 'Proje üyeleri'},
  from: {en: 'Start', tr: 'Başlangıç'},
  to: {en: 'End', tr: 'Bitiş'},
};

const projectSearch = paging.extend({
  status: z.enum(projectStatuses).optional(),
  q: text(200).optional(),
});

export type ProjectSearch = z.output<typeof projectSearch>;

export const closedProject = {
  en: 'This project is closed or does not exist. Choose another.',
  tr: 'Bu proje kapatılmış ya da bulunamadı. Başka bir proje seçin.',
};

const projectName = project.pick({id: true, name: true, status: true}).extend({
  /** The caller is its owner or a member, and so sees all its tasks. */
  joined: z.boolean(),
});

export type ProjectName = z.output<typeof projectName>;

export const projectApi = {
  names: endpoint({
    method: 'GET',
    path: '/project-names',
    summary: "Every project's name at once, for pickers and use offline",
    access: 'member',
    input: z.object({}),
    reply: pageOf(projectName),
    topics: ['projects'],
  }),
  list: endpoint({
    method: 'GET',
    path: '/projects',
    summary: "The organisation's projects by name, with their progress",
    access: 'member',
    input: projectSearch,
    reply: pageOf(projectOverview),
    topics: ['projects', 'tasks'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/projects/:id',
    summary: 'One project, with its progress',
    access: 'member',
    input: byId,
    reply: projectOverview,
    topics: ['projects', 'tasks'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/projects',
    summary: 'Start a project',
    access: ['manager', 'admin'],
    input: newProject,
    reply: projectOverview,
    topics: ['projects'],
    labels,
  }),
  update: editEndpoint({
    method: 'PATCH',
    path: '/projects/:id',
    summary: 'Change, close or reopen a project',
    access: 'member',
    input: projectChanges.extend({id}),
    reply: projectOverview,
    topics: ['projects', 'audit'],
    labels,
  }),
  workload: endpoint({
    method: 'GET',
    path: '/workload',
    summary:
      'The open work and logged time of each person whom I manage or head',
    access: ['manager'],
    input: loggedPeriod,
    reply: pageOf(workload),
    topics: ['tasks', 'leave', 'members', 'departments'],
    labels,
  }),
  exportWorkload: endpoint({
    method: 'GET',
    path: '/workload/export',
    summary: "My team's workload, open tasks and logged time, as XLSX",
    access: ['manager'],
    input: loggedPeriod,
    reply: fileReply,
    topics: [],
    labels,
  }),
};
