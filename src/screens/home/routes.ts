import {screen} from '../../navigation/screen-route';

export const homeRoutes = {
  Home: screen({
    path: 'home',
    load: () => import('./home'),
    tab: {order: 1, icon: 'home-outline', activeIcon: 'home'},
  }),
  QuickActions: screen({
    path: 'home/quick-actions',
    load: () => import('./quick-action-editor'),
  }),
};
