import type {Endpoint} from '../../../contract/endpoint.ts';

// A route is closed to tokens until it is listed here. Each entry also covers
// the paths below it. Never list for writing a route that changes people, their
// roles or how they sign in: a token could use it to open a whole account.

const forReadingAndWriting = [
  '/admin/holidays',
  '/admin/leave-adjustments',
  '/admin/vehicles',
  '/announcements',
  '/attachments',
  '/leave',
  '/overtime',
  '/portal',
  '/projects',
  '/quality',
  '/services',
  '/tasks',
  '/vehicle-requests',
];

const forReading = [
  '/admin/audit',
  '/admin/leave-balances',
  '/admin/members',
  '/admin/month-end',
  '/admin/payslip-months',
  '/approvals',
  '/departments',
  '/directory',
  '/holidays',
  '/members',
  '/organisation',
  '/project-names',
  '/search',
  '/task-export',
  '/task-templates',
  '/vehicles',
  '/workload',
];

/** A payroll program may publish a payslip and see whether it was opened. */
const payslipRoutes = ['GET /admin/payslips', 'POST /admin/payslips'];

export function isOpenToTokens({method, path}: Endpoint): boolean {
  const areas = [
    ...forReadingAndWriting,
    ...(method === 'GET' ? forReading : []),
  ];
  return (
    payslipRoutes.includes(`${method} ${path}`) ||
    areas.some(area => `${path}/`.startsWith(`${area}/`))
  );
}
