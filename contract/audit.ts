import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {date, id, pageOf, paging} from './fields.ts';

export const auditAreas = [
  'people',
  'organisation',
  'leave',
  'approvals',
  'payslips',
] as const;

export type AuditArea = (typeof auditAreas)[number];

const auditEntry = z.object({
  id,
  actor_id: id.nullable(),
  area: z.enum(auditAreas),
  subject_id: z.string(),
  summary: z.string(),
  created_at: z.string(),
});

export type AuditEntry = z.output<typeof auditEntry>;

export const auditApi = {
  list: endpoint({
    method: 'GET',
    path: '/admin/audit',
    summary: 'Who decided or changed what, latest first',
    access: ['admin'],
    input: paging.extend({
      area: z.enum(auditAreas).optional(),
      actor_id: id.optional(),
      from: date.optional(),
      to: date.optional(),
    }),
    reply: pageOf(auditEntry),
    topics: ['audit', 'approvals', 'leave', 'members', 'payslips'],
    confidential: true,
  }),
};
