import {announcementApi} from '../../../contract/announcements.ts';
import {approvalApi} from '../../../contract/approvals.ts';
import {attachmentApi} from '../../../contract/attachments.ts';
import {leaveTypeApi} from '../../../contract/leave-types.ts';
import {leaveApi} from '../../../contract/leave.ts';
import {memberApi} from '../../../contract/members.ts';
import {overtimeApi} from '../../../contract/overtime.ts';
import {payslipApi} from '../../../contract/payslips.ts';
import {portalItemApi} from '../../../contract/portal.ts';
import {projectApi} from '../../../contract/projects.ts';
import {qualityDocumentApi} from '../../../contract/quality.ts';
import {rolesAllow} from '../../../contract/roles.ts';
import {taskApi} from '../../../contract/tasks.ts';
import {vehicleRequestApi} from '../../../contract/vehicles.ts';
import type {Client} from '../../support/client.ts';

const first =
  (list, filters = {}) =>
  async (client: Client) =>
    (await client.call(list, filters)).items[0]?.id;

/** Finds a record for the addresses that start so. */
const records = {
  announcements: first(announcementApi.list),
  approvals: first(approvalApi.pending),
  leave: first(leaveApi.list),
  overtime: first(overtimeApi.list),
  payslips: first(payslipApi.list),
  projects: first(projectApi.list),
  tasks: first(taskApi.list),
  'vehicle-requests': first(vehicleRequestApi.list),
  workload: async client => client.id,
  messages: async client =>
    (await client.call(memberApi.directory)).items.find(
      ({id}) => id !== client.id,
    ).id,
  files: async client =>
    first(attachmentApi.list, {
      owner_type: 'portal_item',
      owner_id: await first(portalItemApi.list, {kind: 'gallery'})(client),
    })(client),
  quality: async client =>
    (await client.call(qualityDocumentApi.list)).items.flatMap(
      ({revisions}) => revisions,
    )[0]?.id,
};

const portalKinds = {
  events: 'event',
  gallery: 'gallery',
  campaigns: 'campaign',
  menu: 'menu',
};

const areas = () => ({
  portal: require('../../../src/components/portal/portal-area').portalArea,
  services: require('../../../src/components/services/services-area')
    .servicesArea,
  quality: require('../../../src/components/quality/quality-area').qualityArea,
  performance: require('../../../src/components/performance/performance-area')
    .performanceArea,
});

function stopsAt({name, path, access}) {
  const [start] = path.split('/');
  const stop = {name, path, access, find: records[start]};
  const views = Object.entries(areas()[start]?.views ?? {});
  if (path.includes(':tab')) {
    return views.map(([tab, {api}]) => ({
      name,
      path: path.replace(':tab', tab),
      access: path.endsWith('write') ? api.create.access : access,
      find: first(api.list, {kind: portalKinds[tab]}),
    }));
  }
  if (name === 'LinkedRecord') {
    return [
      {name: 'TaskDetail', path: 'open/:org/task/:id', find: records.tasks},
    ];
  }
  if (name === 'LeaveLedger') {
    const find = first(leaveTypeApi.list);
    return [{...stop, path: path.replace(/:\w+/, ':id'), find}];
  }
  const queries =
    path === 'tasks'
      ? ['kanban', 'calendar', 'tree'].map(view => `view=${view}`)
      : views.filter(() => path === start).map(([tab]) => `tab=${tab}`);
  return [stop, ...queries.map(query => ({...stop, path: `${path}?${query}`}))];
}

/** Every screen of the launched app's route table, and every tab of each. */
export function demoStops() {
  return require('../../../src/navigation/routes').routes.flatMap(stopsAt);
}

/** Its link for this person, unless they may not open it or have no such record. */
export async function linkTo({path, access, find}, client: Client, roles) {
  if (!rolesAllow(access ?? 'member', roles)) {
    return undefined;
  }
  const id = path.includes(':id') ? await find(client) : 'unused';
  return (
    id &&
    `hrtaskapproval://${path.replace(':id', id).replace(':org', client.org_id)}`
  );
}
