import {approvalsAdminRoutes} from '../screens/approvals-admin/routes';
import {departmentRoutes} from '../screens/departments/routes';
import {leaveAdminRoutes} from '../screens/leave-admin/routes';
import {peopleAdminRoutes} from '../screens/people-admin/routes';
import {settingsAdminRoutes} from '../screens/settings/admin-routes';
import type {AdminRoutes} from './admin-routes.types';

export const adminRoutes: AdminRoutes = {
  ...peopleAdminRoutes,
  ...departmentRoutes,
  ...leaveAdminRoutes,
  ...settingsAdminRoutes,
  ...approvalsAdminRoutes,
};
