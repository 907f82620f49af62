import {chainApi} from '../../../contract/approval-chains.ts';
import {auditApi} from '../../../contract/audit.ts';
import {monthEndApi} from '../../../contract/month-end.ts';
import {vehicleApi} from '../../../contract/vehicles.ts';
import {screen} from '../../navigation/screen-route';

export const approvalsAdminRoutes = {
  AdminMonthEnd: screen({
    path: 'admin/month-end',
    load: () => import('./month-end'),
    access: monthEndApi.file.access,
    menu: {group: 'admin', icon: 'file-export-outline', order: 45},
  }),
  AdminChains: screen({
    path: 'admin/approval-chains',
    load: () => import('./chains'),
    access: chainApi.set.access,
    menu: {group: 'admin', icon: 'sitemap-outline', order: 60},
  }),
  AdminVehicles: screen({
    path: 'admin/vehicles',
    load: () => import('./fleet'),
    access: vehicleApi.create.access,
    menu: {group: 'admin', icon: 'car-cog', order: 65},
  }),
  AdminAudit: screen({
    path: 'admin/audit',
    load: () => import('./audit-log'),
    access: auditApi.list.access,
    menu: {group: 'admin', icon: 'clipboard-text-clock-outline', order: 90},
  }),
};
