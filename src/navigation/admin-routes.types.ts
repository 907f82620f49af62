import type {approvalsAdminRoutes} from '../screens/approvals-admin/routes';
import type {departmentRoutes} from '../screens/departments/routes';
import type {leaveAdminRoutes} from '../screens/leave-admin/routes';
import type {peopleAdminRoutes} from '../screens/people-admin/routes';
import type {settingsAdminRoutes} from '../screens/settings/admin-routes';

export type AdminRoutes = Partial<
  typeof peopleAdminRoutes &
    typeof departmentRoutes &
    typeof leaveAdminRoutes &
    typeof settingsAdminRoutes &
    typeof approvalsAdminRoutes
>;
