export const auditAreas = [
  'people',
  'organisation',
  'leave',
  'approvals',
  'payslips',
] as const;

export type AuditArea = (typeof auditAreas)[number];
