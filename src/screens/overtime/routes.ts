import {screen} from '../../navigation/screen-route';

export const overtimeRoutes = {
  Overtime: screen({
    path: 'overtime',
    load: () => import('./overtime-list'),
    menu: {group: 'me', icon: 'clock-plus-outline', order: 20},
  }),
  OvertimeForm: screen({
    path: 'overtime/new',
    load: () => import('./overtime-form'),
  }),
  OvertimeDetail: screen({
    path: 'overtime/:id',
    load: () => import('./overtime-detail'),
  }),
};
