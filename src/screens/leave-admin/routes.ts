import {collectiveLeaveApi} from '../../../contract/collective-leave.ts';
import {holidayApi} from '../../../contract/holidays.ts';
import {leaveBalanceApi} from '../../../contract/leave-balances.ts';
import {leaveTypeApi} from '../../../contract/leave-types.ts';
import {organisationApi} from '../../../contract/organisations.ts';
import {screen} from '../../navigation/screen-route';

export const leaveAdminRoutes = {
  AdminLeaveRequests: screen({
    path: 'admin/leave',
    load: () => import('./requests'),
    access: ['admin'],
    menu: {group: 'admin', icon: 'calendar-check-outline', order: 30},
  }),
  CollectiveLeave: screen({
    path: 'admin/collective-leave',
    load: () => import('./collective-list'),
    access: collectiveLeaveApi.list.access,
    menu: {group: 'admin', icon: 'account-multiple-minus-outline', order: 32},
  }),
  CollectiveLeaveForm: screen({
    path: 'admin/collective-leave/new',
    load: () => import('./collective-form'),
    access: collectiveLeaveApi.book.access,
  }),
  AdminLeaveBalances: screen({
    path: 'admin/leave-balances',
    load: () => import('./balances'),
    access: leaveBalanceApi.everyone.access,
    menu: {group: 'admin', icon: 'scale-balance', order: 35},
  }),
  AdminLeaveTypes: screen({
    path: 'admin/leave-types',
    load: () => import('./types'),
    access: leaveTypeApi.update.access,
    menu: {group: 'admin', icon: 'shape-outline', order: 50},
  }),
  AdminHolidays: screen({
    path: 'admin/holidays',
    load: () => import('./holidays'),
    access: holidayApi.save.access,
    menu: {group: 'admin', icon: 'flag-outline', order: 55},
  }),
  AdminOrganisation: screen({
    path: 'admin/organisation',
    load: () => import('./organisation'),
    access: organisationApi.update.access,
    menu: {group: 'admin', icon: 'domain', order: 70},
  }),
};
