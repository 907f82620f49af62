import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {date, id, nothing, pageOf, phrase} from './fields.ts';
import type {Phrase} from './language.ts';

/** What a leaving cancels when it lies after the leaving date. */
export const planKinds = [
  'leave',
  'overtime',
  'bookings',
  'substitutions',
] as const;

/** What someone else takes over, in the order in which it is handed over. */
export const workKinds = [
  'approvals',
  'tasks',
  'projects',
  'corrective_actions',
  'service_requests',
  'job_postings',
  'departments',
  'reports',
] as const;

export const leftKinds = [...planKinds, 'inventory', ...workKinds] as const;

export type PlanKind = (typeof planKinds)[number];
export type WorkKind = (typeof workKinds)[number];
export type LeftKind = (typeof leftKinds)[number];

export const leftKindNames: Record<LeftKind, Phrase> = {
  leave: {en: 'Leave', tr: 'İzinler'},
  overtime: {en: 'Overtime', tr: 'Fazla mesailer'},
  bookings: {en: 'Vehicle bookings', tr: 'Araç talepleri'},
  substitutions: {en: 'Substitutions', tr: 'Vekâletler'},
  inventory: {en: 'Inventory', tr: 'Zimmetler'},
  approvals: {en: 'Approvals', tr: 'Onaylar'},
  tasks: {en: 'Open tasks', tr: 'Açık görevler'},
  projects: {en: 'Projects', tr: 'Projeler'},
  corrective_actions: {en: 'Corrective actions', tr: 'DÖF’ler'},
  service_requests: {en: 'Service requests', tr: 'Hizmet talepleri'},
  job_postings: {en: 'Job postings', tr: 'İş ilanları'},
  departments: {en: 'Departments', tr: 'Departmanlar'},
  reports: {en: 'Direct reports', tr: 'Bağlı çalışanlar'},
};

const leftItem = z.object({kind: z.enum(leftKinds), id, title: phrase});

export type LeftItem = z.output<typeof leftItem>;

const takers = z.partialRecord(z.enum(workKinds), id.nullable());

/** Who takes over each kind of work. */
export type Takers = z.output<typeof takers>;

const leaving = z.object({
  /** The date that the preview is for. */
  leaving_date: z.string(),
  /** What the person leaves behind, as things stand. */
  items: z.array(leftItem),
  /** What the leaving has cancelled already. */
  cancelled: z.array(leftItem),
  unused_leave: z.array(z.object({names: phrase, days: z.number()})),
  /** Chosen for a leaving that lies ahead. */
  takers,
});

export type Leaving = z.output<typeof leaving>;

const leaver = z.object({
  id,
  display_name: z.string(),
  leaving_date: z.string(),
  active: z.boolean(),
  left_behind: z.array(z.object({kind: z.enum(leftKinds), count: z.number()})),
});

export type Leaver = z.output<typeof leaver>;

/** Whether recording this leaving ends access, and hands work over, there and then. */
export function leavesAtOnce(
  {
    leaving_date,
    at_once,
    active,
  }: {leaving_date: string; at_once: boolean; active: boolean},
  today: string,
): boolean {
  return leaving_date === today ? at_once || !active : leaving_date < today;
}

export const leavingApi = {
  preview: endpoint({
    method: 'GET',
    path: '/admin/members/:id/leaving',
    summary: 'What would happen if a person left on a date',
    access: ['admin'],
    input: z.object({id, leaving_date: date.optional()}),
    reply: leaving,
    topics: ['members', 'leave', 'approvals', 'tasks'],
    confidential: true,
  }),
  record: endpoint({
    method: 'POST',
    path: '/admin/members/:id/leaving',
    summary: 'Set a leaving date, and say who takes over',
    access: ['admin'],
    input: z.object({
      id,
      leaving_date: date,
      /** With today's date, ends their access now and not at midnight. */
      at_once: z.boolean().default(false),
      takers: takers.default({}),
    }),
    reply: nothing,
    topics: ['members', 'memberships'],
    labels: {leaving_date: {en: 'Last day', tr: 'Son çalışma günü'}},
  }),
  unsettled: endpoint({
    method: 'GET',
    path: '/admin/leavers',
    summary: 'Who is due to leave, and which leavers left something behind',
    access: ['admin'],
    input: nothing,
    reply: pageOf(leaver),
    topics: ['members', 'leave', 'approvals', 'tasks'],
    confidential: true,
  }),
};
