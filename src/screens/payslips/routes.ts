import {screen} from '../../navigation/screen-route';

export const payslipsRoutes = {
  Payslips: screen({
    path: 'payslips',
    load: () => import('./payslip-list'),
    menu: {group: 'me', icon: 'file-document-outline', order: 10},
  }),
  PayslipViewer: screen({
    path: 'payslips/:id',
    load: () => import('./payslip-viewer'),
  }),
};
