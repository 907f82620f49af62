import {screen} from '../../navigation/screen-route';

export const performanceRoutes = {
  Performance: screen({
    path: 'performance',
    load: () => import('./performance'),
    menu: {group: 'me', icon: 'chart-line', order: 60},
  }),
  PerformanceForm: screen({
    path: 'performance/:tab/write',
    load: () => import('./performance-form'),
  }),
  PerformanceEntry: screen({
    path: 'performance/:tab/:id',
    load: () => import('./performance-entry'),
  }),
};
