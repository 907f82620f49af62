import {screen} from '../../navigation/screen-route';

export const accountRoutes = {
  More: screen({
    path: 'more',
    load: () => import('./more'),
    tab: {order: 5, icon: 'view-grid-outline', activeIcon: 'view-grid'},
  }),
  NotSent: screen({path: 'not-sent', load: () => import('./not-sent')}),
  NotFound: screen({path: '*', load: () => import('./not-found')}),
};
