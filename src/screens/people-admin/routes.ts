import {memberApi} from '../../../contract/members.ts';
import {screen} from '../../navigation/screen-route';

const {access} = memberApi.list;

export const peopleAdminRoutes = {
  AdminSetup: screen({
    path: 'admin/set-up',
    load: () => import('./set-up'),
    access,
    menu: {group: 'admin', icon: 'rocket-launch-outline', order: 5},
  }),
  AdminPeople: screen({
    path: 'admin/people',
    load: () => import('./people-list'),
    access,
    menu: {group: 'admin', icon: 'account-group-outline', order: 10},
  }),
  AdminPeopleImport: screen({
    path: 'admin/people/import',
    load: () => import('./people-import'),
    access,
  }),
  AdminLeaveImport: screen({
    path: 'admin/leave/import',
    load: () => import('./leave-import'),
    access,
  }),
  AdminInvitations: screen({
    path: 'admin/people/invitations',
    load: () => import('./invitations'),
    access,
  }),
  AdminNewPerson: screen({
    path: 'admin/people/new',
    load: () => import('./new-person'),
    access,
  }),
  AdminLeavers: screen({
    path: 'admin/leavers',
    load: () => import('./leavers'),
    access,
    menu: {group: 'admin', icon: 'account-arrow-right-outline', order: 12},
  }),
  AdminPerson: screen({
    path: 'admin/people/:id',
    load: () => import('./person'),
    access,
  }),
  AdminEditPerson: screen({
    path: 'admin/people/:id/edit',
    load: () => import('./edit-person'),
    access,
  }),
  AdminLeaving: screen({
    path: 'admin/people/:id/leaving',
    load: () => import('./leaving'),
    access,
  }),
  AdminPayslips: screen({
    path: 'admin/payslips',
    load: () => import('./payslip-months'),
    access,
    menu: {group: 'admin', icon: 'file-document-multiple-outline', order: 15},
  }),
  AdminPayslipUpload: screen({
    path: 'admin/payslips/uploads/:id',
    load: () => import('./payslip-upload'),
    access,
  }),
  AdminPayslipPart: screen({
    path: 'admin/payslips/pages/:id',
    load: () => import('./payslip-part'),
    access,
  }),
  AdminPayslipMonth: screen({
    path: 'admin/payslips/:period',
    load: () => import('./payslip-month'),
    access,
  }),
};
