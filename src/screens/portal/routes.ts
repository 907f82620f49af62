import {screen} from '../../navigation/screen-route';

export const portalRoutes = {
  Portal: screen({
    path: 'portal',
    load: () => import('./portal'),
    menu: {group: 'company', icon: 'view-dashboard-outline', order: 20},
  }),
  PortalForm: screen({
    path: 'portal/:tab/write',
    load: () => import('./portal-form'),
  }),
  PortalEntry: screen({
    path: 'portal/:tab/:id',
    load: () => import('./portal-entry'),
  }),
};
